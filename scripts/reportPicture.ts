// Draws the cover of a report on a generated diary to docs/images/report.png.
// Run with `npx tsx scripts/reportPicture.ts`. It needs pdftoppm, from Poppler.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { i18n } from '@/locales';
import { reportHtml } from '@/reports/pdf/report';
import { chromiumPath } from '@/scripts/chromium';
import { sampleDiary } from '@/scripts/sampleDiary';
import { PAGE_MARGIN } from '@/constants/paper';
import { SECTIONS } from '@/constants/scales';
import { atHour } from '@/utils/days';
import { scoreDays } from '@/utils/hbi';
import { lastDays } from '@/utils/ranges';
import { stampRecord } from '@/utils/stamps';

const DAYS = 90;
const LAST_DAY = '2026-03-03';

const PINS = {
  '2025-12-22': 'Calprotectin 840',
  '2025-12-26': 'Prednisolone 40 mg, down 5 mg a week',
  '2026-02-17': 'Prednisolone finished',
};

async function drawCover(): Promise<void> {
  const diary = sampleDiary({ seed: 1, days: DAYS, lastDay: LAST_DAY });
  for (const [day, text] of Object.entries(PINS)) {
    diary.notes.push({ ...stampRecord(atHour(day, 23)), text, pinned: true });
  }
  const html = reportHtml(
    {
      range: lastDays(DAYS, LAST_DAY),
      sections: SECTIONS,
      label: 'Generated example',
      comment: 'Symptoms came back as the steroids ran down. What should I do next?',
    },
    scoreDays(diary),
    { today: LAST_DAY, timeZone: 'Europe/London', pageMargin: PAGE_MARGIN },
    { t: i18n.t, locale: 'en-GB', weightUnit: 'kg', uses24HourClock: true, firstWeekday: 1 },
  );
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage();
    await page.setContent(html);
    const input = await page.pdf({ preferCSSPageSize: true });
    const output = join(__dirname, '../docs/images/report');
    execFileSync('pdftoppm', ['-png', '-r', '110', '-singlefile', '-', output], { input });
  } finally {
    await browser.close();
  }
}

drawCover().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
