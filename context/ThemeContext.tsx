import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';

import { darkColors, lightColors, MOTION_DURATION_MS, type Colors } from '../constants/theme';

const ColorsContext = createContext(lightColors);
const FontScaleContext = createContext(1);
const MotionDurationContext = createContext(MOTION_DURATION_MS);

/** Follows the system's colour scheme, text size and reduced-motion setting. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const { fontScale } = useWindowDimensions();
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  return (
    <ColorsContext value={colors}>
      <MotionDurationContext value={isMotionReduced ? 0 : MOTION_DURATION_MS}>
        <FontScaleContext value={fontScale}>{children}</FontScaleContext>
      </MotionDurationContext>
    </ColorsContext>
  );
}

export function useColors(): Colors {
  return use(ColorsContext);
}

export function useFontScale(): number {
  return use(FontScaleContext);
}

/** Returns the duration of an animation in milliseconds: 0 when the user asks for reduced motion. */
export function useMotionDuration(): number {
  return use(MotionDurationContext);
}
