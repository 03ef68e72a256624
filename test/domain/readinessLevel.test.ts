import { getPassPercent, getReadinessLevel } from '../../domain/readinessLevel';

test('the pass percentage rounds down', () => {
  expect(getPassPercent(0.899)).toBe(89);
});

test('the pass percentage never reaches 100', () => {
  expect(getPassPercent(1)).toBe(99);
});

test.each([
  [0.349, 'low'],
  [0.35, 'medium'],
  [0.649, 'medium'],
  [0.65, 'high'],
  [0.899, 'high'],
  [0.9, 'ready'],
])('probability %d has level %s', (probability, expected) => {
  expect(getReadinessLevel(probability)).toBe(expected);
});
