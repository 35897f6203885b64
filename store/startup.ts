import { timeZoneFingerprint } from '@/device/region';
import { restartApp } from '@/device/restart';
import { i18n } from '@/locales';
import { closeDatabase, read } from '@/storage/database';
import { readSettings } from '@/storage/settings';
import { alignSnapshots } from '@/storage/snapshots';
import { Refusal } from '@/utils/refusal';
import type { Thunk } from '.';
import { diaryApi } from './api';
import { diaryFailed, diaryOpened } from './opening';
import { applySettings } from './settings';

function explainOpenFailure(error: unknown): string {
  if (error instanceof Refusal) return i18n.t(error.key);
  // A browser lets one tab at a time hold the database's files.
  if (/Access Handle/i.test(String(error))) return i18n.t('startup.otherTab');
  if (/disk is full/.test(String(error))) return i18n.t('startup.diskFull');
  return i18n.t('startup.unknown', { detail: String(error) });
}

/** Opens the database, and loads the settings and today's entries for the first paint. */
export function openDiary(): Thunk {
  return async (dispatch, getState) => {
    try {
      const stored = await read(readSettings);
      dispatch(applySettings(stored ?? getState().settings));
      const zone = timeZoneFingerprint();
      await alignSnapshots(zone);
      await dispatch(
        diaryApi.endpoints.day.initiate(getState().session.today, { subscribe: false }),
      );
      dispatch(diaryOpened(zone));
    } catch (error) {
      dispatch(diaryFailed(explainOpenFailure(error)));
    }
  };
}

/** Starts the app again, once every pending write is done. */
export function restartWhenIdle(): Promise<void> {
  return closeDatabase().finally(restartApp);
}
