export interface QuestionStat {
  questionId: string;
  timesAnswered: number;
  timesWrong: number;
  /** The answer that the learner last gave (Vero or Falso), not whether it was correct. */
  lastAnswer: boolean | null;
  lastAnsweredAt: number | null;
  inReview: boolean;
  reviewStreak: number;
}

export interface GradedAnswer {
  questionId: string;
  givenAnswer: boolean;
  isCorrect: boolean;
  answeredAt: number;
}

/** Consecutive correct answers that take a question out of review. */
export const REVIEW_EXIT_STREAK = 2;

/** Returns the statistics after `answer`. `previous` is null or undefined for a question never answered. */
export function applyAnswer(previous: QuestionStat | null | undefined, answer: GradedAnswer): QuestionStat {
  const stat: QuestionStat = {
    questionId: answer.questionId,
    timesAnswered: (previous?.timesAnswered ?? 0) + 1,
    timesWrong: previous?.timesWrong ?? 0,
    lastAnswer: answer.givenAnswer,
    lastAnsweredAt: answer.answeredAt,
    inReview: previous?.inReview ?? false,
    reviewStreak: previous?.reviewStreak ?? 0,
  };
  if (!answer.isCorrect) return { ...stat, timesWrong: stat.timesWrong + 1, inReview: true, reviewStreak: 0 };
  if (!stat.inReview) return stat;

  const reviewStreak = stat.reviewStreak + 1;
  return { ...stat, reviewStreak, inReview: reviewStreak < REVIEW_EXIT_STREAK };
}
