import { sumBy } from '../collections';
import { EXAM_MAX_ERROR_COUNT } from '../exam';

export interface TopicRisk {
  questionsPerExam: number;
  /** The probability of an error on a random question of the topic. */
  errorProbability: number;
}

/** Returns the probability of at most EXAM_MAX_ERROR_COUNT errors, with independent questions. */
export function computePassProbability(topics: TopicRisk[]): number {
  // Element n is the probability of exactly n errors so far. Failing counts are dropped.
  let distribution = [1, ...new Array<number>(EXAM_MAX_ERROR_COUNT).fill(0)];
  for (const { questionsPerExam, errorProbability } of topics) {
    for (let drawnCount = 0; drawnCount < questionsPerExam; drawnCount += 1) {
      distribution = distribution.map(
        (probability, errorCount, previous) =>
          probability * (1 - errorProbability) + (previous[errorCount - 1] ?? 0) * errorProbability,
      );
    }
  }
  return sumBy(distribution, (probability) => probability);
}
