import { and, eq, exists, inArray, isNotNull, isNull, ne, sql } from 'drizzle-orm/sql';
import { getTableColumns } from 'drizzle-orm/utils';

import { upsertRows } from './bulkRows';
import { questions } from './contentSchema';
import type { Executor } from './createDatabase';
import { memoizePreparedQuery } from './memoizePreparedQuery';
import { questionStats, sessionItems, sessions } from './progressSchema';
import type { QuestionStat } from '../../domain/questionStat';
import type { Session, SessionItem, SessionWithItems } from '../../domain/session';

const { sequence: _sequence, ...sessionColumns } = getTableColumns(sessions);

const itemColumns = {
  position: sessionItems.position,
  questionId: sessionItems.questionId,
  givenAnswer: sessionItems.givenAnswer,
  isCorrect: sessionItems.isCorrect,
};

const isInSession = eq(sessionItems.sessionId, sql.placeholder('sessionId'));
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

const getItemsQuery = memoizePreparedQuery((executor) =>
  executor.select(itemColumns).from(sessionItems).where(isInSession).orderBy(sessionItems.position).prepare(),
);

export function selectItems(executor: Executor, sessionId: string): Promise<SessionItem[]> {
  return getItemsQuery(executor).all({ sessionId });
}

const getSessionQuery = memoizePreparedQuery((executor) =>
  executor
    .select(sessionColumns)
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare(),
);

export async function selectSession(executor: Executor, sessionId: string): Promise<SessionWithItems> {
  const [session] = await getSessionQuery(executor).all({ sessionId });
  if (!session) throw new Error(`No session has id ${sessionId}.`);
  return { ...session, items: await selectItems(executor, sessionId) };
}

const getActiveExamQuery = memoizePreparedQuery((executor) =>
  executor
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.state, 'active'), eq(sessions.mode, 'exam')))
    .prepare(),
);

export async function selectActiveExam(executor: Executor): Promise<SessionWithItems | null> {
  const [exam] = await getActiveExamQuery(executor).all();
  return exam ? selectSession(executor, exam.id) : null;
}

/** Everything that grading one study answer requires. */
export interface AnswerTarget {
  session: Pick<Session, 'mode' | 'state'>;
  item: SessionItem;
  correctAnswer: boolean;
  stat: QuestionStat | null;
  blankCount: number;
}

const getAnswerTargetQuery = memoizePreparedQuery((executor) =>
  executor
    .select({
      session: { mode: sessions.mode, state: sessions.state },
      item: itemColumns,
      correctAnswer: questions.answer,
      stat: questionStats,
      blankCount: executor.$count(sessionItems, and(isInSession, isNull(sessionItems.givenAnswer))),
    })
    .from(sessionItems)
    .innerJoin(sessions, eq(sessions.id, sessionItems.sessionId))
    .innerJoin(questions, eq(questions.id, sessionItems.questionId))
    .leftJoin(questionStats, eq(questionStats.questionId, sessionItems.questionId))
    .where(and(isInSession, eq(sessionItems.position, sql.placeholder('position'))))
    .prepare(),
);

export async function selectAnswerTarget(
  executor: Executor,
  sessionId: string,
  position: number,
): Promise<AnswerTarget> {
  const [target] = await getAnswerTargetQuery(executor).all({ sessionId, position });
  if (!target) throw new Error(`Session ${sessionId} has no question at position ${position}.`);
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
    .set({ givenAnswer, isCorrect, answeredAt })
    .where(and(eq(sessionItems.sessionId, sessionId), eq(sessionItems.position, position)));
}

/** Stores `isCorrect` for every answered item of a session. */
export async function updateItemGrades(
  executor: Executor,
  sessionId: string,
  items: SessionItem[],
): Promise<void> {
  const correctPositions = items.filter((item) => item.isCorrect).map((item) => item.position);
  await executor
    .update(sessionItems)
    .set({ isCorrect: inArray(sessionItems.position, correctPositions) })
    .where(and(eq(sessionItems.sessionId, sessionId), isNotNull(sessionItems.givenAnswer)));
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
