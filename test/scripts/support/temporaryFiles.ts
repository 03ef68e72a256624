import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { computeSha256 } from '../../../scripts/computeSha256';
import { listFiles } from '../../../scripts/listFiles';

const directories = [];

afterEach(() => {
  for (const directory of directories.splice(0)) rmSync(directory, { recursive: true });
});

/** Writes each entry of `contentsByPath` under `directory`. A null entry deletes its file. */
export function writeFiles(directory, contentsByPath) {
  for (const [relativePath, contents] of Object.entries(contentsByPath)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    if (contents === null) rmSync(filePath, { force: true });
    else writeFileSync(filePath, contents);
  }
}

/** The directory is deleted after the current test. */
export function createTemporaryDirectory(contentsByPath = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'trenta-'));
  directories.push(directory);
  writeFiles(directory, contentsByPath);
  return directory;
}

/** Returns the SHA-256 of each file under `directory`, by relative path. */
export function hashFiles(directory) {
  return Object.fromEntries(
    listFiles(directory, '**').map((filePath) => [
      path.relative(directory, filePath),
      computeSha256(readFileSync(filePath)),
    ]),
  );
}
