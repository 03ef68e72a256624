import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { captureContentError } from './support/captureContentError';
import { createTemporaryDirectory, writeFiles } from './support/temporaryFiles';
import { computeSha256 } from '../../scripts/computeSha256';
import { ListUnavailableError, obtainListPdf } from '../../scripts/question-list/obtainListPdf';

const LIST = Buffer.from('%PDF-the pinned list');
const OTHER_LIST = Buffer.from('%PDF-another list');
const LARGE_LIST = Buffer.alloc(6_000_000, '%PDF-');
const SHARED_PATH = 'question-list/domande-ab-2030-01-01.pdf';
const BODIES_BY_PATH = {
  '/list.pdf': LIST,
  '/mirror.pdf': LIST,
  '/other.pdf': OTHER_LIST,
  '/large.pdf': LARGE_LIST,
  '/portal.pdf': '<html>Sign in</html>',
};

let server, origin, requestedPaths, manifest, locations, log;

function handleRequest(request, response) {
  requestedPaths.push(request.url);
  if (request.url === '/pending.pdf') return;
  if (request.url === '/interrupted.pdf') {
    response.writeHead(200, { 'Content-Length': LIST.length });
    response.write(LIST.subarray(0, 4), () => response.destroy());
    return;
  }
  const body = BODIES_BY_PATH[request.url];
  response.writeHead(body ? 200 : 404).end(body);
}

async function closeServer() {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
}

function obtainPdf(source) {
  return obtainListPdf(manifest, { ...locations, source }, log);
}

beforeEach(async () => {
  requestedPaths = [];
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
  manifest = { listVersion: '2030-01-01', url: `${origin}/list.pdf`, sha256: computeSha256(LIST) };
  locations = { sharedDirectory: createTemporaryDirectory(), cacheDirectory: createTemporaryDirectory() };
  log = jest.fn();
});

afterEach(closeServer);

describe('source order', () => {
  test('prefers a source path to the shared directory', async () => {
    writeFiles(locations.sharedDirectory, { [SHARED_PATH]: OTHER_LIST });
    const sourcePath = path.join(createTemporaryDirectory({ 'list.pdf': LIST }), 'list.pdf');
    expect(await obtainPdf(sourcePath)).toEqual(LIST);
    expect(requestedPaths).toEqual([]);
  });

  test('prefers a source URL to the shared directory', async () => {
    writeFiles(locations.sharedDirectory, { [SHARED_PATH]: LIST });
    await obtainPdf(`${origin}/mirror.pdf`);
    expect(requestedPaths).toEqual(['/mirror.pdf']);
  });

  test('prefers the shared directory to the manifest URL', async () => {
    writeFiles(locations.sharedDirectory, { [SHARED_PATH]: LIST });
    expect(await obtainPdf()).toEqual(LIST);
    expect(requestedPaths).toEqual([]);
  });

  test.each([undefined, ''])('uses the manifest URL when source is %p', async (source) => {
    expect(await obtainPdf(source)).toEqual(LIST);
    expect(requestedPaths).toEqual(['/list.pdf']);
  });
});

describe('download', () => {
  test('reads the cache on the second call', async () => {
    await obtainPdf();
    expect(await obtainPdf()).toEqual(LIST);
    expect(requestedPaths).toEqual(['/list.pdf']);
    expect(readdirSync(locations.cacheDirectory)).toEqual([`${manifest.sha256}.pdf`]);
  });

  test('replaces an empty cached file', async () => {
    writeFiles(locations.cacheDirectory, { [`${manifest.sha256}.pdf`]: '' });
    expect(await obtainPdf()).toEqual(LIST);
  });

  test('logs its progress', async () => {
    manifest.sha256 = computeSha256(LARGE_LIST);
    await obtainPdf(`${origin}/large.pdf`);
    expect(log).toHaveBeenCalledWith('Downloaded 5 MB');
  });
});

describe('idle timeout', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
  afterEach(() => jest.useRealTimers());

  test('ends a download after 15 s without data', async () => {
    const result = obtainPdf(`${origin}/pending.pdf`);
    await once(server, 'request');
    jest.advanceTimersByTime(15_000);
    await expect(result).rejects.toThrow('no data for 15 s');
  });

  test('restarts whenever data arrives', async () => {
    manifest.sha256 = computeSha256(LARGE_LIST);
    const result = obtainPdf(`${origin}/pending.pdf`);
    const [, response] = await once(server, 'request');
    jest.advanceTimersByTime(14_000);
    response.write(LARGE_LIST);
    await new Promise((resolve) => log.mockImplementation(resolve));
    jest.advanceTimersByTime(14_000);
    response.end();
    expect(await result).toHaveLength(LARGE_LIST.length);
  });
});

describe('wrong hash', () => {
  test('names the expected and the actual hash', async () => {
    writeFiles(locations.sharedDirectory, { [SHARED_PATH]: OTHER_LIST });
    expect(await captureContentError(obtainPdf)).toContain(
      `expected SHA-256 ${computeSha256(LIST)}, found ${computeSha256(OTHER_LIST)}`,
    );
  });

  test('is not a ListUnavailableError, which would start the sample questions', async () => {
    await expect(obtainPdf(`${origin}/other.pdf`)).rejects.not.toBeInstanceOf(ListUnavailableError);
  });

  test('leaves the cache empty', async () => {
    await captureContentError(() => obtainPdf(`${origin}/other.pdf`));
    expect(readdirSync(locations.cacheDirectory)).toEqual([]);
  });
});

describe('unavailable list', () => {
  async function captureUnavailableError(source) {
    const result = obtainPdf(source);
    await expect(result).rejects.toBeInstanceOf(ListUnavailableError);
    return captureContentError(() => result);
  }

  test('names a missing source file', async () => {
    const sourcePath = path.join(locations.sharedDirectory, 'missing.pdf');
    expect(await captureUnavailableError(sourcePath)).toContain(sourcePath);
  });

  test('names the URL and the status of an HTTP error', async () => {
    expect(await captureUnavailableError(`${origin}/missing.pdf`)).toContain(
      `${origin}/missing.pdf: HTTP 404`,
    );
  });

  test('reports a page that is not a PDF', async () => {
    expect(await captureUnavailableError(`${origin}/portal.pdf`)).toContain('not a PDF');
  });

  test('reports an interrupted download', async () => {
    expect(await captureUnavailableError(`${origin}/interrupted.pdf`)).toContain('Cannot download');
  });

  test('reports a closed port', async () => {
    await closeServer();
    expect(await captureUnavailableError()).toContain('ECONNREFUSED');
  });
});
