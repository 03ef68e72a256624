import { createExamIndex } from './support/studyFixtures';
import { RULE_MODEL } from '../../../dev/simulation/learnerModels';
import { simulateStudy, type CalibrationSample } from '../../../dev/simulation/simulateStudy';
import { STUDY_STRATEGIES, type StudyStrategy } from '../../../dev/simulation/studyStrategies';
import { meetsCalibrationTargets, summarizeCalibration } from '../../../dev/simulation/summarizeCalibration';
import { sumBy } from '../../../domain/collections';

const index = createExamIndex(3, 4);

test('equal seeds give equal results', () => {
  const expectedResult = simulateStudy(index, RULE_MODEL, STUDY_STRATEGIES.examReview, 1);
  expect(simulateStudy(index, RULE_MODEL, STUDY_STRATEGIES.examReview, 1)).toEqual(expectedResult);
});

test('targeted quizzes need fewer answers than random ones', () => {
  const countAnswers = (strategy: StudyStrategy): number =>
    sumBy(
      [1, 2, 3],
      (seed) => simulateStudy(index, RULE_MODEL, strategy, seed).answerCountToTarget ?? Infinity,
    );
  expect(countAnswers(STUDY_STRATEGIES.targeted)).toBeLessThan(countAnswers(STUDY_STRATEGIES.random));
});

describe('calibration targets', () => {
  const accurateSample = { trueProbability: 0.9, estimatedProbability: 0.95 };
  const isCalibrated = (samples: CalibrationSample[]): boolean =>
    meetsCalibrationTargets(summarizeCalibration([{ answerCountToTarget: null, samples }]));

  test('are met by an error of 5 points', () => {
    expect(isCalibrated([accurateSample])).toBe(true);
  });

  test('are missed by an error of 9 points', () => {
    expect(isCalibrated([{ ...accurateSample, estimatedProbability: 0.81 }])).toBe(false);
  });

  test('are missed when one ready estimate in 40 is truly below 75%', () => {
    const accurateSamples = new Array<CalibrationSample>(39).fill(accurateSample);
    expect(isCalibrated([...accurateSamples, { ...accurateSample, trueProbability: 0.7 }])).toBe(false);
  });
});
