import * as fc from 'fast-check';

import { DOUBLE_TAP_ZOOM, fitSize, panFigure, zoomFigure } from '../../domain/zoom';

const layout = { viewport: { width: 400, height: 800 }, figure: { width: 400, height: 300 } };
const INITIAL_STATE = { scale: 1, x: 0, y: 0 };
const coordinates = fc.integer({ min: -2000, max: 2000 });
const points = fc.record({ x: coordinates, y: coordinates });

test.each([
  [
    { width: 800, height: 400 },
    { width: 400, height: 200 },
  ],
  [
    { width: 10, height: 40 },
    { width: 200, height: 800 },
  ],
])('%j fits the viewport as %j', (content, expected) => {
  expect(fitSize(content, layout.viewport)).toEqual(expected);
});

test.each([
  [0.2, 1],
  [3, 3],
  [4.01, 4],
  [Infinity, 4],
])('requestedScale %d gives scale %d', (requestedScale, expected) => {
  expect(zoomFigure(INITIAL_STATE, requestedScale, { x: 0, y: 0 }, layout).scale).toBe(expected);
});

test('a double tap zooms to 2.5 and keeps the tapped point fixed', () => {
  const fullScreenLayout = { ...layout, figure: layout.viewport };
  const state = zoomFigure(INITIAL_STATE, DOUBLE_TAP_ZOOM, { x: 300, y: 200 }, fullScreenLayout);
  expect(state).toEqual({ scale: 2.5, x: -150, y: 300 });
});

test('zooming a panned figure around the viewport centre scales its offset', () => {
  expect(zoomFigure({ scale: 2, x: 50, y: 0 }, 4, { x: 200, y: 400 }, layout).x).toBe(100);
});

test('a pinch beyond the maximum does not move the figure', () => {
  const state = { scale: 4, x: 50, y: 20 };
  expect(zoomFigure(state, 9, { x: 10, y: 10 }, layout)).toEqual(state);
});

test('panning stops at the edges of the figure', () => {
  expect(panFigure({ scale: 4, x: 0, y: 0 }, { x: 900, y: -900 }, layout)).toEqual({
    scale: 4,
    x: 600,
    y: -200,
  });
});

test('no sequence of gestures moves the figure past its edges', () => {
  const gestures = fc.array(fc.tuple(points, fc.integer({ min: 0, max: 60 }), points));
  const property = fc.property(gestures, (sequence) => {
    let state = INITIAL_STATE;
    for (const [change, scaleTenths, focalPoint] of sequence) {
      state = zoomFigure(panFigure(state, change, layout), scaleTenths / 10, focalPoint, layout);
      expect(Math.abs(state.x)).toBeLessThanOrEqual((400 * state.scale - 400) / 2);
      expect(Math.abs(state.y)).toBeLessThanOrEqual(Math.max((300 * state.scale - 800) / 2, 0));
    }
  });
  fc.assert(property, { seed: 1 });
});
