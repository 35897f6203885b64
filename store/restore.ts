import { BACKUP_LIMIT_BYTES } from '@/constants/backup';
import type { PickedFile } from '@/device/pickFile';
import { i18n } from '@/locales';
import { parseBackup } from '@/storage/backup/parse';
import { restoreBackup, type RestoreRequest } from '@/storage/backup/restore';
import type { Backup, RestoreEffects } from '@/types/backup';
import { dayOf } from '@/utils/days';
import { Refusal, refuseAs } from '@/utils/refusal';
import { describeRestore } from '@/wording/describeRestore';
import type { Thunk } from '.';
import { diaryApi } from './api';
import { diaryReplaced } from './diaryStatus';
import { scheduleRestoredReminders, SCHEDULING } from './reminders';
import { applySettings } from './settings';
import { orToast, showToast } from './toasts';

export async function readBackupFile(file: PickedFile): Promise<Backup> {
  if (file.size > BACKUP_LIMIT_BYTES) throw new Refusal('backup.tooLarge');
  return parseBackup(await file.text().catch(refuseAs('backup.unreadable')));
}

/** Schedules the restored reminders, and repeats `message` with a word on any that are left off. */
function setUpReminders({ added, changed }: RestoreEffects, message: string): Thunk {
  return async (dispatch) => {
    const off = await dispatch(scheduleRestoredReminders());
    const restored = [...added, ...changed.map(({ after }) => after)];
    const count = restored.filter(
      (item) => item.kind === 'reminder' && off.includes(item.id),
    ).length;
    if (count > 0) dispatch(showToast(`${message} ${i18n.t('backup.remindersOff', { count })}`));
  };
}

/** Merges a backup into the diary, whole or not at all, or returns the preview that must come first. */
export function restore(
  request: Omit<RestoreRequest, 'current'>,
): Thunk<Promise<RestoreEffects | null>> {
  return async (dispatch, getState) => {
    const current = getState().settings;
    const { effects, settings } = await restoreBackup({ ...request, current });
    if (!settings) return effects;

    dispatch(diaryReplaced());
    dispatch(diaryApi.util.invalidateTags(['Day', 'OtherDays', 'Derived', 'Reminders']));
    dispatch(applySettings(settings));
    // At first launch there were no settings yet for the file's to replace.
    const told = current.onboarded ? effects : { ...effects, settings: {} };
    const words = { t: i18n.t, locale: settings.locale };
    const message = describeRestore(told, 'did', dayOf(new Date()), words).join(' ');
    dispatch(showToast(message));
    // Its prompt waits for the user, which Today must not.
    void dispatch(orToast(setUpReminders(effects, message), SCHEDULING));
    return null;
  };
}
