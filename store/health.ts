import { Platform } from 'react-native';
import { healthStore } from '@/device/health';
import { i18n } from '@/locales';
import { write } from '@/storage/database';
import { importSamples } from '@/storage/healthImports';
import { dropHealthWrites } from '@/storage/healthWrites';
import type { HealthAccess, ImportResult } from '@/types/health';
import { dayOf } from '@/utils/days';
import { inTime } from '@/utils/deadline';
import { allows, type HealthUse } from '@/utils/health';
import { Refusal } from '@/utils/refusal';
import type { Thunk } from '.';
import { diaryApi } from './api';
import { saveSettings } from './settings';

const EARLIEST_IMPORT = '1971-01-01';

/** Where the wording that differs between Apple Health and Health Connect is. */
export const HEALTH_APP = Platform.OS === 'ios' ? 'health.apple' : 'health.android';

const refuseFault = (): Promise<never> => Promise.reject(new Refusal('health.fault'));

export function checkHealthAccess(): Promise<HealthAccess> {
  return inTime(healthStore.checkAccess()).catch(refuseFault);
}

function requestHealthAccess(): Promise<HealthAccess> {
  return inTime(healthStore.requestAccess(), 'prompt').catch(refuseFault);
}

/** Reading comes on with the link, since an import still takes a tap. Writing has to be chosen. */
export function connectHealth(): Thunk<Promise<HealthAccess>> {
  return async (dispatch) => {
    const access = await requestHealthAccess();
    if (allows(access, 'read') || allows(access, 'write')) {
      await dispatch(saveSettings({ healthLinked: true, healthRead: allows(access, 'read') }));
    }
    return access;
  };
}

export function disconnectHealth(): Thunk {
  return saveSettings({ healthLinked: false, healthRead: false, healthWrite: false });
}

/** Switching on asks again for a permission that is missing, and stays off without it. */
export function switchHealthUse(use: HealthUse, on: boolean): Thunk {
  return async (dispatch) => {
    if (on && !allows(await checkHealthAccess(), use)) {
      const access = await requestHealthAccess();
      if (!allows(access, use)) throw new Refusal(`health.stillOff.${use}`);
    }
    // What was waiting when writing was switched off is never sent.
    if (on && use === 'write') await write(dropHealthWrites);
    await dispatch(saveSettings(use === 'read' ? { healthRead: on } : { healthWrite: on }));
  };
}

export function importFromHealth(): Thunk<Promise<ImportResult>> {
  return async (dispatch) => {
    const range = { start: EARLIEST_IMPORT, end: dayOf(new Date()) };
    const samples = await inTime(healthStore.readWeights(range), 'import').catch(refuseFault);
    if (samples === 'unavailable') throw new Refusal(`${HEALTH_APP}.unavailable`);
    if (samples === 'denied') {
      throw new Refusal('health.import.denied', { how: i18n.t(`${HEALTH_APP}.howToAllow`) });
    }
    const result = await write((db) => importSamples(db, samples));
    if (result.added.length > 0) dispatch(diaryApi.util.invalidateTags(['Day', 'Derived']));
    return result;
  };
}
