import { execFileSync } from 'node:child_process';
import { expect, test, type Page } from '@playwright/test';
import { format, subDays } from 'date-fns';
import { reportOf, TODAY, wordingOf } from '../__tests__/support/summaries';
import { COMPLICATIONS, SECTIONS } from '../constants/scales';
import { diaryOf, EVERY_SIGN, EXAMPLES, times } from '../__tests__/support/exampleDiaries';
import { sampleDiary } from '../scripts/sampleDiary';

/** The page box that WebKit prints into, which is smaller than Chromium's. */
const WEBKIT_PAGES = {
  'en-GB': { width: 638, height: 947 },
  'en-US': { width: 660, height: 885 },
};
const HEBREW = 'לקחתי היום Humira בבוקר';

const everything = { wellBeing: 1, mass: 3, complications: [...COMPLICATIONS], kg: 188.8 };
const NOTES = ['W'.repeat(2000), 'a\n'.repeat(999), '漢'.repeat(2000), `${HEBREW} `.repeat(80)];
const CROWDED = Array.from({ length: 90 }, (_, at) =>
  at % 3 === 0
    ? { liquid: 12, blood: 3, urgent: 2, night: 3, pain: 9, note: NOTES[at / 3] }
    : { ...everything, liquid: at % 2 },
);

/** A year of every sign. It ends last year, so that each of its dates is as long as can be. */
const WORST_YEAR = { start: '2024-12-30', end: '2025-12-30' };
const worstYear = () =>
  diaryOf([...times(360, EVERY_SIGN), ...times(6, { ...EVERY_SIGN, pins: NOTES })], WORST_YEAR.end);

async function printedPages(page: Page): Promise<string[]> {
  const input = await page.pdf({ preferCSSPageSize: true });
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input }).toString();
  return text.split('\f').slice(0, -1);
}

for (const [locale, box] of Object.entries(WEBKIT_PAGES)) {
  test(`every page fits, with the longest label and comment, ${locale}`, async ({ page }) => {
    await page.setViewportSize(box);
    await page.emulateMedia({ media: 'print' });
    const comments = ['a\n'.repeat(8), 'W'.repeat(2000), 'A longer comment. '.repeat(111)];
    const sections = SECTIONS.filter((section) => section !== 'notes');
    const reports = [
      ...[CROWDED, ...Object.values(EXAMPLES)].map((days) => [diaryOf(days, TODAY), days.length]),
      [
        diaryOf(times(366, { ...EVERY_SIGN, pins: ['Scan'] }), TODAY),
        366,
        { sections, comment: comments[1] },
      ],
      [worstYear(), 366, { sections, range: WORST_YEAR, comment: comments[1] }],
    ];
    for (const [at, [records, days, more]] of reports.entries()) {
      const asked = { label: 'W'.repeat(60), comment: comments[at % 3].trim(), ...more };
      await page.setContent(reportOf(records, days, asked, wordingOf(locale, 'st')));
      const heights = await page
        .locator('section')
        .evaluateAll((pages) => pages.map((one) => one.getBoundingClientRect().height));
      expect(Math.max(...heights)).toBeLessThanOrEqual(box.height);
      const spilling = await page
        .locator('html, th, td, .box')
        .evaluateAll((all) =>
          all.filter((one) => one.scrollWidth > one.clientWidth + 1).map((one) => one.textContent),
        );
      expect(spilling).toEqual([]);
    }
  });
}

test('a printed year has each day and note once, and a head on every page', async ({ page }) => {
  const records = sampleDiary({ seed: 1, days: 366, lastDay: TODAY });
  await page.setContent(reportOf(records, 366, { label: 'Clinic visit' }));
  const pages = await printedPages(page);
  pages.forEach((text, at) => {
    expect(text).toContain('Clinic visit');
    expect(text).toContain(`Page ${at + 1} of ${pages.length}`);
  });
  const date = /[A-Z][a-z]{2} \d+ [A-Z][a-z]{2} \d{4}/.source;
  const rows = [...pages.join().matchAll(new RegExp(`(${date})(?: to .*\\((\\d+) days)?`, 'g'))];
  let daysBack = 365;
  for (const [, first, run = '1'] of rows) {
    expect(first).toBe(format(subDays(new Date(2026, 2, 3), daysBack), 'EEE d MMM yyyy'));
    daysBack -= Number(run);
  }
  expect(daysBack).toBe(-1);
  expect(pages.join().match(/\d{4}, \d\d:\d\d/g)).toHaveLength(records.notes.length);
});

test('a Hebrew note with a Latin drug name keeps its word order', async ({ page }) => {
  await page.emulateMedia({ media: 'print' });
  await page.setContent(reportOf(diaryOf([{ note: HEBREW }], TODAY), 1));
  const lefts = await page.locator('td.typed').evaluate(({ firstChild: text }) =>
    [...text.textContent.matchAll(/\S+/g)].map(({ index }) => {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + 1);
      return range.getBoundingClientRect().left;
    }),
  );
  expect(lefts).toHaveLength(4);
  expect(lefts).toEqual([...lefts].sort((a, b) => b - a));
});
