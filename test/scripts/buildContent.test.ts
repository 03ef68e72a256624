import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { captureContentError } from './support/captureContentError';
import { CONTENT_FILES, createContentFixture, formatLesson, formatSvg, ROWS } from './support/contentFixture';
import { createTemporaryDirectory, hashFiles, writeFiles } from './support/temporaryFiles';
import { listFiles } from '../../scripts/listFiles';

let fixture, initialContent;

beforeEach(async () => {
  fixture = createContentFixture();
  initialContent = await fixture.runBuild();
});

describe('output', () => {
  test('records the list version and the question total', () => {
    expect(initialContent.meta).toMatchObject({ listVersion: '2030-01-01', questionTotal: 31 });
  });

  test('requires every table and image from its modules', () => {
    const { outputDirectory } = fixture;
    const source = listFiles(outputDirectory, '*.js')
      .map((filePath) => readFileSync(filePath, 'utf8'))
      .join('');
    const requiredPaths = [...source.matchAll(/require\('(.+?)'\)/g)].map(([, name]) =>
      path.join(outputDirectory, name),
    );
    expect(requiredPaths.sort()).toEqual(listFiles(outputDirectory, '**/*.{json,png}').map(path.normalize));
  });

  test('renders a figure at the size that figures.json declares', async () => {
    const { width, height } = await sharp(
      path.join(fixture.outputDirectory, 'figures/red-bar.png'),
    ).metadata();
    expect(width).toBe(1400);
    expect(initialContent.tables.figures).toMatchObject([{ assetName: 'red-bar.png', width, height }]);
  });

  test('renders a 320 px thumbnail', async () => {
    const { width } = await sharp(path.join(fixture.outputDirectory, 'thumbnails/red-bar.png')).metadata();
    expect(width).toBe(320);
  });

  test('is identical for files with CRLF line ends and a byte order mark', async () => {
    const entries = Object.entries(CONTENT_FILES).map(([name, text]) => [
      name,
      `\uFEFF${text.replaceAll('\n', '\r\n')}`,
    ]);
    const windowsFixture = createContentFixture(Object.fromEntries(entries));
    await windowsFixture.runBuild();
    expect(hashFiles(windowsFixture.outputDirectory)).toEqual({
      ...hashFiles(fixture.outputDirectory),
      'build-stamp.txt': expect.any(String),
    });
  });
});

describe.each([
  ['validation', { 'exam-blueprint.yaml': '1: 1' }],
  ['rendering', { 'figures/drawings/danger/red-bar.svg': formatSvg('<g>') }],
])('a failure during %s', (_stage, invalidFiles) => {
  beforeEach(() => writeFiles(fixture.contentDirectory, invalidFiles));

  test('preserves the previous output', async () => {
    const expectedHashes = hashFiles(fixture.outputDirectory);
    await captureContentError(fixture.runBuild);
    expect(hashFiles(fixture.outputDirectory)).toEqual(expectedHashes);
  });

  test('leaves no staging directory', async () => {
    await captureContentError(fixture.runBuild);
    expect(readdirSync(path.dirname(fixture.outputDirectory))).toEqual(['generated']);
  });

  test('recurs on the next build', async () => {
    const firstMessage = await captureContentError(fixture.runBuild);
    expect(await captureContentError(fixture.runBuild)).toBe(firstMessage);
  });
});

describe('incremental build', () => {
  test('writes nothing when no input changed', async () => {
    const metaPath = path.join(fixture.outputDirectory, 'meta.json');
    const { ino, mtimeMs } = statSync(metaPath);
    writeFiles(fixture.contentDirectory, CONTENT_FILES);
    await fixture.runBuild();
    expect(fixture.log).toHaveBeenLastCalledWith('Content is up to date');
    expect(statSync(metaPath)).toMatchObject({ ino, mtimeMs });
  });

  test('restores a deleted output file', async () => {
    const expectedHashes = hashFiles(fixture.outputDirectory);
    writeFiles(fixture.outputDirectory, { 'figures/red-bar.png': null });
    await fixture.runBuild();
    expect(hashFiles(fixture.outputDirectory)).toEqual(expectedHashes);
  });

  test('rebuilds when an input file of the question source changes', async () => {
    const sourceDirectory = createTemporaryDirectory({ 'questions.txt': 'first' });
    const inputFiles = [path.join(sourceDirectory, 'questions.txt')];
    await fixture.runBuild({ inputFiles });
    writeFiles(sourceDirectory, { 'questions.txt': 'second' });
    const { tables } = await fixture.runBuild({
      inputFiles,
      rows: ROWS.with(0, { ...ROWS[0], text: 'Altra prova' }),
    });
    expect(tables.questions[0].text).toBe('Altra prova');
  });
});

describe('contentVersion', () => {
  test.each([
    ['a lesson', { 'lessons/01.md': formatLesson([[1]], 'Lezione riscritta.') }],
    ['an image', { 'figures/palette.yaml': 'red: "#AA0000"' }],
  ])('changes with %s', async (_title, changedFiles) => {
    writeFiles(fixture.contentDirectory, changedFiles);
    const { meta } = await fixture.runBuild();
    expect(meta.contentVersion).not.toBe(initialContent.meta.contentVersion);
  });

  test('changes with the list version', async () => {
    const { meta } = await fixture.runBuild({ listVersion: '2031-01-01' });
    expect(meta.contentVersion).not.toBe(initialContent.meta.contentVersion);
  });

  test('is stable across a rebuild with the same output', async () => {
    writeFiles(fixture.contentDirectory, { 'glossary.yaml': `# Comment\n${CONTENT_FILES['glossary.yaml']}` });
    const { meta } = await fixture.runBuild();
    expect(fixture.log).not.toHaveBeenCalledWith('Content is up to date');
    expect(meta.contentVersion).toBe(initialContent.meta.contentVersion);
  });
});
