import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { launch, launchAndOnboard, relaunch, tap, type, wait } from '../support/app';

/** The phone hands a link to the running app. */
async function follow(link: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(() => listener({ url: `crohnsdiary:/${link}` }));
  await wait(600);
}

function expectTheTabsAloneAt(path: string) {
  expect(screen.getAllByTestId('tab-today', { includeHiddenElements: true })).toHaveLength(1);
  expect(screen).toHavePathname(path);
}

describe.each(['/nowhere', '/entry/nothing', '/day/2026-02-30', '/compare?first=2026-03-01'])(
  'the unknown link %s',
  (link) => {
    test('starts the app on Today, with one copy of the tabs', async () => {
      await launchAndOnboard();
      await relaunch(link);
      await wait(600);
      expectTheTabsAloneAt('/');
      expect(router.canGoBack()).toBe(false);
    });

    test('leaves the tab or the form that was open', async () => {
      await launchAndOnboard();
      await tap('add', 'add-weight');
      await type('weight-input', '70');
      await follow(link);
      expect(screen).toHavePathname('/entry/weight');
      expect(screen.getByTestId('weight-input')).toHaveDisplayValue('70');

      await tap('save', 'tab-calendar');
      await follow(link);
      expectTheTabsAloneAt('/calendar');
    });
  },
);

test('an unknown link on a new phone leads to first launch', async () => {
  await launch('/nowhere');
  await wait(600);
  await tap('start');
  expectTheTabsAloneAt('/');
});

test('so does Back from the privacy note, which Health Connect can open first', async () => {
  await launch('/privacy');
  await tap('back', 'start');
  expectTheTabsAloneAt('/');
});

test('a link to a tab, from a screen over the tabs, adds no second copy of them', async () => {
  await launchAndOnboard();
  await tap('get-help');
  await follow('/calendar');
  expectTheTabsAloneAt('/calendar');
});
