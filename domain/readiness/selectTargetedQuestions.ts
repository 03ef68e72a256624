import { getStatementId, type IndexedQuestion, type QuestionIndex } from '../questionIndex';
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

/** A review cannot prove a rule known, so without a discount an exhausted rule would return forever. */
const REPETITION_DISCOUNT = 0.3;

/** Returns 1 for a rule without repetitions, times REPETITION_DISCOUNT for each repetition of all its statements. */
function getRepetitionFactor({ questions, repetitionCount }: RuleHistory): number {
  return REPETITION_DISCOUNT ** (repetitionCount / questions.length);
}

/** Returns the rules in descending order of the guesses that they are expected to cause in an exam. */
function rankRules(histories: TopicHistory[], now: number, random: RandomSource): RuleHistory[] {
  const profile = fitLearnerProfile(histories.flatMap(({ rules }) => rules));
  const candidates = histories.flatMap((topicHistory) =>
    assessRules(topicHistory, profile, now).map(({ history, guessProbability }) => ({
      history,
      priority: topicHistory.topic.questionsPerExam * guessProbability * getRepetitionFactor(history),
      tieBreaker: random(),
    })),
  );
  return candidates
    .sort((a, b) => b.priority - a.priority || a.tieBreaker - b.tieBreaker)
    .map(({ history }) => history);
}

/**
 * Returns a rule's unseen questions in random order, then the others from the least recently answered.
 * The order is independent of whether a statement is true, so it reveals no answer.
 */
function orderQuestions({ questions, stats }: RuleHistory, random: RandomSource): IndexedQuestion[] {
  const answerTimesById = new Map(stats.map((stat) => [stat.questionId, stat.lastAnsweredAt]));
  const getAnswerTime = ({ id }: IndexedQuestion): number =>
    answerTimesById.get(id) ?? Number.MIN_SAFE_INTEGER;
  return shuffleItems(questions, random).sort((a, b) => getAnswerTime(a) - getAnswerTime(b));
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
      (candidate) => !questionIdsByStatementId.has(getStatementId(candidate)),
    );
    if (!question) continue;
    questionIdsByStatementId.set(getStatementId(question), question.id);
    // The rule is dequeued again only if `index` has fewer rules than `count`.
    ruleQueue.push(rule);
  }
  return shuffleItems([...questionIdsByStatementId.values()], random);
}
