import { EXAM_MAX_ERROR_COUNT } from '../exam';
import { sumNumbers } from '../math';

/** Returns the probability of at most EXAM_MAX_ERROR_COUNT errors, from that of an error on each question. */
export function computePassProbability(errorProbabilities: number[]): number {
  // Element n is the probability of exactly n errors so far. Failing counts are dropped.
  let distribution = [1, ...new Array<number>(EXAM_MAX_ERROR_COUNT).fill(0)];
  for (const errorProbability of errorProbabilities) {
    distribution = distribution.map(
      (probability, errorCount, previous) =>
        probability * (1 - errorProbability) + (previous[errorCount - 1] ?? 0) * errorProbability,
    );
  }
  return sumNumbers(distribution);
}
