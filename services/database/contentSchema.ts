/** Tables that a content import replaces. `searchText` columns hold the result of `foldText`. */
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FigureFamily } from '../../domain/content';

/** Has one row when an import is complete and none otherwise. */
export const contentMeta = sqliteTable('content_meta', {
  loadedContentVersion: integer('loaded_content_version').primaryKey(),
  listVersion: text('list_version'),
  questionTotal: integer('question_total').notNull(),
});

export const topics = sqliteTable('topics', {
  id: text('id').primaryKey(),
  number: integer('number').notNull(),
  title: text('title').notNull(),
  questionCount: integer('question_count').notNull(),
  thumbnailFigureId: text('thumbnail_figure_id').notNull(),
  explanation: text('explanation').notNull(),
});

export const questionGroups = sqliteTable('question_groups', {
  id: text('id').primaryKey(),
  topicId: text('topic_id').notNull(),
  title: text('title').notNull(),
  explanation: text('explanation').notNull(),
  lawReference: text('law_reference'),
});

export const questions = sqliteTable(
  'questions',
  {
    id: text('id').primaryKey(),
    topicId: text('topic_id').notNull(),
    groupId: text('group_id').notNull(),
    answer: integer('answer', { mode: 'boolean' }).notNull(),
    figureId: text('figure_id'),
    duplicateOfId: text('duplicate_of_id'),
    searchText: text('search_text').notNull(),
    text: text('text').notNull(),
    correction: text('correction'),
  },
  (table) => [
    // Covers the question index and the per-topic counts, which then read no statement text.
    index('questions_by_topic').on(table.topicId, table.id, table.groupId, table.answer, table.duplicateOfId),
    index('questions_by_group').on(table.groupId),
    index('questions_by_figure').on(table.figureId),
  ],
);

export const figures = sqliteTable('figures', {
  id: text('id').primaryKey(),
  assetName: text('asset_name').notNull(),
  width: integer('width').notNull(),
  height: integer('height').notNull(),
  creditId: text('credit_id'),
  family: text('family').$type<FigureFamily>().notNull(),
  name: text('name').notNull(),
  searchText: text('search_text').notNull(),
  description: text('description').notNull(),
  meaning: text('meaning').notNull(),
});

export const imageCredits = sqliteTable('image_credits', {
  id: text('id').primaryKey(),
  text: text('text').notNull(),
});

export const examBlueprint = sqliteTable('exam_blueprint', {
  topicId: text('topic_id').primaryKey(),
  questionsPerExam: integer('questions_per_exam').notNull(),
});

export const glossary = sqliteTable('glossary', {
  term: text('term').primaryKey(),
  forms: text('forms', { mode: 'json' }).$type<string[]>().notNull(),
  searchText: text('search_text').notNull(),
  definition: text('definition').notNull(),
});
