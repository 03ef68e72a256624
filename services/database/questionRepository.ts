import { eq, inArray } from 'drizzle-orm/sql';

import { aggregateTuples } from './bulkRows';
import { examBlueprint, figures, questions, topics } from './contentSchema';
import type { Executor } from './createDatabase';
import { questionFigureColumns } from './figureRepository';
import type { QuestionDetail } from '../../domain/content';
import { createIndexedTopic, type QuestionIndex } from '../../domain/questionIndex';

export async function selectQuestionIndex(executor: Executor): Promise<QuestionIndex> {
  const rows = await executor
    .select({
      id: examBlueprint.topicId,
      number: topics.number,
      questionsPerExam: examBlueprint.questionsPerExam,
      tuples: aggregateTuples<[string, string, number, string | null]>(
        questions.id,
        questions.groupId,
        questions.answer,
        questions.duplicateOfId,
      ),
    })
    .from(examBlueprint)
    .innerJoin(topics, eq(topics.id, examBlueprint.topicId))
    .innerJoin(questions, eq(questions.topicId, examBlueprint.topicId))
    .groupBy(examBlueprint.topicId);

  return rows.map(({ tuples, ...topic }) =>
    createIndexedTopic({
      ...topic,
      questions: tuples.map(([id, groupId, answer, duplicateOfId]) => ({
        id,
        groupId,
        answer: answer === 1,
        duplicateOfId,
      })),
    }),
  );
}

/** Returns the questions in the order of `questionIds`, without the withdrawn ones. */
export async function selectQuestionDetails(
  executor: Executor,
  questionIds: string[],
): Promise<QuestionDetail[]> {
  const rows = await executor
    .select({
      id: questions.id,
      text: questions.text,
      answer: questions.answer,
      topicId: questions.topicId,
      groupId: questions.groupId,
      explanation: questions.explanation,
      keyPhrase: questions.keyPhrase,
      figure: questionFigureColumns,
    })
    .from(questions)
    .leftJoin(figures, eq(figures.id, questions.figureId))
    .where(inArray(questions.id, questionIds));

  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return questionIds.flatMap((questionId) => rowsById.get(questionId) ?? []);
}

export async function selectCorrectAnswers(
  executor: Executor,
  questionIds: string[],
): Promise<Map<string, boolean>> {
  const rows = await executor
    .select({ id: questions.id, answer: questions.answer })
    .from(questions)
    .where(inArray(questions.id, questionIds));
  return new Map(rows.map(({ id, answer }) => [id, answer]));
}
