import { sql } from 'drizzle-orm/sql';

import type { Executor } from './createDatabase';
import { sessionItems } from './progressSchema';

/** Counts the graded answers in each interval, from its start to before its end. */
export async function countAnswersByInterval(
  executor: Executor,
  intervals: [start: number, end: number][],
): Promise<number[]> {
  const rows = await executor.all<[number]>(sql`
    select (
      select count(*) from ${sessionItems}
      where is_correct is not null and answered_at >= value ->> 0 and answered_at < value ->> 1
    ) from json_each(${JSON.stringify(intervals)})`);
  return rows.map(([answerCount]) => answerCount);
}
