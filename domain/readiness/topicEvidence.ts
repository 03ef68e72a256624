/** What the estimate stores for each topic. A change here needs a migration that derives it again. */
import { addDeviation, EMPTY_REGRESSION, type Regression } from './regression';
import {
  computeRiskFactors,
  UNSEEN_RULE_EVIDENCE,
  type Observation,
  type RuleEvidence,
} from './ruleEvidence';
import { DAY_MS } from '../localDay';
import { interpolateVectors, subtractVectors } from '../math';
import type { SessionMode } from '../session';

/** One observation or a mean of them, as `[error, correctStudyAnswer, ...riskFactors]`. */
type Sample = number[];

export interface TopicEvidence {
  observationCount: number;
  errorStreak: number;
  recentStatementIds: string[];
  lastObservedAt?: number;
  longMean: Sample;
  shortMean: Sample;
  /** The last exam items that were blank (1) or correct (0). */
  blankFlags: number[];
  regression: Regression;
}

export const GUESS_ERROR_RATE = 0.5;
/** Each mean starts as this many guesses, so thin evidence gives a low figure. */
const PRIOR_COUNT = 0.4;
const PRIOR_MEAN = [GUESS_ERROR_RATE, 0, ...computeRiskFactors(UNSEEN_RULE_EVIDENCE, 0, 0)];
/** In observations of the topic. An exam item has more weight in the short mean than a study answer. */
const WINDOW_SIZES = { long: 100, short: 15, shortForExam: 6, recentStatements: 10 };
/** In the other study modes a learner can repeat a few chosen statements. */
const RANDOM_STUDY_MODES: SessionMode[] = ['topic', 'targeted', 'retest'];
/** A longer run of errors describes its topic, not the risk factors, so the regression omits it. */
const MAX_ERROR_STREAK = 3;
/** This long after a topic's last observation, its error rate starts to return to GUESS_ERROR_RATE. */
const RETENTION_DAYS = 30;
const HALF_LIFE_DAYS = 365;

export const UNSEEN_TOPIC_EVIDENCE: TopicEvidence = {
  observationCount: 0,
  errorStreak: 0,
  recentStatementIds: [],
  longMean: PRIOR_MEAN,
  shortMean: PRIOR_MEAN,
  blankFlags: [],
  regression: EMPTY_REGRESSION,
};

/** Outside exams, a chosen or a recent repetition measures only the recall of its statement. */
export function isRepresentative(topic: TopicEvidence, rule: RuleEvidence, item: Observation): boolean {
  if (item.mode === 'exam' || !rule.statementIds.includes(item.statementId)) return true;
  return RANDOM_STUDY_MODES.includes(item.mode) && !topic.recentStatementIds.includes(item.statementId);
}

export function applyForgetting([errorRate = 0, ...rest]: Sample, topic: TopicEvidence, now: number): Sample {
  const idleDays = Math.max((now - (topic.lastObservedAt ?? now)) / DAY_MS - RETENTION_DAYS, 0);
  const forgottenShare = 1 - 0.5 ** (idleDays / HALF_LIFE_DAYS);
  return [errorRate + forgottenShare * Math.max(GUESS_ERROR_RATE - errorRate, 0), ...rest];
}

export function addTopicObservation(topic: TopicEvidence, item: Observation, risks: number[]): TopicEvidence {
  const isExam = item.mode === 'exam';
  const error = Number(!item.isCorrect);
  const sample = [error, isExam ? 0 : 1 - error, ...risks];
  const observationCount = topic.observationCount + 1;
  function updateMean(mean: Sample, windowSize: number): Sample {
    const weight = 1 / Math.min(observationCount + PRIOR_COUNT, windowSize);
    return interpolateVectors(applyForgetting(mean, topic, item.answeredAt), sample, weight);
  }

  const longMean = updateMean(topic.longMean, WINDOW_SIZES.long);
  const [errorDeviation = 0, , ...riskDeviations] = subtractVectors(sample, longMean);
  const regression = addDeviation(topic.regression, [...riskDeviations, errorDeviation], error === 0);
  const blankFlags = isExam && item.isCorrect !== false ? [...topic.blankFlags, error] : topic.blankFlags;
  return {
    observationCount,
    errorStreak: item.isCorrect ? 0 : topic.errorStreak + 1,
    recentStatementIds: [...topic.recentStatementIds, item.statementId].slice(-WINDOW_SIZES.recentStatements),
    lastObservedAt: item.answeredAt,
    longMean,
    shortMean: updateMean(topic.shortMean, isExam ? WINDOW_SIZES.shortForExam : WINDOW_SIZES.short),
    blankFlags: blankFlags.slice(-WINDOW_SIZES.short),
    regression: topic.errorStreak < MAX_ERROR_STREAK ? regression : topic.regression,
  };
}
