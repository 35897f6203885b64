import { backUpDiary } from '@/storage/backup/make';
import { read } from '@/storage/database';
import type { BackupFile } from '@/types/backup';
import type { Instant } from '@/types/records';
import { causeOf, Refusal } from '@/utils/refusal';
import type { Thunk } from '.';
import { damageShown } from './diaryStatus';
import { saveSettings } from './settings';

/** Backs up the whole diary. A damaged one gets its own screen instead, and no file. */
export function makeBackup(): Thunk<Promise<BackupFile | undefined>> {
  return async (dispatch, getState) => {
    try {
      return await read((db) => backUpDiary(db, getState().settings));
    } catch (error) {
      if (causeOf(error) !== 'damaged') throw error;
      dispatch(damageShown());
      return undefined;
    }
  };
}

/** A backup counts as made once it is in a folder, or the user says that it arrived. */
export function noteBackup(madeAt: Instant): Thunk {
  return (dispatch) =>
    dispatch(saveSettings({ lastBackupAt: madeAt })).catch((error) => {
      throw causeOf(error) === 'noStorage' ? new Refusal('backup.arrival.notNoted') : error;
    });
}
