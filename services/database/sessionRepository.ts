import { and, eq, exists, inArray, isNull, ne, sql } from 'drizzle-orm/sql';
import { getTableColumns } from 'drizzle-orm/utils';

import { upsertRows } from './bulkRows';
import { questions } from './contentSchema';
import type { Executor } from './createDatabase';
import { sessionItems, sessions } from './progressSchema';
import {
  SessionUnavailableError,
  type Session,
  type SessionItem,
  type SessionWithItems,
} from '../../domain/session';

const { sequence: _sequence, ...sessionColumns } = getTableColumns(sessions);

const itemColumns = {
  position: sessionItems.position,
  questionId: sessionItems.questionId,
  givenAnswer: sessionItems.givenAnswer,
  isCorrect: sessionItems.isCorrect,
};

/** The condition lets SQLite use the partial index. It evaluates the subquery once per statement. */
const nextGradeSequence = sql`(
  select coalesce(max(grade_sequence), 0) + 1 from session_items where grade_sequence is not null
)`;

export const isActiveStudySession = and(eq(sessions.state, 'active'), ne(sessions.mode, 'exam'));

export async function insertSession(
  executor: Executor,
  { items, ...session }: SessionWithItems,
  generateId: () => string,
): Promise<void> {
  await executor.insert(sessions).values(session);
  const itemRows = items.map((item) => ({ ...item, id: generateId(), sessionId: session.id }));
  await upsertRows(executor, sessionItems, itemRows);
}

export function selectItems(executor: Executor, sessionId: string): Promise<SessionItem[]> {
  return executor
    .select(itemColumns)
    .from(sessionItems)
    .where(eq(sessionItems.sessionId, sessionId))
    .orderBy(sessionItems.position);
}

export async function selectSessionFields(executor: Executor, sessionId: string): Promise<Session> {
  const [session] = await executor.select(sessionColumns).from(sessions).where(eq(sessions.id, sessionId));
  if (!session) throw new SessionUnavailableError(`No session has id ${sessionId}.`);
  return session;
}

export async function selectSession(executor: Executor, sessionId: string): Promise<SessionWithItems> {
  const session = await selectSessionFields(executor, sessionId);
  return { ...session, items: await selectItems(executor, sessionId) };
}

export async function selectActiveExam(executor: Executor): Promise<SessionWithItems | null> {
  const [exam] = await executor
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.state, 'active'), eq(sessions.mode, 'exam')));
  return exam ? selectSession(executor, exam.id) : null;
}

/** What grading one study answer requires, without reading the session's other items. */
export interface AnswerTarget {
  item: SessionItem;
  correctAnswer: boolean;
  blankCount: number;
}

export async function selectAnswerTarget(
  executor: Executor,
  sessionId: string,
  position: number,
): Promise<AnswerTarget | undefined> {
  const isInSession = eq(sessionItems.sessionId, sessionId);
  const [target] = await executor
    .select({
      item: itemColumns,
      correctAnswer: questions.answer,
      blankCount: executor.$count(sessionItems, and(isInSession, isNull(sessionItems.givenAnswer))),
    })
    .from(sessionItems)
    .innerJoin(questions, eq(questions.id, sessionItems.questionId))
    .where(and(isInSession, eq(sessionItems.position, position)));
  return target;
}

export async function updateSession(
  executor: Executor,
  sessionId: string,
  changes: Partial<Session>,
): Promise<void> {
  await executor.update(sessions).set(changes).where(eq(sessions.id, sessionId));
}

export async function updateItemAnswer(
  executor: Executor,
  sessionId: string,
  { position, givenAnswer, isCorrect }: SessionItem,
  answeredAt: number,
): Promise<void> {
  await executor
    .update(sessionItems)
    .set({ givenAnswer, isCorrect, answeredAt, gradeSequence: isCorrect === null ? null : nextGradeSequence })
    .where(and(eq(sessionItems.sessionId, sessionId), eq(sessionItems.position, position)));
}

/** Grades every item of an exam. `isCorrect` stays null for a blank. */
export async function updateItemGrades(
  executor: Executor,
  sessionId: string,
  items: SessionItem[],
): Promise<void> {
  const correctPositions = items.filter((item) => item.isCorrect).map((item) => item.position);
  const isCorrect = inArray(sessionItems.position, correctPositions);
  await executor
    .update(sessionItems)
    .set({
      isCorrect: sql`iif(${isNull(sessionItems.givenAnswer)}, null, ${isCorrect})`,
      gradeSequence: nextGradeSequence,
    })
    .where(eq(sessionItems.sessionId, sessionId));
}

export async function abandonActiveStudySession(executor: Executor, endedAt: number): Promise<void> {
  await executor.update(sessions).set({ state: 'abandoned', endedAt }).where(isActiveStudySession);
}

export async function abandonSessionsWithWithdrawnQuestions(
  executor: Executor,
  endedAt: number,
): Promise<void> {
  const withdrawnItems = executor
    .select({ found: sql`1` })
    .from(sessionItems)
    .leftJoin(questions, eq(questions.id, sessionItems.questionId))
    .where(and(eq(sessionItems.sessionId, sessions.id), isNull(questions.id)));
  await executor
    .update(sessions)
    .set({ state: 'abandoned', endedAt })
    .where(and(eq(sessions.state, 'active'), exists(withdrawnItems)));
}
