import { existsSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { BlueprintRow, GlossaryEntry, ImageCredit } from '../../domain/content';
import { ContentError } from '../ContentError';
import { readFigureCatalog, type CatalogEntry } from '../figures/readFigureCatalog';
import { listFiles } from '../listFiles';
import { readYamlFile } from '../readYamlFile';
import { CITATION_PATTERN } from './lawReference';
import { readLesson } from './readLesson';

const textSchema = z.string().trim().min(1).normalize();

const topicSchema = z.strictObject({
  number: z.int().positive(),
  title: textSchema,
  /** How the topic's title begins in the headings of the PDF. */
  headingPrefix: textSchema,
  thumbnail: textSchema,
});

const groupSchema = z.strictObject({
  title: textSchema,
  explanation: textSchema,
  law: z.array(z.string().regex(CITATION_PATTERN)),
});

export const explanationSchema = z.strictObject({
  explanation: textSchema,
  keyPhrase: textSchema.nullable().default(null),
});

const guideSchema = z.strictObject({
  title: textSchema,
  summary: textSchema,
  /** A regular expression that selects the statements of the guide's quiz, ignoring case. */
  statementPattern: textSchema,
});

const idListSchema = z.array(z.coerce.string()).default([]);

const glossarySchema = z.record(
  textSchema,
  z.strictObject({
    forms: z.array(textSchema),
    definition: textSchema,
    testedIn: idListSchema,
    excludedFrom: idListSchema,
    isStatementOnly: z.boolean().default(false),
  }),
);

export type AuthoredTopic = z.infer<typeof topicSchema> & { id: string; lesson: string };
export type AuthoredGroup = z.infer<typeof groupSchema> & { id: string; topicId: string };

export type AuthoredExplanation = z.infer<typeof explanationSchema> & { questionId: string; topicId: string };
export type AuthoredGuide = z.infer<typeof guideSchema> & { id: string; body: string };

export interface AuthoredContent {
  topics: AuthoredTopic[];
  groups: AuthoredGroup[];
  /** Of the official questions. */
  explanations: AuthoredExplanation[];
  guides: AuthoredGuide[];
  figures: CatalogEntry[];
  imageCredits: ImageCredit[];
  examBlueprint: BlueprintRow[];
  glossary: GlossaryEntry[];
}

function getTopicPaths(
  contentDirectory: string,
  topicNumber: number,
): Record<'lesson' | 'groups' | 'explanations', string> {
  const baseName = String(topicNumber).padStart(2, '0');
  return {
    lesson: path.join(contentDirectory, 'lessons', `${baseName}.md`),
    groups: path.join(contentDirectory, 'groups', `${baseName}.yaml`),
    explanations: path.join(contentDirectory, 'explanations', `${baseName}.yaml`),
  };
}

function checkTopicFiles(contentDirectory: string, topicNumbers: number[]): void {
  const expectedPaths = topicNumbers.flatMap((number) =>
    Object.values(getTopicPaths(contentDirectory, number)),
  );
  const missingPath = expectedPaths.find((filePath) => !existsSync(filePath));
  if (missingPath) throw new ContentError(`${missingPath} is missing.`);
  const actualPaths = listFiles(contentDirectory, ['lessons/*.md', 'groups/*.yaml', 'explanations/*.yaml']);
  const orphanedPath = actualPaths.find((filePath) => !expectedPaths.includes(path.normalize(filePath)));
  if (orphanedPath) throw new ContentError(`${orphanedPath} belongs to no topic in topics.yaml.`);
}

export function readAuthoredContent(contentDirectory: string): AuthoredContent {
  const readEntries = <Value>(
    filePath: string,
    schema: z.ZodType<Record<string, Value>>,
  ): [string, Value][] => Object.entries(readYamlFile(path.resolve(contentDirectory, filePath), schema));

  const topics = readYamlFile(path.join(contentDirectory, 'topics.yaml'), z.array(topicSchema));
  const topicNumbers = topics.map((topic) => topic.number);
  checkTopicFiles(contentDirectory, topicNumbers);

  const groups = topicNumbers.flatMap((number) => {
    const entries = readEntries(
      getTopicPaths(contentDirectory, number).groups,
      z.record(z.string(), groupSchema),
    );
    return entries.map(([id, group]) => ({ ...group, id, topicId: String(number) }));
  });
  const explanations = topicNumbers.flatMap((number) => {
    const entries = readEntries(
      getTopicPaths(contentDirectory, number).explanations,
      z.record(z.string(), explanationSchema),
    );
    return entries.map(([questionId, entry]) => ({ ...entry, questionId, topicId: String(number) }));
  });
  const guides = readEntries('guides.yaml', z.record(z.string(), guideSchema)).map(([id, guide]) => ({
    ...guide,
    id,
    body: readLesson(path.join(contentDirectory, 'guides', `${id}.md`)),
  }));
  const creditEntries = readEntries('image-credits.yaml', z.record(z.string(), textSchema));
  const blueprintEntries = readEntries('exam-blueprint.yaml', z.record(z.string(), z.int().positive()));

  return {
    topics: topics.map((topic) => ({
      ...topic,
      id: String(topic.number),
      lesson: readLesson(getTopicPaths(contentDirectory, topic.number).lesson),
    })),
    groups,
    explanations,
    guides,
    figures: readFigureCatalog(path.join(contentDirectory, 'figures')),
    imageCredits: creditEntries.map(([id, text]) => ({ id, text })),
    examBlueprint: blueprintEntries.map(([topicId, questionsPerExam]) => ({ topicId, questionsPerExam })),
    glossary: readEntries('glossary.yaml', glossarySchema).map(([term, entry]) => ({ term, ...entry })),
  };
}
