import { scaleLinear } from 'd3-scale';
import { WELL_BEING_LEVELS } from '@/constants/scales';
import type { WeightUnit } from '@/types/settings';
import { KG_PER_LB, LB_PER_STONE } from '@/utils/weight';
import type { DrawChart } from './drawing';
import { finish, lineLayers, numberTicks, plotOf, runsOf } from './plot';

const KG_PER_UNIT: Record<WeightUnit, number> = {
  kg: 1,
  lb: KG_PER_LB,
  st: LB_PER_STONE * KG_PER_LB,
};

/** The highest pain score of each day. */
export const painChart: DrawChart = (wording, options) => {
  const peaks = wording.summary.pain?.dailyPeaks;
  if (!peaks) return null;
  const axis = { domain: [0, 10], ticks: numberTicks([0, 5, 10]) };
  const plot = plotOf(axis, wording, { plotHeight: 56, ...options });
  return finish(plot, peaks, { layers: lineLayers(runsOf(peaks.points), plot) });
};

/** Higher is worse, as in the other charts of symptoms. */
export const wellBeingChart: DrawChart = (wording, options) => {
  const { wellBeing } = wording.summary;
  if (!wellBeing) return null;
  const ticks = WELL_BEING_LEVELS.map((value) => ({
    value,
    text: `${wording.t(`scales.wellBeing.${value}.short`)} ${value}`,
  }));
  const plot = plotOf({ domain: [0, 4], ticks }, wording, options);
  return finish(plot, wellBeing, { layers: lineLayers(runsOf(wellBeing.points), plot) });
};

/** Few people weigh themselves daily, so this line alone crosses its gaps. */
export const weightChart: DrawChart = (wording, options) => {
  const { summary, weightUnit: unit } = wording;
  if (!summary.weight) return null;
  const { points, lowest, highest } = summary.weight;
  const unitKg = KG_PER_UNIT[unit];
  // A kilogram of margin keeps everyday wobbles from filling the chart.
  const limits = [Math.floor((lowest.value - 1) / unitKg), Math.ceil((highest.value + 1) / unitKg)];
  const scale = scaleLinear(limits, [0, 1]).nice(4);
  const domain = scale.domain().map((amount) => amount * unitKg);
  const ticks = scale
    .ticks(4)
    .filter(Number.isInteger)
    .map((amount) => ({ value: amount * unitKg, text: `${amount} ${unit}` }));
  const plot = plotOf({ domain, ticks }, wording, options);
  return finish(plot, summary.weight, { layers: lineLayers([points], plot) });
};
