import type { Drawing } from '../svg';
import { drawCaptionText, hasRoofCaption } from './drawAnnotation';
import { createPose, formatTransform, movePose, type Pose } from './geometry';
import type { PartLayout, VehicleLayout } from './layOutVehicles';
import { locatePoint } from './vehiclePath';

/** A rigid part of a vehicle. */
export interface MovingPart {
  drawing: Drawing;
  /** Returns the centre of the part after the vehicle has travelled `distance`. */
  getPose: (distance: number) => Pose;
}

/** Distance from each end of a part to its axle, as a fraction of its length. */
const OVERHANG_RATIO = 0.18;

/** Both axles stay on the path, so the body cuts slightly inside a turn and its ends swing out. */
function locateBody({ path, body, trailer, frontDistance }: VehicleLayout, distance: number): Pose {
  const overhang = OVERHANG_RATIO * body.length;
  // A hitch that swung out would first steer the short trailer away from the turn.
  const rearOverhang = trailer ? 0 : overhang;
  const frontAxle = locatePoint(path, frontDistance + distance - overhang);
  const rearAxle = locatePoint(path, frontDistance + distance - body.length + rearOverhang);
  return movePose(createPose(rearAxle, frontAxle), body.length / 2 - rearOverhang);
}

/** The drawbar stays on the hitch at the rear of the body, and the trailer's axle follows the path. */
function locateTrailer(vehicle: VehicleLayout, trailer: PartLayout, distance: number): Pose {
  const hitch = movePose(locateBody(vehicle, distance), -vehicle.body.length / 2);
  const rearDistance = vehicle.frontDistance + distance - vehicle.length;
  const axle = locatePoint(vehicle.path, rearDistance + OVERHANG_RATIO * trailer.length);
  return movePose({ ...hitch, heading: createPose(axle, hitch).heading }, -trailer.length / 2);
}

function drawPart({ partId, width, length }: PartLayout, color: string, overlays: string[] = []): Drawing {
  return {
    width,
    height: length,
    markup: `<use href="#${partId}" color="var(--${color})"/>${overlays.join('')}`,
  };
}

function drawBody(vehicle: VehicleLayout): Drawing {
  const { body, color, cabColor, caption, path } = vehicle;
  const overlays: string[] = [];
  if (cabColor) overlays.push(`<use href="#vehicles/truck-cab" color="var(--${cabColor})"/>`);
  if (caption && hasRoofCaption(vehicle)) {
    // The direction of travel selects the rotation that is not upside down before or after a turn.
    const center = { x: body.width / 2, y: body.length / 2, heading: path.exit.x > path.entry.x ? -90 : 90 };
    overlays.push(`<g ${formatTransform(center)}>${drawCaptionText(caption, 'white')}</g>`);
  }
  return drawPart(body, color, overlays);
}

/** Draws the body of `vehicle`, then its trailer if it has one. */
export function drawVehicleParts(vehicle: VehicleLayout): MovingPart[] {
  const { trailer, color } = vehicle;
  const parts: MovingPart[] = [
    { drawing: drawBody(vehicle), getPose: (distance) => locateBody(vehicle, distance) },
  ];
  if (trailer) {
    parts.push({
      drawing: drawPart(trailer, color),
      getPose: (distance) => locateTrailer(vehicle, trailer, distance),
    });
  }
  return parts;
}
