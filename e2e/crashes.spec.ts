import { chromium } from '@playwright/test';
import * as fc from 'fast-check';
import { expect, Diary, test } from './diary';

const KILLS = 50;

/** Runs in the page: taps the loose types in turn, as fast as double-tap protection allows. */
function logRapidly() {
  const rows = () => document.querySelectorAll('[data-testid="entry-row"]').length;
  new MutationObserver(() => console.debug('confirmed', rows())).observe(document.body, {
    subtree: true,
    childList: true,
  });
  [6, 4, 7].forEach((type, turn) =>
    setTimeout(
      () => document.querySelector<HTMLElement>(`[data-testid="quick-bristol-${type}"]`).click(),
      turn * 25,
    ),
  );
}

test(`killed ${KILLS} times while logging, the diary keeps all that it confirmed`, async ({
  baseURL,
  launchOptions,
}, testInfo) => {
  test.setTimeout(600_000);
  // A profile on disk, which outlives the page's process.
  const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
    ...launchOptions,
    baseURL,
  });
  let confirmed = 0;

  async function reopen() {
    const diary = new Diary(await context.newPage());
    await diary.open();
    // The dead process can hold its files for a moment longer.
    await expect(async () => {
      await expect(diary.get('hbi-card').or(diary.get('failure'))).toBeVisible();
      if (await diary.get('failure').isVisible()) await diary.tap('retry');
      await expect(diary.get('hbi-card')).toBeVisible({ timeout: 2000 });
    }).toPass({ timeout: 30_000 });

    await expect(diary.get('entry-row').first()).toBeVisible();
    const rows = await diary.get('entry-row').allTextContents();
    expect(rows.length).toBeGreaterThanOrEqual(confirmed);
    // The calendar shows the stored snapshot, where Today scores the entries themselves.
    const liquid = rows.filter((row) => /Type [67]/.test(row)).length;
    await diary.tap('tab-calendar');
    await expect(diary.get('day-2026-03-03')).toHaveAccessibleName(
      new RegExp(`HBI (so far )?${1 + liquid}\\b`),
    );
    await diary.tap('tab-today');
    return diary.page;
  }

  const first = new Diary(await context.newPage());
  await first.start();
  await first.tap('quick-well-being-1', 'quick-neither');
  await expect(first.get('hbi-total')).toHaveText('1');
  await first.page.close();

  for (const delay of fc.sample(fc.noBias(fc.nat(130)), { seed: 50, numRuns: KILLS })) {
    const page = await reopen();
    page.on('console', (message) => {
      const [word, count] = message.text().split(' ');
      if (word === 'confirmed') confirmed = Math.max(confirmed, Number(count));
    });
    const devtools = await context.newCDPSession(page);
    await page.evaluate(logRapidly);
    await page.waitForTimeout(delay);
    const crashed = page.waitForEvent('crash');
    devtools.send('Page.crash').catch(() => {});
    await crashed;
    await page.close();
  }
  await reopen();
  expect(confirmed).toBeGreaterThan(2);
  await context.close();
});
