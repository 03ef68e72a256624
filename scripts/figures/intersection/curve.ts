import {
  formatPoint,
  interpolatePoint,
  measureDistance,
  measureDistanceToLine,
  movePose,
  type Point,
  type Pose,
} from './geometry';

/** The four control points of a cubic Bézier curve. */
export type Curve = [Point, Point, Point, Point];

/** Approximates a circular arc in a right-angle turn. */
const DEFAULT_TURN_DEPTH = 0.56;
/** Tangent lengths, as fractions of the chord. */
const MIN_TANGENT_RATIO = 0.2;
const MAX_TANGENT_RATIO = 1.2;
const FALLBACK_TANGENT_RATIO = 0.7;

/** Returns a curve that leaves `start` and reaches `end` along their headings. */
export function connectPoses(start: Pose, end: Pose, turnDepth = DEFAULT_TURN_DEPTH): Curve {
  const chord = measureDistance(start, end);
  const startTangent = measureDistanceToLine(start, end) ?? 0;
  const endTangent = -(measureDistanceToLine(end, start) ?? 0);
  // The tangents of an S-shaped curve do not meet between its ends.
  const isSingleTurn = Math.min(startTangent, endTangent) > MIN_TANGENT_RATIO * chord;

  function getHandleLength(tangent: number): number {
    const length = isSingleTurn
      ? Math.min(tangent, MAX_TANGENT_RATIO * chord)
      : FALLBACK_TANGENT_RATIO * chord;
    return turnDepth * length;
  }

  return [
    start,
    movePose(start, getHandleLength(startTangent)),
    movePose(end, -getHandleLength(endTangent)),
    end,
  ];
}

/** Returns the part of `curve` from its start to `parameter`, by de Casteljau's algorithm. */
export function truncateCurve([start, startHandle, endHandle, end]: Curve, parameter: number): Curve {
  const first = interpolatePoint(start, startHandle, parameter);
  const middle = interpolatePoint(startHandle, endHandle, parameter);
  const last = interpolatePoint(endHandle, end, parameter);
  const incoming = interpolatePoint(first, middle, parameter);
  const outgoing = interpolatePoint(middle, last, parameter);
  return [start, first, incoming, interpolatePoint(incoming, outgoing, parameter)];
}

/** Returns path data for `curve`, extended by straight segments from `start` and to `end`. */
export function formatCurvePath(curve: Curve, start: Point = curve[0], end: Point = curve[3]): string {
  const [curveStart, ...controlPoints] = curve.map(formatPoint);
  return `M${formatPoint(start)}L${curveStart}C${controlPoints.join(' ')}L${formatPoint(end)}`;
}
