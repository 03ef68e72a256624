/**
 * Moves many rows between JavaScript and SQLite as one JSON text. Building a statement with thousands of
 * parameters, or converting thousands of result rows, costs several times more than one JSON call.
 */
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm/sql';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getTableColumns } from 'drizzle-orm/utils';

import type { Executor } from './createDatabase';

/** Inserts `rows` with one statement. A row replaces a stored row that has the same key. */
export async function upsertRows<Table extends SQLiteTable>(
  executor: Executor,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns<SQLiteTable>(table));
  const tuples = rows.map((row: Record<string, unknown>) => columns.map(([key]) => row[key]));
  const columnNames = sql.raw(columns.map(([, column]) => `"${column.name}"`).join());
  const columnValues = sql.raw(columns.map((_, index) => `value ->> ${index}`).join());
  await executor.run(
    sql`insert or replace into ${table} (${columnNames}) select ${columnValues} from json_each(${JSON.stringify(tuples)})`,
  );
}

/** An aggregate that returns one tuple of `columns` per row. Boolean columns arrive as 0 or 1. */
export function aggregateTuples<Tuple extends unknown[]>(...columns: SQLWrapper[]): SQL<Tuple[]> {
  return sql`json_group_array(json_array(${sql.join(columns, sql`, `)}))`.mapWith(
    (json: string) => JSON.parse(json) as Tuple[],
  );
}
