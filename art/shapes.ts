export type Point = readonly [x: number, y: number];

/** One path command, with its numbers rounded to keep pictures small. */
export const step = (command: string, ...numbers: number[]) =>
  command + numbers.map((n) => Math.round(n * 10) / 10).join(' ');

export const oval = (x: number, y: number, rx: number, ry: number) =>
  step('M', x, y - ry) + step('a', rx, ry, 0, 0, 0, 0, 2 * ry, rx, ry, 0, 0, 0, 0, -2 * ry) + 'z';

export const disc = (x: number, y: number, r: number) => oval(x, y, r, r);

/** A falling drop whose round end has its centre at x, y. */
export const droplet = (x: number, y: number, r: number) =>
  step('M', x, y - 2.3 * r) +
  step('q', r, 1.5 * r, r, 2.3 * r) +
  step('a', r, r, 0, 0, 1, -2 * r, 0) +
  step('q', 0, -0.8 * r, r, -2.3 * r) +
  'z';

/** The shaded side of a ball that is lit from the top left. */
export const crescent = (x: number, y: number, r: number) =>
  step('M', x + 0.8 * r, y - 0.6 * r) +
  step('A', r, r, 0, 0, 1, x - 0.6 * r, y + 0.8 * r) +
  step('A', 1.03 * r, 1.03 * r, 0, 0, 0, x + 0.8 * r, y - 0.6 * r) +
  'z';
