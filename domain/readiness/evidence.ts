/** The counts that the estimate reads. They are stored: a change here needs a migration that derives them again. */
import type { SessionMode } from '../session';

/** Rules with the same recent answers form a stratum. This maps each to the one after a correct answer. */
const NEXT_STRATUM = {
  unseen: 'streak1',
  missed: 'recovered',
  recovered: 'streak2',
  streak1: 'streak2',
  streak2: 'streak3',
  streak3: 'streak4',
  streak4: 'streak5',
  streak5: 'streak5',
} as const;

export type Stratum = keyof typeof NEXT_STRATUM;

export interface RuleEvidence {
  /** The statements met so far, the most recent last. */
  statementIds: string[];
  /** Whether the last item was an error. An error leaves the fields below as they were. */
  hasError: boolean;
  stratum: Stratum;
  practicedStatementCount: number;
  lastCorrectAt: number | null;
}

/** Weighted counts, in which older items weigh less. */
export interface Tally {
  itemCount: number;
  errorCount: number;
}

/**
 * A new statement counts under its rule's stratum, and any other under 'repeated'. Exam items also count under
 * 'floor' and 'ceiling', which study only widens: a correct answer lowers one, and an error raises the other.
 */
export type TopicEvidence = Partial<Record<Stratum | 'repeated' | 'floor' | 'ceiling', Tally>>;

export interface Observation {
  statementId: string;
  mode: SessionMode;
  /** Null for a blank, which is an error. */
  isCorrect: boolean | null;
  answeredAt: number;
}

export const EMPTY_TALLY: Tally = { itemCount: 0, errorCount: 0 };
export const UNSEEN_RULE_EVIDENCE: RuleEvidence = {
  statementIds: [],
  hasError: false,
  stratum: 'unseen',
  practicedStatementCount: 0,
  lastCorrectAt: null,
};

/** A tally spans about 30 items. */
const DECAY_FACTOR = 0.97;
/** 'floor' and 'ceiling' span about three exams. */
const EXAM_DECAY_FACTOR = 0.7;
/** About 35 correct study answers in a topic halve its 'floor'. */
const FLOOR_DECAY_FACTOR = 0.98;
/** In the other modes a learner can repeat a few chosen statements, which measures only their recall. */
const SAMPLING_MODES: SessionMode[] = ['exam', 'topic', 'targeted', 'retest'];

/** Only a correct answer decays a tally, so an error never displaces an earlier one. */
function addItem({ itemCount, errorCount }: Tally = EMPTY_TALLY, isError: boolean, decay: number): Tally {
  if (isError) return { itemCount: itemCount + 1, errorCount: errorCount + 1 };
  return { itemCount: itemCount * decay + 1, errorCount: errorCount * decay };
}

export function applyEvidence(
  rule: RuleEvidence,
  topic: TopicEvidence,
  { statementId, mode, isCorrect, answeredAt }: Observation,
): { rule: RuleEvidence; topic: TopicEvidence } {
  const hasError = !isCorrect;
  const stratum = rule.hasError ? 'missed' : rule.stratum;
  const isRepeated = rule.statementIds.includes(statementId);
  if (isRepeated && !SAMPLING_MODES.includes(mode)) {
    return { rule: hasError ? { ...rule, hasError } : { ...rule, hasError, stratum }, topic };
  }

  const key = isRepeated ? 'repeated' : stratum;
  const statementIds = [...rule.statementIds.filter((id) => id !== statementId), statementId];
  const gains = {
    stratum: NEXT_STRATUM[stratum],
    practicedStatementCount: statementIds.length,
    lastCorrectAt: answeredAt,
  };
  const tallies = { ...topic, [key]: addItem(topic[key], hasError, DECAY_FACTOR) };
  if (mode === 'exam') {
    tallies.floor = addItem(topic.floor, hasError, EXAM_DECAY_FACTOR);
    tallies.ceiling = addItem(topic.ceiling, hasError, EXAM_DECAY_FACTOR);
  } else if (hasError) {
    tallies.ceiling = addItem(topic.ceiling, hasError, 1);
  } else if (topic.floor) {
    tallies.floor = { ...topic.floor, errorCount: topic.floor.errorCount * FLOOR_DECAY_FACTOR };
  }
  return { rule: { ...(hasError ? rule : gains), statementIds, hasError }, topic: tallies };
}
