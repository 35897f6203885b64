// The phone's health data, and the in-memory HealthStore over it. Reset before each test.
import type { HealthSample, HealthStore } from '@/types/health';
import { dayOf } from '@/utils/days';
import { accessFrom, obstacleTo, sampleMoment } from '@/utils/health';

const freshPhone = () => ({
  available: true,
  broken: false,
  asked: false,
  grants: { read: false, write: false },
  /** What the user will allow at the system's prompt. */
  answer: { read: true, write: true },
  samples: [] as (HealthSample & { own?: boolean })[],
});

export const healthData = freshPhone();
export const resetHealthData = () => Object.assign(healthData, freshPhone());

export function answerPrompt() {
  Object.assign(healthData, { asked: true, grants: { ...healthData.answer } });
}

export function storeOwnSample(moment: Date, kg: number) {
  if (healthData.broken) throw new Error('The health store failed');
  const externalId = `own-${healthData.samples.length}`;
  healthData.samples.push({ externalId, measuredAt: moment.toISOString(), kg, own: true });
  return externalId;
}

const checkAccess = async () =>
  healthData.available ? accessFrom(healthData.grants) : 'unavailable';

export const memoryHealthStore: HealthStore = {
  checkAccess,
  requestAccess() {
    answerPrompt();
    return checkAccess();
  },
  async readWeights({ start, end }) {
    if (healthData.broken) throw new Error('The health store failed');
    return (
      obstacleTo('read', await checkAccess()) ??
      healthData.samples.filter(
        ({ own, measuredAt }) => !own && dayOf(measuredAt) >= start && dayOf(measuredAt) <= end,
      )
    );
  },
  async writeWeight(entry) {
    const obstacle = obstacleTo('write', await checkAccess());
    if (obstacle) return obstacle;
    storeOwnSample(sampleMoment(entry), entry.kg);
    return 'written';
  },
};
