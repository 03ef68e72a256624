import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { computeSha256 } from './computeSha256';
import { CACHE_DIRECTORY } from './paths';

/** Returns the bytes cached on disk for `key`. On a miss, stores and returns the result of `compute`. */
export async function readThroughCache(
  namespace: string,
  key: string,
  compute: () => Promise<Buffer>,
): Promise<Buffer> {
  const cachePath = path.join(CACHE_DIRECTORY, namespace, computeSha256(key));
  if (existsSync(cachePath)) return readFile(cachePath);

  const bytes = await compute();
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(path.dirname(cachePath), { recursive: true });
  await writeFile(temporaryPath, bytes);
  await rename(temporaryPath, cachePath);
  return bytes;
}
