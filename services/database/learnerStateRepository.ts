import { inArray, sql } from 'drizzle-orm/sql';

import { upsertRows } from './bulkRows';
import { questions } from './contentSchema';
import type { Executor } from './createDatabase';
import { learnerStateMeta, ruleRecords, topicEvidence } from './progressSchema';
import type { LearnerState, RuleRecords } from '../../domain/learnerState';

/** Returns the stored records of `groupIds`, or all of them. */
export async function selectRuleRecords(executor: Executor, groupIds?: string[]): Promise<RuleRecords> {
  const rows = await executor
    .select()
    .from(ruleRecords)
    .where(groupIds && inArray(ruleRecords.groupId, groupIds));
  return new Map(rows.map(({ groupId, record }) => [groupId, record]));
}

/** Returns the stored evidence of `topicIds`, or all of it. */
export async function selectTopicEvidence(
  executor: Executor,
  topicIds?: string[],
): Promise<LearnerState['topics']> {
  const rows = await executor
    .select()
    .from(topicEvidence)
    .where(topicIds && inArray(topicEvidence.topicId, topicIds));
  return new Map(rows.map(({ topicId, evidence }) => [topicId, evidence]));
}

export async function upsertLearnerState(executor: Executor, { rules, topics }: LearnerState): Promise<void> {
  const ruleRows = Array.from(rules, ([groupId, record]) => ({ groupId, record }));
  const topicRows = Array.from(topics, ([topicId, evidence]) => ({ topicId, evidence }));
  await upsertRows(executor, ruleRecords, ruleRows);
  await upsertRows(executor, topicEvidence, topicRows);
}

/** The topic, rule and statement of every question as one text: all the content that the state depends on. */
const currentGrouping = sql`(
  select json_group_array(json_array(${questions.id}, ${questions.topicId}, ${questions.groupId}, ${questions.duplicateOfId}))
  from ${questions}
)`;

/** Whether the stored state was derived for the imported questions. */
export async function isLearnerStateCurrent(executor: Executor): Promise<boolean> {
  return (
    (await executor.$count(learnerStateMeta, sql`${learnerStateMeta.grouping} = ${currentGrouping}`)) > 0
  );
}

/** Replaces the stored state with one that was derived for the imported questions. */
export async function replaceLearnerState(executor: Executor, state: LearnerState): Promise<void> {
  for (const table of [ruleRecords, topicEvidence, learnerStateMeta]) await executor.delete(table);
  await upsertLearnerState(executor, state);
  await executor.insert(learnerStateMeta).values({ grouping: currentGrouping });
}
