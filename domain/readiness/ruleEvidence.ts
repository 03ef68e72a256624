/** What the estimate stores for each rule. A change here needs a migration that derives it again. */
import { DAY_MS } from '../localDay';
import { clampNumber } from '../math';
import type { SessionMode } from '../session';

export interface Observation {
  statementId: string;
  mode: SessionMode;
  /** Null for a blank, which is an error. */
  isCorrect: boolean | null;
  answeredAt: number;
}

export interface RuleEvidence {
  /** In the order of their first observation. */
  statementIds: string[];
  observationCount: number;
  correctStreak: number;
  hasError: boolean;
  /** The counts at the last correct answer. Only these lower a risk factor, so an error never does. */
  lastCorrect?: { answeredAt: number; observationCount: number; statementCount: number };
}

export const UNSEEN_RULE_EVIDENCE: RuleEvidence = {
  statementIds: [],
  observationCount: 0,
  correctStreak: 0,
  hasError: false,
};

const STREAK_DECAY = 0.92;
const PRACTICE_DECAY = 0.8;
const MAX_AGE_MS = 120 * DAY_MS;
export function listSeenStatementIds({ statementIds, lastCorrect }: RuleEvidence): string[] {
  return statementIds.slice(0, lastCorrect?.statementCount ?? 0);
}

/** Returns five factors from 0 to 1. `seenShare` is 0 or 1 for one statement, or the mean over the rule. */
export function computeRiskFactors(rule: RuleEvidence, seenShare: number, now: number): number[] {
  const { answeredAt = now, observationCount = 0 } = rule.lastCorrect ?? {};
  const difficulty = rule.hasError ? 1 : 0.5;
  const age = clampNumber((now - answeredAt) / MAX_AGE_MS, 0, 1);
  const streakRisk = STREAK_DECAY ** rule.correctStreak;
  return [
    age * difficulty,
    PRACTICE_DECAY ** observationCount,
    streakRisk,
    streakRisk * difficulty,
    streakRisk * difficulty * (1 - seenShare),
  ];
}

export function addRuleObservation(rule: RuleEvidence, item: Observation): RuleEvidence {
  const statementIds = [...new Set(rule.statementIds).add(item.statementId)];
  const observationCount = rule.observationCount + 1;
  if (!item.isCorrect) return { ...rule, statementIds, observationCount, correctStreak: 0, hasError: true };
  const lastCorrect = { answeredAt: item.answeredAt, observationCount, statementCount: statementIds.length };
  return { ...rule, statementIds, observationCount, correctStreak: rule.correctStreak + 1, lastCorrect };
}
