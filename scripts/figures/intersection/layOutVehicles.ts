import type { DrawingResolver } from '../svg';
import {
  CURVE_OVERRUN,
  findArm,
  getInboundPose,
  getOutboundPose,
  MEDIAN_WIDTH,
  TRACK_OFFSET,
  type ArmLayout,
} from './arms';
import { movePose, type Pose } from './geometry';
import type { Scene, Vehicle } from './schema';
import { createVehiclePath, type VehiclePath } from './vehiclePath';

export interface PartLayout {
  partId: string;
  width: number;
  length: number;
}

export interface VehicleLayout extends Vehicle {
  body: PartLayout;
  trailer: PartLayout | undefined;
  width: number;
  /** Includes the trailer. */
  length: number;
  /** Middle of the front bumper. */
  front: Pose;
  /** Distance along `path` to `front`. */
  frontDistance: number;
  path: VehiclePath;
}

const OUTER_LANE_INSET = 44;
const INNER_LANE_OFFSET = 37;
/** Distance from the start of the inbound lane to a vehicle behind a transverse line. */
const SETBACK_BEHIND_LINE = 52;
/** Distance from the end of the curve to the rear of a vehicle on its destination arm. */
const DESTINATION_SETBACK = 40;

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

function getEntryPose({ kind, lane }: Vehicle, arm: ArmLayout): Pose {
  const distance = arm.inboundDistance + (arm.line ? SETBACK_BEHIND_LINE : CURVE_OVERRUN);
  return getInboundPose(arm, distance, kind === 'tram' ? TRACK_OFFSET : getLaneOffset(arm, lane));
}

/** All vehicles that leave by `arm`, except trams, merge into one lane. */
function getExitPose({ kind }: Vehicle, { vehicles, tracks }: Scene, arm: ArmLayout): Pose {
  const usesOuterLane =
    tracks.some(({ to }) => to === arm.name) ||
    vehicles.some(({ to, lane }) => to === arm.name && lane === 'outer');
  const offset = kind === 'tram' ? TRACK_OFFSET : getLaneOffset(arm, usesOuterLane ? 'outer' : 'middle');
  return getOutboundPose(arm, arm.outboundDistance + CURVE_OVERRUN, offset);
}

/** Returns the parts, position and path of every vehicle. */
export function layOutVehicles(
  scene: Scene,
  arms: ArmLayout[],
  resolveDrawing: DrawingResolver,
): VehicleLayout[] {
  function layOutPart(name: string): PartLayout {
    const partId = `vehicles/${name}`;
    const { width, height } = resolveDrawing(partId);
    return { partId, width, length: height };
  }

  return scene.vehicles.map((vehicle) => {
    const hasTrailer = vehicle.kind === 'truck-with-trailer';
    const body = layOutPart(hasTrailer ? 'truck' : vehicle.kind);
    const trailer = hasTrailer ? layOutPart('trailer') : undefined;
    const length = body.length + (trailer?.length ?? 0);
    const entry = getEntryPose(vehicle, findArm(arms, vehicle.from));
    const exit = getExitPose(vehicle, scene, findArm(arms, vehicle.to));
    const path = createVehiclePath(entry, exit, vehicle.turnDepth);
    const layout = { ...vehicle, body, trailer, width: body.width, length, path };
    if (vehicle.stage === 'approaching') return { ...layout, front: entry, frontDistance: 0 };

    const overrun = DESTINATION_SETBACK + length;
    return { ...layout, front: movePose(exit, overrun), frontDistance: path.curveLength + overrun };
  });
}
