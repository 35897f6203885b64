import { torsoPicture } from '../art/torso';
import { PAIN_REGIONS } from '../constants/scales';
import { diaryOf, EVERY_SIGN, times } from '../__tests__/support/exampleDiaries';
import { sampleDiary } from '../scripts/sampleDiary';
import { expect, test } from './diary';

const sample = (days: number) => sampleDiary({ seed: 4, days, lastDay: '2026-03-02' });

test('check 1: every Insights card starts with "Not enough data"', async ({ diary }) => {
  await diary.start();
  await diary.tap('tab-insights');
  await expect(diary.get('insight-card')).toContainText(Array(7).fill('Not enough data'));
  await diary.expectAccessible();
});

test('check 6: pain 7 in RLQ and umbilical highlights both on the heat map', async ({ diary }) => {
  await diary.start();
  await diary.tap('tab-insights', 'add', 'add-pain', 'pain-7');
  await diary.tap('region-RLQ', 'region-umbilical', 'save');
  await expect(diary.get('pain-regions')).toHaveText('Around the navel (1), lower right (1)');
  const shapes = [...torsoPicture({ scheme: 'light' }).matchAll(/data-region="(.+?)" d="(.+?)"/g)];
  const fills = await Promise.all(
    shapes.map(([, , d]) =>
      diary.get('pain-map').locator(`[d="${d}"]`).first().getAttribute('fill'),
    ),
  );
  const highlighted = shapes.filter((_, at) => fills[at] !== fills[0]).map(([, region]) => region);
  expect(highlighted).toEqual(['umbilical', 'RLQ']);
  await expect(diary.get('summary-pain')).toHaveText('Not enough data');
});

test('a custom range is refused when reversed or in the future', async ({ diary }) => {
  await diary.start();
  await diary.tap('tab-insights', 'range-custom');
  await diary.get('range-end').fill('2026-03-04');
  await expect(diary.get('problem')).toContainText('into the future');
  await diary.get('range-end').fill('2026-01-01');
  await expect(diary.get('problem')).toContainText('start date is after the end date');
  await diary.expectAccessible();
  await diary.get('range-start').fill('2026-01-01');
  await expect(diary.get('shown-range')).toHaveText('1 Jan 2026');
});

test('a tap on a chart opens that day', async ({ diary, page }) => {
  await diary.restore(diaryOf(Array(400).fill({ formed: 1, wellBeing: 1, mass: 0 }), '2026-03-02'));
  const tapLeftEnd = () =>
    diary
      .get('chart')
      .first()
      .click({ position: { x: 5, y: 80 } });
  await diary.tap('tab-insights', 'range-7');
  await expect(diary.get('shown-range')).toHaveText('25 Feb – 3 Mar 2026');
  await tapLeftEnd();
  await expect(page).toHaveURL('/day/2026-02-25');
  await diary.tap('back', 'range-custom');
  await diary.get('range-start').fill('2025-04-10');
  await expect(diary.get('shown-range')).toContainText('10 Apr 2025');
  await tapLeftEnd();
  await expect(page).toHaveURL('/day/2025-04-10');
});

test('the HBI chart begins on the first screen, and no card is over 640 points', async ({
  diary,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const everything = { ...EVERY_SIGN, pins: ['Prednisolone started. '.repeat(90).trim()] };
  const records = diaryOf(times(30, everything), '2026-03-03');
  for (const reading of records.painReadings) reading.regions = [...PAIN_REGIONS];
  await diary.restore(records);
  await diary.tap('tab-insights');
  await expect(diary.get('insight-card')).toHaveCount(7);
  // Less the status bar, and the dock over the home bar.
  expect((await diary.get('chart').first().boundingBox()).y).toBeLessThan(844 - 59 - 98);
  for (const card of await diary.get('latest-days').or(diary.get('insight-card')).all()) {
    expect((await card.boundingBox()).height).toBeLessThanOrEqual(640);
  }
  await diary.expectAccessible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a year is accessible on the smallest screen, ${colorScheme}`, async ({ diary, page }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 568 });
    await diary.restore(sample(365));
    await diary.tap('tab-insights', 'range-custom');
    await diary.get('range-start').fill('2025-03-04');
    await expect(diary.get('figures').first()).toContainText(/of 3\d\d days/);
    await diary.expectAccessible();

    // A note opens, and the way back leads to the same place on the page.
    await diary.tap(diary.get('recent-note').last());
    await diary.tap('back');
    await expect(diary.get('recent-note').last()).toBeInViewport();
  });
}
