import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimatedRect } from './animatedShapes';
import { FullWidthSvg } from './FullWidthSvg';
import type { ColorName } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { useAnimatedNumber } from '../useAnimatedNumber';

const BAR_HEIGHT = 6;

/** `fraction` is from 0 to 1. Decorative: a text beside the bar gives the value. */
export function ProgressBar({
  fraction,
  color = 'accent',
}: {
  fraction: number;
  color?: ColorName;
}): ReactNode {
  const colors = useColors();
  const width = useAnimatedNumber(fraction, { useNativeDriver: false }).interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
  });
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.divider }]}>
      <FullWidthSvg height={BAR_HEIGHT}>
        <AnimatedRect width={width} height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors[color]} />
      </FullWidthSvg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
