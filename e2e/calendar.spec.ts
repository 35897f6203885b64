import { sampleDiary } from '../scripts/sampleDiary';
import { expect, test } from './diary';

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
  await expect(diary.get('total-2026-02-10')).toContainText('May be too low: stools not recorded');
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

for (const width of [280, 316, 320]) {
  test(`at ${width} points a week is one line, and type 7 is on screen`, async ({
    diary,
    page,
  }) => {
    await page.setViewportSize({ width, height: 640 });
    await diary.restore(sampleDiary({ seed: 4, days: 40, lastDay: '2026-03-02' }));
    await expect(diary.get('quick-bristol-7')).toBeInViewport({ ratio: 1 });
    await diary.tap('tab-calendar', 'previous-month');
    const [monday, tuesday, sunday] = await Promise.all(
      ['09', '10', '15'].map((date) => diary.get(`day-2026-02-${date}`).boundingBox()),
    );
    if (width >= 320) expect(Math.min(monday.width, monday.height)).toBeGreaterThanOrEqual(44);
    expect(sunday.y).toBe(monday.y);
    expect(tuesday.x).toBeCloseTo(
      (await page.getByText('Tue', { exact: true }).boundingBox()).x,
      0,
    );
    await diary.expectAccessible();
    await diary.tap('day-2026-02-10');
    await expect(diary.get('quick-bristol-7')).toBeInViewport({ ratio: 1 });
  });
}
