import { drawUniform, POPULATION_RANGES, type LearnerModel } from './learnerModels';
import { groupBy, sumBy } from '../../domain/collections';
import type { QuestionIndex } from '../../domain/questionIndex';
import type { GradedAnswer } from '../../domain/questionStat';
import type { RandomSource } from '../../domain/random';
import { computePassProbability } from '../../domain/readiness/computePassProbability';

export interface Learner {
  /** Answers a question and learns from the feedback. */
  answerQuestion(questionId: string, day: number): Omit<GradedAnswer, 'answeredAt'>;
  /** Computed from the learner's hidden state, which the estimate never reads. */
  getTruePassProbability(day: number): number;
}

export function createLearner(index: QuestionIndex, model: LearnerModel, random: RandomSource): Learner {
  const initiallyKnownShare = drawUniform(POPULATION_RANGES.initiallyKnownShare, random);
  const slipProbability = drawUniform(POPULATION_RANGES.slipProbability, random);
  const learningRate = drawUniform(POPULATION_RANGES.learningRate, random);

  const topics = index.map(({ questions, questionsPerExam }) => {
    const knownShare = initiallyKnownShare + drawUniform(POPULATION_RANGES.topicOffset, random);
    const statements = [...groupBy(questions, ({ groupId }) => groupId).values()].flatMap((group) => {
      const memory = model.createRuleMemory(
        {
          statementCount: group.length,
          isInitiallyKnown: random() < knownShare,
          slipProbability,
          learningRate,
        },
        random,
      );
      return group.map((question, statementIndex) => ({ question, statementIndex, memory }));
    });
    return { questionsPerExam, statements };
  });
  const statementsById = new Map(
    topics.flatMap(({ statements }) => statements.map((statement) => [statement.question.id, statement])),
  );

  return {
    answerQuestion(questionId, day): Omit<GradedAnswer, 'answeredAt'> {
      const statement = statementsById.get(questionId);
      if (!statement) throw new Error(`questionId ${questionId} is not in the index.`);
      const { question, statementIndex, memory } = statement;
      const isCorrect = random() >= memory.getErrorProbability(statementIndex, day);
      memory.applyFeedback(statementIndex, isCorrect, day);
      return { questionId, isCorrect, givenAnswer: isCorrect === question.answer };
    },
    getTruePassProbability: (day) =>
      computePassProbability(
        topics.map(({ questionsPerExam, statements }) => ({
          questionsPerExam,
          errorProbability:
            sumBy(statements, ({ memory, statementIndex }) =>
              memory.getErrorProbability(statementIndex, day),
            ) / statements.length,
        })),
      ),
  };
}
