import type { Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../services/dependencies';

/** Real SQLite for Node. Closing the connection keeps `database`, which stands for the file on disk. */
export function createSqlJsConnection(database: Database): SqlConnection {
  const runStatements = (sql: string, parameters?: SqlValue[]): Promise<unknown[][]> =>
    new Promise((resolve) => resolve(database.exec(sql, parameters)[0]?.values ?? []));
  return {
    runQuery: runStatements,
    async runScript(sql) {
      await runStatements(sql);
    },
    close: () => Promise.resolve(),
  };
}
