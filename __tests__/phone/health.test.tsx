import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { openHealthSettings } from '@/device/health';
import { comeToForeground, launchAndOnboard, relaunch, tap, type, wait } from '../support/app';
import { setClock } from '../support/device';
import { healthData } from '../support/health';
import { storedRecords } from '../support/stored';

const storedKg = async () => (await storedRecords()).weightEntries.map(({ kg }) => kg);
const expectBanner = (text: RegExp) => expect(screen.getByTestId('banner')).toHaveTextContent(text);

const sentKg = () => healthData.samples.map(({ kg }) => kg);
const fromScales = (kg, day = '03-03') => ({
  externalId: `scales-${kg}`,
  measuredAt: `2026-${day}T07:00:00.000Z`,
  kg,
  own: false,
});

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
  expect(screen.getByTestId('import-outcome')).toHaveTextContent(
    Platform.OS === 'ios' ? /or access is off. To allow it/ : /has no weights to import\.$/,
  );
  healthData.samples = [fromScales(68), fromScales(7)];
  await tap('health-import');
  expect(screen.getByTestId('import-outcome')).toHaveTextContent(
    'Imported 1 weight, now saved in your diary. Skipped 1 outside 20 kg to 300 kg.',
  );
  expect(screen.getByTestId('imported-weight')).toHaveTextContent('Today68 kg');
  expect(screen.queryByTestId('problem')).toBeNull();
  await tap('save');
  expect(screen).toHavePathname('/');
  await tap('entry-row');
  await type('weight-input', '69');
  await tap('save');
  expect((await storedRecords()).weightEntries).toMatchObject([
    { kg: 69, externalId: 'scales-68' },
  ]);
  expect(healthData.samples).toHaveLength(2);
});

test('after an import that found nothing new, the form does not ask for a weight', async () => {
  await tap('health-connect', 'back', 'add', 'add-weight', 'save');
  expect(screen.getByTestId('problem')).toHaveTextContent(/Enter your weight/);
  await tap('health-import');
  expect(screen.queryByTestId('problem')).toBeNull();
  expect(screen.getByTestId('save')).toHaveTextContent('Done');
  await tap('save');
  expect(screen.queryByTestId('weight-input')).toBeNull();
});

test('an import speaks the user’s unit, lists the newest, and keeps what was typed', async () => {
  await tap('health-connect', 'back', 'tab-settings', 'unit-lb', 'tab-today');
  healthData.samples = [
    fromScales(60, '02-01'),
    fromScales(61),
    fromScales(62, '03-02'),
    fromScales(63, '03-01'),
    fromScales(7),
  ];
  await tap('add', 'add-weight');
  await type('weight-input', '150');
  await tap('health-import');
  expect(screen.getByTestId('import-outcome')).toHaveTextContent(
    /^Imported 4 weights.*Skipped 1 outside 44.1 lb to 661.3 lb.$/,
  );
  const rows = screen.getAllByTestId('imported-weight');
  expect(rows).toHaveLength(3);
  ['Today134.5 lb', 'Yesterday136.7 lb', 'Sun 1 Mar138.9 lb'].forEach((text, n) =>
    expect(rows[n]).toHaveTextContent(text),
  );
  expect(screen.getByText('And 1 earlier')).toBeOnTheScreen();
  await tap('save', 'confirm');
  expect(await storedKg()).toEqual([60, 63, 62, 61, 150 * 0.45359237]);
});

test('weights go out only while writing is on, and do not come back as a second entry', async () => {
  await tap('health-connect', 'back');
  await addWeight('70');
  expect(healthData.samples).toEqual([]);
  await openHealth();
  await tap('health-write', 'back');
  await addWeight('71');
  expect(healthData.samples).toMatchObject([{ kg: 71 }]);
  await tap('add', 'add-weight', 'health-import');
  expect(screen.getByTestId('import-outcome')).toHaveTextContent(
    /^No new weights to import. .* showed only those that this diary sent.$/,
  );
  await tap('back');
  expect(await storedKg()).toEqual([70, 71]);

  await openHealth();
  await tap('health-read', 'back', 'add', 'add-weight');
  expect(screen.queryByTestId('health-import')).toBeNull();
});

test('a Health that never answers ends in a message, on connecting and on importing', async () => {
  healthData.fault = 'hangs';
  await tap('health-connect');
  await wait(120_000);
  expect(screen.getByTestId('problem')).toHaveTextContent(/Health did not answer/);
  healthData.fault = null;
  await tap('health-connect', 'back', 'add', 'add-weight');
  healthData.fault = 'hangs';
  await tap('health-import');
  expect(screen.getByTestId('health-import')).toBeBusy();
  await wait(60_000);
  expect(screen.getByTestId('problem')).toHaveTextContent(/Health did not answer/);
  expect(screen.getByTestId('health-import')).not.toBeBusy();
});

describe('a weight that Health did not take', () => {
  beforeEach(async () => {
    await tap('health-connect', 'health-write', 'back');
    healthData.fault = 'fails';
    await addWeight('70');
    healthData.fault = null;
  });

  test('is kept, and sent once at the next start', async () => {
    expect(screen.getByText(/Saved in your diary, but not yet.*will try again/)).toBeOnTheScreen();
    expect(await storedKg()).toEqual([70]);
    await relaunch();
    expect(sentKg()).toEqual([70]);
    healthData.samples = [];
    await comeToForeground();
    expect(sentKg()).toEqual([]);
  });

  test('is sent as edited, after the next weight', async () => {
    await tap('entry-row');
    await type('weight-input', '72');
    await tap('save');
    await addWeight('73');
    expect(sentKg()).toEqual([73, 72]);
  });

  test('is not sent once deleted, unless that is undone', async () => {
    await tap('entry-row', 'delete');
    await comeToForeground();
    expect(sentKg()).toEqual([]);
    await tap('undo');
    await comeToForeground();
    expect(sentKg()).toEqual([70]);
  });

  test('is never sent once writing has been switched off', async () => {
    await openHealth();
    await tap('health-write');
    await comeToForeground();
    await tap('health-write');
    await comeToForeground();
    expect(screen.getByTestId('health-write')).toBeChecked();
    expect(sentKg()).toEqual([]);
  });

  test('waits through a hang and a withdrawn permission', async () => {
    healthData.fault = 'hangs';
    await comeToForeground();
    await wait(10_000);
    healthData.fault = null;
    healthData.grants.write = false;
    await comeToForeground();
    expect(sentKg()).toEqual([]);
    healthData.grants.write = true;
    await comeToForeground();
    expect(sentKg()).toEqual([70]);
  });
});
