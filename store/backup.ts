import { shareText } from '@/device/share';
import { backUpDiary } from '@/storage/backup/make';
import { read } from '@/storage/database';
import type { BackupFile } from '@/types/backup';
import type { Instant } from '@/types/records';
import { dayOf } from '@/utils/days';
import { causeOf, Refusal } from '@/utils/refusal';
import type { Thunk } from '.';
import { damageShown } from './diaryStatus';
import { saveSettings } from './settings';

/** Offers a backup to the share sheet, and returns when it was made. */
export async function offerBackup({ text, exportedAt }: BackupFile): Promise<Instant> {
  await shareText(`diary-backup-${dayOf(new Date())}.json`, text, 'application/json');
  return exportedAt;
}

/** Backs up the whole diary. A damaged one gets its own screen instead, and returns no time. */
export function shareBackup(): Thunk<Promise<Instant | undefined>> {
  return async (dispatch, getState) => {
    try {
      return await offerBackup(await read((db) => backUpDiary(db, getState().settings)));
    } catch (error) {
      if (causeOf(error) !== 'damaged') throw error;
      dispatch(damageShown());
      return undefined;
    }
  };
}

/** A backup counts as made once the user says that it arrived. */
export function noteBackup(madeAt: Instant): Thunk {
  return (dispatch) =>
    dispatch(saveSettings({ lastBackupAt: madeAt })).catch((error) => {
      throw causeOf(error) === 'noStorage' ? new Refusal('backup.arrival.notNoted') : error;
    });
}
