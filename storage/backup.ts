import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { BACKUP_FORMAT, BACKUP_VERSION } from '@/constants/backup';
import type { Backup, BackupList } from '@/types/backup';
import type { Settings } from '@/types/settings';
import type { Db } from './database';
import { readReminders } from './reminders';
import { deletions, importedSamples, RECORD_TABLES } from './schema';

function asJson({ name, dataType }: SQLiteColumn): string {
  if (dataType === 'boolean') return `json(iif(${name}, 'true', 'false'))`;
  return dataType === 'json' ? `json(${name})` : name;
}

/** A whole table as one JSON text, which leaves SQLite several times faster than rows do. */
async function readTable<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  order: SQLiteColumn,
): Promise<Table['$inferSelect'][]> {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  const fields = columns.map(([field, column]) => `'${field}', ${asJson(column)}`);
  const [[json]] = await db.connection.query(
    `SELECT json_group_array(json_object(${fields.join()}))
     FROM (SELECT * FROM ${getTableName(table)} ORDER BY ${order.name})`,
  );
  return JSON.parse(json as string);
}

export async function readLists(db: Db): Promise<Pick<Backup, BackupList>> {
  const { bowelMovements, painReadings, dailyAssessments, weightEntries, notes } = RECORD_TABLES;
  return {
    bowelMovements: await readTable(db, bowelMovements, bowelMovements.occurredAt),
    painReadings: await readTable(db, painReadings, painReadings.occurredAt),
    dailyAssessments: await readTable(db, dailyAssessments, dailyAssessments.date),
    // SQLite's JSON would round a weight to 15 digits.
    weightEntries: await db.select().from(weightEntries).orderBy(weightEntries.date),
    notes: await readTable(db, notes, notes.occurredAt),
    deletions: await readTable(db, deletions, deletions.key),
    importedSampleIds: (await db.select().from(importedSamples)).map((row) => row.externalId),
    reminders: (await readReminders(db)).map(({ notificationIds, ...reminder }) => reminder),
  };
}

export function backupOf(lists: Pick<Backup, BackupList>, settings: Settings): Backup {
  const { locale, weightUnit, appearance } = settings;
  const exportedAt = new Date().toISOString();
  return { exportedAt, ...lists, settings: { locale, weightUnit, appearance } };
}

/** Rejects if the file is damaged, since damage can read as rows that no restore would take. */
export async function readBackup(db: Db, settings: Settings): Promise<Backup> {
  const [[verdict]] = await db.connection.query('PRAGMA quick_check(1)');
  if (verdict !== 'ok') throw new Error(`database disk image is malformed: ${verdict}`);
  return backupOf(await readLists(db), settings);
}

export function backupText(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
}
