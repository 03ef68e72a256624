import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReadinessDots } from './ReadinessDots';
import { maxFontScale, spacing } from '../../constants/theme';
import { sumBy } from '../../domain/collections';
import type { PassEstimate } from '../../domain/readiness/estimatePassProbability';
import { useEstimateDisplay } from '../../hooks/useEstimateDisplay';
import { useIsNarrow } from '../../hooks/windowSize';
import type { Course } from '../../services/courseService';
import { TouchableCard } from '../Card';
import { ProgressBar } from '../chart/ProgressBar';
import { RingGauge } from '../chart/RingGauge';
import { MaxFontScaleContext, ThemedText } from '../ThemedText';

interface ReadinessCardProps {
  /** Undefined until it is computed. */
  estimate: PassEstimate | undefined;
  /** Newest first. */
  recentVerdicts: boolean[];
  course: Course;
  onPress: () => void;
}

export function ReadinessCard({ estimate, recentVerdicts, course, onPress }: ReadinessCardProps): ReactNode {
  const { t } = useTranslation();
  const { headline, detail, ringFraction, value, description } = useEstimateDisplay(estimate, recentVerdicts);
  const ringSize = useIsNarrow() ? 76 : 84;
  const { ruleCounts, learnedGain } = course;
  const ruleCount = sumBy(Object.values(ruleCounts), (count) => count);
  const learnedCount = t('home.learnedCount', { value: ruleCounts.learned, total: ruleCount });
  const examSummary =
    recentVerdicts.length === 0
      ? t('readiness.noExams')
      : t('readiness.passedCount', {
          count: recentVerdicts.filter(Boolean).length,
          total: recentVerdicts.length,
        });

  return (
    <TouchableCard
      label={[headline, detail, examSummary, description, learnedCount].filter(Boolean).join('. ')}
      fill="readinessFill"
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.summary}>
          <MaxFontScaleContext value={maxFontScale.heading}>
            <ThemedText variant="title" color="onFill">
              {headline}
            </ThemedText>
            <ThemedText variant="caption" color="onFill">
              {detail ?? examSummary}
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
      </View>
      <View style={styles.rules}>
        <View style={styles.ruleCounts}>
          <MaxFontScaleContext value={maxFontScale.pinned}>
            <ThemedText variant="caption" color="onFill">
              {learnedCount}
            </ThemedText>
            {learnedGain > 0 && (
              <ThemedText variant="caption" color="onFill">
                {t('home.learnedGain', { value: learnedGain })}
              </ThemedText>
            )}
          </MaxFontScaleContext>
        </View>
        <ProgressBar fraction={ruleCounts.learned / ruleCount} color="onFill" trackColor="fillOverlay" />
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  rules: { gap: spacing.xs },
  ruleCounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  summary: { flex: 1, gap: 2 },
  value: { marginTop: -spacing.xs },
  caption: { lineHeight: 14 },
});
