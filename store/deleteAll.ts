import { clearAllFiles } from '@/device/historyFolder';
import { destroyDatabase } from '@/storage/database';
import { Refusal } from '@/utils/refusal';
import { dayOf } from '@/utils/days';
import type { Thunk } from '.';
import { diaryApi } from './api';
import { syncReminders } from './reminders';
import { dayShown } from './session';
import { applySettings, firstLaunchSettings } from './settings';
import { toastsCleared } from './toasts';

/** Removes the diary, its files and its reminders, then returns to first launch. */
export function deleteAllData(): Thunk {
  return async (dispatch) => {
    // First, so that no Undo can write an entry into the empty diary.
    dispatch(toastsCleared());
    try {
      await clearAllFiles();
      await destroyDatabase();
    } catch {
      throw new Refusal('settings.wipe.failed');
    }
    await dispatch(syncReminders());
    dispatch(applySettings(firstLaunchSettings()));
    dispatch(dayShown(dayOf(new Date())));
    dispatch(diaryApi.util.resetApiState());
  };
}
