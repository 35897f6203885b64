import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { BackupList } from '@/types/backup';
import { deletions, importedSamples, RECORD_TABLES, reminders } from '../schema';

/** The table behind each of a backup's lists. */
export const BACKUP_TABLES: Record<BackupList, SQLiteTable> = {
  ...RECORD_TABLES,
  deletions,
  importedSampleIds: importedSamples,
  reminders,
};
export const BACKUP_LISTS = Object.keys(BACKUP_TABLES) as BackupList[];

export function keyColumnOf(table: SQLiteTable): SQLiteColumn {
  return Object.values<SQLiteColumn>(getTableColumns(table)).find(({ primary }) => primary)!;
}

/** The column that says when each row is from, in a table that has one. */
export function timeColumnOf(table: SQLiteTable): SQLiteColumn | undefined {
  const columns: Partial<Record<string, SQLiteColumn>> = getTableColumns(table);
  return columns.occurredAt ?? columns.date;
}

/** Rows as a backup holds them. Notification ids belong to one phone, and a sample is only its id. */
export function itemsOfRows(list: BackupList, rows: Record<string, unknown>[]): unknown[] {
  if (list === 'reminders') return rows.map(({ notificationIds, ...reminder }) => reminder);
  return list === 'importedSampleIds' ? rows.map(({ externalId }) => externalId) : rows;
}
