import { selectTargetedQuestions } from '../domain/readiness/selectTargetedQuestions';
import { selectRetestQuestions } from '../domain/ruleSelection';
import {
  createSession,
  isBlank,
  isMissed,
  SessionUnavailableError,
  type AnswerInput,
  type Session,
  type SessionItem,
  type SessionOrder,
  type SessionWithItems,
  type StudyMode,
} from '../domain/session';
import {
  MAX_RETEST_SESSION_SIZE,
  selectStudyQuestions,
  TARGETED_SESSION_SIZE,
  type SessionSize,
} from '../domain/studySelection';
import type { Executor } from './database/createDatabase';
import { selectRuleRecords } from './database/learnerStateRepository';
import {
  abandonActiveStudySession,
  insertSession,
  selectAnswerTarget,
  selectItems,
  selectSessionFields,
  updateItemAnswer,
  updateSession,
} from './database/sessionRepository';
import { selectStudyCandidates, type QuestionFilter } from './database/studyCandidateRepository';
import { recordGrading } from './gradingService';
import type { ServiceContext } from './serviceContext';

/** The modes whose questions follow from the rule records. */
type RuleStudyMode = 'targeted' | 'retest';

interface FilteredStudyRequest {
  mode: Exclude<StudyMode, RuleStudyMode>;
  filter: QuestionFilter;
  /** Defaults to 'all'. */
  size?: SessionSize;
  /** Defaults to 'random'. */
  order?: SessionOrder;
}

export type StudyRequest = FilteredStudyRequest | { mode: RuleStudyMode };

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

async function startRuleSession(context: ServiceContext, mode: RuleStudyMode): Promise<SessionWithItems> {
  const index = await context.getQuestionIndex();
  const selectQuestions = mode === 'retest' ? selectRetestQuestions : selectTargetedQuestions;
  return context.database.write(async (executor) => {
    const questionIds = selectQuestions(index, await selectRuleRecords(executor), {
      count: mode === 'retest' ? MAX_RETEST_SESSION_SIZE : TARGETED_SESSION_SIZE,
      now: context.getCurrentTime(),
      random: context.random,
    });
    return replaceActiveSession(executor, context, { mode }, questionIds);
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
  return 'filter' in request
    ? startFilteredSession(context, request)
    : startRuleSession(context, request.mode);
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
    const { mode, state } = await selectSessionFields(executor, sessionId);
    if (mode === 'exam') throw new Error(`Session ${sessionId} is an exam, expected a study session.`);
    const target = await selectAnswerTarget(executor, sessionId, position);
    if (target && !isBlank(target.item)) return target.item;
    if (state !== 'active') {
      throw new SessionUnavailableError(`Session ${sessionId} is ${state}, expected active.`);
    }
    if (!target) throw new RangeError(`Session ${sessionId} has no question at position ${position}.`);

    const { item, correctAnswer, blankCount } = target;
    const answeredAt = context.getCurrentTime();
    const answeredItem = { ...item, givenAnswer, isCorrect: givenAnswer === correctAnswer };
    await updateItemAnswer(executor, sessionId, answeredItem, answeredAt);
    await recordGrading(executor, { items: [answeredItem], mode, answeredAt });
    if (blankCount === 1) {
      const errorCount = (await selectItems(executor, sessionId)).filter(isMissed).length;
      await updateSession(executor, sessionId, { state: 'submitted', endedAt: answeredAt, errorCount });
    }
    return answeredItem;
  });
}
