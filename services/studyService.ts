import { applyAnswer } from '../domain/questionStat';
import { selectTargetedQuestions } from '../domain/readiness/selectTargetedQuestions';
import {
  createSession,
  isBlank,
  isMissed,
  type AnswerInput,
  type Session,
  type SessionItem,
  type SessionOrder,
  type SessionWithItems,
  type StudyMode,
} from '../domain/session';
import { selectStudyQuestions, TARGETED_SESSION_SIZE, type SessionSize } from '../domain/studySelection';
import type { Executor } from './database/createDatabase';
import {
  abandonActiveStudySession,
  insertSession,
  selectAnswerTarget,
  selectItems,
  updateItemAnswer,
  updateSession,
} from './database/sessionRepository';
import { selectQuestionStats, upsertQuestionStats } from './database/statRepository';
import { selectStudyCandidates, type QuestionFilter } from './database/studyCandidateRepository';
import type { ServiceContext } from './serviceContext';

interface FilteredStudyRequest {
  mode: Exclude<StudyMode, 'targeted'>;
  filter: QuestionFilter;
  /** Defaults to 'all'. */
  size?: SessionSize;
  /** Defaults to 'random'. */
  order?: SessionOrder;
}

export type StudyRequest = FilteredStudyRequest | { mode: 'targeted' };

async function replaceActiveSession(
  executor: Executor,
  context: ServiceContext,
  fields: Pick<Session, 'mode'> & Partial<Session>,
  questionIds: string[],
): Promise<SessionWithItems> {
  if (questionIds.length === 0)
    throw new Error(`No question is available for a session of mode ${fields.mode}.`);
  const startedAt = context.getCurrentTime();
  const session = createSession({ ...fields, id: context.generateId(), startedAt }, questionIds);
  await abandonActiveStudySession(executor, startedAt);
  await insertSession(executor, session, context.generateId);
  return session;
}

async function startTargetedSession(context: ServiceContext): Promise<SessionWithItems> {
  const index = await context.getQuestionIndex();
  return context.database.write(async (executor) => {
    const questionIds = selectTargetedQuestions(index, await selectQuestionStats(executor), {
      count: TARGETED_SESSION_SIZE,
      now: context.getCurrentTime(),
      random: context.random,
    });
    return replaceActiveSession(executor, context, { mode: 'targeted' }, questionIds);
  });
}

function startFilteredSession(
  context: ServiceContext,
  { mode, filter, size = 'all', order = 'random' }: FilteredStudyRequest,
): Promise<SessionWithItems> {
  return context.database.write(async (executor) => {
    const candidates = await selectStudyCandidates(executor, filter);
    const questionIds = selectStudyQuestions(candidates, { size, order }, context.random);
    const fields = { mode, order, topicId: filter.topicId ?? null, figureId: filter.figureId ?? null };
    return replaceActiveSession(executor, context, fields, questionIds);
  });
}

/** Starts a study session and abandons the active one. */
export function startStudySession(context: ServiceContext, request: StudyRequest): Promise<SessionWithItems> {
  return request.mode === 'targeted' ? startTargetedSession(context) : startFilteredSession(context, request);
}

/**
 * Stores an answer with its statistics, and ends the session at its last answer. Answers are final:
 * an item that already has one is returned unchanged.
 */
export function recordStudyAnswer(
  context: ServiceContext,
  { sessionId, position, givenAnswer }: AnswerInput,
): Promise<SessionItem> {
  return context.database.write(async (executor) => {
    const { session, item, correctAnswer, stat, blankCount } = await selectAnswerTarget(
      executor,
      sessionId,
      position,
    );
    if (session.mode === 'exam')
      throw new Error(`Session ${sessionId} is an exam, expected a study session.`);
    if (!isBlank(item)) return item;
    if (session.state !== 'active')
      throw new Error(`Session ${sessionId} is ${session.state}, expected active.`);

    const answeredAt = context.getCurrentTime();
    const answeredItem = { ...item, givenAnswer, isCorrect: givenAnswer === correctAnswer };
    await updateItemAnswer(executor, sessionId, answeredItem, answeredAt);
    await upsertQuestionStats(executor, [applyAnswer(stat, { ...answeredItem, answeredAt })]);
    if (blankCount === 1) {
      const errorCount = (await selectItems(executor, sessionId)).filter(isMissed).length;
      await updateSession(executor, sessionId, { state: 'submitted', endedAt: answeredAt, errorCount });
    }
    return answeredItem;
  });
}
