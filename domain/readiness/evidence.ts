/** The counts that the estimate reads. They are stored: a change here needs a migration that derives them again. */
import type { SessionMode } from '../session';

export interface RuleEvidence {
  /** The statements met so far, the most recent last. */
  statementIds: string[];
  /** Rises by 1 with each correct answer, after falling by ERROR_LEVEL_PENALTY if `hasError`. */
  level: number;
  /** Whether the last counted item was an error. */
  hasError: boolean;
  lastCorrectAt: number | null;
}

/** The statements of a topic that are in one stratum have the same estimated error rate. */
export type Stratum = Pick<RuleEvidence, 'level' | 'hasError'> & { isSeen: boolean };

/** Weighted counts, in which older items weigh less. */
export type Tally = Record<'itemCount' | 'errorCount' | 'studyCorrectCount', number>;

/** A number is a stratum. The others count exam items; study can only lower 'floor' and raise 'ceiling'. */
export type TallyKey = number | 'blank' | 'floor' | 'ceiling';

export type TopicEvidence = Partial<Record<TallyKey, Tally>> & {
  /** The statements that were missed since the topic's last correct answer. */
  recentErrorIds?: string[];
};

export interface Observation {
  statementId: string;
  mode: SessionMode;
  /** Null for a blank, which is an error. */
  isCorrect: boolean | null;
  answeredAt: number;
}

export const EMPTY_TALLY: Tally = { itemCount: 0, errorCount: 0, studyCorrectCount: 0 };
export const UNSEEN_RULE_EVIDENCE: RuleEvidence = {
  statementIds: [],
  level: 0,
  hasError: false,
  lastCorrectAt: null,
};

const MAX_LEVEL = 8;
const ERROR_LEVEL_PENALTY = 3;
/** A tally spans about 10 items. */
const DECAY_FACTOR = 0.9;
/** 'floor' and 'ceiling' span about three exams. */
const EXAM_DECAY_FACTOR = 0.7;
/** About 35 correct study answers in a topic halve its 'floor'. */
const FLOOR_DECAY_FACTOR = 0.98;
/** In the other modes a learner can repeat a few chosen statements, which measures only their recall. */
const SAMPLING_MODES: SessionMode[] = ['exam', 'topic', 'targeted', 'retest'];

export function getTallyKey({ level, hasError, isSeen }: Stratum): TallyKey {
  return 4 * level + 2 * Number(hasError) + Number(isSeen);
}

/** Only a correct answer decays a tally, so an error never displaces an earlier one. */
function addItem({ mode, isCorrect }: Observation, decayFactor: number, tally = EMPTY_TALLY): Tally {
  if (!isCorrect) return { ...tally, itemCount: tally.itemCount + 1, errorCount: tally.errorCount + 1 };
  return {
    itemCount: tally.itemCount * decayFactor + 1,
    errorCount: tally.errorCount * decayFactor,
    studyCorrectCount: tally.studyCorrectCount * decayFactor + (mode === 'exam' ? 0 : 1),
  };
}

function countItem(topic: TopicEvidence, key: TallyKey, item: Observation): TopicEvidence {
  const counted = { ...topic, [key]: addItem(item, DECAY_FACTOR, topic[key]) };
  if (item.mode === 'exam') {
    if (item.isCorrect !== false) counted.blank = addItem(item, DECAY_FACTOR, topic.blank);
    counted.floor = addItem(item, EXAM_DECAY_FACTOR, topic.floor);
    counted.ceiling = addItem(item, EXAM_DECAY_FACTOR, topic.ceiling);
  } else if (!item.isCorrect) {
    counted.ceiling = addItem(item, EXAM_DECAY_FACTOR, topic.ceiling);
  } else if (topic.floor) {
    counted.floor = { ...topic.floor, errorCount: topic.floor.errorCount * FLOOR_DECAY_FACTOR };
  }
  return counted;
}

export function applyEvidence(
  rule: RuleEvidence,
  previousTopic: TopicEvidence,
  item: Observation,
): { rule: RuleEvidence; topic: TopicEvidence } {
  const hasError = !item.isCorrect;
  const errorIds = new Set(previousTopic.recentErrorIds).add(item.statementId);
  const topic = { ...previousTopic, recentErrorIds: hasError ? [...errorIds] : [] };
  const isSeen = rule.statementIds.includes(item.statementId);
  if (isSeen && !SAMPLING_MODES.includes(item.mode)) {
    return { rule: hasError ? { ...rule, hasError } : rule, topic };
  }

  const statementIds = [...rule.statementIds.filter((id) => id !== item.statementId), item.statementId];
  const baseLevel = rule.hasError ? Math.max(rule.level - ERROR_LEVEL_PENALTY, 0) : rule.level;
  const gains = { level: Math.min(baseLevel + 1, MAX_LEVEL), lastCorrectAt: item.answeredAt };
  return {
    rule: { ...(hasError ? rule : gains), statementIds, hasError },
    topic: countItem(topic, getTallyKey({ ...rule, isSeen }), item),
  };
}
