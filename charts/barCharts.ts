import { scaleLinear } from 'd3-scale';
import { fill, picture, stroke } from '@/art/svg';
import { BRISTOL_TYPES, type HbiBand } from '@/constants/scales';
import { bandColours, palettes, type Scheme } from '@/constants/tokens';
import type { RangeSummary, Trend } from '@/types/summary';
import { isLiquid } from '@/utils/hbi';
import { ALL_BANDS } from '@/utils/summary';
import { describeBandDays } from '@/wording/describeSummary';
import {
  blockSwatch,
  boxPath,
  drawKey,
  label,
  widthOf,
  type Chart,
  type ChartOptions,
  type KeyItem,
} from './drawing';
import { allDaysOf, finish, numberTicks, plotOf, todayOverlay, valueLabels } from './plot';

/** Pale enough beside the full accent to be told apart in greyscale. */
const PALE = 0.4;
const ROW_HEIGHT = 22;
const WIDEST_BAR = 24;

/** Movements a day, with the liquid ones at the foot of each bar. */
export function stoolCountChart(summary: RangeSummary, options: ChartOptions): Chart | null {
  if (!summary.bowel) return null;
  const { stools, liquid } = summary.bowel;
  const { t } = options.wording;
  const { accent } = palettes[options.scheme];
  const scale = scaleLinear([0, Math.max(4, stools.worst.value)], [0, 1]).nice(4);
  const ticks = numberTicks(scale.ticks(4));
  const domain: [number, number] = [0, scale.domain()[1]];
  const plot = plotOf(summary.charted, { domain, ticks, height: 100 }, options);
  const width = Math.min(plot.slotWidth * 0.75, WIDEST_BAR);
  const bars = ({ fullDays }: Trend): string =>
    plot
      .slotsOf(fullDays)
      .map(({ x, value }) =>
        boxPath(x - width / 2, plot.y(value), width, plot.bottom - plot.y(value)),
      )
      .join('');
  const days = allDaysOf(stools);
  const stacks = {
    layers: [fill(bars(stools), accent, PALE), fill(bars(liquid), accent)],
    key: [
      { text: t('insights.key.liquid'), swatch: blockSwatch(accent) },
      { text: t('insights.key.other'), swatch: blockSwatch(accent, PALE) },
      ...(plot.grain === 'day' ? [] : [{ text: t(`insights.key.${plot.grain}`) }]),
    ],
  };
  // An averaged bar does not reach the worst day, whose figure would float above it.
  const figures = { layers: plot.grain === 'day' ? valueLabels(days, plot) : [] };
  return finish(plot, [stacks, todayOverlay(stools, plot), figures], days);
}

/** Remission is paler and an incomplete day is hollow, so that all five differ in grey. */
function bandBox(d: string, band: HbiBand, scheme: Scheme): string {
  if (band === 'incomplete') return stroke(d, palettes[scheme].outline, 1);
  const isPale = band === 'remission' && scheme === 'light';
  return fill(d, bandColours[band].fill, isPale ? 0.6 : undefined);
}

/** The full days in each band, to scale. Its key is also that of the HBI chart's bands. */
export function bandChart({ hbi }: RangeSummary, options: ChartOptions): Chart | null {
  if (!hbi || hbi.points.fullDays.length === 0) return null;
  const { width, scheme, wording } = options;
  const name = wording.t('insights.heading.bands');
  let x = widthOf(name);
  const dayWidth = (width - x) / hbi.points.fullDays.length;
  const found = ALL_BANDS.filter((band) => hbi.daysByBand[band] > 0);
  const parts = found.map((band) => {
    const length = hbi.daysByBand[band] * dayWidth;
    x += length;
    return bandBox(boxPath(x - length, 8, Math.max(length - 1, 0.5), 9), band, scheme);
  });
  const items = ALL_BANDS.filter((band) => band !== 'incomplete' || found.includes(band)).map(
    (band): KeyItem => ({
      text: describeBandDays(hbi, band, wording.t),
      swatch: (left, y) => bandBox(boxPath(left - 5, y - 5, 10, 10), band, scheme),
    }),
  );
  const key = drawKey(items, 20, options);
  const layers = [label(name, [0, 12], palettes[scheme].text, 'start'), ...parts, ...key.layers];
  return { svg: picture(width, key.bottom, layers), width, height: key.bottom };
}

interface BarRow {
  name: string;
  count: number;
  text: string;
  pale?: boolean;
}

function barList(rows: BarRow[], { width, scheme }: ChartOptions): Chart {
  const { accent, text: ink } = palettes[scheme];
  const left = Math.max(...rows.map(({ name }) => widthOf(name))) + 6;
  const room = width - left - Math.max(...rows.map(({ text }) => widthOf(text))) - 10;
  const length = scaleLinear([0, Math.max(...rows.map(({ count }) => count))], [0, room]);
  const layers = rows.flatMap(({ name, count, text, pale }, at) => {
    const y = (at + 0.5) * ROW_HEIGHT;
    const bar = count > 0 ? Math.max(1, length(count)) : 0;
    return [
      label(name, [0, y], ink, 'start'),
      fill(boxPath(left, y - 6, bar, 12), accent, pale ? PALE : undefined),
      label(text, [left + bar + (bar && 5), y], ink, 'start'),
    ];
  });
  const height = rows.length * ROW_HEIGHT;
  return { svg: picture(width, height, layers), width, height };
}

export function bristolChart({ bowel }: RangeSummary, options: ChartOptions): Chart | null {
  if (!bowel) return null;
  const rows = BRISTOL_TYPES.map((type) => ({
    name: `${type} ${options.wording.t(`scales.bristol.${type}.name`)}`,
    count: bowel.byType[type],
    text: String(bowel.byType[type]),
    pale: !isLiquid(type),
  }));
  return barList(rows, options);
}

export function complicationsChart(summary: RangeSummary, options: ChartOptions): Chart | null {
  const { t } = options.wording;
  const rows = (summary.complications?.frequency ?? []).map(({ code, days }) => ({
    name: t(`scales.complication.${code}.name`),
    count: days,
    text: t('insights.dayCount', { count: days }),
  }));
  return rows.length > 0 ? barList(rows, options) : null;
}
