import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { maxFontScale, textStyles, type ColorName, type TextVariant } from '../constants/theme';
import { useColors } from '../context/ThemeContext';

/** The largest font scale for the texts below it. Headers and footers lower it. */
export const MaxFontScaleContext = createContext<number>(maxFontScale.content);

export interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: ThemedTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      {...textProps}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  centered: { textAlign: 'center' },
});
