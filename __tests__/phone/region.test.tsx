import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { comeToForeground, launchAndOnboard, pick, tap, type, wait } from '../support/app';
import { device, setClock } from '../support/device';
import { storedRecords } from '../support/stored';

const SUNDAY = 1;
const MONDAY = 2;
const SATURDAY = 7;

beforeEach(() => setClock('2026-03-03T14:00:00Z'));

async function open(path) {
  act(() => router.push(path));
  await wait(600);
}

test('times and weeks follow the phone and not the wording, also after a change', async () => {
  const firstColumn = () =>
    screen.getAllByText(/^(Mon|Tue|Wed|Thu|Fri|Sat|Sun)$/, { includeHiddenElements: true })[0];
  Object.assign(device, { region: 'US', uses24hourClock: true, firstWeekday: MONDAY });
  await launchAndOnboard();
  await tap('quick-bristol-4');
  expect(screen.getByTestId('entry-row')).toHaveTextContent(/14:00/);
  await tap('tab-calendar');
  expect(firstColumn()).toHaveTextContent('Mon');

  Object.assign(device, { uses24hourClock: false, firstWeekday: SATURDAY });
  await comeToForeground();
  expect(firstColumn()).toHaveTextContent('Sat');
  await tap('tab-today');
  expect(screen.getByTestId('entry-row')).toHaveTextContent(/2:00 PM/);
});

test('a reminder’s days and its picker follow the phone', async () => {
  Object.assign(device, { region: 'GB', uses24hourClock: false, firstWeekday: SUNDAY });
  await launchAndOnboard();
  await open('/reminder');
  expect(screen.getAllByTestId(/^weekday-/)[0]).toHaveTextContent(/Sunday/);
  expect(screen.getByTestId('reminder-time')).toHaveTextContent(/8:00 PM/);
  await tap('reminder-time');
  if (Platform.OS === 'android') {
    expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
      expect.objectContaining({ is24Hour: false, firstDayOfWeek: 0 }),
    );
  } else {
    // A picker that is given a locale drops the user's own settings.
    expect(screen.getByTestId('picker').props.locale).toBeUndefined();
  }
});

test('a weight in Arabic digits is saved, and moving it keeps its unrounded value', async () => {
  await launchAndOnboard();
  await tap('add', 'add-weight');
  await type('weight-input', '٧٠٫٥٤');
  await tap('save', 'entry-row');
  expect(screen.getByTestId('weight-input')).toHaveDisplayValue('70.5');
  await pick('entry-date', new Date(2026, 2, 1));
  await tap('save');
  expect((await storedRecords()).weightEntries).toMatchObject([{ date: '2026-03-01', kg: 70.54 }]);
});
