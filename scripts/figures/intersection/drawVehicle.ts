import type { Layer } from './composeLayers';
import { formatPoint, formatTransform, getCircleBounds, movePose, normalizeAngle } from './geometry';
import type { VehicleLayout } from './layOutVehicles';

const LETTER_RADIUS = 39;
const LETTER_GAP = 6;
const CAPTION_FONT_SIZE = 42;
/** Half of the cap height, which centres a caption vertically. */
const CAPTION_BASELINE = 0.35 * CAPTION_FONT_SIZE;
/** Distances from the side of a vehicle to the centre of its caption and of its callout. */
const CAPTION_OFFSET = 27;
const CALLOUT_OFFSET = 115;

function drawBody({ kind, color, cabColor, front, width, length }: VehicleLayout): Layer {
  const elements = [`<use href="#vehicles/${kind}" color="var(--${color})"/>`];
  if (cabColor) elements.push(`<use href="#vehicles/truck-cab" color="var(--${cabColor})"/>`);
  return {
    markup: `<g ${formatTransform(movePose(front, 0, -width / 2))}>${elements.join('')}</g>`,
    bounds: [0, -length].flatMap((forward) => [
      movePose(front, forward, -width / 2),
      movePose(front, forward, width / 2),
    ]),
  };
}

function drawLetter({ letter, letterSide, front, width, length }: VehicleLayout): Layer {
  const clearance = LETTER_GAP + LETTER_RADIUS;
  // Behind the middle of the vehicle, a letter clears the corners and the arrowheads.
  const forward = (-2 * length) / 3;
  const center = {
    right: movePose(front, forward, width / 2 + clearance),
    left: movePose(front, forward, -width / 2 - clearance),
    rear: movePose(front, -length - clearance),
  }[letterSide];
  const box = `x="${-LETTER_RADIUS}" y="${-LETTER_RADIUS}" width="${2 * LETTER_RADIUS}"`;
  return {
    markup: `<use href="#letters/${letter.toLowerCase()}" ${box} transform="translate(${formatPoint(center)})"/>`,
    bounds: getCircleBounds(center, LETTER_RADIUS),
  };
}

function drawCaption({ kind, front, width, length }: VehicleLayout, caption: string): Layer {
  const isOnRoof = kind === 'bus' || kind === 'tram';
  const center = movePose(front, -length / 2, isOnRoof ? 0 : -width / 2 - CAPTION_OFFSET);
  // Parallel to the vehicle and never upside down.
  const heading = (normalizeAngle(front.heading) % 180) - 90;
  const style = `font-family="Barlow Condensed" font-size="${CAPTION_FONT_SIZE}" text-anchor="middle"`;
  const text = `<text y="${CAPTION_BASELINE}" ${style} fill="var(--white)">${caption}</text>`;
  return {
    markup: `<g ${formatTransform({ ...center, heading })}>${text}</g>`,
    bounds: [movePose(center, -length / 2)],
  };
}

function drawCallout({ front, width, length }: VehicleLayout, pictogramId: string): Layer {
  const anchor = movePose(front, -length / 2, width / 2);
  const center = movePose(anchor, 0, CALLOUT_OFFSET);
  const stroke = 'stroke="var(--black)" stroke-width="4"';
  const elements = [
    `<path d="M${formatPoint(anchor)}L${formatPoint(center)}" ${stroke}/>`,
    `<g transform="translate(${formatPoint(center)})">`,
    `<rect x="-64" y="-50" width="128" height="100" rx="10" fill="var(--white)" ${stroke}/>`,
    `<use href="#${pictogramId}" x="-52" y="-40" width="104" height="80" color="var(--black)"/>`,
    '</g>',
  ];
  return { markup: elements.join(''), bounds: getCircleBounds(center, 64) };
}

/** Draws a vehicle with its letter, caption and callout. */
export function drawVehicle(vehicle: VehicleLayout): Layer[] {
  const layers = [drawBody(vehicle), drawLetter(vehicle)];
  if (vehicle.caption) layers.push(drawCaption(vehicle, vehicle.caption));
  if (vehicle.callout) layers.push(drawCallout(vehicle, vehicle.callout));
  return layers;
}
