import { formatPoint, getCircleBounds, movePose, normalizeAngle, type Point } from './geometry';
import type { VehicleLayout } from './layOutVehicles';
import type { Vehicle } from './schema';
import { listCorners, type Sprite } from './sprite';

export interface Annotation extends Sprite {
  /** Points that the canvas must contain. */
  bounds: Point[];
}

const CAPTION_FONT_SIZE = 42;
/** Half of the cap height, which centres a caption vertically. */
const CAPTION_BASELINE = 0.35 * CAPTION_FONT_SIZE;
/** Exceeds the mean advance of a capital letter. */
const CAPTION_CHARACTER_WIDTH = 21;
/** Distances from the side of a vehicle to the centre of its caption and of its callout. */
const CAPTION_OFFSET = 27;
const CALLOUT_OFFSET = 115;

export function hasRoofCaption({ kind }: Vehicle): boolean {
  return kind === 'bus' || kind === 'tram';
}

/** Draws `caption` centred on the origin. */
export function drawCaptionText(caption: string, color: string): string {
  const style = `font-family="Barlow Condensed" font-size="${CAPTION_FONT_SIZE}" text-anchor="middle"`;
  return `<text y="${CAPTION_BASELINE}" ${style} fill="var(--${color})">${caption}</text>`;
}

function drawSideCaption(vehicle: VehicleLayout, caption: string): Annotation {
  const center = movePose(vehicle.front, -vehicle.length / 2, -vehicle.width / 2 - CAPTION_OFFSET);
  // Parallel to the vehicle and never upside down.
  const heading = (normalizeAngle(center.heading) % 180) - 90;
  const width = caption.length * CAPTION_CHARACTER_WIDTH;
  const height = CAPTION_FONT_SIZE;
  const markup = `<g transform="translate(${width / 2} ${height / 2})">${drawCaptionText(caption, 'black')}</g>`;
  const sprite = { drawing: { width, height, markup }, pose: { ...center, heading } };
  return { ...sprite, bounds: listCorners(sprite) };
}

function drawCallout({ front, width, length }: VehicleLayout, pictogramId: string): Annotation {
  const center = movePose(front, -length / 2, width / 2 + CALLOUT_OFFSET);
  const anchor = movePose({ ...front, x: 0, y: 0 }, 0, -CALLOUT_OFFSET);
  const stroke = 'stroke="var(--black)" stroke-width="4"';
  const elements = [
    `<g transform="translate(${CALLOUT_OFFSET} ${CALLOUT_OFFSET})">`,
    `<path d="M0 0L${formatPoint(anchor)}" ${stroke}/>`,
    `<rect x="-64" y="-50" width="128" height="100" rx="10" fill="var(--white)" ${stroke}/>`,
    `<use href="#${pictogramId}" x="-52" y="-40" width="104" height="80" color="var(--black)"/>`,
    '</g>',
  ];
  return {
    drawing: { width: 2 * CALLOUT_OFFSET, height: 2 * CALLOUT_OFFSET, markup: elements.join('') },
    pose: { ...center, heading: 0 },
    bounds: getCircleBounds(center, 64),
  };
}

/** Draws the callout of `vehicle`, or else the caption beside it, if it has either. */
export function drawAnnotation(vehicle: VehicleLayout): Annotation | undefined {
  if (vehicle.callout) return drawCallout(vehicle, vehicle.callout);
  if (vehicle.caption && !hasRoofCaption(vehicle)) return drawSideCaption(vehicle, vehicle.caption);
  return undefined;
}
