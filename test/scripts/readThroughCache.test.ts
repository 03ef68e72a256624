import { randomUUID } from 'node:crypto';
import { rmSync, truncateSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from '../../scripts/listFiles';
import { CACHE_DIRECTORY } from '../../scripts/paths';
import { readThroughCache } from '../../scripts/readThroughCache';

const BYTES = Buffer.from('a rendered figure');

let namespace, computeBytes;

const readEntry = () => readThroughCache(namespace, 'key', computeBytes);

beforeEach(async () => {
  namespace = `test-${randomUUID()}`;
  computeBytes = jest.fn(async () => BYTES);
  await readEntry();
});

afterEach(() => rmSync(path.join(CACHE_DIRECTORY, namespace), { recursive: true }));

test('a stored entry is not computed again', async () => {
  expect(await readEntry()).toEqual(BYTES);
  expect(computeBytes).toHaveBeenCalledTimes(1);
});

test.each([0, 70])('an entry truncated to %d bytes is computed again', async (byteCount) => {
  truncateSync(listFiles(CACHE_DIRECTORY, `${namespace}/*`)[0], byteCount);
  expect(await readEntry()).toEqual(BYTES);
});
