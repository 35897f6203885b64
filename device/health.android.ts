import Constants from 'expo-constants';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  readRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { HealthAccess, HealthSample, HealthStore } from '@/types/health';
import { instantsOf } from '@/utils/days';
import { accessFrom, obstacleTo, sampleMoment, type HealthUse } from '@/utils/health';

/** `initialize` throws where Health Connect is missing or out of date. */
async function isReady(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function checkAccess(): Promise<HealthAccess> {
  if (!(await isReady())) return 'unavailable';
  const granted = await getGrantedPermissions();
  const has = (use: HealthUse): boolean =>
    granted.some(({ accessType, recordType }) => accessType === use && recordType === 'Weight');
  return accessFrom({ read: has('read'), write: has('write') });
}

export const healthStore: HealthStore = {
  checkAccess,

  async requestAccess() {
    if (!(await isReady())) return 'unavailable';
    await requestPermission([
      { accessType: 'read', recordType: 'Weight' },
      { accessType: 'write', recordType: 'Weight' },
      // Without this, reads stop 30 days before the grant.
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
    return checkAccess();
  },

  async readWeights(range) {
    const obstacle = obstacleTo('read', await checkAccess());
    if (obstacle) return obstacle;
    const { from, until } = instantsOf(range);
    const ownId = Constants.expoConfig?.android?.package;
    const samples: HealthSample[] = [];
    let pageToken: string | undefined;
    do {
      const page = await readRecords('Weight', {
        timeRangeFilter: { operator: 'between', startTime: from, endTime: until },
        pageToken,
      });
      for (const { metadata, time, weight } of page.records) {
        if (!metadata?.id) continue;
        // Java leaves out the milliseconds when they are zero, and instants are compared as text.
        const measuredAt = new Date(time).toISOString();
        const own = metadata.dataOrigin === ownId;
        samples.push({ externalId: metadata.id, measuredAt, kg: weight.inKilograms, own });
      }
      pageToken = page.pageToken;
    } while (pageToken);
    return samples;
  },

  async writeWeight(entry) {
    const obstacle = obstacleTo('write', await checkAccess());
    if (obstacle) return obstacle;
    await insertRecords([
      {
        recordType: 'Weight',
        time: sampleMoment(entry).toISOString(),
        weight: { unit: 'kilograms', value: entry.kg },
        metadata: {
          clientRecordId: entry.id,
          clientRecordVersion: Date.parse(entry.updatedAt),
          recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
        },
      },
    ]);
    return 'written';
  },
};

export async function openHealthSettings(): Promise<void> {
  openHealthConnectSettings();
}
