import { splitIntoChunks } from '../domain/collections';
import {
  deleteContent,
  insertContentMeta,
  insertQuestions,
  insertReferenceTables,
  selectLoadedContentVersion,
} from './database/contentRepository';
import type { Database } from './database/createDatabase';
import { isLearnerStateCurrent } from './database/learnerStateRepository';
import { insertSearchCorpus } from './database/searchRepository';
import type { ContentSource } from './dependencies';
import { rebuildLearnerState } from './gradingService';
import { buildSearchCorpus } from './search/buildSearchCorpus';

const IMPORT_BATCH_SIZE = 500;

export class ContentImportError extends Error {}

export type ImportProgressListener = (importedQuestionCount: number) => void;

/**
 * Replaces the content tables unless they already hold the bundled version. The loaded version is cleared
 * first and written last, so an interrupted import starts again at the next launch. The learner state is
 * derived again only if questions were added, withdrawn or regrouped.
 */
export async function importContent(
  database: Database,
  content: Pick<ContentSource, 'meta' | 'loadTables'>,
  onProgress?: ImportProgressListener,
): Promise<void> {
  if ((await database.read(selectLoadedContentVersion)) === content.meta.contentVersion) return;

  try {
    onProgress?.(0);
    const tables = await content.loadTables();
    await database.write(async (executor) => {
      await deleteContent(executor);
      await insertReferenceTables(executor, tables);
      await insertSearchCorpus(executor, buildSearchCorpus(tables));
    });

    let importedCount = 0;
    for (const batch of splitIntoChunks(tables.questions, IMPORT_BATCH_SIZE)) {
      await database.write((executor) => insertQuestions(executor, batch));
      importedCount += batch.length;
      onProgress?.(importedCount);
    }
    await database.write(async (executor) => {
      if (!(await isLearnerStateCurrent(executor))) await rebuildLearnerState(executor);
      await insertContentMeta(executor, content.meta);
    });
  } catch (cause) {
    throw new ContentImportError(`Import of contentVersion ${content.meta.contentVersion} failed.`, {
      cause,
    });
  }
}
