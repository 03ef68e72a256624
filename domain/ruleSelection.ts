import { getRuleRecord, mapRuleProgress, type RuleRecord, type RuleRecords } from './learnerState';
import { getStatementId, type IndexedQuestion, type IndexedRule, type QuestionIndex } from './questionIndex';
import { shuffleItems, type RandomSource } from './random';
import { listDueGroupIds } from './ruleSummary';

export interface SelectionOptions {
  count: number;
  now: number;
  random: RandomSource;
}

/**
 * Returns a rule's questions in random order, except that the last answered and the missed statement come last.
 * Seen statements are as likely as unseen ones, as in an exam, so that the estimate can measure their recall.
 */
function orderRuleQuestions(
  { questions }: IndexedRule,
  { progress }: RuleRecord,
  random: RandomSource,
): IndexedQuestion[] {
  const avoidedIds = [progress.lastStatementId, progress.retest?.missedStatementId];
  const getRank = (question: IndexedQuestion): number => avoidedIds.lastIndexOf(getStatementId(question));
  return shuffleItems(questions, random).sort((a, b) => getRank(a) - getRank(b));
}

/**
 * Returns the shuffled ids of up to `count` distinct statements, one for each element of `rules` in turn.
 * It makes further passes only if `rules` has fewer than `count` elements.
 */
export function selectRuleQuestions(
  rules: IndexedRule[],
  records: RuleRecords,
  { count, random }: Omit<SelectionOptions, 'now'>,
): string[] {
  const questionIdsByStatementId = new Map<string, string>();
  const ruleQueue = [...rules];
  while (questionIdsByStatementId.size < count) {
    const rule = ruleQueue.shift();
    if (!rule) break;
    const question = orderRuleQuestions(rule, getRuleRecord(records, rule.groupId), random).find(
      (candidate) => !questionIdsByStatementId.has(getStatementId(candidate)),
    );
    if (!question) continue;
    questionIdsByStatementId.set(getStatementId(question), question.id);
    ruleQueue.push(rule);
  }
  return shuffleItems([...questionIdsByStatementId.values()], random);
}

/** Returns one question for each of the `count` rules whose retests are the longest overdue. */
export function selectRetestQuestions(
  index: QuestionIndex,
  records: RuleRecords,
  { count, now, random }: SelectionOptions,
): string[] {
  const dueGroupIds = new Set(listDueGroupIds(mapRuleProgress(index, records), now).slice(0, count));
  const rules = index.flatMap((topic) => topic.rules.filter(({ groupId }) => dueGroupIds.has(groupId)));
  return selectRuleQuestions(rules, records, { count: rules.length, random });
}
