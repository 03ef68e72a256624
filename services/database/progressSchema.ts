/** The learner's tables. None has a key to a content table, so rows outlive a withdrawn question. */
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SessionMode, SessionOrder, SessionState } from '../../domain/session';

export const sessions = sqliteTable(
  'sessions',
  {
    /** Insertion order. History sorts by it because the device clock can jump. */
    sequence: integer('sequence').primaryKey(),
    id: text('id').notNull().unique(),
    mode: text('mode').$type<SessionMode>().notNull(),
    topicId: text('topic_id'),
    figureId: text('figure_id'),
    size: integer('size').notNull(),
    order: text('question_order').$type<SessionOrder>().notNull(),
    state: text('state').$type<SessionState>().notNull(),
    startedAt: integer('started_at').notNull(),
    endedAt: integer('ended_at'),
    deadlineAt: integer('deadline_at'),
    errorCount: integer('error_count'),
    passed: integer('passed', { mode: 'boolean' }),
  },
  (table) => [index('sessions_by_state').on(table.state, table.mode, table.sequence, table.passed)],
);

export const sessionItems = sqliteTable(
  'session_items',
  {
    id: text('id').notNull(),
    sessionId: text('session_id')
      .notNull()
      .references(() => sessions.id),
    position: integer('position').notNull(),
    questionId: text('question_id').notNull(),
    givenAnswer: integer('given_answer', { mode: 'boolean' }),
    isCorrect: integer('is_correct', { mode: 'boolean' }),
    answeredAt: integer('answered_at'),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.position] })],
);

export const questionStats = sqliteTable('question_stats', {
  questionId: text('question_id').primaryKey(),
  timesAnswered: integer('times_answered').notNull(),
  timesWrong: integer('times_wrong').notNull(),
  lastAnswer: integer('last_answer', { mode: 'boolean' }),
  lastAnsweredAt: integer('last_answered_at'),
  inReview: integer('in_review', { mode: 'boolean' }).notNull(),
  reviewStreak: integer('review_streak').notNull(),
  firstAnswer: integer('first_answer', { mode: 'boolean' }),
  firstAnsweredAt: integer('first_answered_at'),
  lastRetestAnswer: integer('last_retest_answer', { mode: 'boolean' }),
  lastRetestedAt: integer('last_retested_at'),
});

export const savedQuestions = sqliteTable('saved_questions', {
  /** Insertion order. */
  sequence: integer('sequence').primaryKey(),
  questionId: text('question_id').notNull().unique(),
});
