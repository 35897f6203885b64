import { screen } from 'expo-router/testing-library';
import { launchAndOnboard, pick, tap, wait } from '../support/app';
import { setClock } from '../support/device';
import { add, bowel } from '../support/entries';
import { addSmallDiary } from '../support/smallDiary';

const NOW = '2026-03-05T14:00:00Z';

const shown = (id) => screen.getByTestId(id);
const labelOf = (day) => shown(`day-${day}`).props.accessibilityLabel;

beforeEach(() => setClock(NOW));

test('the calendar reads each day, and follows an entry made in Day Detail', async () => {
  await addSmallDiary();
  await launchAndOnboard();
  await tap('tab-calendar');
  expect(labelOf('2026-03-03')).toBe('3 March, HBI 2, low score. May be too low');
  expect(labelOf('2026-03-02')).toBe(
    '2 March, HBI incomplete, 6 points. Warning sign: severe pain',
  );
  expect(shown('day-2026-03-02')).toHaveTextContent('26*!');
  expect(labelOf('2026-03-05')).toBe('5 March, HBI 6, mild so far. May be too low');
  expect(shown('day-2026-03-06')).toBeDisabled();
  expect(shown('next-month')).toBeDisabled();

  await tap('day-2026-03-02');
  expect(shown('disclaimer')).toHaveTextContent(/not a diagnosis/);
  await tap('quick-choose', 'mass-2', 'save', 'back', 'day-2026-03-03', 'quick-neither', 'back');
  expect(labelOf('2026-03-02')).toBe('2 March, HBI 8, moderate. Warning sign: severe pain');
  expect(labelOf('2026-03-03')).toBe('3 March, HBI 2, remission');

  await pick('shown-month', new Date(2026, 1, 10));
  expect(labelOf('2026-02-28')).toBe('28 February, no entries');
});

test('check 8: two days of different months are compared, with doubts and warning signs', async () => {
  await addSmallDiary();
  await launchAndOnboard();
  await tap('tab-calendar', 'compare', 'day-2026-03-03', 'day-2026-03-03');
  expect(shown('day-2026-03-03')).not.toBeChecked();
  await tap('day-2026-03-05', 'previous-month', 'day-2026-02-27');
  expect(screen.getAllByTestId('compare-total').map(({ props }) => props.children)).toEqual([9, 6]);
  expect(shown('total-2026-03-05')).toHaveTextContent(/Mild so farPain not recorded/);
  expect(shown('liquidStools-2026-02-27')).toHaveTextContent('2 points2 of 3 movements');
  expect(shown('pain-2026-03-05')).toHaveTextContent('Not recorded');
  expect(shown('warning-signs')).toHaveTextContent('Blood, abscess.');
});

test('pain 6 with fever, vomiting and nothing passed is nowhere called remission', async () => {
  const expectTheTruth = (name) => {
    expect(screen.getByText(name)).toBeOnTheScreen();
    expect(shown('warning-signs')).toHaveTextContent('Swollen tummy, fever, vomiting.');
    expect(screen.queryByText(/remission/i)).toBeNull();
    expect(screen.queryByLabelText(/remission/i)).toBeNull();
  };
  await launchAndOnboard();
  await tap('quick-pain-6', 'quick-well-being-2', 'part-bowel', 'no-movement', 'save');
  await tap('quick-choose', 'mass-0', 'complication-none');
  await tap('sign-fever', 'sign-vomiting', 'sign-blockage', 'save');
  expectTheTruth('Low so far');

  jest.setSystemTime(new Date('2026-03-06T08:00:00Z'));
  await wait(10_000);
  expect(shown('yesterday')).toHaveAccessibleName(
    'Yesterday 4, low score. Swollen tummy, fever, vomiting',
  );
  await tap('tab-calendar');
  expect(labelOf('2026-03-05')).toBe(
    '5 March, HBI 4, low score. Warning sign: swollen tummy, fever, vomiting',
  );
  await tap('day-2026-03-05');
  expectTheTruth('Low score');
  await tap('back', 'compare', 'day-2026-03-05', 'day-2026-03-04');
  expectTheTruth('Low score');
  expect(shown('liquidStools-2026-03-05')).toHaveTextContent('0 pointsNo bowel movement');
});

describe('entries on several days after today, years apart', () => {
  const DAYS = ['2026-03-20', '2029-07-01', '2035-01-31'];
  beforeEach(async () => {
    setClock('2036-01-01T14:00:00Z');
    await add(...DAYS.map((day) => bowel(`${day}T09:00Z`, 7)));
    setClock(NOW);
    await launchAndOnboard();
  });

  test('are each a tap from the one before, starting on Today', async () => {
    for (const day of DAYS) {
      await tap('later-entries');
      expect(screen).toHavePathname(`/day/${day}`);
      expect(shown('entry-row')).toHaveTextContent(/Type 7/);
    }
    expect(screen.queryByTestId('later-entries')).toBeNull();
  });

  test('are each a tap apart in the calendar', async () => {
    await tap('tab-calendar');
    for (const day of DAYS) {
      expect(shown(`day-${day}`)).toBeEnabled();
      if (day !== DAYS.at(-1)) await tap('days-ahead');
    }
    expect(screen.queryByTestId('days-ahead')).toBeNull();
    expect(shown('next-month')).toBeDisabled();
    expect(shown('day-2035-01-30')).toBeDisabled();
  });
});
