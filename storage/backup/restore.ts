import { RECORD_LISTS } from '@/constants/kinds';
import type { Backup, BackupLists, Item, ItemGroup, RestoreEffects } from '@/types/backup';
import type { Entry } from '@/types/entry';
import { PREFERENCES, type Settings } from '@/types/settings';
import { entriesOf, isDaily, keyOf, recordsOf } from '@/utils/entries';
import { scoreDays } from '@/utils/hbi';
import { mergeDiaries, type Merge, type Version } from '@/utils/mergeDiaries';
import { countRecords, isEmpty } from '@/utils/records';
import { write, type Db } from '../database';
import { putRecords } from '../records';
import { putReminders, reminderKey } from '../reminders';
import { putRows, removeRows } from '../rows';
import {
  deletions,
  drafts,
  hbiSnapshots,
  importedSamples,
  RECORD_TABLES,
  reminders,
} from '../schema';
import { patchSettings } from '../settings';
import { readLists } from './make';
import { keyColumnOf } from './tables';

export interface RestoreRequest {
  backup: Backup;
  current: Settings;
  /** The answer to a preview. Without one, a diary that needs a preview is left as it is. */
  answer?: { bringBack: ItemGroup[] };
  onProgress: (share: number) => void;
}

interface RestoreOutcome {
  effects: RestoreEffects;
  /** The settings now stored, or null for a preview. */
  settings: Settings | null;
}

function versionsOf(lists: BackupLists): Version[] {
  const saved = (key: string, item: Item): Version => ({ key, stamp: item.updatedAt, item });
  return [
    ...entriesOf(lists).map((entry) => saved(keyOf(entry), entry)),
    ...lists.reminders.map((row) => saved(reminderKey(row.id), { kind: 'reminder', ...row })),
    ...lists.deletions.map(({ key, deletedAt }) => ({ key, stamp: deletedAt, item: null })),
  ];
}

const isEntry = (item: Item | null): item is Entry => item !== null && item.kind !== 'reminder';
const isReminder = (item: Item | null) => item?.kind === 'reminder';

async function writeEntries(
  db: Db,
  { items, writes }: Merge,
  onProgress: RestoreRequest['onProgress'],
): Promise<void> {
  const outgoing = writes.map(({ replaced }) => replaced).filter(isEntry);
  const incoming = writes.map(({ item }) => item).filter(isEntry);
  if (outgoing.length + incoming.length === 0) return;

  const old = recordsOf(outgoing);
  for (const list of RECORD_LISTS) {
    const table = RECORD_TABLES[list];
    const keys = old[list].map((record) => ('id' in record ? record.id : record.date));
    await removeRows(db, keyColumnOf(table), keys);
  }

  // A day's answers share a row, so it is written whole if any of them changes.
  const entries = items.filter(isEntry);
  const answered = new Set([...outgoing, ...incoming].filter(isDaily).map(({ date }) => date));
  const records = recordsOf([
    ...incoming.filter((entry) => !isDaily(entry)),
    ...entries.filter((entry) => isDaily(entry) && answered.has(entry.date)),
  ]);
  const total = countRecords(records);
  let written = 0;
  await putRecords(db, records, (rows) => onProgress((written += rows) / total));

  const snapshots = scoreDays(recordsOf(entries)).map(({ snapshot }) => snapshot);
  await db.delete(hbiSnapshots);
  await putRows(db, hbiSnapshots, snapshots);
}

async function writeReminders(db: Db, { writes }: Merge): Promise<void> {
  const outgoing = writes.map(({ replaced }) => replaced).filter(isReminder);
  const incoming = writes.map(({ item }) => item).filter(isReminder);
  const ids = outgoing.map(({ id }) => id);
  await removeRows(db, reminders.id, ids);
  await putReminders(
    db,
    incoming.map((reminder) => ({ ...reminder, notificationIds: [] })),
  );
}

async function writeDeletions(db: Db, { writes }: Merge, held: Backup['deletions']): Promise<void> {
  const deleted = new Set(held.map(({ key }) => key));
  const stale = writes.map(({ key }) => key).filter((key) => deleted.has(key));
  const fresh = writes.flatMap(({ key, stamp, item }) => (item ? [] : { key, deletedAt: stamp }));
  await removeRows(db, deletions.key, stale);
  await putRows(db, deletions, fresh);
  // What was half typed over a note must not outlive it.
  await removeRows(
    db,
    drafts.key,
    fresh.map(({ key }) => key),
  );
}

function writeSampleIds(db: Db, { importedSampleIds, weightEntries }: Backup): Promise<void> {
  const ids = [...importedSampleIds, ...weightEntries.flatMap((row) => row.externalId ?? [])];
  const rows = [...new Set(ids)].map((externalId) => ({ externalId }));
  return putRows(db, importedSamples, rows);
}

/** The file's settings that differ from those here, but for any that the user has changed here. */
function settingsToTake({ settings }: Backup, current: Settings): Backup['settings'] {
  const taken = PREFERENCES.filter(
    (name) =>
      settings[name] && settings[name] !== current[name] && !current.ownPreferences.includes(name),
  );
  return Object.fromEntries(taken.map((name) => [name, settings[name]]));
}

/** A diary that had no entries now has none that the file lacks, so the file is its last backup. */
function asLastBackup({ exportedAt }: Backup): Partial<Settings> {
  const now = new Date().toISOString();
  return exportedAt ? { lastBackupAt: exportedAt < now ? exportedAt : now } : {};
}

/** Merges a backup into the diary in one transaction, or says what that would do. */
export function restoreBackup(request: RestoreRequest): Promise<RestoreOutcome> {
  const { backup, current, answer, onProgress } = request;
  return write(async (db) => {
    const held = await readLists(db);
    const merge = mergeDiaries(versionsOf(held), versionsOf(backup), answer?.bringBack ?? []);
    const effects = { ...merge.effects, settings: settingsToTake(backup, current) };
    const hasEntries = !isEmpty(held);
    const onlyAdds = [effects.changed, effects.removed, effects.deletedHere].flat().length === 0;
    if (!answer && (hasEntries || !onlyAdds)) return { effects, settings: null };

    await writeEntries(db, merge, onProgress);
    await writeReminders(db, merge);
    await writeDeletions(db, merge, held.deletions);
    await writeSampleIds(db, backup);
    const patch = {
      ...effects.settings,
      ...(!hasEntries && asLastBackup(backup)),
      onboarded: true,
    };
    return { effects, settings: await patchSettings(db, current, patch) };
  });
}
