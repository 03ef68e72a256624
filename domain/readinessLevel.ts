import { READINESS_EXAM_COUNT } from './exam';

/** In ascending order. 'examRequired' has the estimate of 'ready' without its passed exams. */
export type ReadinessLevel = 'low' | 'basic' | 'medium' | 'high' | 'examRequired' | 'ready';

/** How many of the last READINESS_EXAM_COUNT exams must be passed for 'ready'. */
const READY_MIN_PASSED_COUNT = 3;
const READY_MIN_PERCENT = 90;
const HIGH_MIN_PERCENT = 65;
const MEDIUM_MAX_ERROR_COUNT = 6;
const BASIC_MAX_ERROR_COUNT = 9;
/** An estimate is never a guarantee. */
const MAX_PASS_PERCENT = 99;

export function getPassPercent(probability: number): number {
  return Math.min(Math.floor(100 * probability), MAX_PASS_PERCENT);
}

/** The lower levels follow the rounded `expectedErrorCount`, which falls long before `probability` rises. */
export function getReadinessLevel(
  { probability, expectedErrorCount }: { probability: number; expectedErrorCount: number },
  verdictsNewestFirst: boolean[],
): ReadinessLevel {
  const percent = getPassPercent(probability);
  if (percent >= READY_MIN_PERCENT) {
    const passedCount = verdictsNewestFirst.slice(0, READINESS_EXAM_COUNT).filter(Boolean).length;
    return passedCount >= READY_MIN_PASSED_COUNT ? 'ready' : 'examRequired';
  }
  if (percent >= HIGH_MIN_PERCENT) return 'high';
  const errorCount = Math.round(expectedErrorCount);
  if (errorCount <= MEDIUM_MAX_ERROR_COUNT) return 'medium';
  return errorCount <= BASIC_MAX_ERROR_COUNT ? 'basic' : 'low';
}
