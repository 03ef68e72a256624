import { computePassProbability } from './computePassProbability';
import { estimateErrorRate } from './estimateErrorRate';
import { sumBy } from '../collections';
import { EXAM_QUESTION_COUNT } from '../exam';
import { computeTopicCounts, getRuleRecord, type LearnerState } from '../learnerState';
import type { IndexedTopic, QuestionIndex } from '../questionIndex';
import { listRiskTopics, type RiskTopic } from '../riskTopics';

export type PassEstimate = { riskTopics: RiskTopic[] } & (
  | { status: 'insufficient'; missingAnswerCount: number; requiredAnswerCount: number }
  | { status: 'available'; probability: number; expectedErrorCount: number }
);

/** Distinct statements, which two mock exams provide. Nothing is known about a topic without them. */
export const REQUIRED_ANSWERS_PER_TOPIC = 2;

function countRequiredAnswers({ questions }: IndexedTopic): number {
  return Math.min(questions.length, REQUIRED_ANSWERS_PER_TOPIC);
}

function countMissingAnswers(topic: IndexedTopic, { rules }: LearnerState): number {
  const seenCount = sumBy(
    topic.rules,
    ({ groupId }) => getRuleRecord(rules, groupId).evidence.statementIds.length,
  );
  return Math.max(countRequiredAnswers(topic) - seenCount, 0);
}

/** Estimates the outcome of a blueprint exam at `now`. */
export function estimatePassProbability(
  index: QuestionIndex,
  state: LearnerState,
  now: number,
): PassEstimate {
  const riskTopics = listRiskTopics(index.map((topic) => computeTopicCounts(topic, state.rules)));
  const missingAnswerCount = sumBy(index, (topic) => countMissingAnswers(topic, state));
  if (missingAnswerCount > 0) {
    const requiredAnswerCount = sumBy(index, countRequiredAnswers);
    return { status: 'insufficient', missingAnswerCount, requiredAnswerCount, riskTopics };
  }

  const errorRate = estimateErrorRate(index, state, now);
  return {
    status: 'available',
    probability: computePassProbability(new Array<number>(EXAM_QUESTION_COUNT).fill(errorRate)),
    expectedErrorCount: EXAM_QUESTION_COUNT * errorRate,
    riskTopics,
  };
}
