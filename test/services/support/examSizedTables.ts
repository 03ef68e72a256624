import { createSyntheticTables } from './syntheticTables';
import type { ContentTables } from '../../../domain/content';

/** The official list's counts for topics 1 to 25. */
const QUESTION_COUNTS = [
  531, 662, 502, 426, 243, 259, 252, 603, 179, 260, 256, 134, 378, 414, 156, 190, 330, 176, 133, 222, 126,
  141, 146, 103, 284,
];
const RULE_COUNTS = [
  50, 54, 44, 40, 20, 30, 27, 63, 19, 25, 20, 15, 39, 49, 10, 23, 41, 22, 12, 18, 13, 21, 15, 15, 30,
];
const DOUBLE_TOPIC_NUMBERS = [5, 12, 13, 17, 22];

/** Synthetic questions with the official list's topic sizes and blueprint. The id "2.7.100" is in topic 2, rule 7. */
export function createExamSizedTables(): ContentTables {
  const template = createSyntheticTables(2);
  const topics = QUESTION_COUNTS.map((questionCount, index) => ({
    ...template.topics[0],
    id: String(index + 1),
    number: index + 1,
    questionCount,
  }));
  const questions = topics.flatMap(({ id: topicId, questionCount }, topicIndex) =>
    Array.from({ length: questionCount }, (_, index) => {
      // The exponent makes the rules of a topic differ in size, as the official ones do.
      const groupId = `${topicId}.${Math.floor(RULE_COUNTS[topicIndex] * (index / questionCount) ** 1.3)}`;
      return { ...template.questions[0], id: `${groupId}.${index}`, topicId, groupId, figureId: null };
    }),
  );
  const examBlueprint = topics.map(({ id, number }) => ({
    topicId: id,
    questionsPerExam: DOUBLE_TOPIC_NUMBERS.includes(number) ? 2 : 1,
  }));
  return { ...template, topics, questions, examBlueprint, questionGroups: [] };
}

export function getTopicNumber(questionId: string) {
  return parseInt(questionId, 10);
}

export function getGroupId(questionId: string) {
  return questionId.slice(0, questionId.lastIndexOf('.'));
}
