import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { sumBy } from '../../domain/collections';
import { computeSha256 } from '../../scripts/computeSha256';
import { readGeneratedContent } from '../../scripts/content/generatedContent';
import { readFigureCatalog } from '../../scripts/figures/readFigureCatalog';
import { listFiles } from '../../scripts/listFiles';
import { FIGURES_DIRECTORY, GENERATED_DIRECTORY } from '../../scripts/paths';
import { obtainOfficialPdf } from '../../scripts/question-list/officialList';
import { parseQuestionList } from '../../scripts/question-list/parseQuestionList';

const { figures, questions } = readGeneratedContent(GENERATED_DIRECTORY).tables;
const imagePaths = listFiles(GENERATED_DIRECTORY, ['figures/*', 'thumbnails/*']);

const openImage = (directoryName, assetName) =>
  sharp(path.join(GENERATED_DIRECTORY, directoryName, assetName));

test('the questions use all 409 figures', () => {
  expect(figures.length).toBe(409);
  expect(new Set(questions.flatMap(({ figureId }) => figureId ?? []))).toEqual(
    new Set(figures.map(({ id }) => id)),
  );
});

test('each figure is at least 1,400 px on its long side', () => {
  expect(figures.filter(({ width, height }) => Math.max(width, height) < 1400)).toEqual([]);
});

test('each image has the size that figures.json declares', async () => {
  for (const figure of figures) {
    const { width, height } = await openImage('figures', figure.assetName).metadata();
    expect(figure).toMatchObject({ id: figure.id, width, height });
  }
});

test('no figure renders blank', async () => {
  const blankFigureIds = [];
  for (const { id, assetName } of figures) {
    const pixels = await openImage('thumbnails', assetName).raw().toBuffer();
    if (pixels.every((value) => value === pixels[0])) blankFigureIds.push(id);
  }
  expect(blankFigureIds).toEqual([]);
});

test('figures and thumbnails total at most 12 MB', () => {
  expect(imagePaths.length).toBe(2 * figures.length);
  expect(sumBy(imagePaths, (filePath) => statSync(filePath).size)).toBeLessThanOrEqual(12_000_000);
});

test('no drawing embeds a raster image', () => {
  const svgPaths = listFiles(FIGURES_DIRECTORY, '**/*.svg');
  expect(svgPaths.length).toBeGreaterThan(0);
  expect(svgPaths.filter((filePath) => /<image\b|data:/.test(readFileSync(filePath, 'utf8')))).toEqual([]);
});

describe('pictures of the PDF', () => {
  let picturesByHash;

  beforeAll(async () => {
    ({ picturesByHash } = await parseQuestionList(await obtainOfficialPdf()));
  });

  test('each has exactly one drawing', () => {
    const drawnHashes = readFigureCatalog(FIGURES_DIRECTORY).map(({ picture }) => picture);
    expect(drawnHashes.sort()).toEqual([...picturesByHash.keys()].sort());
  });

  test('none is bundled', () => {
    const pictureHashes = new Set([...picturesByHash.values()].map(computeSha256));
    expect(imagePaths.filter((filePath) => pictureHashes.has(computeSha256(readFileSync(filePath))))).toEqual(
      [],
    );
  });
});
