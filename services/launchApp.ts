import type { Preferences } from '../domain/preferences';
import type { SessionWithItems } from '../domain/session';
import { NewerDatabaseError, openDatabase } from './database/openDatabase';
import { abandonSessionsWithWithdrawnQuestions } from './database/sessionRepository';
import type { AppDependencies } from './dependencies';
import { recoverActiveExam } from './examService';
import { ContentImportError, importContent, type ImportProgressListener } from './importContent';
import { loadPreferences } from './preferenceService';
import { createServiceContext, type ServiceContext } from './serviceContext';

export interface LaunchResult {
  context: ServiceContext;
  preferences: Preferences;
  /** The exam that was running when the process ended: still active, or submitted if it expired since. */
  interruptedExam: SessionWithItems | null;
}

export type LaunchFailure = 'import' | 'newerDatabase' | 'unreadableDatabase';

export function classifyLaunchError(error: unknown): LaunchFailure {
  if (error instanceof ContentImportError) return 'import';
  return error instanceof NewerDatabaseError ? 'newerDatabase' : 'unreadableDatabase';
}

/** Opens the database, brings its content up to date and recovers the active sessions. */
export async function launchApp(
  dependencies: AppDependencies,
  onImportProgress?: ImportProgressListener,
): Promise<LaunchResult> {
  const [database, preferences] = await Promise.all([
    openDatabase(dependencies.openConnection),
    loadPreferences(dependencies.preferenceStore, dependencies.logError),
  ]);
  try {
    await importContent(database, dependencies.content, onImportProgress);
    const interruptedExam = await database.write(async (executor) => {
      const now = dependencies.getCurrentTime();
      await abandonSessionsWithWithdrawnQuestions(executor, now);
      return recoverActiveExam(executor, now);
    });
    return { context: createServiceContext(database, dependencies), preferences, interruptedExam };
  } catch (error) {
    await database.close();
    throw error;
  }
}
