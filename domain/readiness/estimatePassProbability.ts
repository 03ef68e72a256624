import { computePassProbability, type TopicRisk } from './computePassProbability';
import { createRateEstimator } from './createRateEstimator';
import { estimateTopicErrors, type TopicErrorEstimate } from './estimateTopicErrors';
import { sumBy } from '../collections';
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

/** Estimates the outcome of a blueprint exam at `now`. docs/estimate.md explains the method. */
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

  const estimateRate = createRateEstimator(index.map(({ id }) => state.topics.get(id) ?? {}));
  const topics = index.map((topic) => ({
    ...topic,
    errors: estimateTopicErrors(topic, state, estimateRate, now),
  }));
  /** Returns the loss of the topics' rates, clamped between those of their floors and ceilings. */
  function clampLoss(computeLoss: (risks: TopicRisk[]) => number): number {
    const getLoss = (key: keyof TopicErrorEstimate): number =>
      computeLoss(topics.map((topic) => ({ ...topic, errorProbability: topic.errors[key] })));
    return Math.max(Math.min(getLoss('rate'), getLoss('ceiling')), getLoss('floor'));
  }
  return {
    status: 'available',
    probability: 1 - clampLoss((risks) => 1 - computePassProbability(risks)),
    expectedErrorCount: clampLoss((risks) =>
      sumBy(risks, (risk) => risk.questionsPerExam * risk.errorProbability),
    ),
    riskTopics,
  };
}
