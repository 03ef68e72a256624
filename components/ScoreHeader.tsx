import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RingGauge } from './chart/RingGauge';
import { MaxFontScaleContext, ThemedText } from './ThemedText';
import { maxFontScale, spacing, type ColorName } from '../constants/theme';
import { useIsCompactHeight } from '../hooks/windowSize';

interface ScoreHeaderProps extends PropsWithChildren {
  correctCount: number;
  questionCount: number;
  color: ColorName;
}

/** The score of a session in a ring, with the verdict (`children`) beside it. */
export function ScoreHeader({ correctCount, questionCount, color, children }: ScoreHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <RingGauge
        fraction={correctCount / questionCount}
        size={useIsCompactHeight() ? 100 : 124}
        color={color}
        trackColor="divider"
      >
        <ThemedText variant="verdict">{correctCount}</ThemedText>
        <ThemedText variant="caption" color="tertiaryText">
          {t('common.outOf', { total: questionCount })}
        </ThemedText>
      </RingGauge>
      <View style={styles.verdict}>
        <MaxFontScaleContext value={maxFontScale.pinned}>{children}</MaxFontScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xs },
  verdict: { flex: 1 },
});
