import { Platform } from 'react-native';
import { healthStore } from '@/device/health';
import { i18n } from '@/locales';
import { write } from '@/storage/database';
import { importSamples, type ImportResult } from '@/storage/healthImports';
import type { HealthAccess } from '@/types/health';
import type { WeightEntry } from '@/types/records';
import { dayOf } from '@/utils/days';
import { allows, type HealthUse } from '@/utils/health';
import { Refusal } from '@/utils/refusal';
import type { Thunk } from '.';
import { diaryApi } from './api';
import { saveSettings } from './settings';
import { showToast } from './toasts';

const EARLIEST_IMPORT = '1971-01-01';

/** Where the wording that differs between Apple Health and Health Connect is. */
export const HEALTH_APP = Platform.OS === 'ios' ? 'health.apple' : 'health.android';

const refuseFault = (): Promise<never> => Promise.reject(new Refusal('health.fault'));

export function checkHealthAccess(): Promise<HealthAccess> {
  return healthStore.checkAccess().catch(refuseFault);
}

/** Reading comes on with the link, since an import still takes a tap. Writing has to be chosen. */
export function connectHealth(): Thunk<Promise<HealthAccess>> {
  return async (dispatch) => {
    const access = await healthStore.requestAccess().catch(refuseFault);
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
      const access = await healthStore.requestAccess().catch(refuseFault);
      if (!allows(access, use)) throw new Refusal(`health.stillOff.${use}`);
    }
    await dispatch(saveSettings(use === 'read' ? { healthRead: on } : { healthWrite: on }));
  };
}

export function importFromHealth(): Thunk<Promise<ImportResult>> {
  return async (dispatch) => {
    const range = { start: EARLIEST_IMPORT, end: dayOf(new Date()) };
    const samples = await healthStore.readWeights(range).catch(refuseFault);
    if (samples === 'unavailable') throw new Refusal(`${HEALTH_APP}.unavailable`);
    if (samples === 'denied') {
      throw new Refusal('health.import.denied', { how: i18n.t(`${HEALTH_APP}.howToAllow`) });
    }
    const result = await write((db) => importSamples(db, samples));
    if (result.added > 0) dispatch(diaryApi.util.invalidateTags(['Day', 'Derived']));
    return result;
  };
}

/** Follows the commit of a new weight, so a failure here cannot lose it. Never rejects. */
export function copyToHealth(entry: WeightEntry): Thunk {
  return async (dispatch, getState) => {
    const { healthLinked, healthWrite } = getState().settings;
    if (!healthLinked || !healthWrite || entry.source !== 'manual') return;
    const outcome = await healthStore.writeWeight(entry).catch(() => 'fault' as const);
    if (outcome === 'written') return;
    const app = i18n.t(`${HEALTH_APP}.name`);
    dispatch(showToast(i18n.t(`health.notWritten.${outcome}`, { app }), 'failure'));
  };
}
