import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { computeSha256 } from '../computeSha256';
import { ContentError } from '../ContentError';
import type { ListManifest } from './readListManifest';

/** The PDF could not be read or downloaded. A PDF with the wrong hash is a plain ContentError. */
export class ListUnavailableError extends ContentError {}

export interface ListLocations {
  /** A path or a URL that overrides every other location. */
  source: string | undefined;
  sharedDirectory: string;
  cacheDirectory: string;
}

/** A download fails after this long without data, however long it takes in all. */
const IDLE_TIMEOUT_MS = 15_000;
const PDF_SIGNATURE = '%PDF-';
const PROGRESS_INTERVAL_BYTES = 5_000_000;

function describeError(error: unknown): string {
  const { message, cause } = error as Error;
  return cause ? `${message}: ${describeError(cause)}` : message;
}

function verifyHash(bytes: Uint8Array, source: string, manifest: ListManifest): Uint8Array {
  const actualHash = computeSha256(bytes);
  if (actualHash !== manifest.sha256) {
    throw new ContentError(
      `${source} is not the list of ${manifest.listVersion}: expected SHA-256 ${manifest.sha256}, found ${actualHash} (${bytes.length} bytes).`,
    );
  }
  return bytes;
}

async function readPdf(filePath: string, manifest: ListManifest): Promise<Uint8Array> {
  const bytes = await readFile(filePath).catch((error: unknown) => {
    throw new ListUnavailableError(`Cannot read the question list: ${describeError(error)}.`);
  });
  return verifyHash(bytes, filePath, manifest);
}

async function readBody(
  response: Response,
  onData: () => void,
  log: (message: string) => void,
): Promise<Buffer> {
  if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`);

  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  let reportedByteCount = 0;
  for await (const chunk of response.body) {
    onData();
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount - reportedByteCount >= PROGRESS_INTERVAL_BYTES) {
      reportedByteCount = byteCount;
      log(`Downloaded ${Math.round(byteCount / 1_000_000)} MB`);
    }
  }
  return Buffer.concat(chunks);
}

async function downloadPdf(url: string, log: (message: string) => void): Promise<Uint8Array> {
  log(`Downloading ${url}`);
  const controller = new AbortController();
  let idleTimeout: ReturnType<typeof setTimeout> | undefined;
  function restartIdleTimeout(): void {
    clearTimeout(idleTimeout);
    idleTimeout = setTimeout(
      () => controller.abort(new Error(`no data for ${IDLE_TIMEOUT_MS / 1000} s`)),
      IDLE_TIMEOUT_MS,
    );
  }

  try {
    restartIdleTimeout();
    const bytes = await readBody(await fetch(url, { signal: controller.signal }), restartIdleTimeout, log);
    if (bytes.indexOf(PDF_SIGNATURE) !== 0)
      throw new Error('the response is not a PDF, as from a captive portal or a moved link');
    return bytes;
  } finally {
    clearTimeout(idleTimeout);
  }
}

/** Returns the PDF that `manifest` pins, from the first of: `source`, the shared directory, the manifest's URL. */
export async function obtainListPdf(
  manifest: ListManifest,
  { source, sharedDirectory, cacheDirectory }: ListLocations,
  log: (message: string) => void,
): Promise<Uint8Array> {
  const sharedPath = path.join(sharedDirectory, 'question-list', `domande-ab-${manifest.listVersion}.pdf`);
  const location = source || (existsSync(sharedPath) ? sharedPath : manifest.url);
  if (!/^https?:\/\//.test(location)) return readPdf(location, manifest);

  const cachePath = path.join(cacheDirectory, `${manifest.sha256}.pdf`);
  const cachedBytes = existsSync(cachePath) && (await readFile(cachePath));
  if (cachedBytes && computeSha256(cachedBytes) === manifest.sha256) return cachedBytes;

  const bytes = await downloadPdf(location, log).catch((error: unknown) => {
    throw new ListUnavailableError(
      `Cannot download the question list from ${location}: ${describeError(error)}.`,
    );
  });
  verifyHash(bytes, location, manifest);
  await mkdir(cacheDirectory, { recursive: true });
  await writeFile(`${cachePath}.partial`, bytes);
  await rename(`${cachePath}.partial`, cachePath);
  return bytes;
}
