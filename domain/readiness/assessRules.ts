import { sumBy } from '../collections';
import {
  applyLearning,
  getErrorProbability,
  inferUnknownProbability,
  type LearnerProfile,
} from './knowledgeTracing';
import type { RuleHistory, TopicHistory } from './ruleHistory';

export interface RuleAssessment {
  history: RuleHistory;
  /** The probability that a random question of the topic belongs to this rule and has to be guessed. */
  guessProbability: number;
  /** For each of the history's observations, the error probability given the earlier ones. */
  predictedErrorProbabilities: number[];
}

export const DAY_MS = 86_400_000;
/** The learner's overall level counts as this many rules of a topic, so that one error does not define it. */
const TOPIC_PRIOR_RULE_COUNT = 5;
/** Half of what one statement taught or proved is lost in this time. Each further statement doubles it. */
const RETENTION_HALF_LIFE_MS = 90 * DAY_MS;

/** Returns the share of a topic's rules that are unknown before practice, from each rule's first answer. */
function estimateTopicUnknownShare(rules: RuleHistory[], profile: LearnerProfile): number {
  const firstObservations = rules.flatMap(({ observations }) => observations[0] ?? []);
  const unknownRuleCount = sumBy(firstObservations, ({ hasError }) =>
    inferUnknownProbability(profile.unknownShare, hasError),
  );
  return (
    (unknownRuleCount + TOPIC_PRIOR_RULE_COUNT * profile.unknownShare) /
    (firstObservations.length + TOPIC_PRIOR_RULE_COUNT)
  );
}

function getForgottenShare({ observations, lastAnsweredAt }: RuleHistory, now: number): number {
  // `now` precedes `lastAnsweredAt` if the device clock jumped back.
  if (lastAnsweredAt === null || now <= lastAnsweredAt) return 0;
  const halfLifeMs = RETENTION_HALF_LIFE_MS * 2 ** (observations.length - 1);
  return 1 - 0.5 ** ((now - lastAnsweredAt) / halfLifeMs);
}

export function assessRules(
  { topic, rules }: TopicHistory,
  profile: LearnerProfile,
  now: number,
): RuleAssessment[] {
  const unknownShare = estimateTopicUnknownShare(rules, profile);

  return rules.map((history) => {
    const predictedErrorProbabilities: number[] = [];
    let unknownProbability = unknownShare;
    let unmemorizedCount = history.unseenQuestions.length;
    for (const { hasError, isLastAnswerCorrect, timesAnswered } of history.observations) {
      predictedErrorProbabilities.push(getErrorProbability(unknownProbability));
      unknownProbability = applyLearning(
        inferUnknownProbability(unknownProbability, hasError),
        hasError,
        profile,
      );
      // Repetitions are no evidence about the rule. Together they count as one more reading of it.
      if (timesAnswered > 1) unknownProbability = applyLearning(unknownProbability, false, profile);
      // An error shows that the answers before it did not memorize the statement.
      unmemorizedCount += (1 - profile.memorizationRate) ** (isLastAnswerCorrect ? timesAnswered : 1);
    }

    const guessedCount = unknownProbability * unmemorizedCount;
    const initialGuessedCount = unknownShare * (history.unseenQuestions.length + history.observations.length);
    const forgottenCount = Math.max(initialGuessedCount - guessedCount, 0) * getForgottenShare(history, now);
    const guessProbability = (guessedCount + forgottenCount) / topic.questions.length;
    return { history, guessProbability, predictedErrorProbabilities };
  });
}
