import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import { backupExclusion } from '@/modules/backup-exclusion';
import { read } from '@/storage/database';
import { readReminders } from '@/storage/reminders';
import { deletions } from '@/storage/schema';
import {
  comeToForeground,
  launchAndOnboard,
  pick,
  relaunch,
  tap,
  type,
  wait,
} from '../support/app';
import { setClock, setZone } from '../support/device';
import { notifier, tapNotification } from '../support/notifications';
import { storedRecords } from '../support/stored';

const ALL_BUT_MONDAY = [2, 3, 4, 5, 6, 7].map((day) => `weekday-${day}`);

beforeEach(() => setClock('2026-03-03T14:00:00Z'));

async function addMondayAtEight() {
  await launchAndOnboard();
  act(() => router.push('/reminders'));
  await tap('add-reminder', ...ALL_BUT_MONDAY);
  await pick('reminder-time', new Date(2026, 2, 3, 8, 0));
  await tap('save');
}

async function tapReminder() {
  act(() => tapNotification(notifier.scheduled[0]));
  await wait(600);
}

test('check 11: a reminder is saved as disabled when denied, and fires at 08:00 once allowed', async () => {
  notifier.answer = 'denied';
  await addMondayAtEight();
  expect(screen.getByTestId('reminder-row')).toHaveTextContent('08:00Mon');
  expect(screen.getByTestId('reminder-switch')).not.toBeChecked();
  expect(notifier.scheduled).toEqual([]);
  await tap('remedy');
  expect(Linking.openSettings).toHaveBeenCalled();

  notifier.status = 'granted';
  await comeToForeground();
  expect(screen.queryByTestId('banner')).toBeNull();
  await tap('reminder-switch');
  expect(screen.getByTestId('reminder-switch')).toBeChecked();
  expect(notifier.scheduled.map(({ trigger }) => trigger)).toEqual([
    { type: 'weekly', channelId: 'reminders', weekday: 2, hour: 8, minute: 0 },
  ]);
  expect(await notifier.handler.handleNotification(null)).toMatchObject({ shouldShowBanner: true });
});

test('a reminder is edited, rescheduled at start, switched off and deleted', async () => {
  await addMondayAtEight();
  await tap('reminder-row', 'weekday-1', 'save');
  expect(screen.getByTestId('problem')).toHaveTextContent(/at least one day/);
  await tap('weekday-7', 'save');
  expect(notifier.scheduled).toMatchObject([{ trigger: { weekday: 1, hour: 8 } }]);

  const [before] = notifier.scheduled;
  setZone('America/New_York');
  await relaunch();
  expect(notifier.scheduled).toEqual([before]);
  expect(notifier.scheduled[0]).not.toBe(before);

  act(() => router.push('/reminders'));
  await tap('reminder-switch');
  expect(notifier.scheduled).toEqual([]);
  await tap('reminder-switch', 'reminder-row', 'delete');
  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  expect(notifier.scheduled).toEqual([]);
});

test('permission withdrawn, or the channel blocked, switches reminders off', async () => {
  await addMondayAtEight();
  if (Platform.OS === 'android') notifier.channelBlocked = true;
  else notifier.status = 'denied';
  await comeToForeground();
  expect(screen.getByTestId('banner')).toHaveTextContent(/Notifications are off/);
  expect(screen.getByTestId('reminder-switch')).not.toBeChecked();
});

const switches = () =>
  screen.getAllByTestId('reminder-switch').map(({ props }) => props.accessibilityState.checked);

test.each(['fails', 'hangs'] as const)(
  'when scheduling %s, the earlier reminder stands and the new one shows as off',
  async (how) => {
    await addMondayAtEight();
    notifier.faults.schedule = how;
    await tap('add-reminder', 'save');
    if (how === 'hangs') await wait(10_000);
    expect(screen).toHavePathname('/reminders');
    expect(screen.getByText(/would not set all your reminders/)).toBeOnTheScreen();
    expect(notifier.scheduled).toMatchObject([{ trigger: { weekday: 2, hour: 8 } }]);
    expect(switches()).toEqual([true, false]);
    expect(screen.getByTestId('problem')).toHaveTextContent(/Not set on this phone/);

    notifier.faults = {};
    fireEvent.press(screen.getAllByTestId('reminder-switch')[1]);
    await wait(600);
    expect(switches()).toEqual([true, true]);
    expect(screen.queryByText(/Not set|would not set/)).toBeNull();
    expect(notifier.scheduled).toHaveLength(8);
  },
);

test('a phone that never answers holds up neither Today, the list nor the form', async () => {
  await addMondayAtEight();
  notifier.faults = { permission: 'hangs', list: 'hangs' };
  await relaunch();
  expect(screen.getByTestId('hbi-card')).toBeOnTheScreen();
  act(() => router.push('/reminders'));
  await wait(40_000);
  expect(switches()).toEqual([false]);
  await tap('add-reminder', 'save');
  await wait(10_000);
  expect(screen.getByText(/did not say whether notifications are allowed/)).toBeOnTheScreen();
  expect(screen.getByTestId('save')).not.toBeBusy();
});

test('an identical reminder is refused, and a deleted one comes back with Undo', async () => {
  await launchAndOnboard();
  act(() => router.push('/reminders'));
  await tap('add-reminder', 'save', 'add-reminder', 'save');
  expect(screen.getByTestId('problem')).toHaveTextContent(/already have a reminder/);
  const [{ id }] = await read(readReminders);

  await tap('back', 'reminder-row', 'delete');
  expect(notifier.scheduled).toEqual([]);
  await tap('undo');
  expect(await read(readReminders)).toMatchObject([{ id, time: '20:00', enabled: true }]);
  expect(await read(async (db) => db.select().from(deletions))).toEqual([]);
  expect(switches()).toEqual([true]);
  expect(notifier.scheduled).toHaveLength(7);
});

test('a tap opens the reminder’s day, after any open form, and at a cold start', async () => {
  await addMondayAtEight();
  await tapReminder();
  expect(screen).toHavePathname('/');
  expect(screen.getByTestId('shown-day')).toHaveTextContent('Mon 2 Mar');

  await tap('next-day', 'add', 'add-note');
  await type('note-input', 'Half written');
  await tapReminder();
  await tap('save');
  expect((await storedRecords()).notes).toMatchObject([{ text: 'Half written' }]);
  expect(screen.getByTestId('shown-day')).toHaveTextContent('Mon 2 Mar');

  await tap('tab-settings');
  await tapReminder();
  expect(screen).toHavePathname('/');

  notifier.listeners.clear();
  tapNotification(notifier.scheduled[0]);
  await relaunch();
  expect(screen.getByTestId('shown-day')).toHaveTextContent('Mon 2 Mar');
  await relaunch();
  expect(screen.getByTestId('shown-day')).toHaveTextContent('Tue 3 Mar');
});

test('starting asks for nothing, and leaves the diary out of iOS backups', async () => {
  await launchAndOnboard();
  expect(notifier.prompts).toBe(0);
  expect(backupExclusion.excludeDocuments).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
