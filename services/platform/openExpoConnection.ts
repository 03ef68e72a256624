import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../dependencies';

export async function openExpoConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
  return {
    async runQuery(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    runScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
