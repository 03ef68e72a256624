import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { computeSha256 } from './computeSha256';
import { CACHE_DIRECTORY } from './paths';

const CHECKSUM_LENGTH = 64;

/**
 * Returns the bytes cached on disk for `key`. On a miss, stores and returns the result of `compute`. An entry
 * starts with the SHA-256 of its bytes, so that an empty or truncated file is a miss.
 */
export async function readThroughCache(
  namespace: string,
  key: string,
  compute: () => Promise<Buffer>,
): Promise<Buffer> {
  const cachePath = path.join(CACHE_DIRECTORY, namespace, computeSha256(key));
  if (existsSync(cachePath)) {
    const entry = await readFile(cachePath);
    const cachedBytes = entry.subarray(CHECKSUM_LENGTH);
    if (entry.toString('latin1', 0, CHECKSUM_LENGTH) === computeSha256(cachedBytes)) return cachedBytes;
  }

  const bytes = await compute();
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(path.dirname(cachePath), { recursive: true });
  await writeFile(temporaryPath, [computeSha256(bytes), bytes]);
  await rename(temporaryPath, cachePath);
  return bytes;
}
