/** Collects the SQL files of drizzle-kit into one JSON module, which Metro, Jest and Node can all import. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { readMigrationFiles } from 'drizzle-orm/migrator';

import { PROJECT_DIRECTORY } from './paths';

const migrationsDirectory = path.join(PROJECT_DIRECTORY, 'services', 'database', 'migrations');
const statements = readMigrationFiles({ migrationsFolder: migrationsDirectory }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync(path.join(migrationsDirectory, 'statements.json'), `${JSON.stringify(statements, null, 2)}\n`);
