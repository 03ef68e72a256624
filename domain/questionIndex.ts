import { groupBy } from './collections';
import type { Question } from './content';

export type IndexedQuestion = Pick<Question, 'id' | 'groupId' | 'answer' | 'duplicateOfId'>;

export interface IndexedRule {
  groupId: string;
  questions: IndexedQuestion[];
}

export interface IndexedTopic {
  id: string;
  number: number;
  questionsPerExam: number;
  questions: IndexedQuestion[];
  /** `questions`, grouped by rule. */
  rules: IndexedRule[];
}

/** The structure of the question list without its text: all that selecting questions requires. */
export type QuestionIndex = IndexedTopic[];

export function createIndexedTopic(topic: Omit<IndexedTopic, 'rules'>): IndexedTopic {
  const groups = groupBy(topic.questions, (question) => question.groupId);
  return { ...topic, rules: [...groups].map(([groupId, questions]) => ({ groupId, questions })) };
}

/** Questions with the same text and figure share a statement id. */
export function getStatementId(question: Pick<Question, 'id' | 'duplicateOfId'>): string {
  return question.duplicateOfId ?? question.id;
}
