export type Point = readonly [x: number, y: number];

/** One path command, with its numbers rounded to keep pictures small. */
export const step = (command: string, ...numbers: number[]) =>
  command + numbers.map((n) => Math.round(n * 10) / 10).join(' ');

export const disc = (x: number, y: number, r: number) =>
  step('M', x, y - r) + step('a', r, r, 0, 0, 0, 0, 2 * r, r, r, 0, 0, 0, 0, -2 * r) + 'z';

/** A falling drop whose round end has its centre at x, y. */
export const droplet = (x: number, y: number, r: number) =>
  step('M', x, y - 2.3 * r) +
  step('q', r, 1.5 * r, r, 2.3 * r) +
  step('a', r, r, 0, 0, 1, -2 * r, 0) +
  step('q', 0, -0.8 * r, r, -2.3 * r) +
  'z';
