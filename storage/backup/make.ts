import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { BACKUP_FORMAT, BACKUP_VERSION } from '@/constants/backup';
import type { BackupFile, BackupList, BackupLists } from '@/types/backup';
import type { Settings } from '@/types/settings';
import type { Db } from '../database';
import { readReminders } from '../reminders';
import { deletions, importedSamples, RECORD_TABLES } from '../schema';

function asJson({ name, dataType }: SQLiteColumn): string {
  if (dataType === 'boolean')
    return `json(CASE ${name} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
  return dataType === 'json' ? `json(${name})` : name;
}

/** A whole table as one JSON text, which leaves SQLite several times faster than rows do. */
async function tableJson(db: Db, table: SQLiteTable, order: SQLiteColumn): Promise<string> {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  const fields = columns.map(([field, column]) => `'${field}', ${asJson(column)}`);
  const [[json]] = await db.connection.query(
    `SELECT json_group_array(json_object(${fields.join()}))
     FROM (SELECT * FROM ${getTableName(table)} ORDER BY ${order.name})`,
  );
  return json as string;
}

/** The diary's lists, as a JSON object's members. */
async function listsJson(db: Db): Promise<string> {
  const { bowelMovements, painReadings, dailyAssessments, weightEntries, notes } = RECORD_TABLES;
  const samples = await db.select().from(importedSamples);
  const reminders = await readReminders(db);
  const lists: Record<BackupList, string> = {
    bowelMovements: await tableJson(db, bowelMovements, bowelMovements.occurredAt),
    painReadings: await tableJson(db, painReadings, painReadings.occurredAt),
    dailyAssessments: await tableJson(db, dailyAssessments, dailyAssessments.date),
    // SQLite's JSON would round a weight to 15 digits.
    weightEntries: JSON.stringify(
      await db.select().from(weightEntries).orderBy(weightEntries.date),
    ),
    notes: await tableJson(db, notes, notes.occurredAt),
    deletions: await tableJson(db, deletions, deletions.key),
    importedSampleIds: JSON.stringify(samples.map(({ externalId }) => externalId)),
    reminders: JSON.stringify(reminders.map(({ notificationIds, ...reminder }) => reminder)),
  };
  return Object.entries(lists)
    .map(([name, json]) => `"${name}":${json}`)
    .join();
}

export async function readLists(db: Db): Promise<BackupLists> {
  return JSON.parse(`{${await listsJson(db)}}`);
}

const membersOf = (object: object): string => JSON.stringify(object).slice(1, -1);

function fileOf(lists: string, { locale, weightUnit, appearance }: Settings): BackupFile {
  const exportedAt = new Date().toISOString();
  const settings = { locale, weightUnit, appearance };
  const head = membersOf({ format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, settings });
  return { exportedAt, text: `{${head},${lists}}` };
}

export function backUpLists(lists: BackupLists, settings: Settings): BackupFile {
  return fileOf(membersOf(lists), settings);
}

/** Rejects if the file is damaged, since damage can read as rows that no restore would take. */
export async function backUpDiary(db: Db, settings: Settings): Promise<BackupFile> {
  const [[verdict]] = await db.connection.query('PRAGMA quick_check(1)');
  if (verdict !== 'ok') throw new Error(`database disk image is malformed: ${verdict}`);
  return fileOf(await listsJson(db), settings);
}
