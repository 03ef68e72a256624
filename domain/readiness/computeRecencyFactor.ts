import { sumBy } from '../collections';
import type { RuleAssessment } from './assessRules';
import { getErrorProbability, type LearnerProfile } from './knowledgeTracing';

interface RecentAnswer {
  answeredAt: number;
  hasError: boolean;
  predictedErrorProbability: number;
  weight: number;
}

/**
 * About 40, 10 and 4 exams. A deviation within `standardErrors` is attributed to chance.
 * The longest window is the most precise, and a shorter one overrides it only after a clear change.
 */
const WINDOWS = [
  { answerCount: 1200, standardErrors: 0.5 },
  { answerCount: 300, standardErrors: 1.5 },
  { answerCount: 120, standardErrors: 1.75 },
];
/** The weight declines to 0 over this share of a window, so that no answer leaves it abruptly. */
const TAPER_SHARE = 0.5;
/** Sampling avoids a sort of all the observations. The interval is prime, so that it does not align with rule sizes. */
const SAMPLING_INTERVAL = 23;
/** The longest window plus a margin for the sampling error. */
const SORTED_OBSERVATION_COUNT = 1400;

/** Returns the time since which there are about `observationCount` observations. */
function estimateWindowStart(rules: RuleAssessment[], observationCount: number): number {
  const sampledTimes: number[] = [];
  let index = 0;
  for (const {
    history: { observations },
  } of rules) {
    for (; index < observations.length; index += SAMPLING_INTERVAL)
      sampledTimes.push(observations[index]?.answeredAt ?? 0);
    index -= observations.length;
  }
  return sampledTimes.sort((a, b) => b - a)[Math.ceil(observationCount / SAMPLING_INTERVAL)] ?? -Infinity;
}

/** Returns the observations of the longest window, newest first. */
function listRecentAnswers(rules: RuleAssessment[], profile: LearnerProfile): RecentAnswer[] {
  const startedAt = estimateWindowStart(rules, SORTED_OBSERVATION_COUNT);
  // A retest represents only the answered share of the list, so repeating a few questions has little weight.
  const retestWeight =
    sumBy(rules, ({ history }) => history.stats.length) /
    sumBy(rules, ({ history }) => history.questions.length);

  const answers: RecentAnswer[] = [];
  for (const { history, predictedGuessProbabilities } of rules) {
    history.observations.forEach(({ answeredAt, hasError, retestOf }, index) => {
      if (answeredAt < startedAt) return;
      const predictedErrorProbability = getErrorProbability(predictedGuessProbabilities[index] ?? 0, profile);
      answers.push({ answeredAt, hasError, predictedErrorProbability, weight: retestOf ? retestWeight : 1 });
    });
  }
  return answers.sort((a, b) => b.answeredAt - a.answeredAt);
}

/** Returns the ratio of observed to predicted errors in the first `answerCount` of `answers`, counted by weight. */
function measureErrorRatio(
  answers: RecentAnswer[],
  answerCount: number,
): { ratio: number; standardError: number } {
  let remainingCount = answerCount;
  let predictedErrorCount = 0;
  let errorCount = 0;
  // Starts at 1, so that a window without errors has a positive standard error.
  let variance = 1;
  for (const { hasError, predictedErrorProbability, weight } of answers) {
    if (remainingCount <= 0) break;
    const taperedWeight = weight * Math.min(remainingCount / (answerCount * TAPER_SHARE), 1);
    remainingCount -= weight;
    predictedErrorCount += taperedWeight * predictedErrorProbability;
    if (!hasError) continue;
    errorCount += taperedWeight;
    variance += taperedWeight ** 2;
  }
  return {
    ratio: errorCount / predictedErrorCount,
    standardError: Math.sqrt(variance) / predictedErrorCount,
  };
}

/**
 * Returns the multiplier that reconciles the predicted error probabilities with the recent answers.
 * It is near 1 unless the learner's level has changed, for example through study outside the app.
 */
export function computeRecencyFactor(rules: RuleAssessment[], profile: LearnerProfile): number {
  const answers = listRecentAnswers(rules, profile);
  let factor = 1;
  for (const { answerCount, standardErrors } of WINDOWS) {
    const { ratio, standardError } = measureErrorRatio(answers, answerCount);
    const deviation = ratio - factor;
    const tolerance = standardErrors * standardError;
    // The correction grows continuously, from 0 at the tolerance to the whole of a large deviation.
    if (Math.abs(deviation) > tolerance) factor += deviation * (1 - (tolerance / deviation) ** 2);
  }
  return factor;
}
