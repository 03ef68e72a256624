import { getTopicLevel, rankTopics, type AnswerCounts } from './topicProgress';

export interface TopicCounts extends AnswerCounts {
  id: string;
  number: number;
  /** The rules whose state is 'retestPending'. */
  missedRuleCount: number;
}

/** In the order in which topics are listed. */
const RISK_REASONS = ['weakAccuracy', 'missedRules', 'fewAnswers'] as const;

export type RiskReason = (typeof RISK_REASONS)[number];

export interface RiskTopic extends TopicCounts {
  reason: RiskReason;
}

const MAX_RISK_TOPIC_COUNT = 3;

function getRiskReason(topic: TopicCounts): RiskReason | null {
  const level = getTopicLevel(topic);
  if (level === 'weak') return 'weakAccuracy';
  if (topic.missedRuleCount > 0) return 'missedRules';
  return level === 'strong' ? null : 'fewAnswers';
}

/** Returns up to three topics by reason, then as `rankTopics` orders them; for 'fewAnswers', the fewest first. */
export function listRiskTopics(topics: TopicCounts[]): RiskTopic[] {
  if (topics.every(({ answerCount }) => answerCount === 0)) return [];
  const rankedTopics = rankTopics(topics);
  return RISK_REASONS.flatMap((reason) => {
    const matches = rankedTopics.filter((topic) => getRiskReason(topic) === reason);
    if (reason === 'fewAnswers') matches.sort((a, b) => a.answerCount - b.answerCount || a.number - b.number);
    return matches.map((topic) => ({ ...topic, reason }));
  }).slice(0, MAX_RISK_TOPIC_COUNT);
}
