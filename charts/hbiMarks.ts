import { stroke } from '@/art/svg';
import { HBI_MARKS, type HbiMark } from '@/constants/scales';
import { palettes, type Scheme } from '@/constants/tokens';
import type { ScoredDay } from '@/types/summary';
import { capitalise } from '@/wording/phrases';
import { crossPath, dashed, dotPath, ring, tidy, trianglePath } from './drawing';
import { runsOf, type Overlay, type Plot } from './plot';
import type { Slot } from './timeAxis';

/** Under the plot, each mark that is too common to draw on its points has a lane this high. */
export const LANE_HEIGHT = 5;
/** More symbols than this of one kind would hide the line, or run together. */
const MOST_SYMBOLS = 10;

interface Look {
  symbol(x: number, y: number, scheme: Scheme): string;
  dashes: string;
}

const LOOKS: Record<HbiMark, Look> = {
  noPain: { symbol: (x, y, scheme) => ring(dotPath(x, y, 3.2), scheme), dashes: '0.5 2.5' },
  noMovements: {
    symbol: (x, y, scheme) => stroke(crossPath(x, y, 3.2), palettes[scheme].text, 1.5),
    dashes: '1 0',
  },
  pointsMoved: { symbol: (x, y, scheme) => ring(trianglePath(x, y, 4.5), scheme), dashes: '4 3' },
};

/** The marks that are drawn as a thin line under their days. */
export function crowdedMarks(days: ScoredDay[]): HbiMark[] {
  return HBI_MARKS.filter(
    (mark) => days.filter(({ marks }) => marks.includes(mark)).length > MOST_SYMBOLS,
  );
}

/** An average carries a mark when most of its days do. */
export function markOverlays(slots: Slot<ScoredDay>[], lanes: HbiMark[], plot: Plot): Overlay[] {
  const { scheme, slotWidth, wording } = plot;
  return HBI_MARKS.flatMap((mark): Overlay | [] => {
    const marked = slots.filter(
      ({ points }) => points.filter(({ marks }) => marks.includes(mark)).length * 2 > points.length,
    );
    if (marked.length === 0) return [];
    const words = wording.t(`hbi.mark.${mark}`);
    const text =
      plot.grain === 'day' ? capitalise(words) : wording.t('insights.key.mostly', { mark: words });
    const { symbol, dashes } = LOOKS[mark];
    if (!lanes.includes(mark)) {
      return {
        layers: marked.map(({ x, value }) => symbol(x, plot.y(value), scheme)),
        key: [{ text, swatch: (x, y) => symbol(x, y, scheme) }],
      };
    }
    const line = (d: string): string => dashed(d, palettes[scheme].muted, dashes);
    const laneY = plot.bottom + (lanes.indexOf(mark) + 1) * LANE_HEIGHT;
    const spans = runsOf(marked).map(
      (run) => `M${tidy(run[0].x - slotWidth / 2)} ${laneY}h${tidy(run.length * slotWidth)}`,
    );
    return {
      layers: [line(spans.join(''))],
      key: [{ text, swatch: (x, y) => line(`M${x - 5} ${y}h11`) }],
    };
  });
}
