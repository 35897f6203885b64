import { disc, droplet, step } from '@/art/shapes';
import { element, fill, picture, solid, stroke } from '@/art/svg';
import { stoolTones, type Tones } from '@/constants/artColours';
import type { BristolType } from '@/constants/scales';
import type { Scheme } from '@/constants/tokens';

const EDGE = 2.2;
/** Shadows are the ink thinned, so they may run under the outline unseen. */
const SHADOW = 0.3;

/** Logs are drawn lying flat and turned onto the diagonal, where a square has most room. */
const tilted = (layers: string[]) => [
  element('g', { transform: 'rotate(-36 50 50)' }, layers.join('')),
];

/** Three pellet shapes, each relative to its centre. */
const PELLETS = [
  {
    body: 'm-10-3q1-5 6-7l7-1q6 3 8 9l-2 7q-4 5-10 5-7-2-9-7z',
    shadow: 'm-10 3q7 3 12 0t5-11q3 3 4 6l-2 7q-4 5-10 5-7-2-9-7z',
    light: 'm-6-3l2-2.5 4-1',
    pit: 'm1 1l3-2',
  },
  {
    body: 'm-11 0q0-6 5-8l8-2q7 1 9 7 1 7-5 11l-8 2q-7-2-9-10z',
    shadow: 'm-10 3q8 3 13-1t4-10q3 2 4 5 1 7-5 11l-8 2q-6-2-8-7z',
    light: 'm-7-2l2-2.5 4-1',
    pit: 'm-1 2l3 1',
  },
  {
    body: 'm-9-2l4-6q5-3 10 0l4 6q0 7-5 10l-7 1q-7-3-6-11z',
    shadow: 'm-8 4q6 1 9-2t4-10l4 6q0 7-5 10l-7 1q-4-2-5-5z',
    light: 'm-5-2l2-3h2',
    pit: 'm1 1l1-2',
  },
] as const;

const PELLET_SPOTS = [
  [33, 22, 0],
  [65, 21, 2],
  [17, 51, 2],
  [49, 49, 1],
  [82, 47, 0],
  [35, 78, 1],
  [68, 76, 0],
] as const;

function pellets({ base, light, ink }: Tones) {
  const all = (part: keyof (typeof PELLETS)[number]) =>
    PELLET_SPOTS.map(([x, y, kind]) => step('M', x, y) + PELLETS[kind][part]).join('');
  return [
    solid(all('body'), base, ink, EDGE),
    fill(all('shadow'), ink, SHADOW + 0.1),
    stroke(all('light'), light, 2.4),
    stroke(all('pit'), ink, 1.6, 0.8),
  ];
}

const LUMPS = [
  [8, 51, 10],
  [21, 43, 10],
  [23, 58, 10.5],
  [38, 42, 11.5],
  [43, 59, 11],
  [57, 41, 10],
  [62, 57, 12],
  [75, 42, 11],
  [81, 57, 9],
  [92, 48, 10],
] as const;

function lumpyLog({ base, light, ink }: Tones) {
  const each = (draw: (x: number, y: number, r: number) => string) =>
    LUMPS.map(([x, y, r]) => draw(x, y, r)).join('');
  const body = each(disc) + 'M20 44v12h64V44z';
  const glint = (x: number, y: number, r: number) =>
    step('M', x - 0.35 * r, y - 0.4 * r) + step('q', 0.3 * r, -0.3 * r, 0.65 * r, -0.15 * r);
  return tilted([
    stroke(body, ink, 2 * EDGE),
    fill(body, base),
    fill(body, ink, SHADOW),
    fill(
      each((x, y, r) => disc(x, y - 0.2 * r, 0.77 * r)),
      base,
    ),
    stroke(
      'M13 42q5 4 4 11M28 35q-3 8 2 14 5 5 13 3M33 64q2-4 0-8M49 36q2 8-2 12M52 65q-3-7 0-13M55 50q8 1 11-6 1-4 0-8M73 63q3-5 1-10M88 57q-6-2-6-9',
      ink,
      1.8,
    ),
    stroke(each(glint), light, 2.4),
  ]);
}

function crackedLog({ base, light, ink }: Tones) {
  return tilted([
    solid(
      'M-1 53C-1 43 8 37 21 36l3 3 2-3.5Q38 34 49 34l2 3 3-3q11 0 21 1l2 3 3-2.5C94 37 102 43 102 51S93 65 84 65l-3-3-2 3q-7 0-13-.5l-2-3-3 3Q50 64 40 65l-3-3-2 3.5Q26 67 17 67C6 67-1 61-1 53z',
      base,
      ink,
      EDGE,
    ),
    fill(
      'M-1 54C10 63 30 56 52 56S92 60 102 49C103 59 93 65 84 65l-3-3-2 3q-7 0-13-.5l-2-3-3 3Q50 64 40 65l-3-3-2 3.5Q26 67 17 67C6 67 0 61-1 54z',
      ink,
      SHADOW,
    ),
    stroke('M8 46q3-3 9-4M31 41l13-1M58 40l12 .5M84 42q5 1 8 3', light, 3),
    stroke(
      'M24 39l-2 6 4 4-2 6M22 45l-5 4M37 62l2-6-3-4 2-5M51 37l2 6-4 5 2 6M53 43l5 4M64 61l-2-5 4-4-1-5M77 38l-2 6 4 4M81 62l3-5-1-3 5-4M12 65l1-5-3-4',
      ink,
      2.1,
    ),
  ]);
}

function smoothLog({ base, light, ink }: Tones) {
  return [
    solid(
      'M7 76C5 66 13 62 22 61 35 60 37 52 41 42 47 26 59 17 75 17 84 17 92 19 94 24 96 32 86 38 77 40 67 42 65 50 61 60 55 77 42 86 23 86 14 86 8 83 7 76z',
      base,
      ink,
      EDGE,
    ),
    fill(
      'M7 76C22 83 44 79 52 59 58 44 61 35 75 33 84 31 91 29 94 24 96 32 86 38 77 40 67 42 65 50 61 60 55 77 42 86 23 86 14 86 8 83 7 76z',
      ink,
      SHADOW,
    ),
    fill(
      'M34 64C45 56 44 44 51 34 56 27 64 22 76 22.5 66 25 60 29 55 36 48 47 48 59 34 64z',
      light,
    ),
    stroke('M15 70q4-3 11-3', light, 3),
  ];
}

function softPieces({ base, light, ink }: Tones) {
  return [
    solid(
      'M7 36C6 26 15 17 27 16 35 15 38 19 44 21 53 25 52 37 43 41 37 44 32 43 25 45 15 47 8 44 7 36z' +
        'M58 48C57 39 63 31 72 31 83 31 93 40 94 51 95 60 86 62 78 60 70 58 59 58 58 48z' +
        'M19 76C19 68 26 65 32 62 39 58 48 59 54 64 58 68 67 69 68 78 69 87 57 88 46 87 35 86 19 88 19 76z',
      base,
      ink,
      EDGE,
    ),
    fill(
      'M7 36C14 42 24 37 32 37 42 36 48 33 49 26 53 32 49 38 43 41 37 44 32 43 25 45 15 47 8 44 7 36z' +
        'M58 48C66 54 74 51 81 53 88 54 92 50 91 43Q94 47 94 51C95 60 86 62 78 60 70 58 59 58 58 48z' +
        'M19 76C26 82 38 79 47 80 57 81 65 80 66 73 72 85 60 88 46 87 35 86 19 88 19 76z',
      ink,
      SHADOW,
    ),
    stroke('M14 31q3-8 14-9M64 44q1-6 8-7M27 72q7-6 16-7', light, 3.2),
  ];
}

function mush({ base, light, ink }: Tones) {
  return [
    solid(
      'M8 66l5-3q-4-5 1-7l5-1q-3-6 3-7l4 1q-2-7 4-8l4 2q-1-8 5-8l3 2q2-8 7-6l3 4q5-4 8 0v5q6-3 8 1l-1 5q7-3 9 2l-2 5q7-2 9 2l-1 4q7 0 7 4l-3 3 7 4q-2 4-8 3 1 5-5 5l-5-2q-1 6-7 5l-4-3q-3 6-9 5l-3-4q-5 5-10 2l-2-3q-6 4-10 1v-3q-7 3-10 0l1-3q-9 1-9-3l3-2q-5 0-7-2z' +
        'M13 39q-3-4 2-5l2-3 3 3q4 3-1 4l-2 3zM73 29q-1-5 4-4l4-1v4q3 4-3 4l-3 2zM87 44l2-3 3 2-1 4zM11 83l4-2 3 3-4 2zM29 25l2-3 3 2-2 3z',
      base,
      ink,
      EDGE - 0.2,
    ),
    fill(
      'M15 70q6 2 9-2 5 4 10 0 6 4 11-1 7 3 10-3 7 2 9-4 7 0 8-7 9-3 11 1l-1 4q7 0 7 4l-3 3 7 4q-2 4-8 3 1 5-5 5l-5-2q-1 6-7 5l-4-3q-3 6-9 5l-3-4q-5 5-10 2l-2-3q-6 4-10 1v-3q-7 3-10 0l1-3z',
      ink,
      SHADOW,
    ),
    stroke(
      'M22 60q1 4 5 3l3 2M36 53q2 4 5 2l4 2M50 44q3 3 6 0M52 59q4 2 6-2l4-1M39 71q3 2 5 0M62 70q3 1 5-2l4-1',
      ink,
      1.7,
      0.8,
    ),
    stroke('M24 55l3-1M32 47l2 1M41 42l3 1M48 36h1M46 50l4 1M34 60h2M59 49h2M16 66h2', light, 2.6),
  ];
}

function puddle({ base, light, ink }: Tones) {
  return [
    solid(
      'M5 66C5 59 15 58 22 56 28 54 31 49 44 49 54 49 58 52 67 51 80 50 90 53 89 59 88 63 96 64 95 70 94 76 82 76 75 78 68 80 66 85 52 85 41 85 39 80 30 80 20 80 14 78 15 74 16 71 5 71 5 66z' +
        droplet(50, 32, 7.5) +
        droplet(70, 36, 3.8) +
        'M79 86a6 2.5 0 1 0 12 0 6 2.5 0 1 0-12 0z',
      base,
      ink,
      EDGE - 0.2,
    ),
    fill('M55 25q2.5 4 2.5 7a7.5 7.5 0 0 1-13 5Q56 38 55 25z', ink, 0.25),
    stroke(
      'M41 62c-7 5 3 7 9 7s16-2 9-7M29 61c-11 10 8 15 21 15M62 75c11-2 18-8 9-14',
      ink,
      1.7,
      0.6,
    ),
    stroke(
      'M46.5 32q0-2 1.5-5M13 65q3-2 9-3M36 56q5-2 12-2M47 63h6M74 56q6 0 9 2M81 70l6-1',
      light,
      2.6,
    ),
  ];
}

const FORMS: Record<BristolType, (tones: Tones) => string[]> = {
  1: pellets,
  2: lumpyLog,
  3: crackedLog,
  4: smoothLog,
  5: softPieces,
  6: mush,
  7: puddle,
};

export function bristolPicture(type: BristolType, scheme: Scheme): string {
  return picture(100, 100, FORMS[type](stoolTones[scheme][type]));
}
