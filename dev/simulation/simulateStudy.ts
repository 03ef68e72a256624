import { READINESS_EXAM_COUNT } from '../../domain/exam';
import type { QuestionIndex } from '../../domain/questionIndex';
import { applyAnswer, type QuestionStat } from '../../domain/questionStat';
import { DAY_MS } from '../../domain/readiness/assessRules';
import { estimatePassProbability } from '../../domain/readiness/estimatePassProbability';
import { createSeededRandom } from '../createSeededRandom';
import { createLearner } from './createLearner';
import type { LearnerModel } from './learnerModels';
import type { StudyStrategy } from './studyStrategies';

export interface CalibrationSample {
  trueProbability: number;
  estimatedProbability: number;
  recentExamPassRate: number;
}

export interface StudyResult {
  /** The answers until the true pass probability reached TARGET_PROBABILITY; null if it did not. */
  answerCountToTarget: number | null;
  samples: CalibrationSample[];
}

const TARGET_PROBABILITY = 0.9;
export const MAX_ANSWER_COUNT = 30_000;
const ANSWERS_PER_DAY = 60;
const SAMPLE_INTERVAL_ANSWERS = 200;
/** Study continues past the target, so that calibration also covers well-prepared learners. */
const STUDY_EXTENSION_FACTOR = 1.25;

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
  const stats = new Map<string, QuestionStat>();
  const examVerdicts: boolean[] = [];
  const samples: CalibrationSample[] = [];
  let answerCount = 0;
  let answerCountToTarget: number | null = null;
  let answerLimit = MAX_ANSWER_COUNT;
  let nextSampleAnswerCount = SAMPLE_INTERVAL_ANSWERS / 2;
  const getNow = (): number => (answerCount * DAY_MS) / ANSWERS_PER_DAY;
  const getDay = (): number => Math.floor(answerCount / ANSWERS_PER_DAY);

  while (answerCount < answerLimit) {
    for (const questionId of selectSession(stats, getNow())) {
      const answer = { ...learner.answerQuestion(questionId, getDay()), answeredAt: getNow() };
      stats.set(questionId, applyAnswer(stats.get(questionId), answer));
      answerCount += 1;
    }

    const trueProbability = learner.getTruePassProbability(getDay());
    if (answerCountToTarget === null && trueProbability >= TARGET_PROBABILITY) {
      answerCountToTarget = answerCount;
      answerLimit = answerCount * STUDY_EXTENSION_FACTOR;
    }
    // The baseline gets an exam verdict after every session, which neither teaches nor counts as answers.
    examVerdicts.push(random() < trueProbability);

    if (answerCount < nextSampleAnswerCount) continue;
    nextSampleAnswerCount += SAMPLE_INTERVAL_ANSWERS;
    const estimate = estimatePassProbability(index, [...stats.values()], getNow());
    if (estimate.status === 'insufficient') continue;
    const recentVerdicts = examVerdicts.slice(-READINESS_EXAM_COUNT);
    samples.push({
      trueProbability,
      estimatedProbability: estimate.probability,
      recentExamPassRate: recentVerdicts.filter(Boolean).length / recentVerdicts.length,
    });
  }
  return { answerCountToTarget, samples };
}
