import { sumBy } from './collections';

export const TARGET_ACCURACY_PERCENT = 90;
const TOPIC_LEVEL_MIN_ANSWER_COUNT = 10;

export interface ProgressCounts {
  questionCount: number;
  seenCount: number;
  answerCount: number;
  wrongCount: number;
  reviewCount: number;
}

export interface TopicProgress extends ProgressCounts {
  id: string;
  number: number;
  title: string;
  thumbnailAssetName: string;
}

export type AnswerCounts = Pick<ProgressCounts, 'answerCount' | 'wrongCount'>;

/** 'undetermined' has too few answers to be weak or strong, whatever its accuracy. */
export type TopicLevel = 'unanswered' | 'undetermined' | 'weak' | 'strong';

/** Returns the accuracy rounded down, so that a weak topic never reads 90%; null without answers. */
export function getAccuracyPercent({ answerCount, wrongCount }: AnswerCounts): number | null {
  return answerCount === 0 ? null : Math.floor((100 * (answerCount - wrongCount)) / answerCount);
}

export function getTopicLevel(counts: AnswerCounts): TopicLevel {
  const accuracyPercent = getAccuracyPercent(counts);
  if (accuracyPercent === null) return 'unanswered';
  if (counts.answerCount < TOPIC_LEVEL_MIN_ANSWER_COUNT) return 'undetermined';
  return accuracyPercent >= TARGET_ACCURACY_PERCENT ? 'strong' : 'weak';
}

/** Returns the topics from weakest to strongest, with the unanswered ones last. */
export function rankTopics<Topic extends AnswerCounts & { number: number }>(topics: Topic[]): Topic[] {
  const getErrorRate = (topic: Topic): number =>
    topic.answerCount === 0 ? -1 : topic.wrongCount / topic.answerCount;
  return [...topics].sort(
    (a, b) => getErrorRate(b) - getErrorRate(a) || b.wrongCount - a.wrongCount || a.number - b.number,
  );
}

export function sumProgress(topics: ProgressCounts[]): ProgressCounts {
  return {
    questionCount: sumBy(topics, (topic) => topic.questionCount),
    seenCount: sumBy(topics, (topic) => topic.seenCount),
    answerCount: sumBy(topics, (topic) => topic.answerCount),
    wrongCount: sumBy(topics, (topic) => topic.wrongCount),
    reviewCount: sumBy(topics, (topic) => topic.reviewCount),
  };
}
