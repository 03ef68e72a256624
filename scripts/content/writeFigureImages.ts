import { readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { Semaphore } from 'async-mutex';

import type { Figure } from '../../domain/content';
import { rasterizeDrawing } from '../figures/rasterizeDrawing';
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

export async function writeFigureImages(
  outputDirectory: string,
  figures: Figure[],
  linkFigure: (figureId: string) => Drawing,
  log: (message: string) => void,
): Promise<void> {
  const rasterizerSource = readFileSync(require.resolve('../figures/rasterizeDrawing'), 'utf8');

  async function writeImage(directoryName: string, figure: Figure, longSide: number): Promise<void> {
    const drawing = linkFigure(figure.id);
    const cacheKey = JSON.stringify([drawing, longSide, PNG_OPTIONS, rasterizerSource]);
    const image = await readThroughCache('figures', cacheKey, async () =>
      (await rasterizeDrawing(drawing, longSide)).png(PNG_OPTIONS).toBuffer(),
    );
    await writeFile(path.join(outputDirectory, directoryName, figure.assetName), image);
  }

  await mkdir(path.join(outputDirectory, 'figures'));
  await mkdir(path.join(outputDirectory, 'thumbnails'));
  const semaphore = new Semaphore(Math.min(availableParallelism(), MAX_CONCURRENT_RENDERS));
  let writtenCount = 0;

  async function writeFigure(figure: Figure): Promise<void> {
    await writeImage('figures', figure, FULL_IMAGE_SIZE);
    await writeImage('thumbnails', figure, THUMBNAIL_SIZE);
    writtenCount += 1;
    if (writtenCount % PROGRESS_INTERVAL === 0)
      log(`Rendering figures: ${writtenCount} of ${figures.length}`);
  }

  await Promise.all(figures.map((figure) => semaphore.runExclusive(() => writeFigure(figure))));
}
