import { getRuleRecord, mapRuleProgress, type RuleRecord, type RuleRecords } from './learnerState';
import { getStatementId, type IndexedQuestion, type IndexedRule, type QuestionIndex } from './questionIndex';
import { shuffleItems, type RandomSource } from './random';
import { listDueGroupIds } from './ruleSummary';

export interface SelectionOptions {
  count: number;
  now: number;
  random: RandomSource;
}

interface RuleSelectionOptions extends Omit<SelectionOptions, 'now'> {
  /** By default a seen statement is as likely as an unseen one, so that the estimate can measure its recall. */
  prefersUnseen?: boolean;
}

/** Returns a rule's questions in random order, except that the last answered and the missed statement come last. */
function orderRuleQuestions(
  { questions }: IndexedRule,
  { progress, evidence }: RuleRecord,
  { random, prefersUnseen }: RuleSelectionOptions,
): IndexedQuestion[] {
  const avoidedIds = [
    ...(prefersUnseen ? shuffleItems(evidence.statementIds, random) : []),
    progress.lastStatementId,
    progress.retest?.missedStatementId,
  ];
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
  options: RuleSelectionOptions,
): string[] {
  const questionIdsByStatementId = new Map<string, string>();
  const ruleQueue = [...rules];
  while (questionIdsByStatementId.size < options.count) {
    const rule = ruleQueue.shift();
    if (!rule) break;
    const question = orderRuleQuestions(rule, getRuleRecord(records, rule.groupId), options).find(
      (candidate) => !questionIdsByStatementId.has(getStatementId(candidate)),
    );
    if (!question) continue;
    questionIdsByStatementId.set(getStatementId(question), question.id);
    ruleQueue.push(rule);
  }
  return shuffleItems([...questionIdsByStatementId.values()], options.random);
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
