import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamRecord } from '../../domain/exam';
import { isExtendedExam } from '../../domain/examTime';
import { formatTimestamp } from '../../i18n/format';
import { IconTile } from '../IconTile';
import { ListRow, type RowPlacement } from '../ListRow';

interface ExamHistoryRowProps extends RowPlacement {
  exam: ExamRecord;
  onPress: () => void;
}

export function ExamHistoryRow({ exam, ...rowProps }: ExamHistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const verdict = t(exam.passed ? 'result.passed' : 'result.failed');
  const date = formatTimestamp(exam.startedAt);
  return (
    <ListRow
      {...rowProps}
      leading={
        <IconTile icon={exam.passed ? 'checkmark' : 'close'} tone={exam.passed ? 'success' : 'error'} />
      }
      title={`${verdict} · ${t('common.errorCount', { count: exam.errorCount })}`}
      subtitle={isExtendedExam(exam) ? `${date} · ${t('stats.extraTime')}` : date}
    />
  );
}
