import { getPassPercent, getReadinessLevel } from '../../domain/readinessLevel';

test('the pass percentage rounds down', () => {
  expect(getPassPercent(0.899)).toBe(89);
});

test('the pass percentage never reaches 100', () => {
  expect(getPassPercent(1)).toBe(99);
});

test.each([
  [0, 9.5, 'low'],
  [0.005, 9.4, 'basic'],
  [0.08, 6.5, 'basic'],
  [0.09, 6.4, 'medium'],
  [0.649, 3, 'medium'],
  [0.65, 3, 'high'],
  [0.899, 1.8, 'high'],
  [0.9, 1.8, 'ready'],
])('probability %d with %d expected errors has level %s', (probability, expectedErrorCount, expected) => {
  expect(getReadinessLevel({ probability, expectedErrorCount }, [true, false, true, false, true])).toBe(
    expected,
  );
});

test.each([
  ['no exam', []],
  ['two passed exams', [true, true]],
  ['a third passed exam before the last five', [true, true, false, false, false, true]],
])('a high estimate with %s requires an exam', (_name, verdicts) => {
  expect(getReadinessLevel({ probability: 0.99, expectedErrorCount: 0.5 }, verdicts)).toBe('examRequired');
});
