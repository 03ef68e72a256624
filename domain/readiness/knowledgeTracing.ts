/** Bayesian knowledge tracing: a rule is known or unknown, and each answer updates the probability of that. */

export interface LearnerProfile {
  /** The share of rules that are unknown before any practice. */
  unknownShare: number;
  /** The probability that the feedback on an error teaches the rule. */
  learningRate: number;
  /** The probability that an answer makes the learner remember the statement, without its rule. */
  memorizationRate: number;
}

/** A statement is true or false, so half the guesses are wrong. */
const GUESS_PROBABILITY = 0.5;
/** Errors on a known rule, from misreading: fewer than one per exam. */
const SLIP_PROBABILITY = 0.025;
/** A correct guess teaches less than an error: its explanation is often skipped. */
const CORRECT_ANSWER_LEARNING_WEIGHT = 0.5;

export function getOutcomeProbability(unknownProbability: number, hasError: boolean): number {
  const probabilityIfKnown = hasError ? SLIP_PROBABILITY : 1 - SLIP_PROBABILITY;
  return unknownProbability * GUESS_PROBABILITY + (1 - unknownProbability) * probabilityIfKnown;
}

export function getErrorProbability(unknownProbability: number): number {
  return getOutcomeProbability(unknownProbability, true);
}

/** Returns the probability that the rule was unknown when the answer was given (Bayes' rule). */
export function inferUnknownProbability(prior: number, hasError: boolean): number {
  return (prior * GUESS_PROBABILITY) / getOutcomeProbability(prior, hasError);
}

/** Returns the probability that the rule is still unknown after the feedback on an answer. */
export function applyLearning(
  unknownProbability: number,
  hasError: boolean,
  profile: LearnerProfile,
): number {
  return unknownProbability * (1 - profile.learningRate * (hasError ? 1 : CORRECT_ANSWER_LEARNING_WEIGHT));
}
