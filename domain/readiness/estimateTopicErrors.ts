import { sumBy } from '../collections';
import { getRuleRecord, type LearnerState } from '../learnerState';
import { DAY_MS } from '../localDay';
import type { IndexedTopic, QuestionIndex } from '../questionIndex';
import { EMPTY_TALLY, getTallyKey, type Stratum, type Tally, type TallyKey } from './evidence';

/** The probability of an error on a random question of a topic, and the limits that recent exams allow. */
export type TopicErrorEstimate = Record<'rate' | 'floor' | 'ceiling', number>;

/** The error rate of guessing, assumed as far as there is no evidence. */
const PRIOR_ERROR_RATE = 0.5;
/** In a topic's tally, the rate of all topics counts as this many items. */
const POOLED_ITEM_COUNT = 8;
/** In that rate, a topic with this many items has half the greatest weight. */
const HALF_WEIGHT_ITEM_COUNT = 1;
/** This share of the weight that a topic lacks goes to the fallback rate. */
const FALLBACK_WEIGHT = 0.5;
/** Step quizzes move most rules into this stratum before it is measured, so its improvement is limited. */
const COMPLETED_STEP_KEY = getTallyKey({ level: 2, hasError: false, isSeen: false });
const MIN_COMPLETED_STEP_RATE = 0.08;
/** Chance explains no greater ratio between the error rate of recent exams and the true one. */
const MAX_EXAM_RATIO = 1.2;
/** The ceiling alone never gives more than about 90%. */
const MIN_CEILING_RATE = 0.06;
/** This long after its last correct answer, a rule starts to return to the rate of unseen rules. */
const RETENTION_DAYS = 14;
/** This long after its last correct answer, a whole topic starts to return to BEGINNER_ERROR_RATE. */
const TOPIC_RETENTION_DAYS = 60;
const BEGINNER_ERROR_RATE = 0.3;
const HALF_LIFE_DAYS = 180;

function poolRate(tally: Tally, allTallies: Tally[], fallbackRate: number, blankRate: number): number {
  // A study answer cannot be blank, so a correct one counts as `blankRate` of an error.
  const countErrors = (counts: Tally): number => counts.errorCount + blankRate * counts.studyCorrectCount;
  const getItemWeight = (counts: Tally): number => 1 / (counts.itemCount + HALF_WEIGHT_ITEM_COUNT);
  const weight = sumBy(allTallies, (counts) => getItemWeight(counts) * counts.itemCount);
  const errorWeight = sumBy(allTallies, (counts) => getItemWeight(counts) * countErrors(counts));
  const fallbackWeight = FALLBACK_WEIGHT * (allTallies.length - weight);
  const pooledRate = (errorWeight + fallbackWeight * fallbackRate) / (weight + fallbackWeight);
  return (countErrors(tally) + POOLED_ITEM_COUNT * pooledRate) / (tally.itemCount + POOLED_ITEM_COUNT);
}

/** Each stratum falls back to one with less practice, so practice lowers a rate only where that was observed. */
function getFallbackStratum(stratum: Stratum): Stratum | null {
  if (stratum.isSeen) return { ...stratum, isSeen: false };
  if (stratum.level > 0) return { ...stratum, level: stratum.level - 1 };
  return stratum.hasError ? { ...stratum, hasError: false } : null;
}

function getForgottenShare(elapsedMs: number, retentionDays: number): number {
  return 1 - 0.5 ** (Math.max(elapsedMs / DAY_MS - retentionDays, 0) / HALF_LIFE_DAYS);
}

function raiseRate(rate: number, targetRate: number, share: number): number {
  return rate + share * Math.max(targetRate - rate, 0);
}

export function estimateTopicErrors(
  topic: IndexedTopic,
  index: QuestionIndex,
  state: LearnerState,
  now: number,
): TopicErrorEstimate {
  const evidence = state.topics.get(topic.id) ?? {};
  function estimateRate(key: TallyKey, fallbackRate: number, blankRate = 0): number {
    const allTallies = index.map(({ id }) => state.topics.get(id)?.[key] ?? EMPTY_TALLY);
    return poolRate(evidence[key] ?? EMPTY_TALLY, allTallies, fallbackRate, blankRate);
  }
  const blankRate = estimateRate('blank', 0);
  const cachedRates: Partial<Record<TallyKey, number>> = {};
  function getStratumRate(stratum: Stratum | null): number {
    if (!stratum) return PRIOR_ERROR_RATE;
    const key = getTallyKey(stratum);
    if (cachedRates[key] === undefined) {
      const fallbackRate = getStratumRate(getFallbackStratum(stratum));
      const minRate = key === COMPLETED_STEP_KEY ? Math.min(fallbackRate, MIN_COMPLETED_STEP_RATE) : 0;
      cachedRates[key] = Math.max(estimateRate(key, fallbackRate, blankRate), minRate);
    }
    return cachedRates[key];
  }

  const rules = topic.rules.map(({ groupId, questions }) => {
    const { statementIds, level, hasError, lastCorrectAt } = getRuleRecord(state.rules, groupId).evidence;
    // An error never lowers a rate: while it is recent, the rates from before it count if they are higher.
    const recentErrorCount = statementIds.filter((id) => evidence.recentErrorIds?.includes(id)).length;
    const errorFlags = recentErrorCount > 0 ? [false, true] : [hasError];
    const getRate = (isSeen: boolean): number =>
      Math.max(...errorFlags.map((flag) => getStratumRate({ level, hasError: flag, isSeen })));
    const errorCount =
      (questions.length - statementIds.length) * getRate(false) +
      (statementIds.length - recentErrorCount) * getRate(true) +
      recentErrorCount * Math.max(getRate(false), getRate(true));
    const forgottenCount = questions.length * getForgottenShare(now - (lastCorrectAt ?? now), RETENTION_DAYS);
    return { errorCount, forgottenCount, lastCorrectAt };
  });

  const topicRate = sumBy(rules, (rule) => rule.errorCount) / topic.questions.length;
  const forgottenShare = sumBy(rules, (rule) => rule.forgottenCount) / topic.questions.length;
  const unseenRate = getStratumRate({ level: 0, hasError: false, isSeen: false });
  const lastCorrectAt = Math.max(...rules.map((rule) => rule.lastCorrectAt ?? 0)) || now;
  const inactiveShare = getForgottenShare(now - lastCorrectAt, TOPIC_RETENTION_DAYS);
  const applyForgetting = (rate: number): number =>
    raiseRate(raiseRate(rate, unseenRate, forgottenShare), BEGINNER_ERROR_RATE, inactiveShare);
  const ceilingRate = estimateRate('ceiling', topicRate) * MAX_EXAM_RATIO;
  return {
    rate: applyForgetting(topicRate),
    floor: applyForgetting(estimateRate('floor', topicRate) / MAX_EXAM_RATIO),
    ceiling: applyForgetting(Math.min(Math.max(ceilingRate, MIN_CEILING_RATE), 1)),
  };
}
