import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';
import { sizes, spacing, type ColorName } from '../constants/theme';

interface LinkButtonProps {
  label: string;
  color?: ColorName;
  onPress: () => void;
}

/** A left-aligned text with a chevron. */
export function LinkButton({ label, color = 'accent', onPress }: LinkButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      <ThemedText variant="label" color={color} style={styles.label}>
        {label}
      </ThemedText>
      <Icon name="chevron-forward" color={color} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
