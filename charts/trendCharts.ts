import { scaleLinear } from 'd3-scale';
import { WELL_BEING_LEVELS } from '@/constants/scales';
import { palettes } from '@/constants/tokens';
import type { RangeSummary, Trend } from '@/types/summary';
import { fineUnitOf, formatFigure } from '@/wording/describeSummary';
import { formatWeight } from '@/utils/weight';
import { dotted, type Chart, type ChartOptions, type KeyItem } from './drawing';
import {
  finish,
  numberTicks,
  pathThrough,
  plotOf,
  runsOf,
  trendKey,
  trendLayers,
  valueLabels,
  type Plot,
} from './plot';

/** The highest pain score of each day. */
export function painChart({ pain, range }: RangeSummary, options: ChartOptions): Chart | null {
  if (!pain) return null;
  const ticks = numberTicks([0, 2, 4, 6, 8, 10]);
  const plot = plotOf(range, { domain: [0, 10], ticks, height: 100 }, options);
  const slots = plot.slotsOf(pain.dailyPeaks.points);
  return finish(plot, [...trendLayers(slots, plot), ...valueLabels(slots, plot)], trendKey(plot));
}

/** Higher is worse, as in the other charts of symptoms. */
export function wellBeingChart(summary: RangeSummary, options: ChartOptions): Chart | null {
  if (!summary.wellBeing) return null;
  const ticks = WELL_BEING_LEVELS.map((value) => ({
    value,
    text: `${options.wording.t(`insights.wellBeingTick.${value}`)} ${value}`,
  }));
  const plot = plotOf(summary.range, { domain: [0, 4], ticks, height: 100 }, options);
  return finish(plot, trendLayers(plot.slotsOf(summary.wellBeing.points), plot), trendKey(plot));
}

/** Few people weigh themselves daily, so a dotted line leads the eye over the gaps. */
function bridgesOf({ points }: Trend, plot: Plot): { layer: string; key: KeyItem[] } {
  const { muted } = palettes[plot.scheme];
  const runs = runsOf(plot.slotsOf(points));
  const paths = runs.slice(1).map((run, at) => pathThrough([...runs[at].slice(-1), run[0]], plot));
  const item: KeyItem = {
    text: plot.wording.t('insights.key.bridge'),
    swatch: (x, y) => dotted(`M${x - 5} ${y}h10`, muted),
  };
  return { layer: dotted(paths.join(''), muted), key: paths.length > 0 ? [item] : [] };
}

export function weightChart({ weight, range }: RangeSummary, options: ChartOptions): Chart | null {
  if (!weight) return null;
  const unit = options.wording.weightUnit;
  const fine = fineUnitOf(unit);
  const kgs = weight.points.map(({ value }) => value);
  // A kilogram of margin keeps everyday wobbles from filling the chart.
  const limits = [Math.min(...kgs) - 1, Math.max(...kgs) + 1];
  const scale = scaleLinear(
    limits.map((kg) => kg / fine.kg),
    [0, 1],
  ).nice(4);
  const [low, high] = scale.domain().map((amount) => amount * fine.kg);
  const ticks = scale
    .ticks(4)
    .map((amount) => ({ value: amount * fine.kg, text: formatWeight(amount * fine.kg, unit) }));
  const plot = plotOf(range, { domain: [low, high], ticks, height: 110 }, options);
  const slots = plot.slotsOf(weight.points);
  const bridges = bridgesOf(weight, plot);
  const inUnit = (kg: number): string =>
    unit === 'st' ? formatWeight(kg, unit) : formatFigure(kg / fine.kg);
  const layers = [bridges.layer, ...trendLayers(slots, plot), ...valueLabels(slots, plot, inUnit)];
  return finish(plot, layers, [...trendKey(plot), ...bridges.key]);
}
