import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { ColorName } from '../constants/theme';
import { useColors } from '../context/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color: ColorName;
  size?: number;
}

/** Decorative: the control or text beside an icon carries its meaning for screen readers. */
export function Icon({ name, color, size = 22 }: IconProps): ReactNode {
  const colors = useColors();
  // The font loads at launch, so the glyph skips the two class components of <Ionicons>, which check for it.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: colors[color] }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily() },
});
