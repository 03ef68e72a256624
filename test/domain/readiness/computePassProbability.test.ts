import { computePassProbability } from '../../../domain/readiness/computePassProbability';

test('equals the binomial probability of at most 3 errors in 30 for a uniform error probability', () => {
  expect(computePassProbability(new Array<number>(30).fill(0.1))).toBeCloseTo(0.64744, 5);
});

test('depends on the last question alone after three certain errors', () => {
  expect(computePassProbability([1, 1, 1, 0.25])).toBe(0.75);
});
