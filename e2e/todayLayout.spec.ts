import { expect, test, type Diary } from './diary';

const TILES = ['bristol', 'pain', 'well-being']
  .map((row) => `[data-testid^="quick-${row}"]`)
  .join();
const FINDINGS = ['arthralgia', 'erythema_nodosum', 'aphthous_ulcers', 'abscess', 'uveitis'];

/** Each tile's place, from the top of the score card. */
const places = ({ page }: Diary) =>
  page.locator(TILES).evaluateAll((all) => {
    const top = document.querySelector('[data-testid="hbi-card"]').getBoundingClientRect().y;
    return all
      .map((one) => one.getBoundingClientRect())
      .map(({ x, y }) => [x, Math.round(y - top)]);
  });

/** The texts in a control that are cut short, or that take more than `lines` lines. */
const untidy = (diary: Diary, testID: string, lines: number) =>
  diary
    .get(testID)
    .evaluate(
      (control, most) =>
        [...control.querySelectorAll('[dir="auto"]:not([aria-hidden])')]
          .filter(
            (text) =>
              text.scrollWidth > text.clientWidth ||
              text.clientHeight > (most + 0.5) * parseFloat(getComputedStyle(text).lineHeight),
          )
          .map((text) => text.textContent),
      lines,
    );

/** Leaves yesterday incomplete, with a warning sign and more findings than Still can name. */
async function startAfterBadDay(diary: Diary) {
  await diary.start();
  await diary.tap('previous-day', 'quick-choose', 'mass-1');
  await diary.tap(...FINDINGS.map((code) => `complication-${code}`), 'save');
  await diary.tap('quick-pain-4', 'region-RLQ', 'save', 'back-to-today');
  await expect(diary.get('yesterday')).toContainText('needs one answer');
}

// The first is 390×844 less safe areas of 59 and 34.
for (const [width, height, lastInView, textSize] of [
  [390, 751, 'quick-still', 100],
  [360, 640, 'quick-pain-10', 100],
  [360, 640, 'quick-pain-10', 125],
  [280, 653, 'quick-pain-10', 100],
  [320, 568, null, 200],
] as const) {
  test(`at ${width}×${height} and ${textSize}% text, no save moves the rows`, async ({
    diary,
    page,
  }) => {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 0.16 * textSize } });
    await page.setViewportSize({ width, height });
    await startAfterBadDay(diary);
    if (lastInView) {
      await diary.get('hbi-card').scrollIntoViewIfNeeded();
      const [last, dock] = await Promise.all(
        [lastInView, 'add'].map((id) => diary.get(id).boundingBox()),
      );
      expect(last.y + last.height).toBeLessThanOrEqual(dock.y);
      expect(await untidy(diary, 'quick-still', 2)).toEqual([]);
      await expect(diary.get('quick-still')).toHaveText(/ and \d more$/);
    }

    const before = await places(diary);
    expect(before).toHaveLength(18);
    for (const taps of [
      ['quick-well-being-0'],
      ['quick-choose', 'mass-0', 'save'],
      ['quick-bristol-7'],
      ['quick-blood'],
      ['quick-pain-10'],
      ['quick-still'],
      ['add', 'add-signs', 'sign-fever', 'sign-vomiting', 'sign-blockage', 'save'],
    ]) {
      await diary.tap(...taps);
      await expect(diary.get('hbi-card')).toBeVisible();
      expect(await places(diary)).toEqual(before);
      for (const row of ['bowel', 'pain', 'well-being', 'checks']) {
        expect(await untidy(diary, `part-${row}`, lastInView ? 1 : 2)).toEqual([]);
      }
    }
    await expect(diary.get('warning-signs')).toHaveText(/^Swollen tummy.* and \d more\./);
  });
}

test('at 360 points, yesterday takes one line', async ({ diary }) => {
  await startAfterBadDay(diary);
  expect(await untidy(diary, 'yesterday', 1)).toEqual([]);
});

test('the heading’s arrow stays where it was, and opens the form', async ({ diary, page }) => {
  await diary.start();
  const { x, y, width, height } = await diary.get('part-bowel').boundingBox();
  const tapArrow = () => page.mouse.click(x + width - 20, y + height / 2, { delay: 620 });
  await diary.tap('quick-bristol-5');
  await expect(diary.get('undo')).toBeVisible();
  await tapArrow();
  await expect(diary.get('bristol-5')).toBeChecked();
  await diary.tap('blood', 'save');
  await expect(diary.row('Blood')).toBeVisible();
  await tapArrow();
  await expect(diary.get('bristol-5')).not.toBeChecked();
});

for (const [width, height] of [
  [390, 751],
  [360, 640],
]) {
  test(`at ${width}×${height} the Undo for nine covers no tile, at any scroll`, async ({
    diary,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await startAfterBadDay(diary);
    await diary.tap('part-bowel', 'bristol-7', 'count-9', 'morning', 'save');
    await expect(diary.get('toast')).toContainText('9 bowel movements saved');
    // Done in the page, so that the five seconds are enough on a busy machine.
    const covered = await diary.get('hbi-card').evaluate(async (card) => {
      let scroller = card.parentElement;
      while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
      const found = [];
      for (const offset of [0, 90, 170, 190, 400]) {
        scroller.scrollTop = offset;
        await new Promise((resolve) => setTimeout(resolve, 350));
        const toast = document.querySelector('[data-testid="toast"]').getBoundingClientRect();
        for (const tile of document.querySelectorAll('[data-testid^="quick-"]')) {
          const { top, bottom } = tile.getBoundingClientRect();
          if (top < toast.bottom && bottom > toast.top) found.push([offset, tile.ariaLabel]);
        }
      }
      return found;
    });
    expect(covered).toEqual([]);
  });
}
