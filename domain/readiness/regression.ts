/** A linear regression of the errors on the risk factors, from sums that each topic stores. */
import { addVectors, computeDotProduct, interpolateVectors } from '../math';

/** Scatter matrices in row-major order: a row for each risk factor, and a last column for the error. */
export interface Regression {
  scatter: number[];
  /** Follows `scatter` on correct answers only, so that an error never changes a slope. */
  delayedScatter: number[];
}

export const EMPTY_REGRESSION: Regression = { scatter: [], delayedScatter: [] };

const SCATTER_DECAY = 0.99;
const DELAY_WEIGHT = 0.06;
/** By risk factor. A slope that credits practice is 0 up to about one standard error; that of age is not. */
const LASSO_PENALTIES = [0, 0.4, 0.4, 0.4, 0.4];
const RIDGE_PENALTY = 0.3;
const ITERATION_COUNT = 30;

/** `deviation` is the risk factors and then the error of one observation, minus the topic's means. */
export function addDeviation(previous: Regression, deviation: number[], isCorrect: boolean): Regression {
  const scatter: number[] = [];
  for (const rowValue of deviation.slice(0, -1)) {
    for (const columnValue of deviation)
      scatter.push(SCATTER_DECAY * (previous.scatter[scatter.length] ?? 0) + rowValue * columnValue);
  }
  const weight = isCorrect ? DELAY_WEIGHT : 0;
  return { scatter, delayedScatter: interpolateVectors(previous.delayedScatter, scatter, weight) };
}

/** Returns the non-negative slope of each risk factor: an elastic net, fitted by coordinate descent. */
export function fitSlopes(regressions: Regression[]): number[] {
  const scatter = regressions.reduce<number[]>(
    (sum, { delayedScatter }) => addVectors(sum, delayedScatter),
    [],
  );
  const slopes = LASSO_PENALTIES.map(() => 0);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    LASSO_PENALTIES.forEach((penalty, index) => {
      const row = scatter.slice(index * (slopes.length + 1));
      const [variance = 0, errorCovariance = 0] = [row[index], row[slopes.length]];
      slopes[index] = 0;
      const residual = errorCovariance - computeDotProduct(slopes, row) - penalty * Math.sqrt(variance);
      slopes[index] = Math.max(residual / (variance + RIDGE_PENALTY), 0);
    });
  }
  return slopes;
}
