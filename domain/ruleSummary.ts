import { getLocalDay } from './localDay';
import { getDaysUntilRetest, type RuleProgress, type RuleState } from './ruleProgress';

/** The progress of every rule of the current list, by group id. */
export type RuleProgressMap = ReadonlyMap<string, RuleProgress>;

/** Today and the six local days before it. */
const LEARNED_GAIN_DAYS = 7;

export function countRulesByState(rules: RuleProgressMap): Record<RuleState, number> {
  const counts = { unseen: 0, learning: 0, retestPending: 0, learned: 0 };
  for (const { state } of rules.values()) counts[state] += 1;
  return counts;
}

/** Returns the net change in learned rules over the last LEARNED_GAIN_DAYS. It can be negative. */
export function computeLearnedGain(rules: RuleProgressMap, now: number): number {
  const today = getLocalDay(now);
  function isRecent(time: number | null): boolean {
    if (time === null) return false;
    const elapsedDays = today - getLocalDay(time);
    return elapsedDays >= 0 && elapsedDays < LEARNED_GAIN_DAYS;
  }

  let gain = 0;
  for (const { state, learnedAt, lapsedAt } of rules.values()) {
    if (state === 'learned' && isRecent(learnedAt)) gain += 1;
    if (isRecent(lapsedAt) && !isRecent(learnedAt)) gain -= 1;
  }
  return gain;
}

/** Returns the group ids of the rules whose retest is due at `now`, the longest overdue first. */
export function listDueGroupIds(rules: RuleProgressMap, now: number): string[] {
  return [...rules]
    .flatMap(([groupId, { retest }]) =>
      retest ? { groupId, dayCount: getDaysUntilRetest(retest, now) } : [],
    )
    .filter(({ dayCount }) => dayCount <= 0)
    .sort((a, b) => a.dayCount - b.dayCount)
    .map(({ groupId }) => groupId);
}
