import { sumBy } from '../collections';
import type { IndexedQuestion, QuestionIndex } from '../questionIndex';
import type { QuestionStat } from '../questionStat';
import { shuffleItems, type RandomSource } from '../random';
import { assessRules } from './assessRules';
import { fitLearnerProfile } from './fitLearnerProfile';
import { collectHistories, type RuleHistory, type TopicHistory } from './ruleHistory';

export interface TargetedSelectionOptions {
  count: number;
  now: number;
  random: RandomSource;
}

/** A repetition cannot prove a rule known, so without a discount an exhausted rule would return forever. */
const REPETITION_DISCOUNT = 0.3;

/** Returns 1 for a rule without repetitions, times REPETITION_DISCOUNT for each repetition of all its statements. */
function getRepetitionFactor({ observations, unseenQuestions }: RuleHistory): number {
  const repetitionCount = sumBy(observations, ({ timesAnswered }) => timesAnswered - 1);
  return REPETITION_DISCOUNT ** (repetitionCount / (observations.length + unseenQuestions.length));
}

/** Returns the rules in descending order of the guesses that they are expected to cause in an exam. */
function rankRules(histories: TopicHistory[], now: number, random: RandomSource): RuleHistory[] {
  const profile = fitLearnerProfile(histories.flatMap(({ rules }) => rules));
  const candidates = histories.flatMap((topicHistory) =>
    assessRules(topicHistory, profile, now).map(({ history, guessProbability }) => ({
      history,
      priority: topicHistory.topic.questionsPerExam * guessProbability * getRepetitionFactor(history),
    })),
  );
  // The shuffle breaks ties.
  return shuffleItems(candidates, random)
    .sort((a, b) => b.priority - a.priority)
    .map(({ history }) => history);
}

/**
 * Returns a rule's unseen questions in random order, then the others from the least recently answered.
 * The order is independent of whether a statement is true, so it reveals no answer.
 */
function orderQuestions(
  { unseenQuestions, observations }: RuleHistory,
  random: RandomSource,
): IndexedQuestion[] {
  const oldestFirst = [...observations].sort((a, b) => a.lastAnsweredAt - b.lastAnsweredAt);
  return [...shuffleItems(unseenQuestions, random), ...oldestFirst.map(({ question }) => question)];
}

/** Returns the shuffled ids of up to `count` distinct statements, one from each of the highest-ranked rules. */
export function selectTargetedQuestions(
  index: QuestionIndex,
  stats: QuestionStat[],
  { count, now, random }: TargetedSelectionOptions,
): string[] {
  const questionIdsByStatementId = new Map<string, string>();
  const ruleQueue = rankRules(collectHistories(index, stats), now, random);

  while (questionIdsByStatementId.size < count) {
    const rule = ruleQueue.shift();
    if (!rule) break;
    const question = orderQuestions(rule, random).find(
      ({ id, duplicateOfId }) => !questionIdsByStatementId.has(duplicateOfId ?? id),
    );
    if (!question) continue;
    questionIdsByStatementId.set(question.duplicateOfId ?? question.id, question.id);
    // The rule is dequeued again only if `index` has fewer rules than `count`.
    ruleQueue.push(rule);
  }
  return shuffleItems([...questionIdsByStatementId.values()], random);
}
