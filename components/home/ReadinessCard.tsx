import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, spacing } from '../../constants/theme';
import { useTranslator } from '../../context/TranslationContext';
import type { PassEstimate } from '../../domain/readiness/estimatePassProbability';
import { getPassPercent, getReadinessLevel } from '../../domain/readinessLevel';
import { TouchableCard } from '../Card';
import { ReadinessDots } from './ReadinessDots';
import { RingGauge } from '../chart/RingGauge';
import { useIsNarrow } from '../layout/windowSize';
import { MaxFontScaleContext, ThemedText } from '../ThemedText';

interface ReadinessCardProps {
  /** Undefined until it is computed. */
  estimate: PassEstimate | undefined;
  /** Newest first. */
  recentVerdicts: boolean[];
  onPress: () => void;
}

interface EstimateDisplay {
  headline: string;
  ringFraction: number;
  value: string;
  /** The estimate, or what it still needs, for screen readers. */
  description?: string;
}

function useEstimateDisplay(estimate: PassEstimate | undefined): EstimateDisplay {
  const t = useTranslator();
  if (!estimate) return { headline: t('readiness.sheetTitle'), ringFraction: 0, value: t('common.noValue') };
  if (estimate.status === 'insufficient') {
    const count = estimate.missingAnswerCount;
    return {
      headline: t('readiness.remainingAnswers', { count }),
      ringFraction: 1 - count / estimate.requiredAnswerCount,
      value: t('readiness.unknownValue'),
      description: t('readiness.missingAnswers', { count }),
    };
  }
  const percent = getPassPercent(estimate.probability);
  return {
    headline: t(`readiness.headline.${getReadinessLevel(estimate.probability)}`),
    ringFraction: percent / 100,
    value: t('common.percent', { percent }),
    description: t('readiness.estimateLabel', { percent }),
  };
}

export function ReadinessCard({ estimate, recentVerdicts, onPress }: ReadinessCardProps): ReactNode {
  const t = useTranslator();
  const { headline, ringFraction, value, description } = useEstimateDisplay(estimate);
  const ringSize = useIsNarrow() ? 84 : 96;
  const examSummary =
    recentVerdicts.length === 0
      ? t(
          estimate?.status === 'insufficient' && ringFraction > 0
            ? 'readiness.breadthHint'
            : 'readiness.noExams',
        )
      : t('readiness.passedCount', {
          count: recentVerdicts.filter(Boolean).length,
          total: recentVerdicts.length,
        });

  return (
    <TouchableCard
      label={[headline, examSummary, description].join('. ')}
      fill="hero"
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.summary}>
        <MaxFontScaleContext value={maxFontScale.heading}>
          <ThemedText variant="title" color="onFill">
            {headline}
          </ThemedText>
          <ThemedText variant="caption" color="onFill">
            {examSummary}
          </ThemedText>
        </MaxFontScaleContext>
        <ReadinessDots recentVerdicts={recentVerdicts} />
      </View>
      <RingGauge fraction={ringFraction} size={ringSize} color="onFill" trackColor="fillOverlay">
        <ThemedText variant="heading" color="onFill" style={styles.value}>
          {value}
        </ThemedText>
        <ThemedText variant="tab" color="onFill" isCentered style={styles.caption}>
          {t('readiness.estimate')}
        </ThemedText>
      </RingGauge>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  summary: { flex: 1, gap: 2 },
  value: { marginTop: -spacing.xs },
  caption: { lineHeight: 14 },
});
