import type { Drawing } from '../svg';
import { formatPoint, type Point } from './geometry';

/** Markup whose origin is the centre of the intersection. */
export interface Layer {
  markup: string;
  /** Points that the canvas must contain. */
  bounds: Point[];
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

/** Stacks `layers`, the first at the bottom, on the smallest square canvas that contains their bounds. */
export function composeLayers(layers: Layer[]): Drawing {
  const points = layers.flatMap(({ bounds }) => bounds);
  const xRange = measureRange(points.map(({ x }) => x));
  const yRange = measureRange(points.map(({ y }) => y));
  const size = Math.ceil(Math.max(xRange.length, yRange.length)) + 2 * CANVAS_PADDING;
  const origin = { x: size / 2 - xRange.middle, y: size / 2 - yRange.middle };
  const elements = [
    `<g transform="translate(${formatPoint(origin)})">`,
    ...layers.map(({ markup }) => markup),
    '</g>',
    drawOverflowCover(size),
  ];
  return { width: size, height: size, markup: elements.join('') };
}
