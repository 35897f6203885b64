import { sampleDiary } from '@/scripts/sampleDiary';
import { expect, test, type Diary } from './diary';
import { layoutFaults } from './layoutFaults';

/** The taps that lead from Today to each screen, and those that lead back. */
const TOURS: [string[], string[]][] = [
  [['part-bowel', 'no-movement'], ['save']],
  [['quick-well-being-2', 'quick-pain-8', 'quick-bristol-7', 'quick-blood'], []],
  [['quick-choose', 'mass-3'], ['save']],
  [['quick-neither'], []],
  [['previous-day'], []],
  [
    ['quick-bristol-6', 'count-3', 'night', 'save-another'],
    ['back', 'back-to-today'],
  ],
  [['quick-well-being-4'], ['cancel']],
  [['add'], ['add-bowel', 'back']],
  [['add', 'add-bowel', 'save'], []],
  [['bristol-6', 'urgent', 'count-3'], []],
  [['back'], ['confirm']],
  [['add', 'add-pain'], []],
  [['pain-7', 'region-RLQ'], []],
  [['pain-0'], ['save']],
  [['part-well-being'], ['back']],
  [['add', 'add-mass'], ['back']],
  [['add', 'add-complications', 'complication-uveitis'], ['save']],
  [['add', 'add-signs', 'sign-fever', 'sign-blockage'], ['save']],
  [['add', 'add-weight', 'save'], ['back']],
  [
    ['add', 'add-note', 'note-pin'],
    ['back', 'confirm'],
  ],
  [['tab-calendar'], []],
  [['day-2026-03-02'], ['back']],
  [['tab-insights'], []],
  [['all-notes'], ['back']],
  [['tab-reports'], []],
  [['new-pdf'], ['back']],
  [['export-csv'], ['back']],
  [['tab-settings'], []],
  ...['reminders', 'health', 'help', 'scales', 'privacy'].map((page): [string[], string[]] => [
    [`open-${page}`],
    ['back'],
  ]),
  [['delete-all', 'confirm-delete-all'], ['back']],
];

async function onEveryScreen(diary: Diary, check: () => Promise<void>) {
  test.slow();
  await diary.open();
  await expect(diary.get('start')).toBeVisible();
  await check();
  await diary.restore(sampleDiary({ seed: 11, days: 40, lastDay: '2026-03-02' }));
  await check();
  for (const [there, back] of TOURS) {
    await test.step(there.join(', '), async () => {
      await diary.tap(...there);
      await diary.page.waitForTimeout(400);
      await check();
      await diary.tap(...back);
    });
  }
}

for (const [colorScheme, locale] of [
  ['light', 'en-GB'],
  ['dark', 'en-US'],
] as const) {
  test.describe(`${colorScheme}, ${locale}`, () => {
    test.use({ colorScheme, locale });
    test('no screen has an axe violation', ({ diary }) =>
      onEveryScreen(diary, () => diary.expectAccessible()));
  });
}

for (const width of [280, 320]) {
  for (const percent of [100, 200]) {
    test(`nothing is small, clipped or out of reach at ${width} points and ${percent}% text`, async ({
      diary,
      page,
    }) => {
      await page.setViewportSize({ width, height: 568 });
      const devtools = await page.context().newCDPSession(page);
      await devtools.send('Page.setFontSizes', { fontSizes: { standard: 0.16 * percent } });
      await onEveryScreen(diary, async () => {
        expect(await page.evaluate(() => getComputedStyle(document.documentElement).fontSize)).toBe(
          `${0.16 * percent}px`,
        );
        expect.soft(await page.evaluate(layoutFaults)).toEqual([]);
      });
    });
  }
}

test.describe('320 points wide', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('at 200% text the arrows stay put as the day changes', async ({ diary, page }) => {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await diary.start();
    const first = await diary.get('previous-day').boundingBox();
    for (const title of ['Yesterday', 'Earlier']) {
      await diary.tap('previous-day');
      await expect(diary.get('back-to-today')).toContainText(title);
      const { x, y } = await diary.get('previous-day').boundingBox();
      expect(Math.hypot(x - first.x, y - first.y)).toBeLessThan(12);
    }
  });

  test('at 200% text an edit form opens with its stored choice in view', async ({
    diary,
    page,
  }) => {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await diary.start();
    for (const [kind, choice] of [
      ['bowel', 'bristol-7'],
      ['pain', 'pain-9'],
      ['well-being', 'well-being-4'],
      ['mass', 'mass-3'],
      ['complications', 'complication-abscess'],
    ]) {
      await diary.tap('add', `add-${kind}`, choice, 'save', 'entry-row');
      await expect(diary.get(choice)).toBeInViewport({ ratio: 0.6 });
      await diary.tap('delete');
      await expect(diary.get('entry-row')).toHaveCount(0);
    }
  });
});

test('nothing moves under reduced motion', async ({ diary, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await diary.start();
  await diary.addNote('Soup');
  await expect(diary.get('toast')).toHaveCSS('animation-name', 'none');
});
