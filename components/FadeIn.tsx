import type { ReactNode } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { useAnimatedNumber } from './useAnimatedNumber';

/** Content is legible from its first frame. */
const INITIAL_OPACITY = 0.4;

export function FadeIn({ style, ...viewProps }: ViewProps): ReactNode {
  const opacity = useAnimatedNumber(1, { initialValue: INITIAL_OPACITY, useNativeDriver: true });
  return <Animated.View {...viewProps} style={[style, { opacity }]} />;
}
