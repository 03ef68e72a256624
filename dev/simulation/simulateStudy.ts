import { createLearnerState } from '../../domain/learnerState';
import { DAY_MS } from '../../domain/localDay';
import type { QuestionIndex } from '../../domain/questionIndex';
import { applyAnswer, type QuestionStat } from '../../domain/questionStat';
import { estimatePassProbability } from '../../domain/readiness/estimatePassProbability';
import { createSeededRandom } from '../createSeededRandom';
import { createItemRecorder } from './createItemRecorder';
import { createLearner } from './createLearner';
import type { LearnerModel } from './learnerModels';
import type { StudyStrategy } from './studyStrategies';

export interface CalibrationSample {
  trueProbability: number;
  estimatedProbability: number;
}

export interface StudyResult {
  /** The answers until the true pass probability reached TARGET_PROBABILITY; null if it did not. */
  answerCountToTarget: number | null;
  samples: CalibrationSample[];
}

const TARGET_PROBABILITY = 0.9;
export const MAX_ANSWER_COUNT = 30_000;
/** The length of a run whose model may never reach TARGET_PROBABILITY. */
const FIXED_ANSWER_COUNT = 4000;
const ANSWERS_PER_DAY = 60;
const SAMPLE_INTERVAL_ANSWERS = 200;
/** Study continues past the target, so that calibration also covers well-prepared learners. */
const STUDY_EXTENSION_FACTOR = 1.25;
/** A local midnight, so that the learner's days are those by which retests fall due. */
const START_TIME = new Date(2027, 0, 1).getTime();

export function canReachTarget(model: LearnerModel): boolean {
  return !model.hasPlateau && !model.leavesBlanks;
}

/** Simulates one learner. Equal seeds give the same initial learner under every strategy. */
export function simulateStudy(
  index: QuestionIndex,
  model: LearnerModel,
  createSelector: StudyStrategy,
  seed: number,
): StudyResult {
  const random = createSeededRandom(seed);
  const learner = createLearner(index, model, random);
  const selectSession = createSelector(index, random);
  const recordItem = createItemRecorder(index);
  const state = createLearnerState();
  const stats = new Map<string, QuestionStat>();
  const samples: CalibrationSample[] = [];
  let lastExamEndedAt: number | null = null;
  let answerCount = 0;
  let answerCountToTarget: number | null = null;
  let answerLimit = canReachTarget(model) ? MAX_ANSWER_COUNT : FIXED_ANSWER_COUNT;
  let nextSampleAnswerCount = SAMPLE_INTERVAL_ANSWERS / 2;
  const getNow = (): number => START_TIME + (answerCount * DAY_MS) / ANSWERS_PER_DAY;
  const getDay = (): number => Math.floor(answerCount / ANSWERS_PER_DAY);

  while (answerCount < answerLimit) {
    const { mode, questionIds } = selectSession({ state, stats, lastExamEndedAt }, getNow());
    const grades = questionIds.map((questionId) => {
      const grade = { isCorrect: learner.answerQuestion(questionId, mode, getDay()), answeredAt: getNow() };
      answerCount += 1;
      return { questionId, ...grade };
    });
    const blankCount = grades.filter(({ isCorrect }) => isCorrect === null).length;
    for (const { questionId, isCorrect, answeredAt } of grades) {
      recordItem(state, questionId, { mode, isCorrect, answeredAt, blankCount });
      if (isCorrect === null) continue;
      // No strategy reads the given answer, so every statement is taken as true.
      const answer = { questionId, givenAnswer: isCorrect, isCorrect, answeredAt };
      stats.set(questionId, applyAnswer(stats.get(questionId), answer));
    }
    if (mode === 'exam') lastExamEndedAt = getNow();

    const isTargetPending = canReachTarget(model) && answerCountToTarget === null;
    if (isTargetPending && learner.getTruePassProbability(getDay()) >= TARGET_PROBABILITY) {
      answerCountToTarget = answerCount;
      answerLimit = answerCount * STUDY_EXTENSION_FACTOR;
    }

    if (answerCount < nextSampleAnswerCount) continue;
    nextSampleAnswerCount += SAMPLE_INTERVAL_ANSWERS;
    const estimate = estimatePassProbability(index, state, getNow());
    if (estimate.status === 'insufficient') continue;
    samples.push({
      trueProbability: learner.getTruePassProbability(getDay()),
      estimatedProbability: estimate.probability,
    });
  }
  return { answerCountToTarget, samples };
}
