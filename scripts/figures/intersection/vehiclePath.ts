import { connectPoses, truncateCurve, type Curve } from './curve';
import { interpolatePoint, measureDistance, movePose, type Pose } from './geometry';
import { sumBy } from '../../../domain/collections';
import type { Point } from '../../../domain/intersection';

interface Segment {
  start: Point;
  end: Point;
  length: number;
}

/** A straight line to `entry`, a curve across the intersection, and a straight line from `exit`. */
export interface VehiclePath {
  entry: Pose;
  exit: Pose;
  curve: Curve;
  /** A polyline that approximates `curve`. */
  segments: Segment[];
  curveLength: number;
}

const SEGMENT_COUNT = 48;
/** Two paths have met where their distance is within this of its minimum. */
const CONFLICT_TOLERANCE = 3;

function flattenCurve(curve: Curve): Segment[] {
  return Array.from({ length: SEGMENT_COUNT }, (_, index) => {
    const start = truncateCurve(curve, index / SEGMENT_COUNT)[3];
    const end = truncateCurve(curve, (index + 1) / SEGMENT_COUNT)[3];
    return { start, end, length: measureDistance(start, end) };
  });
}

function measureCurve(curve: Curve): number {
  return sumBy(flattenCurve(curve), ({ length }) => length);
}

export function createVehiclePath(entry: Pose, exit: Pose, turnDepth?: number): VehiclePath {
  const curve = connectPoses(entry, exit, turnDepth);
  return { entry, exit, curve, segments: flattenCurve(curve), curveLength: measureCurve(curve) };
}

/** Returns the point at the signed arc length `distance` from the entry of a path. */
export function locatePoint({ entry, exit, segments }: VehiclePath, distance: number): Point {
  if (distance <= 0) return movePose(entry, distance);
  let remainder = distance;
  for (const { start, end, length } of segments) {
    if (remainder <= length) return interpolatePoint(start, end, remainder / length);
    remainder -= length;
  }
  return movePose(exit, remainder);
}

/** Returns the first point at which the curve of `path` is nearest to the curve of `otherPath`. */
export function findConflictPoint(path: VehiclePath, otherPath: VehiclePath): Point {
  const candidates = path.segments.map(({ end }) => ({
    point: end,
    distance: Math.min(...otherPath.segments.map((segment) => measureDistance(end, segment.end))),
  }));
  const threshold = Math.min(...candidates.map(({ distance }) => distance)) + CONFLICT_TOLERANCE;
  return candidates.find(({ distance }) => distance <= threshold)?.point ?? path.exit;
}
