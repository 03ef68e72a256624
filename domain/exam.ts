import { MINUTE_MS } from './examTime';
import { createSession, isBlank, isMissed, type SessionItem, type SessionWithItems } from './session';

export const EXAM_QUESTION_COUNT = 30;
export const EXAM_MAX_ERROR_COUNT = 3;
export const READINESS_EXAM_COUNT = 5;

export interface ExamScore {
  gradedItems: SessionItem[];
  errorCount: number;
  passed: boolean;
}

/** A submitted exam, as the history shows it. */
export interface ExamRecord {
  id: string;
  /** Insertion order. */
  sequence: number;
  startedAt: number;
  deadlineAt: number;
  errorCount: number;
  passed: boolean;
}

export interface ExamTotals {
  examCount: number;
  passedCount: number;
}

export function createExam(
  { id, startedAt, durationMinutes }: { id: string; startedAt: number; durationMinutes: number },
  questionIds: string[],
): SessionWithItems {
  const deadlineAt = startedAt + durationMinutes * MINUTE_MS;
  return createSession({ id, mode: 'exam', startedAt, deadlineAt }, questionIds);
}

export function scoreExam(items: SessionItem[], answersByQuestionId: Map<string, boolean>): ExamScore {
  const gradedItems = items.map((item) => ({
    ...item,
    isCorrect: isBlank(item) ? null : item.givenAnswer === answersByQuestionId.get(item.questionId),
  }));
  const errorCount = gradedItems.filter(isMissed).length;
  return { gradedItems, errorCount, passed: errorCount <= EXAM_MAX_ERROR_COUNT };
}

export type ReadinessDot = 'passed' | 'failed' | 'empty';

/** Returns the last five verdicts from oldest to newest, padded with empty dots. */
export function getReadinessDots(verdictsNewestFirst: boolean[]): ReadinessDot[] {
  const dots = verdictsNewestFirst
    .slice(0, READINESS_EXAM_COUNT)
    .reverse()
    .map((passed) => (passed ? 'passed' : 'failed'));
  return Array.from({ length: READINESS_EXAM_COUNT }, (_, index) => dots[index] ?? 'empty');
}
