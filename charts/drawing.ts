import { element, fill, solid, stroke } from '@/art/svg';
import { fonts, palettes, type Scheme } from '@/constants/tokens';
import type { Day } from '@/types/records';
import type { Wording } from '@/wording/phrases';

export interface ChartOptions {
  width: number;
  scheme: Scheme;
  wording: Wording;
  /** Of the HBI's plot, which on the report's cover takes the room that is left. */
  plotHeight?: number;
}

/** Where a tap on a chart leads: to a day, or to its month if days are too narrow to aim at. */
export interface Target {
  day: Day;
  wholeMonth: boolean;
}

/** An SVG that has a view box and no size of its own. It holds none of the user's text. */
export interface Chart {
  svg: string;
  width: number;
  height: number;
  /** A chart over time has these. `highlight` is the day to open for someone who cannot point. */
  targets?: { at(x: number): Target; highlight: Day };
}

const LABEL_SIZE = 11;
// react-native-svg takes the first family. The others are for print, which has no Inter.
const FONT_FAMILY = `${fonts.regular}, Helvetica, Arial, sans-serif`;
const KEY_LINE = 16;
const SWATCH_ROOM = 16;

export const tidy = (length: number): number => Math.round(length * 10) / 10;

/** Text cannot be measured here, so this errs on the wide side. */
export const widthOf = (text: string): number => text.length * LABEL_SIZE * 0.53 + 4;

/** Text whose middle is at height `y`. */
export function label(
  text: string | number,
  [x, y]: [number, number],
  colour: string,
  anchor: 'start' | 'middle' | 'end' = 'middle',
): string {
  const font = { 'font-family': FONT_FAMILY, 'font-size': LABEL_SIZE, 'text-anchor': anchor };
  return element('text', { x: tidy(x), y: tidy(y + 4), fill: colour, ...font }, String(text));
}

// Shapes are path data, so that hundreds of them make one element.
export const boxPath = (x: number, y: number, width: number, height: number): string =>
  `M${tidy(x)} ${tidy(y)}h${tidy(width)}v${tidy(height)}h${-tidy(width)}z`;

export const dotPath = (x: number, y: number, r: number): string =>
  `M${tidy(x - r)} ${tidy(y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

export const crossPath = (x: number, y: number, r: number): string =>
  `M${tidy(x - r)} ${tidy(y - r)}l${2 * r} ${2 * r}m0 ${-2 * r}l${-2 * r} ${2 * r}`;

export const diamondPath = (x: number, y: number, r: number): string =>
  `M${tidy(x - r)} ${tidy(y)}l${r} ${-r}l${r} ${r}l${-r} ${r}z`;

export const trianglePath = (x: number, y: number, r: number): string =>
  `M${tidy(x - r)} ${tidy(y + r * 0.75)}h${2 * r}l${-r} ${-r * 1.75}z`;

export const dashed = (d: string, colour: string, dashes = '1 3'): string =>
  d && element('path', { d, stroke: colour, 'stroke-width': 1.2, 'stroke-dasharray': dashes });

export interface KeyItem {
  text: string;
  /** Draws the sample around a point. An item without one is a remark. */
  swatch?: (x: number, y: number) => string;
}

export const blockSwatch =
  (colour: string, opacity?: number, side = 10): KeyItem['swatch'] =>
  (x, y) =>
    fill(boxPath(x - side / 2, y - side / 2, side, side), colour, opacity);

export const lineSwatch =
  (colour: string): KeyItem['swatch'] =>
  (x, y) =>
    stroke(`M${x - 5} ${y}h10`, colour, 2);

/** Hollow and in the text's colour, so that it stands out from plain points in greyscale. */
export const ring = (d: string, scheme: Scheme): string =>
  solid(d, palettes[scheme].surface, palettes[scheme].text, 1.2);

/** Lays a key out in rows from `top`, and says where it ends. */
export function drawKey(
  items: KeyItem[],
  top: number,
  { width, scheme }: ChartOptions,
): { layers: string[]; bottom: number } {
  let [x, y] = [0, top + KEY_LINE / 2];
  const layers = items.map(({ text, swatch }) => {
    const indent = swatch ? SWATCH_ROOM : 0;
    if (x > 0 && x + indent + widthOf(text) > width) [x, y] = [0, y + KEY_LINE];
    const item =
      (swatch?.(x + 6, y) ?? '') + label(text, [x + indent, y], palettes[scheme].muted, 'start');
    x += indent + widthOf(text) + 10;
    return item;
  });
  return { layers, bottom: items.length > 0 ? y + KEY_LINE / 2 : top };
}
