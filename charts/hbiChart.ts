import { fill, solid } from '@/art/svg';
import { HBI_BANDS, type ScoredBand } from '@/constants/scales';
import { bandColours, palettes, type Scheme } from '@/constants/tokens';
import { mayBeTooLow } from '@/utils/hbi';
import { boxPath, dotPath, type DrawChart } from './drawing';
import { FLAG_ROW, flagLayers } from './flags';
import { dotsPath, finish, lineLayers, numberTicks, plotOf, runsOf, type Plot } from './plot';

/** A quiet range still shows the mild and moderate bands, so that small wobbles look small. */
const LOWEST_TOP = 12;
const TICK_ROOM = 10;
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

export const hbiChart: DrawChart = (wording, { plotHeight = 140, ...options }) => {
  const { hbi, flags, today } = wording.summary;
  if (!hbi) return null;
  const top = Math.max(hbi.highest.value + 1, LOWEST_TOP);
  const ticks: number[] = [];
  for (const value of [...HBI_BANDS.map(({ from }) => from).filter((from) => from < top), top]) {
    // A tick is left out where it would touch the one under it.
    if (((value - (ticks.at(-1) ?? -top)) / top) * plotHeight >= TICK_ROOM) ticks.push(value);
  }
  const axis = { domain: [0, top], ticks: numberTicks(ticks) };
  const room = flags.length > 0 ? { top: FLAG_ROW } : {};
  const plot = plotOf({ ...axis, ...room }, wording, { ...options, plotHeight });

  // Today and incomplete days stand off the line, so that half a day does not look like a recovery.
  const joined = hbi.points.filter(({ day, snapshot }) => day < today && snapshot.total !== null);
  const doubtful = hbi.points.filter(({ snapshot }) => mayBeTooLow(snapshot, today));
  const { surface, text } = palettes[plot.scheme];
  const radius = plot.dayWidth > 8 ? 3.4 : plot.dayWidth > 2.5 ? 2.6 : plot.dayWidth > 0.5 ? 2 : 1;
  const key = {
    text: wording.t('insights.key.tooLow'),
    swatch: (x: number, y: number) => solid(dotPath(x, y, 3.4), surface, text, 1.1),
  };
  return finish(plot, hbi, {
    layers: [
      ...bandLayers(top, plot),
      ...flagLayers(flags, plot),
      ...lineLayers(runsOf(joined), plot),
      solid(dotsPath(doubtful, radius, plot), surface, text, radius / 3),
    ],
    key: doubtful.length > 0 ? [key] : [],
  });
};
