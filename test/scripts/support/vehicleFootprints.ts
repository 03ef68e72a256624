import { interpolatePose } from '../../../domain/intersection';
import { movePose } from '../../../scripts/figures/intersection/geometry';

/** Returns the pose indexes from `start` to `end`, with the midpoints that the app interpolates. */
export function listPoseIndexes(start, end) {
  return Array.from({ length: 2 * (end - start) + 1 }, (_, index) => start + index / 2);
}

/** Returns the rectangle of each part of `vehicle`, as its four corners in clockwise order. */
export function listFootprints(vehicle, poseIndex) {
  return vehicle.parts.map(({ width, height, poses }) => {
    const { x, y, angle } = interpolatePose(poses, poseIndex);
    const center = { x, y, heading: angle };
    return [
      movePose(center, height / 2, -width / 2),
      movePose(center, height / 2, width / 2),
      movePose(center, -height / 2, width / 2),
      movePose(center, -height / 2, -width / 2),
    ];
  });
}

/** Returns every footprint of `vehicle` between two pose indexes. */
export function sweepFootprints(vehicle, start, end) {
  return listPoseIndexes(start, end).flatMap((poseIndex) => listFootprints(vehicle, poseIndex));
}

export function listEdges(footprint) {
  return footprint.map((corner, index) => [footprint.at(index - 1), corner]);
}

function hasSeparatingEdge(footprint, otherFootprint) {
  return listEdges(footprint).some(([start, end]) =>
    otherFootprint.every(({ x, y }) => (end.x - start.x) * (y - start.y) < (end.y - start.y) * (x - start.x)),
  );
}

/** Returns whether any of `footprints` overlaps any of `otherFootprints`. */
export function haveOverlap(footprints, otherFootprints) {
  return footprints.some((first) =>
    otherFootprints.some((second) => !hasSeparatingEdge(first, second) && !hasSeparatingEdge(second, first)),
  );
}
