import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '../dependencies';

/** The query builder that repositories receive. */
export type Executor = SqliteRemoteDatabase;

/** Must await each statement before it sends the next. */
type Operation<Result> = (executor: Executor) => Promise<Result>;

export interface Database {
  read: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Runs `operation` in one transaction, and rolls it back if it throws. */
  write: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Like `write`, for emptying tables: with foreign keys enforced, SQLite deletes row by row. */
  writeWithoutForeignKeys: (operation: Operation<void>) => Promise<void>;
  close: () => Promise<void>;
}

/** Serialises every operation through one mutex: expo-sqlite does not isolate a transaction from other queries. */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const executor = drizzle(async (sql, parameters, method) => {
    const rows = await connection.runQuery(sql, parameters as SqlValue[]);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });

  async function runTransaction<Result>(operation: Operation<Result>): Promise<Result> {
    try {
      await connection.runScript('begin immediate');
      const result = await operation(executor);
      await connection.runScript('commit');
      return result;
    } catch (error) {
      // After some errors (a full disk, for one) SQLite has already rolled back, and `rollback` itself fails.
      await connection.runScript('rollback').catch(() => undefined);
      throw error;
    }
  }

  async function runWithoutForeignKeys(operation: Operation<void>): Promise<void> {
    await connection.runScript('pragma foreign_keys = off');
    try {
      await runTransaction(operation);
    } finally {
      // A failure here must not report a committed write as failed. The next launch sets the pragma again.
      await connection.runScript('pragma foreign_keys = on').catch(() => undefined);
    }
  }

  return {
    read: (operation) => mutex.runExclusive(() => operation(executor)),
    write: (operation) => mutex.runExclusive(() => runTransaction(operation)),
    writeWithoutForeignKeys: (operation) => mutex.runExclusive(() => runWithoutForeignKeys(operation)),
    close: () => mutex.runExclusive(connection.close),
  };
}
