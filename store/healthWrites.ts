import { healthStore } from '@/device/health';
import { i18n } from '@/locales';
import { read, write } from '@/storage/database';
import { finishHealthWrite, queueHealthWrite, readHealthWrites } from '@/storage/healthWrites';
import type { WeightEntry } from '@/types/records';
import { inTime } from '@/utils/deadline';
import { createJobQueue } from '@/utils/jobQueue';
import type { State, Thunk } from '.';
import { HEALTH_APP } from './health';
import { showToast } from './toasts';

type Obstacle = 'denied' | 'unavailable' | 'fault';

const writesToHealth = ({ settings }: State): boolean =>
  settings.healthLinked && settings.healthWrite;

const inTurn = createJobQueue();

/** Sends a weight if it is still waiting. One that arrived unconfirmed is replaced, not doubled. */
function send(weightId: string): Thunk<Promise<Obstacle | null>> {
  return (_, getState) =>
    inTurn(async () => {
      const entry = (await read(readHealthWrites)).find(({ id }) => id === weightId);
      if (!entry || !writesToHealth(getState())) return null;
      const outcome = await inTime(healthStore.writeWeight(entry));
      if (outcome !== 'written') return outcome;
      await write((db) => finishHealthWrite(db, weightId));
      return null;
    }).catch(() => 'fault');
}

/** Silent, since the user was told when each first failed. Never rejects. */
export function sendWaitingWeights(): Thunk {
  return async (dispatch, getState) => {
    if (!writesToHealth(getState())) return;
    for (const { id } of await read(readHealthWrites).catch(() => [])) await dispatch(send(id));
  };
}

/** Follows the commit of a new weight, so a failure here cannot lose it. Never rejects. */
export function copyToHealth({ id }: WeightEntry): Thunk {
  return async (dispatch, getState) => {
    if (!writesToHealth(getState())) return;
    const obstacle = await write((db) => queueHealthWrite(db, id)).then(
      () => dispatch(send(id)),
      () => 'notQueued' as const,
    );
    if (!obstacle) return dispatch(sendWaitingWeights());
    const app = i18n.t(`${HEALTH_APP}.name`);
    dispatch(showToast(i18n.t(`health.notWritten.${obstacle}`, { app }), 'failure'));
  };
}
