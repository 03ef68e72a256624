import { fitSlopes } from './regression';
import { computeRiskFactors, listPractisedIds } from './ruleEvidence';
import { GUESS_ERROR_RATE, type Mean, type TopicEvidence } from './topicEvidence';
import { sumBy } from '../collections';
import { EXAM_QUESTION_COUNT } from '../exam';
import { getRuleRecord, getTopicEvidence, type LearnerState } from '../learnerState';
import { DAY_MS } from '../localDay';
import { clampNumber, computeDotProduct, sumNumbers } from '../math';
import type { IndexedTopic, QuestionIndex } from '../questionIndex';

/** The correction leaves at least this share of the observed error rate. */
const MIN_CORRECTED_RATE_RATIO = 0.42;
/** How far the rate of the long mean may be from that of the short one. */
const ERROR_RATE_MARGINS = { below: 0.01, above: 0.026 };
/** Fewer exam items of a topic do not show a habit of leaving blanks. */
const MIN_BLANK_SAMPLE_SIZE = 5;
/** When a short mean is older than this, its error rate returns towards a guess. */
const RETENTION_DAYS = 14;
const HALF_LIFE_DAYS = 365;

function applyForgetting({ errorRate, answeredAt }: Mean, now: number): number {
  const ageDays = (now - (answeredAt ?? now)) / DAY_MS;
  const forgottenShare = 1 - 0.5 ** (Math.max(ageDays - RETENTION_DAYS, 0) / HALF_LIFE_DAYS);
  return errorRate + forgottenShare * Math.max(GUESS_ERROR_RATE - errorRate, 0);
}

function computeBlankRate({ blankWeights }: TopicEvidence): number {
  return sumNumbers(blankWeights) / Math.max(blankWeights.length, MIN_BLANK_SAMPLE_SIZE);
}

/** Returns the part of the error rate that the risk factors explain, over all the statements of `topic`. */
function computeFittedRate(topic: IndexedTopic, state: LearnerState, slopes: number[], now: number): number {
  return sumBy(topic.rules, ({ groupId, questions }) => {
    const { evidence } = getRuleRecord(state.rules, groupId);
    const factors = computeRiskFactors(evidence, listPractisedIds(evidence).length / questions.length, now);
    return (computeDotProduct(slopes, factors) * questions.length) / topic.questions.length;
  });
}

/** Returns the probability of an error on an exam question at `now`. docs/estimate.md explains the method. */
export function estimateErrorRate(index: QuestionIndex, state: LearnerState, now: number): number {
  const slopes = fitSlopes(index.map(({ id }) => getTopicEvidence(state, id).regression));
  const topics = index.map((topic) => ({
    examShare: topic.questionsPerExam / EXAM_QUESTION_COUNT,
    evidence: getTopicEvidence(state, topic.id),
    fittedRate: computeFittedRate(topic, state, slopes, now),
  }));
  const blankRate = sumBy(topics, ({ examShare, evidence }) => examShare * computeBlankRate(evidence));

  function computeCorrectedRate(key: 'longMean' | 'shortMean'): number {
    let [observedRate, correction, correctStudyRate] = [0, 0, 0];
    for (const { examShare, evidence, fittedRate } of topics) {
      const mean = evidence[key];
      const errorRate = key === 'shortMean' ? applyForgetting(mean, now) : mean.errorRate;
      // Under 1 if the answers are worse than guesses, where a further error could lower the corrected rate.
      const correctionScale = Math.min((1 - errorRate) / (1 - GUESS_ERROR_RATE), 1);
      observedRate += examShare * errorRate;
      correction += examShare * correctionScale * (fittedRate - computeDotProduct(slopes, mean.riskFactors));
      correctStudyRate += examShare * mean.correctStudyRate;
    }
    const minRate = MIN_CORRECTED_RATE_RATIO * observedRate;
    const maxRate = Math.max(observedRate, GUESS_ERROR_RATE);
    // A study answer cannot be blank, but in an exam some of the correct ones would have been.
    return clampNumber(observedRate + correction, minRate, maxRate) + blankRate * correctStudyRate;
  }
  // The long mean has less noise, and the short one follows a change.
  const shortRate = computeCorrectedRate('shortMean');
  const { below, above } = ERROR_RATE_MARGINS;
  return clampNumber(computeCorrectedRate('longMean'), shortRate - below, shortRate + above);
}
