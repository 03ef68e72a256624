import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { Circle, Rect, type CircleProps, type RectProps } from 'react-native-svg';

/** Animated adds this View prop, which an SVG shape does not have. */
interface InjectedProps {
  collapsable?: boolean;
}

function PlainCircle({ collapsable, ...props }: CircleProps & InjectedProps): ReactNode {
  return <Circle {...props} />;
}

function PlainRect({ collapsable, ...props }: RectProps & InjectedProps): ReactNode {
  return <Rect {...props} />;
}

export const AnimatedCircle = Animated.createAnimatedComponent(PlainCircle);
export const AnimatedRect = Animated.createAnimatedComponent(PlainRect);
