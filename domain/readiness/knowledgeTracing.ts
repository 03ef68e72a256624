/** Bayesian knowledge tracing: a rule is known or unknown, and each answer updates the probability of that. */

export interface LearnerProfile {
  /** The share of rules that are unknown before any practice. */
  unknownShare: number;
  /** The probability that the feedback on an error teaches the rule. */
  learningRate: number;
  /** The probability of an error on a known rule or a memorized statement. */
  slipProbability: number;
}

/** A statement is true or false, so half the guesses are wrong. */
const GUESS_ERROR_PROBABILITY = 0.5;
/** A correct guess teaches less than an error: its explanation is often skipped. */
const CORRECT_ANSWER_LEARNING_WEIGHT = 0.5;

export function getErrorProbability(guessProbability: number, { slipProbability }: LearnerProfile): number {
  return guessProbability * GUESS_ERROR_PROBABILITY + (1 - guessProbability) * slipProbability;
}

/**
 * Returns the probability that the rule was unknown when the answer was given (Bayes' rule).
 * `unmemorizedProbability` is 1 for the first answer to a statement.
 */
export function inferUnknownProbability(
  prior: number,
  hasError: boolean,
  unmemorizedProbability: number,
  profile: LearnerProfile,
): number {
  const errorProbabilityIfUnknown = getErrorProbability(unmemorizedProbability, profile);
  const errorProbability = prior * errorProbabilityIfUnknown + (1 - prior) * profile.slipProbability;
  return hasError
    ? (prior * errorProbabilityIfUnknown) / errorProbability
    : (prior * (1 - errorProbabilityIfUnknown)) / (1 - errorProbability);
}

/** Returns the probability that the feedback on an answer teaches nothing, where that on an error teaches at `rate`. */
export function getUnlearnedProbability(rate: number, hasError: boolean): number {
  return 1 - (hasError ? rate : rate * CORRECT_ANSWER_LEARNING_WEIGHT);
}
