import { diaryOf, QUIET } from '../__tests__/support/exampleDiaries';
import { expect, test } from './diary';
import { layoutFaults } from './layoutFaults';

const DAYS = Array.from({ length: 100 }, (_, at) => ({
  ...QUIET,
  note: `Private ${at}`,
  pins: at === 95 ? ['Calprotectin <b>840</b>'] : [],
}));

test.beforeEach(({ diary }) => diary.restore(diaryOf(DAYS, '2026-03-02')));

test('All notes scrolls to the oldest note, and is searched and opened by keyboard', async ({
  diary,
  page,
}) => {
  await diary.tap('tab-insights', 'all-notes');
  await expect(diary.get('note-row').first()).toContainText('Private 99');
  await diary.expectAccessible();
  expect(await page.evaluate(layoutFaults)).toEqual([]);
  await expect(async () => {
    await diary.get('note-list').evaluate((list) => list.scrollBy(0, 2000));
    await expect(diary.get('note-row').last()).toHaveText(/Private 0$/, { timeout: 300 });
  }).toPass();

  await diary.get('notes-search').pressSequentially('private');
  await expect(diary.get('notes-found')).toHaveText('More than 30 notes found');
  await expect(diary.get('note-row').first()).toHaveText(/Private 99$/);
  await expect(diary.get('note-row').first()).toBeInViewport();
  await page.keyboard.type(' 42');
  await expect(diary.get('note-row')).toHaveCount(1);
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(diary.get('note-input')).toHaveValue('Private 42');
});

test('a pin is sent without the other notes, and they without it', async ({ diary }) => {
  const report = diary.get('report-preview').contentFrame().locator('main');
  await diary.tap('tab-reports', 'new-pdf', 'section-notes', 'generate');
  await expect(report.locator('.cover')).toContainText('Calprotectin <b>840</b>');
  await expect(report).not.toContainText('Private');
  await diary.tap('back', 'section-notes', 'section-pinnedNotes', 'generate');
  await expect(report).toContainText('Private 99');
  await expect(report).not.toContainText('Calprotectin');
});
