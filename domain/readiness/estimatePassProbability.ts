import { sumBy } from '../collections';
import type { QuestionIndex } from '../questionIndex';
import type { QuestionStat } from '../questionStat';
import { assessRules } from './assessRules';
import { computePassProbability } from './computePassProbability';
import { computeRecencyFactor } from './computeRecencyFactor';
import { fitLearnerProfile } from './fitLearnerProfile';
import { getErrorProbability } from './knowledgeTracing';
import { collectHistories, type TopicHistory } from './ruleHistory';

export type PassEstimate =
  | { status: 'insufficient'; missingAnswerCount: number; requiredAnswerCount: number }
  | { status: 'available'; probability: number; costliestTopicIds: string[] };

/** Distinct statements: two mock exams or four targeted quizzes. With fewer, one error weighs too much. */
const REQUIRED_ANSWER_COUNT = 50;
/** Enforces breadth: the required answers span at least eight topics. */
const MAX_COUNTED_ANSWERS_PER_TOPIC = 7;
const COSTLIEST_TOPIC_COUNT = 3;

function countEvidence(answerCountsByTopic: number[]): number {
  const answerCount = sumBy(answerCountsByTopic, (count) => Math.min(count, MAX_COUNTED_ANSWERS_PER_TOPIC));
  return Math.min(answerCount, REQUIRED_ANSWER_COUNT);
}

function countAnsweredQuestions({ rules }: TopicHistory): number {
  return sumBy(rules, ({ stats }) => stats.length);
}

/** Estimates the probability of passing a blueprint exam at `now`. docs/estimate.md explains the method. */
export function estimatePassProbability(
  index: QuestionIndex,
  stats: QuestionStat[],
  now: number,
): PassEstimate {
  const histories = collectHistories(index, stats);
  const requiredAnswerCount = countEvidence(index.map(({ questions }) => questions.length));
  const missingAnswerCount = requiredAnswerCount - countEvidence(histories.map(countAnsweredQuestions));
  if (missingAnswerCount > 0) return { status: 'insufficient', missingAnswerCount, requiredAnswerCount };

  const profile = fitLearnerProfile(histories.flatMap(({ rules }) => rules));
  const topics = histories.map((history) => ({
    ...history.topic,
    rules: assessRules(history, profile, now),
  }));
  const recencyFactor = computeRecencyFactor(
    topics.flatMap(({ rules }) => rules),
    profile,
  );
  const risks = topics.map(({ id, questionsPerExam, rules }) => {
    const guessProbability = sumBy(rules, (rule) => rule.guessProbability);
    const errorProbability = Math.min(recencyFactor * getErrorProbability(guessProbability, profile), 1);
    return {
      id,
      questionsPerExam,
      errorProbability,
      expectedErrorCount: questionsPerExam * errorProbability,
    };
  });

  return {
    status: 'available',
    probability: computePassProbability(risks),
    costliestTopicIds: risks
      .sort((a, b) => b.expectedErrorCount - a.expectedErrorCount)
      .slice(0, COSTLIEST_TOPIC_COUNT)
      .map(({ id }) => id),
  };
}
