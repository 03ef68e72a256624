import { getLocalDay } from './localDay';

export type RuleState = 'unseen' | 'learning' | 'retestPending' | 'learned';

export interface PendingRetest {
  missedStatementId: string;
  /** The time of the answer from which `intervalDays` is counted. */
  scheduledAt: number;
  intervalDays: number;
}

/** The aggregate of the answers to a rule's statements. A blank is not an answer. */
export interface RuleProgress {
  state: RuleState;
  answerCount: number;
  wrongCount: number;
  /** The correct answers since the last wrong one. */
  correctStreak: number;
  lastStatementId: string | null;
  isLastAnswerWrong: boolean;
  /** Not null exactly when `state` is 'retestPending'. */
  retest: PendingRetest | null;
  /** When `state` last became 'learned'. */
  learnedAt: number | null;
  /** The time of the first wrong answer after `learnedAt`. */
  lapsedAt: number | null;
}

export interface RuleAnswer {
  statementId: string;
  /** The number of distinct statements in the rule. */
  ruleStatementCount: number;
  isCorrect: boolean;
  answeredAt: number;
}

export const UNSEEN_RULE_PROGRESS: RuleProgress = {
  state: 'unseen',
  answerCount: 0,
  wrongCount: 0,
  correctStreak: 0,
  lastStatementId: null,
  isLastAnswerWrong: false,
  retest: null,
  learnedAt: null,
  lapsedAt: null,
};

const FIRST_RETEST_DAYS = 1;
const SECOND_RETEST_DAYS = 7;

/**
 * Returns the days from `now` to the local day of `retest`: 0 or less when it is due.
 * A retest that was scheduled on a future day is due, because the clock has been set back since.
 */
export function getDaysUntilRetest({ scheduledAt, intervalDays }: PendingRetest, now: number): number {
  const elapsedDays = getLocalDay(now) - getLocalDay(scheduledAt);
  return elapsedDays < 0 ? 0 : intervalDays - elapsedDays;
}

export function isRetestDue({ retest }: RuleProgress, now: number): boolean {
  return retest !== null && getDaysUntilRetest(retest, now) <= 0;
}

function getStateChanges(previous: RuleProgress, answer: RuleAnswer): Partial<RuleProgress> {
  const { statementId, answeredAt } = answer;
  if (!answer.isCorrect) {
    return {
      state: 'retestPending',
      retest: { missedStatementId: statementId, scheduledAt: answeredAt, intervalDays: FIRST_RETEST_DAYS },
      lapsedAt: previous.state === 'learned' ? answeredAt : previous.lapsedAt,
    };
  }
  if (previous.state === 'learned') return {};

  const learned = { state: 'learned', retest: null, learnedAt: answeredAt, lapsedAt: null } as const;
  const isOnlyStatement = answer.ruleStatementCount === 1;
  if (!previous.retest) {
    const isSecondStatement = previous.state === 'learning' && statementId !== previous.lastStatementId;
    return isOnlyStatement || isSecondStatement ? learned : { state: 'learning' };
  }

  const isRetestStatement = isOnlyStatement || statementId !== previous.retest.missedStatementId;
  if (!isRetestStatement || !isRetestDue(previous, answeredAt)) return {};
  if (previous.retest.intervalDays === SECOND_RETEST_DAYS) return learned;
  return { retest: { ...previous.retest, scheduledAt: answeredAt, intervalDays: SECOND_RETEST_DAYS } };
}

/** Returns the progress after `answer`. Answers must be applied in stored order, whatever their times. */
export function applyRuleAnswer(previous: RuleProgress, answer: RuleAnswer): RuleProgress {
  return {
    ...previous,
    ...getStateChanges(previous, answer),
    answerCount: previous.answerCount + 1,
    wrongCount: previous.wrongCount + (answer.isCorrect ? 0 : 1),
    correctStreak: answer.isCorrect ? previous.correctStreak + 1 : 0,
    lastStatementId: answer.statementId,
    isLastAnswerWrong: !answer.isCorrect,
  };
}
