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

/** A soft jaw and a short wavy cut, so that the face could be anyone's. */
const HEAD = 'M-32 54c-9-2-7 15 2 14C-26 84-12 95 0 95S26 84 30 68c9 1 11-16 2-14C36 4-36 4-32 54z';
const HAIR =
  'M-32 59C-41 57-44 48-40 41-44 32-39 22-32 20-31 11-21 6-14 8-7 2 6 2 12 6 21 4 31 10 32 18 41 22 44 33 40 41 44 48 41 57 32 59 29 52 31 44 27 39 22 37 20 33 20 29 13 33 5 32 1 28-5 30-12 28-15 23-17 31-22 36-28 38-31 44-29 52-32 59z';
const SHADOW =
  'M-28 43q10-3 14-14 7 6 15 4 7 5 17 1 2 6 6 8C28 66 20 86 0 95 12 95 26 84 30 68c9 1 11-16 2-14V20h-60z';
const HAIR_LIGHT = 'M-8 12q8-5 17 0M-26 21q2-7 9-7M-35 38q-2-8 3-12M14 13q8-1 12 6';
const NOSE = 'M3 59q1 4 2.5 7.5Q4 69.5 0 69.5q-3 0-4.5-1.5';

function face(expression: Expression, { skin, hair, ink }: FaceTint, scheme: Scheme): string {
  const eye = eyes(expression);
  const mouth = lips(expression);
  const layers = [
    // The dark outline is lost on a dark card without a faint rim.
    scheme === 'dark' ? stroke(HAIR + HEAD, skin, EDGE + 2.4, 0.35) : '',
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
