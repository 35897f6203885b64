import { torsoPicture } from '../art/torso';
import { diaryOf } from '../__tests__/support/exampleDiaries';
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

test('check 8: Compare shows two days side by side', async ({ diary }) => {
  await diary.start();
  await diary.tap('quick-well-being-1', 'quick-neither', 'quick-bristol-7');
  await diary.tap('tab-calendar', 'previous-month', 'day-2026-02-10');
  await diary.tap(
    'quick-well-being-3',
    'quick-choose',
    'mass-2',
    'save',
    'add',
    'add-pain',
    'pain-8',
    'save',
  );
  await expect(diary.get('hbi-total')).toHaveText('8');
  await diary.tap('back', 'compare', 'day-2026-02-10');
  await diary.expectAccessible();
  await diary.tap('next-month', 'day-2026-03-03');

  await expect(diary.get('compare-total')).toHaveText(['8', '2']);
  await expect(diary.get('wellBeing-2026-02-10')).toContainText('3 points');
  await expect(diary.get('wellBeing-2026-03-03')).toContainText('1 point');
  await expect(diary.get('total-2026-02-10')).toContainText('No bowel movements recorded');
  await expect(diary.get('warning-signs')).toContainText('Severe pain');
  const left = await diary.get('total-2026-02-10').boundingBox();
  const right = await diary.get('total-2026-03-03').boundingBox();
  expect(right.y).toBe(left.y);
  expect(right.x).toBeGreaterThanOrEqual(left.x + left.width);
  await diary.expectAccessible();
});

test('Day Detail adds, edits and deletes on its own day', async ({ diary }) => {
  await diary.start();
  await diary.tap('tab-calendar', 'day-2026-03-01');
  await expect(diary.get('disclaimer')).toContainText('not a diagnosis');
  await diary.addNote('First words');
  await diary.tap(diary.row('First words'));
  await diary.get('note-input').fill('Second thoughts');
  await diary.tap('save');
  await expect(diary.row('Second thoughts')).toBeVisible();
  await diary.expectAccessible();
  await diary.tap('back');
  await expect(diary.get('day-2026-03-01')).toHaveAccessibleName('1 March, HBI incomplete');

  await diary.tap('day-2026-03-01');
  await diary.swipeAway('Second thoughts');
  await expect(diary.get('entry-row')).toHaveCount(0);
  await diary.tap('back');
  await expect(diary.get('day-2026-03-01')).toHaveAccessibleName('1 March, no entries');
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

test('a tap on a chart opens that day, or its month', async ({ diary, page }) => {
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
  await expect(diary.get('month-name')).toHaveText('April 2025');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a year is accessible on the smallest screen, ${colorScheme}`, async ({ diary, page }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 568 });
    await diary.restore(sample(365));
    await diary.tap('tab-calendar', 'previous-month');
    const { width, height } = await diary.get('day-2026-02-10').boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    await diary.expectAccessible();

    await diary.tap('tab-insights', 'range-custom');
    await diary.get('range-start').fill('2025-03-04');
    await expect(diary.get('figures').first()).toContainText('of 364 full days');
    await expect(diary.get('insight-card').first()).toContainText('Weekly average');
    await diary.expectAccessible();

    // A note opens its day, and the way back leads to the same place on the page.
    await diary.tap(diary.get('recent-note').last());
    await diary.tap('back');
    await expect(diary.get('recent-note').last()).toBeInViewport();
  });
}
