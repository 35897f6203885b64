import { scaleLinear } from 'd3-scale';
import { fill, picture } from '@/art/svg';
import { BRISTOL_TYPES } from '@/constants/scales';
import { palettes } from '@/constants/tokens';
import type { Series } from '@/types/summary';
import { isLiquid } from '@/utils/hbi';
import { boxPath, label, widthOf, type DrawChart } from './drawing';
import { finish, numberTicks, plotOf, type KeyItem } from './plot';

/** Pale enough beside the full accent to be told apart in greyscale. */
const PALE = 0.4;
const ROW_HEIGHT = 19;
const BAR_WIDTHS = { least: 0.3, most: 24 };

/** Movements a day, with the liquid ones at the foot of each bar. */
export const stoolCountChart: DrawChart = (wording, options) => {
  const { t, summary, terms } = wording;
  if (!summary.bowel) return null;
  const { stools, liquid } = summary.bowel;
  const { accent } = palettes[options.scheme];
  const scale = scaleLinear([0, Math.max(4, stools.highest.value)], [0, 1]).nice(3);
  const axis = { domain: scale.domain(), ticks: numberTicks(scale.ticks(3)) };
  const plot = plotOf(axis, wording, options);
  const width = Math.min(Math.max(plot.dayWidth * 0.75, BAR_WIDTHS.least), BAR_WIDTHS.most);
  // A day with no stools gets a sliver, so that it differs from one that was not recorded.
  const bars = ({ points }: Series, least: number): string =>
    points
      .map(({ day, value }) => {
        const height = Math.max(plot.bottom - plot.y(value), least);
        return boxPath(plot.xOf(day) - width / 2, plot.bottom - height, width, height);
      })
      .join('');
  const keyItem = (text: string, opacity?: number): KeyItem => ({
    text,
    swatch: (x, y) => fill(boxPath(x - 5, y - 5, 10, 10), accent, opacity),
  });
  return finish(plot, stools, {
    layers: [fill(bars(stools, 1.5), accent, PALE), fill(bars(liquid, 0), accent)],
    key: [keyItem(t(`insights.${terms}.liquidKey`)), keyItem(t('insights.key.otherStools'), PALE)],
  });
};

export const bristolChart: DrawChart = ({ t, summary: { bowel } }, { width, scheme }) => {
  if (!bowel) return null;
  const { accent, text: ink } = palettes[scheme];
  const names = BRISTOL_TYPES.map((type) => `${type} ${t(`scales.bristol.${type}.name`)}`);
  const most = Math.max(1, ...Object.values(bowel.byType));
  const left = Math.max(...names.map(widthOf)) + 6;
  const room = width - left - widthOf(String(most)) - 10;
  const layers = BRISTOL_TYPES.flatMap((type, at) => {
    const [count, y] = [bowel.byType[type], (at + 0.5) * ROW_HEIGHT];
    const bar = count && Math.max(1, (count / most) * room);
    return [
      label(names[at], [0, y], ink, 'start'),
      fill(boxPath(left, y - 6, bar, 12), accent, isLiquid(type) ? undefined : PALE),
      label(count, [left + bar + (bar && 5), y], ink, 'start'),
    ];
  });
  const height = names.length * ROW_HEIGHT;
  return { svg: picture(width, height, layers), width, height };
};
