import * as fc from 'fast-check';

import { createExamIndex, listQuestionIds, StudyHistory } from './support/studyFixtures';
import { createSeededRandom } from '../../../dev/createSeededRandom';
import { createItemRecorder } from '../../../dev/simulation/createItemRecorder';
import { DAY_MS } from '../../../domain/localDay';
import { pickRandomItem, shuffleItems } from '../../../domain/random';
import type { SessionMode } from '../../../domain/session';

/** Small enough that the histories practise every rule and repeat statements. */
const index = createExamIndex(12, 6);
const questionIds = listQuestionIds(index);
const recordItem = createItemRecorder(index);
const ROUNDING_TOLERANCE = 1e-12;
const MODES: SessionMode[] = ['exam', 'topic', 'targeted', 'review'];

interface HistoryPlan {
  seed: number;
  /** Targeted quizzes before the exams, which give the risk factors a slope. */
  quizCount?: number;
  pauseDays?: number;
  phases: { examCount: number; errorsPerExam: number }[];
}

const plans: fc.Arbitrary<HistoryPlan> = fc.record({
  seed: fc.nat(),
  quizCount: fc.nat(50),
  pauseDays: fc.nat(40),
  phases: fc.array(fc.record({ examCount: fc.integer({ min: 3, max: 15 }), errorsPerExam: fc.nat(7) }), {
    minLength: 1,
    maxLength: 2,
  }),
});

function createHistory(
  { seed, quizCount = 0, pauseDays = 0, phases }: HistoryPlan,
  errorGrade: false | null = false,
) {
  const history = new StudyHistory(index, recordItem);
  history.random = createSeededRandom(seed);
  history.simulateTargetedQuizzes(quizCount);
  for (const phase of phases) history.recordExams(phase.examCount, phase.errorsPerExam, errorGrade);
  history.now += pauseDays * DAY_MS;
  return history;
}

function checkPlans(checkPlan: (plan: HistoryPlan) => void) {
  fc.assert(fc.property(plans, checkPlan), { seed: 1, numRuns: 12 });
}

/** Returns the shuffled questions of a random topic that has one question per exam. */
function shuffleTopicQuestionIds({ random }: StudyHistory) {
  const topics = index.filter(({ questionsPerExam }) => questionsPerExam === 1);
  return shuffleItems(listQuestionIds([pickRandomItem(topics, random)!]), random);
}

/** Returns the change in probability that each of ten random answers causes. */
function measureAnswerEffects(history: StudyHistory, isCorrect: boolean, candidateIds = questionIds) {
  let probability = history.getProbability();
  return Array.from({ length: 10 }, () => {
    const previousProbability = probability;
    history.recordAnswers(
      [pickRandomItem(candidateIds, history.random)!],
      isCorrect,
      pickRandomItem(MODES, history.random),
    );
    probability = history.getProbability();
    return probability - previousProbability;
  });
}

test('a wrong answer never raises the probability', () => {
  checkPlans((plan) => {
    expect(Math.max(...measureAnswerEffects(createHistory(plan), false))).toBeLessThan(ROUNDING_TOLERANCE);
  });
});

test('a wrong answer never raises the probability of a learner who always recovers from an error', () => {
  checkPlans(({ seed }) => {
    const history = createHistory({ seed, phases: [] });
    for (const { questions } of index.flatMap(({ rules }) => rules)) {
      const isKnown = history.random() < 0.85;
      history.recordAnswers([questions[0].id], isKnown);
      history.recordAnswers([questions[1].id], !isKnown || history.random() < 0.85);
    }
    expect(Math.max(...measureAnswerEffects(history, false))).toBeLessThan(ROUNDING_TOLERANCE);
  });
});

test('a correct answer never lowers the probability by half a point', () => {
  checkPlans((plan) => {
    expect(Math.min(...measureAnswerEffects(createHistory(plan), true))).toBeGreaterThan(-0.005);
  });
});

describe('after 30 consecutive errors in a topic', () => {
  function measureFurtherAnswers(plan: HistoryPlan, isCorrect: boolean) {
    const history = createHistory(plan);
    const ids = shuffleTopicQuestionIds(history);
    history.recordAnswers(ids.slice(0, 30), false);
    return measureAnswerEffects(history, isCorrect, ids);
  }

  test('a further one never raises the probability', () => {
    checkPlans((plan) => {
      expect(Math.max(...measureFurtherAnswers(plan, false))).toBeLessThan(ROUNDING_TOLERANCE);
    });
  });

  test('a correct answer there never lowers it by a point', () => {
    checkPlans((plan) => expect(Math.min(...measureFurtherAnswers(plan, true))).toBeGreaterThan(-0.01));
  });
});

test('a blank never gives a higher probability than a wrong answer', () => {
  checkPlans((plan) => {
    const maxProbability = createHistory(plan, false).getProbability();
    expect(createHistory(plan, null).getProbability()).toBeLessThanOrEqual(maxProbability);
  });
});

test('without study answers, a blank counts exactly as a wrong answer', () => {
  checkPlans(({ seed, phases }) => {
    const plan = { seed, phases };
    expect(createHistory(plan, null).getFigures()).toEqual(createHistory(plan, false).getFigures());
  });
});

describe('answering a whole topic that has one question per exam', () => {
  function measureErrorCountChange(plan: HistoryPlan, accuracy: number) {
    const history = createHistory(plan);
    const { expectedErrorCount } = history.getFigures();
    for (const id of shuffleTopicQuestionIds(history))
      history.recordAnswers([id], history.random() < accuracy);
    return history.getFigures().expectedErrorCount - expectedErrorCount;
  }

  test('at 25% adds at least a tenth of an expected error', () => {
    checkPlans((plan) => expect(measureErrorCountChange(plan, 0.25)).toBeGreaterThan(0.1));
  });

  test('at 25% adds little more than that question', () => {
    checkPlans((plan) => expect(measureErrorCountChange(plan, 0.25)).toBeLessThan(1.2));
  });

  test('without an error removes less than that question', () => {
    checkPlans((plan) => expect(measureErrorCountChange(plan, 1)).toBeGreaterThan(-1));
  });
});

describe('thin evidence', () => {
  test('gives no figure while a topic is unseen', () => {
    checkPlans(({ seed }) => {
      const history = createHistory({ seed, phases: [] });
      for (const topic of shuffleItems(index, history.random).slice(1)) {
        history.recordAnswers(listQuestionIds([topic]).slice(0, 10), true);
      }
      expect(history.getEstimate().status).toBe('insufficient');
    });
  });

  test('gives less than 90% for two correct answers in each topic', () => {
    checkPlans(({ seed }) => {
      const history = createHistory({ seed, phases: [] });
      for (const topic of index) {
        history.recordAnswers(shuffleItems(listQuestionIds([topic]), history.random).slice(0, 2), true);
      }
      expect(history.getProbability()).toBeLessThan(0.9);
    });
  });

  test('gives less than 90% for two perfect exams', () => {
    checkPlans(({ seed }) => {
      expect(
        createHistory({ seed, phases: [{ examCount: 2, errorsPerExam: 0 }] }).getProbability(),
      ).toBeLessThan(0.9);
    });
  });

  test('stays thin when the same statements are repeated ten times', () => {
    checkPlans(({ seed }) => {
      const history = createHistory({ seed, phases: [] });
      const ids = index.flatMap((topic) =>
        shuffleItems(listQuestionIds([topic]), history.random).slice(0, 2),
      );
      for (const [position, id] of ids.entries()) history.recordAnswers([id], position % 5 !== 0);
      for (let count = 0; count < 10; count += 1) history.recordAnswers(ids, true);
      expect(history.getProbability()).toBeLessThan(0.2);
    });
  });
});
