import { BACKUP_VERSION } from '@/constants/backup';
import { backUpDiary } from '@/storage/backup/make';
import { closeDatabase, read } from '@/storage/database';
import { parseBackup } from '@/storage/backup/parse';
import { restoreBackup } from '@/storage/backup/restore';
import { firstLaunchSettings } from '@/store/settings';
import { noRecords } from '@/utils/records';
import { disk } from './sqlite';

export const fileOf = (content, version = BACKUP_VERSION) =>
  JSON.stringify({ format: 'crohns-diary-backup', version, ...noRecords(), ...content });

export const backUp = async () => (await read((db) => backUpDiary(db, firstLaunchSettings()))).text;

/** Restores as a user who accepts the preview does, and returns its effects. */
export async function restore(text, { bringBack = [] } = {}) {
  const request = { backup: parseBackup(text), current: firstLaunchSettings(), onProgress() {} };
  return (await restoreBackup({ ...request, answer: { bringBack } })).effects;
}

export const NO_EFFECT = { added: [], changed: [], removed: [], deletedHere: [], newerHere: 0 };

/** Returns a function that switches to the database of another phone, which starts empty. */
export function phones(first = 'A') {
  const stored = {};
  let current = first;
  return async (name) => {
    await closeDatabase();
    stored[current] = disk.bytes;
    disk.bytes = stored[(current = name)];
  };
}
