import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Diary } from './diary';
import { layoutFaults } from './layoutFaults';
import { BUILD, test } from './standIns/test';

// One worker takes the whole file, so the build is made once.
test.describe.configure({ mode: 'default' });

const SAMPLES = [66.2, 66.9, 67.4, 68, 7].map((kg, day) => ({
  externalId: `scales-${day}`,
  measuredAt: `2026-02-2${8 - day}T07:00:00.000Z`,
  kg,
  own: false,
}));

/** Also leaves a picture of each state in test-results/. */
async function checkEveryState(diary: Diary) {
  test.slow();
  const { page } = diary;
  const setPhone = (part: 'notifier' | 'healthData', patch: object) =>
    page.evaluate(([name, values]) => void Object.assign(globalThis.standInPhone[name], values), [
      part,
      patch,
    ] as const);
  const reach = (text: string, ...taps: string[]) =>
    test.step(text, async () => {
      await diary.tap(...taps);
      await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
      await diary.expectAccessible();
      expect.soft(await page.evaluate(layoutFaults)).toEqual([]);
      await page.screenshot({ path: test.info().outputPath(`${text}.png`) });
    });

  await diary.start();
  await reach('No reminders yet', 'tab-settings', 'open-reminders');
  await reach('Wednesday', 'add-reminder');
  await setPhone('notifier', { answer: 'denied' });
  await reach('Notifications are off', 'save');
  await reach('already have a reminder', 'add-reminder', 'save');
  await setPhone('notifier', { status: 'granted', faults: { schedule: 'fails' } });
  await reach('Not set on this phone', 'back', 'reminder-switch');
  await setPhone('notifier', { faults: {} });
  await reach('Arriving late', 'reminder-switch');
  await reach('Edit reminder', 'reminder-row');

  await reach('Bring in weights', 'back', 'back', 'open-health');
  await setPhone('healthData', { answer: { read: true, write: false }, samples: SAMPLES });
  await reach('Writing has not been allowed', 'health-connect', 'health-write');
  await reach('Imported 4 weights', 'back', 'add', 'add-weight', 'health-import');
}

for (const [colorScheme, width, percent] of [
  ['light', 360, 100],
  ['dark', 320, 200],
] as const) {
  test(`Reminders and Health are accessible: ${colorScheme}, ${width} points, ${percent}% text`, async ({
    diary,
    page,
  }) => {
    await page.setViewportSize({ width, height: 640 });
    // Otherwise axe could measure a toast as it fades.
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 0.16 * percent } });
    await checkEveryState(diary);
  });
}

test('the build that ships has no stand-in', () => {
  const hasStandIn = (folder: string) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith('.js'))
      .some((name) => readFileSync(join(folder, name), 'utf8').includes('standInPhone'));
  expect([BUILD, 'dist'].map(hasStandIn)).toEqual([true, false]);
});
