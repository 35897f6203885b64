import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { fill, picture, solid, stroke } from '@/art/svg';
import { palettes } from '@/constants/tokens';
import type { DayRange } from '@/types/records';
import type { DayValue, Trend } from '@/types/summary';
import { highestOf } from '@/utils/trends';
import { formatFigure } from '@/wording/describeSummary';
import {
  blockSwatch,
  boxPath,
  diamondPath,
  dotPath,
  drawKey,
  label,
  lineSwatch,
  tidy,
  widthOf,
  type Chart,
  type ChartOptions,
  type KeyItem,
  type Target,
} from './drawing';
import { timeAxis, type Slot, type TimeAxis } from './timeAxis';

const TOP = 19;
const DATE_ROW = 24;
const SPREAD_OPACITY = 0.25;

interface ValueAxis {
  domain: [number, number];
  ticks: { value: number; text: string }[];
  height: number;
  /** Room between the plot and its dates. */
  footroom?: number;
}

/** The frame that every chart over time is drawn in. */
export interface Plot extends ChartOptions, TimeAxis {
  left: number;
  right: number;
  bottom: number;
  /** Where the dates start. */
  foot: number;
  y: (value: number) => number;
  grid: string[];
}

export const numberTicks = (values: number[]): ValueAxis['ticks'] =>
  values.map((value) => ({ value, text: String(value) }));

export function plotOf(range: DayRange, values: ValueAxis, options: ChartOptions): Plot {
  const { width, scheme, wording } = options;
  const { muted, outline } = palettes[scheme];
  const left = Math.max(...values.ticks.map(({ text }) => widthOf(text))) + 6;
  const [right, bottom] = [width - 4, TOP + values.height];
  const foot = bottom + (values.footroom ?? 0);
  const y = scaleLinear(values.domain, [bottom, TOP]);
  const axis = timeAxis(range, left, right, wording.locale);
  const rules = values.ticks.map(({ value }) => `M${tidy(left)} ${tidy(y(value))}H${right}`);
  const grid = [
    stroke(rules.join(''), outline, 0.6, 0.5),
    stroke(axis.ticks.map(({ x }) => `M${tidy(x)} ${foot}v5`).join(''), outline, 1),
    ...values.ticks.map(({ value, text }) => label(text, [left - 6, y(value)], muted, 'end')),
    ...axis.ticks.map(({ x, text }) => label(text, [keptInside(x, text, width), foot + 14], muted)),
  ];
  return { ...options, ...axis, left, right, bottom, foot, y, grid };
}

function keptInside(x: number, text: string, width: number): number {
  return Math.min(Math.max(x, widthOf(text) / 2), width - widthOf(text) / 2);
}

export function pathThrough(slots: Slot[], { y }: Plot): string {
  return (
    line<Slot>(
      ({ x }) => x,
      ({ value }) => y(value),
    ).digits(1)(slots) ?? ''
  );
}

/** Splits slots wherever one is missing, so that no line crosses a gap. */
export function runsOf(slots: Slot[]): Slot[][] {
  const runs: Slot[][] = [];
  slots.forEach((slot, at) => {
    if (slots[at - 1]?.index === slot.index - 1) runs[runs.length - 1].push(slot);
    else runs.push([slot]);
  });
  return runs;
}

/** Writes every value where there is room, and otherwise the one that stands out. */
export function valueLabels(
  points: DayValue[],
  plot: Plot,
  format = formatFigure,
  standout = highestOf(points),
): string[] {
  const roomy =
    plot.grain === 'day' &&
    points.every(({ value }) => widthOf(format(value)) + 2 <= plot.slotWidth);
  return (roomy ? points : [standout]).map(({ day, value }) => {
    const text = format(value);
    const place = keptInside(plot.xOf(day), text, plot.width);
    return label(text, [place, plot.y(value) - 12], palettes[plot.scheme].text);
  });
}

export const allDaysOf = <Point extends DayValue>({ fullDays, today }: Trend<Point>): Point[] =>
  today ? [...fullDays, today] : fullDays;

/** Something drawn on a plot, with what the key says of it. */
export interface Overlay {
  layers: string[];
  key: KeyItem[];
}

/** Today stands alone, off the line, so that a morning does not look like a recovery. */
export function todayOverlay({ today }: Trend, plot: Plot): Overlay {
  if (!today) return { layers: [], key: [] };
  const { accent, surface } = palettes[plot.scheme];
  const swatch = (x: number, y: number): string =>
    solid(diamondPath(x, y, 4.5), surface, accent, 1.5);
  return {
    layers: [swatch(plot.xOf(today.day), plot.y(today.value))],
    key: [{ text: plot.wording.t('insights.period.today'), swatch }],
  };
}

/** A line with its points, over each slot's spread when days are averaged. */
function trendLayers(slots: Slot[], plot: Plot): string[] {
  const { y, slotWidth, grain } = plot;
  const { accent } = palettes[plot.scheme];
  const room = Math.min(slotWidth * 2, (plot.right - plot.left) / slots.length);
  const radius = room > 16 ? 3.5 : room > 4.5 ? 2.2 : 1.5;
  const spreads = (grain === 'day' ? [] : slots).map(({ x, low, high }) =>
    boxPath(x - slotWidth * 0.4, y(high), slotWidth * 0.8, y(low) - y(high)),
  );
  const lines = runsOf(slots).map((run) => pathThrough(run, plot));
  return [
    fill(spreads.join(''), accent, SPREAD_OPACITY),
    stroke(lines.join(''), accent, slotWidth > 5 ? 2 : 1.4),
    fill(slots.map(({ x, value }) => dotPath(x, y(value), radius)).join(''), accent),
  ];
}

/** The key says what the line is when it is not one point a day. */
export function trendOverlay(slots: Slot[], plot: Plot): Overlay {
  const { grain, scheme, wording } = plot;
  const { accent } = palettes[scheme];
  const layers = trendLayers(slots, plot);
  if (grain === 'day') return { layers, key: [] };
  const key = [
    { text: wording.t(`insights.key.${grain}`), swatch: lineSwatch(accent) },
    { text: wording.t('insights.key.spread'), swatch: blockSwatch(accent, SPREAD_OPACITY) },
  ];
  return { layers, key };
}

/** Paints the overlays in order. A tap leads to the nearest of `points`. */
export function finish(
  plot: Plot,
  overlays: Partial<Overlay>[],
  points: DayValue[],
  standout = highestOf(points),
): Chart {
  const items = overlays.flatMap((overlay) => overlay.key ?? []);
  const key = drawKey(items, plot.foot + DATE_ROW, plot);
  const layers = overlays.flatMap((overlay) => overlay.layers ?? []);
  const at = (x: number): Target => {
    const closeness = points.map(({ day }) => ({ day, value: -Math.abs(plot.xOf(day) - x) }));
    return { day: highestOf(closeness).day, wholeMonth: plot.grain !== 'day' };
  };
  return {
    svg: picture(plot.width, key.bottom, [...plot.grid, ...layers, ...key.layers]),
    width: plot.width,
    height: key.bottom,
    targets: { at, highlight: standout.day },
  };
}
