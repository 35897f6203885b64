import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SQLiteBindValue } from 'expo-sqlite';
import type { Db } from './database';

const ROWS_PER_STATEMENT = 500;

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
