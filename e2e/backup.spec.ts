import { readFile, writeFile } from 'node:fs/promises';
import { expect, test } from './diary';

const stamp = '2026-03-03T09:00:00Z';
const RECORDS = {
  bowelMovements: [
    {
      id: 'b',
      occurredAt: stamp,
      bristolType: 6,
      urgent: true,
      blood: false,
      createdAt: stamp,
      updatedAt: stamp,
    },
  ],
  painReadings: [],
  dailyAssessments: [
    {
      date: '2026-03-03',
      wellBeing: 3,
      wellBeingAt: stamp,
      abdominalMass: 2,
      abdominalMassAt: stamp,
    },
  ],
  weightEntries: [{ id: 'w', date: '2026-03-03', kg: 61.5, source: 'manual', externalId: null }],
  notes: [{ id: 'n', occurredAt: stamp, text: 'Soup for lunch' }],
};

test('first launch says what the HBI is, with Start and Restore in view', async ({
  diary,
  page,
}) => {
  await diary.open();
  await expect(page.getByText(/Harvey-Bradshaw Index \(HBI\), a daily score/)).toBeInViewport();
  for (const id of ['start', 'restore']) await expect(diary.get(id)).toBeInViewport({ ratio: 1 });
});

test('a restore at first launch leads straight to Today', async ({ diary }) => {
  await diary.restore(RECORDS);
  await expect(diary.get('hbi-total')).toHaveText('6');
  await expect(diary.get('entry-row')).toHaveCount(5);
});

/** Runs in the page: whether any file that the app has stored holds `text`. */
async function storedBytesHold(text: string) {
  const search = async (folder) => {
    for await (const handle of folder.values()) {
      const found =
        handle.kind === 'directory'
          ? await search(handle)
          : (await (await handle.getFile()).text()).includes(text);
      if (found) return true;
    }
    return false;
  };
  return (await search(await navigator.storage.getDirectory())) || (await caches.keys()).length > 0;
}

test('back up, delete everything, and restore', async ({ diary, page }) => {
  await diary.restore(RECORDS);
  await diary.tap('tab-reports', 'export-csv', 'generate');
  await expect(diary.get('share-csv').first()).toBeVisible();
  await page.goto('/settings');
  await diary.tap('unit-st', 'appearance-dark');
  await expect(diary.get('last-backup')).toHaveText('No backup made yet');
  const download = page.waitForEvent('download');
  await diary.tap('backup');
  const file = await readFile(await (await download).path(), 'utf8');
  await expect(diary.get('confirm')).toBeVisible();
  await diary.expectAccessible();
  await diary.tap('confirm');
  await expect(diary.get('last-backup')).toContainText('Last made 3 Mar 2026');
  expect(await page.evaluate(storedBytesHold, 'Soup for lunch')).toBe(true);

  await diary.tap('delete-all', 'confirm-delete-all');
  await expect(diary.get('problem')).toContainText('Nothing has been deleted');
  await diary.get('delete-word').fill(' delete ');
  await diary.tap('confirm-delete-all');
  await expect(diary.get('start')).toBeVisible();
  await page.reload();
  await expect(diary.get('start')).toBeVisible();
  await expect(diary.get('vanished')).toBeHidden();
  expect(await page.evaluate(storedBytesHold, 'Soup for lunch')).toBe(false);

  await diary.chooseBackup(file.slice(0, -30));
  await expect(diary.get('problem')).toContainText('cut off');
  await diary.chooseBackup(file);
  await expect(diary.get('hbi-total')).toHaveText('6');
  await expect(diary.row('9 st 9.6 lb')).toBeVisible();
  await diary.tap('tab-settings');
  await expect(diary.get('appearance-dark')).toBeChecked();
  await diary.chooseBackup(file);
  await expect(diary.get('restore-preview')).toContainText('already here');
  await diary.expectAccessible();
  await diary.tap('confirm');
  await expect(diary.get('toast')).toContainText('already here');
});

test('the cause of a refusal is in view, at first launch and in Settings', async ({
  diary,
  page,
}) => {
  const cutOff = '{"format":"crohns-diary-backup","version":3,"bowelMo';
  await diary.open();
  await diary.chooseBackup(cutOff);
  await expect(diary.get('problem')).toContainText('cut off');
  await expect(diary.get('problem')).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 390, height: 844 });
  await diary.tap('start', 'tab-settings');
  await diary.chooseBackup(cutOff);
  await expect(async () => {
    const { y, height } = await diary.get('problem').boundingBox();
    expect(y + height).toBeLessThan((await diary.get('tab-today').boundingBox()).y);
  }).toPass({ timeout: 5000 });
});

test('a file over 64 MB is refused', async ({ diary, page }, testInfo) => {
  const path = testInfo.outputPath('large.json');
  await writeFile(path, Buffer.alloc(64 * 1024 * 1024 + 1, ' '));
  await diary.open();
  const chooser = page.waitForEvent('filechooser');
  await diary.tap('restore');
  await (await chooser).setFiles(path);
  await expect(diary.get('problem')).toContainText('over 64 MB');
  await expect(diary.get('start')).toBeVisible();
});

test('language, unit and appearance take effect at once, and are kept', async ({ diary, page }) => {
  await diary.restore(RECORDS);
  await diary.tap('tab-settings', 'locale-en-US', 'unit-lb', 'appearance-dark', 'tab-today');
  for (const again of [false, true]) {
    if (again) await page.reload();
    await expect(diary.get('entry-row')).toContainText([/9:00 AM/, /135.6 lb/]);
    await expect(page.getByText('Belly pain')).toBeVisible();
    await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(28, 28, 30)');
  }
});
