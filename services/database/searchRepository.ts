import { inArray } from 'drizzle-orm/sql';

import { questions, searchCorpus } from './contentSchema';
import type { Executor } from './createDatabase';
import type { Question } from '../../domain/content';
import type { SearchCorpus } from '../search/buildSearchCorpus';

export type Statement = Pick<Question, 'id' | 'groupId' | 'text'>;

export async function insertSearchCorpus(executor: Executor, corpus: SearchCorpus): Promise<void> {
  await executor.insert(searchCorpus).values(corpus);
}

export async function selectSearchCorpus(executor: Executor): Promise<SearchCorpus> {
  const [row] = await executor.select().from(searchCorpus);
  if (!row) throw new Error('search_corpus has 0 rows, expected 1.');
  return row;
}

export function selectStatements(executor: Executor, questionIds: string[]): Promise<Statement[]> {
  return executor
    .select({ id: questions.id, groupId: questions.groupId, text: questions.text })
    .from(questions)
    .where(inArray(questions.id, questionIds));
}
