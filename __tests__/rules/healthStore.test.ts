import type { HealthStore } from '@/types/health';
import { setClock } from '../support/device';
import { weight } from '../support/entries';
import { healthData, memoryHealthStore } from '../support/health';

jest.mock(
  '@kingstinct/react-native-healthkit',
  () => jest.requireActual('../support/healthLibraries').fakeHealthKit,
);
jest.mock(
  'react-native-health-connect',
  () => jest.requireActual('../support/healthLibraries').fakeHealthConnect,
);
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('@/app.config').default }));

const apple: HealthStore = jest.requireActual('@/device/health.ios').healthStore;
const android: HealthStore = jest.requireActual('@/device/health.android').healthStore;

const JULY = { start: '2026-07-01', end: '2026-07-31' };
const sample = (externalId, at, kg = 70) => ({
  externalId,
  measuredAt: new Date(at).toISOString(),
  kg,
  own: false,
});

beforeEach(() => setClock('2026-07-31T12:00:00Z'));

describe.each([
  ['the in-memory store', memoryHealthStore],
  ['Apple Health', apple],
  ['Health Connect', android],
])('%s', (_, store) => {
  test('reads and writes nothing before it is asked, and checking does not ask', async () => {
    expect(await store.checkAccess()).toBe('denied');
    expect(await store.readWeights(JULY)).toBe('denied');
    expect(await store.writeWeight(weight('2026-07-02', 70))).toBe('denied');
    expect(healthData).toMatchObject({ asked: false, samples: [] });
  });

  test('says when it is unavailable', async () => {
    healthData.available = false;
    expect(await store.requestAccess()).toBe('unavailable');
    expect(await store.readWeights(JULY)).toBe('unavailable');
    expect(await store.writeWeight(weight('2026-07-02', 70))).toBe('unavailable');
  });

  test('reads kilograms from both ends of a range of local days', async () => {
    const inside = [sample('a', '2026-06-30T23:00Z', 66.25), sample('b', '2026-07-31T22:59Z')];
    healthData.samples = [
      sample('x', '2026-06-30T22:59Z'),
      ...inside,
      sample('y', '2026-07-31T23:00Z'),
    ];
    expect(await store.requestAccess()).toBe('granted');
    expect(await store.readWeights(JULY)).toEqual(inside);
  });

  test('reads every page', async () => {
    const first = Date.parse('2026-07-02');
    healthData.samples = Array.from({ length: 2500 }, (_, n) =>
      sample(`s${n}`, first + n * 60_000),
    );
    await store.requestAccess();
    expect(await store.readWeights(JULY)).toEqual(healthData.samples);
  });

  test('writes on the entry’s own day, never in the future, and knows its own samples', async () => {
    await store.requestAccess();
    expect(await store.writeWeight(weight('2026-07-02', 70.5, '2026-07-31T11:00:00.000Z'))).toBe(
      'written',
    );
    await store.writeWeight(weight('2026-07-31', 71, '2026-07-31T12:03:00.000Z'));
    expect(healthData.samples).toMatchObject([
      { measuredAt: '2026-07-02T11:00:00.000Z', kg: 70.5 },
      { measuredAt: '2026-07-31T12:00:00.000Z', kg: 71 },
    ]);
    expect(await store.readWeights(JULY)).toMatchObject([{ own: true }, { own: true }]);
  });

  test('keeps one sample for a weight that is written twice', async () => {
    await store.requestAccess();
    const entry = weight('2026-07-02', 70);
    await store.writeWeight(entry);
    await store.writeWeight({ ...entry, kg: 71, updatedAt: '2026-07-31T12:00:01.000Z' });
    expect(healthData.samples).toMatchObject([{ kg: 71 }]);
  });

  test('still reads when writing is withdrawn', async () => {
    healthData.samples = [sample('a', '2026-07-02')];
    await store.requestAccess();
    healthData.grants.write = false;
    expect(await store.checkAccess()).toBe('read-only');
    expect(await store.writeWeight(weight('2026-07-02', 70))).toBe('denied');
    expect(await store.readWeights(JULY)).toHaveLength(1);
  });

  test('rejects when a write fails', async () => {
    await store.requestAccess();
    healthData.fault = 'fails';
    await expect(store.writeWeight(weight('2026-07-02', 70))).rejects.toThrow('failed');
  });
});

test('a refused read is reported by Health Connect, and looks like no data on iOS', async () => {
  healthData.samples = [sample('a', '2026-07-02')];
  healthData.answer = { read: false, write: true };
  expect(await android.requestAccess()).toBe('write-only');
  expect(await android.readWeights(JULY)).toBe('denied');
  expect(await apple.readWeights(JULY)).toEqual([]);
  healthData.answer.write = false;
  expect(await android.requestAccess()).toBe('denied');
});
