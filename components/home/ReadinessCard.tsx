import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, spacing } from '../../constants/theme';
import type { PassEstimate } from '../../domain/readiness/estimatePassProbability';
import { getPassPercent, getReadinessLevel } from '../../domain/readinessLevel';
import { TouchableCard } from '../Card';
import { RingGauge } from '../chart/RingGauge';
import { MaxFontScaleContext, ThemedText } from '../ThemedText';
import { ReadinessDots } from './ReadinessDots';

interface ReadinessCardProps {
  /** Undefined until it is computed. */
  estimate: PassEstimate | undefined;
  /** Newest first. */
  recentVerdicts: boolean[];
  onPress: () => void;
}

interface GaugeContent {
  fraction: number;
  value: string;
  caption: string;
  label: string;
}

function useGaugeContent(estimate: PassEstimate | undefined): GaugeContent {
  const { t } = useTranslation();
  const caption = t('readiness.estimate');
  if (!estimate)
    return { fraction: 0, value: t('common.noValue'), caption, label: t('readiness.sheetTitle') };
  if (estimate.status === 'insufficient') {
    const count = estimate.missingAnswerCount;
    return {
      fraction: 1 - count / estimate.requiredAnswerCount,
      value: String(count),
      caption: t('readiness.answers', { count }),
      label: t('readiness.missingAnswers', { count }),
    };
  }
  const percent = getPassPercent(estimate.probability);
  return {
    fraction: percent / 100,
    value: t('common.percent', { percent }),
    caption,
    label: t('readiness.estimateLabel', { percent }),
  };
}

export function ReadinessCard({ estimate, recentVerdicts, onPress }: ReadinessCardProps): ReactNode {
  const { t } = useTranslation();
  const gauge = useGaugeContent(estimate);
  const level = estimate?.status === 'available' ? getReadinessLevel(estimate.probability) : 'unknown';
  const headline = t(`readiness.headline.${level}`);
  const examSummary =
    recentVerdicts.length === 0
      ? t('readiness.noExams')
      : t('readiness.passedCount', {
          count: recentVerdicts.filter(Boolean).length,
          total: recentVerdicts.length,
        });

  return (
    <TouchableCard
      label={[headline, examSummary, gauge.label].join('. ')}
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
      <RingGauge fraction={gauge.fraction} size={100} color="onFill" trackColor="fillOverlay">
        <ThemedText variant="heading" color="onFill" style={styles.value}>
          {gauge.value}
        </ThemedText>
        <ThemedText variant="tab" color="onFill" isCentered style={styles.caption}>
          {gauge.caption}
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
