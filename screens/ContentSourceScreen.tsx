import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoRow } from '../components/InfoRow';
import { ScrollColumn } from '../components/layout/Column';
import { BottomInset } from '../components/layout/Footer';
import { StackFrame } from '../components/layout/StackFrame';
import { Note } from '../components/Note';
import { useContentMeta } from '../hooks/contentQueries';
import { formatIsoDate } from '../i18n/format';

export function ContentSourceScreen(): ReactNode {
  const { t } = useTranslation();
  const { listVersion, questionTotal } = useContentMeta();
  const questionSource = listVersion
    ? t('source.officialQuestions', { total: questionTotal, date: formatIsoDate(listVersion) })
    : t('common.unofficialQuestions');
  return (
    <StackFrame title={t('settings.source')}>
      <ScrollColumn>
        <InfoRow icon="document-text-outline" title={t('source.questionsTitle')} message={questionSource} />
        <InfoRow
          icon="bulb-outline"
          title={t('source.explanationsTitle')}
          message={t('source.explanations')}
        />
        <InfoRow icon="timer-outline" title={t('source.examTitle')} message={t('source.exam')} />
        <InfoRow icon="lock-closed-outline" title={t('source.privacyTitle')} message={t('source.privacy')} />
        <Note text={t('common.disclaimer')} />
      </ScrollColumn>
      <BottomInset />
    </StackFrame>
  );
}
