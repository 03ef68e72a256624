import type { QuestionIndex } from '../questionIndex';
import type { QuestionStat } from '../questionStat';
import { pickRandomItem, shuffleItems, type RandomSource } from '../random';
import { assessTopics } from './assessTopics';
import { collectHistories } from './ruleHistory';

export function selectTargetedQuestions(
  index: QuestionIndex,
  stats: QuestionStat[],
  { count, random }: { count: number; now: number; random: RandomSource },
): string[] {
  const questionIds = assessTopics(collectHistories(index, stats))
    .flatMap(({ rules }) => rules)
    .sort((a, b) => b.examWeight * b.unknownProbability - a.examWeight * a.unknownProbability)
    .slice(0, count)
    .flatMap(
      (rule) => (pickRandomItem(rule.unseenQuestions, random) ?? rule.observations[0]?.question)?.id ?? [],
    );
  return shuffleItems(questionIds, random);
}
