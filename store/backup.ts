import { shareText } from '@/device/share';
import { backupText, readBackup } from '@/storage/backup';
import { read } from '@/storage/database';
import { dayOf } from '@/utils/days';
import type { Thunk } from '.';
import { saveSettings } from './settings';

/** Makes a backup file and offers it to the share sheet. */
export function shareBackup(): Thunk {
  return async (dispatch, getState) => {
    const backup = await read((db) => readBackup(db, getState().settings));
    await shareText(
      `diary-backup-${dayOf(new Date())}.json`,
      backupText(backup),
      'application/json',
    );
    await dispatch(saveSettings({ lastBackupAt: backup.exportedAt }));
  };
}
