import type { PainScore, WellBeingLevel } from '@/constants/scales';

export type Crease =
  'furrow' | 'forehead' | 'squint' | 'folds' | 'smile' | 'chin' | 'bags' | 'hollows';

/** Distances are in the face's units, 100 to the picture, and positive is down. */
export type Expression = {
  /** How far the inner end, the arch and the outer end of a brow have moved from rest. */
  brow: readonly [inner: number, arch: number, outer: number];
  /** Where the middle of each lid lies from the eye's centre line. Equal lids are shut. */
  lids: readonly [upper: number, lower: number];
  /** The corners drop by `corners`, and the lips part by `gap`. */
  mouth: { width: number; corners: number; gap?: number; teeth?: 'clenched' | 'upper' };
  creases?: readonly Crease[];
  /** The strength of the rings under the eyes, from 0 to 1. */
  rings?: number;
  sweat?: number;
  /** Degrees that the head leans. */
  lean?: number;
};

export const BLANK: Expression = {
  brow: [0, 0, 0],
  lids: [-3.2, 2.6],
  mouth: { width: 15, corners: 0 },
};

export const PAIN_EXPRESSIONS: Record<PainScore, Expression> = {
  0: {
    brow: [-1, -1.5, 0],
    lids: [-3.8, 2.4],
    mouth: { width: 23, corners: -4.5 },
    creases: ['smile'],
  },
  1: { brow: [-0.5, -0.5, 0], lids: [-3.6, 2.8], mouth: { width: 19, corners: -2.2 } },
  2: { brow: [-1, 0.5, 0.5], lids: [-3.3, 2.8], mouth: { width: 16, corners: 0 } },
  3: {
    brow: [-2, 1.5, 1],
    lids: [-3, 2.6],
    mouth: { width: 16, corners: 1.5 },
    creases: ['furrow'],
  },
  4: {
    brow: [-2.5, 2.5, 1.5],
    lids: [-2.5, 2.2],
    mouth: { width: 19, corners: 2.8 },
    creases: ['furrow', 'chin'],
  },
  5: {
    brow: [-2.5, 3.5, 2],
    lids: [-2, 1.5],
    mouth: { width: 21, corners: 4 },
    creases: ['furrow', 'chin', 'folds'],
  },
  6: {
    brow: [-2, 4.2, 2],
    lids: [-1.6, 0.9],
    mouth: { width: 21, corners: 3, gap: 4, teeth: 'upper' },
    creases: ['furrow', 'folds', 'bags'],
  },
  7: {
    brow: [-1.5, 5, 2],
    lids: [-1.2, 0.4],
    mouth: { width: 24, corners: 3, gap: 6.5, teeth: 'clenched' },
    creases: ['furrow', 'folds', 'bags', 'squint'],
    sweat: 1,
  },
  8: {
    brow: [-1.5, 5.5, 2],
    lids: [-0.4, -0.4],
    mouth: { width: 27, corners: 3.5, gap: 8.5, teeth: 'clenched' },
    creases: ['furrow', 'folds', 'bags', 'squint'],
    sweat: 1,
    lean: 2,
  },
  9: {
    brow: [-3, 5.5, 3],
    lids: [-1, -1],
    mouth: { width: 26, corners: 4.5, gap: 10.5, teeth: 'upper' },
    creases: ['furrow', 'folds', 'bags', 'squint', 'forehead'],
    sweat: 2,
    lean: 4,
  },
  10: {
    brow: [-4.5, 5.5, 4],
    lids: [-1.6, -1.6],
    mouth: { width: 26, corners: 6, gap: 15, teeth: 'upper' },
    creases: ['furrow', 'folds', 'bags', 'squint', 'forehead'],
    sweat: 3,
    lean: 7,
  },
};

export const WELL_BEING_EXPRESSIONS: Record<WellBeingLevel, Expression> = {
  0: {
    brow: [-1.5, -2.5, -0.5],
    lids: [-4, 2.2],
    mouth: { width: 26, corners: -5, gap: 6, teeth: 'upper' },
    creases: ['smile'],
  },
  1: { brow: [-0.5, 0, 0.5], lids: [-2.8, 2.8], mouth: { width: 18, corners: 0 } },
  2: { brow: [-2, 1, 2], lids: [-1, 3], mouth: { width: 19, corners: 3.2 }, rings: 0.5, lean: -3 },
  3: {
    brow: [-3.5, 1.5, 3.5],
    lids: [0.6, 3.2],
    mouth: { width: 22, corners: 5.5 },
    creases: ['bags', 'chin'],
    rings: 0.8,
    lean: -7,
  },
  4: {
    brow: [-5, 2, 5],
    lids: [3, 3],
    mouth: { width: 20, corners: 5, gap: 7 },
    creases: ['bags', 'hollows', 'forehead'],
    rings: 1,
    sweat: 1,
    lean: -12,
  },
};
