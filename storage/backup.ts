import { BACKUP_FORMAT, BACKUP_VERSION } from '@/constants/backup';
import type { Backup } from './backupSchema';
import type { Settings } from '@/types/settings';
import { mergeDiaries } from '@/utils/mergeDiaries';
import { countRecords } from '@/utils/records';
import type { Db } from './database';
import { putRecords, readAllRecords } from './records';
import { putReminders, readReminders } from './reminders';
import { putRows } from './rows';
import { deletions, importedSamples } from './schema';
import { rescoreAll } from './snapshots';

export async function readBackup(db: Db, settings: Settings): Promise<Backup> {
  const { locale, weightUnit, appearance } = settings;
  const reminders = await readReminders(db);
  const samples = await db.select().from(importedSamples);
  return {
    exportedAt: new Date().toISOString(),
    ...(await readAllRecords(db)),
    deletions: await db.select().from(deletions),
    importedSampleIds: samples.map(({ externalId }) => externalId),
    reminders: reminders.map(({ notificationIds, ...reminder }) => reminder),
    settings: { locale, weightUnit, appearance },
  };
}

export function backupText(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
}

/** A reminder has no age to compare, so one that is already here, by id or by schedule, stays. */
async function addReminders(db: Db, incoming: Backup['reminders']): Promise<void> {
  const stored = await readReminders(db);
  const fresh = incoming.filter(
    ({ id, time, weekdays }) =>
      !stored.some(
        (held) => held.id === id || (held.time === time && `${held.weekdays}` === `${weekdays}`),
      ),
  );
  const rows = fresh.map((reminder) => ({ ...reminder, notificationIds: [] }));
  await putReminders(db, rows);
}

/** Merges a backup into the diary, and returns how many records that added or changed. */
export async function mergeBackup(
  db: Db,
  backup: Backup,
  onProgress: (share: number) => void,
): Promise<number> {
  const changed = mergeDiaries(await readAllRecords(db), backup);
  const total = countRecords(changed);
  let written = 0;
  await putRecords(db, changed, (rows) => onProgress((written += rows) / total));
  const sampleIds = [
    ...backup.importedSampleIds,
    ...backup.weightEntries.flatMap(({ externalId }) => externalId ?? []),
  ];
  await putRows(
    db,
    importedSamples,
    sampleIds.map((externalId) => ({ externalId })),
  );
  await addReminders(db, backup.reminders);
  if (total > 0) await rescoreAll(db);
  return total;
}
