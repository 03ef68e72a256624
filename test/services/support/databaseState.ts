import type { TestDevice } from '../../support/createTestDevice';

const ANSWER_TABLE_NAMES = ['sessions', 'session_items', 'question_stats', 'saved_questions'];
const PROGRESS_TABLE_NAMES = [...ANSWER_TABLE_NAMES, 'rule_records', 'topic_evidence'];

export function selectRows({ sqlite }: TestDevice, sql: string) {
  return sqlite.exec(sql)[0]?.values ?? [];
}

export function selectValue(device: TestDevice, sql: string) {
  return selectRows(device, sql)[0]?.[0];
}

export function countRows(device: TestDevice, tableName: string) {
  return selectValue(device, `select count(*) from ${tableName}`);
}

/** Returns a table's sorted rows as one text, which costs much less to read and compare than an array. */
function dumpTable(device: TestDevice, name: unknown) {
  const columns = selectValue(
    device,
    `select group_concat('"' || name || '"') from pragma_table_info('${name}')`,
  );
  return (
    selectValue(
      device,
      `select group_concat(line, char(10)) from (select json_array(${columns}) as line from ${name} order by 1)`,
    ) ?? ''
  );
}

function dumpTables(device: TestDevice, tableNames: unknown[]) {
  return Object.fromEntries(tableNames.map((name) => [name, dumpTable(device, name)]));
}

/** Returns the progress without the tables that are derived from it. */
export function dumpAnswers(device: TestDevice) {
  return dumpTables(device, ANSWER_TABLE_NAMES);
}

export function dumpProgress(device: TestDevice) {
  return dumpTables(device, PROGRESS_TABLE_NAMES);
}

export function dumpContent(device: TestDevice) {
  const tableNames = selectRows(device, "select name from sqlite_schema where type = 'table'").flat();
  return dumpTables(
    device,
    tableNames.filter((name) => !PROGRESS_TABLE_NAMES.includes(String(name))),
  );
}

/** Returns the columns, indexes and foreign keys, independent of the order in which they were created. */
export function dumpSchema(device: TestDevice) {
  return [
    `select t.name, c.name, c.type, c."notnull", c.dflt_value, c.pk
     from sqlite_schema t, pragma_table_info(t.name) c order by 1, 2`,
    `select i.name, c.seqno, c.name, i."unique", t.name
     from sqlite_schema t, pragma_index_list(t.name) i, pragma_index_info(i.name) c order by 1, 2`,
    'select t.name, k.* from sqlite_schema t, pragma_foreign_key_list(t.name) k order by 1, 2',
  ].map((sql) => selectRows(device, sql));
}
