import { groupBy } from './collections';
import { shuffleItems, type RandomSource } from './random';
import type { SessionOrder } from './session';

const FIXED_SESSION_SIZES = [10, 20, 30, 40] as const;

export type SessionSize = (typeof FIXED_SESSION_SIZES)[number] | 'all';

export const DEFAULT_SESSION_SIZE: SessionSize = 20;
export const TARGETED_SESSION_SIZE = 20;
export const MAX_RETEST_SESSION_SIZE = 20;

export interface StudyCandidate {
  questionId: string;
  statementId: string;
  isSeen: boolean;
}

/** Sizes at or above `availableCount` are merged into 'all'. */
export function getSessionSizeOptions(availableCount: number): SessionSize[] {
  return [...FIXED_SESSION_SIZES.filter((size) => size < availableCount), 'all'];
}

export function countSessionQuestions(size: SessionSize, availableCount: number): number {
  return size === 'all' ? availableCount : Math.min(size, availableCount);
}

function removeDuplicateStatements(candidates: StudyCandidate[]): StudyCandidate[] {
  return [...groupBy(candidates, ({ statementId }) => statementId).values()].flatMap((copies) =>
    copies.slice(0, 1),
  );
}

/** Size 'all' selects every candidate. A fixed size selects at most one copy of a statement. */
export function selectStudyQuestions(
  candidates: StudyCandidate[],
  { size, order }: { size: SessionSize; order: SessionOrder },
  random: RandomSource,
): string[] {
  const shuffled = shuffleItems(candidates, random);
  const ordered =
    order === 'unseen'
      ? [...shuffled.filter(({ isSeen }) => !isSeen), ...shuffled.filter(({ isSeen }) => isSeen)]
      : shuffled;
  const selected = size === 'all' ? ordered : removeDuplicateStatements(ordered).slice(0, size);
  return selected.map(({ questionId }) => questionId);
}
