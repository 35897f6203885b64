import { expect, test } from './diary';

test('check 2, check 3: a day scores 10 in 12 taps, and 9 after an edit', async ({
  diary,
  page,
}) => {
  await diary.start();
  await diary.tap('quick-well-being-2');
  await diary.tap('quick-bristol-7', 'quick-bristol-7', 'quick-bristol-7');
  await diary.tap('part-pain', 'pain-5', 'save');
  await diary.tap(
    'quick-choose',
    'mass-1',
    'complication-arthralgia',
    'complication-abscess',
    'save',
  );
  await expect(diary.get('hbi-total')).toHaveText('10');
  await expect(diary.get('hbi-band')).toHaveText('Moderate so far');
  expect(diary.taps).toBe(12);

  await diary.tap(diary.row('Type 7').first());
  await diary.tap('bristol-4', 'save');
  await expect(diary.get('hbi-total')).toHaveText('9');

  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(diary.get('hbi-total')).toHaveText('9');
  await expect(diary.get('entry-row')).toHaveCount(7);
  await diary.expectAccessible();
});

test('check 1: Today starts empty and incomplete', async ({ diary }) => {
  await diary.start();
  await expect(diary.get('hbi-band')).toHaveText('Incomplete');
  await expect(diary.get('hbi-card')).toContainText('Still to answer: well-being, lump');
  await expect(diary.get('hbi-total')).toHaveCount(0);
  await expect(diary.get('entry-row')).toHaveCount(0);
});

test('check 4: a swiped note comes back with Undo, and is gone without', async ({
  diary,
  page,
}) => {
  await diary.start();
  await diary.addNote('Cramps after coffee');
  await diary.swipeAway('Cramps');
  await expect(diary.get('entry-row')).toHaveCount(0);
  await diary.tap('undo');
  await expect(diary.row('Cramps')).toBeVisible();

  await diary.swipeAway('Cramps');
  await expect(diary.get('undo')).toBeVisible();
  await expect(diary.get('undo')).toBeHidden();
  await page.reload();
  await expect(diary.get('hbi-card')).toBeVisible();
  await expect(diary.get('entry-row')).toHaveCount(0);
});

test('a short swipe neither deletes nor opens the row', async ({ diary, page }) => {
  await diary.start();
  await diary.addNote('Keep me');
  await diary.swipeAway('Keep me', 30);
  await page.waitForTimeout(600);
  await expect(diary.get('undo')).toHaveCount(0);
  await diary.tap(diary.row('Keep me'));
  await expect(diary.get('note-input')).toHaveValue('Keep me');
});

test('check 5: a movement dated tomorrow is refused', async ({ diary }) => {
  await diary.start();
  await diary.tap('add', 'add-bowel', 'bristol-4');
  await diary.get('entry-date').fill('2026-03-04');
  await diary.tap('save');
  await expect(diary.get('problem')).toHaveText(/date is in the future/);
  await expect(diary.get('problem')).toBeInViewport();
  await expect(diary.get('bristol-4')).toBeChecked();
  await diary.tap('back', 'confirm');
  await expect(diary.get('hbi-card')).toBeVisible();
  await expect(diary.get('entry-row')).toHaveCount(0);
});

test('check 7: 20 lb is refused as below 20 kg', async ({ diary }) => {
  await diary.start(undefined, 'unit-lb');
  await diary.tap('add', 'add-weight');
  await diary.get('weight-input').fill('20');
  await diary.tap('save');
  await expect(diary.get('problem')).toHaveText(/below 20 kg \(44.1 lb\)/);
  await expect(diary.get('weight-input')).toHaveValue('20');
  await diary.get('weight-input').fill(' 154,3 ');
  await diary.tap('save');
  await expect(diary.get('entry-row')).toContainText('154.3 lb');
});

test('all seven kinds go to the past day that is shown, and can be edited', async ({ diary }) => {
  await diary.start(undefined, 'unit-st');
  await diary.tap('previous-day', 'quick-bristol-6');
  await expect(diary.get('on-yesterday')).toBeChecked();
  await expect(diary.get('entry-time')).toHaveValue('12:00');
  await diary.get('entry-time').fill('03:10');
  await diary.tap('save', 'add', 'add-pain', 'pain-3', 'save');
  await diary.tap(
    'add',
    'add-well-being',
    'well-being-1',
    'save',
    'add',
    'add-mass',
    'mass-0',
    'save',
  );
  await diary.tap('add', 'add-complications', 'complication-uveitis', 'save', 'add', 'add-weight');
  await diary.get('weight-input').fill('10');
  await diary.get('weight-pounds').fill('7');
  await diary.tap('save');
  await diary.addNote('Slept badly');
  await expect(diary.get('entry-row')).toHaveText([
    /Slept badly/,
    /Pain 3/,
    /Type 6.*03:10/,
    /Slightly below par/,
    /Lump: No/,
    /Inflamed eye/,
    /10 st 7 lb/,
  ]);
  await expect(diary.get('hbi-total')).toHaveText('4');
  await expect(diary.get('hbi-card')).not.toContainText('so far');

  await diary.tap(diary.row('Lump'));
  await diary.tap('mass-2', 'save');
  await expect(diary.get('hbi-total')).toHaveText('6');
  await diary.tap(diary.row('Inflamed eye'));
  await diary.get('entry-date').fill('2026-03-03');
  await diary.tap('save');
  await expect(diary.get('hbi-total')).toHaveText('5');
  await diary.tap(diary.row('10 st'));
  await diary.tap('delete');
  await expect(diary.get('entry-row')).toHaveCount(5);
  await diary.tap('next-day');
  await expect(diary.get('entry-row')).toHaveText([/Inflamed eye/]);
});

test('a note that is too long is refused, never cut', async ({ diary }) => {
  await diary.start();
  await diary.tap('add', 'add-note', 'save');
  await expect(diary.get('problem')).toHaveText(/note is empty/);
  await diary.get('note-input').fill('a'.repeat(2001));
  await diary.tap('save');
  await expect(diary.get('problem')).toHaveText(/is 1 over/);
  await expect(diary.get('note-input')).toHaveValue('a'.repeat(2001));
  await diary.get('note-input').fill('🙂'.repeat(2000));
  await diary.tap('save');
  await diary.tap(diary.row('🙂'));
  await expect(diary.get('note-input')).toHaveValue('🙂'.repeat(2000));
});

test('the note box grows with its text, and the pin works by keyboard', async ({ diary }) => {
  await diary.start();
  await diary.tap('add', 'add-note');
  const box = diary.get('note-input');
  await box.fill('A line\n'.repeat(40));
  expect(await box.evaluate((field) => field.scrollHeight - field.clientHeight)).toBe(0);
  await diary.get('note-pin').press('Space');
  await diary.tap('save');
  await expect(diary.get('entry-row')).toContainText('Pinned note');
});

test('warning signs are named beside a low score, and lead to help', async ({ diary, page }) => {
  await diary.start();
  await diary.tap('quick-well-being-0', 'quick-neither', 'part-pain', 'pain-10', 'save');
  await diary.tap('quick-choose', 'complication-abscess', 'save');
  await expect(diary.get('hbi-total')).toHaveText('4');
  await expect(diary.get('hbi-card')).toContainText('Low so farStools not recorded');
  await expect(diary.get('warning-signs')).toHaveText('Severe pain, abscess.');
  await diary.tap('get-help');
  await expect(page.getByRole('heading', { name: 'Get emergency care now' })).toBeVisible();
});

test('a second tab says why it cannot open the diary', async ({ diary, page, context }) => {
  await diary.start();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByTestId('failure')).toContainText('open in another tab');
  await page.close();
  await second.getByTestId('retry').click();
  await expect(second.getByTestId('hbi-card')).toBeVisible();
});
