import { expect, test } from './diary';

test.beforeEach(({ diary }) => diary.start());

test('a movement of any type takes one tap', async ({ diary }) => {
  for (const type of [1, 2, 3, 4, 5, 6, 7]) {
    await diary.tap(`quick-bristol-${type}`);
    await expect(diary.row(`Type ${type}`)).toHaveCount(1);
  }
  expect(diary.taps).toBe(7);
});

test('a movement with blood and urgency takes three unhurried taps', async ({ diary, page }) => {
  await diary.tap('quick-bristol-7');
  await page.clock.setSystemTime('2026-03-03T14:08:00Z');
  await diary.tap('quick-blood', 'quick-urgent');
  expect(diary.taps).toBe(3);
  await expect(diary.get('entry-row')).toHaveText([/Type 7.*Urgent · Blood/]);
  await diary.tap('undo');
  await expect(diary.get('entry-row')).toHaveCount(0);
});

test('a pain takes one tap, and two with the same places as last time', async ({ diary }) => {
  await diary.tap('quick-pain-4');
  await expect(diary.get('entry-row')).toHaveText([/Pain 4/]);
  await diary.tap('quick-where');
  await expect(diary.get('region-RLQ')).toBeInViewport({ ratio: 1 });
  await diary.tap('region-RLQ', 'region-umbilical', 'save');
  diary.taps = 0;
  await diary.tap('quick-pain-6', 'quick-same-places');
  await expect(diary.row('Pain 6')).toContainText('Around the navel, lower right');
  expect(diary.taps).toBe(2);
});

test('a quiet day is wholly answered in three taps, and zero is a score', async ({ diary }) => {
  await diary.tap('quick-pain-0', 'quick-well-being-0', 'quick-neither');
  await expect(diary.get('hbi-total')).toHaveText('0');
  await expect(diary.get('hbi-card')).toContainText(
    /Low so farRemission range. Stools not recorded/,
  );
  await expect(diary.get('entry-row')).toHaveText([
    /Pain 0/,
    /Very well/,
    /Lump: No/,
    /No complications/,
  ]);
  expect(diary.taps).toBe(3);
});

test('yesterday’s lump and two complications take one tap', async ({ diary }) => {
  await diary.tap('previous-day', 'quick-choose', 'mass-2');
  await diary.tap(
    'complication-arthralgia',
    'complication-aphthous_ulcers',
    'save',
    'back-to-today',
  );
  await expect(diary.get('quick-still')).toHaveAccessibleName(
    'Still: lump, joint pain, mouth ulcers',
  );
  diary.taps = 0;
  await diary.tap('quick-still');
  await expect(diary.get('entry-row')).toHaveText([/Lump: Yes/, /Joint pain, mouth ulcers/]);
  expect(diary.taps).toBe(1);
});

test('nine alike yesterday take four taps, and one undoes them', async ({ diary }) => {
  await diary.tap('previous-day', 'quick-bristol-7');
  await expect(diary.get('count-9')).toBeInViewport({ ratio: 1 });
  await diary.tap('count-9', 'save');
  await expect(diary.row('Type 7')).toHaveCount(9);
  expect(diary.taps).toBe(4);
  await diary.tap('undo');
  await expect(diary.get('entry-row')).toHaveCount(0);
});

test('an earlier day keeps its date and the way back in view', async ({ diary, page }) => {
  await diary.tap('previous-day', 'quick-bristol-7', 'count-12', 'save');
  await diary.get('entry-row').nth(11).scrollIntoViewIfNeeded();
  await expect(diary.get('hbi-card')).not.toBeInViewport();
  await expect(page.getByText('Mon 2 Mar')).toBeInViewport();
  await expect(diary.get('back-to-today')).toBeInViewport();
});

test('a tap aimed at an Undo that has just gone records nothing', async ({ diary, page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await diary.addNote('Soup');
  await diary.tap('entry-row', 'delete');
  await expect(diary.get('toast')).toContainText('deleted');
  await diary.get('hbi-card').scrollIntoViewIfNeeded();
  await diary.get('undo').hover();
  const { x, y, width, height } = await diary.get('undo').boundingBox();
  // Done in the page, so that a busy machine cannot make the tap late.
  const under = await page.evaluate(
    ([left, top]) =>
      new Promise((resolve) =>
        new MutationObserver(() => {
          if (document.querySelector('[data-testid="undo"]')) return;
          resolve(document.elementFromPoint(left, top).getAttribute('data-testid'));
        }).observe(document.body, { subtree: true, childList: true }),
      ),
    [x + width / 2, y + height / 2],
  );
  expect(under).toBe('toast-place');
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
  await diary.tap('bristol-7', 'blood', 'night');
  await expect(diary.get('hbi-effect')).toHaveText('Adds 1 point to the day’s HBI');
  await diary.tap('save-another');
  await expect(diary.get('day-tally')).toHaveText('This day has 1 bowel movement');
  await expect(diary.get('bristol-7')).toBeChecked();
  await expect(diary.get('blood')).not.toBeChecked();
  await diary.tap('bristol-5', 'ago-15', 'save-another');
  await expect(diary.get('day-tally')).toContainText('2');
  await diary.tap('save');
  await expect(diary.get('entry-row')).toHaveText([/Type 5.*13:45/, /Type 7.*Blood03:00/]);
});

test('the Undo for nine does not lie over Same places in the next form', async ({ diary }) => {
  await diary.tap('previous-day', 'quick-pain-4', 'region-RLQ', 'save');
  await diary.tap('quick-bristol-7', 'count-9', 'save', 'quick-pain-6');
  const same = await diary.get('same-regions').boundingBox();
  const toast = await diary.get('toast').boundingBox();
  expect(toast.y + toast.height).toBeLessThan(same.y);
});

test('in the evening, a mixed day of five takes no typing, and its times stay in view', async ({
  diary,
  page,
}) => {
  await page.clock.setSystemTime('2026-03-03T21:00:00Z');
  await diary.tap('part-bowel');
  for (const [part, type] of [
    ['night', 7],
    ['morning', 6],
    ['morning', 4],
    ['afternoon', 6],
    ['evening', 5],
  ]) {
    await diary.tap(`bristol-${type}`);
    await expect(diary.get(`${part}`)).toBeInViewport({ ratio: 1 });
    await diary.tap(`${part}`, 'save-another');
  }
  await diary.tap('save');
  await expect(diary.get('entry-row')).toHaveText([/20:00/, /15:00/, /08:00/, /08:00/, /03:00/]);
});

test('every form has its date and Yesterday in view, however far it is scrolled', async ({
  diary,
}) => {
  for (const kind of [
    'bowel',
    'pain',
    'well-being',
    'complications',
    'mass',
    'signs',
    'weight',
    'note',
  ]) {
    await diary.tap('add', `add-${kind}`);
    await diary.get('save').waitFor();
    await diary.page.mouse.move(180, 300);
    await diary.page.mouse.wheel(0, 2000);
    await expect(diary.get('entry-date')).toBeInViewport({ ratio: 1 });
    await expect(diary.get('on-yesterday')).toBeInViewport({ ratio: 1 });
    await diary.tap('back');
  }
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
  await diary.tap('save', 'part-pain');
  await expect(diary.get('same-regions')).toBeInViewport({ ratio: 1 });
  await diary.tap('pain-4', 'same-regions');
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
  await press('quick-blood', 'Space');
  await press('quick-choose');
  await press('mass-1', 'Space');
  await press('save');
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
