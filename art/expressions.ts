import type { PainScore, WellBeingLevel } from '@/constants/scales';

export type Crease = 'frown' | 'furrow' | 'folds' | 'chin' | 'bags';

/** Distances are in the face's units, 100 to the picture, and positive is down. */
export type Expression = {
  /** How far the inner end, the arch and the outer end of a brow have moved from rest. */
  brow: readonly [inner: number, arch: number, outer: number];
  /** Where the middle of each lid lies from the eye's centre line, or how the eyes are shut. */
  lids: readonly [upper: number, lower: number] | 'heavy' | 'shut' | 'screwed';
  /** The corners drop by `corners`, and the lips part by `gap`. */
  mouth: { width: number; corners: number; gap?: number; teeth?: 'all' | 'upper' };
  creases?: readonly Crease[];
  /** Dark rings under the eyes. */
  rings?: boolean;
  /** The number of drops, up to three. */
  sweat?: number;
  /** Degrees that the head leans. */
  lean?: number;
};

export const BLANK: Expression = {
  brow: [0, 0, 0],
  lids: [-3.8, 3.4],
  mouth: { width: 15, corners: -0.5 },
};

const STRAINED = ['furrow', 'folds'] as const;

/** Pain tightens a face: the brows knit, the eyes narrow and the jaw sets. */
export const PAIN_EXPRESSIONS: Record<PainScore, Expression> = {
  0: { brow: [-1, -2, -0.5], lids: [-4.4, 3], mouth: { width: 25, corners: -5 } },
  1: { brow: [-0.5, -0.5, 0], lids: [-4.2, 3.6], mouth: { width: 20, corners: -2.4 } },
  2: { brow: [-1, 1, 0.5], lids: [-3.9, 3.6], mouth: { width: 17, corners: 0 } },
  3: {
    brow: [-1.5, 2.5, 1],
    lids: [-3.5, 3.2],
    mouth: { width: 17, corners: 1.8 },
    creases: ['frown'],
  },
  4: {
    brow: [-1.5, 4, 1.5],
    lids: [-3, 2.7],
    mouth: { width: 20, corners: 3.2 },
    creases: ['furrow'],
  },
  5: {
    brow: [-1, 5.5, 1.5],
    lids: [-2.6, 2.4],
    mouth: { width: 23, corners: 4.6 },
    creases: ['furrow', 'bags', 'chin'],
  },
  6: {
    brow: [-0.5, 6.5, 1.5],
    lids: [-2.1, 1.9],
    mouth: { width: 22, corners: 3, gap: 5, teeth: 'all' },
    creases: ['furrow', 'bags', 'folds'],
  },
  7: {
    brow: [0, 7.5, 1.5],
    lids: [-1.4, 1.5],
    mouth: { width: 25, corners: 3, gap: 7, teeth: 'all' },
    creases: ['furrow', 'bags', 'folds'],
    sweat: 1,
  },
  8: {
    brow: [0.5, 8.5, 1.5],
    lids: 'shut',
    mouth: { width: 28, corners: 3.5, gap: 8.5, teeth: 'all' },
    creases: [...STRAINED, 'bags'],
    sweat: 1,
    lean: 2,
  },
  9: {
    brow: [-0.5, 9, 2],
    lids: 'screwed',
    mouth: { width: 31, corners: 4.5, gap: 10.5, teeth: 'all' },
    creases: STRAINED,
    sweat: 2,
    lean: 4,
  },
  10: {
    brow: [-2.5, 9, 3],
    lids: 'screwed',
    mouth: { width: 29, corners: 6, gap: 13, teeth: 'upper' },
    creases: STRAINED,
    sweat: 3,
    lean: 7,
  },
};

/** Feeling unwell slackens a face: the lids sink and the head droops. */
export const WELL_BEING_EXPRESSIONS: Record<WellBeingLevel, Expression> = {
  0: {
    brow: [-1.5, -3, -1],
    lids: [-4.6, 2.8],
    mouth: { width: 27, corners: -5.5, gap: 6, teeth: 'upper' },
  },
  1: { brow: [-0.5, 0, 0.5], lids: [-3.5, 3.6], mouth: { width: 19, corners: -0.4 } },
  2: {
    brow: [-2, 2.5, 2],
    lids: [-1.6, 3.8],
    mouth: { width: 20, corners: 3 },
    creases: ['bags'],
    lean: -3,
  },
  3: {
    brow: [-3, 4.5, 3.5],
    lids: [0.5, 4],
    mouth: { width: 23, corners: 5.6 },
    rings: true,
    lean: -7,
  },
  4: {
    brow: [-3.5, 7, 5],
    lids: 'heavy',
    mouth: { width: 22, corners: 5.5, gap: 5 },
    rings: true,
    sweat: 1,
    lean: -12,
  },
};
