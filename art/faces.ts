import {
  BLANK,
  PAIN_EXPRESSIONS,
  WELL_BEING_EXPRESSIONS,
  type Expression,
} from '@/art/expressions';
import { brows, creases, eyes, lips, RINGS, sweat } from '@/art/features';
import { element, fill, picture, solid, stroke } from '@/art/svg';
import {
  blankTints,
  faceColours,
  painTints,
  wellBeingTints,
  type FaceTint,
} from '@/constants/artColours';
import type { PainScore, WellBeingLevel } from '@/constants/scales';
import type { Scheme } from '@/constants/tokens';

const EDGE = 1.8;

const SHOULDERS = 'M-36 98q3-9 21-12h30q18 3 21 12z';
const NECK = 'M-14 76v11q14 16 28 0V76z';
const HEAD = 'M-29 47c-8-5-7 14 1 15C-25 78-11 89 0 89S25 78 28 62c8-1 9-20 1-15C34 4-34 4-29 47z';
const SHADOW = 'M24 30C28 62 20 82-2 89l-11-3q13 13 27 0v-2Q25 76 28 62c8-1 9-20 1-15z';
const HAIR =
  'M-29 51C-39 34-35 14-20 10-12 0 12 0 23 9 37 16 37 36 29 51 28 42 27 35 23 29 10 31-6 27-14 20-24 26-28 36-29 51z';
const HAIR_LIGHT = 'M-11 12C-2 7 10 8 18 14M-21 17q-5 4-7 11';
const NOSE = 'M2.5 51q.5 6 3 11-1 3-5.5 3-3 0-4.5-1.5';

function face(expression: Expression, { skin, hair, ink }: FaceTint): string {
  const eye = eyes(expression);
  const mouth = lips(expression);
  const { rings, lean = 0 } = expression;
  const head = [
    solid(HEAD, skin, ink, EDGE),
    fill(SHADOW + mouth.underLip, hair, 0.3),
    rings ? fill(RINGS, hair, rings / 2) : '',
    solid(HAIR, hair, ink, EDGE),
    stroke(HAIR_LIGHT, skin, 2.2, 0.5),
    fill(mouth.hollow, ink),
    fill(eye.whites + mouth.teeth, faceColours.white),
    stroke(NOSE + creases(expression) + mouth.bite, ink, 1.4, 0.65),
    solid(brows(expression) + eye.irises, ink, ink, 0.8),
    stroke(eye.lashes + mouth.line, ink, 2.2),
    solid(sweat(expression), faceColours.sweat, ink, 1.2),
  ];
  return picture(100, 100, [
    element(
      'g',
      { transform: 'translate(50)' },
      solid(SHOULDERS, hair, ink, EDGE) +
        solid(NECK, skin, ink, EDGE) +
        element('g', { transform: `rotate(${lean} 0 72)` }, head.join('')),
    ),
  ]);
}

export function painFace(score: PainScore | null, scheme: Scheme): string {
  return score === null
    ? face(BLANK, blankTints[scheme])
    : face(PAIN_EXPRESSIONS[score], painTints[score]);
}

export function wellBeingFace(level: WellBeingLevel, _scheme: Scheme): string {
  return face(WELL_BEING_EXPRESSIONS[level], wellBeingTints[level]);
}
