import { useTranslation } from 'react-i18next';

import { getAccuracyPercent, type ProgressCounts } from '../domain/topicProgress';

/** Returns the accuracy as "93%", or a dash without answers. */
export function useAccuracyLabel(counts: ProgressCounts): string {
  const { t } = useTranslation();
  const percent = getAccuracyPercent(counts);
  return percent === null ? t('common.noValue') : t('common.percent', { percent });
}
