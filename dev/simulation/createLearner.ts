import { drawUniform, GUESSED_TOPIC_COUNT, POPULATION_RANGES, type LearnerModel } from './learnerModels';
import { sumBy } from '../../domain/collections';
import type { QuestionIndex } from '../../domain/questionIndex';
import { shuffleItems, type RandomSource } from '../../domain/random';
import { computePassProbability } from '../../domain/readiness/computePassProbability';
import type { SessionMode } from '../../domain/session';

export interface Learner {
  /** Returns whether the answer is correct, or null for a blank, and learns from the feedback. */
  answerQuestion(questionId: string, mode: SessionMode, day: number): boolean | null;
  /** Computed from the learner's hidden state, which the estimate never reads. */
  getTruePassProbability(day: number): number;
}

export function createLearner(index: QuestionIndex, model: LearnerModel, random: RandomSource): Learner {
  const initiallyKnownShare = drawUniform(POPULATION_RANGES.initiallyKnownShare, random);
  const learnerParameters = {
    slipProbability: drawUniform(POPULATION_RANGES.slipProbability, random),
    learningRate: drawUniform(POPULATION_RANGES.learningRate, random),
    constantErrorProbability: drawUniform(POPULATION_RANGES.constantErrorProbability, random),
  };
  const blankProbability = model.leavesBlanks ? drawUniform(POPULATION_RANGES.blankProbability, random) : 0;
  const guessedTopics = shuffleItems(index, random).slice(0, GUESSED_TOPIC_COUNT);

  const topics = index.map((topic) => {
    const knownShare = initiallyKnownShare + drawUniform(POPULATION_RANGES.topicOffset, random);
    const statements = topic.rules.flatMap(({ questions }) => {
      const parameters = {
        ...learnerParameters,
        statementCount: questions.length,
        isInitiallyKnown: random() < knownShare,
        isInGuessedTopic: guessedTopics.includes(topic),
      };
      const memory = model.createRuleMemory(parameters, random);
      return questions.map(({ id }, statementIndex) => ({ id, statementIndex, memory }));
    });
    return { questionsPerExam: topic.questionsPerExam, statements };
  });
  const statementsById = new Map(
    topics.flatMap(({ statements }) => statements.map((statement) => [statement.id, statement])),
  );

  return {
    answerQuestion(questionId, mode, day): boolean | null {
      const statement = statementsById.get(questionId);
      if (!statement) throw new Error(`questionId ${questionId} is not in the index.`);
      const { statementIndex, memory } = statement;
      const isBlank = mode === 'exam' && random() < blankProbability;
      const isCorrect = !isBlank && random() >= memory.getErrorProbability(statementIndex, day);
      memory.applyFeedback(statementIndex, isCorrect, day);
      return isBlank ? null : isCorrect;
    },
    getTruePassProbability: (day) =>
      computePassProbability(
        topics.flatMap(({ questionsPerExam, statements }) => {
          const wrongProbability =
            sumBy(statements, ({ memory, statementIndex }) =>
              memory.getErrorProbability(statementIndex, day),
            ) / statements.length;
          const errorProbability = blankProbability + (1 - blankProbability) * wrongProbability;
          return new Array<number>(questionsPerExam).fill(errorProbability);
        }),
      ),
  };
}
