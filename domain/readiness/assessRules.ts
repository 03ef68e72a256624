import { sumBy } from '../collections';
import { getUnlearnedProbability, inferUnknownProbability, type LearnerProfile } from './knowledgeTracing';
import type { RuleHistory, TopicHistory } from './ruleHistory';

export interface RuleAssessment {
  history: RuleHistory;
  /** The probability that a random question of the topic belongs to this rule and has to be guessed. */
  guessProbability: number;
  /** For each of the history's observations, the probability of a guess given the earlier ones. */
  predictedGuessProbabilities: number[];
}

export const DAY_MS = 86_400_000;
/** The learner's overall level counts as this many rules of a topic, so that one error does not define it. */
const TOPIC_PRIOR_RULE_COUNT = 5;
/** Half of what one observation taught or proved is lost in this time. Each further one doubles it. */
const RETENTION_HALF_LIFE_MS = 90 * DAY_MS;
/** Memorizing is much easier than learning a rule, but a learner who learns nothing is credited with neither. */
const MEMORIZATION_TO_LEARNING_RATIO = 15;

/** Returns the share of a topic's rules that are unknown before practice, from each rule's first answer. */
function estimateTopicUnknownShare(rules: RuleHistory[], profile: LearnerProfile): number {
  const firstObservations = rules.flatMap(({ observations }) => observations[0] ?? []);
  const unknownRuleCount = sumBy(firstObservations, ({ hasError }) =>
    inferUnknownProbability(profile.unknownShare, hasError, 1, profile),
  );
  return (
    (unknownRuleCount + TOPIC_PRIOR_RULE_COUNT * profile.unknownShare) /
    (firstObservations.length + TOPIC_PRIOR_RULE_COUNT)
  );
}

function getForgottenShare({ observations }: RuleHistory, now: number): number {
  // The difference is negative if the device clock jumped back.
  const elapsedMs = Math.max(now - (observations.at(-1)?.answeredAt ?? now), 0);
  const halfLifeMs = RETENTION_HALF_LIFE_MS * 2 ** (observations.length - 1);
  return 1 - 0.5 ** (elapsedMs / halfLifeMs);
}

/**
 * Returns the probability that the feedback on an error teaches the statement without its rule.
 * It is at most the probability that the feedback does not teach the rule.
 */
function getMemorizationRate({ learningRate }: LearnerProfile): number {
  return Math.min(MEMORIZATION_TO_LEARNING_RATIO * learningRate, 1 - learningRate);
}

/** Returns the expected number of the rule's statements that the learner has not memorized. */
function countUnmemorizedStatements({ questions, stats }: RuleHistory, memorizationRate: number): number {
  const factorPerError = getUnlearnedProbability(memorizationRate, true);
  const factorPerCorrectAnswer = getUnlearnedProbability(memorizationRate, false);
  let count = questions.length - stats.length;
  for (const { timesAnswered, timesWrong } of stats) {
    // Errors count once: a further error shows that the previous one did not teach the statement.
    count += (timesWrong > 0 ? factorPerError : 1) * factorPerCorrectAnswer ** (timesAnswered - timesWrong);
  }
  return count;
}

export function assessRules(
  { topic, rules }: TopicHistory,
  profile: LearnerProfile,
  now: number,
): RuleAssessment[] {
  const unknownShare = estimateTopicUnknownShare(rules, profile);
  const memorizationRate = getMemorizationRate(profile);

  return rules.map((history) => {
    const predictedGuessProbabilities: number[] = [];
    let unknownProbability = unknownShare;
    for (const { hasError, retestOf } of history.observations) {
      const unmemorizedProbability = retestOf
        ? getUnlearnedProbability(memorizationRate, retestOf.hasError)
        : 1;
      predictedGuessProbabilities.push(unknownProbability * unmemorizedProbability);
      unknownProbability =
        inferUnknownProbability(unknownProbability, hasError, unmemorizedProbability, profile) *
        getUnlearnedProbability(profile.learningRate, hasError);
    }

    const guessedCount = unknownProbability * countUnmemorizedStatements(history, memorizationRate);
    const initialGuessedCount = unknownShare * history.questions.length;
    const forgottenCount = Math.max(initialGuessedCount - guessedCount, 0) * getForgottenShare(history, now);
    const guessProbability = (guessedCount + forgottenCount) / topic.questions.length;
    return { history, guessProbability, predictedGuessProbabilities };
  });
}
