import * as fc from 'fast-check';

import {
  getElapsedMs,
  getExamMinutes,
  getRemainingMs,
  isExpired,
  isExtendedExam,
} from '../../domain/examTime';

const DURATION_MS = 1_200_000;
const exam = { startedAt: 5_000_000, deadlineAt: 5_000_000 + DURATION_MS };

test.each([
  [false, 20],
  [true, 40],
])('hasExtraTime = %s gives %i minutes', (hasExtraTime, expected) => {
  expect(getExamMinutes(hasExtraTime)).toBe(expected);
});

test('during the exam, the remaining time is deadlineAt minus the current time', () => {
  const property = fc.property(fc.integer({ min: exam.startedAt, max: exam.deadlineAt }), (now) => {
    expect(getRemainingMs(exam, now)).toBe(exam.deadlineAt - now);
  });
  fc.assert(property, { seed: 1 });
});

test('a time before startedAt is clamped to the start', () => {
  const property = fc.property(fc.integer({ max: exam.startedAt }), (now) => {
    expect([getElapsedMs(exam, now), getRemainingMs(exam, now)]).toEqual([0, DURATION_MS]);
  });
  fc.assert(property, { seed: 1 });
});

test('a time after deadlineAt is clamped to the deadline', () => {
  const property = fc.property(fc.integer({ min: exam.deadlineAt }), (now) => {
    expect([getElapsedMs(exam, now), getRemainingMs(exam, now)]).toEqual([DURATION_MS, 0]);
  });
  fc.assert(property, { seed: 1 });
});

test('an exam expires exactly at deadlineAt', () => {
  expect(isExpired(exam, exam.deadlineAt - 1)).toBe(false);
  expect(isExpired(exam, exam.deadlineAt)).toBe(true);
});

test('only an exam longer than 20 minutes is extended', () => {
  expect(isExtendedExam(exam)).toBe(false);
  expect(isExtendedExam({ startedAt: 0, deadlineAt: 2 * DURATION_MS })).toBe(true);
});

test('a session without a deadline is rejected', () => {
  expect(() => getRemainingMs({ startedAt: 0, deadlineAt: null }, 0)).toThrow('deadlineAt is null');
});
