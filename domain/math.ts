export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns 0 for no values. */
export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value / values.length, 0);
}

/** Returns `a + scale * b`. A missing element counts as 0, so `[]` is the zero vector of any length. */
export function addVectors(a: number[], b: number[], scale = 1): number[] {
  return (a.length > b.length ? a : b).map((_, index) => (a[index] ?? 0) + scale * (b[index] ?? 0));
}

export function subtractVectors(a: number[], b: number[]): number[] {
  return addVectors(a, b, -1);
}

export function computeDotProduct(a: number[], b: number[]): number {
  return a.reduce((sum, value, index) => sum + value * (b[index] ?? 0), 0);
}

export function interpolateVectors(start: number[], end: number[], weight: number): number[] {
  return addVectors(start, subtractVectors(end, start), weight);
}
