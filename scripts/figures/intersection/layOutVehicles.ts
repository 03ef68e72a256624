import type { DrawingResolver } from '../svg';
import {
  ARM_LENGTH,
  CURVE_OVERRUN,
  findArm,
  getInboundPose,
  getOutboundPose,
  MEDIAN_WIDTH,
  TRACK_OFFSET,
  type ArmLayout,
} from './arms';
import { connectPoses, type Curve } from './curve';
import { movePose, type Point, type Pose } from './geometry';
import type { Intersection, Vehicle } from './schema';

export interface Trajectory {
  start: Point;
  curve: Curve;
  /** Base of the arrowhead. */
  end: Pose;
}

export interface VehicleLayout extends Vehicle {
  width: number;
  length: number;
  /** Middle of the front bumper. */
  front: Pose;
  trajectory: Trajectory;
}

const OUTER_LANE_INSET = 44;
const INNER_LANE_OFFSET = 37;
/** Distances from the start of a lane to a vehicle. */
const SETBACK_BEHIND_LINE = 52;
const DESTINATION_SETBACK = 86;
/** Distance from the start of the outbound lane to the nearest arrowhead. */
const ARROW_OVERRUN = 34;
/** Distance between arrowheads that share a lane. */
const ARROW_STAGGER = 50;
const DEPARTURE_ARROW_LENGTH = 40;

/** Returns the distance from the axis of `arm` to the middle of `lane`. */
function getLaneOffset(arm: ArmLayout, lane: Vehicle['lane']): number {
  const offsetsByLane = {
    outer: arm.width / 2 - OUTER_LANE_INSET,
    middle: arm.width / 4,
    inner: INNER_LANE_OFFSET + (arm.median ? MEDIAN_WIDTH / 2 : 0),
    left: -arm.width / 4,
  };
  return offsetsByLane[lane];
}

/**
 * Returns the position of the arrowhead of `vehicle` on its `destination` arm.
 * Trajectories that share the lane merge, and their arrowheads follow one another.
 */
function locateArrowhead(
  vehicle: Vehicle,
  { vehicles, tracks }: Intersection,
  destination: ArmLayout,
): { offset: number; stagger: number } {
  if (vehicle.kind === 'tram') return { offset: TRACK_OFFSET, stagger: 0 };
  const mergingVehicles = vehicles.filter(
    ({ to, kind, stage }) => to === vehicle.to && kind !== 'tram' && stage === vehicle.stage,
  );
  const usesOuterLane =
    tracks.some(({ to }) => to === vehicle.to) || mergingVehicles.some(({ lane }) => lane === 'outer');
  return {
    offset: getLaneOffset(destination, usesOuterLane ? 'outer' : 'middle'),
    stagger: mergingVehicles.indexOf(vehicle) * ARROW_STAGGER,
  };
}

function getApproachPose({ kind, lane }: Vehicle, arm: ArmLayout): Pose {
  const distance = arm.inboundDistance + (arm.line ? SETBACK_BEHIND_LINE : CURVE_OVERRUN);
  return getInboundPose(arm, distance, kind === 'tram' ? TRACK_OFFSET : getLaneOffset(arm, lane));
}

function createDepartureTrajectory(front: Pose): Trajectory {
  const end = movePose(front, DEPARTURE_ARROW_LENGTH);
  return { start: front, curve: connectPoses(front, end), end };
}

/** Returns the size, position and trajectory of every vehicle. */
export function layOutVehicles(
  intersection: Intersection,
  arms: ArmLayout[],
  resolveDrawing: DrawingResolver,
): VehicleLayout[] {
  return intersection.vehicles.map((vehicle) => {
    const { width, height: length } = resolveDrawing(`vehicles/${vehicle.kind}`);
    const destination = findArm(arms, vehicle.to);
    const { offset, stagger } = locateArrowhead(vehicle, intersection, destination);
    const exit = getOutboundPose(destination, destination.outboundDistance, offset);
    const approach = getApproachPose(vehicle, findArm(arms, vehicle.from));
    const isApproaching = vehicle.stage === 'approaching';
    const front = isApproaching ? approach : movePose(exit, DESTINATION_SETBACK + length);
    const layout = { ...vehicle, width, length, front };
    if (vehicle.stage === 'departing') return { ...layout, trajectory: createDepartureTrajectory(front) };

    const start = isApproaching ? approach : movePose(approach, -ARM_LENGTH);
    const curve = connectPoses(approach, movePose(exit, CURVE_OVERRUN), vehicle.turnDepth);
    return { ...layout, trajectory: { start, curve, end: movePose(exit, ARROW_OVERRUN + stagger) } };
  });
}
