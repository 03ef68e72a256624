import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { Touchable, type TouchableProps } from './Touchable';
import { radius, spacing, type ColorName } from '../constants/theme';
import { useColors } from '../context/ThemeContext';

interface CardFill {
  /** Replaces the bordered surface with a solid colour. */
  fill?: ColorName;
}

function useCardStyle(fill: ColorName | undefined): StyleProp<ViewStyle> {
  const colors = useColors();
  return [
    styles.card,
    { backgroundColor: colors[fill ?? 'surface'], borderColor: colors[fill ?? 'divider'] },
  ];
}

export function Card({ fill, style, ...viewProps }: ViewProps & CardFill): ReactNode {
  return <View {...viewProps} style={[useCardStyle(fill), style]} />;
}

export function TouchableCard({ fill, style, ...touchableProps }: TouchableProps & CardFill): ReactNode {
  return <Touchable {...touchableProps} style={[useCardStyle(fill), style]} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, padding: spacing.lg - 2, gap: spacing.md },
});
