import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg from 'react-native-svg';

/** Remounts when the window's width changes: native shapes keep their cached path when only the Svg resizes. */
export function FullWidthSvg({ height, children }: PropsWithChildren<{ height: number }>): ReactNode {
  return (
    <Svg key={useWindowDimensions().width} width="100%" height={height}>
      {children}
    </Svg>
  );
}
