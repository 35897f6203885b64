// The torso's geometry. The body's middle line is x = 0, and negative x is the viewer's left.
import { step, type Point } from '@/art/shapes';
import type { PainRegion } from '@/constants/scales';

/** A cubic curve: its start, two controls and its end. */
type Edge = readonly [Point, Point, Point, Point];

const edge = (...n: number[]): Edge => [
  [n[0], n[1]],
  [n[2], n[3]],
  [n[4], n[5]],
  [n[6], n[7]],
];
const back = ([a, b, c, d]: Edge): Edge => [d, c, b, a];
const flip = ([x, y]: Point): Point => [-x, y];
const mirror = ([a, b, c, d]: Edge): Edge => [flip(a), flip(b), flip(c), flip(d)];

const curves = (edges: readonly Edge[]) =>
  edges.map(([, b, c, d]) => step('C', ...b, ...c, ...d)).join('');
const line = (edges: readonly Edge[]) => step('M', ...edges[0][0]) + curves(edges);
const paired = (...lines: Edge[][]) =>
  lines.map((edges) => line(edges) + line(edges.map(mirror))).join('');

// One half is drawn and the other mirrored. Neighbouring regions share their edges.
const CHEST = edge(88, 4, 86, 20, 85, 36, 83, 52);
/** The outline beside each row of regions, downwards. */
const SIDE = [
  edge(83, 52, 81, 70, 75, 86, 73, 102),
  edge(73, 102, 71, 119, 74, 135, 80, 152),
  edge(80, 152, 83, 161, 87, 170, 89, 180),
];
const HIP = edge(89, 180, 96, 208, 98, 232, 95, 256);
const THIGH_END = edge(95, 256, 70, 263, 32, 263, 7, 259);
const INNER_THIGH = edge(7, 259, 6, 250, 5, 238, 0, 238);
const CHEST_END = edge(0, 2, 30, 2, 60, 2, 88, 4);

/** The border between the middle and the outer region of each row, downwards. */
const DIVIDE = [
  edge(21, 46, 24, 66, 27, 88, 28, 109),
  edge(28, 109, 29, 127, 29, 145, 28, 163),
  edge(28, 163, 27, 181, 25, 198, 22, 215),
];
/** The four borders across the body, outwards: from the middle line, then on to the side. */
const MIDDLE = [
  edge(0, 48, 8, 48, 14, 47, 21, 46),
  edge(0, 111, 10, 111, 19, 110, 28, 109),
  edge(0, 165, 10, 165, 19, 164, 28, 163),
  edge(0, 221, 8, 221, 15, 219, 22, 215),
];
const OUTER = [
  edge(21, 46, 42, 42, 66, 42, 83, 52),
  edge(28, 109, 45, 108, 60, 106, 73, 102),
  edge(28, 163, 47, 161, 65, 158, 80, 152),
  edge(22, 215, 46, 212, 74, 202, 89, 180),
];

const symmetric = (half: readonly Edge[]) =>
  line([...half, ...half.map(back).map(mirror).reverse()]) + 'z';
const middleRegion = (row: number) => symmetric([MIDDLE[row], DIVIDE[row], back(MIDDLE[row + 1])]);
const outerEdges = (row: number) => [
  OUTER[row],
  SIDE[row],
  back(OUTER[row + 1]),
  back(DIVIDE[row]),
];
const patientsLeft = (row: number) => line(outerEdges(row)) + 'z';
const patientsRight = (row: number) => line(outerEdges(row).map(mirror)) + 'z';

/** `mark` is where a tick or a count sits. */
export const REGION_SHAPES: Record<PainRegion, { d: string; mark: Point }> = {
  RUQ: { d: patientsRight(0), mark: [-52, 76] },
  epigastric: { d: middleRegion(0), mark: [0, 88] },
  LUQ: { d: patientsLeft(0), mark: [52, 76] },
  'right flank': { d: patientsRight(1), mark: [-51, 133] },
  umbilical: { d: middleRegion(1), mark: [0, 128] },
  'left flank': { d: patientsLeft(1), mark: [51, 133] },
  RLQ: { d: patientsRight(2), mark: [-50, 184] },
  suprapubic: { d: middleRegion(2), mark: [0, 190] },
  LLQ: { d: patientsLeft(2), mark: [50, 184] },
};

export const BODY = symmetric([CHEST_END, CHEST, ...SIDE, HIP, THIGH_END, INNER_THIGH]);
export const OUTLINE = paired([CHEST, ...SIDE, HIP], [INNER_THIGH]);

export const RIBS = paired(
  [edge(10, 12, 28, 18, 54, 30, 79, 12)],
  [edge(10, 26, 26, 35, 52, 52, 77, 33)],
  [edge(9, 40, 24, 54, 48, 75, 75, 54)],
  [edge(8, 53, 22, 78, 42, 98, 71, 75)],
  [edge(31, 91, 40, 102, 54, 105, 66, 94)],
);
export const BONES =
  'M-5 6h10v38l-5 14-5-14z' +
  paired([
    edge(36, 170, 40, 150, 70, 150, 76, 170),
    edge(76, 170, 78, 184, 64, 192, 58, 206),
    edge(58, 206, 44, 208, 22, 222, 3, 222),
    edge(3, 222, 2, 220, 2, 216, 3, 213),
    edge(3, 213, 30, 210, 46, 190, 36, 170),
  ]);
export const CONTOURS = paired([edge(0, 238, 14, 236, 26, 226, 40, 218)]);
export const NAVEL = 'M-4 146q4-3 8 0M-2.5 147q0 6 2.5 6t2.5-6';
