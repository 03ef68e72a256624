/** Tables that a content import replaces. */
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FigureFamily } from '../../domain/content';
import type { Intersection } from '../../domain/intersection';
import type { SearchCorpus } from '../search/buildSearchCorpus';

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
  keyPoints: text('key_points').notNull(),
  explanation: text('explanation').notNull(),
});

/** `rowid` is the course order. */
export const lessonSections = sqliteTable('lesson_sections', {
  id: text('id').primaryKey(),
  topicId: text('topic_id').notNull(),
  title: text('title').notNull(),
  groupIds: text('group_ids', { mode: 'json' }).$type<string[]>().notNull(),
  wordCount: integer('word_count').notNull(),
  body: text('body').notNull(),
});

export const guides = sqliteTable('guides', {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  summary: text('summary').notNull(),
  questionIds: text('question_ids', { mode: 'json' }).$type<string[]>().notNull(),
  body: text('body').notNull(),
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
    text: text('text').notNull(),
    keyPhrase: text('key_phrase'),
    explanation: text('explanation').notNull(),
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
  hasScene: integer('has_scene', { mode: 'boolean' }).notNull(),
  name: text('name').notNull(),
  aliases: text('aliases', { mode: 'json' }).$type<string[]>().notNull(),
  description: text('description').notNull(),
  meaning: text('meaning').notNull(),
});

/** `rowid` orders the scenes from easy to hard. */
export const intersections = sqliteTable('intersections', {
  figureId: text('figure_id').primaryKey(),
  background: text('background', { mode: 'json' }).$type<Intersection['background']>().notNull(),
  steps: text('steps', { mode: 'json' }).$type<Intersection['steps']>().notNull(),
  vehicles: text('vehicles', { mode: 'json' }).$type<Intersection['vehicles']>().notNull(),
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
  definition: text('definition').notNull(),
  testedIn: text('tested_in', { mode: 'json' }).$type<string[]>().notNull(),
  excludedFrom: text('excluded_from', { mode: 'json' }).$type<string[]>().notNull(),
  isStatementOnly: integer('is_statement_only', { mode: 'boolean' }).notNull(),
});

/** Has one row, which the first search after launch reads whole. */
export const searchCorpus = sqliteTable('search_corpus', {
  questions: text('questions', { mode: 'json' }).$type<SearchCorpus['questions']>().notNull(),
  figures: text('figures', { mode: 'json' }).$type<SearchCorpus['figures']>().notNull(),
  theory: text('theory', { mode: 'json' }).$type<SearchCorpus['theory']>().notNull(),
  glossary: text('glossary', { mode: 'json' }).$type<SearchCorpus['glossary']>().notNull(),
  vocabulary: text('vocabulary', { mode: 'json' }).$type<SearchCorpus['vocabulary']>().notNull(),
  accentedWords: text('accented_words', { mode: 'json' }).$type<SearchCorpus['accentedWords']>().notNull(),
});
