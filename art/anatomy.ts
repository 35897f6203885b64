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
const CHEST_END = edge(0, 7, 30, 7, 62, 6, 90, 2);
const CHEST = edge(90, 2, 87, 20, 86, 40, 84, 58);
/** The outline beside each row of regions, downwards. */
const SIDE = [
  edge(84, 58, 82, 74, 78, 88, 77, 102),
  edge(77, 102, 75, 118, 77, 134, 81, 150),
  edge(81, 150, 84, 161, 86, 170, 87, 180),
];
const HIP = edge(87, 180, 92, 206, 94, 230, 92, 255);
const THIGH_END = edge(92, 255, 68, 263, 32, 264, 8, 259);
const INNER_THIGH = edge(8, 259, 6, 251, 6, 241, 0, 241);

/** The border between the middle and the outer region of each row, downwards. */
const DIVIDE = [
  edge(16, 44, 22, 64, 28, 87, 30, 109),
  edge(30, 109, 32, 127, 31, 146, 29, 164),
  edge(29, 164, 27, 184, 24, 202, 19, 219),
];
/** The four borders across the body, outwards: from the middle line, then on to the side. */
const MIDDLE = [
  edge(0, 43, 6, 43, 11, 43.5, 16, 44),
  edge(0, 106, 10, 106, 20, 107.5, 30, 109),
  edge(0, 168, 10, 168, 20, 167, 29, 164),
  edge(0, 222, 7, 222, 13, 221, 19, 219),
];
const OUTER = [
  edge(16, 44, 42, 45, 66, 49, 84, 58),
  edge(30, 109, 48, 113, 66, 111, 77, 102),
  edge(29, 164, 46, 159, 64, 150, 81, 150),
  edge(19, 219, 46, 212, 74, 203, 87, 180),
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
  RUQ: { d: patientsRight(0), mark: [-53, 78] },
  epigastric: { d: middleRegion(0), mark: [0, 85] },
  LUQ: { d: patientsLeft(0), mark: [53, 78] },
  'right flank': { d: patientsRight(1), mark: [-54, 132] },
  umbilical: { d: middleRegion(1), mark: [0, 123] },
  'left flank': { d: patientsLeft(1), mark: [54, 132] },
  RLQ: { d: patientsRight(2), mark: [-51, 183] },
  suprapubic: { d: middleRegion(2), mark: [0, 193] },
  LLQ: { d: patientsLeft(2), mark: [51, 183] },
};

export const BODY = symmetric([CHEST_END, CHEST, ...SIDE, HIP, THIGH_END, INNER_THIGH]);
export const OUTLINE = paired([CHEST, ...SIDE, HIP], [INNER_THIGH]);

export const SHADOW = line([CHEST, ...SIDE, HIP]) + 'l-15 4C90 216 75 180 69 150S74 60 76 4z';

export const RIBS = paired(
  [edge(11, 16, 30, 20, 54, 31, 79, 17)],
  [edge(11, 29, 28, 36, 52, 52, 78, 36)],
  [edge(10, 42, 26, 54, 50, 74, 76, 56)],
  [edge(9, 55, 22, 70, 42, 98, 73, 76)],
  [edge(26, 74, 34, 98, 52, 108, 68, 95)],
);

const BREASTBONE = 'M-5 13q5-3 10 0 2 15 0 31-1 9-5 13-4-4-5-13-2-16 0-31z';
const HIP_BONE = [
  edge(24, 180, 28, 164, 52, 152, 68, 159),
  edge(68, 159, 80, 165, 78, 180, 71, 187),
  edge(71, 187, 63, 194, 61, 200, 62, 210),
  edge(62, 210, 54, 212, 50, 218, 47, 226),
  edge(47, 226, 42, 237, 22, 232, 2, 223),
  edge(2, 223, 1, 220, 1, 217, 2, 214),
  edge(2, 214, 22, 214, 38, 206, 38, 196),
  edge(38, 196, 38, 188, 22, 189, 24, 180),
];
const HIP_BONE_HOLE = [
  edge(22, 222, 26, 229, 40, 229, 40, 221),
  edge(40, 221, 39, 214, 25, 217, 22, 222),
];
export const BONES = BREASTBONE + paired(HIP_BONE, HIP_BONE_HOLE);

export const NAVEL = 'M0 142c5.5 0 4 10 0 10s-5.5-10 0-10z';
export const NAVEL_FOLD = 'M-1 151c-3-3-3-9 1-9q2.5 0 3 2';
