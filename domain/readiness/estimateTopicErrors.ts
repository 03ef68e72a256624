import { sumBy } from '../collections';
import { getRuleRecord, type LearnerState } from '../learnerState';
import { DAY_MS } from '../localDay';
import type { IndexedTopic, QuestionIndex } from '../questionIndex';
import { EMPTY_TALLY, type Stratum, type TopicEvidence } from './evidence';

/** Estimates of the probability of an error on a random question of a topic. */
export interface TopicErrorEstimate {
  /** Every statement has the rate of its rule's stratum. */
  byRule: number;
  /** The same, except that practiced statements have the rate of repetitions. */
  withRecall: number;
  /** The limits that recent exams allow. */
  floor: number;
  ceiling: number;
}

type RateEstimator = (key: keyof TopicEvidence, fallbackRate: number) => number;

/** A beginner's error rate, assumed as far as there is no evidence. */
const PRIOR_ERROR_RATE = 0.3;
/** In a topic's tally, the rate of all topics counts as this many items. */
const POOLED_ITEM_COUNT = 4;
/** In that rate, the evidence that a topic lacks counts at the fallback rate, with this weight. */
const FALLBACK_WEIGHT = 0.5;
/** Chance explains no greater ratio between the error rate of recent exams and the true one. */
const MAX_EXAM_RATIO = 1.25;
/** A few exams alone never give more than about 90%. */
const MIN_CEILING_RATE = 0.06;
/** This long after its last correct answer, a rule starts to return to the 'unseen' rate. */
const RETENTION_DAYS = 14;
const HALF_LIFE_DAYS = 180;

function createRateEstimator(topicId: string, index: QuestionIndex, { topics }: LearnerState): RateEstimator {
  return (key, fallbackRate) => {
    const tallies = index.map(({ id }) => topics.get(id)?.[key] ?? EMPTY_TALLY);
    // A topic's weight is below 1 however many items it has, so it moves the other topics only a little.
    const weight = sumBy(tallies, ({ itemCount }) => itemCount / (itemCount + POOLED_ITEM_COUNT));
    const errorWeight = sumBy(tallies, (tally) => tally.errorCount / (tally.itemCount + POOLED_ITEM_COUNT));
    const fallbackWeight = FALLBACK_WEIGHT * (index.length - weight);
    const pooledRate = (errorWeight + fallbackWeight * fallbackRate) / (weight + fallbackWeight);
    const { itemCount, errorCount } = topics.get(topicId)?.[key] ?? EMPTY_TALLY;
    return (errorCount + POOLED_ITEM_COUNT * pooledRate) / (itemCount + POOLED_ITEM_COUNT);
  };
}

/** Each stratum falls back to the one before it, so practice lowers a rate only where that was observed. */
function estimateStratumRates(estimateRate: RateEstimator): Record<Stratum, number> {
  const unseen = estimateRate('unseen', PRIOR_ERROR_RATE);
  const missed = estimateRate('missed', unseen);
  const recovered = estimateRate('recovered', missed);
  const streak1 = estimateRate('streak1', unseen);
  const streak2 = estimateRate('streak2', streak1);
  const streak3 = estimateRate('streak3', streak2);
  const streak4 = estimateRate('streak4', streak3);
  const streak5 = estimateRate('streak5', streak4);
  return { unseen, missed, recovered, streak1, streak2, streak3, streak4, streak5 };
}

function getForgottenShare(lastCorrectAt: number, now: number): number {
  return 1 - 0.5 ** (Math.max((now - lastCorrectAt) / DAY_MS - RETENTION_DAYS, 0) / HALF_LIFE_DAYS);
}

export function estimateTopicErrors(
  topic: IndexedTopic,
  index: QuestionIndex,
  state: LearnerState,
  now: number,
): TopicErrorEstimate {
  const estimateRate = createRateEstimator(topic.id, index, state);
  const rates = estimateStratumRates(estimateRate);
  const rules = topic.rules.map(({ groupId, questions }) => {
    const { evidence } = getRuleRecord(state.rules, groupId);
    return {
      share: questions.length / topic.questions.length,
      practicedShare: evidence.practicedStatementCount / topic.questions.length,
      // An error never lowers the rate of its rule.
      rate: Math.max(rates[evidence.stratum], evidence.hasError ? rates.missed : 0),
      forgottenShare: getForgottenShare(evidence.lastCorrectAt ?? now, now),
    };
  });

  const ruleRate = sumBy(rules, (rule) => rule.share * rule.rate);
  const practicedShare = sumBy(rules, (rule) => rule.practicedShare);
  const practicedRate = sumBy(rules, (rule) => rule.practicedShare * rule.rate) / (practicedShare || 1);
  const recallChange = practicedShare * (estimateRate('repeated', practicedRate) - practicedRate);
  const ceilingRate = estimateRate('ceiling', ruleRate) * MAX_EXAM_RATIO;
  const forgottenShare = sumBy(rules, (rule) => rule.share * rule.forgottenShare);
  const applyForgetting = (rate: number): number => rate + forgottenShare * Math.max(rates.unseen - rate, 0);
  return {
    byRule: applyForgetting(ruleRate),
    withRecall: applyForgetting(ruleRate + recallChange),
    floor: applyForgetting(estimateRate('floor', ruleRate + recallChange) / MAX_EXAM_RATIO),
    ceiling: applyForgetting(Math.min(Math.max(ceilingRate, MIN_CEILING_RATE), 1)),
  };
}
