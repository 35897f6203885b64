// Both native Health libraries, over the same data as the in-memory store.
import type * as HealthKit from '@kingstinct/react-native-healthkit';
import type * as HealthConnect from 'react-native-health-connect';
import { answerPrompt, healthData, storeOwnSample } from './health';

const OWN_ID = 'org.crohnsdiary.app';
const PAGE_SIZE = 1000;

const originOf = ({ own }: { own?: boolean }) => (own ? OWN_ID : 'com.example.scales');

function samplesBetween(from: Date | string, until: Date | string) {
  return healthData.samples.filter(
    ({ measuredAt }) =>
      new Date(measuredAt) >= new Date(from) && new Date(measuredAt) < new Date(until),
  );
}

function demand(condition: boolean, message: string) {
  if (!condition) throw new Error(message);
}

const { AuthorizationStatus } = jest.requireActual(
  '../../node_modules/@react-native-healthkit/core/src/types/Auth',
);

export const fakeHealthKit = {
  AuthorizationStatus,
  isHealthDataAvailable: () => healthData.available,
  currentAppSource: () =>
    ({ bundleIdentifier: OWN_ID }) as ReturnType<typeof HealthKit.currentAppSource>,
  authorizationStatusFor() {
    if (!healthData.asked) return AuthorizationStatus.notDetermined;
    return AuthorizationStatus[healthData.grants.write ? 'sharingAuthorized' : 'sharingDenied'];
  },
  async requestAuthorization() {
    demand(healthData.available, 'Health data is unavailable on this device');
    answerPrompt();
    // It means that the question was asked, whatever the answer.
    return true;
  },
  async queryQuantitySamples(_type, { unit, limit, filter }) {
    demand(healthData.asked, 'Authorization not determined');
    return samplesBetween(filter.date.startDate, filter.date.endDate)
      .filter(({ own }) => own || healthData.grants.read)
      .slice(0, limit || undefined)
      .map((sample) => ({
        uuid: sample.externalId,
        startDate: new Date(sample.measuredAt),
        // With no unit, it answers in the user's preferred one.
        quantity: unit === 'kg' ? sample.kg : sample.kg * 2.2,
        sourceRevision: { source: { bundleIdentifier: originOf(sample) } },
      })) as never;
  },
  async saveQuantitySample(_type, unit, value, start, _end, metadata) {
    demand(healthData.grants.write && unit === 'kg', 'Not authorized');
    const { HKMetadataKeySyncIdentifier: syncId, HKMetadataKeySyncVersion: version } =
      metadata as Record<string, any>;
    demand(!syncId || Number.isInteger(version), 'A sync identifier needs a version');
    return { uuid: await storeOwnSample(start, value, syncId) } as never;
  },
} satisfies Partial<typeof HealthKit>;

const { SdkAvailabilityStatus } = jest.requireActual(
  '../../node_modules/react-native-health-connect/src/constants',
);
const { RecordingMethod } = jest.requireActual(
  '../../node_modules/react-native-health-connect/src/types/metadata.types',
);

const getGrantedPermissions = async (): Promise<HealthConnect.Permission[]> =>
  (['read', 'write'] as const)
    .filter((accessType) => healthData.grants[accessType])
    .map((accessType) => ({ accessType, recordType: 'Weight' }));

export const fakeHealthConnect = {
  SdkAvailabilityStatus,
  RecordingMethod,
  getGrantedPermissions,
  getSdkStatus: async () =>
    SdkAvailabilityStatus[healthData.available ? 'SDK_AVAILABLE' : 'SDK_UNAVAILABLE'],
  async initialize() {
    demand(healthData.available, 'Service not available');
    return true;
  },
  requestPermission() {
    answerPrompt();
    return getGrantedPermissions();
  },
  async readRecords(_type, { timeRangeFilter, pageToken }) {
    demand(healthData.grants.read, 'SecurityException');
    const { startTime, endTime } = timeRangeFilter as { startTime: string; endTime: string };
    const all = samplesBetween(startTime, endTime);
    const next = Number(pageToken ?? 0) + PAGE_SIZE;
    const records = all.slice(next - PAGE_SIZE, next).map((sample) => ({
      time: sample.measuredAt.replace('.000Z', 'Z'),
      weight: { inKilograms: sample.kg },
      metadata: { id: sample.externalId, dataOrigin: originOf(sample) },
    }));
    return { records: records as never, pageToken: next < all.length ? String(next) : '' };
  },
  async insertRecords(records) {
    demand(healthData.grants.write, 'SecurityException');
    const saving = (records as HealthConnect.WeightRecord[]).map(({ time, weight, metadata }) => {
      demand(new Date(time) <= new Date(), 'Record time must not be in the future');
      demand(weight.unit === 'kilograms' && !!metadata.clientRecordId, 'Unexpected record');
      return storeOwnSample(new Date(time), weight.value, metadata.clientRecordId);
    });
    return Promise.all(saving);
  },
} satisfies Partial<typeof HealthConnect>;
