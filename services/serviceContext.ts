import type { QuestionIndex } from '../domain/questionIndex';
import type { Database } from './database/createDatabase';
import { selectQuestionIndex } from './database/questionRepository';
import { selectSearchCorpus } from './database/searchRepository';
import type { AppDependencies } from './dependencies';
import { indexCorpus, type IndexedCorpus } from './search/buildSearchCorpus';

type ServiceDependencies = Pick<AppDependencies, 'getCurrentTime' | 'random' | 'generateId'>;

/** The first parameter of every use case. */
export interface ServiceContext extends ServiceDependencies {
  database: Database;
  /** Reads the database on first use, so it must not be called inside a transaction. */
  getQuestionIndex: () => Promise<QuestionIndex>;
  /** Like `getQuestionIndex`, it reads the database on first use. */
  getSearchCorpus: () => Promise<IndexedCorpus>;
}

/** Call after the content import: the context caches the question index and the search corpus. */
export function createServiceContext(
  database: Database,
  { getCurrentTime, random, generateId }: ServiceDependencies,
): ServiceContext {
  let questionIndex: QuestionIndex | undefined;
  let searchCorpus: IndexedCorpus | undefined;
  return {
    database,
    getCurrentTime,
    random,
    generateId,
    // The second check lets concurrent first calls share one query.
    getQuestionIndex: async () =>
      questionIndex ??
      database.read(async (executor) => (questionIndex ??= await selectQuestionIndex(executor))),
    getSearchCorpus: () =>
      database.read(async (executor) => (searchCorpus ??= indexCorpus(await selectSearchCorpus(executor)))),
  };
}
