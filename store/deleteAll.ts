import { removeCopies } from '@/device/copies';
import { clearAllFiles } from '@/device/historyFolder';
import { i18n } from '@/locales';
import { destroyDatabase } from '@/storage/database';
import { regroupDays } from '@/storage/snapshots';
import { dayOf } from '@/utils/days';
import { explainFailure, Refusal } from '@/utils/refusal';
import type { Thunk } from '.';
import { diaryApi } from './api';
import { diaryErased, diaryReplaced } from './diaryStatus';
import { rescheduleReminders } from './reminders';
import { dayShown } from './session';
import { applySettings, firstLaunchSettings } from './settings';

/** Removes the diary, its files and its reminders, then returns to first launch. */
export function deleteAllData(): Thunk {
  return async (dispatch, getState) => {
    // First, so that no Undo can write an entry into the empty diary.
    dispatch(diaryReplaced());
    try {
      removeCopies();
      await clearAllFiles();
      await destroyDatabase();
    } catch {
      throw new Refusal('settings.wipe.failed');
    }
    // Notes the zone, to spare the next start regrouping whatever has been restored by then.
    await regroupDays(getState().session.zones.atStart, () => {}).catch(() => {});
    const leftover = await dispatch(rescheduleReminders()).then(
      () => null,
      (error) => explainFailure(error, i18n.t),
    );
    dispatch(diaryErased(leftover));
    dispatch(applySettings(firstLaunchSettings()));
    dispatch(dayShown(dayOf(new Date())));
    dispatch(diaryApi.util.resetApiState());
  };
}
