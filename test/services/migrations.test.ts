import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';

import { dumpSchema, selectValue } from './support/databaseState';
import { launchTestApp } from './support/testApp';
import * as contentSchema from '../../services/database/contentSchema';
import bundledMigrations from '../../services/database/migrations/statements.json';
import * as progressSchema from '../../services/database/progressSchema';
import { createTestDevice } from '../support/createTestDevice';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../services/database/migrations');

test('statements.json holds the statements of the .sql files', () => {
  const fileNames = readdirSync(MIGRATIONS_DIRECTORY).filter((fileName) => fileName.endsWith('.sql'));
  const migrations = fileNames.sort().map((fileName) =>
    readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8')
      .replaceAll('\r\n', '\n')
      .split('--> statement-breakpoint')
      .map((statement) => statement.trim()),
  );
  expect(bundledMigrations).toEqual(migrations);
});

test('the migrations produce the Drizzle schema', async () => {
  const statements = await generateSQLiteMigration(
    await generateSQLiteDrizzleJson({}),
    await generateSQLiteDrizzleJson({ ...contentSchema, ...progressSchema }),
  );
  const expectedDevice = await createTestDevice();
  for (const statement of statements) expectedDevice.sqlite.run(statement);
  expect(dumpSchema(await launchTestApp())).toEqual(dumpSchema(expectedDevice));
});

test.each([
  ['user_version', bundledMigrations.length],
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
])('pragma %s is %s after a launch', async (name, expected) => {
  expect(selectValue(await launchTestApp(), `pragma ${name}`)).toBe(expected);
});
