import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type CDPSession, type Locator, type Page } from '@playwright/test';

export { expect };

/** Runs in the page, before the app. */
function watchTaps() {
  // Playwright's clock stamps an event when it is first read, so a slow render would move it.
  const stamp = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp');
  addEventListener('DOMContentLoaded', () =>
    Object.defineProperty(Event.prototype, 'timeStamp', stamp),
  );
  const note = (name: string) => (event: PointerEvent) => event.isTrusted && (window[name] = event);
  addEventListener('click', note('lastClick'), true);
  addEventListener('pointermove', note('lastMove'), true);
}

/** Runs in the page: how long a tap on the hovered `control` must wait to count as a new one. */
function pauseBeforeTap(control: Element) {
  const { lastClick: click, lastMove: move } = window as any;
  if (!click) return 0;
  const near = Math.hypot(click.pageX - move.pageX, click.pageY - move.pageY) < 30;
  const elapsed = new Event('now').timeStamp - click.timeStamp;
  return near || control.contains(click.target) ? 620 - elapsed : 0;
}

/** The app as a user drives it. */
export class Diary {
  taps = 0;
  private watching?: Promise<unknown>;
  private session?: Promise<CDPSession>;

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
    await (this.watching ??= this.page.addInitScript(watchTaps));
    await this.page.clock.setSystemTime(now);
    await this.page.goto('/');
  }

  /** Taps each control in turn. One in the last tap's place waits, so as not to be a double tap. */
  async tap(...controls: (string | Locator)[]) {
    for (const control of controls.map((target) => this.locate(target))) {
      await control.hover();
      const pause = await control.evaluate(pauseBeforeTap);
      if (pause > 0) await this.page.waitForTimeout(pause);
      await control.click();
      this.taps += 1;
    }
  }

  /**
   * Taps twice in one place, `across` of the way from the control's left edge. The halves are
   * stamped 300 ms apart, however long a busy machine takes between them.
   */
  async doubleTap(target: string | Locator, across = 0.5) {
    const control = this.locate(target);
    await control.hover();
    await this.page.waitForTimeout(620);
    const { x, y, width, height } = await control.boundingBox();
    const at = Date.now();
    await this.tapAt(x + width * across, y + height / 2, at);
    await this.page.waitForTimeout(300);
    await this.tapAt(x + width * across, y + height / 2, at + 300);
  }

  /** Taps whatever is at a point, with `at` as the system's stamp on the touch. */
  async tapAt(x: number, y: number, at = Date.now()) {
    const input = await this.devTools();
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      const touch = { type, x, y, button: 'left', clickCount: 1, timestamp: at / 1000 } as const;
      await input.send('Input.dispatchMouseEvent', touch);
    }
  }

  /** Closes the app and erases all that it stored. */
  async uninstall() {
    const { origin, protocol } = new URL(this.page.url());
    if (protocol === 'about:') return;
    await this.page.goto('about:blank');
    const storage = await this.devTools();
    await storage.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  }

  private devTools() {
    return (this.session ??= this.page.context().newCDPSession(this.page));
  }

  private locate(target: string | Locator) {
    return typeof target === 'string' ? this.get(target) : target;
  }

  /** Gives a file to the Restore button that is on screen. */
  async chooseBackup(text: string) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('restore');
    const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
    await (await chooser).setFiles(file);
  }

  chooseRecords(records: object) {
    return this.chooseBackup(
      JSON.stringify({ format: 'crohns-diary-backup', version: 3, ...records }),
    );
  }

  /** Opens the app at first launch and fills it from a backup of `records`. */
  async restore(records: object, now?: string) {
    await this.open(now);
    await this.chooseRecords(records);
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
