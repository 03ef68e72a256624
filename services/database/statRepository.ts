import { count, eq, inArray, sql } from 'drizzle-orm/sql';

import { aggregateTuples, upsertRows } from './bulkRows';
import { figures, questions, topics } from './contentSchema';
import type { Executor } from './createDatabase';
import { questionStats, savedQuestions, sessionItems, sessions } from './progressSchema';
import type { QuestionStat } from '../../domain/questionStat';
import type { TopicProgress } from '../../domain/topicProgress';

type StatTuple = [
  questionId: string,
  timesAnswered: number,
  timesWrong: number,
  lastAnswer: number | null,
  lastAnsweredAt: number | null,
  inReview: number,
  reviewStreak: number,
  firstAnswer: number | null,
  firstAnsweredAt: number | null,
  lastRetestAnswer: number | null,
  lastRetestedAt: number | null,
];

function parseAnswer(value: number | null): boolean | null {
  return value === null ? null : value === 1;
}

/** Returns the stored statistics of `questionIds`, or of every answered question. */
export async function selectQuestionStats(
  executor: Executor,
  questionIds?: string[],
): Promise<QuestionStat[]> {
  const rows = await executor
    .select({
      tuples: aggregateTuples<StatTuple>(
        questionStats.questionId,
        questionStats.timesAnswered,
        questionStats.timesWrong,
        questionStats.lastAnswer,
        questionStats.lastAnsweredAt,
        questionStats.inReview,
        questionStats.reviewStreak,
        questionStats.firstAnswer,
        questionStats.firstAnsweredAt,
        questionStats.lastRetestAnswer,
        questionStats.lastRetestedAt,
      ),
    })
    .from(questionStats)
    .where(questionIds && inArray(questionStats.questionId, questionIds));

  return rows.flatMap(({ tuples }) =>
    tuples.map(
      ([
        questionId,
        timesAnswered,
        timesWrong,
        lastAnswer,
        lastAnsweredAt,
        inReview,
        reviewStreak,
        firstAnswer,
        firstAnsweredAt,
        lastRetestAnswer,
        lastRetestedAt,
      ]) => ({
        questionId,
        timesAnswered,
        timesWrong,
        lastAnswer: parseAnswer(lastAnswer),
        lastAnsweredAt,
        inReview: inReview === 1,
        reviewStreak,
        firstAnswer: parseAnswer(firstAnswer),
        firstAnsweredAt,
        lastRetestAnswer: parseAnswer(lastRetestAnswer),
        lastRetestedAt,
      }),
    ),
  );
}

export function upsertQuestionStats(executor: Executor, stats: QuestionStat[]): Promise<void> {
  return upsertRows(executor, questionStats, stats);
}

/** Returns the counts of every topic in topic order. Withdrawn questions are not counted. */
export function selectTopicProgress(executor: Executor): Promise<TopicProgress[]> {
  return executor
    .select({
      id: topics.id,
      number: topics.number,
      title: topics.title,
      thumbnailAssetName: figures.assetName,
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

export async function deleteProgress(executor: Executor): Promise<void> {
  for (const table of [sessionItems, sessions, questionStats, savedQuestions]) await executor.delete(table);
}
