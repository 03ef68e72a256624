import type { RuleAssessment } from './assessRules';

/** Answers are recent back to the one that covers this many rules: about four mock exams. */
const RECENT_RULE_COUNT = 100;
/** An error count within this many standard deviations of the prediction is attributed to chance. */
const TOLERANCE_STANDARD_DEVIATIONS = 1.5;

function getTolerance(errorCount: number): number {
  return TOLERANCE_STANDARD_DEVIATIONS * Math.sqrt(errorCount + 1);
}

/**
 * Returns the multiplier that reconciles the predicted error probabilities with the recent answers.
 * It is 1 unless the learner's level has changed, for example through study outside the app.
 */
export function computeRecencyFactor(rules: RuleAssessment[]): number {
  const answerTimes = rules.flatMap(({ history }) => history.lastAnsweredAt ?? []).sort((a, b) => b - a);
  const windowStartedAt = Math.min(...answerTimes.slice(0, RECENT_RULE_COUNT));

  let predictedErrorCount = 0;
  // The time of a corrected error is not stored, so the recent error count is known only as a range.
  let minErrorCount = 0;
  let maxErrorCount = 0;
  for (const { history, predictedErrorProbabilities } of rules) {
    if (history.lastAnsweredAt === null || history.lastAnsweredAt < windowStartedAt) continue;
    history.observations.forEach(({ lastAnsweredAt, isLastAnswerCorrect, hasError }, observationIndex) => {
      if (lastAnsweredAt < windowStartedAt) return;
      predictedErrorCount += predictedErrorProbabilities[observationIndex] ?? 0;
      if (!isLastAnswerCorrect) minErrorCount += 1;
      if (hasError) maxErrorCount += 1;
    });
  }
  if (predictedErrorCount === 0) return 1;

  const lowerBound = minErrorCount - getTolerance(minErrorCount);
  const upperBound = maxErrorCount + getTolerance(maxErrorCount);
  return Math.min(Math.max(predictedErrorCount, lowerBound), upperBound) / predictedErrorCount;
}
