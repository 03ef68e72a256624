import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';
import { radius, sizes, spacing, tones } from '../constants/theme';
import { useColors } from '../context/ThemeContext';

const VARIANT_COLORS = {
  filled: { foreground: 'onFill', background: 'button' },
  neutral: { foreground: 'text', background: 'surfaceVariant' },
  tonal: tones.accent,
  text: { foreground: 'accent', background: 'transparent' },
  destructive: { foreground: 'onFill', background: 'destructiveFill' },
  destructiveTonal: tones.error,
} as const;

const DISABLED_COLORS = { foreground: 'tertiaryText', background: 'surfaceVariant' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  variant = 'filled',
  leadingIcon,
  trailingIcon,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = touchableProps.disabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable {...touchableProps} style={[styles.button, { backgroundColor: colors[background] }, style]}>
      {leadingIcon && <Icon name={leadingIcon} color={foreground} size={20} />}
      <ThemedText variant="button" color={foreground} isCentered style={styles.label}>
        {touchableProps.label}
      </ThemedText>
      {trailingIcon && <Icon name={trailingIcon} color={foreground} size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
