import { scaleLinear } from 'd3-scale';
import { WELL_BEING_LEVELS } from '@/constants/scales';
import { palettes } from '@/constants/tokens';
import type { WeightUnit } from '@/types/settings';
import type { RangeSummary, Trend } from '@/types/summary';
import { formatWeight, KG_PER_LB, LB_PER_STONE } from '@/utils/weight';
import { formatFigure } from '@/wording/describeSummary';
import { dashed, type Chart, type ChartOptions } from './drawing';
import {
  allDaysOf,
  finish,
  numberTicks,
  pathThrough,
  plotOf,
  runsOf,
  todayOverlay,
  trendOverlay,
  valueLabels,
  type Overlay,
  type Plot,
} from './plot';
import type { Slot } from './timeAxis';

const KG_PER_UNIT: Record<WeightUnit, number> = {
  kg: 1,
  lb: KG_PER_LB,
  st: LB_PER_STONE * KG_PER_LB,
};

function dailyOverlays(trend: Trend, plot: Plot): Overlay[] {
  return [trendOverlay(plot.slotsOf(trend.fullDays), plot), todayOverlay(trend, plot)];
}

/** The highest pain score of each day. */
export function painChart({ pain, charted }: RangeSummary, options: ChartOptions): Chart | null {
  if (!pain) return null;
  const ticks = numberTicks([0, 2, 4, 6, 8, 10]);
  const plot = plotOf(charted, { domain: [0, 10], ticks, height: 100 }, options);
  const days = allDaysOf(pain.dailyPeaks);
  const figures = { layers: valueLabels(days, plot) };
  return finish(plot, [...dailyOverlays(pain.dailyPeaks, plot), figures], days);
}

/** Higher is worse, as in the other charts of symptoms. */
export function wellBeingChart(summary: RangeSummary, options: ChartOptions): Chart | null {
  if (!summary.wellBeing) return null;
  const ticks = WELL_BEING_LEVELS.map((value) => ({
    value,
    text: `${options.wording.t(`scales.wellBeing.${value}.short`)} ${value}`,
  }));
  const plot = plotOf(summary.charted, { domain: [0, 4], ticks, height: 100 }, options);
  return finish(plot, dailyOverlays(summary.wellBeing, plot), allDaysOf(summary.wellBeing));
}

/** Few people weigh themselves daily, so a dotted line leads the eye over the gaps. */
function bridgeOverlay(slots: Slot[], plot: Plot): Overlay {
  const { muted } = palettes[plot.scheme];
  const runs = runsOf(slots);
  const paths = runs.slice(1).map((run, at) => pathThrough([...runs[at].slice(-1), run[0]], plot));
  const text = plot.wording.t('insights.key.bridge');
  const swatch = (x: number, y: number): string => dashed(`M${x - 5} ${y}h10`, muted);
  return {
    layers: [dashed(paths.join(''), muted)],
    key: paths.length > 0 ? [{ text, swatch }] : [],
  };
}

export function weightChart(summary: RangeSummary, options: ChartOptions): Chart | null {
  if (!summary.weight) return null;
  const { points, lowest } = summary.weight;
  const unit = options.wording.weightUnit;
  const unitKg = KG_PER_UNIT[unit];
  const highestKg = points.reduce((most, { value }) => Math.max(most, value), 0);
  // A kilogram of margin keeps everyday wobbles from filling the chart.
  const limits = [Math.floor((lowest.value - 1) / unitKg), Math.ceil((highestKg + 1) / unitKg)];
  const scale = scaleLinear(limits, [0, 1]).nice(4);
  const [low, high] = scale.domain().map((amount) => amount * unitKg);
  const ticks = scale
    .ticks(4)
    .filter(Number.isInteger)
    .map((amount) => ({ value: amount * unitKg, text: `${amount} ${unit}` }));
  const plot = plotOf(summary.charted, { domain: [low, high], ticks, height: 110 }, options);
  const slots = plot.slotsOf(points);
  const inUnit = (kg: number): string =>
    unit === 'st' ? formatWeight(kg, unit) : formatFigure(kg / unitKg);
  const figures = { layers: valueLabels(points, plot, inUnit, lowest) };
  const overlays = [bridgeOverlay(slots, plot), trendOverlay(slots, plot), figures];
  return finish(plot, overlays, points, lowest);
}
