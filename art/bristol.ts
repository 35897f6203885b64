import { droplet, step } from '@/art/shapes';
import { element, fill, picture, solid, stroke } from '@/art/svg';
import { stoolTones, type Tones } from '@/constants/artColours';
import type { BristolType } from '@/constants/scales';
import type { Scheme } from '@/constants/tokens';

const EDGE = 2.2;
/** Shadows are the ink thinned, so they may run under the outline unseen. */
const SHADOW = 0.3;

const moved = (transform: string, layers: string[]) => [
  element('g', { transform }, layers.join('')),
];

/** Logs are drawn lying flat and turned onto the diagonal, where a square has most room. */
const tilted = (layers: string[]) => moved('rotate(-36 50 50)', layers);

/** Three pellet shapes, each relative to its centre. */
const PELLETS = [
  {
    body: 'm-10-3q1-5 6-7l7-1q6 3 8 9l-2 7q-4 5-10 5-7-2-9-7z',
    shadow: 'm-10 3q7 3 12 0t5-11q3 3 4 6l-2 7q-4 5-10 5-7-2-9-7z',
    light: 'm-6-3l2-2.5 4-1',
    pit: 'm8 4l-4-2-1-3',
  },
  {
    body: 'm-11 0q0-6 5-8l8-2q7 1 9 7 1 7-5 11l-8 2q-7-2-9-10z',
    shadow: 'm-10 3q8 3 13-1t4-10q3 2 4 5 1 7-5 11l-8 2q-6-2-8-7z',
    light: 'm-7-2l2-2.5 4-1',
    pit: 'm-1 9l1-4 3-2',
  },
  {
    body: 'm-9-2l4-6q5-3 10 0l4 6q0 7-5 10l-7 1q-7-3-6-11z',
    shadow: 'm-8 4q6 1 9-2t4-10l4 6q0 7-5 10l-7 1q-4-2-5-5z',
    light: 'm-5-2l2-3h2',
    pit: 'm8-3l-4 2v2',
  },
] as const;

const PELLET_SPOTS = [
  [27, 27, 0],
  [60, 20, 2],
  [50, 48, 1],
  [82, 45, 0],
  [18, 60, 2],
  [41, 80, 0],
  [71, 74, 1],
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

function lumpyLog({ base, light, ink }: Tones) {
  return tilted([
    solid(
      'M-2 53C-3 45 3 39 10 40 12 31 24 29 30 36 35 28 48 28 53 35 59 30 68 31 72 37 79 31 90 34 91 41 99 40 104 48 101 54 99 61 93 62 89 61 87 69 76 71 70 65 64 73 51 72 47 65 42 70 33 70 29 65 23 72 12 70 10 63 3 64-1 59-2 53z',
      base,
      ink,
      EDGE,
    ),
    fill(
      'M-2 53q6 7 13 3 7 11 18 2 9 8 18 0 12 11 23 0 11 8 18-3 9 2 13-6c2 9-6 14-12 12C87 69 76 71 70 65 64 73 51 72 47 65 42 70 33 70 29 65 23 72 12 70 10 63 3 64-1 59-2 53z' +
        'M13 47q10 2 16-7 1 10-7 11-6 1-9-4zM33 47q13 3 20-8 0 11-9 13-7 1-11-5zM56 46q10 2 16-6 0 10-8 11-5 0-8-5zM75 47q10 2 15-4-1 8-8 8-5 0-7-4z',
      ink,
      SHADOW,
    ),
    stroke(
      'M10 40q0 9 8 11M30 36q-2 12 8 16M53 35q2 10-5 15M72 37q1 10-7 14M91 41q0 7-6 10M10 63q-1-4 1-7M29 65q-4-7-1-13M47 65q-2-6 2-10M70 65q4-7 1-13M89 61l-2-5',
      ink,
      1.9,
    ),
    stroke(
      'M3 49q1-3 3-4M16 39q3-4 7-3M36 39q4-5 10-3M58 38q3-2 7-1M77 40q4-3 8 0M16 57l5-1M34 57h5M54 56q4-2 9 0M77 56h4',
      light,
      2.5,
    ),
  ]);
}

function crackedLog({ base, light, ink }: Tones) {
  return tilted([
    solid(
      'M-2 54C-2 43 8 38 22 36 40 33 62 33 80 35 94 37 102 43 102 52 102 61 94 66 82 65 62 63 40 63 20 67 7 69-2 63-2 54z',
      base,
      ink,
      EDGE,
    ),
    fill(
      'M-2 54C8 65 30 55 52 55S92 62 102 50C103 61 94 66 82 65 62 63 40 63 20 67 7 69-2 63-2 54z',
      ink,
      SHADOW,
    ),
    stroke('M6 48q3-4 9-5M30 41l13-1.5M59 39.5l10 .5M85 42q5 1 8 4', light, 3),
    solid(
      'M20 37l1 6-2 5 3 7-1.5-7 3-5 .5-7z' +
        'M48 34l2 7-3 5 2 8-.5-7.5 4-5-.5-7.5z' +
        'M75 35l-1 6 2 5-2 7 3.5-7-1-5 2.5-6z' +
        'M32 65l3-6-2-5 3-6-1.5 6 3 5-1.5 5z' +
        'M61 63l-.5-5 3-4-1-6 2.5 6-2 4.5 2 4.5z' +
        'M86 65l2-5-1-5 2.5 5-.5 5z',
      ink,
      ink,
      1,
    ),
    stroke('M20 48l-6 3M51 42l5 4M76 46l5 2M34 54l-5-2', ink, 1.4),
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
      'M6 39C4 31 11 28 15 23 20 16 29 14 35 18 39 21 47 19 51 25 56 33 49 40 40 41 33 42 29 47 19 47 12 47 7 45 6 39z' +
        'M58 48C56 42 61 40 63 35 66 28 76 28 81 34 84 39 92 41 94 49 96 58 88 62 80 60 74 58 71 57 66 56 62 55 59 52 58 48z' +
        'M17 78C16 71 23 69 28 67 32 65 34 59 44 59 52 59 55 65 60 67 67 69 72 72 71 79 70 87 59 88 51 86 44 84 40 87 31 87 23 87 18 84 17 78z',
      base,
      ink,
      EDGE,
    ),
    fill(
      'M6 39C16 44 25 39 32 36 40 34 48 35 51 25 56 33 49 40 40 41 33 42 29 47 19 47 12 47 7 45 6 39z' +
        'M58 48C66 52 72 50 79 53 86 55 92 53 93 46 97 58 88 62 80 60 74 58 71 57 66 56 62 55 59 52 58 48z' +
        'M17 78C27 83 37 79 46 78 54 79 65 83 70 74 74 86 59 88 51 86 44 84 40 87 31 87 23 87 18 84 17 78z',
      ink,
      SHADOW,
    ),
    stroke('M14 33q3-2 6-6t8-5M65 43q2-2 3-5t5-2M25 75q6-2 10-6t9-4', light, 3.2),
    stroke('M33 27q3 3 8 2M50 71q3 4 8 4M77 43q2 3 6 4', ink, 1.6, 0.45),
  ];
}

function mush({ base, light, ink }: Tones) {
  const foot =
    'q8 2 4 6-3 2-8 1 3 6-4 6-3 0-6-2 0 8-8 7-3 0-5-4-2 4-6 2l-2-2q-3 8-10 6-3-1-4-4-6 4-10 1l1-4q-6 3-12 0-3-3 2-5';
  const layers = [
    solid(
      `M16 72q-12 1-11-4 1-3 6-3-6-5-1-8l6-1q-4-8 2-10l5 1q-3-8 4-10l4 1q0-8 8-8 4 0 6 4 3-4 7-2 3 2 2 7 5-4 9-1 2 2 1 5 8-4 12 2 2 3 0 6 7-2 8 3 0 2-1 3 8-1 8 4l-4 4${foot}z` +
        'M14 92q-5-2 0-4 1-3 5-2l2 1q4-2 5 1 5 2 0 4-3 1-5 0-3 3-7 0zM78 41q-3-3 1-5 0-4 5-3l1 2q5-1 5 3 4 3 0 5-2 1-4 0-5 3-8-2zM34 93q1-3 4-2 3 2 0 3.5-3 1-4-1.5z',
      base,
      ink,
      EDGE - 0.2,
    ),
    fill(
      `M16 72q7 1 9-3 6 5 12 0 7 6 13-1 8 4 12-2 9 3 12-4 7 1 9-5 8-1 8 4l-4 4${foot}z` +
        'M24 53q7 3 10-1 6 3 11-3 0 9-9 7-8 6-12-3zM47 43q6 2 9-5 3 9-4 9zM55 56q7 1 9-3 6 2 10-2-1 8-8 6-6 5-11-1z',
      ink,
      SHADOW,
    ),
    stroke(
      'M23 47q-1 7 5 8M36 56q7 2 9-4M56 38q1 6-4 8M55 56q4 4 9 1M76 51q-1 4-4 5M17 63q3 3 7 2M39 68q4 3 8 0M63 70q5 1 7-3',
      ink,
      1.6,
      0.8,
    ),
    stroke(
      'M29 43l3-1M36 37q1-3 4-3M48 36h2M61 46q3-2 6-1M38 47h3M46 60q2-2 5-1M28 63h3M18 59h1',
      light,
      2.5,
    ),
  ];
  return moved('translate(0 -8)', layers);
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
