import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

export { expect };

/** The app as a user drives it. */
export class Diary {
  taps = 0;
  private lastTap = new Map<string, number>();

  constructor(readonly page: Page) {}

  /** Screens behind the one in front stay in the page, hidden. */
  get(testID: string) {
    return this.page.getByTestId(testID).filter({ visible: true });
  }

  /** Opens the app with its clock running from `now`, and finishes first launch. */
  async start(now = '2026-03-03T14:00:00Z', ...choices: string[]) {
    await this.open(now);
    await this.tap(...choices, 'start');
    await expect(this.get('hbi-card')).toBeVisible();
    this.taps = 0;
  }

  async open(now = '2026-03-03T14:00:00Z') {
    await this.page.clock.setSystemTime(now);
    await this.page.goto('/');
  }

  /** Taps each control in turn. A repeat waits long enough not to be a double tap. */
  async tap(...testIDs: string[]) {
    for (const id of testIDs) {
      const pause = (this.lastTap.get(id) ?? 0) + 550 - Date.now();
      if (pause > 0) await this.page.waitForTimeout(pause);
      await this.get(id).click();
      this.lastTap.set(id, Date.now());
      this.taps += 1;
    }
  }

  /** Gives a file to the Restore button that is on screen. */
  async chooseBackup(text: string) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('restore');
    const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
    await (await chooser).setFiles(file);
  }

  /** Opens the app at first launch and fills it from a backup of `records`. */
  async restore(records: object, now?: string) {
    await this.open(now);
    await this.chooseBackup(
      JSON.stringify({ format: 'crohns-diary-backup', version: 2, ...records }),
    );
    await expect(this.get('hbi-card')).toBeVisible({ timeout: 60_000 });
  }

  row(text: string) {
    return this.get('entry-row').filter({ hasText: text });
  }

  async addNote(text: string) {
    await this.tap('add', 'add-note');
    await this.get('note-input').fill(text);
    await this.tap('save');
    await expect(this.row(text)).toBeVisible();
  }

  async swipeAway(text: string, distance = 200) {
    const row = this.row(text).first();
    await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const { x, y, width, height } = await row.boundingBox();
    await this.page.mouse.move(x + width - 20, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - 20 - distance, y + height / 2, { steps: 8 });
    await this.page.mouse.up();
  }

  async expectAccessible() {
    await this.page.waitForFunction(() => document.getAnimations().length === 0);
    const { violations } = await new AxeBuilder({ page: this.page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      .analyze();
    expect(violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
  }
}

/** Every test also fails on a console error, and on any request that leaves the app's origin. */
export const test = base.extend<{ diary: Diary; expectedErrors: RegExp | null }>({
  expectedErrors: [null, { option: true }],
  diary: async ({ page, context, baseURL, expectedErrors }, provide) => {
    const errors: string[] = [];
    const outside: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error)));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    context.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (/^(https?|wss?):$/.test(protocol) && origin !== baseURL) outside.push(request.url());
    });
    await provide(new Diary(page));
    expect(errors.filter((error) => !expectedErrors?.test(error))).toEqual([]);
    expect(outside).toEqual([]);
  },
});
