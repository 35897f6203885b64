import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { openHealthSettings } from '@/device/health';
import { comeToForeground, launchAndOnboard, tap, type, wait } from '../support/app';
import { setClock } from '../support/device';
import { healthData } from '../support/health';
import { storedRecords } from '../support/stored';

const storedKg = async () => (await storedRecords()).weightEntries.map(({ kg }) => kg);
const expectBanner = (text: RegExp) => expect(screen.getByTestId('banner')).toHaveTextContent(text);

async function openHealth() {
  act(() => router.push('/health'));
  await wait(600);
}

async function addWeight(text: string) {
  await tap('add', 'add-weight');
  await type('weight-input', text);
  await tap('save');
}

beforeEach(async () => {
  setClock('2026-03-03T14:00:00Z');
  await launchAndOnboard();
  await openHealth();
});

test('denied, partly granted, withdrawn and unavailable each have their own message', async () => {
  expect(screen.queryByTestId('banner')).toBeNull();
  healthData.answer = { read: false, write: false };
  await tap('health-connect', 'remedy');
  expectBanner(/Access was not given.*To allow it/);
  expect(openHealthSettings).toHaveBeenCalled();

  healthData.answer = { read: true, write: false };
  await tap('health-connect', 'health-write');
  expectBanner(/not letting the diary write|read weight, but not write/);
  expect(screen.getByTestId('health-write')).not.toBeChecked();
  expect(screen.getByTestId('problem')).toHaveTextContent(/Writing has not been allowed/);

  healthData.grants.read = false;
  await comeToForeground();
  expectBanner(/withdrawn/);
  healthData.available = false;
  await comeToForeground();
  expectBanner(/not available|missing or out of date/);

  await tap('health-disconnect', 'back');
  await addWeight('70');
  expect(await storedKg()).toEqual([70]);
});

test('an import reports what it did, shows on Today and is never written back', async () => {
  await tap('health-connect', 'health-write', 'back', 'add', 'add-weight', 'health-import');
  expect(screen.getByTestId('import-outcome')).toHaveTextContent(/or access is off. To allow it/);
  healthData.samples = [68, 7].map((kg) => ({
    externalId: `scales-${kg}`,
    measuredAt: '2026-03-03T07:00:00.000Z',
    kg,
  }));
  await tap('health-import');
  expect(screen.getByTestId('import-outcome')).toHaveTextContent(
    'Imported 1 weight. Skipped 1 outside 20 to 300 kg.',
  );
  await tap('back', 'entry-row');
  await type('weight-input', '69');
  await tap('save');
  expect(await storedKg()).toEqual([69]);
  expect(healthData.samples).toHaveLength(2);
});

test('weights go out only while writing is on, and do not come back as a second entry', async () => {
  await tap('health-connect', 'back');
  await addWeight('70');
  expect(healthData.samples).toEqual([]);
  await openHealth();
  await tap('health-write', 'back');
  await addWeight('71');
  expect(healthData.samples).toMatchObject([{ kg: 71 }]);
  await tap('add', 'add-weight', 'health-import', 'back');
  expect(await storedKg()).toEqual([70, 71]);

  await openHealth();
  await tap('health-read', 'back', 'add', 'add-weight');
  expect(screen.queryByTestId('health-import')).toBeNull();
});

test('a failed write to Health is shown, and the diary keeps its entry', async () => {
  await tap('health-connect', 'health-write', 'back');
  healthData.broken = true;
  await addWeight('70');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Saved in your diary, but it could not/);
  expect(await storedKg()).toEqual([70]);
});
