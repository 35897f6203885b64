import { fill } from '@/art/svg';
import { HBI_BANDS, type ScoredBand } from '@/constants/scales';
import { bandColours, palettes, type Scheme } from '@/constants/tokens';
import type { RangeSummary, ScoredDay } from '@/types/summary';
import { blockSwatch, boxPath, type Chart, type ChartOptions } from './drawing';
import { crowdedMarks, LANE_HEIGHT, markOverlays } from './hbiMarks';
import {
  allDaysOf,
  finish,
  numberTicks,
  plotOf,
  todayOverlay,
  trendOverlay,
  valueLabels,
  type Overlay,
  type Plot,
} from './plot';

/** A quiet range still shows the mild and moderate bands, so that small wobbles look small. */
const LOWEST_TOP = 12;
const TICK_ROOM = 11;
const EDGE_WIDTH = 3;

/** On white each band is darker than the last, even in grey. On dark, more would turn to mud. */
const BAND_OPACITY: Record<Scheme, Record<ScoredBand, number>> = {
  light: { remission: 0.14, mild: 0.26, moderate: 0.33, severe: 0.4 },
  dark: { remission: 0.04, mild: 0.04, moderate: 0.045, severe: 0.08 },
};

/** A tint for each band, with its full colour along the edge. */
function bandLayers(top: number, { left, right, y, scheme }: Plot): string[] {
  return HBI_BANDS.filter(({ from }) => from < top).flatMap(({ name, from }, at, shown) => {
    const upper = y(shown.at(at + 1)?.from ?? top);
    const box = (x: number, width: number): string => boxPath(x, upper, width, y(from) - upper);
    return [
      fill(box(left, right - left), bandColours[name].fill, BAND_OPACITY[scheme][name]),
      fill(box(left - EDGE_WIDTH, EDGE_WIDTH), bandColours[name].fill),
    ];
  });
}

/** Grey squares, off the line. Where days are averaged, the highest stands for its period. */
function incompleteOverlay(days: ScoredDay[], plot: Plot): Overlay {
  if (days.length === 0) return { layers: [], key: [] };
  const { muted } = palettes[plot.scheme];
  const side = Math.max(3, Math.min(plot.slotWidth, 6));
  const squares = plot
    .slotsOf(days)
    .map(({ x, high }) => boxPath(x - side / 2, plot.y(high) - side / 2, side, side));
  return {
    layers: [fill(squares.join(''), muted, 0.8)],
    key: [{ text: plot.wording.t('insights.key.incomplete'), swatch: blockSwatch(muted, 0.8, 6) }],
  };
}

export function hbiChart({ hbi, charted }: RangeSummary, options: ChartOptions): Chart | null {
  if (!hbi) return null;
  const { plotHeight: height = 150 } = options;
  const top = Math.max(hbi.points.worst.value + 1, LOWEST_TOP);
  const ticks: number[] = [];
  for (const value of [...HBI_BANDS.map(({ from }) => from).filter((from) => from < top), top]) {
    // A tick is left out where it would touch the one under it.
    if (((value - (ticks.at(-1) ?? -top)) / top) * height >= TICK_ROOM) ticks.push(value);
  }
  const complete = hbi.totals?.fullDays ?? [];
  const lanes = crowdedMarks(complete);
  const footroom = lanes.length && lanes.length * LANE_HEIGHT + 2;
  const axis = { ticks: numberTicks(ticks), height, footroom };
  const plot = plotOf(charted, { domain: [0, top], ...axis }, options);
  const slots = plot.slotsOf(complete);
  const days = allDaysOf(hbi.points);
  const incomplete = hbi.points.fullDays.filter(({ band }) => band === 'incomplete');
  const overlays = [
    { layers: bandLayers(top, plot) },
    trendOverlay(slots, plot),
    incompleteOverlay(incomplete, plot),
    ...markOverlays(slots, lanes, plot),
    todayOverlay(hbi.points, plot),
    { layers: valueLabels(days, plot) },
  ];
  return finish(plot, overlays, days);
}
