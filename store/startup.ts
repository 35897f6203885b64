import { timeZoneFingerprint } from '@/device/region';
import { restartApp } from '@/device/restart';
import { closeDatabase, watchForDamage } from '@/storage/database';
import { hadDiary } from '@/storage/diaryFiles';
import { regroupDays } from '@/storage/snapshots';
import { takeStartRead } from '@/storage/startRead';
import { causeOf, Refusal } from '@/utils/refusal';
import type { Thunk } from '.';
import { diaryApi } from './api';
import { damageFound, daysRegrouped, diaryFailed, diaryOpened, diaryVanished } from './diaryStatus';
import { applySettings } from './settings';

/** Opens the database, and loads the settings and today's entries for the first paint. */
export function openDiary(): Thunk {
  return async (dispatch, getState) => {
    try {
      const [{ stored, zone: groupedIn }, value] = await takeStartRead();
      if (!stored && hadDiary()) dispatch(diaryVanished());
      dispatch(applySettings(stored ?? getState().settings));
      dispatch(diaryApi.util.upsertQueryEntries([{ endpointName: 'day', arg: value.day, value }]));

      const zone = timeZoneFingerprint();
      if (zone !== groupedIn) await regroupDays(zone, (share) => dispatch(daysRegrouped(share)));
      watchForDamage(() => dispatch(damageFound()));
      dispatch(diaryOpened(zone));
    } catch (error) {
      // Opening refuses nothing but a diary from a newer release.
      dispatch(diaryFailed(error instanceof Refusal ? 'newer' : causeOf(error)));
    }
  };
}

/** Starts the app again, once every pending write is done. */
export function restartWhenIdle(): Promise<void> {
  return closeDatabase().finally(restartApp);
}
