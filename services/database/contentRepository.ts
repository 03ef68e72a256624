import { upsertRows } from './bulkRows';
import {
  contentMeta,
  examBlueprint,
  figures,
  glossary,
  guides,
  imageCredits,
  intersections,
  lessonSections,
  questionGroups,
  questions,
  searchCorpus,
  topics,
} from './contentSchema';
import type { Executor } from './createDatabase';
import type { ContentMeta, ContentTables, GlossaryEntry, ImageCredit, Question } from '../../domain/content';
import { countWords } from '../../domain/text';

export async function selectLoadedContentVersion(executor: Executor): Promise<number | null> {
  const [meta] = await executor.select().from(contentMeta);
  return meta?.loadedContentVersion ?? null;
}

export async function deleteContent(executor: Executor): Promise<void> {
  const tables = [
    contentMeta,
    topics,
    questionGroups,
    questions,
    figures,
    imageCredits,
    examBlueprint,
    glossary,
    lessonSections,
    guides,
    intersections,
    searchCorpus,
  ];
  for (const table of tables) await executor.delete(table);
}

/** Inserts every content table except the questions. */
export async function insertReferenceTables(executor: Executor, tables: ContentTables): Promise<void> {
  const sceneIds = new Set(tables.intersections.map(({ figureId }) => figureId));
  const sectionRows = tables.lessonSections.map((section) => ({
    ...section,
    wordCount: countWords(section.body),
  }));
  const figureRows = tables.figures.map((figure) => ({ ...figure, hasScene: sceneIds.has(figure.id) }));
  await upsertRows(executor, topics, tables.topics);
  await upsertRows(executor, questionGroups, tables.questionGroups);
  await upsertRows(executor, figures, figureRows);
  await upsertRows(executor, imageCredits, tables.imageCredits);
  await upsertRows(executor, examBlueprint, tables.examBlueprint);
  await upsertRows(executor, glossary, tables.glossary);
  await upsertRows(executor, lessonSections, sectionRows);
  await upsertRows(executor, guides, tables.guides);
  await upsertRows(executor, intersections, tables.intersections);
}

export function insertQuestions(executor: Executor, batch: Question[]): Promise<void> {
  return upsertRows(executor, questions, batch);
}

export async function insertContentMeta(executor: Executor, meta: ContentMeta): Promise<void> {
  const { contentVersion, listVersion, questionTotal } = meta;
  await executor
    .insert(contentMeta)
    .values({ loadedContentVersion: contentVersion, listVersion, questionTotal });
}

export function selectGlossary(executor: Executor): Promise<GlossaryEntry[]> {
  return executor.select().from(glossary);
}

export function selectImageCredits(executor: Executor): Promise<ImageCredit[]> {
  return executor.select().from(imageCredits);
}
