import { closeDatabase } from '@/storage/database';
import { device, setZone } from './device';
import { files } from './files';
import { resetHealthData } from './health';
import { resetNotifier } from './notifications';
import { disk } from './sqlite';

jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => ({
  __esModule: true,
  default: jest.requireActual('./sqlite').nativeSqlite,
}));
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));
jest.mock('expo-localization', () => {
  const { device } = jest.requireActual('./device');
  return {
    getLocales: () => [{ regionCode: device.region }],
    getCalendars: () => [
      {
        timeZone: device.zone,
        uses24hourClock: device.uses24hourClock,
        firstWeekday: device.firstWeekday,
      },
    ],
  };
});
jest.mock('expo-file-system', () => jest.requireActual('./files').fileSystem);
jest.mock('expo-print', () => jest.requireActual('./files').print);
jest.mock('expo-sharing', () => jest.requireActual('./files').sharing);
jest.mock('expo-notifications', () => jest.requireActual('./notifications').fakeNotifications);
jest.mock('@/device/health', () => ({
  healthStore: jest.requireActual('./health').memoryHealthStore,
  openHealthSettings: jest.fn(async () => {}),
}));
jest.mock('@/modules/backup-exclusion', () => ({
  backupExclusion: { excludeDocuments: jest.fn(async () => {}) },
}));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Hermes has no plural rules, so the tests run without them too.
delete (Intl as { PluralRules?: unknown }).PluralRules;

afterEach(() => expect(files.crashed).toBe(false));

// Not in afterEach: the app must unmount while the timers that it set are still the fake ones.
beforeEach(async () => {
  disk.onStatement = null;
  await closeDatabase();
  disk.bytes = undefined;
  files.reset();
  jest.useRealTimers();
  jest.clearAllMocks();
  Object.assign(device, { region: 'GB', uses24hourClock: null, firstWeekday: null, restarts: 0 });
  resetHealthData();
  resetNotifier();
  setZone('Europe/London');
  globalThis.expo.reloadAppAsync = async () => void (device.restarts += 1);
});
