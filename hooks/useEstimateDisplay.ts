import { useTranslation } from 'react-i18next';

import type { PassEstimate } from '../domain/readiness/estimatePassProbability';
import { getPassPercent, getReadinessLevel } from '../domain/readinessLevel';

export interface EstimateDisplay {
  headline: string;
  detail?: string;
  /** 0 without an estimate, because a partly filled ring would read as one. */
  ringFraction: number;
  value: string;
  /** The estimate, or what it still needs, for screen readers. */
  description?: string;
}

/** `estimate` is undefined until it is computed. */
export function useEstimateDisplay(
  estimate: PassEstimate | undefined,
  recentVerdicts: boolean[],
): EstimateDisplay {
  const { t } = useTranslation();
  if (!estimate) return { headline: t('readiness.sheetTitle'), ringFraction: 0, value: t('common.noValue') };
  if (estimate.status === 'insufficient') {
    const { hasAnswers } = estimate;
    return {
      headline: t(hasAnswers ? 'readiness.headline.pending' : 'readiness.headline.start'),
      detail: hasAnswers && recentVerdicts.length === 0 ? t('readiness.breadthHint') : undefined,
      ringFraction: 0,
      value: t('readiness.unknownValue'),
      description: t('readiness.missingAnswers', { count: estimate.missingAnswerCount }),
    };
  }
  const percent = getPassPercent(estimate.probability);
  return {
    headline: t(`readiness.headline.${getReadinessLevel(estimate, recentVerdicts)}`),
    detail: t('readiness.expectedErrors', { count: Math.round(estimate.expectedErrorCount) }),
    ringFraction: percent / 100,
    value: t('common.percent', { percent }),
    description: t('readiness.estimateLabel', { percent }),
  };
}
