import { createSeededRandom } from '../../../../dev/createSeededRandom';
import { createItemRecorder, type ItemRecorder } from '../../../../dev/simulation/createItemRecorder';
import { createLearner } from '../../../../dev/simulation/createLearner';
import { RULE_MODEL } from '../../../../dev/simulation/learnerModels';
import { drawExamQuestions } from '../../../../domain/drawExamQuestions';
import { createLearnerState } from '../../../../domain/learnerState';
import { createIndexedTopic, type IndexedTopic, type QuestionIndex } from '../../../../domain/questionIndex';
import { estimatePassProbability } from '../../../../domain/readiness/estimatePassProbability';
import { selectTargetedQuestions } from '../../../../domain/readiness/selectTargetedQuestions';
import type { SessionMode } from '../../../../domain/session';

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
  return createIndexedTopic({ id, number: 1, questionsPerExam, questions });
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

/** A learner's history in memory. Tests that share a large index pass one `recordItem` for it. */
export class StudyHistory {
  readonly state = createLearnerState();
  readonly wrongIds: string[] = [];
  random = createSeededRandom(1);
  now = new Date(2027, 0, 8, 9).getTime();
  private lastExamIds = new Set<string>();

  constructor(
    readonly index: QuestionIndex,
    private readonly recordItem: ItemRecorder = createItemRecorder(index),
  ) {}

  recordAnswers(questionIds: string[], isCorrect: boolean | null, mode: SessionMode = 'topic') {
    const blankCount = isCorrect === null ? questionIds.length : 0;
    for (const id of questionIds)
      this.recordItem(this.state, id, { mode, isCorrect, answeredAt: this.now, blankCount });
    if (isCorrect === false) this.wrongIds.push(...questionIds);
  }

  /** `errorGrade` is null to leave the errors blank. */
  recordExams(examCount: number, errorsPerExam: number, errorGrade: false | null = false) {
    for (let examIndex = 0; examIndex < examCount; examIndex += 1) {
      const questionIds = drawExamQuestions(this.index, this.lastExamIds, this.random);
      this.lastExamIds = new Set(questionIds);
      this.recordAnswers(questionIds.slice(0, errorsPerExam), errorGrade, 'exam');
      this.recordAnswers(questionIds.slice(errorsPerExam), true, 'exam');
    }
  }

  /** Returns the true pass probability of the simulated rule learner who answered the quizzes. */
  simulateTargetedQuizzes(quizCount: number) {
    const { index, state, now, random } = this;
    const learner = createLearner(index, RULE_MODEL, random);
    for (let quizIndex = 0; quizIndex < quizCount; quizIndex += 1) {
      for (const id of selectTargetedQuestions(index, state.rules, { count: 20, now, random }))
        this.recordAnswers([id], learner.answerQuestion(id, 'targeted', 0), 'targeted');
    }
    return learner.getTruePassProbability(0);
  }

  getEstimate() {
    return estimatePassProbability(this.index, this.state, this.now);
  }

  getFigures() {
    const estimate = this.getEstimate();
    if (estimate.status !== 'available') throw new Error(`status is ${estimate.status}, expected available.`);
    return { probability: estimate.probability, expectedErrorCount: estimate.expectedErrorCount };
  }

  getProbability() {
    return this.getFigures().probability;
  }
}
