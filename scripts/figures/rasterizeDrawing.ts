import { readFileSync } from 'node:fs';

import { renderAsync } from '@resvg/resvg-js';
import sharp, { type Sharp } from 'sharp';

import { computeSha256 } from '../computeSha256';
import type { Drawing } from './svg';

const FONT_FILES = [
  require.resolve('@expo-google-fonts/overpass/700Bold/Overpass_700Bold.ttf'),
  require.resolve('@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf'),
];

/** White border around a drawing, as a fraction of its long side. */
const MARGIN_RATIO = 0.02;

/** Hashes what determines an image besides its drawing: this module, the fonts and the library versions. */
export function hashRasterizer(): string {
  const filePaths = [__filename, ...FONT_FILES, require.resolve('@resvg/resvg-js/package.json')];
  const fileHashes = filePaths.map((filePath) => computeSha256(readFileSync(filePath)));
  return computeSha256(JSON.stringify([fileHashes, sharp.versions]));
}

/** Returns the pixel size of the image that `rasterizeDrawing` produces, and the area that it shows. */
export function measureImage(
  drawing: Drawing,
  longSide: number,
): { width: number; height: number; viewBox: string } {
  const margin = drawing.isTransparent ? 0 : Math.max(drawing.width, drawing.height) * MARGIN_RATIO;
  const outerWidth = drawing.width + 2 * margin;
  const outerHeight = drawing.height + 2 * margin;
  const scale = longSide / Math.max(outerWidth, outerHeight);
  return {
    width: Math.round(outerWidth * scale),
    height: Math.round(outerHeight * scale),
    viewBox: `${-margin} ${-margin} ${outerWidth} ${outerHeight}`,
  };
}

/** Renders a linked drawing, `longSide` pixels on its long side, on white unless it `isTransparent`. */
export async function rasterizeDrawing(drawing: Drawing, longSide: number): Promise<Sharp> {
  const { width, height, viewBox } = measureImage(drawing, longSide);
  const attributes = `width="${width}" height="${height}" viewBox="${viewBox}" font-family="Overpass" font-weight="700"`;
  const image = await renderAsync(
    `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${drawing.markup}</svg>`,
    {
      background: drawing.isTransparent ? undefined : 'white',
      font: { fontFiles: FONT_FILES, loadSystemFonts: false },
    },
  );
  // `pixels` has premultiplied alpha, which would darken translucent edges; the PNG has straight alpha.
  if (drawing.isTransparent) return sharp(image.asPng());
  return sharp(image.pixels, { raw: { width, height, channels: 4 } }).removeAlpha();
}
