import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { maxFontScale, textStyles, type ColorName, type TextVariant } from '../constants/theme';
import { useColors, useFontScale } from '../context/ThemeContext';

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
  maxFontSizeMultiplier,
  style,
  ...textProps
}: ThemedTextProps): ReactNode {
  const colors = useColors();
  const inheritedMaxScale = use(MaxFontScaleContext);
  const maxScale = maxFontSizeMultiplier ?? inheritedMaxScale;
  // Android applies maxFontSizeMultiplier to fontSize but not to lineHeight, so a capped text is scaled here.
  const isCapped = useFontScale() > maxScale;
  const { fontSize, lineHeight } = textStyles[variant];
  const cappedSize = isCapped && { fontSize: fontSize * maxScale, lineHeight: lineHeight * maxScale };
  return (
    <Text
      {...textProps}
      allowFontScaling={!isCapped}
      maxFontSizeMultiplier={maxScale}
      style={[styles[variant], { color: colors[color] }, cappedSize, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  centered: { textAlign: 'center' },
});
