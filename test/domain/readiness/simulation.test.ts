import { createExamIndex } from './support/studyFixtures';
import { LEARNER_MODELS, RULE_MODEL } from '../../../dev/simulation/learnerModels';
import { simulateStudy, type CalibrationSample } from '../../../dev/simulation/simulateStudy';
import {
  createExamReviewSelector,
  createRandomSelector,
  createTargetedSelector,
  type StudyStrategy,
} from '../../../dev/simulation/studyStrategies';
import { meetsCalibrationTargets, summarizeCalibration } from '../../../dev/simulation/summarizeCalibration';
import { sumBy } from '../../../domain/collections';

const index = createExamIndex(4, 8);

test('equal seeds give equal results', () => {
  const expectedResult = simulateStudy(index, RULE_MODEL, createExamReviewSelector, 1);
  expect(simulateStudy(index, RULE_MODEL, createExamReviewSelector, 1)).toEqual(expectedResult);
});

test.each(LEARNER_MODELS)(
  'targeted quizzes need fewer answers than random ones under the $name model',
  (model) => {
    const countAnswers = (strategy: StudyStrategy): number =>
      sumBy([1, 2, 3], (seed) => simulateStudy(index, model, strategy, seed).answerCountToTarget ?? Infinity);
    expect(countAnswers(createTargetedSelector)).toBeLessThan(countAnswers(createRandomSelector));
  },
);

describe('calibration targets', () => {
  const accurateSample = { trueProbability: 0.9, estimatedProbability: 0.95, recentExamPassRate: 0.6 };
  const isCalibrated = (samples: CalibrationSample[]): boolean =>
    meetsCalibrationTargets(summarizeCalibration([{ answerCountToTarget: null, samples }]));

  test('are met by an error of 5 points', () => {
    expect(isCalibrated([accurateSample])).toBe(true);
  });

  test('are missed by an error of 11 points', () => {
    expect(isCalibrated([{ ...accurateSample, estimatedProbability: 0.79 }])).toBe(false);
  });

  test('are missed when the last five exams are more accurate', () => {
    expect(isCalibrated([{ ...accurateSample, recentExamPassRate: 0.9 }])).toBe(false);
  });

  test('are missed when one ready estimate in ten is truly below 75%', () => {
    const accurateSamples = new Array<CalibrationSample>(9).fill(accurateSample);
    expect(isCalibrated([...accurateSamples, { ...accurateSample, trueProbability: 0.7 }])).toBe(false);
  });
});
