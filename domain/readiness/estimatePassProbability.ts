import { sumBy } from '../collections';
import type { QuestionIndex } from '../questionIndex';
import type { QuestionStat } from '../questionStat';
import { assessTopics } from './assessTopics';
import { computePassProbability } from './computePassProbability';
import { collectHistories } from './ruleHistory';

export type PassEstimate =
  | { status: 'insufficient'; missingAnswerCount: number; requiredAnswerCount: number }
  | { status: 'available'; probability: number; costliestTopicIds: string[] };

const REQUIRED_ANSWER_COUNT = 60;
const MAX_COUNTED_ANSWERS_PER_TOPIC = 5;
const COSTLIEST_TOPIC_COUNT = 3;

export function estimatePassProbability(
  index: QuestionIndex,
  stats: QuestionStat[],
  _now: number,
): PassEstimate {
  const histories = collectHistories(index, stats);
  const countedAnswerCount = sumBy(histories, ({ rules }) =>
    Math.min(
      sumBy(rules, (rule) => rule.observations.length),
      MAX_COUNTED_ANSWERS_PER_TOPIC,
    ),
  );
  const missingAnswerCount = REQUIRED_ANSWER_COUNT - countedAnswerCount;
  if (missingAnswerCount > 0)
    return { status: 'insufficient', missingAnswerCount, requiredAnswerCount: REQUIRED_ANSWER_COUNT };

  const risks = assessTopics(histories).map(({ topic, errorProbability }) => ({
    ...topic,
    errorProbability,
  }));
  risks.sort((a, b) => b.questionsPerExam * b.errorProbability - a.questionsPerExam * a.errorProbability);
  return {
    status: 'available',
    probability: computePassProbability(risks),
    costliestTopicIds: risks.slice(0, COSTLIEST_TOPIC_COUNT).map(({ id }) => id),
  };
}
