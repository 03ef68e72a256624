import { sumBy } from '../collections';
import { EMPTY_TALLY, type Tally, type TallyKey, type TopicEvidence } from './evidence';

/** Returns the error rate of one tally of `topic`, shrunk towards that of all topics and towards `fallbackRate`. */
export type RateEstimator = (
  topic: TopicEvidence,
  key: TallyKey,
  fallbackRate: number,
  blankRate?: number,
) => number;

/** In a topic's tally, the rate of all topics counts as this many items. */
const POOLED_ITEM_COUNT = 8;
/** In that rate, this share of the weight that a topic lacks goes to the fallback rate. */
const FALLBACK_WEIGHT = 0.5;

/** Sums `tallies`, each scaled to fewer than one item, so that a topic moves the others only a little. */
function poolTallies(tallies: Tally[]): Tally {
  const sumField = (field: keyof Tally): number =>
    sumBy(tallies, (tally) => tally[field] / (tally.itemCount + 1));
  return {
    itemCount: sumField('itemCount'),
    errorCount: sumField('errorCount'),
    studyCorrectCount: sumField('studyCorrectCount'),
  };
}

export function createRateEstimator(topics: TopicEvidence[]): RateEstimator {
  const pools: Partial<Record<TallyKey, Tally>> = {};
  return (topic, key, fallbackRate, blankRate = 0) => {
    // A study answer cannot be blank, so a correct one counts as `blankRate` of an error.
    const shrinkRate = (tally: Tally, priorRate: number, priorCount: number): number =>
      (tally.errorCount + blankRate * tally.studyCorrectCount + priorCount * priorRate) /
      (tally.itemCount + priorCount);
    pools[key] ??= poolTallies(topics.map((evidence) => evidence[key] ?? EMPTY_TALLY));
    const pooledRate = shrinkRate(
      pools[key],
      fallbackRate,
      FALLBACK_WEIGHT * (topics.length - pools[key].itemCount),
    );
    return shrinkRate(topic[key] ?? EMPTY_TALLY, pooledRate, POOLED_ITEM_COUNT);
  };
}
