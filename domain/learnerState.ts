import type { IndexedTopic, QuestionIndex } from './questionIndex';
import { applyObservation } from './readiness/applyObservation';
import { UNSEEN_RULE_EVIDENCE, type Observation, type RuleEvidence } from './readiness/ruleEvidence';
import { UNSEEN_TOPIC_EVIDENCE, type TopicEvidence } from './readiness/topicEvidence';
import type { TopicCounts } from './riskTopics';
import { applyRuleAnswer, UNSEEN_RULE_PROGRESS, type RuleProgress } from './ruleProgress';
import type { RuleProgressMap } from './ruleSummary';

/** The topic, rule and statement that a question has in the current list. */
export interface QuestionGrouping {
  topicId: string;
  groupId: string;
  statementId: string;
  ruleStatementCount: number;
}

/** A study answer, or an item of a submitted exam. */
export type GradedItem = QuestionGrouping & Observation;

export interface RuleRecord {
  progress: RuleProgress;
  evidence: RuleEvidence;
}

/** By group id. A rule without graded items has no entry. */
export type RuleRecords = Map<string, RuleRecord>;

/** The aggregate of the graded items. Its size is bounded by the list, not by the history. */
export interface LearnerState {
  rules: RuleRecords;
  /** By topic id. */
  topics: Map<string, TopicEvidence>;
}

const UNSEEN_RULE_RECORD: RuleRecord = { progress: UNSEEN_RULE_PROGRESS, evidence: UNSEEN_RULE_EVIDENCE };

export function createLearnerState(): LearnerState {
  return { rules: new Map(), topics: new Map() };
}

export function getRuleRecord(records: RuleRecords, groupId: string): RuleRecord {
  return records.get(groupId) ?? UNSEEN_RULE_RECORD;
}

export function getTopicEvidence({ topics }: LearnerState, topicId: string): TopicEvidence {
  return topics.get(topicId) ?? UNSEEN_TOPIC_EVIDENCE;
}

/** Replaces the entries of the item's rule and topic in `state`, and reads no others. */
export function applyGradedItem(state: LearnerState, item: GradedItem): void {
  const { topicId, groupId, isCorrect } = item;
  const { progress, evidence } = getRuleRecord(state.rules, groupId);
  const [ruleEvidence, topicEvidence] = applyObservation(evidence, getTopicEvidence(state, topicId), item);
  state.topics.set(topicId, topicEvidence);
  state.rules.set(groupId, {
    progress: isCorrect === null ? progress : applyRuleAnswer(progress, { ...item, isCorrect }),
    evidence: ruleEvidence,
  });
}

export function mapRuleProgress(index: QuestionIndex, records: RuleRecords): RuleProgressMap {
  const rules = index.flatMap((topic) => topic.rules);
  return new Map(rules.map(({ groupId }) => [groupId, getRuleRecord(records, groupId).progress]));
}

/** `answerCount` and `wrongCount` equal those of the topic's TopicProgress. */
export function computeTopicCounts({ id, number, rules }: IndexedTopic, records: RuleRecords): TopicCounts {
  const counts = { id, number, answerCount: 0, wrongCount: 0, missedRuleCount: 0 };
  for (const { groupId } of rules) {
    const { progress } = getRuleRecord(records, groupId);
    counts.answerCount += progress.answerCount;
    counts.wrongCount += progress.wrongCount;
    if (progress.state === 'retestPending') counts.missedRuleCount += 1;
  }
  return counts;
}
