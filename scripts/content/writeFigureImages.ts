import { mkdir, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { Semaphore } from 'async-mutex';

import type { Figure } from '../../domain/content';
import { computeSha256 } from '../computeSha256';
import { ContentError } from '../ContentError';
import { hashRasterizer, rasterizeDrawing } from '../figures/rasterizeDrawing';
import type { Drawing } from '../figures/svg';
import { readThroughCache } from '../readThroughCache';

/** Pixels on the long side. */
export const FULL_IMAGE_SIZE = 1400;
const THUMBNAIL_SIZE = 320;

/**
 * PNG rather than WebP: on iOS, React Native decodes a bundled PNG at full size but downsamples other formats
 * to the size of the view, which would blur the zoom.
 */
const PNG_OPTIONS = { palette: true, quality: 90, dither: 0, effort: 3, compressionLevel: 9 };

/** Bounds the memory in use; each render holds about 25 MB. */
const MAX_CONCURRENT_RENDERS = 4;
const PROGRESS_INTERVAL = 50;

async function renderPng(figureId: string, drawing: Drawing, longSide: number): Promise<Buffer> {
  const image = await rasterizeDrawing(drawing, longSide).catch((error: unknown) => {
    throw new ContentError(`Figure "${figureId}" cannot be rendered: ${(error as Error).message}.`);
  });
  return image.png(PNG_OPTIONS).toBuffer();
}

/** Writes the full-size image and the thumbnail of each figure, and returns one hash of them all. */
export async function writeFigureImages(
  outputDirectory: string,
  figures: Figure[],
  linkFigure: (figureId: string) => Drawing,
  log: (message: string) => void,
): Promise<string> {
  const rasterizerHash = hashRasterizer();

  async function writeImage(directoryName: string, figure: Figure, longSide: number): Promise<string> {
    const drawing = linkFigure(figure.id);
    const cacheKey = JSON.stringify([drawing, longSide, PNG_OPTIONS, rasterizerHash]);
    const image = await readThroughCache('figures', cacheKey, () => renderPng(figure.id, drawing, longSide));
    await writeFile(path.join(outputDirectory, directoryName, figure.assetName), image);
    return computeSha256(image);
  }

  await mkdir(path.join(outputDirectory, 'figures'));
  await mkdir(path.join(outputDirectory, 'thumbnails'));
  const semaphore = new Semaphore(Math.min(availableParallelism(), MAX_CONCURRENT_RENDERS));
  let writtenCount = 0;

  async function writeFigure(figure: Figure): Promise<string> {
    const imageHash = await writeImage('figures', figure, FULL_IMAGE_SIZE);
    const thumbnailHash = await writeImage('thumbnails', figure, THUMBNAIL_SIZE);
    writtenCount += 1;
    if (writtenCount % PROGRESS_INTERVAL === 0)
      log(`Rendering figures: ${writtenCount} of ${figures.length}`);
    return imageHash + thumbnailHash;
  }

  const writes = figures.map((figure) => semaphore.runExclusive(() => writeFigure(figure)));
  try {
    return computeSha256((await Promise.all(writes)).join());
  } catch (error) {
    // No write may outlive this call: the caller removes `outputDirectory`.
    semaphore.cancel();
    await Promise.allSettled(writes);
    throw error;
  }
}
