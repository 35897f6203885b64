import { timeZoneFingerprint } from '@/device/region';
import { restartApp } from '@/device/restart';
import { closeDatabase, watchForDamage } from '@/storage/database';
import { hadDiary, isMarkedDamaged, markDamaged } from '@/storage/diaryFiles';
import { regroupDays } from '@/storage/snapshots';
import { takeStartRead } from '@/storage/startRead';
import { causeOf, Refusal } from '@/utils/refusal';
import type { Thunk } from '.';
import { diaryApi } from './api';
import {
  damageDismissed,
  damageFound,
  daysRegrouped,
  diaryFailed,
  diaryOpened,
  diaryVanished,
} from './diaryStatus';
import { applySettings } from './settings';

function noteDamage(): Thunk<void> {
  return (dispatch) => {
    dispatch(damageFound());
    try {
      markDamaged();
    } catch {
      // The disk may be full as well. The warning then lasts until the app is closed.
    }
  };
}

/** Keeps up the warning about damage that an earlier run found, since a start may not meet it. */
export function recallDamage(): Thunk<void> {
  return (dispatch, getState) => {
    if (!getState().diaryStatus.failure && isMarkedDamaged()) dispatch(damageDismissed());
  };
}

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
      watchForDamage(() => dispatch(noteDamage()));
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
