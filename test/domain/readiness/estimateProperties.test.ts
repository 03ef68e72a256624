import * as fc from 'fast-check';

import { createExamIndex, listQuestionIds, StudyHistory } from './support/studyFixtures';
import { createSeededRandom } from '../../../dev/createSeededRandom';
import { createItemRecorder } from '../../../dev/simulation/createItemRecorder';
import { sumBy } from '../../../domain/collections';
import { pickRandomItem, shuffleItems } from '../../../domain/random';
import { createRateEstimator } from '../../../domain/readiness/createRateEstimator';
import { estimateTopicErrors } from '../../../domain/readiness/estimateTopicErrors';
import type { SessionMode } from '../../../domain/session';

/** Small enough that the histories reach every stratum and repeat statements. */
const index = createExamIndex(12, 6);
const questionIds = listQuestionIds(index);
const recordItem = createItemRecorder(index);
const ROUNDING_TOLERANCE = 1e-12;
const MODES: SessionMode[] = ['exam', 'topic', 'targeted', 'review'];

interface HistoryPlan {
  seed: number;
  phases: { examCount: number; errorsPerExam: number }[];
}

const plans: fc.Arbitrary<HistoryPlan> = fc.record({
  seed: fc.nat(),
  phases: fc.array(fc.record({ examCount: fc.integer({ min: 5, max: 20 }), errorsPerExam: fc.nat(7) }), {
    minLength: 1,
    maxLength: 2,
  }),
});

function createHistory({ seed, phases }: HistoryPlan, errorGrade: false | null = false) {
  const history = new StudyHistory(index, recordItem);
  history.random = createSeededRandom(seed);
  for (const phase of phases) history.recordExams(phase.examCount, phase.errorsPerExam, errorGrade);
  return history;
}

function checkPlans(checkPlan: (plan: HistoryPlan) => void) {
  fc.assert(fc.property(plans, checkPlan), { seed: 1, numRuns: 20 });
}

/** Returns the change in probability that each of ten random answers causes. */
function measureAnswerEffects(history: StudyHistory, isCorrect: boolean) {
  let probability = history.getProbability();
  return Array.from({ length: 10 }, () => {
    const previousProbability = probability;
    history.recordAnswers(
      [pickRandomItem(questionIds, history.random)!],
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

test('a blank counts exactly as a wrong answer', () => {
  checkPlans((plan) => {
    expect(createHistory(plan, null).getFigures()).toEqual(createHistory(plan, false).getFigures());
  });
});

describe('answering a whole topic at 25%', () => {
  /** Returns the change in error probability of that topic, and the mean change of the others. */
  function measureTopicEffects(history: StudyHistory) {
    const topics = shuffleItems(index, history.random);
    function getRates() {
      const estimateRate = createRateEstimator([...history.state.topics.values()]);
      return topics.map((topic) => estimateTopicErrors(topic, history.state, estimateRate, history.now).rate);
    }
    const initialRates = getRates();
    for (const id of shuffleItems(listQuestionIds(topics.slice(0, 1)), history.random)) {
      history.recordAnswers([id], history.random() < 0.25);
    }
    const [ownChange, ...otherChanges] = getRates().map((rate, position) => rate - initialRates[position]);
    return { ownChange, otherChange: sumBy(otherChanges, Math.abs) / otherChanges.length };
  }

  test('raises its error probability by more than 5 points', () => {
    checkPlans((plan) => expect(measureTopicEffects(createHistory(plan)).ownChange).toBeGreaterThan(0.05));
  });

  test('moves that of the others by less than 3 points', () => {
    checkPlans((plan) => expect(measureTopicEffects(createHistory(plan)).otherChange).toBeLessThan(0.03));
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
