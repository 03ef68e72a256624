import type { Canvas } from './composeLayers';
import { drawAnnotation } from './drawAnnotation';
import { createTrajectory } from './drawTrajectory';
import { LETTER_RADIUS, locateLetter } from './drawVehicle';
import { drawVehicleParts, type MovingPart } from './drawVehicleParts';
import { normalizeAngle, roundCoordinate, roundPoint, translatePoint, type Pose } from './geometry';
import type { VehicleLayout } from './layOutVehicles';
import { listCorners } from './sprite';
import {
  POSE_SPACING,
  type IntersectionImage,
  type IntersectionVehicle,
  type SpritePose,
} from '../../../domain/intersection';
import type { Drawing } from '../svg';

/** Absorbs the rounding of the last pose. */
const EXIT_MARGIN = 1;

/** Returns whether all corners of `part` are beyond the same edge of the canvas. */
function isOutsideCanvas(
  { drawing, getPose }: MovingPart,
  distance: number,
  { size, origin }: Canvas,
): boolean {
  const corners = listCorners({ drawing, pose: translatePoint(getPose(distance), origin) });
  return [corners.map(({ x }) => x), corners.map(({ y }) => y)].some(
    (values) => Math.max(...values) < -EXIT_MARGIN || Math.min(...values) > size + EXIT_MARGIN,
  );
}

function findLastPoseIndex(parts: MovingPart[], canvas: Canvas): number {
  let index = 0;
  while (!parts.every((part) => isOutsideCanvas(part, index * POSE_SPACING, canvas))) index += 1;
  return index;
}

function convertPose(pose: Pose, { origin }: Canvas): SpritePose {
  return { ...roundPoint(translatePoint(pose, origin)), angle: roundCoordinate(pose.heading) };
}

function samplePoses({ getPose }: MovingPart, lastPoseIndex: number, canvas: Canvas): SpritePose[] {
  let { heading } = getPose(0);
  return Array.from({ length: lastPoseIndex + 1 }, (_, index) => {
    const pose = getPose(index * POSE_SPACING);
    // Adding the shortest rotation keeps the angle continuous, which interpolation requires.
    heading += normalizeAngle(pose.heading - heading + 180) - 180;
    return convertPose({ ...pose, heading }, canvas);
  });
}

/** Returns what the app needs to draw and move `vehicle`, in canvas coordinates. */
export function animateVehicle(
  vehicle: VehicleLayout,
  canvas: Canvas,
  addSprite: (drawing: Drawing) => IntersectionImage,
): IntersectionVehicle {
  const parts = drawVehicleParts(vehicle);
  const annotation = drawAnnotation(vehicle);
  const lastPoseIndex = findLastPoseIndex(parts, canvas);
  return {
    letter: vehicle.letter,
    parts: parts.map((part) => ({
      ...addSprite(part.drawing),
      poses: samplePoses(part, lastPoseIndex, canvas),
    })),
    advancePoseIndex: vehicle.advanceDistance ? Math.round(vehicle.advanceDistance / POSE_SPACING) : null,
    lastPoseIndex,
    badge: { ...roundPoint(translatePoint(locateLetter(vehicle), canvas.origin)), radius: LETTER_RADIUS },
    annotation: annotation
      ? { ...addSprite(annotation.drawing), pose: convertPose(annotation.pose, canvas) }
      : null,
    trajectory: createTrajectory(vehicle, canvas.origin),
  };
}
