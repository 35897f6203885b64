import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { BACKUP_FORMAT, BACKUP_LIMIT_BYTES, BACKUP_VERSION } from '@/constants/backup';
import type { Backup, BackupFile, BackupList, BackupLists } from '@/types/backup';
import { Refusal } from '@/utils/refusal';
import { checkIntegrity, damageError, type Db } from '../database';
import { backupSchema } from '../validation';
import { BACKUP_LISTS, BACKUP_TABLES, itemOfRow, keyColumnOf, timeColumnOf } from './tables';

function asJson({ name, dataType }: SQLiteColumn): string {
  if (dataType === 'boolean')
    return `json(CASE ${name} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
  return dataType === 'json' ? `json(${name})` : name;
}

async function readRows(db: Db, list: BackupList): Promise<Record<string, unknown>[]> {
  const table = BACKUP_TABLES[list];
  const order = timeColumnOf(table) ?? keyColumnOf(table);
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  // One JSON text leaves SQLite several times faster than rows do, but rounds a real to 15 digits.
  if (columns.some(([, column]) => column.getSQLType() === 'real')) {
    return db.select().from(table).orderBy(order);
  }
  const fields = columns.map(([field, column]) => `'${field}', ${asJson(column)}`);
  const [[json]] = await db.connection.query(
    `SELECT json_group_array(json_object(${fields.join()}))
     FROM (SELECT * FROM ${getTableName(table)} ORDER BY ${order.name})`,
  );
  return JSON.parse(json as string);
}

export async function readLists(db: Db): Promise<BackupLists> {
  const lists: Record<string, unknown[]> = {};
  for (const list of BACKUP_LISTS) {
    lists[list] = (await readRows(db, list)).map((row) => itemOfRow(list, row));
  }
  // The tables are checked against the records' types.
  return lists as unknown as BackupLists;
}

/** Refuses to make a file that is too large to restore. */
export function backupFileOf(lists: BackupLists, settings: Backup['settings']): BackupFile {
  const exportedAt = new Date().toISOString();
  const head = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, settings };
  const text = JSON.stringify({ ...head, ...lists });
  if (new TextEncoder().encode(text).length > BACKUP_LIMIT_BYTES) {
    throw new Refusal('backup.diaryTooLarge');
  }
  return { exportedAt, text };
}

/** Rejects if the diary is damaged, as it is if it holds anything that a restore would refuse. */
export async function backUpDiary(db: Db, preferences: Backup['settings']): Promise<BackupFile> {
  await checkIntegrity(db);
  const lists = await readLists(db);
  const { data, error } = backupSchema.safeParse({ ...lists, settings: preferences });
  if (error) throw damageError(error.issues[0].path.join());
  return backupFileOf(lists, data.settings);
}
