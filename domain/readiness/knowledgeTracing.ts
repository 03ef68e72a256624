/** Bayesian knowledge tracing: a rule is known or unknown, and each answer updates the probability of that. */

export interface LearnerProfile {
  /** The share of rules that are unknown before any practice. */
  unknownShare: number;
  /** The probability of an error on a known rule. */
  slipProbability: number;
  /** The probability that the feedback on an error teaches the rule. */
  learningRate: number;
  /** The probability that an answer makes the learner remember the statement, without its rule. */
  memorizationRate: number;
}

/** A statement is true or false, so half the guesses are wrong. */
const GUESS_PROBABILITY = 0.5;
/** A correct guess teaches less than an error: its explanation is often skipped. */
const CORRECT_ANSWER_LEARNING_WEIGHT = 0.5;

export function getErrorProbability(unknownProbability: number, { slipProbability }: LearnerProfile): number {
  return slipProbability + unknownProbability * (GUESS_PROBABILITY - slipProbability);
}

export function getOutcomeProbability(
  unknownProbability: number,
  hasError: boolean,
  profile: LearnerProfile,
): number {
  const errorProbability = getErrorProbability(unknownProbability, profile);
  return hasError ? errorProbability : 1 - errorProbability;
}

/** Returns the probability that the rule was unknown when the answer was given (Bayes' rule). */
export function inferUnknownProbability(prior: number, hasError: boolean, profile: LearnerProfile): number {
  return (prior * GUESS_PROBABILITY) / getOutcomeProbability(prior, hasError, profile);
}

/** Returns the probability that the rule is still unknown after an answer and its feedback. */
export function updateUnknownProbability(prior: number, hasError: boolean, profile: LearnerProfile): number {
  const learningProbability = profile.learningRate * (hasError ? 1 : CORRECT_ANSWER_LEARNING_WEIGHT);
  return inferUnknownProbability(prior, hasError, profile) * (1 - learningProbability);
}
