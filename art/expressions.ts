import type { PainScore } from '@/constants/scales';

/** Distances are in the face's units, 100 to the picture, and positive is down. */
export interface Expression {
  /** The height of a brow's inner end, its middle and its outer end. */
  brow?: readonly [inner: number, middle: number, outer: number];
  /** Half the height of an open eye, or the way in which the eyes are closed. */
  eyes: number | 'content' | 'shut' | 'screwed';
  /** The middle of the upper lip lies `curve` below the corners, and the lips part by `gap`. */
  mouth: { y: number; width: number; curve: number; gap?: number; clenched?: boolean };
  tears?: 1 | 2;
}

export const BLANK: Expression = { eyes: 6, mouth: { y: 68, width: 16, curve: 0 } };

/** The brows only ever lift towards the middle: lowered there, they would look angry. */
export const PAIN_EXPRESSIONS: Record<PainScore, Expression> = {
  0: { brow: [27, 25, 29.5], eyes: 'content', mouth: { y: 63, width: 42, curve: 14 } },
  1: { brow: [27, 25.5, 29.5], eyes: 8, mouth: { y: 65, width: 37, curve: 10.5 } },
  2: { brow: [27.5, 27, 30.5], eyes: 8, mouth: { y: 68, width: 29, curve: 5.5 } },
  3: { brow: [28, 28.5, 31], eyes: 7.8, mouth: { y: 70.5, width: 25, curve: 2 } },
  4: { brow: [28, 30.3, 32], eyes: 7.6, mouth: { y: 72.5, width: 27, curve: -0.8 } },
  5: { brow: [27.5, 31.5, 33], eyes: 7.3, mouth: { y: 75, width: 29, curve: -5 } },
  6: { brow: [26.5, 32, 34.5], eyes: 7, mouth: { y: 77, width: 35, curve: -9.5 } },
  7: { brow: [27.5, 34, 36.5], eyes: 'shut', mouth: { y: 78, width: 37, curve: -11 } },
  8: {
    brow: [26.5, 33.5, 36.5],
    eyes: 'shut',
    mouth: { y: 77.5, width: 40, curve: -12.5, gap: 12.5, clenched: true },
  },
  9: {
    brow: [24, 30.5, 33],
    eyes: 'screwed',
    mouth: { y: 79, width: 39, curve: -15.5, gap: 16, clenched: true },
    tears: 1,
  },
  10: {
    brow: [22, 29.5, 32.5],
    eyes: 'screwed',
    mouth: { y: 80, width: 32, curve: -17.5, gap: 19.5 },
    tears: 2,
  },
};
