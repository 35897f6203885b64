import { readFile } from 'node:fs/promises';
import { sampleDiary } from '../scripts/sampleDiary';
import { expect, test, type Diary } from './diary';

const diaryOf = (days: number) => sampleDiary({ seed: 1, days, lastDay: '2026-03-02' });
const preview = (diary: Diary) => diary.get('report-preview').contentFrame();

async function download(diary: Diary, testID: string) {
  const [file] = await Promise.all([diary.page.waitForEvent('download'), diary.tap(testID)]);
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}

const storedFiles = (diary: Diary) =>
  diary.page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    return Array.fromAsync((await root.getDirectoryHandle('history')).keys());
  });

test('check 9: a report opens, prints and downloads; History keeps it', async ({ diary, page }) => {
  await diary.restore(diaryOf(30));
  await diary.tap('tab-reports', 'new-pdf');
  await diary.get('report-label').fill('Clinic <visit>');
  await diary.expectAccessible();
  await diary.tap('generate');
  await expect(preview(diary).locator('h1')).toHaveText('Clinic <visit>');
  await expect(preview(diary).locator('h2')).toHaveText([
    ...['Last days recorded', 'Harvey-Bradshaw Index', 'Whole range', 'Pinned notes'],
    ...['Bowel movements', 'Pain', 'Well-being', 'Complications', 'Weight', 'Notes'],
    ...['Day by day', 'About the scales'],
  ]);
  await diary.expectAccessible();

  // A headless browser has no print dialog to look at.
  await diary.get('report-preview').evaluate(({ contentWindow }: HTMLIFrameElement) => {
    contentWindow.print = () => contentWindow.document.body.classList.add('printed');
  });
  await diary.tap('preview-pdf');
  await expect(preview(diary).locator('body')).toHaveClass('printed');
  expect((await download(diary, 'share-pdf')).text).toContain('Last days recorded');

  await diary.tap('back');
  await expect(diary.get('report-label')).toHaveValue('Clinic <visit>');
  await diary.tap('back');
  await expect(page).toHaveURL('/reports');
  await page.reload();
  await expect(diary.get('history-row')).toContainText(
    'PDF reportClinic <visit>2 Feb – 3 Mar 2026',
  );
  await diary.expectAccessible();
  await diary.tap('open-file');
  await expect(preview(diary).locator('h1')).toHaveText('Clinic <visit>');
  expect(await storedFiles(diary)).toHaveLength(1);
  await diary.tap('back', 'delete-file', 'confirm');
  await expect(diary.get('history-row')).toHaveCount(0);
  expect(await storedFiles(diary)).toEqual([]);
});

test('check 10: an empty range makes no file; a full one makes two', async ({ diary }) => {
  await diary.start();
  await diary.addNote('=SUM("💩")');
  await diary.tap('tab-reports', 'export-csv');
  await diary.get('range-end').fill('2026-03-02');
  await diary.tap('generate');
  await expect(diary.get('problem')).toContainText('No entries in this range');
  expect(await storedFiles(diary)).toEqual([]);
  await diary.expectAccessible();

  await diary.get('range-end').fill('2026-03-03');
  await diary.tap('generate');
  const data = await download(diary, 'share-csv');
  expect(data.name).toBe('diary-data-2026-02-02-to-2026-03-03.csv');
  expect(data.text).toMatch(/^\uFEFFtype,date,.*\r\n"note",.*"'=SUM\(""💩""\)"/);
  expect((await download(diary, 'share-key')).text).toContain('Europe/London');
  await diary.expectAccessible();
});

test.describe(() => {
  // The browser itself asks for the tab's icon again at each change of address.
  test.use({ expectedErrors: /ERR_INTERNET_DISCONNECTED/ });

  test('check 12: entries and a report are made offline', async ({ diary, context }) => {
    await diary.start();
    const failed: string[] = [];
    context.on('requestfailed', (request) => failed.push(request.url()));
    await context.setOffline(true);
    await diary.tap('quick-well-being-2', 'quick-neither', 'quick-bristol-7');
    await diary.addNote('Written offline');
    await diary.tap('tab-reports', 'new-pdf', 'generate');
    await expect(preview(diary).locator('body')).toContainText('Written offline');
    expect(failed).toEqual([]);
  });
});

test('a 5 MB paste is refused whole, in any field', async ({ diary }) => {
  await diary.start();
  const paste = async (field: string) => {
    await diary.get(field).fill('70');
    await diary.get(field).press('End');
    await diary.page.keyboard.insertText('word 💩 '.repeat(500_000));
    await expect(diary.get('problem').last()).toContainText('far too much text');
    await expect(diary.get(field)).toHaveValue('70');
    await diary.get(field).fill('');
    await expect(diary.get('problem')).toHaveCount(0);
  };
  for (const kind of ['note', 'weight']) {
    await diary.tap('add', `add-${kind}`);
    await paste(`${kind}-input`);
    await diary.tap('back');
  }
  await diary.tap('tab-reports', 'new-pdf');
  await paste('report-label');
  await paste('report-comment');
});
