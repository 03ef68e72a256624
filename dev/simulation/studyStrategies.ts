import {
  computeStepProgress,
  createRuleFinder,
  selectNextStep,
  selectStepQuestions,
  type StepOutline,
} from '../../domain/course';
import { drawExamQuestions } from '../../domain/drawExamQuestions';
import { mapRuleProgress, type LearnerState } from '../../domain/learnerState';
import { getStatementId, type QuestionIndex } from '../../domain/questionIndex';
import type { QuestionStat } from '../../domain/questionStat';
import { pickRandomItem, shuffleItems, type RandomSource } from '../../domain/random';
import { selectTargetedQuestions } from '../../domain/readiness/selectTargetedQuestions';
import { selectRetestQuestions } from '../../domain/ruleSelection';
import { listDueGroupIds } from '../../domain/ruleSummary';
import type { SessionMode } from '../../domain/session';
import {
  DEFAULT_SESSION_SIZE,
  MAX_RETEST_SESSION_SIZE,
  selectStudyQuestions,
  TARGETED_SESSION_SIZE,
} from '../../domain/studySelection';

/** What the app has stored about the learner. */
export interface StoredProgress {
  state: LearnerState;
  stats: Map<string, QuestionStat>;
  lastExamEndedAt: number | null;
}

/** Returns the next session. */
export type SessionSelector = (
  progress: StoredProgress,
  now: number,
) => { mode: SessionMode; questionIds: string[] };

export type StudyStrategy = (index: QuestionIndex, random: RandomSource) => SessionSelector;

const QUIZZES_PER_TOPIC = 4;
const PERIODIC_EXAM_INTERVAL = 4;

function createTargetedSelector(index: QuestionIndex, random: RandomSource): SessionSelector {
  return ({ state }, now) => ({
    mode: 'targeted',
    questionIds: selectTargetedQuestions(index, state.rules, { count: TARGETED_SESSION_SIZE, now, random }),
  });
}

/** Quizzes of the same size as the targeted one, drawn uniformly from the whole list. */
function createRandomSelector(index: QuestionIndex, random: RandomSource): SessionSelector {
  const questions = index.flatMap((topic) => topic.questions);
  return () => {
    const questionIds = new Set<string>();
    while (questionIds.size < Math.min(TARGETED_SESSION_SIZE, questions.length)) {
      const question = pickRandomItem(questions, random);
      if (question) questionIds.add(question.id);
    }
    return { mode: 'topic', questionIds: [...questionIds] };
  };
}

/** Each mock exam is followed by one session of all the questions that are in review. */
function createExamReviewSelector(index: QuestionIndex, random: RandomSource): SessionSelector {
  let lastExamQuestionIds: string[] = [];
  let isReviewDue = false;
  return ({ stats }) => {
    const reviewStats = isReviewDue ? [...stats.values()].filter(({ inReview }) => inReview) : [];
    if (reviewStats.length > 0) {
      isReviewDue = false;
      return {
        mode: 'review',
        questionIds: shuffleItems(reviewStats, random).map(({ questionId }) => questionId),
      };
    }
    isReviewDue = true;
    lastExamQuestionIds = drawExamQuestions(index, new Set(lastExamQuestionIds), random);
    return { mode: 'exam', questionIds: lastExamQuestionIds };
  };
}

/** QUIZZES_PER_TOPIC quizzes on each topic in turn, unseen questions first, and then again from the first topic. */
function createTopicSelector(index: QuestionIndex, random: RandomSource): SessionSelector {
  let quizCount = 0;
  return ({ stats }) => {
    const questions = index[Math.floor(quizCount / QUIZZES_PER_TOPIC) % index.length]?.questions ?? [];
    quizCount += 1;
    const candidates = questions.map((question) => ({
      questionId: question.id,
      statementId: getStatementId(question),
      isSeen: stats.has(question.id),
    }));
    const questionIds = selectStudyQuestions(
      candidates,
      { size: DEFAULT_SESSION_SIZE, order: 'unseen' },
      random,
    );
    return { mode: 'topic', questionIds };
  };
}

/** Always takes the next step that Home offers. Reading a lesson teaches the learner nothing. */
export function createNextStepStrategy(outlines: StepOutline[]): StudyStrategy {
  return (index, random) => {
    const findRules = createRuleFinder(index);
    const selectTargetedQuiz = createTargetedSelector(index, random);
    let lastExamQuestionIds: string[] = [];
    return (progress, now) => {
      const { state, lastExamEndedAt } = progress;
      const rules = mapRuleProgress(index, state.rules);
      const steps = computeStepProgress(outlines, index, rules);
      const dueRetestCount = listDueGroupIds(rules, now).length;
      const nextStep = selectNextStep({ activeSession: null, dueRetestCount, steps, lastExamEndedAt }, now);
      switch (nextStep.kind) {
        case 'retest': {
          const options = { count: MAX_RETEST_SESSION_SIZE, now, random };
          return { mode: 'retest', questionIds: selectRetestQuestions(index, state.rules, options) };
        }
        case 'step': {
          const stepRules = findRules(nextStep.step.groupIds);
          return { mode: 'step', questionIds: selectStepQuestions(stepRules, state.rules, random) };
        }
        case 'exam':
          lastExamQuestionIds = drawExamQuestions(index, new Set(lastExamQuestionIds), random);
          return { mode: 'exam', questionIds: lastExamQuestionIds };
        case 'targeted':
          return selectTargetedQuiz(progress, now);
        case 'resume':
          throw new Error('nextStep.kind is resume, although activeSession is null.');
      }
    };
  };
}

/** Returns `createSelector` with a mock exam as one session in every PERIODIC_EXAM_INTERVAL. */
export function addPeriodicExams(createSelector: StudyStrategy): StudyStrategy {
  return (index, random) => {
    const selectSession = createSelector(index, random);
    let sessionCount = 0;
    return (progress, now) => {
      sessionCount += 1;
      if (sessionCount % PERIODIC_EXAM_INTERVAL !== 0) return selectSession(progress, now);
      return { mode: 'exam', questionIds: drawExamQuestions(index, new Set(), random) };
    };
  };
}

export const STUDY_STRATEGIES = {
  targeted: createTargetedSelector,
  random: createRandomSelector,
  examReview: createExamReviewSelector,
  topicByTopic: createTopicSelector,
} satisfies Record<string, StudyStrategy>;
