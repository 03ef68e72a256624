import { desc, eq, inArray, sql } from 'drizzle-orm/sql';
import { getTableColumns } from 'drizzle-orm/utils';

import { figures, questionGroups, questions, topics } from './contentSchema';
import type { Executor } from './createDatabase';
import { questionFigureColumns } from './figureRepository';
import type { RuleSummary } from '../../domain/content';

/** The figure that most of a group's questions have; null if most have none. */
const mainFigureId = sql`(
  select figure_id from ${questions} where group_id = ${questionGroups.id}
  group by figure_id order by count(*) desc, min(id) limit 1
)`;

export function selectRuleSummaries(executor: Executor, groupIds: string[]): Promise<RuleSummary[]> {
  return executor
    .select({ ...getTableColumns(questionGroups), topicTitle: topics.title, figure: questionFigureColumns })
    .from(questionGroups)
    .innerJoin(topics, eq(topics.id, questionGroups.topicId))
    .leftJoin(figures, eq(figures.id, mainFigureId))
    .where(inArray(questionGroups.id, groupIds));
}

/** Returns the ids of a rule's distinct statements, the true ones first. */
export async function selectRuleQuestionIds(executor: Executor, groupId: string): Promise<string[]> {
  const rows = await executor
    .select({ id: sql<string>`min(${questions.id})` })
    .from(questions)
    .where(eq(questions.groupId, groupId))
    .groupBy(sql`coalesce(${questions.duplicateOfId}, ${questions.id})`)
    .orderBy(desc(questions.answer), questions.id);
  return rows.map(({ id }) => id);
}
