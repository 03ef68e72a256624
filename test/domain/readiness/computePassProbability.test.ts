import { computePassProbability } from '../../../domain/readiness/computePassProbability';

test('equals the binomial probability of at most 3 errors in 30 for a uniform error probability', () => {
  expect(computePassProbability([{ questionsPerExam: 30, errorProbability: 0.1 }])).toBeCloseTo(0.64744, 5);
});

test('depends on the last question alone after three certain errors', () => {
  const topics = [
    { questionsPerExam: 3, errorProbability: 1 },
    { questionsPerExam: 1, errorProbability: 0.25 },
  ];
  expect(computePassProbability(topics)).toBe(0.75);
});
