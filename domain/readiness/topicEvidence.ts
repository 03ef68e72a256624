/** What the estimate stores for each topic. A change here needs a migration that derives it again. */
import { addDeviations, EMPTY_REGRESSION, type Regression } from './regression';
import {
  computeRiskFactors,
  listPractisedIds,
  UNSEEN_RULE_EVIDENCE,
  type Observation,
  type RuleEvidence,
} from './ruleEvidence';
import { DAY_MS } from '../localDay';
import { interpolateNumbers, interpolateVectors, subtractVectors } from '../math';

/** A moving average of the observations. */
export interface Mean {
  errorRate: number;
  correctStudyRate: number;
  riskFactors: number[];
  answeredAt?: number;
}

export interface TopicEvidence {
  observationCount: number;
  longMean: Mean;
  shortMean: Mean;
  regression: Regression;
  errorStreak: number;
  /** Without those of retests, which do not sample the whole topic. */
  recentStatementIds: string[];
  /** For each recent exam item that was not wrong: 0 if it was correct, or the weight of its blank. */
  blankWeights: number[];
}

export const GUESS_ERROR_RATE = 0.5;
/** Each mean starts as this many guesses, so thin evidence gives a low figure. */
const PRIOR_COUNT = 0.4;
/** In observations of the topic. An exam item moves the short mean more than a study answer. */
const WINDOW_SIZES = { long: 100, short: 15, shortForExam: 6 };
const RECENT_STATEMENT_COUNT = 10;
const RECENT_EXAM_ITEM_COUNT = 15;
/** An exam can expire unattended, so only this many of its blanks predict further ones. All are errors. */
const MAX_BLANK_COUNT = 6;
/** A longer run of errors describes its topic, not the risk factors, so the regression omits it. */
const MAX_ERROR_STREAK = 3;
/** Limits the effect of a clock that was reset to a distant year. */
const MAX_CLOCK_SETBACK_MS = 180 * DAY_MS;

const PRIOR_MEAN: Mean = {
  errorRate: GUESS_ERROR_RATE,
  correctStudyRate: 0,
  riskFactors: computeRiskFactors(UNSEEN_RULE_EVIDENCE, 0, 0),
};
export const UNSEEN_TOPIC_EVIDENCE: TopicEvidence = {
  observationCount: PRIOR_COUNT,
  longMean: PRIOR_MEAN,
  shortMean: PRIOR_MEAN,
  regression: EMPTY_REGRESSION,
  errorStreak: 0,
  recentStatementIds: [],
  blankWeights: [],
};

function addBlankWeight(weights: number[], { mode, isCorrect, blankCount }: Observation): number[] {
  if (mode !== 'exam' || isCorrect === false) return weights;
  return [...weights, isCorrect ? 0 : Math.min(MAX_BLANK_COUNT / blankCount, 1)].slice(
    -RECENT_EXAM_ITEM_COUNT,
  );
}

export function addTopicObservation(
  evidence: TopicEvidence,
  rule: RuleEvidence,
  item: Observation,
): TopicEvidence {
  const isPractised = listPractisedIds(rule).includes(item.statementId);
  const riskFactors = computeRiskFactors(rule, Number(isPractised), item.answeredAt);
  const isExam = item.mode === 'exam';
  const error = Number(!item.isCorrect);
  const observationCount = evidence.observationCount + 1;
  function updateMean({ answeredAt = item.answeredAt, ...mean }: Mean, windowSize: number): Mean {
    const share = 1 / Math.min(observationCount, windowSize);
    return {
      errorRate: interpolateNumbers(mean.errorRate, error, share),
      correctStudyRate: interpolateNumbers(mean.correctStudyRate, isExam ? 0 : 1 - error, share),
      riskFactors: interpolateVectors(mean.riskFactors, riskFactors, share),
      answeredAt: answeredAt + share * Math.max(item.answeredAt - answeredAt, -MAX_CLOCK_SETBACK_MS),
    };
  }

  const longMean = updateMean(evidence.longMean, WINDOW_SIZES.long);
  const deviations = [...subtractVectors(riskFactors, longMean.riskFactors), error - longMean.errorRate];
  const drawnIds = item.mode === 'retest' ? [] : [item.statementId];
  const { regression, errorStreak } = evidence;
  return {
    observationCount,
    longMean,
    shortMean: updateMean(evidence.shortMean, isExam ? WINDOW_SIZES.shortForExam : WINDOW_SIZES.short),
    regression: errorStreak < MAX_ERROR_STREAK ? addDeviations(regression, deviations, !error) : regression,
    errorStreak: item.isCorrect ? 0 : errorStreak + 1,
    recentStatementIds: [...evidence.recentStatementIds, ...drawnIds].slice(-RECENT_STATEMENT_COUNT),
    blankWeights: addBlankWeight(evidence.blankWeights, item),
  };
}
