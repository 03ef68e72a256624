/** Read-only summaries of sessions, for the tabs and the exam draw. */
import { and, count, desc, eq, inArray, isNotNull, lt, sql } from 'drizzle-orm/sql';

import { figures, lessonSections, questionGroups, topics } from './contentSchema';
import type { Executor } from './createDatabase';
import { sessionItems, sessions } from './progressSchema';
import { isActiveStudySession } from './sessionRepository';
import type { ExamRecord, ExamTotals } from '../../domain/exam';
import type { StudySessionSummary } from '../../domain/session';

const isSubmittedExam = and(eq(sessions.state, 'submitted'), eq(sessions.mode, 'exam'));

/** Returns up to `limit` submitted exams, newest first, that precede `beforeSequence`. */
export async function selectExamRecords(
  executor: Executor,
  limit: number,
  beforeSequence: number = Number.MAX_SAFE_INTEGER,
): Promise<ExamRecord[]> {
  const { sequence, id, startedAt, deadlineAt, errorCount, passed } = sessions;
  const rows = await executor
    .select({ sequence, id, startedAt, deadlineAt, errorCount, passed })
    .from(sessions)
    .where(and(isSubmittedExam, lt(sequence, beforeSequence)))
    .orderBy(desc(sequence))
    .limit(limit);
  // A submitted exam has a value in each nullable column.
  return rows as ExamRecord[];
}

export async function selectLastExamEndTime(executor: Executor): Promise<number | null> {
  const [exam] = await executor
    .select({ endedAt: sessions.endedAt })
    .from(sessions)
    .where(isSubmittedExam)
    .orderBy(desc(sessions.sequence))
    .limit(1);
  return exam?.endedAt ?? null;
}

export async function selectExamTotals(executor: Executor): Promise<ExamTotals> {
  const [totals] = await executor
    .select({ examCount: count(), passedCount: sql<number>`total(${sessions.passed})` })
    .from(sessions)
    .where(isSubmittedExam);
  return totals ?? { examCount: 0, passedCount: 0 };
}

export async function selectLastExamQuestionIds(executor: Executor): Promise<Set<string>> {
  const lastExamId = executor
    .select({ id: sessions.id })
    .from(sessions)
    .where(isSubmittedExam)
    .orderBy(desc(sessions.sequence))
    .limit(1);
  const rows = await executor
    .select({ questionId: sessionItems.questionId })
    .from(sessionItems)
    .where(inArray(sessionItems.sessionId, lastExamId));
  return new Set(rows.map((row) => row.questionId));
}

export async function selectActiveStudySession(executor: Executor): Promise<StudySessionSummary | null> {
  const isAnsweredItem = and(eq(sessionItems.sessionId, sessions.id), isNotNull(sessionItems.givenAnswer));
  const [summary] = await executor
    .select({
      id: sessions.id,
      mode: sessions.mode,
      topicId: sessions.topicId,
      figureId: sessions.figureId,
      subjectId: sessions.subjectId,
      size: sessions.size,
      answeredCount: executor.$count(sessionItems, isAnsweredItem),
      subject: sql<
        string | null
      >`coalesce(${lessonSections.title}, ${questionGroups.title}, ${topics.title}, ${figures.name})`,
      thumbnailAssetName: figures.assetName,
    })
    .from(sessions)
    .leftJoin(lessonSections, and(eq(sessions.mode, 'step'), eq(lessonSections.id, sessions.subjectId)))
    .leftJoin(questionGroups, and(eq(sessions.mode, 'rule'), eq(questionGroups.id, sessions.subjectId)))
    .leftJoin(topics, eq(topics.id, sql`coalesce(${sessions.topicId}, ${lessonSections.topicId})`))
    .leftJoin(figures, eq(figures.id, sql`coalesce(${sessions.figureId}, ${topics.thumbnailFigureId})`))
    .where(isActiveStudySession);
  return summary ?? null;
}
