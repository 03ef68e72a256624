export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function sumNumbers(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function interpolateNumbers(start: number, end: number, share: number): number {
  return start + share * (end - start);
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

export function interpolateVectors(start: number[], end: number[], share: number): number[] {
  return addVectors(start, subtractVectors(end, start), share);
}
