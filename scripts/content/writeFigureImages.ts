import { mkdir, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { Semaphore } from 'async-mutex';

import { computeSha256 } from '../computeSha256';
import { ContentError } from '../ContentError';
import type { ImageSource } from '../figures/intersection/buildIntersections';
import { hashRasterizer, rasterizeDrawing } from '../figures/rasterizeDrawing';
import { readThroughCache } from '../readThroughCache';

/** Pixels on the long side. */
export const FULL_IMAGE_SIZE = 1400;
const THUMBNAIL_SIZE = 320;

/**
 * PNG rather than WebP: on iOS, React Native decodes a bundled PNG at full size but downsamples other formats
 * to the size of the view, which would blur the zoom.
 */
const PNG_OPTIONS = { palette: true, quality: 90, dither: 0, effort: 3, compressionLevel: 9 };

/** Keeps a cold build under 1 GB of memory. */
const MAX_CONCURRENT_RENDERS = 2;
const PROGRESS_INTERVAL = 50;

export interface ImageAsset extends ImageSource {
  hasThumbnail?: boolean;
}

async function renderPng({ assetName, drawing, longSide }: ImageSource): Promise<Buffer> {
  const image = await rasterizeDrawing(drawing, longSide).catch((error: unknown) => {
    throw new ContentError(
      `Figure "${path.parse(assetName).name}" cannot be rendered: ${(error as Error).message}.`,
    );
  });
  return image.png(PNG_OPTIONS).toBuffer();
}

/** Writes each image and its thumbnail, and returns one hash of them all. */
export async function writeFigureImages(
  outputDirectory: string,
  assets: ImageAsset[],
  log: (message: string) => void,
): Promise<string> {
  const rasterizerHash = hashRasterizer();

  async function writeImage(directoryName: string, source: ImageSource): Promise<string> {
    const cacheKey = JSON.stringify([source.drawing, source.longSide, PNG_OPTIONS, rasterizerHash]);
    const image = await readThroughCache('figures', cacheKey, () => renderPng(source));
    await writeFile(path.join(outputDirectory, directoryName, source.assetName), image);
    return computeSha256(image);
  }

  await mkdir(path.join(outputDirectory, 'figures'));
  await mkdir(path.join(outputDirectory, 'thumbnails'));
  const semaphore = new Semaphore(Math.min(availableParallelism(), MAX_CONCURRENT_RENDERS));
  let writtenCount = 0;

  async function writeAsset(asset: ImageAsset): Promise<string> {
    const imageHash = await writeImage('figures', asset);
    const thumbnailHash = asset.hasThumbnail
      ? await writeImage('thumbnails', { ...asset, longSide: THUMBNAIL_SIZE })
      : '';
    writtenCount += 1;
    if (writtenCount % PROGRESS_INTERVAL === 0) log(`Rendering figures: ${writtenCount} of ${assets.length}`);
    return imageHash + thumbnailHash;
  }

  const writes = assets.map((asset) => semaphore.runExclusive(() => writeAsset(asset)));
  try {
    return computeSha256((await Promise.all(writes)).join());
  } catch (error) {
    // No write may outlive this call: the caller removes `outputDirectory`.
    semaphore.cancel();
    await Promise.allSettled(writes);
    throw error;
  }
}
