import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';

import { useMotionDuration } from '../context/ThemeContext';

interface AnimationOptions {
  /** Defaults to `target`, so that only later changes animate. */
  initialValue?: number;
  /** The native driver supports opacity and transforms, not SVG properties. */
  useNativeDriver: boolean;
}

/** Returns a value that animates towards `target`. */
export function useAnimatedNumber(
  target: number,
  { initialValue = target, useNativeDriver }: AnimationOptions,
): Animated.Value {
  const duration = useMotionDuration();
  const [value] = useState(() => new Animated.Value(initialValue));
  const lastTarget = useRef(initialValue);

  useEffect(() => {
    if (lastTarget.current === target) return;
    lastTarget.current = target;
    Animated.timing(value, { toValue: target, duration, useNativeDriver }).start();
  }, [value, target, duration, useNativeDriver]);

  return value;
}
