import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { launchAndOnboard, tap, touchAt, wait } from '../support/app';
import { setClock } from '../support/device';
import { storedRecords } from '../support/stored';

beforeEach(async () => {
  setClock('2026-03-03T14:00:00Z');
  await launchAndOnboard();
});

/** Taps a control at a point of the screen, and lets `pause` pass. */
async function touch(testID: string, x: number, pause: number, stamp?: number) {
  fireEvent.press(screen.getByTestId(testID), touchAt(x, 300, stamp));
  await wait(pause);
}

const land = (testID: string, x: number) =>
  fireEvent(screen.getByTestId(testID), 'startShouldSetResponderCapture', touchAt(x, 300));

const loggedTypes = async () =>
  (await storedRecords()).bowelMovements.map(({ bristolType }) => bristolType).sort();

test.each([
  { second: 'the same tile at once', type: 6, x: 100, gap: 0, logged: [6] },
  { second: 'the same tile just in time', type: 6, x: 100, gap: 599, logged: [6] },
  { second: 'the far side of the same tile', type: 6, x: 140, gap: 200, logged: [6] },
  { second: 'the next tile, by a slip of the finger', type: 7, x: 110, gap: 200, logged: [6] },
  { second: 'the same tile later', type: 6, x: 100, gap: 600, logged: [6, 6] },
  { second: 'the next tile at once', type: 7, x: 144, gap: 0, logged: [6, 7] },
])('a tap, then $second, logs $logged', async ({ type, x, gap, logged }) => {
  await touch('quick-bristol-6', 100, gap);
  await touch(`quick-bristol-${type}`, x, 600);
  expect(await loggedTypes()).toEqual(logged);
});

test('the half that was ignored does not put off a later repeat', async () => {
  for (const pause of [300, 300, 600]) await touch('quick-bristol-6', 100, pause);
  expect(await loggedTypes()).toEqual([6, 6]);
});

test('a slow render between the halves does not make two taps of them', async () => {
  const first = performance.now();
  await touch('quick-bristol-6', 100, 2000, first);
  await touch('quick-bristol-6', 100, 600, first + 250);
  expect(await loggedTypes()).toEqual([6]);
});

test('the wall clock neither parts a double tap nor joins two taps', async () => {
  await touch('quick-bristol-6', 100, 200);
  jest.setSystemTime(Date.now() + 60_000);
  await touch('quick-bristol-6', 100, 600);
  jest.setSystemTime(Date.now() - 60_700);
  await touch('quick-bristol-6', 100, 600);
  expect(await loggedTypes()).toEqual([6, 6]);
});

test('a screen reader has no place: the same control counts once, and another counts', async () => {
  await touch('quick-bristol-5', 100, 0);
  for (const type of [6, 6, 7]) {
    fireEvent(screen.getByTestId(`quick-bristol-${type}`), 'accessibilityTap');
    await wait(100);
  }
  expect(await loggedTypes()).toEqual([5, 6, 7]);
});

test('a stepper counts its own taps, but not the second half of another’s', async () => {
  await tap('add', 'add-note');
  await touch('back', 20, 200);
  await touch('previous-day', 20, 600);
  expect(screen.getByTestId('next-day')).toBeDisabled();
  for (const pause of [100, 100, 600]) await touch('previous-day', 20, pause);
  expect(screen.getByTestId('shown-day')).toHaveAccessibleName(/28 February/);
});

test.each(['add-note', 'scrim'])('the sheet’s %s ignores the second half of +', async (id) => {
  await touch('add', 330, 200);
  await touch(id, 330, 600);
  expect(screen.getByTestId('add-note')).toBeOnTheScreen();
  await touch(id, 330, 600);
  expect(screen.queryByTestId('add-note')).toBeNull();
});

test('the slider ignores the second half of the tap that opened it', async () => {
  const slideTo = (score: number) => {
    land('pain-slider', 200);
    for (const step of ['slidingStart', 'valueChange', 'slidingComplete']) {
      fireEvent(screen.getByTestId('pain-slider'), step, score);
    }
  };
  await tap('add');
  await touch('add-pain', 200, 200);
  slideTo(6);
  expect(screen.getByTestId('pain-6')).not.toBeChecked();
  await wait(400);
  slideTo(6);
  expect(screen.getByTestId('pain-6')).toBeChecked();
});

test('a text field gives back a focus that it got from a second half', async () => {
  const currentTarget = { blur: jest.fn() };
  await tap('add');
  await touch('add-note', 200, 200);
  for (const pause of [400, 100, 100]) {
    land('note-input', 200);
    fireEvent(screen.getByTestId('note-input'), 'focus', { currentTarget });
    expect(currentTarget.blur).toHaveBeenCalledTimes(1);
    await wait(pause);
  }
});

test('a form’s ground takes a second half, which would put the keyboard away', async () => {
  await tap('add');
  await touch('add-note', 200, 200);
  let ground = screen.getByTestId('note-input');
  while (!ground.props.onStartShouldSetResponder) ground = ground.parent;
  expect(ground.props.onStartShouldSetResponder(touchAt(200, 300))).toBe(true);
  expect(ground.props.onStartShouldSetResponder(touchAt(200, 400))).toBe(false);
});

test('a double tap on a reminder’s Save opens no new form', async () => {
  await tap('tab-settings', 'open-reminders', 'add-reminder');
  await touch('save', 200, 300);
  await touch('add-reminder', 200, 600);
  expect(screen).toHavePathname('/reminders');
  expect(screen.getAllByTestId('reminder-row')).toHaveLength(1);
});

test('a picker opens once, and ignores the second half of the tap that opened it', async () => {
  await touch('shown-day', 200, 200);
  if (Platform.OS === 'android') {
    await touch('shown-day', 200, 600);
    return expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  }
  land('picker', 200);
  act(() => screen.getByTestId('picker').props.onValueChange({}, new Date(2026, 1, 10)));
  expect(screen.getByTestId('picker').props.value.getDate()).toBe(3);
});
