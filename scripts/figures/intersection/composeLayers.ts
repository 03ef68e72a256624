import type { Drawing } from '../svg';
import { formatPoint, type Point } from './geometry';

/** Markup whose origin is the centre of the intersection. */
export interface Layer {
  markup: string;
  /** Points that the canvas must contain. */
  bounds: Point[];
}

export interface Canvas {
  /** Length of each side. */
  size: number;
  /** Position of the centre of the intersection. */
  origin: Point;
}

const CANVAS_PADDING = 16;

function measureRange(values: number[]): { middle: number; length: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, length: max - min };
}

/**
 * Paints the area around the canvas white. A clip path is not usable here: resvg aborts when a clipped
 * group that is much larger than the canvas contains a translucent element.
 */
function drawOverflowCover(size: number): string {
  const box = `x="${-size / 2}" y="${-size / 2}" width="${2 * size}" height="${2 * size}"`;
  return `<rect ${box} fill="none" stroke="var(--white)" stroke-width="${size}"/>`;
}

/** Returns the smallest square canvas that contains the bounds of `layers`. */
export function measureCanvas(layers: Layer[]): Canvas {
  const points = layers.flatMap(({ bounds }) => bounds);
  const xRange = measureRange(points.map(({ x }) => x));
  const yRange = measureRange(points.map(({ y }) => y));
  const size = Math.ceil(Math.max(xRange.length, yRange.length)) + 2 * CANVAS_PADDING;
  return { size, origin: { x: size / 2 - xRange.middle, y: size / 2 - yRange.middle } };
}

/** Stacks `layers` on a white canvas, the first at the bottom. */
export function composeLayers(layers: Layer[], { size, origin }: Canvas): Drawing {
  const elements = [
    `<rect width="${size}" height="${size}" fill="var(--white)"/>`,
    `<g transform="translate(${formatPoint(origin)})">`,
    ...layers.map(({ markup }) => markup),
    '</g>',
    drawOverflowCover(size),
  ];
  return { width: size, height: size, markup: elements.join('') };
}
