import { scaleLinear } from 'd3-scale';
import { fill, picture } from '@/art/svg';
import { BRISTOL_TYPES } from '@/constants/scales';
import { palettes } from '@/constants/tokens';
import type { RangeSummary } from '@/types/summary';
import { isLiquid } from '@/utils/hbi';
import { blockSwatch, boxPath, label, widthOf, type Chart, type ChartOptions } from './drawing';
import { finish, numberTicks, plotOf, valueLabels } from './plot';
import type { Slot } from './timeAxis';

/** Pale enough beside the full accent to be told apart in greyscale. */
const PALE = 0.4;
const ROW_HEIGHT = 22;
const WIDEST_BAR = 24;

/** Movements a day, with the liquid ones at the foot of each bar. */
export function stoolCountChart(
  { bowel, range }: RangeSummary,
  options: ChartOptions,
): Chart | null {
  if (!bowel) return null;
  const { t } = options.wording;
  const { accent } = palettes[options.scheme];
  const most = bowel.stools.points.reduce((top, { value }) => Math.max(top, value), 4);
  const scale = scaleLinear([0, most], [0, 1]).nice(4);
  const ticks = numberTicks(scale.ticks(4));
  const plot = plotOf(range, { domain: [0, scale.domain()[1]], ticks, height: 100 }, options);
  const width = Math.min(plot.slotWidth * 0.75, WIDEST_BAR);
  const bars = (slots: Slot[]): string =>
    slots
      .map(({ x, value }) =>
        boxPath(x - width / 2, plot.y(value), width, plot.bottom - plot.y(value)),
      )
      .join('');
  const stools = plot.slotsOf(bowel.stools.points);
  const layers = [
    fill(bars(stools), accent, PALE),
    fill(bars(plot.slotsOf(bowel.liquidStools.points)), accent),
    ...valueLabels(stools, plot),
  ];
  return finish(plot, layers, [
    { text: t('insights.key.liquid'), swatch: blockSwatch(accent) },
    { text: t('insights.key.other'), swatch: blockSwatch(accent, PALE) },
    ...(plot.grain === 'day' ? [] : [{ text: t(`insights.key.${plot.grain}`) }]),
  ]);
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
