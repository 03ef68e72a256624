import { computePassProbability } from './computePassProbability';
import { estimateErrorRate } from './estimateErrorRate';
import { sumBy } from '../collections';
import { EXAM_QUESTION_COUNT } from '../exam';
import { computeTopicCounts, getTopicEvidence, type LearnerState } from '../learnerState';
import type { IndexedTopic, QuestionIndex } from '../questionIndex';
import { listRiskTopics, type RiskTopic } from '../riskTopics';

export type PassEstimate = { riskTopics: RiskTopic[] } & (
  | { status: 'insufficient'; missingAnswerCount: number; hasAnswers: boolean }
  | { status: 'available'; probability: number; expectedErrorCount: number }
);

/** Distinct statements, which two mock exams provide. Nothing is known about a topic without them. */
const REQUIRED_ANSWERS_PER_TOPIC = 2;

function countMissingAnswers(topic: IndexedTopic, state: LearnerState): number {
  const statementCount = new Set(getTopicEvidence(state, topic.id).recentStatementIds).size;
  return Math.max(Math.min(topic.questions.length, REQUIRED_ANSWERS_PER_TOPIC) - statementCount, 0);
}

/** Estimates the outcome of a blueprint exam at `now`. */
export function estimatePassProbability(
  index: QuestionIndex,
  state: LearnerState,
  now: number,
): PassEstimate {
  const riskTopics = listRiskTopics(index.map((topic) => computeTopicCounts(topic, state.rules)));
  const missingAnswerCount = sumBy(index, (topic) => countMissingAnswers(topic, state));
  if (missingAnswerCount > 0)
    return { status: 'insufficient', missingAnswerCount, hasAnswers: state.rules.size > 0, riskTopics };

  const errorRate = estimateErrorRate(index, state, now);
  return {
    status: 'available',
    probability: computePassProbability(new Array<number>(EXAM_QUESTION_COUNT).fill(errorRate)),
    expectedErrorCount: EXAM_QUESTION_COUNT * errorRate,
    riskTopics,
  };
}
