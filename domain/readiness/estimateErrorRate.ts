import { fitSlopes } from './regression';
import { computeRiskFactors, listSeenStatementIds } from './ruleEvidence';
import { applyForgetting, GUESS_ERROR_RATE } from './topicEvidence';
import { sumBy } from '../collections';
import { EXAM_QUESTION_COUNT } from '../exam';
import { getRuleRecord, getTopicEvidence, type LearnerState } from '../learnerState';
import { clampNumber, computeDotProduct, computeMean } from '../math';
import type { IndexedTopic, QuestionIndex } from '../questionIndex';

/** The correction leaves at least this share of the observed errors. */
const MIN_REMAINING_SHARE = 0.4;
/** How far the rate of the long mean may be from that of the short one. */
const MARGINS = { below: 0.013, above: 0.025 };

/** Returns the part of a topic's error rate that the risk factors of its statements explain. */
function computeTopicRisk(topic: IndexedTopic, state: LearnerState, slopes: number[], now: number): number {
  return sumBy(topic.rules, ({ groupId, questions }) => {
    const { evidence } = getRuleRecord(state.rules, groupId);
    const risks = computeRiskFactors(evidence, listSeenStatementIds(evidence).length / questions.length, now);
    return (computeDotProduct(slopes, risks) * questions.length) / topic.questions.length;
  });
}

/** Returns the probability of an error on an exam question at `now`. docs/estimate.md explains the method. */
export function estimateErrorRate(index: QuestionIndex, state: LearnerState, now: number): number {
  const slopes = fitSlopes(index.map(({ id }) => getTopicEvidence(state, id).regression));
  const topics = index.map((topic) => ({
    weight: topic.questionsPerExam / EXAM_QUESTION_COUNT,
    evidence: getTopicEvidence(state, topic.id),
    risk: computeTopicRisk(topic, state, slopes, now),
  }));
  const blankRate = sumBy(topics, ({ weight, evidence }) => weight * computeMean(evidence.blankFlags));

  function computeCorrectedRate(key: 'longMean' | 'shortMean'): number {
    let [observedRate, correction, missingBlankRate] = [0, 0, 0];
    for (const { weight, evidence, risk } of topics) {
      const [errorRate = 0, correctStudyRate = 0, ...risks] = applyForgetting(evidence[key], evidence, now);
      // Under 1 if the answers are worse than guesses, where a further error could lower the corrected rate.
      const scale = Math.min((1 - errorRate) / (1 - GUESS_ERROR_RATE), 1);
      observedRate += weight * errorRate;
      correction += weight * scale * (risk - computeDotProduct(slopes, risks));
      missingBlankRate += weight * correctStudyRate * blankRate;
    }
    const [minRate, maxRate] = [MIN_REMAINING_SHARE * observedRate, Math.max(observedRate, GUESS_ERROR_RATE)];
    return clampNumber(observedRate + correction, minRate, maxRate) + missingBlankRate;
  }
  const shortRate = computeCorrectedRate('shortMean');
  return clampNumber(computeCorrectedRate('longMean'), shortRate - MARGINS.below, shortRate + MARGINS.above);
}
