import { sumBy } from './collections';
import type { LessonSection } from './content';
import type { RuleRecords } from './learnerState';
import { getLocalDay } from './localDay';
import { clampNumber } from './math';
import type { IndexedRule, QuestionIndex } from './questionIndex';
import type { RandomSource } from './random';
import { selectRuleQuestions } from './ruleSelection';
import type { RuleProgressMap } from './ruleSummary';
import type { StudySessionSummary } from './session';
import { MAX_RETEST_SESSION_SIZE } from './studySelection';

const QUESTIONS_PER_RULE = 2;
const MIN_STEP_QUIZ_SIZE = 5;
const MAX_STEP_QUIZ_SIZE = 12;
/** The minimum `dueRetestCount` for a 'retest' step. */
const MIN_DUE_RETEST_COUNT = 5;
const WORDS_PER_MINUTE = 150;
const QUESTIONS_PER_MINUTE = 4;

export interface StepOutline extends Omit<LessonSection, 'body'> {
  wordCount: number;
}

export interface StepProgress extends StepOutline {
  quizSize: number;
  /** Whether each of the step's rules has an answer, from any mode. */
  isComplete: boolean;
}

export type NextStep =
  | { kind: 'resume'; session: StudySessionSummary }
  | { kind: 'retest'; ruleCount: number; dueRetestCount: number }
  | { kind: 'step'; step: StepProgress; isFirst: boolean }
  | { kind: 'exam' }
  | { kind: 'targeted' };

export interface CourseState {
  activeSession: StudySessionSummary | null;
  dueRetestCount: number;
  /** In course order. */
  steps: StepProgress[];
  /** When the last exam was submitted. */
  lastExamEndedAt: number | null;
}

/** Returns a function that finds the rules of a step by its group ids. */
export function createRuleFinder(index: QuestionIndex): (groupIds: string[]) => IndexedRule[] {
  const rulesById = new Map(index.flatMap(({ rules }) => rules).map((rule) => [rule.groupId, rule]));
  return (groupIds) => groupIds.flatMap((groupId) => rulesById.get(groupId) ?? []);
}

export function getStepQuizSize(rules: IndexedRule[]): number {
  const size = clampNumber(QUESTIONS_PER_RULE * rules.length, MIN_STEP_QUIZ_SIZE, MAX_STEP_QUIZ_SIZE);
  return Math.min(
    size,
    sumBy(rules, ({ questions }) => questions.length),
  );
}

/** Returns the quiz of the step that teaches `rules`. It covers each of them, with unseen statements first. */
export function selectStepQuestions(
  rules: IndexedRule[],
  records: RuleRecords,
  random: RandomSource,
): string[] {
  return selectRuleQuestions(rules, records, { count: getStepQuizSize(rules), random, prefersUnseen: true });
}

export function computeStepProgress(
  outlines: StepOutline[],
  index: QuestionIndex,
  rules: RuleProgressMap,
): StepProgress[] {
  const findRules = createRuleFinder(index);
  return outlines.map((outline) => ({
    ...outline,
    quizSize: getStepQuizSize(findRules(outline.groupIds)),
    isComplete: outline.groupIds.every((groupId) => rules.get(groupId)?.state !== 'unseen'),
  }));
}

export function selectNextStep(
  { activeSession, dueRetestCount, steps, lastExamEndedAt }: CourseState,
  now: number,
): NextStep {
  if (activeSession) return { kind: 'resume', session: activeSession };
  if (dueRetestCount >= MIN_DUE_RETEST_COUNT)
    return { kind: 'retest', ruleCount: Math.min(dueRetestCount, MAX_RETEST_SESSION_SIZE), dueRetestCount };

  const step = steps.find(({ isComplete }) => !isComplete);
  if (step)
    return {
      kind: 'step',
      step,
      isFirst: lastExamEndedAt === null && !steps.some(({ isComplete }) => isComplete),
    };

  const hasExamToday = lastExamEndedAt !== null && getLocalDay(lastExamEndedAt) === getLocalDay(now);
  return { kind: hasExamToday ? 'targeted' : 'exam' };
}

/** Returns `nextStep`, except that a learner who has just finished `sectionId` continues from there. */
export function selectFollowingStep(
  nextStep: NextStep,
  steps: StepProgress[],
  sectionId: string | null,
): NextStep {
  const laterSteps = steps.slice(steps.findIndex(({ id }) => id === sectionId) + 1);
  const step = laterSteps.find(({ isComplete }) => !isComplete);
  return nextStep.kind === 'step' && step ? { ...nextStep, step } : nextStep;
}

export function estimateMinutes(questionCount: number, wordCount = 0): number {
  return Math.max(Math.round(questionCount / QUESTIONS_PER_MINUTE + wordCount / WORDS_PER_MINUTE), 1);
}
