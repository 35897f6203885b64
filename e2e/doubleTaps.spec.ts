import { sampleDiary } from '@/scripts/sampleDiary';
import { expect, test, type Diary } from './diary';

test.use({ viewport: { width: 375, height: 667 } });

const RIGHT_END = 0.93;

const withHistory = (diary: Diary) =>
  diary.restore(sampleDiary({ seed: 11, days: 40, lastDay: '2026-03-02' }));

/** Gives a stray tap the time to show what it did. */
async function expectOnly(diary: Diary, path: RegExp, sheets = 0) {
  await diary.page.waitForTimeout(500);
  await expect(diary.page).toHaveURL(path);
  await expect(diary.page.getByRole('dialog')).toHaveCount(sheets);
}

const TODAY = /\d\/$/;

test('a double tap on Undo takes the movement back, and records nothing', async ({ diary }) => {
  await diary.start();
  await diary.tap('quick-bristol-6');
  await diary.doubleTap('undo');
  await expectOnly(diary, TODAY);
  await expect(diary.get('entry-row')).toHaveCount(0);
});

test('a double tap on the right end of Replace keeps the new answer', async ({ diary }) => {
  await diary.start();
  await diary.tap('quick-well-being-2', 'add', 'add-well-being', 'well-being-4', 'save');
  await diary.doubleTap('confirm', RIGHT_END);
  await expectOnly(diary, TODAY);
  await expect(diary.get('quick-well-being-4')).toBeChecked();
});

test('a double tap on the right of a stool’s row opens it as it was', async ({ diary }) => {
  await diary.start();
  await diary.tap('quick-bristol-6');
  await diary.doubleTap('entry-row', 0.75);
  await expectOnly(diary, /entry\/bowel/);
  await expect(diary.get('bristol-6')).toBeChecked();
  await diary.tap('back');
  await expectOnly(diary, TODAY);
});

test('a double tap on + opens the menu, and one on Complications ticks none', async ({ diary }) => {
  await diary.start();
  await diary.doubleTap('add');
  await expectOnly(diary, TODAY, 1);
  await diary.doubleTap('add-complications');
  await expectOnly(diary, /entry\/complications/);
  await expect(diary.page.getByRole('checkbox', { checked: true })).toHaveCount(0);
});

test('a double tap on Note leaves the keyboard up', async ({ diary }) => {
  await diary.start();
  await diary.tap('add');
  await diary.doubleTap('add-note');
  await expect(diary.get('note-input')).toBeFocused();
});

test('a double tap on Save, over Day Detail, changes no other answer', async ({ diary }) => {
  await withHistory(diary);
  await diary.tap('tab-calendar', 'day-2026-03-01');
  await expect(diary.get('entry-row').first()).toBeVisible();
  const before = await diary.get('entry-row').allInnerTexts();
  await diary.tap('add', 'add-bowel', 'bristol-4');
  await diary.doubleTap('save');
  await expectOnly(diary, /day\/2026-03-01/);
  await expect(diary.get('entry-row')).toHaveCount(before.length + 1);
  expect(await diary.get('entry-row').allInnerTexts()).toEqual(expect.arrayContaining(before));
});

test('a double tap on a low calendar day only opens it', async ({ diary }) => {
  await withHistory(diary);
  await diary.tap('tab-calendar', 'previous-month');
  await diary.doubleTap('day-2026-02-25');
  await expectOnly(diary, /day\/2026-02-25/);
});

test('a double tap on the last of six bins only asks', async ({ diary }) => {
  await withHistory(diary);
  await diary.tap('tab-reports');
  for (let pair = 0; pair < 3; pair++) {
    await diary.tap('export-csv', 'generate');
    await diary.get('share-csv').waitFor();
    await diary.tap('back', 'back');
  }
  await diary.doubleTap(diary.get('delete-file').nth(5));
  await expectOnly(diary, /reports/, 1);
  await expect(diary.get('history-row')).toHaveCount(6);
});

for (const form of ['new-pdf', 'export-csv']) {
  test(`a double tap on the button of ${form} shares nothing`, async ({ diary, page }) => {
    const shared: string[] = [];
    page.on('download', (file) => shared.push(file.suggestedFilename()));
    await page.exposeFunction('print', () => shared.push('print'));
    await withHistory(diary);
    await diary.tap('tab-reports', form);
    await diary.doubleTap('generate');
    await expect(diary.get(form === 'new-pdf' ? 'report-preview' : 'csv-preview')).toBeVisible();
    await expectOnly(diary, /report\/[\da-f-]{36}/);
    expect(shared).toEqual([]);
  });
}

test('quick taps on neighbouring tiles, and on a stepper, all count', async ({ diary }) => {
  await diary.start();
  const boxes = [];
  for (const id of ['quick-bristol-5', 'quick-bristol-6', 'previous-day', 'previous-day']) {
    boxes.push(await diary.get(id).boundingBox());
  }
  const start = Date.now();
  for (const [turn, { x, y, width, height }] of boxes.entries()) {
    await diary.tapAt(x + width / 2, y + height / 2, start + turn * 100);
    if (turn < 2) await expect(diary.get('entry-row')).toHaveCount(turn + 1);
  }
  await expect(diary.get('shown-day')).toHaveValue('2026-03-01');
});

test.describe('a double tap on a scrim', () => {
  /** Dismisses the "Discard?" sheet by a double tap above `control`. */
  async function dismissOver(diary: Diary, control: string) {
    const { x, y, width, height } = await diary.get(control).boundingBox();
    await diary.tap('back');
    await diary.get('cancel').hover();
    const at = Date.now();
    await diary.tapAt(x + width * 0.8, y + height / 2, at);
    await expect(diary.get('cancel')).toHaveCount(0);
    await diary.tapAt(x + width * 0.8, y + height / 2, at + 300);
  }

  test('leaves the slider under it alone', async ({ diary }) => {
    await diary.start();
    await diary.tap('add', 'add-pain', 'pain-2');
    await dismissOver(diary, 'pain-slider');
    await expect(diary.get('pain-slider')).toHaveValue('2');
    await expect(diary.get('pain-2')).toBeChecked();
  });

  test('raises no keyboard for the field under it', async ({ diary }) => {
    await diary.start();
    await diary.tap('add', 'add-note');
    await diary.get('note-input').fill('Tired');
    await dismissOver(diary, 'note-input');
    await expect(diary.get('note-input')).not.toBeFocused();
  });
});

test('a sheet holds the keyboard, and Escape hands it back', async ({ diary, page }) => {
  await diary.start();
  await diary.get('add').press('Enter');
  await expect(page.getByRole('dialog').getByRole('heading')).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await expect(diary.get('add-bowel')).toBeFocused();
  await diary.expectAccessible();
  await page.keyboard.press('Escape');
  await expect(diary.get('add')).toBeFocused();
});
