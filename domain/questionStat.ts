export interface QuestionStat {
  questionId: string;
  timesAnswered: number;
  timesWrong: number;
  /** The answer that the learner last gave (Vero or Falso), not whether it was correct. */
  lastAnswer: boolean | null;
  lastAnsweredAt: number | null;
  inReview: boolean;
  reviewStreak: number;
  firstAnswer: boolean | null;
  firstAnsweredAt: number | null;
  /** A retest is a repetition outside review, at least MIN_RETEST_INTERVAL_MS after the previous answer. */
  lastRetestAnswer: boolean | null;
  lastRetestedAt: number | null;
}

export interface GradedAnswer {
  questionId: string;
  givenAnswer: boolean;
  isCorrect: boolean;
  answeredAt: number;
}

/** Consecutive correct answers that take a question out of review. */
export const REVIEW_EXIT_STREAK = 2;
/** An earlier repetition measures only the recall of the feedback. */
export const MIN_RETEST_INTERVAL_MS = 3_600_000;

function isRetest({ inReview, lastAnsweredAt }: QuestionStat, answeredAt: number): boolean {
  return !inReview && lastAnsweredAt !== null && answeredAt - lastAnsweredAt >= MIN_RETEST_INTERVAL_MS;
}

/** Returns the statistics after `answer`. `previous` is null or undefined for a question never answered. */
export function applyAnswer(previous: QuestionStat | null | undefined, answer: GradedAnswer): QuestionStat {
  const retest = previous && isRetest(previous, answer.answeredAt) ? answer : null;
  const stat: QuestionStat = {
    questionId: answer.questionId,
    timesAnswered: (previous?.timesAnswered ?? 0) + 1,
    timesWrong: previous?.timesWrong ?? 0,
    lastAnswer: answer.givenAnswer,
    lastAnsweredAt: answer.answeredAt,
    inReview: previous?.inReview ?? false,
    reviewStreak: previous?.reviewStreak ?? 0,
    firstAnswer: previous?.firstAnswer ?? answer.givenAnswer,
    firstAnsweredAt: previous?.firstAnsweredAt ?? answer.answeredAt,
    lastRetestAnswer: retest?.givenAnswer ?? previous?.lastRetestAnswer ?? null,
    lastRetestedAt: retest?.answeredAt ?? previous?.lastRetestedAt ?? null,
  };
  if (!answer.isCorrect) return { ...stat, timesWrong: stat.timesWrong + 1, inReview: true, reviewStreak: 0 };
  if (!stat.inReview) return stat;

  const reviewStreak = stat.reviewStreak + 1;
  return { ...stat, reviewStreak, inReview: reviewStreak < REVIEW_EXIT_STREAK };
}
