import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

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
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
