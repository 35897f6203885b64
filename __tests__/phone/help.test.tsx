import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { launchAndOnboard, tap } from '../support/app';
import { device, setClock } from '../support/device';

beforeEach(() => setClock('2026-03-03T14:00:00Z'));

test.each([
  ['GB', 'Call 999 or go to', ['Call 999 (UK)', 'Call 111 (UK)']],
  ['US', 'Call 911 or go to', ['Call 911 (US)']],
  ['AU', 'Call your local emergency number', []],
  [null, 'Call your local emergency number', []],
])('in region %s, both wordings say “%s”', async (region, advice, buttons) => {
  device.region = region;
  await launchAndOnboard();
  await tap('tab-settings');
  for (const locale of ['en-GB', 'en-US']) {
    await tap(`locale-${locale}`, 'open-help');
    expect(screen.getAllByText(/^Call /)[0].props.children).toContain(advice);
    expect(screen.queryAllByTestId(/^call-/).map(({ props }) => props.accessibilityLabel)).toEqual(
      buttons,
    );
    await tap('back');
  }
});

test('a number opens the dialler, or says that the device has none', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launchAndOnboard();
  await tap('get-help', 'call-111');
  expect(openURL.mock.calls).toEqual([['tel:111']]);
  expect(screen.queryByTestId('toast')).toBeNull();

  openURL.mockRejectedValue(new Error('Unable to open URL: tel:999'));
  await tap('call-999');
  expect(screen.getByTestId('toast')).toHaveTextContent(/cannot make calls. Dial 999/);
});
