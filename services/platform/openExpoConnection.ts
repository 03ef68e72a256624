import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import { LRUCache } from 'lru-cache';

import type { SqlConnection } from '../dependencies';

/** More than the distinct statements of a study session or an exam. */
const MAX_PREPARED_STATEMENTS = 64;

export async function openExpoConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
  // Reuse saves two native calls per query. Closing the database finalizes the statements that remain.
  const statements = new LRUCache<string, SQLiteStatement>({
    max: MAX_PREPARED_STATEMENTS,
    // Finalizing repeats the error of the statement's last run, which that run has already reported.
    dispose: (statement) => void statement.finalizeAsync().catch(() => undefined),
  });

  return {
    async runQuery(sql, parameters) {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.set(sql, statement);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } catch (error) {
        statements.delete(sql);
        throw error;
      }
    },
    runScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
