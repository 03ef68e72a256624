import type { Executor } from './database/createDatabase';
import { selectRuleRecords } from './database/learnerStateRepository';
import { selectStepOutlines } from './database/lessonRepository';
import {
  abandonActiveStudySession,
  insertSession,
  selectAnswerTarget,
  selectItems,
  selectSessionFields,
  updateItemAnswer,
  updateSession,
} from './database/sessionRepository';
import { selectStudyCandidates } from './database/studyCandidateRepository';
import { recordGrading } from './gradingService';
import type { ServiceContext } from './serviceContext';
import { createRuleFinder, selectStepQuestions } from '../domain/course';
import type { QuestionIndex } from '../domain/questionIndex';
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
  type SessionWithItems,
} from '../domain/session';
import {
  getSessionScope,
  type FilteredStudyRequest,
  type RuleStudyRequest,
  type StudyRequest,
} from '../domain/studyRequest';
import {
  MAX_RETEST_SESSION_SIZE,
  selectStudyQuestions,
  TARGETED_SESSION_SIZE,
} from '../domain/studySelection';

async function replaceActiveSession(
  executor: Executor,
  context: ServiceContext,
  fields: Pick<Session, 'mode'> & Partial<Session>,
  questionIds: string[],
): Promise<SessionWithItems> {
  if (questionIds.length === 0)
    throw new SessionUnavailableError(`No question is available for a session of mode ${fields.mode}.`);
  const startedAt = context.getCurrentTime();
  const session = createSession({ ...fields, id: context.generateId(), startedAt }, questionIds);
  await abandonActiveStudySession(executor, startedAt);
  await insertSession(executor, session, context.generateId);
  return session;
}

async function selectByRules(
  executor: Executor,
  { getCurrentTime, random }: ServiceContext,
  index: QuestionIndex,
  request: RuleStudyRequest,
): Promise<string[]> {
  const now = getCurrentTime();
  switch (request.mode) {
    case 'targeted':
      return selectTargetedQuestions(index, await selectRuleRecords(executor), {
        count: TARGETED_SESSION_SIZE,
        now,
        random,
      });
    case 'retest':
      return selectRetestQuestions(index, await selectRuleRecords(executor), {
        count: MAX_RETEST_SESSION_SIZE,
        now,
        random,
      });
    case 'step': {
      const groupIds = (await selectStepOutlines(executor, request.sectionId)).flatMap(
        (step) => step.groupIds,
      );
      const rules = createRuleFinder(index)(groupIds);
      return selectStepQuestions(rules, await selectRuleRecords(executor, groupIds), random);
    }
  }
}

async function startRuleSession(
  context: ServiceContext,
  request: RuleStudyRequest,
): Promise<SessionWithItems> {
  const index = await context.getQuestionIndex();
  return context.database.write(async (executor) => {
    const questionIds = await selectByRules(executor, context, index, request);
    return replaceActiveSession(executor, context, getSessionScope(request), questionIds);
  });
}

function startFilteredSession(
  context: ServiceContext,
  request: FilteredStudyRequest,
): Promise<SessionWithItems> {
  const { filter, size = 'all', order = 'random' } = request;
  return context.database.write(async (executor) => {
    const candidates = await selectStudyCandidates(executor, filter);
    const questionIds = selectStudyQuestions(candidates, { size, order }, context.random);
    return replaceActiveSession(executor, context, { ...getSessionScope(request), order }, questionIds);
  });
}

/** Starts a study session and abandons the active one. */
export function startStudySession(context: ServiceContext, request: StudyRequest): Promise<SessionWithItems> {
  return 'filter' in request ? startFilteredSession(context, request) : startRuleSession(context, request);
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
