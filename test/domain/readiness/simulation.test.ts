import { createExamIndex } from './support/studyFixtures';
import { RULE_MODEL } from '../../../dev/simulation/learnerModels';
import { simulateStudy, type CalibrationSample } from '../../../dev/simulation/simulateStudy';
import {
  createNextStepStrategy,
  STUDY_STRATEGIES,
  type StudyStrategy,
} from '../../../dev/simulation/studyStrategies';
import { meetsCalibrationTargets, summarizeCalibration } from '../../../dev/simulation/summarizeCalibration';
import { sumBy } from '../../../domain/collections';
import type { SessionMode } from '../../../domain/session';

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

describe('the next step strategy', () => {
  const outlines = index.map(({ id, rules }) => ({
    id,
    topicId: id,
    title: id,
    groupIds: rules.map(({ groupId }) => groupId),
    wordCount: 0,
  }));
  const modes: SessionMode[] = [];

  beforeAll(() => {
    const recordingStrategy: StudyStrategy = (_index, random) => {
      const selectSession = createNextStepStrategy(outlines)(index, random);
      return (progress, now) => {
        const session = selectSession(progress, now);
        modes.push(session.mode);
        return session;
      };
    };
    simulateStudy(index, RULE_MODEL, recordingStrategy, 1);
  });

  test('takes each step once before the first exam', () => {
    expect(modes.slice(0, modes.indexOf('exam')).filter((mode) => mode === 'step')).toHaveLength(25);
  });

  test('takes steps, retests, exams and targeted quizzes', () => {
    expect(new Set(modes)).toEqual(new Set(['step', 'retest', 'exam', 'targeted']));
  });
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
