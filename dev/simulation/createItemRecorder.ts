import {
  applyGradedItem,
  type GradedItem,
  type LearnerState,
  type QuestionGrouping,
} from '../../domain/learnerState';
import { getStatementId, type QuestionIndex } from '../../domain/questionIndex';

type Grade = Omit<GradedItem, keyof QuestionGrouping>;

export type ItemRecorder = (state: LearnerState, questionId: string, grade: Grade) => void;

/** Returns a function that updates a state in memory as the services update the stored one. */
export function createItemRecorder(index: QuestionIndex): ItemRecorder {
  const groupings = new Map<string, QuestionGrouping>();
  for (const { id: topicId, rules } of index) {
    for (const { groupId, questions } of rules) {
      const ruleStatementCount = new Set(questions.map(getStatementId)).size;
      for (const question of questions) {
        groupings.set(question.id, {
          topicId,
          groupId,
          statementId: getStatementId(question),
          ruleStatementCount,
        });
      }
    }
  }

  return (state, questionId, grade) => {
    const grouping = groupings.get(questionId);
    if (!grouping) throw new Error(`questionId ${questionId} is not in the index.`);
    applyGradedItem(state, { ...grouping, ...grade });
  };
}
