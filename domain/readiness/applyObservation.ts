import { addRuleObservation, type Observation, type RuleEvidence } from './ruleEvidence';
import { addTopicObservation, type TopicEvidence } from './topicEvidence';
import type { SessionMode } from '../session';

/** In the other modes the learner chooses the rules, or has just read them: the answers are only practice. */
const MEASURING_MODES: SessionMode[] = ['exam', 'topic', 'targeted', 'retest'];

export function applyObservation(
  rule: RuleEvidence,
  topic: TopicEvidence,
  item: Observation,
): [RuleEvidence, TopicEvidence] {
  const isMeasured = MEASURING_MODES.includes(item.mode);
  // A repetition tests only the recall of its statement. As practice, only the correction of an error counts.
  const isIgnored = isMeasured
    ? item.mode !== 'exam' && topic.recentStatementIds.includes(item.statementId)
    : rule.statementIds.includes(item.statementId) && (rule.correctStreak > 0 || !item.isCorrect);
  if (isIgnored) return [rule, topic];
  return [addRuleObservation(rule, item), isMeasured ? addTopicObservation(topic, rule, item) : topic];
}
