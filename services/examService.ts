import { drawExamQuestions } from '../domain/drawExamQuestions';
import { createExam, scoreExam } from '../domain/exam';
import { getElapsedMs, isExpired } from '../domain/examTime';
import { replaceItem, type AnswerInput, type SessionWithItems } from '../domain/session';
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
import { recordGrading } from './gradingService';
import type { ServiceContext } from './serviceContext';

type ExamTransition = (executor: Executor, exam: SessionWithItems, now: number) => Promise<SessionWithItems>;

async function gradeExam(executor: Executor, exam: SessionWithItems, now: number): Promise<SessionWithItems> {
  const questionIds = exam.items.map((item) => item.questionId);
  const { gradedItems, ...score } = scoreExam(exam.items, await selectCorrectAnswers(executor, questionIds));
  const changes = {
    ...score,
    state: 'submitted',
    endedAt: exam.startedAt + getElapsedMs(exam, now),
  } as const;
  await updateItemGrades(executor, exam.id, gradedItems);
  await recordGrading(executor, { items: gradedItems, mode: 'exam', answeredAt: changes.endedAt });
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

/** Starts an exam, or returns the one that is already running. */
export async function startExam(context: ServiceContext, durationMinutes: number): Promise<SessionWithItems> {
  const index = await context.getQuestionIndex();
  return context.database.write(async (executor) => {
    const startedAt = context.getCurrentTime();
    const previousExam = await recoverActiveExam(executor, startedAt);
    if (previousExam?.state === 'active') return previousExam;

    const questionIds = drawExamQuestions(index, await selectLastExamQuestionIds(executor), context.random);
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
