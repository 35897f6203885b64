import { BACKUP_FORMAT, BACKUP_LIMIT_BYTES, BACKUP_VERSION } from '@/constants/backup';
import type { Backup, BackupFile, BackupLists } from '@/types/backup';
import { Refusal } from '@/utils/refusal';
import { checkIntegrity, damageError, type Db } from '../database';
import { rowsAsJson } from '../rows';
import { backupSchema } from '../validation';
import { BACKUP_LISTS, BACKUP_TABLES, itemsOfRows } from './tables';

export async function readLists(db: Db): Promise<BackupLists> {
  const lists: Record<string, unknown[]> = {};
  for (const list of BACKUP_LISTS) {
    const [[json]] = await db.connection.query(rowsAsJson(BACKUP_TABLES[list]));
    lists[list] = itemsOfRows(list, JSON.parse(json as string));
  }
  // The tables are checked against the records' types.
  return lists as unknown as BackupLists;
}

/** Refuses to make a file that is too large to restore. */
export function backupFileOf(lists: BackupLists, settings: Backup['settings']): BackupFile {
  const exportedAt = new Date().toISOString();
  const head = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, settings };
  const text = JSON.stringify({ ...head, ...lists });
  // A character takes three bytes at most, which spares nearly every diary the count.
  const mayNotFit = text.length * 3 > BACKUP_LIMIT_BYTES;
  if (mayNotFit && new TextEncoder().encode(text).length > BACKUP_LIMIT_BYTES) {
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
