import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { fill, picture, stroke } from '@/art/svg';
import { palettes } from '@/constants/tokens';
import type { DayRange } from '@/types/records';
import { formatFigure } from '@/wording/describeSummary';
import {
  blockSwatch,
  boxPath,
  dotPath,
  drawKey,
  label,
  lineSwatch,
  tidy,
  widthOf,
  type Chart,
  type ChartOptions,
  type KeyItem,
} from './drawing';
import { timeAxis, type Slot, type TimeAxis } from './timeAxis';

const TOP = 18;
const DATE_ROW = 26;
const SPREAD_OPACITY = 0.25;

interface ValueAxis {
  domain: [number, number];
  ticks: { value: number; text: string }[];
  height: number;
}

/** The frame that every chart over time is drawn in. */
export interface Plot extends ChartOptions, TimeAxis {
  left: number;
  right: number;
  bottom: number;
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
  const y = scaleLinear(values.domain, [bottom, TOP]);
  const axis = timeAxis(range, left, right, wording.locale);
  const rules = values.ticks.map(({ value }) => `M${tidy(left)} ${tidy(y(value))}H${right}`);
  const grid = [
    stroke(rules.join(''), outline, 0.6, 0.5),
    stroke(axis.ticks.map(({ x }) => `M${tidy(x)} ${bottom}v5`).join(''), outline, 1),
    ...values.ticks.map(({ value, text }) => label(text, [left - 6, y(value)], muted, 'end')),
    ...axis.ticks.map(({ x, text }) =>
      label(text, [keptInside(x, text, width), bottom + 14], muted),
    ),
  ];
  return { ...options, ...axis, left, right, bottom, y, grid };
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

/** Writes every value where there is room, and otherwise the highest alone. */
export function valueLabels(slots: Slot[], plot: Plot, format = formatFigure): string[] {
  if (plot.grain !== 'day') return [];
  const highest = slots.reduce((best, slot) => (slot.value >= best.value ? slot : best));
  const roomy = slots.every(({ value }) => widthOf(format(value)) + 2 <= plot.slotWidth);
  return (roomy ? slots : [highest]).map(({ x, value }) => {
    const text = format(value);
    const place = keptInside(x, text, plot.width);
    return label(text, [place, plot.y(value) - 11], palettes[plot.scheme].text);
  });
}

/** A line with its points, over each slot's spread when days are averaged. */
export function trendLayers(slots: Slot[], plot: Plot, dots: Slot[] = slots): string[] {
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
    fill(dots.map(({ x, value }) => dotPath(x, y(value), radius)).join(''), accent),
  ];
}

/** Says what the line is when it is not one point a day. */
export function trendKey({ grain, scheme, wording: { t } }: Plot): KeyItem[] {
  if (grain === 'day') return [];
  const { accent } = palettes[scheme];
  return [
    { text: t(`insights.key.${grain}`), swatch: lineSwatch(accent) },
    { text: t('insights.key.spread'), swatch: blockSwatch(accent, SPREAD_OPACITY) },
  ];
}

export function finish(plot: Plot, layers: string[], keyItems: KeyItem[]): Chart {
  const key = drawKey(keyItems, plot.bottom + DATE_ROW, plot);
  const svg = picture(plot.width, key.bottom, [...plot.grid, ...layers, ...key.layers]);
  return { svg, width: plot.width, height: key.bottom };
}
