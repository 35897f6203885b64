import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SQLiteBindValue } from 'expo-sqlite';
import type { Db } from './database';

const ROWS_PER_STATEMENT = 500;

/**
 * Inserts rows, replacing those with the same key. Drizzle's builder takes seconds over a whole
 * diary, so the statement is written here from its column definitions.
 */
export async function putRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly Table['$inferSelect'][],
  onProgress?: (rowsWritten: number) => void,
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([, column]) => column.name).join();
  const slots = `(${columns.map(() => '?').join()})`;
  for (let first = 0; first < rows.length; first += ROWS_PER_STATEMENT) {
    const batch = rows.slice(first, first + ROWS_PER_STATEMENT);
    const values: unknown[] = [];
    for (const row of batch) {
      for (const [field, column] of columns) {
        values.push(row[field] === null ? null : column.mapToDriverValue(row[field]));
      }
    }
    await db.connection.query(
      `INSERT OR REPLACE INTO ${getTableName(table)} (${names}) VALUES ${batch.map(() => slots).join()}`,
      values as SQLiteBindValue[],
    );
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
