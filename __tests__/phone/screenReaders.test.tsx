import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';
import { launchAndOnboard, tap, type, wait } from '../support/app';
import { setClock } from '../support/device';
import { disk } from '../support/sqlite';
import { storedRecords } from '../support/stored';

beforeEach(async () => {
  setClock('2026-03-03T14:00:00Z');
  await launchAndOnboard();
});

const spoken = (pattern: RegExp) =>
  jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.filter(([text]) => pattern.test(text));

const perform = (element, actionName: string) =>
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });

test('nothing is announced at a start', () => {
  expect(spoken(/./)).toEqual([]);
});

test('each save is spoken once, also when its words are the same', async () => {
  for (const count of [1, 2]) {
    await tap('add', 'add-note');
    await type('note-input', 'Tired');
    await tap('save');
    expect(spoken(/saved/i)).toHaveLength(count);
  }
});

test('each one-tap log and each delete is spoken once', async () => {
  await tap('quick-bristol-3', 'quick-bristol-3');
  expect(spoken(/type 3/i)).toHaveLength(2);
  for (const count of [1, 2]) {
    perform(screen.getAllByTestId('entry-row')[0], 'delete');
    await wait(1000);
    expect(spoken(/deleted/i)).toHaveLength(count);
  }
  await wait(10_000);
  expect(spoken(/deleted/i)).toHaveLength(2);
});

test('a refused value is spoken each time that it is refused', async () => {
  await tap('add', 'add-weight');
  await type('weight-input', '5');
  await tap('save', 'save');
  expect(spoken(/20 kg/)).toHaveLength(2);
});

test('a full disk is spoken, from Today and from a form', async () => {
  disk.onStatement = (sql) => {
    if (/^insert/i.test(sql)) throw new Error('database or disk is full');
  };
  await tap('quick-bristol-3');
  expect(spoken(/Not enough storage/)).toHaveLength(1);
  await wait(10_000);
  await tap('add', 'add-bowel', 'bristol-4', 'save');
  expect(spoken(/Not enough storage/)).toHaveLength(2);
});

test('the pain slider is adjustable, from no answer to each of its ends', async () => {
  await tap('add', 'add-pain');
  const slider = () => screen.getByRole('adjustable');
  expect(slider().props.accessibilityActions).toEqual([
    { name: 'increment' },
    { name: 'decrement' },
  ]);
  for (let step = 0; step < 2; step++) perform(slider(), 'decrement');
  expect(screen.getByTestId('pain-0')).toBeChecked();
  for (let step = 0; step < 12; step++) perform(slider(), 'increment');
  perform(slider(), 'decrement');
  expect(slider()).toHaveAccessibilityValue({ text: /^9/ });
  await tap('save');
  expect((await storedRecords()).painReadings).toMatchObject([{ score: 9 }]);
});

test('tabs have roles that the phone knows, and say which is selected', async () => {
  await tap('tab-calendar');
  const [bar, role] =
    Platform.OS === 'ios'
      ? [{ accessibilityRole: 'tabbar' }, 'button']
      : [{ role: 'tablist' }, 'tab'];
  const [tabs] = screen.UNSAFE_getByProps(bar).children;
  expect(tabs).toContainElement(screen.getByRole(role, { name: 'Calendar', selected: true }));
  expect(tabs).toContainElement(screen.getByRole(role, { name: 'Today', selected: false }));
});

test('a sheet takes the screen reader, hides what is behind, and can be escaped', async () => {
  await tap('add');
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('hbi-card')).toBeNull();
  fireEvent(screen.getByTestId('add-note'), 'accessibilityEscape');
  expect(screen.getByTestId('hbi-card')).toBeOnTheScreen();
});
