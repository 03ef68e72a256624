import { desc, eq } from 'drizzle-orm/sql';

import { questions } from './contentSchema';
import type { Executor } from './createDatabase';
import { savedQuestions } from './progressSchema';

/** Returns the saved questions that are in the current list, most recently saved first. */
export async function selectSavedQuestionIds(executor: Executor): Promise<string[]> {
  const rows = await executor
    .select({ id: questions.id })
    .from(savedQuestions)
    .innerJoin(questions, eq(questions.id, savedQuestions.questionId))
    .orderBy(desc(savedQuestions.sequence));
  return rows.map((row) => row.id);
}

export async function insertSavedQuestion(executor: Executor, questionId: string): Promise<void> {
  await executor.insert(savedQuestions).values({ questionId }).onConflictDoNothing();
}

export async function deleteSavedQuestion(executor: Executor, questionId: string): Promise<void> {
  await executor.delete(savedQuestions).where(eq(savedQuestions.questionId, questionId));
}
