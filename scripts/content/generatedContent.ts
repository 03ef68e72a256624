import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ContentMeta, ContentTables } from '../../domain/content';

export const TABLE_FILE_NAMES: Record<keyof ContentTables, string> = {
  topics: 'topics.json',
  questionGroups: 'question-groups.json',
  questions: 'questions.json',
  figures: 'figures.json',
  imageCredits: 'image-credits.json',
  examBlueprint: 'exam-blueprint.json',
  glossary: 'glossary.json',
  lessonSections: 'lesson-sections.json',
  guides: 'guides.json',
  intersections: 'intersections.json',
};

export interface GeneratedContent {
  meta: ContentMeta;
  tables: ContentTables;
}

/** Reads the output of a content build, for tests and tools that run in Node. */
export function readGeneratedContent(directory: string): GeneratedContent {
  const readJson = (fileName: string): unknown =>
    JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
  const tableEntries = Object.entries(TABLE_FILE_NAMES).map(([name, fileName]) => [name, readJson(fileName)]);
  return {
    meta: readJson('meta.json') as ContentMeta,
    tables: Object.fromEntries(tableEntries) as ContentTables,
  };
}
