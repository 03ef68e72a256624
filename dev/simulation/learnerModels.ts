/**
 * The simulated learners. Add a model if one is missing, but never change one to improve a result.
 */
import type { RandomSource } from '../../domain/random';

/** A learner's memory of one rule. `statementIndex` is an index into the rule's statements. */
export interface RuleMemory {
  getErrorProbability(statementIndex: number, day: number): number;
  applyFeedback(statementIndex: number, isCorrect: boolean, day: number): void;
}

export interface RuleParameters {
  statementCount: number;
  isInitiallyKnown: boolean;
  /** The probability of an error on a known rule. */
  slipProbability: number;
  /** The probability that the feedback on a wrong answer teaches the rule. */
  learningRate: number;
  /** The error probability of the constant model, and of the plateau model's known rules. */
  constantErrorProbability: number;
  /** Whether the rule is in one of the GUESSED_TOPIC_COUNT topics that the uneven model guesses. */
  isInGuessedTopic: boolean;
}

export interface LearnerModel {
  name: string;
  /** It may stop improving before it is ready, so it studies for a fixed number of answers. */
  hasPlateau?: true;
  /** It leaves exam questions blank, with the learner's `blankProbability`. */
  leavesBlanks?: true;
  createRuleMemory(parameters: RuleParameters, random: RandomSource): RuleMemory;
}

export type Range = readonly [min: number, max: number];

/** Each learner draws these uniformly. A topic's known share is the learner's plus an offset. */
export const POPULATION_RANGES = {
  initiallyKnownShare: [0.2, 0.6],
  topicOffset: [-0.2, 0.2],
  slipProbability: [0.01, 0.04],
  learningRate: [0.3, 0.7],
  constantErrorProbability: [0.03, 0.17],
  blankProbability: [0.02, 0.1],
} as const satisfies Record<string, Range>;

export const GUESSED_TOPIC_COUNT = 5;
const UNEVEN_SLIP_PROBABILITY = 0.03;

const GUESS_ERROR_PROBABILITY = 0.5;
/** Feedback on a correct answer is read less carefully. */
const CORRECT_ANSWER_FEEDBACK_WEIGHT = 0.5;

const STATEMENT_MEMORIZATION_RATE = 0.9;
const STATEMENT_TO_RULE_TRANSFER = 0.15;

const INITIAL_HALF_LIFE_DAYS = 20;
const HALF_LIFE_GROWTH_FACTOR = 2;

const KNOWN_RULE_LOG_ODDS = 3;
const MAX_LOG_ODDS_GAIN = 3;
const STATEMENT_DIFFICULTY_RANGE: Range = [-1.5, 1.5];

export function drawUniform([min, max]: Range, random: RandomSource): number {
  return min + (max - min) * random();
}

function getFeedbackWeight(isCorrect: boolean): number {
  return isCorrect ? CORRECT_ANSWER_FEEDBACK_WEIGHT : 1;
}

/** Learns a whole rule at once and retains it. */
function createRuleBasedMemory(parameters: RuleParameters, random: RandomSource): RuleMemory {
  let isKnown = parameters.isInitiallyKnown;
  return {
    getErrorProbability: () => (isKnown ? parameters.slipProbability : GUESS_ERROR_PROBABILITY),
    applyFeedback(_statementIndex, isCorrect): void {
      isKnown ||= random() < parameters.learningRate * getFeedbackWeight(isCorrect);
    },
  };
}

/** Memorizes the statements that it answers, and rarely generalizes to their rule. */
function createStatementBasedMemory(parameters: RuleParameters, random: RandomSource): RuleMemory {
  const learningRate = parameters.learningRate * STATEMENT_TO_RULE_TRANSFER;
  const ruleMemory = createRuleBasedMemory({ ...parameters, learningRate }, random);
  const memorizedFlags = new Array<boolean>(parameters.statementCount).fill(false);
  return {
    getErrorProbability: (statementIndex, day) =>
      memorizedFlags[statementIndex]
        ? parameters.slipProbability
        : ruleMemory.getErrorProbability(statementIndex, day),
    applyFeedback(statementIndex, isCorrect, day): void {
      memorizedFlags[statementIndex] ||=
        random() < STATEMENT_MEMORIZATION_RATE * getFeedbackWeight(isCorrect);
      ruleMemory.applyFeedback(statementIndex, isCorrect, day);
    },
  };
}

/** Learns by rule, but recall of a learned rule decays. Practice on a later day slows the decay. */
function createForgettingMemory(parameters: RuleParameters, random: RandomSource): RuleMemory {
  if (parameters.isInitiallyKnown) return createRuleBasedMemory(parameters, random);

  let refreshDay: number | null = null;
  let halfLifeDays = INITIAL_HALF_LIFE_DAYS;
  const getRecall = (day: number): number =>
    refreshDay === null ? 0 : 0.5 ** ((day - refreshDay) / halfLifeDays);
  return {
    getErrorProbability: (_statementIndex, day) =>
      GUESS_ERROR_PROBABILITY - getRecall(day) * (GUESS_ERROR_PROBABILITY - parameters.slipProbability),
    applyFeedback(_statementIndex, isCorrect, day): void {
      const isRecalled = random() < getRecall(day);
      const isLearned = random() < parameters.learningRate * getFeedbackWeight(isCorrect);
      if (!isRecalled && !isLearned) return;
      if (refreshDay !== null && day > refreshDay) halfLifeDays *= HALF_LIFE_GROWTH_FACTOR;
      refreshDay = day;
    },
  };
}

/** Has no known or unknown state: skill grows with each answer, and statements differ in difficulty. */
function createGradualMemory(parameters: RuleParameters, random: RandomSource): RuleMemory {
  let skillLogOdds = parameters.isInitiallyKnown ? KNOWN_RULE_LOG_ODDS : 0;
  const difficulties = Array.from({ length: parameters.statementCount }, () =>
    drawUniform(STATEMENT_DIFFICULTY_RANGE, random),
  );
  return {
    getErrorProbability: (statementIndex) =>
      1 -
      (1 - parameters.slipProbability) / (1 + Math.exp((difficulties[statementIndex] ?? 0) - skillLogOdds)),
    applyFeedback(_statementIndex, isCorrect): void {
      skillLogOdds += MAX_LOG_ODDS_GAIN * parameters.learningRate * getFeedbackWeight(isCorrect);
    },
  };
}

function createStaticMemory(errorProbability: number): RuleMemory {
  return { getErrorProbability: () => errorProbability, applyFeedback: () => {} };
}

export const RULE_MODEL: LearnerModel = { name: 'rule', createRuleMemory: createRuleBasedMemory };

export const LEARNER_MODELS: LearnerModel[] = [
  RULE_MODEL,
  { name: 'statement', createRuleMemory: createStatementBasedMemory },
  { name: 'forgetting', createRuleMemory: createForgettingMemory },
  { name: 'gradual', createRuleMemory: createGradualMemory },
  { name: 'blanks', leavesBlanks: true, createRuleMemory: createRuleBasedMemory },
  {
    name: 'plateau',
    hasPlateau: true,
    createRuleMemory: (parameters, random) =>
      createRuleBasedMemory({ ...parameters, slipProbability: parameters.constantErrorProbability }, random),
  },
  {
    name: 'constant',
    hasPlateau: true,
    createRuleMemory: ({ constantErrorProbability }) => createStaticMemory(constantErrorProbability),
  },
  {
    name: 'uneven',
    hasPlateau: true,
    createRuleMemory: ({ isInGuessedTopic }) =>
      createStaticMemory(isInGuessedTopic ? GUESS_ERROR_PROBABILITY : UNEVEN_SLIP_PROBABILITY),
  },
];
