import { sql } from 'drizzle-orm/sql';

import type { SqlConnection } from '../dependencies';
import { createDatabase, type Database } from './createDatabase';
import migrations from './migrations/statements.json';

/** The storage format version: `PRAGMA user_version` holds the number of migrations applied. */
export const FORMAT_VERSION = migrations.length;

const PRAGMAS = ['pragma journal_mode = wal', 'pragma synchronous = full', 'pragma foreign_keys = on'];

export class NewerDatabaseError extends Error {}

async function migrateDatabase(database: Database): Promise<void> {
  const [storedVersion] = await database.read((executor) => executor.get<[number]>(sql`pragma user_version`));
  if (storedVersion > FORMAT_VERSION) {
    throw new NewerDatabaseError(`user_version is ${storedVersion}, expected at most ${FORMAT_VERSION}.`);
  }
  if (storedVersion < 0) throw new RangeError(`user_version is ${storedVersion}, expected at least 0.`);
  if (storedVersion === FORMAT_VERSION) return;

  const statements = [...migrations.slice(storedVersion).flat(), `pragma user_version = ${FORMAT_VERSION}`];
  await database.write(async (executor) => {
    for (const statement of statements) await executor.run(sql.raw(statement));
  });
}

/** Opens and migrates the database. A file that is corrupt or from a newer version is closed unmodified. */
export async function openDatabase(openConnection: () => Promise<SqlConnection>): Promise<Database> {
  const connection = await openConnection();
  const database = createDatabase(connection);
  try {
    await migrateDatabase(database);
    // After the version check, because changing the journal mode writes to the file.
    await connection.runScript(PRAGMAS.join('; '));
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
