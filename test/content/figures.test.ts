import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { sumBy } from '../../domain/collections';
import { listLessonFigureIds, parseLesson } from '../../domain/lesson';
import { readGeneratedContent } from '../../scripts/content/generatedContent';
import { readFigureCatalog } from '../../scripts/figures/readFigureCatalog';
import { listFiles } from '../../scripts/listFiles';
import { FIGURES_DIRECTORY, GENERATED_DIRECTORY } from '../../scripts/paths';
import { obtainOfficialPdf } from '../../scripts/question-list/officialList';
import { parseQuestionList } from '../../scripts/question-list/parseQuestionList';

const { figures, questions, topics, intersections } = readGeneratedContent(GENERATED_DIRECTORY).tables;
const imagePaths = listFiles(GENERATED_DIRECTORY, ['figures/*', 'thumbnails/*']);

const openImage = (directoryName, assetName) =>
  sharp(path.join(GENERATED_DIRECTORY, directoryName, assetName));

const listFigureIds = (isDiagram) =>
  figures.filter(({ family }) => (family === 'diagrams') === isDiagram).map(({ id }) => id);
const sumFileSizes = (filePaths) => sumBy(filePaths, (filePath) => statSync(filePath).size);

test('the questions use all 409 official figures, and no diagram', () => {
  expect(listFigureIds(false)).toHaveLength(409);
  expect(new Set(questions.flatMap(({ figureId }) => figureId ?? []))).toEqual(new Set(listFigureIds(false)));
});

test('the lessons show every diagram, and there are at least 25', () => {
  const shownIds = topics.flatMap(({ explanation }) => listLessonFigureIds(parseLesson(explanation)));
  expect(listFigureIds(true).length).toBeGreaterThanOrEqual(25);
  expect(listFigureIds(true).filter((id) => !shownIds.includes(id))).toEqual([]);
});

test('the 43 moving intersections add at most 2 MB', () => {
  const filePaths = listFiles(GENERATED_DIRECTORY, ['intersections.json', 'figures/intersection-*']);
  expect(filePaths.length).toBeGreaterThan(intersections.length);
  expect(sumFileSizes(filePaths)).toBeLessThanOrEqual(2_000_000);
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
  expect(imagePaths.length).toBeGreaterThanOrEqual(2 * figures.length);
  expect(sumFileSizes(imagePaths)).toBeLessThanOrEqual(12_000_000);
});

test('no drawing embeds a raster image', () => {
  const svgPaths = listFiles(FIGURES_DIRECTORY, '**/*.svg');
  expect(svgPaths.length).toBeGreaterThan(0);
  expect(svgPaths.filter((filePath) => /<image\b|data:/.test(readFileSync(filePath, 'utf8')))).toEqual([]);
});

test('each picture of the PDF has exactly one drawing', async () => {
  const { picturesByHash } = await parseQuestionList(await obtainOfficialPdf());
  const drawnHashes = readFigureCatalog(FIGURES_DIRECTORY).flatMap(({ picture }) => picture ?? []);
  expect(drawnHashes.sort()).toEqual([...picturesByHash.keys()].sort());
});
