import { router } from 'expo-router';
import { act, screen, within } from 'expo-router/testing-library';
import { launchAndOnboard, pick, tap, wait } from '../support/app';
import { setClock } from '../support/device';
import { addSmallDiary } from '../support/smallDiary';

const labelOf = (day) => screen.getByTestId(`day-${day}`).props.accessibilityLabel;

beforeEach(async () => {
  setClock('2026-03-05T14:00:00Z');
  await addSmallDiary();
  await launchAndOnboard();
});

test('the calendar reads each day, and follows an entry made in Day Detail', async () => {
  await tap('tab-calendar');
  expect(labelOf('2026-03-03')).toBe('3 March, HBI 2, remission');
  expect(labelOf('2026-03-02')).toBe('2 March, HBI incomplete');
  expect(labelOf('2026-03-05')).toBe('5 March, HBI so far 6, mild. Pain not recorded');
  expect(screen.getByTestId('day-2026-03-06')).toBeDisabled();
  expect(screen.getByTestId('next-month')).toBeDisabled();

  await tap('day-2026-03-02');
  expect(screen.getByTestId('disclaimer')).toHaveTextContent(/not a diagnosis/);
  await tap('quick-mass-2', 'back');
  expect(labelOf('2026-03-02')).toBe('2 March, HBI 8, moderate');

  await pick('shown-month', new Date(2026, 1, 10));
  expect(labelOf('2026-02-28')).toBe('28 February, no entries');
});

test('check 8: two days of different months are compared, with marks and warning signs', async () => {
  await tap('tab-calendar', 'compare', 'day-2026-03-03', 'day-2026-03-03');
  expect(screen.getByTestId('day-2026-03-03')).not.toBeChecked();
  await tap('day-2026-03-05', 'previous-month', 'day-2026-02-27');
  expect(screen.getAllByTestId('compare-total').map(({ props }) => props.children)).toEqual([9, 6]);
  expect(screen.getByTestId('total-2026-03-05')).toHaveTextContent(/so far6MildPain not recorded/);
  expect(screen.getByTestId('liquidStools-2026-02-27')).toHaveTextContent(
    '2 points2 of 3 movements',
  );
  expect(screen.getByTestId('pain-2026-03-05')).toHaveTextContent('Not recorded');
  expect(screen.getByTestId('warning-signs')).toHaveTextContent('Blood, abscess.');
});

test('Insights follows its range, and refuses a reversed one', async () => {
  await tap('tab-insights', 'range-7');
  expect(screen.getAllByTestId('insight-card')).toHaveLength(7);
  expect(screen.getByTestId('summary-hbi')).toHaveTextContent(/^Average 4.3, 4 of 7 days/);
  const [hbi] = screen.getAllByTestId('insight-card');
  expect(within(hbi).getByText('Today so far')).toBeOnTheScreen();

  await tap('range-custom');
  await pick('range-end', new Date(2026, 1, 20));
  expect(screen.getByTestId('problem')).toHaveTextContent(/start date is after the end date/);
  expect(screen.queryByTestId('insight-card')).toBeNull();
  await pick('range-end', new Date(2026, 2, 1));
  expect(screen.getByTestId('summary-hbi')).toHaveTextContent(/^Average 4.5, 2 of 3 days/);
});

test.each(['/day/2026-02-30', '/day/2026-03-06', '/compare?first=2026-03-01'])(
  'the link %s leads to the calendar',
  async (link) => {
    act(() => router.push(link));
    await wait(600);
    expect(screen).toHavePathname('/calendar');
  },
);
