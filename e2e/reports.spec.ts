import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { format, subDays } from 'date-fns';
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
    ...['Harvey-Bradshaw Index', 'Summary', 'Bowel movements', 'Pain', 'Well-being'],
    ...['Complications', 'Weight', 'Day by day', 'Notes', 'About the scales'],
  ]);
  await diary.expectAccessible();

  // A headless browser has no print dialog to look at.
  await diary.get('report-preview').evaluate(({ contentWindow }: HTMLIFrameElement) => {
    contentWindow.print = () => contentWindow.document.body.classList.add('printed');
  });
  await diary.tap('preview-pdf');
  await expect(preview(diary).locator('body')).toHaveClass('printed');
  expect((await download(diary, 'share-pdf')).text).toContain('Median HBI');

  await diary.tap('back');
  await expect(page).toHaveURL('/reports');
  await page.reload();
  await expect(diary.get('history-row')).toContainText('PDF report2 Feb – 3 Mar 2026');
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
    await diary.tap('quick-well-being-2', 'quick-mass-1', 'quick-bristol-7');
    await diary.addNote('Written offline');
    await diary.tap('tab-reports', 'new-pdf', 'generate');
    await expect(preview(diary).locator('body')).toContainText('Written offline');
    expect(failed).toEqual([]);
  });
});

test('a printed report has each of 366 days once, and every note', async ({ diary, context }) => {
  const records = diaryOf(365);
  await diary.restore(records);
  await diary.tap('tab-reports', 'new-pdf');
  await diary.get('range-start').fill('2025-03-03');
  await diary.tap('generate');
  const { text: html } = await download(diary, 'share-pdf');

  const printer = await context.newPage();
  await printer.setContent(html);
  const input = await printer.pdf({ preferCSSPageSize: true });
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input }).toString();
  const days = Array.from({ length: 366 }, (_, at) => subDays(new Date(2026, 2, 3), 365 - at));
  expect(text.match(/[A-Z][a-z]{2} \d+ [A-Z][a-z]{2} \d{4}/g)).toEqual(
    days.map((day) => format(day, 'EEE d MMM yyyy')),
  );
  expect(text.match(/\d{4}, \d\d:\d\d/g)).toHaveLength(records.notes.length);
  for (const sheet of text.split('\f').slice(0, -1)) expect(sheet).toMatch(/[a-z]{4}/);
});
