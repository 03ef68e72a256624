import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamTotals } from '../../domain/exam';
import type { ProgressCounts } from '../../domain/topicProgress';
import { useAccuracyLabel } from '../../hooks/useAccuracyLabel';
import { formatGroupedNumber } from '../../i18n/format';
import { MetricCard } from '../MetricCard';

export function OverallMetrics({
  totals,
  examTotals,
}: {
  totals: ProgressCounts;
  examTotals: ExamTotals;
}): ReactNode {
  const { t } = useTranslation();
  const { passedCount, examCount } = examTotals;
  const passedExams =
    examCount === 0 ? t('common.noValue') : t('stats.passedValue', { value: passedCount, total: examCount });
  const metrics = [
    { label: t('stats.seen', { total: totals.questionCount }), value: formatGroupedNumber(totals.seenCount) },
    { label: t('topics.correct'), value: useAccuracyLabel(totals) },
    { label: t('stats.passed'), value: passedExams },
  ];
  return <MetricCard metrics={metrics} />;
}
