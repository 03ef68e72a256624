import { eq } from 'drizzle-orm/sql';

import { upsertRows } from './bulkRows';
import {
  contentMeta,
  examBlueprint,
  figures,
  glossary,
  imageCredits,
  questionGroups,
  questions,
  topics,
} from './contentSchema';
import type { Executor } from './createDatabase';
import type { ContentMeta, ContentTables, GlossaryEntry, ImageCredit, Question } from '../../domain/content';
import { foldText } from '../../domain/search';

export const glossaryColumns = {
  term: glossary.term,
  forms: glossary.forms,
  definition: glossary.definition,
};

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
  ];
  for (const table of tables) await executor.delete(table);
}

/** Inserts every content table except the questions. */
export async function insertReferenceTables(executor: Executor, tables: ContentTables): Promise<void> {
  const figureRows = tables.figures.map((figure) => ({ ...figure, searchText: foldText(figure.name) }));
  const glossaryRows = tables.glossary.map((entry) => ({
    ...entry,
    searchText: foldText([entry.term, ...entry.forms].join(' ')),
  }));
  await upsertRows(executor, topics, tables.topics);
  await upsertRows(executor, questionGroups, tables.questionGroups);
  await upsertRows(executor, figures, figureRows);
  await upsertRows(executor, imageCredits, tables.imageCredits);
  await upsertRows(executor, examBlueprint, tables.examBlueprint);
  await upsertRows(executor, glossary, glossaryRows);
}

export function insertQuestions(executor: Executor, batch: Question[]): Promise<void> {
  const rows = batch.map((question) => ({
    ...question,
    searchText: foldText(`${question.id} ${question.text}`),
  }));
  return upsertRows(executor, questions, rows);
}

export async function insertContentMeta(executor: Executor, meta: ContentMeta): Promise<void> {
  const { contentVersion, listVersion, questionTotal } = meta;
  await executor
    .insert(contentMeta)
    .values({ loadedContentVersion: contentVersion, listVersion, questionTotal });
}

export async function selectTopicExplanation(executor: Executor, topicId: string): Promise<string> {
  const [topic] = await executor
    .select({ explanation: topics.explanation })
    .from(topics)
    .where(eq(topics.id, topicId));
  if (!topic) throw new Error(`No topic has id ${topicId}.`);
  return topic.explanation;
}

export function selectGlossary(executor: Executor): Promise<GlossaryEntry[]> {
  return executor.select(glossaryColumns).from(glossary);
}

export function selectImageCredits(executor: Executor): Promise<ImageCredit[]> {
  return executor.select().from(imageCredits);
}
