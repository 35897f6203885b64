import { expect, test } from './diary';

test('checks 2 and 3: a day scores 10 in 12 taps, and 9 after an edit', async ({ diary, page }) => {
  await diary.start();
  await diary.tap('quick-well-being-2', 'quick-mass-1');
  await diary.tap('quick-bristol-7', 'quick-bristol-7', 'quick-bristol-7');
  await diary.tap('part-pain', 'pain-5', 'save');
  await diary.tap('part-complications', 'complication-arthralgia', 'complication-abscess', 'save');
  await expect(diary.get('hbi-total')).toHaveText('10');
  await expect(diary.get('hbi-band')).toHaveText('Moderate');
  expect(diary.taps).toBe(12);

  await diary.row('Type 7').first().click();
  await diary.tap('bristol-4', 'save');
  await expect(diary.get('hbi-total')).toHaveText('9');

  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(diary.get('hbi-total')).toHaveText('9');
  await expect(diary.get('entry-row')).toHaveCount(7);
  await diary.expectAccessible();
});
