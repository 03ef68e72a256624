import { sumBy } from '../collections';
import type { RuleHistory, TopicHistory } from './ruleHistory';

const GUESS_ERROR_PROBABILITY = 0.5;
const SLIP_PROBABILITY = 0.03;
const LEARNING_RATE = 0.25;

export interface TopicAssessment extends TopicHistory {
  rules: (RuleHistory & { unknownProbability: number; examWeight: number })[];
  errorProbability: number;
}

function getErrorProbability(unknownProbability: number): number {
  return SLIP_PROBABILITY + unknownProbability * (GUESS_ERROR_PROBABILITY - SLIP_PROBABILITY);
}

export function assessTopics(histories: TopicHistory[]): TopicAssessment[] {
  const firstObservations = histories.flatMap(({ rules }) =>
    rules.flatMap((rule) => rule.observations.slice(0, 1)),
  );
  const errorCount = firstObservations.filter(({ hasError }) => hasError).length;
  const unknownShare = Math.min(
    (errorCount + 1) / (firstObservations.length + 4) / GUESS_ERROR_PROBABILITY,
    1,
  );

  return histories.map(({ topic, rules }) => {
    const assessedRules = rules.map((rule) => {
      let unknownProbability = unknownShare;
      for (const { hasError } of rule.observations) {
        const errorProbability = getErrorProbability(unknownProbability);
        unknownProbability *= GUESS_ERROR_PROBABILITY / (hasError ? errorProbability : 1 - errorProbability);
        unknownProbability *= 1 - LEARNING_RATE;
      }
      const questionCount = rule.observations.length + rule.unseenQuestions.length;
      return {
        ...rule,
        unknownProbability,
        examWeight: (topic.questionsPerExam * questionCount) / topic.questions.length,
      };
    });
    const expectedErrorCount = sumBy(
      assessedRules,
      (rule) => rule.examWeight * getErrorProbability(rule.unknownProbability),
    );
    return { topic, rules: assessedRules, errorProbability: expectedErrorCount / topic.questionsPerExam };
  });
}
