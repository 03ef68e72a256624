import { drawExamQuestions } from '../domain/drawExamQuestions';
import { createExam, scoreExam } from '../domain/exam';
import { getElapsedMs, isExpired } from '../domain/examTime';
import { applyAnswer } from '../domain/questionStat';
import { replaceItem, type AnswerInput, type SessionItem, type SessionWithItems } from '../domain/session';
import type { Executor } from './database/createDatabase';
import { selectLastExamQuestionIds } from './database/historyRepository';
import { selectCorrectAnswers } from './database/questionRepository';
import {
  insertSession,
  selectActiveExam,
  selectSession,
  updateItemAnswer,
  updateItemGrades,
  updateSession,
} from './database/sessionRepository';
import { selectQuestionStats, upsertQuestionStats } from './database/statRepository';
import type { ServiceContext } from './serviceContext';

type ExamTransition = (executor: Executor, exam: SessionWithItems, now: number) => Promise<SessionWithItems>;

async function updateStats(
  executor: Executor,
  gradedItems: SessionItem[],
  answeredAt: number,
): Promise<void> {
  const questionIds = gradedItems.map((item) => item.questionId);
  const storedStats = await selectQuestionStats(executor, questionIds);
  const statsById = new Map(storedStats.map((stat) => [stat.questionId, stat]));
  const updatedStats = gradedItems.flatMap(({ questionId, givenAnswer, isCorrect }) =>
    givenAnswer === null || isCorrect === null
      ? []
      : applyAnswer(statsById.get(questionId), { questionId, givenAnswer, isCorrect, answeredAt }),
  );
  await upsertQuestionStats(executor, updatedStats);
}

async function gradeExam(executor: Executor, exam: SessionWithItems, now: number): Promise<SessionWithItems> {
  const questionIds = exam.items.map((item) => item.questionId);
  const { gradedItems, ...score } = scoreExam(exam.items, await selectCorrectAnswers(executor, questionIds));
  const changes = {
    ...score,
    state: 'submitted',
    endedAt: exam.startedAt + getElapsedMs(exam, now),
  } as const;
  await updateItemGrades(executor, exam.id, gradedItems);
  await updateStats(executor, gradedItems, changes.endedAt);
  await updateSession(executor, exam.id, changes);
  return { ...exam, ...changes, items: gradedItems };
}

/**
 * Applies `transition` to a running exam, in one transaction. An exam that has ended is returned unchanged,
 * and one that is past its deadline is submitted instead.
 */
function updateRunningExam(
  context: ServiceContext,
  sessionId: string,
  transition: ExamTransition,
): Promise<SessionWithItems> {
  const now = context.getCurrentTime();
  return context.database.write(async (executor) => {
    const exam = await selectSession(executor, sessionId);
    if (exam.state !== 'active') return exam;
    return isExpired(exam, now) ? gradeExam(executor, exam, now) : transition(executor, exam, now);
  });
}

/** Returns the active exam, if any, after submitting it if its deadline has passed. */
export async function recoverActiveExam(executor: Executor, now: number): Promise<SessionWithItems | null> {
  const exam = await selectActiveExam(executor);
  return exam && isExpired(exam, now) ? gradeExam(executor, exam, now) : exam;
}

/** Draws the question ids of the next exam and stores nothing. They are valid until an exam starts. */
export async function drawNextExam(context: ServiceContext): Promise<string[]> {
  const index = await context.getQuestionIndex();
  return drawExamQuestions(index, await context.database.read(selectLastExamQuestionIds), context.random);
}

/**
 * Starts an exam, or returns the one that is already running. `drawnQuestionIds` is a result of
 * `drawNextExam`; without it the questions are drawn now.
 */
export async function startExam(
  context: ServiceContext,
  durationMinutes: number,
  drawnQuestionIds?: string[],
): Promise<SessionWithItems> {
  const index = await context.getQuestionIndex();
  return context.database.write(async (executor) => {
    const startedAt = context.getCurrentTime();
    const previousExam = await recoverActiveExam(executor, startedAt);
    if (previousExam?.state === 'active') return previousExam;

    const questionIds =
      drawnQuestionIds ?? drawExamQuestions(index, await selectLastExamQuestionIds(executor), context.random);
    const exam = createExam({ id: context.generateId(), startedAt, durationMinutes }, questionIds);
    await insertSession(executor, exam, context.generateId);
    return exam;
  });
}

export function recordExamAnswer(
  context: ServiceContext,
  { sessionId, position, givenAnswer }: AnswerInput,
): Promise<SessionWithItems> {
  return updateRunningExam(context, sessionId, async (executor, exam, now) => {
    const item = exam.items[position];
    if (!item) throw new RangeError(`position is ${position}, expected 0 to ${exam.size - 1}.`);
    const answeredItem = { ...item, givenAnswer };
    await updateItemAnswer(executor, sessionId, answeredItem, now);
    return replaceItem(exam, answeredItem);
  });
}

export function submitExam(context: ServiceContext, sessionId: string): Promise<SessionWithItems> {
  return updateRunningExam(context, sessionId, gradeExam);
}

export function abandonExam(context: ServiceContext, sessionId: string): Promise<SessionWithItems> {
  return updateRunningExam(context, sessionId, async (executor, exam, now) => {
    const changes = { state: 'abandoned', endedAt: now } as const;
    await updateSession(executor, sessionId, changes);
    return { ...exam, ...changes };
  });
}
