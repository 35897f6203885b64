import { expect, test } from './diary';

const QUICK_CONTROLS = '[data-testid^="quick-"]';

test.beforeEach(({ diary }) => diary.start());

test('a movement of any type takes one tap', async ({ diary }) => {
  for (const type of [1, 2, 3, 4, 5, 6, 7]) {
    await diary.tap(`quick-bristol-${type}`);
    await expect(diary.row(`Type ${type}`)).toHaveCount(1);
  }
  expect(diary.taps).toBe(7);
});

test('a movement with blood and urgency takes three taps, and one undoes it', async ({ diary }) => {
  await diary.tap('quick-bristol-7', 'toast-blood', 'toast-urgent');
  await expect(diary.get('entry-row')).toHaveText([/Type 7.*Urgent · Blood/]);
  await diary.tap('undo');
  await expect(diary.get('entry-row')).toHaveCount(0);
});

test('a quiet day has its HBI in two taps, and zero is a score', async ({ diary }) => {
  await diary.tap('quick-well-being-0', 'quick-mass-0');
  await expect(diary.get('hbi-total')).toHaveText('0');
  await expect(diary.get('hbi-card')).toContainText(
    /so far.*Remission.*Pain not recorded, no bowel movements recorded/,
  );
});

test('the controls are in view at 360×640, stay put, and are never covered', async ({
  diary,
  page,
}) => {
  const boxes = () =>
    page
      .locator(QUICK_CONTROLS)
      .evaluateAll((all) => all.map((one) => one.getBoundingClientRect().toJSON()));
  const before = await boxes();
  expect(before).toHaveLength(16);
  await diary.tap('quick-well-being-4', 'quick-mass-3', 'quick-bristol-7', 'toast-blood');
  await expect(diary.get('warning-signs')).toHaveText('Blood, tender lump.');
  expect(await boxes()).toEqual(before);
  const toast = await diary.get('toast').boundingBox();
  expect(Math.max(...before.map(({ bottom }) => bottom))).toBeLessThan(toast.y);

  await page.mouse.move(180, 300);
  await page.mouse.wheel(0, 2000);
  await expect(async () => {
    const last = await diary.get('entry-row').last().boundingBox();
    expect(last.y + last.height).toBeLessThan(toast.y);
  }).toPass();
});

test('a double tap makes one entry, on Today and in a form', async ({ diary }) => {
  await diary.get('quick-bristol-6').dblclick({ delay: 40 });
  await diary.tap('part-pain', 'pain-2');
  await diary.get('save').dblclick({ delay: 120 });
  await expect(diary.get('entry-row')).toHaveText([/Type 6/, /Pain 2/]);
  await expect(diary.get('tab-today')).toHaveAttribute('aria-selected', 'true');
});

test('replacing well-being asks first and shows both answers', async ({ diary, page }) => {
  await diary.tap('quick-well-being-1');
  await expect(diary.get('quick-well-being-1')).toBeChecked();
  await diary.tap('quick-well-being-3');
  await expect(page.getByRole('dialog')).toContainText(/Slightly below par.*Very poor/);
  await diary.tap('cancel');
  await expect(diary.get('entry-row')).toHaveText([/Slightly below par/]);
  await diary.tap('part-well-being', 'well-being-4', 'save', 'confirm');
  await expect(diary.get('entry-row')).toHaveText([/Terrible/]);
});

test('leaving a changed form asks first, by the browser too', async ({ diary, page }) => {
  await diary.tap('part-pain', 'back', 'part-pain', 'pain-6', 'back', 'cancel');
  await expect(diary.get('pain-6')).toBeChecked();
  await page.evaluate(() => history.back());
  await diary.tap('confirm');
  await expect(diary.get('hbi-card')).toBeVisible();
  await expect(diary.get('entry-row')).toHaveCount(0);
});

test('a night is caught up with short cuts and "Save and add another"', async ({ diary }) => {
  await diary.tap('part-bowel', 'save');
  await expect(diary.get('problem')).toHaveText(/Choose the picture/);
  await diary.tap('bristol-7', 'blood', 'ago-60');
  await expect(diary.get('hbi-effect')).toHaveText('Adds 1 point to the day’s HBI');
  await diary.tap('save-another');
  await expect(diary.get('bristol-7')).not.toBeChecked();
  await expect(diary.get('blood')).not.toBeChecked();
  await diary.tap('bristol-5', 'ago-15', 'save-another');
  await expect(diary.get('bristol-5')).not.toBeChecked();
  await diary.tap('back');
  await expect(diary.get('entry-row')).toHaveText([/Type 7.*Blood13:00/, /Type 5.*13:45/]);
});

test('the lower right region is on the viewer’s left, under "Your right"', async ({ diary }) => {
  await diary.tap('part-pain');
  const [right, left, label] = await Promise.all(
    ['region-RLQ', 'region-LLQ', 'yourRight'].map((id) => diary.get(id).boundingBox()),
  );
  expect(right.x + right.width).toBeLessThan(180);
  expect(left.x).toBeGreaterThan(180);
  expect(label.x + label.width).toBeLessThan(180);
  await expect(diary.get('region-RLQ')).toHaveAccessibleName('Lower right');
});

test('regions are repeated in words, cleared at 0, and reused in one tap', async ({
  diary,
  page,
}) => {
  await diary.tap('part-pain');
  await expect(page.getByRole('radio', { name: /out of 10/, checked: true })).toHaveCount(0);
  await diary.tap('pain-7', 'region-RLQ', 'region-umbilical');
  await expect(diary.get('chosen-regions')).toHaveText('Around the navel, lower right');
  await diary.tap('save', 'part-pain', 'pain-4', 'same-regions');
  await expect(diary.get('region-RLQ')).toBeChecked();
  await diary.tap('pain-0');
  await expect(diary.get('region-RLQ')).not.toBeChecked();
});

test('the face follows the slider, and the rest of the form is left alone', async ({
  diary,
  page,
}) => {
  await diary.tap('part-pain');
  const { x, y, width, height } = await diary.get('pain-slider').boundingBox();
  const stop = (score: number) => x + 16 + ((width - 32) * score) / 10;
  await page.mouse.move(stop(0), y + height / 2);
  await page.mouse.down();
  const outside = await page.evaluateHandle(() => {
    const changes: string[] = [];
    new MutationObserver((records) => {
      const scale = document.querySelector('[data-testid="pain-scale"]');
      for (const { target } of records)
        if (!scale.contains(target) && target.isConnected) changes.push(target.nodeName);
    }).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    return changes;
  });
  const faces = new Set<string>();
  for (let score = 10; score >= 0; score--) {
    await page.mouse.move(stop(score), y + height / 2);
    await expect(diary.get('pain-scale')).toContainText(`${score} out of 10`);
    faces.add(await diary.get('pain-scale').locator('svg').first().innerHTML());
  }
  expect(faces.size).toBe(11);
  expect(await outside.jsonValue()).toEqual([]);
  await page.mouse.up();
  await expect(diary.get('pain-0')).toBeChecked();
});

test('a whole day can be logged by keyboard alone', async ({ diary, page }) => {
  const press = async (testID: string, key = 'Enter') => {
    await expect(diary.get(testID).first()).toBeVisible();
    const reached = () => page.evaluate(() => document.activeElement.getAttribute('data-testid'));
    for (let tabs = 0; tabs < 80 && (await reached()) !== testID; tabs++)
      await page.keyboard.press('Tab');
    expect(await reached()).toBe(testID);
    await page.keyboard.press(key);
  };
  await press('quick-bristol-7');
  await press('quick-well-being-2', 'Space');
  await press('quick-mass-1', 'Space');
  await press('part-pain');
  await press('pain-slider', 'End');
  await press('region-RLQ', 'Space');
  await press('save');
  await press('add');
  await press('add-complications');
  await press('complication-arthralgia', 'Space');
  await press('save');
  await press('add');
  await press('add-note');
  await press('note-input', 'x');
  await press('save');
  await expect(diary.get('hbi-total')).toHaveText('8');
  await expect(diary.row('Pain 10')).toContainText('Lower right');
  await press('entry-row');
  await press('delete');
  await expect(diary.get('entry-row')).toHaveCount(5);
});
