import { fill, stroke } from '@/art/svg';
import { HBI_BANDS, type HbiMark } from '@/constants/scales';
import { bandColours, palettes, type Scheme } from '@/constants/tokens';
import type { RangeSummary, ScoredDay } from '@/types/summary';
import { nameBandRange } from '@/wording/describeSummary';
import { capitalise } from '@/wording/phrases';
import {
  blockSwatch,
  boxPath,
  crossPath,
  dotPath,
  ring,
  type Chart,
  type ChartOptions,
  type KeyItem,
} from './drawing';
import { finish, numberTicks, plotOf, trendKey, trendLayers, valueLabels } from './plot';
import type { Slot } from './timeAxis';

/** A quiet range still shows the mild and moderate bands, so that small wobbles look small. */
const LOWEST_TOP = 12;
const BAND_OPACITY: Record<Scheme, number> = { light: 0.24, dark: 0.28 };

const MARKS: Record<HbiMark, (points: [number, number][], scheme: Scheme) => string> = {
  pointsMoved: (points, scheme) =>
    ring(points.map(([x, y]) => dotPath(x, y, 4.6)).join(''), scheme),
  noPain: (points, scheme) => ring(points.map(([x, y]) => dotPath(x, y, 3.2)).join(''), scheme),
  noMovements: (points, scheme) =>
    stroke(points.map(([x, y]) => crossPath(x, y, 3.2)).join(''), palettes[scheme].text, 1.5),
};

function isMarked({ points }: Slot<ScoredDay>, mark: HbiMark): boolean {
  return points.filter(({ marks }) => marks.includes(mark)).length * 2 > points.length;
}

export function hbiChart({ hbi, range }: RangeSummary, options: ChartOptions): Chart | null {
  if (!hbi) return null;
  const { scheme } = options;
  const { t } = options.wording;
  const top = hbi.points.reduce((most, { value }) => Math.max(most, value + 1), LOWEST_TOP);
  const bands = HBI_BANDS.filter(({ from }) => from < top);
  // A tick is left out where it would touch the one under it.
  const ticks = [...bands.map(({ from }) => from), top].filter(
    (value, at, all) => at === 0 || (value - all[at - 1]) / top > 0.08,
  );
  const plot = plotOf(range, { domain: [0, top], ticks: numberTicks(ticks), height: 150 }, options);
  const { left, right, y } = plot;
  const slots = plot.slotsOf(hbi.points);

  const grounds = bands.map(({ name, from }, at) => {
    const upper = y(bands.at(at + 1)?.from ?? top);
    const box = boxPath(left, upper, right - left, y(from) - upper);
    return fill(box, bandColours[name].fill, BAND_OPACITY[scheme]);
  });
  const marks = (Object.keys(MARKS) as HbiMark[])
    .map((mark) => ({ mark, marked: slots.filter((slot) => isMarked(slot, mark)) }))
    .filter(({ marked }) => marked.length > 0);
  const plain = slots.filter((slot) => !marks.some(({ marked }) => marked.includes(slot)));

  const markKey = marks.map(({ mark }): KeyItem => {
    const words = t(`hbi.mark.${mark}`);
    return {
      text: plot.grain === 'day' ? capitalise(words) : t('insights.key.mostly', { mark: words }),
      swatch: (...point) => MARKS[mark]([point], scheme),
    };
  });
  const bandKey = bands.map(({ name }) => ({
    text: nameBandRange(name, t),
    swatch: blockSwatch(bandColours[name].fill, 0.7),
  }));
  const layers = [
    ...grounds,
    ...trendLayers(slots, plot, plain),
    ...marks.map(({ mark, marked }) =>
      MARKS[mark](
        marked.map(({ x, value }) => [x, y(value)]),
        scheme,
      ),
    ),
    ...valueLabels(slots, plot),
  ];
  return finish(plot, layers, [...bandKey, ...trendKey(plot), ...markKey]);
}
