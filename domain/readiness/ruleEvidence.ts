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
  /** The blanks of the whole exam. */
  blankCount: number;
}

export interface RuleEvidence {
  /** In the order of their first observation. */
  statementIds: string[];
  observationCount: number;
  correctStreak: number;
  hasError: boolean;
  /** Only the practice up to the last correct answer lowers a risk factor, so an error never does. */
  lastCorrect?: { answeredAt: number; observationCount: number; statementCount: number };
}

export const UNSEEN_RULE_EVIDENCE: RuleEvidence = {
  statementIds: [],
  observationCount: 0,
  correctStreak: 0,
  hasError: false,
};

const STREAK_DECAY = 0.93;
const PRACTICE_DECAY = 0.8;
const MAX_AGE_MS = 120 * DAY_MS;

export function listPractisedIds({ statementIds, lastCorrect }: RuleEvidence): string[] {
  return statementIds.slice(0, lastCorrect?.statementCount ?? 0);
}

export const RISK_FACTOR_COUNT = 5;
export const AGE_FACTOR_INDEX = 0;

/** Each factor is from 0 to 1. `practisedShare` is 0 or 1 for one statement, or its mean over the rule. */
export function computeRiskFactors(evidence: RuleEvidence, practisedShare: number, now: number): number[] {
  const { answeredAt = now, observationCount = 0 } = evidence.lastCorrect ?? {};
  const difficulty = evidence.hasError ? 1 : 0.5;
  const ageFactor = difficulty * clampNumber((now - answeredAt) / MAX_AGE_MS, 0, 1);
  const practiceFactor = PRACTICE_DECAY ** observationCount;
  const streakFactor = STREAK_DECAY ** evidence.correctStreak;
  const errorFactor = difficulty * streakFactor;
  const newStatementFactor = errorFactor * (1 - practisedShare);
  return [ageFactor, practiceFactor, streakFactor, errorFactor, newStatementFactor];
}

export function addRuleObservation(evidence: RuleEvidence, item: Observation): RuleEvidence {
  const statementIds = [...new Set(evidence.statementIds).add(item.statementId)];
  const observationCount = evidence.observationCount + 1;
  const counted = { ...evidence, statementIds, observationCount };
  if (!item.isCorrect) return { ...counted, correctStreak: 0, hasError: true };
  const lastCorrect = { answeredAt: item.answeredAt, observationCount, statementCount: statementIds.length };
  return { ...counted, correctStreak: evidence.correctStreak + 1, lastCorrect };
}
