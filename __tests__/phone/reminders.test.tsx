import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import { backupExclusion } from '@/modules/backup-exclusion';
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
