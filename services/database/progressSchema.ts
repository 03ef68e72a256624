/** The learner's tables. None has a key to a content table, so rows outlive a withdrawn question. */
import { sql } from 'drizzle-orm/sql';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RuleRecord } from '../../domain/learnerState';
import type { TopicEvidence } from '../../domain/readiness/topicEvidence';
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
    subjectId: text('subject_id'),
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
    /** The order of grading across sessions. The items of an exam share one value. */
    gradeSequence: integer('grade_sequence'),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.position] }),
    index('session_items_by_time').on(table.answeredAt, table.isCorrect),
    index('session_items_by_grade')
      .on(table.gradeSequence)
      .where(sql`grade_sequence is not null`),
  ],
);

export const questionStats = sqliteTable('question_stats', {
  questionId: text('question_id').primaryKey(),
  timesAnswered: integer('times_answered').notNull(),
  timesWrong: integer('times_wrong').notNull(),
  lastAnswer: integer('last_answer', { mode: 'boolean' }),
  lastAnsweredAt: integer('last_answered_at'),
  inReview: integer('in_review', { mode: 'boolean' }).notNull(),
  reviewStreak: integer('review_streak').notNull(),
});

export const savedQuestions = sqliteTable('saved_questions', {
  /** Insertion order. */
  sequence: integer('sequence').primaryKey(),
  questionId: text('question_id').notNull().unique(),
});

/** This table and the next hold the LearnerState, which is derived from `sessionItems`. */
export const ruleRecords = sqliteTable('rule_records', {
  groupId: text('group_id').primaryKey(),
  record: text('record', { mode: 'json' }).$type<RuleRecord>().notNull(),
});

export const topicEvidence = sqliteTable('topic_evidence', {
  topicId: text('topic_id').primaryKey(),
  evidence: text('evidence', { mode: 'json' }).$type<TopicEvidence>().notNull(),
});

/** Has one row once the LearnerState is derived. Without it, the next import derives the state again. */
export const learnerStateMeta = sqliteTable('learner_state_meta', {
  /** The grouping of the questions for which the state was derived. */
  grouping: text('grouping').notNull(),
});
