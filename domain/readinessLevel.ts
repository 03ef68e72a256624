export type ReadinessLevel = 'low' | 'medium' | 'high' | 'ready';

/** An estimate is never a guarantee. */
const MAX_PASS_PERCENT = 99;

export function getPassPercent(probability: number): number {
  return Math.min(Math.floor(100 * probability), MAX_PASS_PERCENT);
}

export function getReadinessLevel(probability: number): ReadinessLevel {
  const percent = getPassPercent(probability);
  if (percent >= 90) return 'ready';
  if (percent >= 65) return 'high';
  return percent >= 35 ? 'medium' : 'low';
}
