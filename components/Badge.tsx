import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { maxFontScale, radius, spacing, tones, type Tone } from '../constants/theme';
import { useColors } from '../context/ThemeContext';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon name={icon} color={foreground} size={14} />}
      <ThemedText
        variant="control"
        color={foreground}
        maxFontSizeMultiplier={maxFontScale.pinned}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </View>
  );
}

/** A badge for right or wrong, which differ by icon as well as by colour. */
export function OutcomeBadge({ label, isPositive }: { label: string; isPositive: boolean }): ReactNode {
  return (
    <Badge label={label} tone={isPositive ? 'success' : 'error'} icon={isPositive ? 'checkmark' : 'close'} />
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
});
