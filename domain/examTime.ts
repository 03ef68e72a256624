import { clampNumber } from './math';
import type { Session } from './session';

export const MINUTE_MS = 60_000;
export const STANDARD_EXAM_MINUTES = 20;
/** The time allowed to candidates with a certified learning disorder (DSA). */
export const EXTENDED_EXAM_MINUTES = 40;

type ExamTimes = Pick<Session, 'startedAt' | 'deadlineAt'>;

export function getExamMinutes(hasExtraTime: boolean): number {
  return hasExtraTime ? EXTENDED_EXAM_MINUTES : STANDARD_EXAM_MINUTES;
}

function getDurationMs({ startedAt, deadlineAt }: ExamTimes): number {
  if (deadlineAt === null) throw new Error('Expected an exam, found a session whose deadlineAt is null.');
  return deadlineAt - startedAt;
}

/** Returns the time used at `now`, clamped to the exam's duration because the device clock can jump. */
export function getElapsedMs(exam: ExamTimes, now: number): number {
  return clampNumber(now - exam.startedAt, 0, getDurationMs(exam));
}

export function getRemainingMs(exam: ExamTimes, now: number): number {
  return getDurationMs(exam) - getElapsedMs(exam, now);
}

export function isExpired(exam: ExamTimes, now: number): boolean {
  return getRemainingMs(exam, now) === 0;
}

export function isExtendedExam(exam: ExamTimes): boolean {
  return getDurationMs(exam) > STANDARD_EXAM_MINUTES * MINUTE_MS;
}
