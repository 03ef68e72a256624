import { measureDistanceToLine, movePose, reversePose, type Pose } from './geometry';
import type { Arm, Scene } from './schema';
import { ContentError } from '../../ContentError';

/** An arm with the distances from the centre, along its axis, at which its parts begin. */
export interface ArmLayout extends Arm {
  name: string;
  rightKerbDistance: number;
  leftKerbDistance: number;
  inboundDistance: number;
  outboundDistance: number;
}

/** Exceeds the diagonal of any canvas. */
export const ARM_LENGTH = 1500;
export const MEDIAN_WIDTH = 24;
export const SIDEWALK_WIDTH = 20;
/** Distance from an arm's axis to the middle of a tram track. */
export const TRACK_OFFSET = 36;
/** Length by which the curve of a turn extends into each of its arms. */
export const CURVE_OVERRUN = 22;

/** Returns the pose that faces the centre, `distance` from it and `right` to the right of the axis. */
export function getInboundPose(arm: Arm, distance: number, right: number): Pose {
  return movePose(reversePose({ x: 0, y: 0, heading: arm.angle }), -distance, arm.offset + right);
}

/** Like `getInboundPose`, for a driver who leaves the intersection. */
export function getOutboundPose(arm: Arm, distance: number, right: number): Pose {
  return reversePose(getInboundPose(arm, distance, -right));
}

/** Returns the distances along two adjacent arms to their corner, or undefined if the kerb is straight. */
function measureCorner(arm: Arm, nextArm: Arm): [number, number] | undefined {
  const kerb = getOutboundPose(arm, 0, arm.width / 2);
  const nextKerb = getOutboundPose(nextArm, 0, -nextArm.width / 2);
  const distance = measureDistanceToLine(kerb, nextKerb);
  const nextDistance = measureDistanceToLine(nextKerb, kerb);
  if (distance === undefined || nextDistance === undefined) return undefined;
  const [chamfer, nextChamfer] = arm.chamfer ?? [0, 0];
  return [distance + chamfer, nextDistance + nextChamfer];
}

/** Returns the layout of every arm, in clockwise order. */
export function layOutArms(armsByName: Scene['arms']): ArmLayout[] {
  const arms = Object.entries(armsByName)
    .map(([name, arm]) => ({ name, ...arm }))
    .toSorted((a, b) => a.angle - b.angle);

  return arms.map((arm, index) => {
    const rightCorner = measureCorner(arms.at(index - 1) ?? arm, arm)?.[1];
    const leftCorner = measureCorner(arm, arms[(index + 1) % arms.length] ?? arm)?.[0];
    const rightKerbDistance = rightCorner ?? leftCorner ?? 0;
    const leftKerbDistance = leftCorner ?? rightKerbDistance;
    const axisDistance = (rightKerbDistance + leftKerbDistance) / 2;
    return {
      ...arm,
      rightKerbDistance,
      leftKerbDistance,
      inboundDistance: Math.max(rightKerbDistance, axisDistance),
      outboundDistance: Math.max(leftKerbDistance, axisDistance),
    };
  });
}

export function findArm(arms: ArmLayout[], name: string): ArmLayout {
  const arm = arms.find((candidate) => candidate.name === name);
  if (!arm) throw new ContentError(`No arm has the name "${name}".`);
  return arm;
}
