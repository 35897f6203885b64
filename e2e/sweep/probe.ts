/** Runs in the page before the app, and gives the sweep its eyes as `window.probe`. */
export function installProbe() {
  const CONTROLS = `button, input, textarea, [data-testid=scrim], [role=button], [role=link],
    [role=radio], [role=checkbox], [role=switch], [role=tab]`;
  const withoutNumbers = (text: string) => text.replace(/[\da-f-]{36}|\d[\d-]*/g, '#');
  const frame = () => new Promise(requestAnimationFrame);

  // What leaves the page is noted, and the browser's own dialogs stay shut.
  const sent: string[] = ((window.top as any).sent ??= []);
  const { click } = HTMLElement.prototype;
  window.print = () => void sent.push('print');
  HTMLInputElement.prototype.showPicker = () => void sent.push('picker');
  HTMLElement.prototype.click = function () {
    if (this.matches('a[download]')) sent.push('download');
    else click.call(this);
  };

  // A timer that ran out between two looks would pass for the work of a tap. So short ones are
  // waited for, and long ones, such as a toast's, never run.
  const timers = new Set<number>();
  addEventListener('DOMContentLoaded', () => {
    const { setTimeout: later, clearTimeout: cancel } = window;
    window.setTimeout = ((job, ms = 0, ...input) => {
      if (ms > 600) return 0;
      const timer = later(() => timers.delete(timer) && job(...input), ms);
      timers.add(timer);
      return timer;
    }) as any;
    window.clearTimeout = (timer: number) => timers.delete(timer) && cancel(timer);
  });

  const launch = Math.random();
  let unanswered = 0;
  const { postMessage } = Worker.prototype;
  const answered = () => void (unanswered -= 1);
  Worker.prototype.postMessage = function (...message) {
    unanswered += 1;
    this.addEventListener('message', answered);
    postMessage.apply(this, message);
  };

  function controls(): Map<string, HTMLElement> {
    const found = new Map<string, HTMLElement>();
    for (const control of document.querySelectorAll<HTMLElement>(CONTROLS)) {
      if (!control.checkVisibility() || control.closest('[inert], [aria-disabled=true]')) continue;
      const name =
        control.dataset.testid?.replace(/\d{4}-\d\d-\d\d/, 'date') ??
        withoutNumbers(control.ariaLabel ?? control.innerText);
      let key = name;
      for (let copy = 2; found.has(key); copy++) key = `${name} (${copy})`;
      found.set(key, control);
    }
    return found;
  }

  function screen() {
    const states = [...controls()].map(([key, control]: [string, any]) =>
      [key, control.ariaChecked, control.ariaSelected, control.value].join('|'),
    );
    const typing = document.activeElement.matches('textarea, input:not([type]), input[type=text]');
    return {
      address: location.pathname + location.search,
      text: document.body.innerText.split('\n'),
      states,
      keyboardOn: typing && document.activeElement.ariaLabel,
      sent: [...sent],
    };
  }

  async function digests(folder: FileSystemDirectoryHandle): Promise<string[]> {
    const found = [];
    for await (const entry of folder.values()) {
      if (entry.kind === 'directory') found.push(...(await digests(entry)));
      else {
        const hash = await crypto.subtle.digest(
          'SHA-1',
          await (await entry.getFile()).arrayBuffer(),
        );
        found.push(new Uint32Array(hash).join());
      }
    }
    return found.sort();
  }

  let changes = 0;
  const everything = { subtree: true, childList: true, attributes: true, characterData: true };
  new MutationObserver(() => (changes += 1)).observe(document, everything);

  async function settle() {
    for (let quiet = 0; quiet < 4;) {
      const before = changes;
      await frame();
      const working =
        !document.querySelector('[role=main]') ||
        document.querySelector('[role=progressbar]:not([aria-hidden])')?.checkVisibility() ||
        unanswered > 0 ||
        timers.size > 0;
      const moving = document.getAnimations().some(({ effect }) => {
        return effect.getTiming().iterations !== Infinity;
      });
      quiet = working || moving || changes !== before ? 0 : quiet + 1;
    }
  }

  (window as any).probe = {
    settle,
    launch: () => launch,
    /** The route and the sheet that are in front, and their controls. */
    survey: () => ({
      route: withoutNumbers(location.pathname),
      sheet: withoutNumbers(document.querySelector('[aria-modal=true]')?.ariaLabel ?? ''),
      controls: [...controls().keys()],
    }),
    /** The screen, and the bytes of every stored file, once both have come to rest. */
    async outcome() {
      await settle();
      return { ...screen(), files: await digests(await navigator.storage.getDirectory()) };
    },
    /** Where a finger would hit the control, or null if it is gone or covered. */
    async aim(key: string, across: number) {
      const control = controls().get(key);
      for (const block of control ? (['nearest', 'center', 'start'] as const) : []) {
        control.scrollIntoView({ block });
        await frame();
        const { left, top, width, height } = control.getBoundingClientRect();
        const point = { x: left + width * across, y: top + (key === 'scrim' ? 10 : height / 2) };
        if (control.contains(document.elementFromPoint(point.x, point.y))) return point;
      }
      return null;
    },
  };
}
