import type { SqlConnection } from '../../services/dependencies';

/** Runs before each statement. It throws to make the statement fail, or returns a promise to delay it. */
export type StatementInterceptor = (sql: string) => Promise<void> | void;

export function interceptStatements(
  connection: SqlConnection,
  intercept: StatementInterceptor,
): SqlConnection {
  return {
    ...connection,
    async runQuery(sql, parameters) {
      await intercept(sql);
      return connection.runQuery(sql, parameters);
    },
    async runScript(sql) {
      await intercept(sql);
      return connection.runScript(sql);
    },
  };
}

/** Returns an interceptor that fails the `occurrence`-th statement that matches `pattern`, and no other. */
export function failStatement(pattern: RegExp, occurrence = 1): StatementInterceptor {
  let matchCount = 0;
  return (sql) => {
    if (!pattern.test(sql)) return;
    matchCount += 1;
    if (matchCount === occurrence)
      throw new Error(`Injected failure of statement ${occurrence} matching ${pattern}.`);
  };
}
