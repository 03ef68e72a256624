/** A linear regression of the errors on the risk factors, from sums that each topic stores. */
import { AGE_FACTOR_INDEX, RISK_FACTOR_COUNT } from './ruleEvidence';
import { splitIntoChunks, sumBy } from '../collections';
import { computeDotProduct, interpolateVectors, sumNumbers } from '../math';

/** Scatter matrices in row-major order: a row for each risk factor, and a last column for the error. */
export interface Regression {
  scatter: number[];
  /** Approaches `scatter` on correct answers only, so the figure after an error has the slopes from before it. */
  smoothedScatter: number[];
}

export const EMPTY_REGRESSION: Regression = { scatter: [], smoothedScatter: [] };

const ERROR_COLUMN = RISK_FACTOR_COUNT;
const SCATTER_DECAY = 0.99;
const SCATTER_SMOOTHING_FACTOR = 0.06;
const ANSWER_STANDARD_DEVIATION = 0.33;
const RIDGE_PENALTY = 0.1;
const ITERATION_COUNT = 30;
/** Forgetting is assumed until it is measured: this slope is added, and halved at this variance of the age. */
const ASSUMED_AGE_SLOPE = 0.17;
const HALVING_AGE_VARIANCE = 5;

/** `deviations` are the risk factors and then the error of one observation, minus the topic's means. */
export function addDeviations(previous: Regression, deviations: number[], isCorrect: boolean): Regression {
  const scatter: number[] = [];
  for (const rowValue of deviations.slice(0, RISK_FACTOR_COUNT)) {
    for (const columnValue of deviations)
      scatter.push(SCATTER_DECAY * (previous.scatter[scatter.length] ?? 0) + rowValue * columnValue);
  }
  const share = isCorrect ? SCATTER_SMOOTHING_FACTOR : 0;
  return { scatter, smoothedScatter: interpolateVectors(previous.smoothedScatter, scatter, share) };
}

function computeStandardErrorOfSum(values: number[]): number {
  const mean = sumNumbers(values) / values.length;
  return Math.hypot(...values.map((value) => value - mean));
}

/**
 * Returns the non-negative slope of each risk factor: an elastic net, fitted by coordinate descent.
 * Each covariance is reduced by its standard error, so that chance alone gives almost no slope.
 */
export function fitSlopes(regressions: Regression[]): number[] {
  const matrices = regressions.map(({ smoothedScatter }) =>
    splitIntoChunks(smoothedScatter, ERROR_COLUMN + 1),
  );
  const slopes = new Array<number>(RISK_FACTOR_COUNT).fill(0);
  for (let step = 0; step < ITERATION_COUNT * RISK_FACTOR_COUNT; step += 1) {
    const index = step % RISK_FACTOR_COUNT;
    slopes[index] = 0;
    const rows = matrices.map((matrix) => matrix[index] ?? []);
    const variance = sumBy(rows, (row) => row[index] ?? 0);
    const covariances = rows.map((row) => (row[ERROR_COLUMN] ?? 0) - computeDotProduct(slopes, row));
    // The rules of a topic age together, so there the topics are the independent samples, not the answers.
    const standardError =
      index === AGE_FACTOR_INDEX
        ? computeStandardErrorOfSum(covariances)
        : ANSWER_STANDARD_DEVIATION * Math.sqrt(variance);
    slopes[index] = Math.max(sumNumbers(covariances) - standardError, 0) / (variance + RIDGE_PENALTY);
  }
  const ageVariance = sumBy(matrices, (matrix) => matrix[AGE_FACTOR_INDEX]?.[AGE_FACTOR_INDEX] ?? 0);
  const assumedSlope = ASSUMED_AGE_SLOPE / (1 + ageVariance / HALVING_AGE_VARIANCE);
  return slopes.map((slope, index) => slope + (index === AGE_FACTOR_INDEX ? assumedSlope : 0));
}
