import {
  createAnswerRecorder,
  createExamIndex,
  createTopic,
  listQuestionIds,
  START_TIME,
  type AnswerRecorder,
} from './support/studyFixtures';
import { createSeededRandom } from '../../../dev/createSeededRandom';
import { shuffleItems } from '../../../domain/random';
import { DAY_MS } from '../../../domain/readiness/assessRules';
import {
  estimatePassProbability,
  type PassEstimate,
} from '../../../domain/readiness/estimatePassProbability';

const index = createExamIndex();
let recorder: AnswerRecorder;

beforeEach(() => {
  recorder = createAnswerRecorder(index);
});

function getEstimate(now = recorder.getNow()): PassEstimate {
  return estimatePassProbability(index, recorder.getStats(), now);
}

function getProbability(now?: number): number {
  const estimate = getEstimate(now);
  if (estimate.status !== 'available') throw new Error(`status is ${estimate.status}, expected available.`);
  return estimate.probability;
}

describe('evidence threshold', () => {
  test('requires 50 answers from a new learner', () => {
    expect(getEstimate()).toEqual({
      status: 'insufficient',
      missingAnswerCount: 50,
      requiredAnswerCount: 50,
    });
  });

  test('counts every answer of an exam', () => {
    recorder.recordExams(1, 5);
    expect(getEstimate()).toMatchObject({ missingAnswerCount: 20 });
  });

  test('is met by two exams', () => {
    recorder.recordExams(2, 5);
    expect(getEstimate().status).toBe('available');
  });

  test('counts at most seven answers of one topic', () => {
    recorder.recordAnswers(listQuestionIds(index.slice(0, 1)), true);
    expect(getEstimate()).toMatchObject({ missingAnswerCount: 43 });
  });

  test('counts a repeated question once', () => {
    recorder.recordAnswers(['t0.0.0', 't0.0.0', 't0.0.0'], true);
    expect(getEstimate()).toMatchObject({ missingAnswerCount: 49 });
  });

  test('requires no more answers than a small index has', () => {
    expect(estimatePassProbability([createTopic('a', [2, 1])], [], START_TIME)).toMatchObject({
      requiredAnswerCount: 3,
    });
  });
});

describe('probability', () => {
  test.each([
    { errorsPerExam: 1, min: 0.93, max: 0.99 },
    { errorsPerExam: 3, min: 0.55, max: 0.75 },
    { errorsPerExam: 6, min: 0.05, max: 0.2 },
    { errorsPerExam: 15, min: 0, max: 0.001 },
  ])(
    'is between $min and $max after five exams with $errorsPerExam errors each',
    ({ errorsPerExam, min, max }) => {
      recorder.recordExams(5, errorsPerExam);
      expect(getProbability()).toBeGreaterThan(min);
      expect(getProbability()).toBeLessThan(max);
    },
  );

  test('is about 0 after guessing every question', () => {
    recorder.recordWholeList(0.5);
    expect(getProbability()).toBeLessThan(0.001);
  });

  test('is below 1 after answering every question correctly', () => {
    recorder.recordAnswers(listQuestionIds(index), true);
    expect(getProbability()).toBeLessThan(1);
  });

  test('changes by less than 5 points when the errors are repeated correctly ten times', () => {
    recorder.recordExams(5, 4);
    const initialProbability = getProbability();
    const wrongIds = recorder.getStats().flatMap(({ inReview, questionId }) => (inReview ? questionId : []));
    for (let repetition = 0; repetition < 10; repetition += 1) recorder.recordAnswers(wrongIds, true);
    expect(Math.abs(getProbability() - initialProbability)).toBeLessThan(0.05);
  });

  test('changes by less than 5 points when five exams are repeated correctly on the next day', () => {
    recorder.recordExams(5, 6);
    const initialProbability = getProbability();
    recorder.recordReview();
    recorder.advanceClock(DAY_MS);
    recorder.recordAnswers(
      recorder.getStats().map(({ questionId }) => questionId),
      true,
    );
    expect(Math.abs(getProbability() - initialProbability)).toBeLessThan(0.05);
  });

  test('is within 10 points of 12% after fifty exams with 6 errors, each reviewed at once', () => {
    for (let examIndex = 0; examIndex < 50; examIndex += 1) {
      recorder.recordExams(1, 6);
      recorder.recordReview();
    }
    expect(Math.abs(getProbability() - 0.12)).toBeLessThan(0.1);
  });

  test('does not decrease when old errors are reviewed correctly', () => {
    recorder.recordExams(20, 10);
    recorder.recordExams(5, 2);
    recorder.advanceClock(DAY_MS);
    const now = recorder.getNow();
    const initialProbability = getProbability(now);
    recorder.recordReview();
    expect(getProbability(now)).toBeGreaterThanOrEqual(initialProbability);
  });

  test('decreases by less than 1 point with any correct answer', () => {
    recorder.recordExams(30, 9);
    recorder.recordExams(8, 3);
    for (const questionId of shuffleItems(listQuestionIds(index), createSeededRandom(1)).slice(0, 40)) {
      const previousProbability = getProbability();
      recorder.recordAnswers([questionId], true);
      expect(getProbability()).toBeGreaterThan(previousProbability - 0.01);
    }
  });

  test.each([
    { errorCounts: [2, 3, 2, 3, 2], expectedProbability: 0.78 },
    { errorCounts: [4, 5, 4, 5], expectedProbability: 0.32 },
  ])(
    'is within 10 points of $expectedProbability when every exam question is a repetition',
    ({ errorCounts, expectedProbability }) => {
      recorder.recordWholeList(0.25);
      recorder.recordReview();
      for (const errorCount of new Array<number[]>(12).fill(errorCounts).flat()) {
        recorder.advanceClock(DAY_MS);
        recorder.recordExams(1, errorCount);
        recorder.recordReview();
      }
      expect(Math.abs(getProbability() - expectedProbability)).toBeLessThan(0.1);
    },
  );

  test('is above 80% after a poor start and ten passed exams', () => {
    recorder.recordExams(30, 9);
    for (const errorCount of [3, 2, 1, 2, 3, 0, 2, 1, 2, 1]) recorder.recordExams(1, errorCount);
    expect(getProbability()).toBeGreaterThan(0.8);
  });

  test('follows a recent improvement', () => {
    recorder.recordExams(10, 10);
    recorder.recordExams(5, 1);
    expect(getProbability()).toBeGreaterThan(0.6);
  });

  test('follows a recent decline', () => {
    recorder.recordExams(20, 1);
    recorder.recordExams(4, 8);
    expect(getProbability()).toBeLessThan(0.3);
  });

  test('decreases after a year without practice', () => {
    recorder.recordExams(20, 10);
    recorder.recordExams(20, 4);
    expect(getProbability(recorder.getNow() + 365 * DAY_MS)).toBeLessThan(getProbability() - 0.05);
  });

  test('is unchanged when the clock jumps back', () => {
    recorder.recordExams(20, 10);
    recorder.recordExams(20, 4);
    expect(getProbability(START_TIME - 365 * DAY_MS)).toBeCloseTo(getProbability(), 2);
  });

  test('ignores the statistics of withdrawn questions', () => {
    recorder.recordExams(5, 3);
    const now = recorder.getNow();
    const expectedProbability = getProbability(now);
    recorder.recordAnswers(listQuestionIds([createTopic('withdrawn', [50])]), false);
    expect(getProbability(now)).toBe(expectedProbability);
  });
});

describe('costliestTopicIds', () => {
  function recordOneAnswerPerRule(wrongTopicIds: string[]): void {
    for (const topic of index) {
      const questionIds = listQuestionIds([topic]).filter((id) => id.endsWith('.0'));
      recorder.recordAnswers(questionIds, !wrongTopicIds.includes(topic.id));
    }
  }

  test('names the three topics with errors', () => {
    recordOneAnswerPerRule(['t9', 't14', 't20']);
    expect(getEstimate()).toMatchObject({ costliestTopicIds: ['t9', 't14', 't20'] });
  });

  test('ranks a topic with two exam questions before equally weak ones', () => {
    recordOneAnswerPerRule(['t3', 't14', 't20']);
    const estimate = estimatePassProbability([...index].reverse(), recorder.getStats(), recorder.getNow());
    expect(estimate).toHaveProperty('costliestTopicIds.0', 't3');
  });
});
