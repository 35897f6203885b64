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

const EDGE = 1.9;

/** A soft jaw and a cut of middling length, so that the face could be anyone's. */
const HEAD = 'M-31 52c-9-2-8 16 1 15C-27 82-12 95 0 95S27 82 30 67c9 1 10-17 1-15C36 4-36 4-31 52z';
const HAIR =
  'M-31 60C-36 56-40 48-40 38-39 22-31 11-19 10-10 2 10 2 22 9 34 15 40 26 40 38 40 48 36 56 31 60 31 50 30 41 25 33 10 34-6 29-15 20-19 28-24 33-27 37-30 44-31 52-31 60z';
const NAPE = 'M-34 60q1 10-3 17 6 4 14 3h46q8 1 14-3-4-7-3-17z';
const SHADOW =
  'M-29 43q9-7 14-16 14 11 36 11C29 64 20 86 0 95 12 95 27 82 30 67c9 1 10-17 1-15V24L-16 18-29 30z';
const HAIR_LIGHT = 'M-10 13C-2 9 12 10 21 16M-23 17q-8 5-10 15M-2 19q8 5 19 6';
const NOSE = 'M3 59q1 4 2.5 7.5Q4 69.5 0 69.5q-3 0-4.5-1.5';

function face(expression: Expression, { skin, hair, ink }: FaceTint, scheme: Scheme): string {
  const eye = eyes(expression);
  const mouth = lips(expression);
  const layers = [
    // The dark outline is lost on a dark card without a faint rim.
    scheme === 'dark' ? stroke(HAIR + NAPE + HEAD, skin, EDGE + 2.4, 0.35) : '',
    solid(NAPE, hair, ink, EDGE),
    solid(HEAD, skin, ink, EDGE),
    fill(SHADOW + mouth.underLip, ink, 0.14),
    expression.rings ? fill(RINGS, ink, 0.22) : '',
    solid(HAIR, hair, ink, EDGE),
    stroke(HAIR_LIGHT, skin, 2.2, 0.5),
    fill(mouth.hollow, ink),
    fill(eye.whites + mouth.teeth, faceColours.white),
    stroke(NOSE + creases(expression) + mouth.bite, ink, 1.5, 0.6),
    fill(eye.irises, ink),
    stroke(brows(expression) + eye.lashes + mouth.line, ink, 2.1),
    solid(sweat(expression), faceColours.sweat, ink, 1.2),
  ];
  const transform = `translate(50) rotate(${expression.lean ?? 0} 0 52)`;
  return picture(100, 100, [element('g', { transform }, layers.join(''))]);
}

export function painFace(score: PainScore | null, scheme: Scheme): string {
  return score === null
    ? face(BLANK, blankTints[scheme], scheme)
    : face(PAIN_EXPRESSIONS[score], painTints[score], scheme);
}

export function wellBeingFace(level: WellBeingLevel, scheme: Scheme): string {
  return face(WELL_BEING_EXPRESSIONS[level], wellBeingTints[level], scheme);
}
