import { inArray } from 'drizzle-orm/sql';

import { upsertRows } from './bulkRows';
import type { Executor } from './createDatabase';
import { questionStats } from './progressSchema';
import type { QuestionStat } from '../../domain/questionStat';

/** A question that was never answered has no row. */
export function selectQuestionStats(executor: Executor, questionIds: string[]): Promise<QuestionStat[]> {
  return executor.select().from(questionStats).where(inArray(questionStats.questionId, questionIds));
}

export function upsertQuestionStats(executor: Executor, stats: QuestionStat[]): Promise<void> {
  return upsertRows(executor, questionStats, stats);
}
