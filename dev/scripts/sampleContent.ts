import path from 'node:path';

import { z } from 'zod';

import { buildContent } from '../../scripts/content/buildContent';
import type { SourceQuestion } from '../../scripts/content/joinContent';
import { explanationSchema } from '../../scripts/content/readAuthoredContent';
import { listFiles } from '../../scripts/listFiles';
import { CONTENT_DIRECTORY, PROJECT_DIRECTORY } from '../../scripts/paths';
import { readYamlFile } from '../../scripts/readYamlFile';

export const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
export const SAMPLE_GENERATED_DIRECTORY = path.join(DEV_DIRECTORY, 'generated');

/** The questions of each group, keyed by group number. The file is named after the topic number. */
const sampleFileSchema = z.record(
  z.string(),
  z.array(
    explanationSchema.extend({
      text: z.string().min(1).normalize(),
      answer: z.boolean(),
      figure: z.string().optional(),
    }),
  ),
);

function listSampleFiles(): string[] {
  return listFiles(DEV_DIRECTORY, 'sample-questions/*.yaml');
}

export function readSampleQuestions(): SourceQuestion[] {
  return listSampleFiles().flatMap((filePath) =>
    Object.entries(readYamlFile(filePath, sampleFileSchema)).flatMap(([groupId, samples]) =>
      samples.map(({ figure, ...sample }, index) => ({
        ...sample,
        id: index === 0 ? `E${groupId}` : `E${groupId}${index + 1}`,
        topicId: String(Number(path.parse(filePath).name)),
        groupId,
        figureId: figure ?? null,
      })),
    ),
  );
}

export function buildSampleContent(): Promise<void> {
  return buildContent({
    source: { listVersion: null, inputFiles: listSampleFiles(), loadQuestions: readSampleQuestions },
    contentDirectory: CONTENT_DIRECTORY,
    outputDirectory: SAMPLE_GENERATED_DIRECTORY,
    log: console.log,
  });
}
