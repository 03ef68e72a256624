import type { Layer } from './composeLayers';
import { drawAnnotation } from './drawAnnotation';
import { drawVehicleParts } from './drawVehicleParts';
import { formatPoint, getCircleBounds, movePose, type Point } from './geometry';
import type { VehicleLayout } from './layOutVehicles';
import { formatSprite, listCorners } from './sprite';

export const LETTER_RADIUS = 37;
const LETTER_GAP = 8;

/** Returns the centre of the disc with the vehicle's letter. */
export function locateLetter({ letterSide, front, width, length }: VehicleLayout): Point {
  const clearance = LETTER_GAP + LETTER_RADIUS;
  // Behind the middle of the vehicle, a letter clears the corners and the arrowheads.
  const forward = (-2 * length) / 3;
  return {
    right: movePose(front, forward, width / 2 + clearance),
    left: movePose(front, forward, -width / 2 - clearance),
    rear: movePose(front, -length - clearance),
  }[letterSide];
}

function drawLetter(vehicle: VehicleLayout): Layer {
  const center = locateLetter(vehicle);
  const box = `x="${-LETTER_RADIUS}" y="${-LETTER_RADIUS}" width="${2 * LETTER_RADIUS}"`;
  return {
    markup: `<use href="#letters/${vehicle.letter.toLowerCase()}" ${box} transform="translate(${formatPoint(center)})"/>`,
    bounds: getCircleBounds(center, LETTER_RADIUS),
  };
}

/** Draws a vehicle before it moves, with its letter and annotation. */
export function drawVehicle(vehicle: VehicleLayout): Layer[] {
  const layers = drawVehicleParts(vehicle)
    .map(({ drawing, getPose }) => ({ drawing, pose: getPose(0) }))
    .map((sprite) => ({ markup: formatSprite(sprite), bounds: listCorners(sprite) }));
  layers.push(drawLetter(vehicle));
  const annotation = drawAnnotation(vehicle);
  if (annotation) layers.push({ markup: formatSprite(annotation), bounds: annotation.bounds });
  return layers;
}
