import type { HealthStore } from '@/types/health';

// A browser has no health store. Phones use the .ios and .android files.

const unavailable = async () => 'unavailable' as const;

export const healthStore: HealthStore = {
  checkAccess: unavailable,
  requestAccess: unavailable,
  readWeights: unavailable,
  writeWeight: unavailable,
};

export async function openHealthSettings(): Promise<void> {}
