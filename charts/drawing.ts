import { element } from '@/art/svg';
import { fonts, type Scheme } from '@/constants/tokens';
import type { Day } from '@/types/records';
import type { SummaryWording } from '@/wording/describeSummary';

export interface ChartOptions {
  width: number;
  scheme: Scheme;
  /** Of the area between the axes, where the usual height will not do. */
  plotHeight?: number;
}

/** An SVG that has a view box and no size of its own. It holds none of the user's text. */
export interface Chart {
  svg: string;
  width: number;
  height: number;
  /** The days that a chart over time opens: under a finger, or for someone who cannot point. */
  targets?: { at(x: number): Day; highlight: Day };
}

/** Gives null when the summary has nothing for the chart. */
export type DrawChart = (wording: SummaryWording, options: ChartOptions) => Chart | null;

const LABEL_SIZE = 11;
// react-native-svg takes the first family. The others are for print, which has no Inter.
const FONT_FAMILY = `${fonts.regular}, Helvetica, Arial, sans-serif`;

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
