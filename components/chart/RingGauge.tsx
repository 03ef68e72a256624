import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { maxFontScale, type ColorName } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { MaxFontScaleContext } from '../ThemedText';

const RING = { cx: 50, cy: 50, r: 45.5, strokeWidth: 9, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface RingGaugeProps extends PropsWithChildren {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  color: ColorName;
  trackColor: ColorName;
}

export function RingGauge({ fraction, size, color, trackColor, children }: RingGaugeProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.gauge, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING} stroke={colors[trackColor]} />
          {fraction > 0 && (
            <Circle
              {...RING}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              strokeDashoffset={CIRCUMFERENCE * (1 - fraction)}
            />
          )}
        </Svg>
      </View>
      <MaxFontScaleContext value={maxFontScale.fixed}>{children}</MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
