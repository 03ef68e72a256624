import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { ColorName } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Decorative: a text beside the bar gives the value. */
export function ProgressBar({
  fraction,
  color = 'accent',
  trackColor = 'divider',
}: ProgressBarProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      {/* A viewBox follows the width of the view, whereas a native shape resolves a percentage only once. */}
      <Svg width="100%" height={BAR_HEIGHT} viewBox="0 0 100 1" preserveAspectRatio="none">
        <Rect width={100 * fraction} height={1} fill={colors[color]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: BAR_HEIGHT, overflow: 'hidden', borderRadius: BAR_HEIGHT / 2 },
});
