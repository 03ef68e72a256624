import type { Question } from './content';

export type IndexedQuestion = Pick<Question, 'id' | 'groupId' | 'answer' | 'duplicateOfId'>;

export interface IndexedTopic {
  id: string;
  questionsPerExam: number;
  questions: IndexedQuestion[];
}

/** The structure of the question list without its text: all that selecting questions requires. */
export type QuestionIndex = IndexedTopic[];

/** Questions with the same text and figure share a statement id. */
export function getStatementId(question: IndexedQuestion): string {
  return question.duplicateOfId ?? question.id;
}
