import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SQLiteBindValue } from 'expo-sqlite';
import type { Db } from './database';

const ROWS_PER_STATEMENT = 500;

/** The fields that put a table in time order, whichever of them it has. */
const ORDER = ['occurredAt', 'date', 'recordedAt', 'id', 'key'];

function asJson(column: SQLiteColumn): string {
  const { name, dataType } = column;
  if (dataType === 'boolean')
    return `json(CASE ${name} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
  // JSON alone would round it to 15 digits.
  if (column.getSQLType() === 'real') return `json(quote(${name}))`;
  return dataType === 'json' ? `json(${name})` : name;
}

/** SQL for a table's rows as one JSON list, which leaves SQLite several times faster than rows do. */
export function rowsAsJson(table: SQLiteTable, where = 'true'): string {
  const columns: Record<string, SQLiteColumn> = getTableColumns(table);
  const fields = Object.entries(columns).map(([field, column]) => `'${field}', ${asJson(column)}`);
  const order = ORDER.filter((field) => field in columns).map((field) => columns[field].name);
  return `SELECT json_group_array(json_object(${fields.join()}))
    FROM (SELECT * FROM ${getTableName(table)} WHERE ${where} ORDER BY ${order.join() || 1})`;
}

/** Drizzle's builder takes seconds over a whole diary, so this is written from its columns. */
function putStatement(table: SQLiteTable, rowCount: number): string {
  const names = Object.values(getTableColumns(table)).map(({ name }) => name);
  const slots = Array(rowCount).fill(`(${names.map(() => '?').join()})`);
  return `INSERT OR REPLACE INTO ${getTableName(table)} (${names.join()}) VALUES ${slots.join()}`;
}

/** Inserts rows, replacing those with the same key. */
export async function putRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly Table['$inferSelect'][],
  onProgress?: (rowsWritten: number) => void,
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  for (let first = 0; first < rows.length; first += ROWS_PER_STATEMENT) {
    const batch = rows.slice(first, first + ROWS_PER_STATEMENT);
    const values: unknown[] = [];
    for (const row of batch) {
      for (const [field, column] of columns) {
        values.push(row[field] === null ? null : column.mapToDriverValue(row[field]));
      }
    }
    await db.connection.query(putStatement(table, batch.length), values as SQLiteBindValue[]);
    onProgress?.(batch.length);
  }
}

/** Deletes the rows whose `column` holds one of `keys`, however many there are. */
export async function removeRows(db: Db, column: SQLiteColumn, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await db.connection.query(
    `DELETE FROM ${getTableName(column.table)} WHERE ${column.name} IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(keys)],
  );
}
