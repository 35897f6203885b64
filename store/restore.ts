import { BACKUP_LIMIT_BYTES } from '@/constants/backup';
import type { PickedFile } from '@/device/pickFile';
import { i18n } from '@/locales';
import { mergeBackup } from '@/storage/backup';
import { write } from '@/storage/database';
import { parseBackup } from '@/storage/parseBackup';
import { patchSettings } from '@/storage/settings';
import { Refusal } from '@/utils/refusal';
import type { Thunk } from '.';
import { diaryApi } from './api';
import { syncReminders } from './reminders';
import { applySettings } from './settings';
import { showToast } from './toasts';

/** Merges a backup file into the diary, whole or not at all. */
export function restoreBackup(file: PickedFile, onProgress: (share: number) => void): Thunk {
  return async (dispatch, getState) => {
    if (file.size > BACKUP_LIMIT_BYTES) throw new Refusal('backup.tooLarge');
    const text = await file.text().catch(() => Promise.reject(new Refusal('backup.unreadable')));
    const backup = parseBackup(text);
    const current = getState().settings;
    // The file's settings apply at first launch alone. Later, the user's own choices stand.
    const patch = current.onboarded
      ? {}
      : { ...backup.settings, onboarded: true, lastBackupAt: backup.exportedAt ?? null };
    const { count, settings } = await write(async (db) => ({
      count: await mergeBackup(db, backup, onProgress),
      settings: await patchSettings(db, current, patch),
    }));
    dispatch(diaryApi.util.invalidateTags(['Day', 'Derived', 'Reminders']));
    dispatch(applySettings(settings));
    dispatch(showToast(i18n.t(count ? 'backup.restored' : 'backup.nothingNew', { count })));
    await dispatch(syncReminders());
  };
}
