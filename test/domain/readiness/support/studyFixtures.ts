import { createSeededRandom } from '../../../../dev/createSeededRandom';
import { drawExamQuestions } from '../../../../domain/drawExamQuestions';
import type { IndexedTopic, QuestionIndex } from '../../../../domain/questionIndex';
import { applyAnswer, REVIEW_EXIT_STREAK, type QuestionStat } from '../../../../domain/questionStat';
import { shuffleItems } from '../../../../domain/random';

export const START_TIME = Date.UTC(2026, 0, 1);
const ANSWER_DURATION_MS = 10_000;

/** The id "a.1.2" is statement 2 of rule 1 in topic a. Even statements are true. */
export function createTopic(id: string, ruleSizes: number[], questionsPerExam = 1): IndexedTopic {
  const questions = ruleSizes.flatMap((size, ruleIndex) =>
    Array.from({ length: size }, (_, statementIndex) => ({
      id: `${id}.${ruleIndex}.${statementIndex}`,
      groupId: `${id}.${ruleIndex}`,
      answer: statementIndex % 2 === 0,
      duplicateOfId: null,
    })),
  );
  return { id, questionsPerExam, questions };
}

/** Returns the topics t0 to t24. The first five have two questions per exam, which makes 30. */
export function createExamIndex(rulesPerTopic = 28, statementsPerRule = 10): QuestionIndex {
  const ruleSizes = new Array<number>(rulesPerTopic).fill(statementsPerRule);
  return Array.from({ length: 25 }, (_, topicIndex) =>
    createTopic(`t${topicIndex}`, ruleSizes, topicIndex < 5 ? 2 : 1),
  );
}

export function listQuestionIds(index: QuestionIndex): string[] {
  return index.flatMap(({ questions }) => questions.map(({ id }) => id));
}

export function getGroupId(questionId: string): string {
  return questionId.slice(0, questionId.lastIndexOf('.'));
}

export interface AnswerRecorder {
  getStats(): QuestionStat[];
  getNow(): number;
  recordAnswers(questionIds: string[], isCorrect: boolean): void;
  recordExams(examCount: number, errorsPerExam: number): void;
  /** Answers every question once, in random order. */
  recordWholeList(errorProbability: number): void;
  /** Answers correctly until no question is in review. */
  recordReview(): void;
  advanceClock(durationMs: number): void;
}

export function createAnswerRecorder(index: QuestionIndex): AnswerRecorder {
  const answersById = new Map(
    index.flatMap(({ questions }) => questions.map(({ id, answer }) => [id, answer])),
  );
  const stats = new Map<string, QuestionStat>();
  const random = createSeededRandom(1);
  let now = START_TIME;

  function recordAnswers(questionIds: string[], isCorrect: boolean): void {
    for (const questionId of questionIds) {
      now += ANSWER_DURATION_MS;
      const givenAnswer = answersById.get(questionId) === isCorrect;
      stats.set(
        questionId,
        applyAnswer(stats.get(questionId), { questionId, givenAnswer, isCorrect, answeredAt: now }),
      );
    }
  }

  function recordExams(examCount: number, errorsPerExam: number): void {
    for (let examIndex = 0; examIndex < examCount; examIndex += 1) {
      const questionIds = drawExamQuestions(index, new Set(stats.keys()), random);
      recordAnswers(questionIds.slice(0, errorsPerExam), false);
      recordAnswers(questionIds.slice(errorsPerExam), true);
    }
  }

  function recordWholeList(errorProbability: number): void {
    for (const questionId of shuffleItems(listQuestionIds(index), random))
      recordAnswers([questionId], random() >= errorProbability);
  }

  function recordReview(): void {
    const questionIds = [...stats.values()].flatMap(({ inReview, questionId }) =>
      inReview ? questionId : [],
    );
    for (let streak = 0; streak < REVIEW_EXIT_STREAK; streak += 1) recordAnswers(questionIds, true);
  }

  function advanceClock(durationMs: number): void {
    now += durationMs;
  }

  return {
    getStats: () => [...stats.values()],
    getNow: () => now,
    recordAnswers,
    recordExams,
    recordWholeList,
    recordReview,
    advanceClock,
  };
}
