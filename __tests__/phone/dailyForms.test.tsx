import { screen } from 'expo-router/testing-library';
import { launchAndOnboard, setTextScale, tap, type } from '../support/app';
import { setClock } from '../support/device';
import { add, complications, signs, weight } from '../support/entries';
import { storedRecords } from '../support/stored';

const TODAY = '2026-03-03';
const YESTERDAY = '2026-03-02';

const shown = (id) => screen.getByTestId(id);
const answers = async () => (await storedRecords()).dailyAssessments;

beforeEach(() => {
  setClock(`${TODAY}T09:00:00Z`);
  setTextScale(1);
});

test('a change of date with nothing chosen is refused, and stores no "none"', async () => {
  await add(complications(TODAY, ['arthralgia']));
  await launchAndOnboard();
  await tap('add', 'add-complications', 'on-yesterday', 'save');
  expect(shown('problem')).toHaveTextContent(/Nothing is chosen/);
  expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
  expect(await answers()).toMatchObject([{ date: TODAY }]);
});

test.each(['complication-uveitis', 'complication-none', 'sign-fever'])(
  'in Choose, %s ticked and unticked is unanswered again',
  async (tick) => {
    await launchAndOnboard();
    await tap('quick-choose', tick, tick);
    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
    await tap('mass-0', 'save');
    expect(await answers()).toMatchObject([{ abdominalMass: 0, complications: null, signs: null }]);
  },
);

test('a form saved as it opened writes nothing', async () => {
  await add(complications(TODAY, ['arthralgia']));
  await launchAndOnboard();
  const before = await answers();
  await tap('quick-choose', 'save');
  expect(screen).toHavePathname('/');
  expect(await answers()).toEqual(before);
});

test.each([
  [signs(TODAY, ['fever']), ['entry-row', 'sign-fever'], 'Fever or sickness'],
  [signs(TODAY, ['fever']), ['add', 'add-signs', 'sign-fever'], 'Fever or sickness'],
  [complications(TODAY, ['abscess']), ['quick-choose', 'complication-abscess'], 'Complications'],
])('unticking all of a stored answer deletes it, with Undo (%#)', async (stored, taps, name) => {
  await add(stored);
  await launchAndOnboard();
  const before = await answers();
  await tap(...taps, 'save');
  expect(shown('toast')).toHaveTextContent(`${name} deletedUndo`);
  expect(await answers()).toEqual([]);
  await tap('undo');
  expect(await answers()).toEqual(before);
});

test('the signs have no "none", score nothing, and are left alone by Neither and Still', async () => {
  await add(complications(YESTERDAY, ['arthralgia']), signs(YESTERDAY, ['vomiting']));
  await launchAndOnboard();
  await tap('add', 'add-signs', 'save');
  expect(shown('problem')).toHaveTextContent(/Nothing is chosen/);
  await tap('sign-fever', 'save');
  expect(shown('hbi-points')).toHaveTextContent('–');
  expect(shown('warning-signs')).toHaveTextContent('Fever.');
  await tap('quick-still', 'quick-neither');
  expect((await answers())[1]).toMatchObject({
    abdominalMass: 0,
    complications: ['arthralgia'],
    signs: ['fever'],
  });
});

describe('a weight', () => {
  const storedKg = async () => (await storedRecords()).weightEntries.map(({ kg }) => kg);
  beforeEach(async () => {
    await add(weight('2026-02-01', 50), weight(YESTERDAY, 72.3));
    await launchAndOnboard();
  });

  test('that is over a tenth from the last is asked about', async () => {
    await tap('add', 'add-weight');
    expect(shown('last-weight')).toHaveTextContent('Last weight: 72.3 kg, yesterday');
    await type('weight-input', '27.3');
    await tap('save');
    expect(screen.getByText('Is 27.3 kg right?')).toBeOnTheScreen();
    await tap('cancel');
    expect(shown('weight-input')).toHaveDisplayValue('27.3');
    expect(await storedKg()).toEqual([50, 72.3]);
    await tap('save', 'confirm');
    expect(await storedKg()).toEqual([50, 72.3, 27.3]);
  });

  test('that is within a tenth is saved at once, and is then the last', async () => {
    await tap('add', 'add-weight');
    await type('weight-input', '65.1');
    await tap('save');
    expect(await storedKg()).toEqual([50, 72.3, 65.1]);
    await tap('add', 'add-weight');
    expect(shown('last-weight')).toHaveTextContent(/65.1 kg, today/);
  });

  test('that is edited is compared with the one before it, not with itself', async () => {
    await tap('previous-day', 'entry-row');
    expect(shown('last-weight')).toHaveTextContent(/50 kg, Sun 1 Feb/);
    await type('weight-input', '52.3');
    await tap('save');
    expect(await storedKg()).toEqual([50, 52.3]);
  });
});
