import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, radius, spacing } from '../../constants/theme';
import { useColors, useFontScale } from '../../context/ThemeContext';
import { MINUTE_MS } from '../../domain/examTime';
import { formatDuration } from '../../i18n/format';
import { Icon } from '../Icon';
import { ThemedText } from '../ThemedText';

const WARNING_THRESHOLD_MS = 2 * MINUTE_MS;
/** Fits the widest time. Poppins has no tabular digits, so the badge would otherwise change width. */
const TIME_WIDTH = 46;

export function TimerBadge({ remainingMs }: { remainingMs: number }): ReactNode {
  const { t } = useTranslation();
  const time = formatDuration(remainingMs);
  const timeWidth = TIME_WIDTH * Math.min(useFontScale(), maxFontScale.pinned);
  const isEnding = remainingMs <= WARNING_THRESHOLD_MS;
  const backgroundColor = useColors()[isEnding ? 'destructiveFill' : 'fillOverlay'];
  return (
    <View
      accessible
      role="timer"
      aria-label={t('exam.remainingTime', { time })}
      style={[styles.badge, { backgroundColor }]}
    >
      <Icon name={isEnding ? 'alarm' : 'time-outline'} color="onFill" size={17} />
      <ThemedText
        variant="button"
        color="onFill"
        maxFontSizeMultiplier={maxFontScale.pinned}
        isCentered
        style={{ minWidth: timeWidth }}
      >
        {time}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md - 2,
    borderRadius: radius.round,
  },
});
