import { getStatementId, type IndexedQuestion, type QuestionIndex } from './questionIndex';
import { pickRandomItem, shuffleItems, type RandomSource } from './random';

/**
 * Returns the question ids of one exam, shuffled. No two share a group or a statement,
 * and `lastExamQuestionIds` are used only where a topic has nothing else.
 */
export function drawExamQuestions(
  index: QuestionIndex,
  lastExamQuestionIds: ReadonlySet<string>,
  random: RandomSource,
): string[] {
  const questionIds: string[] = [];
  const usedGroupIds = new Set<string>();
  const usedStatementIds = new Set<string>();

  const isAllowed = (question: IndexedQuestion): boolean =>
    !usedGroupIds.has(question.groupId) && !usedStatementIds.has(getStatementId(question));
  const isPreferred = (question: IndexedQuestion): boolean =>
    isAllowed(question) && !lastExamQuestionIds.has(question.id);

  function pickQuestion(questions: IndexedQuestion[]): IndexedQuestion | undefined {
    // Most first picks are acceptable, which avoids filtering the topic. The draw stays uniform.
    const firstPick = pickRandomItem(questions, random);
    if (firstPick && isPreferred(firstPick)) return firstPick;
    return (
      pickRandomItem(questions.filter(isPreferred), random) ??
      pickRandomItem(questions.filter(isAllowed), random)
    );
  }

  for (const topic of index) {
    for (let drawnCount = 0; drawnCount < topic.questionsPerExam; drawnCount += 1) {
      const question = pickQuestion(topic.questions);
      if (!question) {
        throw new Error(
          `Topic ${topic.id} has ${drawnCount} usable groups, expected ${topic.questionsPerExam}.`,
        );
      }
      questionIds.push(question.id);
      usedGroupIds.add(question.groupId);
      usedStatementIds.add(getStatementId(question));
    }
  }
  return shuffleItems(questionIds, random);
}
