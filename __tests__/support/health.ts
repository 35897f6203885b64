// The phone's health data, and the in-memory HealthStore over it. Reset before each test.
import type { HealthSample, HealthStore } from '@/types/health';
import { dayOf } from '@/utils/days';
import { accessFrom, obstacleTo, sampleMoment } from '@/utils/health';

const freshPhone = () => ({
  available: true,
  fault: null as 'fails' | 'hangs' | null,
  asked: false,
  grants: { read: false, write: false },
  /** What the user will allow at the system's prompt. */
  answer: { read: true, write: true },
  samples: [] as HealthSample[],
});

export const healthData = freshPhone();
export const resetHealthData = () => Object.assign(healthData, freshPhone());

export function answerPrompt() {
  Object.assign(healthData, { asked: true, grants: { ...healthData.answer } });
}

async function meetFault() {
  if (healthData.fault === 'fails') throw new Error('The health store failed');
  if (healthData.fault === 'hangs') await new Promise(() => {});
}

/** A sample replaces the one that was stored with the same `syncId`. */
export async function storeOwnSample(moment: Date, kg: number, syncId?: string) {
  await meetFault();
  const externalId = `own-${syncId ?? healthData.samples.length}`;
  healthData.samples = [
    ...healthData.samples.filter((sample) => sample.externalId !== externalId),
    { externalId, measuredAt: moment.toISOString(), kg, own: true },
  ];
  return externalId;
}

const checkAccess = async () =>
  healthData.available ? accessFrom(healthData.grants) : 'unavailable';

export const memoryHealthStore: HealthStore = {
  checkAccess,
  async requestAccess() {
    await meetFault();
    answerPrompt();
    return checkAccess();
  },
  async readWeights({ start, end }) {
    await meetFault();
    return (
      obstacleTo('read', await checkAccess()) ??
      healthData.samples.filter(
        ({ measuredAt }) => dayOf(measuredAt) >= start && dayOf(measuredAt) <= end,
      )
    );
  },
  async writeWeight(entry) {
    const obstacle = obstacleTo('write', await checkAccess());
    if (obstacle) return obstacle;
    await storeOwnSample(sampleMoment(entry), entry.kg, entry.id);
    return 'written';
  },
};
