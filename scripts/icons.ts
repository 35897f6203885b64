// Renders the app mark to the PNGs in assets/. Run with `npx tsx scripts/icons.ts`.
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { appMark, type MarkUse } from '@/art/appMark';
import { chromiumPath } from '@/scripts/chromium';

const FILES: Record<MarkUse, { name: string; size: number }> = {
  icon: { name: 'icon.png', size: 1024 },
  adaptive: { name: 'adaptive-icon.png', size: 1024 },
  splash: { name: 'splash-icon.png', size: 1024 },
  notification: { name: 'notification-icon.png', size: 96 },
  favicon: { name: 'favicon.png', size: 48 },
};

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage();
    for (const use of Object.keys(FILES) as MarkUse[]) {
      const { name, size } = FILES[use];
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`<style>body{margin:0}svg{display:block}</style>${appMark(use)}`);
      // The App Store refuses an icon with an alpha channel.
      const omitBackground = use !== 'icon';
      await page.screenshot({ path: join(__dirname, '../assets', name), omitBackground });
    }
  } finally {
    await browser.close();
  }
}

renderIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
