import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { fill, picture, stroke } from '@/art/svg';
import { palettes } from '@/constants/tokens';
import type { Day } from '@/types/records';
import type { DayValue, Series } from '@/types/summary';
import { highestOf } from '@/utils/trends';
import type { SummaryWording } from '@/wording/describeSummary';
import { dotPath, label, tidy, widthOf, type Chart, type ChartOptions } from './drawing';
import { isNextDay, timeAxis, type TimeAxis } from './timeAxis';

const USUAL_HEIGHT = 80;
const DATE_ROW = 22;
const KEY_ROW = 16;

interface ValueAxis {
  domain: number[];
  ticks: { value: number; text: string }[];
  /** Where the plot starts, if something stands above it. */
  top?: number;
}

/** The frame that every chart over time is drawn in. */
export interface Plot extends ChartOptions, TimeAxis {
  left: number;
  right: number;
  top: number;
  bottom: number;
  y: (value: number) => number;
  grid: string[];
}

export const numberTicks = (values: number[]): ValueAxis['ticks'] =>
  values.map((value) => ({ value, text: String(value) }));

/** All text lies outside the plot, where no line can run through it. */
export function plotOf(
  { domain, ticks, top = 12 }: ValueAxis,
  { summary, locale }: SummaryWording,
  options: ChartOptions,
): Plot {
  const { width, scheme, plotHeight = USUAL_HEIGHT } = options;
  const { muted, outline } = palettes[scheme];
  const left = Math.max(...ticks.map(({ text }) => widthOf(text))) + 6;
  const [right, bottom] = [width - 4, top + plotHeight];
  const y = scaleLinear(domain, [bottom, top]);
  const axis = timeAxis(summary.charted, left, right, locale);
  const rules = ticks.map(({ value }) => `M${tidy(left)} ${tidy(y(value))}H${right}`);
  const dates = axis.ticks.map(({ x, text }) => {
    const inside = Math.min(Math.max(x, widthOf(text) / 2), width - widthOf(text) / 2);
    return label(text, [inside, bottom + 14], muted);
  });
  const grid = [
    stroke(rules.join(''), outline, 0.6, 0.5),
    stroke(axis.ticks.map(({ x }) => `M${tidy(x)} ${bottom}v5`).join(''), outline, 1),
    ...ticks.map(({ value, text }) => label(text, [left - 6, y(value)], muted, 'end')),
    ...dates,
  ];
  return { ...options, ...axis, left, right, top, bottom, y, grid };
}

/** Splits points wherever a day is missing, so that no line crosses a gap. */
export function runsOf(points: DayValue[]): DayValue[][] {
  const runs: DayValue[][] = [];
  points.forEach((point, at) => {
    if (at > 0 && isNextDay(points[at - 1].day, point.day)) runs[runs.length - 1].push(point);
    else runs.push([point]);
  });
  return runs;
}

export const dotsPath = (points: DayValue[], radius: number, { xOf, y }: Plot): string =>
  points.map(({ day, value }) => dotPath(xOf(day), y(value), radius)).join('');

/** A line through each run of points. Where dots would run together, only a lone point has one. */
export function lineLayers(runs: DayValue[][], plot: Plot): string[] {
  const { accent } = palettes[plot.scheme];
  const points = runs.flat();
  const room = (plot.right - plot.left) / points.length;
  const through = line<DayValue>(
    ({ day }) => plot.xOf(day),
    ({ value }) => plot.y(value),
  ).digits(1);
  const dotted = room > 2.5 ? points : runs.filter((run) => run.length === 1).flat();
  const radius = plot.dayWidth > 8 ? 3 : room > 5 ? 2.2 : 1.5;
  return [
    stroke(
      runs.map((run) => through(run)).join(''),
      accent,
      room > 5 ? 1.8 : room > 0.5 ? 1.1 : 0.6,
    ),
    fill(dotsPath(dotted, radius, plot), accent),
  ];
}

export interface KeyItem {
  text: string;
  /** Draws the sample around a point. */
  swatch: (x: number, y: number) => string;
}

/** Paints the layers over the grid, with a one-line key beneath. A tap opens the nearest point. */
export function finish(
  plot: Plot,
  { points, highest }: Pick<Series, 'points' | 'highest'>,
  { layers, key = [] }: { layers: string[]; key?: KeyItem[] },
): Chart {
  const { width, bottom, scheme } = plot;
  const height = bottom + DATE_ROW + (key.length > 0 ? KEY_ROW : 0);
  const keyY = height - KEY_ROW / 2;
  let next = 0;
  const keyLayers = key.map(({ text, swatch }) => {
    const x = next;
    next += widthOf(text) + 22;
    return swatch(x + 5, keyY) + label(text, [x + 14, keyY], palettes[scheme].muted, 'start');
  });
  const at = (x: number): Day =>
    highestOf(points.map(({ day }) => ({ day, value: -Math.abs(plot.xOf(day) - x) }))).day;
  return {
    svg: picture(width, height, [...plot.grid, ...layers, ...keyLayers]),
    width,
    height,
    targets: { at, highlight: highest.day },
  };
}
