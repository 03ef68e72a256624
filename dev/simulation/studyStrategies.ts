import { drawExamQuestions } from '../../domain/drawExamQuestions';
import type { QuestionIndex } from '../../domain/questionIndex';
import type { QuestionStat } from '../../domain/questionStat';
import { pickRandomItem, shuffleItems, type RandomSource } from '../../domain/random';
import { selectTargetedQuestions } from '../../domain/readiness/selectTargetedQuestions';
import { TARGETED_SESSION_SIZE } from '../../domain/studySelection';

/** Returns the question ids of the next session. */
type SessionSelector = (stats: Map<string, QuestionStat>, now: number) => string[];

export type StudyStrategy = (index: QuestionIndex, random: RandomSource) => SessionSelector;

export function createTargetedSelector(index: QuestionIndex, random: RandomSource): SessionSelector {
  return (stats, now) =>
    selectTargetedQuestions(index, [...stats.values()], { count: TARGETED_SESSION_SIZE, now, random });
}

/** Quizzes of the same size as the targeted one, drawn uniformly from the whole list. */
export function createRandomSelector(index: QuestionIndex, random: RandomSource): SessionSelector {
  const questions = index.flatMap((topic) => topic.questions);
  return () => {
    const questionIds = new Set<string>();
    while (questionIds.size < Math.min(TARGETED_SESSION_SIZE, questions.length)) {
      const question = pickRandomItem(questions, random);
      if (question) questionIds.add(question.id);
    }
    return [...questionIds];
  };
}

/** Each mock exam is followed by one session of all the questions that are in review. */
export function createExamReviewSelector(index: QuestionIndex, random: RandomSource): SessionSelector {
  let lastExamQuestionIds: string[] = [];
  let isReviewDue = false;
  return (stats) => {
    const reviewStats = isReviewDue ? [...stats.values()].filter(({ inReview }) => inReview) : [];
    if (reviewStats.length > 0) {
      isReviewDue = false;
      return shuffleItems(reviewStats, random).map(({ questionId }) => questionId);
    }
    isReviewDue = true;
    lastExamQuestionIds = drawExamQuestions(index, new Set(lastExamQuestionIds), random);
    return lastExamQuestionIds;
  };
}
