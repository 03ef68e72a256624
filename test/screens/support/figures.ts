import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { pressButton, advancePastPressGuard, type ScreenElement } from './interactions';

export const VIEWPORT = { width: 400, height: 600 };
export const VIEWPORT_CENTER = { x: VIEWPORT.width / 2, y: VIEWPORT.height / 2 };

/** Returns the source of every mounted image in `container`, hidden ones included. */
export function listImageUris(container: ScreenElement = screen.UNSAFE_root): string[] {
  return container.findAllByType(Image).map((image: ScreenElement) => image.props.source.uri);
}

/** Includes an invisible preloader, but not the images of a hidden screen such as Home. */
export function listCurrentScreenImageUris(): string[] {
  return screen
    .UNSAFE_getAllByType(Image)
    .filter((image) => !isHiddenFromAccessibility(image.parent))
    .map((image) => image.props.source.uri);
}

export async function openFigureViewer() {
  await pressButton('Ingrandisci la figura');
  fireEvent(screen.getByTestId('figure-viewport'), 'layout', { nativeEvent: { layout: VIEWPORT } });
  await advancePastPressGuard();
}

export function getFigureTransform(): { scale: number; translateX: number; translateY: number } {
  const { transform } = getAnimatedStyle(screen.getByTestId('zoomed-figure')) as { transform: object[] };
  return Object.assign({}, ...transform);
}

export function pinchFigure(scale: number) {
  const focalPoint = { focalX: VIEWPORT_CENTER.x, focalY: VIEWPORT_CENTER.y };
  fireGestureHandler(getByGestureTestId('pinch'), [
    { ...focalPoint, state: State.BEGAN, scale: 1 },
    { ...focalPoint, state: State.ACTIVE, scale: 1 },
    { ...focalPoint, scale },
    { ...focalPoint, state: State.END, scale },
  ]);
  return advancePastPressGuard();
}

export function panFigure(translationX: number, translationY: number) {
  fireGestureHandler(getByGestureTestId('pan'), [
    { state: State.BEGAN, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, translationX: 0, translationY: 0 },
    { translationX, translationY },
    { state: State.END, translationX, translationY },
  ]);
  return advancePastPressGuard();
}

export function doubleTapFigure(point = VIEWPORT_CENTER) {
  fireGestureHandler(getByGestureTestId('double-tap'), [{ ...point, state: State.END }]);
  return advancePastPressGuard();
}
