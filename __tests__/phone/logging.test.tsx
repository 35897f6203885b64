import { screen } from 'expo-router/testing-library';
import { launchAndOnboard, relaunch, tap } from '../support/app';
import { setClock } from '../support/device';

beforeEach(() => setClock('2026-03-03T14:00:00Z'));

test('check 2: a day of entries gives HBI 10, moderate, and survives a restart', async () => {
  await launchAndOnboard();
  expect(screen.getByTestId('hbi-band')).toHaveTextContent('Incomplete');
  await tap('quick-well-being-2', 'quick-mass-1');
  await tap('quick-bristol-7', 'quick-bristol-7', 'quick-bristol-7');
  await tap('add', 'add-pain', 'pain-5', 'save');
  await tap('part-complications', 'complication-arthralgia', 'complication-abscess', 'save');
  expect(screen.getByTestId('hbi-total')).toHaveTextContent('10');

  await relaunch();
  expect(screen.getByTestId('hbi-total')).toHaveTextContent('10');
  expect(screen.getByTestId('hbi-band')).toHaveTextContent('Moderate');
  expect(screen.getAllByTestId('entry-row')).toHaveLength(7);
});
