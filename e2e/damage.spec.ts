import type { Page } from '@playwright/test';
import { sampleDiary } from '../scripts/sampleDiary';
import { expect, test } from './diary';

const YEAR = sampleDiary({ seed: 5, days: 365, lastDay: '2026-03-02' });

/** Runs in a page: harms SQLite's pool of files. Each starts with 4096 bytes of the pool's own. */
async function harmPool(harm: string) {
  const root = await navigator.storage.getDirectory();
  if (harm === 'empty') return root.removeEntry('expo-sqlite', { recursive: true });
  const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
  if (harm === 'one file') return void (await pool.getFileHandle('first', { create: true }));
  for await (const handle of pool.values() as AsyncIterable<FileSystemFileHandle>) {
    const { size } = await handle.getFile();
    if (size < 100_000) continue;
    const file = await handle.createWritable({ keepExistingData: true });
    const overwrite = (position, length) =>
      file.write({ type: 'write', position, data: new Uint8Array(length).fill(0xa5) });
    if (harm === 'middle') await overwrite(Math.floor(size / 2), 8192);
    if (harm === 'header') await overwrite(4096, 100);
    if (harm === 'half') await file.truncate(Math.floor(size / 2));
    await file.close();
  }
}

/** Leaves the app for a blank page of its own origin, so that the files are unlocked. */
async function whileClosed(page: Page, harm: string) {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await expect(() => page.evaluate(harmPool, harm)).toPass();
}

/** The page that has just closed can hold its files for a moment longer. */
async function reachPast(diary, testID: string) {
  await expect(async () => {
    if (await diary.page.getByText('another tab').isVisible()) await diary.tap('retry');
    await expect(diary.get(testID)).toBeVisible({ timeout: 3000 });
  }).toPass();
}

const folders = (page: Page) =>
  page.evaluate(async () => {
    const names = [];
    for await (const name of (await navigator.storage.getDirectory()).keys()) names.push(name);
    return names;
  });

test('8 KB overwritten: a backup gives the cause, and what can be read', async ({
  diary,
  page,
}) => {
  await diary.restore(YEAR);
  await whileClosed(page, 'middle');
  await page.goto('/settings');
  await reachPast(diary, 'backup');
  await diary.tap('backup');
  await expect(diary.get('failure')).toContainText('Your diary is damaged');
  const download = page.waitForEvent('download');
  await diary.tap('rescue', 'confirm');
  expect((await download).suggestedFilename()).toBe('diary-backup-2026-03-03.json');
  await expect(diary.get('rescue-report')).toContainText(/This backup holds 3,\d{3} entries/);
  await diary.expectAccessible();
});

for (const harm of ['half', 'header']) {
  test(`a file damaged in its ${harm} is kept aside until Delete all`, async ({ diary, page }) => {
    await diary.restore(YEAR);
    await whileClosed(page, harm);
    await page.goto('/');
    await reachPast(diary, 'set-aside');
    await expect(diary.get('failure')).toContainText('Your diary is damaged');
    await diary.tap('set-aside', 'confirm');
    await reachPast(diary, 'start');
    await expect(diary.get('vanished')).toBeHidden();
    await diary.tap('start', 'quick-bristol-4');
    await expect(diary.get('entry-row')).toHaveCount(1);
    expect(await folders(page)).toContain('set-aside');

    await diary.tap('tab-settings', 'delete-all');
    await diary.get('delete-word').fill('delete');
    await diary.tap('confirm-delete-all');
    await expect(diary.get('start')).toBeVisible();
    expect(await folders(page)).toEqual(['expo-sqlite']);
  });
}

test('killed as the storage files first appear, the next launch works', async ({ diary, page }) => {
  await whileClosed(page, 'one file');
  await diary.start();
  await diary.tap('quick-bristol-4');
  await expect(diary.get('entry-row')).toHaveCount(1);
});

test('a store that comes back empty is reported, with a restore', async ({ diary, page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window['askedToPersist'] = true);
  });
  await diary.start();
  expect(await page.evaluate('askedToPersist')).toBe(true);
  await whileClosed(page, 'empty');
  await page.goto('/');
  await expect(diary.get('vanished')).toContainText('its storage has been emptied');
  await expect(diary.get('restore')).toBeVisible();
  await diary.expectAccessible();
});

test.describe('out of quota', () => {
  test.use({ expectedErrors: /quota|space|cannot create file/i });

  async function limit(page: Page, origin: string) {
    const devtools = await page.context().newCDPSession(page);
    return (quotaSize?: number) =>
      devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  }

  for (const bytes of [6000, 60_000]) {
    test(`with ${bytes} bytes at first launch, the next one works`, async ({
      diary,
      page,
      baseURL,
    }) => {
      const setQuota = await limit(page, baseURL);
      await setQuota(bytes);
      await diary.open();
      await expect(diary.get('failure')).toContainText('Not enough storage');
      await setQuota();
      await diary.tap('retry');
      await reachPast(diary, 'start');
      await diary.tap('start', 'quick-bristol-4');
      await expect(diary.get('entry-row')).toHaveCount(1);
    });
  }

  test('a restore that does not fit says so, and changes nothing', async ({
    diary,
    page,
    baseURL,
  }) => {
    const setQuota = await limit(page, baseURL);
    await setQuota(600_000);
    await diary.start();
    await diary.tap('quick-bristol-4', 'tab-settings');
    await diary.chooseBackup(
      JSON.stringify({ format: 'crohns-diary-backup', version: 3, ...YEAR }),
    );
    await diary.tap('confirm');
    await expect(diary.get('problem')).toContainText('Not enough storage');
    await diary.tap('tab-today', 'quick-bristol-7');
    await expect(diary.get('entry-row')).toHaveCount(2);
    await page.reload();
    await reachPast(diary, 'hbi-card');
    await expect(diary.get('entry-row')).toHaveCount(2);
    await diary.tap('previous-day');
    await expect(diary.get('entry-row')).toHaveCount(0);
  });
});
