import {
  AuthorizationStatus,
  authorizationStatusFor,
  currentAppSource,
  isHealthDataAvailable,
  queryQuantitySamples,
  requestAuthorization,
  saveQuantitySample,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import type { HealthAccess, HealthStore } from '@/types/health';
import { instantsOf } from '@/utils/days';
import { obstacleTo, sampleMoment } from '@/utils/health';

const WEIGHT = 'HKQuantityTypeIdentifierBodyMass';
const NO_LIMIT = 0;

async function checkAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return 'unavailable';
  // This is the status for writing. Both are asked together, and a query before that is an error.
  const status = authorizationStatusFor(WEIGHT);
  if (status === AuthorizationStatus.notDetermined) return 'denied';
  return status === AuthorizationStatus.sharingAuthorized ? 'granted' : 'read-only';
}

export const healthStore: HealthStore = {
  checkAccess,

  async requestAccess() {
    if (isHealthDataAvailable())
      await requestAuthorization({ toRead: [WEIGHT], toShare: [WEIGHT] });
    return checkAccess();
  },

  async readWeights(range) {
    const obstacle = obstacleTo('read', await checkAccess());
    if (obstacle) return obstacle;
    const { from, until } = instantsOf(range);
    const samples = await queryQuantitySamples(WEIGHT, {
      unit: 'kg',
      limit: NO_LIMIT,
      ascending: true,
      filter: {
        date: { startDate: new Date(from), endDate: new Date(until), strictStartDate: true },
      },
    });
    const ownId = currentAppSource().bundleIdentifier;
    return samples.map(({ uuid, startDate, quantity, sourceRevision }) => ({
      externalId: uuid,
      measuredAt: startDate.toISOString(),
      kg: quantity,
      own: sourceRevision.source.bundleIdentifier === ownId,
    }));
  },

  async writeWeight(entry) {
    const obstacle = obstacleTo('write', await checkAccess());
    if (obstacle) return obstacle;
    const moment = sampleMoment(entry);
    const saved = await saveQuantitySample(WEIGHT, 'kg', entry.kg, moment, moment, {
      // HealthKit's own names for these keys. The library's typed ones lack the prefix.
      HKMetadataKeySyncIdentifier: entry.id,
      HKMetadataKeySyncVersion: Date.parse(entry.updatedAt),
    });
    if (!saved) throw new Error('HealthKit did not save the sample');
    return 'written';
  },
};

export function openHealthSettings(): Promise<void> {
  return Linking.openURL('x-apple-health://');
}
