/** Geometry of the figure viewer. The functions are worklets: gestures call them on the UI thread. */

export const MIN_ZOOM = 1;
const MAX_ZOOM = 4;
export const DOUBLE_TAP_ZOOM = 2.5;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The scale of the figure, and the offset of its centre from the centre of the viewport. */
export interface ZoomState extends Point {
  scale: number;
}

export interface ZoomLayout {
  viewport: Size;
  /** The size of the figure at scale 1. */
  figure: Size;
}

export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

function clampOffset(offset: number, figureLength: number, viewportLength: number): number {
  'worklet';
  const limit = (figureLength - viewportLength) / 2;
  return limit <= 0 ? 0 : Math.min(Math.max(offset, -limit), limit);
}

/** Moves the figure by `change`, stopping at its edges. */
export function panFigure(state: ZoomState, change: Point, { figure, viewport }: ZoomLayout): ZoomState {
  'worklet';
  return {
    scale: state.scale,
    x: clampOffset(state.x + change.x, figure.width * state.scale, viewport.width),
    y: clampOffset(state.y + change.y, figure.height * state.scale, viewport.height),
  };
}

/** Zooms to `requestedScale`, clamped, keeping `focalPoint` (in viewport coordinates) in place. */
export function zoomFigure(
  state: ZoomState,
  requestedScale: number,
  focalPoint: Point,
  layout: ZoomLayout,
): ZoomState {
  'worklet';
  const scale = Math.min(Math.max(requestedScale, MIN_ZOOM), MAX_ZOOM);
  const shrinkRatio = 1 - scale / state.scale;
  const change = {
    x: (focalPoint.x - layout.viewport.width / 2 - state.x) * shrinkRatio,
    y: (focalPoint.y - layout.viewport.height / 2 - state.y) * shrinkRatio,
  };
  return panFigure({ ...state, scale }, change, layout);
}
