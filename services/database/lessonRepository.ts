import { eq, sql } from 'drizzle-orm/sql';
import { getTableColumns } from 'drizzle-orm/utils';

import { figures, guides, lessonSections, topics } from './contentSchema';
import type { Executor } from './createDatabase';
import type { Guide, LessonSection, Topic, TopicSummary } from '../../domain/content';
import type { StepOutline } from '../../domain/course';

const { body: _body, ...outlineColumns } = getTableColumns(lessonSections);

/** Needs a join with the topic's thumbnail figure. */
export const topicSummaryColumns = {
  id: topics.id,
  number: topics.number,
  title: topics.title,
  thumbnailAssetName: figures.assetName,
};

export async function selectTopic(
  executor: Executor,
  topicId: string,
): Promise<Pick<Topic, 'title' | 'keyPoints'>> {
  const [topic] = await executor
    .select({ title: topics.title, keyPoints: topics.keyPoints })
    .from(topics)
    .where(eq(topics.id, topicId));
  if (!topic) throw new Error(`No topic has id ${topicId}.`);
  return topic;
}

export function selectTopicSummaries(executor: Executor): Promise<TopicSummary[]> {
  return executor
    .select(topicSummaryColumns)
    .from(topics)
    .innerJoin(figures, eq(figures.id, topics.thumbnailFigureId))
    .orderBy(topics.number);
}

/** Returns the key points by topic id. */
export async function selectKeyPoints(executor: Executor): Promise<Map<string, string>> {
  const rows = await executor.select({ id: topics.id, keyPoints: topics.keyPoints }).from(topics);
  return new Map(rows.map(({ id, keyPoints }) => [id, keyPoints]));
}

export function selectTopicSections(executor: Executor, topicId: string): Promise<LessonSection[]> {
  return executor
    .select()
    .from(lessonSections)
    .where(eq(lessonSections.topicId, topicId))
    .orderBy(sql`rowid`);
}

/** Returns the outline of `sectionId`, or of every step in course order. */
export function selectStepOutlines(executor: Executor, sectionId?: string): Promise<StepOutline[]> {
  return executor
    .select(outlineColumns)
    .from(lessonSections)
    .where(sectionId ? eq(lessonSections.id, sectionId) : undefined)
    .orderBy(sql`rowid`);
}

export function selectGuides(executor: Executor): Promise<Guide[]> {
  return executor
    .select()
    .from(guides)
    .orderBy(sql`rowid`);
}
