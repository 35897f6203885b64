import isEqual from 'fast-deep-equal';
import { BACKUP_LIMIT_BYTES } from '@/constants/backup';
import type { PickedFile } from '@/device/pickFile';
import { i18n } from '@/locales';
import { parseBackup } from '@/storage/backup/parse';
import { restoreBackup, type RestoreRequest } from '@/storage/backup/restore';
import type { Backup, RestoreCounts } from '@/types/backup';
import { Refusal, refuseAs } from '@/utils/refusal';
import { describeRestore } from '@/wording/describeBackup';
import type { Thunk } from '.';
import { diaryApi } from './api';
import { diaryReplaced } from './diaryStatus';
import { scheduleRestoredReminders } from './reminders';
import { applySettings } from './settings';
import { showToast } from './toasts';

export async function readBackupFile(file: PickedFile): Promise<Backup> {
  if (file.size > BACKUP_LIMIT_BYTES) throw new Refusal('backup.tooLarge');
  return parseBackup(await file.text().catch(refuseAs('backup.unreadable')));
}

/** Merges a backup into the diary, whole or not at all, or returns the preview that must come first. */
export function restore(
  request: Omit<RestoreRequest, 'current'>,
): Thunk<Promise<RestoreCounts | null>> {
  return async (dispatch, getState) => {
    const current = getState().settings;
    const { counts, settings } = await restoreBackup({ ...request, current });
    if (!settings) return counts;

    dispatch(diaryReplaced());
    dispatch(diaryApi.util.invalidateTags(['Day', 'OtherDays', 'Derived', 'Reminders']));
    dispatch(applySettings(settings));
    const lines = describeRestore(counts, 'did', { t: i18n.t, locale: settings.locale });
    if (
      current.onboarded &&
      !isEqual(settings, { ...current, lastBackupAt: settings.lastBackupAt })
    ) {
      lines.push(i18n.t('backup.tookSettings'));
    }
    dispatch(showToast(lines.join(' ')));
    // Its prompt waits for the user, which Today must not.
    void dispatch(scheduleRestoredReminders());
    return null;
  };
}
