import { count, eq, sql } from 'drizzle-orm/sql';

import { figures, questions, topics } from './contentSchema';
import type { Executor } from './createDatabase';
import { topicSummaryColumns } from './lessonRepository';
import { questionStats } from './progressSchema';
import type { TopicProgress } from '../../domain/topicProgress';

/** Returns the counts of every topic in topic order. Withdrawn questions are not counted. */
export function selectTopicProgress(executor: Executor): Promise<TopicProgress[]> {
  return executor
    .select({
      ...topicSummaryColumns,
      questionCount: topics.questionCount,
      seenCount: count(questionStats.questionId),
      answerCount: sql<number>`total(${questionStats.timesAnswered})`,
      wrongCount: sql<number>`total(${questionStats.timesWrong})`,
      reviewCount: sql<number>`total(${questionStats.inReview})`,
    })
    .from(topics)
    .innerJoin(figures, eq(figures.id, topics.thumbnailFigureId))
    .leftJoin(questions, eq(questions.topicId, topics.id))
    .leftJoin(questionStats, eq(questionStats.questionId, questions.id))
    .groupBy(topics.id)
    .orderBy(topics.number);
}
