import type { RateEstimator } from './createRateEstimator';
import { getTallyKey, type Stratum, type TallyKey } from './evidence';
import { sumBy } from '../collections';
import { getRuleRecord, type LearnerState } from '../learnerState';
import { DAY_MS } from '../localDay';
import type { IndexedTopic } from '../questionIndex';

/** The probability of an error on a random question of a topic, and the limits that recent exams allow. */
export type TopicErrorEstimate = Record<'rate' | 'floor' | 'ceiling', number>;

/** The error rate of guessing, assumed as far as there is no evidence. */
const PRIOR_ERROR_RATE = 0.5;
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
  state: LearnerState,
  estimateRate: RateEstimator,
  now: number,
): TopicErrorEstimate {
  const evidence = state.topics.get(topic.id) ?? {};
  const blankRate = estimateRate(evidence, 'blank', 0);
  const cachedRates: Partial<Record<TallyKey, number>> = {};
  function getStratumRate(stratum: Stratum | null): number {
    if (!stratum) return PRIOR_ERROR_RATE;
    const key = getTallyKey(stratum);
    if (cachedRates[key] === undefined) {
      const fallbackRate = getStratumRate(getFallbackStratum(stratum));
      const minRate = key === COMPLETED_STEP_KEY ? Math.min(fallbackRate, MIN_COMPLETED_STEP_RATE) : 0;
      cachedRates[key] = Math.max(estimateRate(evidence, key, fallbackRate, blankRate), minRate);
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
    const [newRate, seenRate] = [getRate(false), getRate(true)];
    const errorCount =
      (questions.length - statementIds.length) * newRate +
      (statementIds.length - recentErrorCount) * seenRate +
      recentErrorCount * Math.max(newRate, seenRate);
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
  const ceilingRate = estimateRate(evidence, 'ceiling', topicRate) * MAX_EXAM_RATIO;
  return {
    rate: applyForgetting(topicRate),
    floor: applyForgetting(estimateRate(evidence, 'floor', topicRate) / MAX_EXAM_RATIO),
    ceiling: applyForgetting(Math.min(Math.max(ceilingRate, MIN_CEILING_RATE), 1)),
  };
}
