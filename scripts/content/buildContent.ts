import { existsSync, readFileSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { joinContent, type SourceQuestion } from './joinContent';
import { readAuthoredContent, type AuthoredContent } from './readAuthoredContent';
import { validateContent } from './validateContent';
import { writeContentModules } from './writeContentModules';
import { FULL_IMAGE_SIZE, writeFigureImages } from './writeFigureImages';
import { computeSha256 } from '../computeSha256';
import { createFigureLinker } from '../figures/createFigureLinker';
import { buildIntersections } from '../figures/intersection/buildIntersections';
import { measureImage } from '../figures/rasterizeDrawing';
import { listFiles } from '../listFiles';
import { PROJECT_DIRECTORY } from '../paths';

export interface QuestionSource {
  /** Null for questions that are not the official ones. */
  listVersion: string | null;
  /** Files outside the content directory that determine the questions. */
  inputFiles: string[];
  loadQuestions: (authored: AuthoredContent) => Promise<SourceQuestion[]> | SourceQuestion[];
}

export interface BuildOptions {
  source: QuestionSource;
  contentDirectory: string;
  outputDirectory: string;
  log: (message: string) => void;
}

const STAMP_FILE_NAME = 'build-stamp.txt';

function hashInputs({ source, contentDirectory }: BuildOptions): string {
  const inputFiles = [
    ...source.inputFiles,
    ...listFiles(contentDirectory, '**'),
    ...listFiles(PROJECT_DIRECTORY, ['scripts/**', 'domain/*', 'services/search/*', 'package-lock.json']),
  ];
  const entries = inputFiles.map(
    (filePath) => `${path.relative(contentDirectory, filePath)} ${computeSha256(readFileSync(filePath))}`,
  );
  return computeSha256([source.listVersion, ...entries].join('\n'));
}

/** The stamp includes the number of output files, so that deleting one causes a rebuild. */
function computeStamp(inputHash: string, outputDirectory: string): string {
  return `${inputHash} ${listFiles(outputDirectory, ['**', `!${STAMP_FILE_NAME}`]).length}`;
}

/** Rebuilds `outputDirectory` if an input changed. A failed build leaves the previous output unmodified. */
export async function buildContent(options: BuildOptions): Promise<void> {
  const { source, contentDirectory, outputDirectory, log } = options;
  const inputHash = hashInputs(options);
  const stampPath = path.join(outputDirectory, STAMP_FILE_NAME);
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === computeStamp(inputHash, outputDirectory)) {
    log('Content is up to date');
    return;
  }

  const authored = readAuthoredContent(contentDirectory);
  const figuresDirectory = path.join(contentDirectory, 'figures');
  const linkFigure = createFigureLinker(figuresDirectory);
  const scenes = buildIntersections(figuresDirectory);
  const questions = await source.loadQuestions(authored);
  const tables = joinContent(
    authored,
    questions,
    (figureId) => measureImage(linkFigure(figureId), FULL_IMAGE_SIZE),
    scenes.intersections,
  );
  validateContent(tables);
  const figureAssets = tables.figures.map(({ id, assetName }) => ({
    assetName,
    drawing: linkFigure(id),
    longSide: FULL_IMAGE_SIZE,
    hasThumbnail: true,
  }));
  const assets = [...figureAssets, ...scenes.images];

  const stagingDirectory = `${outputDirectory}.partial`;
  await rm(stagingDirectory, { recursive: true, force: true });
  await mkdir(stagingDirectory, { recursive: true });
  try {
    const hash = await writeFigureImages(stagingDirectory, assets, log);
    await writeContentModules(stagingDirectory, tables, source.listVersion, { assets, hash });
    await writeFile(path.join(stagingDirectory, STAMP_FILE_NAME), computeStamp(inputHash, stagingDirectory));
    await rm(outputDirectory, { recursive: true, force: true });
    await rename(stagingDirectory, outputDirectory);
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
  log(`Built ${tables.questions.length} questions and ${tables.figures.length} figures`);
}
