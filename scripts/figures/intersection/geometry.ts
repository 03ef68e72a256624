import type { Point } from '../../../domain/intersection';

export type { Point };

/** A position with a heading in degrees clockwise from the top. */
export interface Pose extends Point {
  heading: number;
}

const PARALLEL_TOLERANCE = 1e-6;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the equivalent of `degrees` in the range [0, 360). */
export function normalizeAngle(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Moves `pose` along its heading by `forward` and perpendicular to it by `right`. */
export function movePose({ x, y, heading }: Pose, forward: number, right = 0): Pose {
  const sine = Math.sin(convertToRadians(heading));
  const cosine = Math.cos(convertToRadians(heading));
  return { x: x + forward * sine + right * cosine, y: y - forward * cosine + right * sine, heading };
}

export function reversePose(pose: Pose): Pose {
  return { ...pose, heading: normalizeAngle(pose.heading + 180) };
}

/** Returns the pose at `origin` that points to `target`. */
export function createPose(origin: Point, target: Point): Pose {
  const radians = Math.atan2(target.x - origin.x, origin.y - target.y);
  return { x: origin.x, y: origin.y, heading: (radians * 180) / Math.PI };
}

export function translatePoint<Value extends Point>(point: Value, offset: Point): Value {
  return { ...point, x: point.x + offset.x, y: point.y + offset.y };
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function measureDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Returns the signed distance from `pose` to the line through `other`, or undefined if they are parallel. */
export function measureDistanceToLine(pose: Pose, other: Pose): number | undefined {
  const determinant = Math.sin(convertToRadians(pose.heading - other.heading));
  if (Math.abs(determinant) < PARALLEL_TOLERANCE) return undefined;
  const radians = convertToRadians(other.heading);
  return ((other.x - pose.x) * Math.cos(radians) + (other.y - pose.y) * Math.sin(radians)) / determinant;
}

/** Returns two opposite corners of the bounding box of a circle. */
export function getCircleBounds({ x, y }: Point, radius: number): Point[] {
  return [
    { x: x - radius, y: y - radius },
    { x: x + radius, y: y + radius },
  ];
}

/** Rounds to one decimal place. */
export function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

export function roundPoint({ x, y }: Point): Point {
  return { x: roundCoordinate(x), y: roundCoordinate(y) };
}

export function formatPoint({ x, y }: Point): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

/** Returns the attribute that puts the origin at `pose`, with the negative y axis along its heading. */
export function formatTransform(pose: Pose): string {
  return `transform="translate(${formatPoint(pose)}) rotate(${roundCoordinate(pose.heading)})"`;
}
