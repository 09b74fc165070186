import { type Selectable, sql } from 'kysely';

import type { Db } from '../db/database';
import type { Tables } from '../db/tables';

type RowOf<Table extends keyof Tables> = Selectable<Tables[Table]> & object;

function columnName(key: string): string {
  return key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** One parameter however many rows, which is several times faster than a list of values. */
export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: RowOf<Table>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}).map((key) => [key, columnName(key)] as const);
  const records = (rows as Record<string, unknown>[]).map((row) => {
    const record: Record<string, unknown> = {};
    for (const [key, column] of columns) record[column] = row[key];
    return record;
  });
  const name = sql.id(columnName(table));
  await sql`
    insert into ${name}
    select * from json_populate_recordset(null::${name}, ${JSON.stringify(records)})`.execute(db);
}

/** Takes the place of the stored rows that have the same key, and leaves the others. */
export async function replaceRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  key: keyof RowOf<Table> & string,
  rows: RowOf<Table>[],
): Promise<void> {
  const keys = rows.map((row) => row[key]);
  await sql`delete from ${sql.table(table)} where ${sql.ref(key)} = any(${keys})`.execute(db);
  await insertRows(db, table, rows);
}
