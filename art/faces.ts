import { BLANK, PAIN_EXPRESSIONS, type Expression } from '@/art/expressions';
import { crescent, disc, droplet, oval, step } from '@/art/shapes';
import { fill, picture, solid, stroke } from '@/art/svg';
import { blankTints, faceColours, painTints, type FaceTint } from '@/constants/artColours';
import type { PainScore } from '@/constants/scales';
import type { Scheme } from '@/constants/tokens';

const MIDDLE = 50;
const RADIUS = 47;
const EYE = { apart: 18.5, y: 47 };
const PEN = 4.2;

/** Draws a feature on both sides. `x` turns a distance from the middle line into a place. */
const pair = (draw: (x: (distance: number) => number) => string): string =>
  draw((distance) => MIDDLE - distance) + draw((distance) => MIDDLE + distance);

const CHEEKS = pair((x) => oval(x(31.5), 60, 7.5, 5.5));
const TEARS = [droplet(81.5, 64.5, 5), droplet(18.5, 64.5, 5)];

const CLOSED_EYES = {
  content: pair((x) => step('M', x(10.5), 48) + step('C', x(13), 39, x(24), 39, x(26.5), 48)),
  shut: pair((x) => step('M', x(10), 46.5) + step('Q', x(18), 53, x(27.5), 49)),
  screwed: pair((x) => step('M', x(26), 41.5, x(11), 46.5, x(25), 50.5)),
};

/** Finer than the eyes and tapering to the temple, so that a closed eye is not taken for one. */
function brows([inner, middle, outer]: NonNullable<Expression['brow']>): string {
  // A curve passes halfway between its ends and its control point.
  const pull = 2 * middle - (inner + outer) / 2;
  return pair(
    (x) =>
      step('M', x(11), inner - 1.9) +
      step('Q', x(19.5), pull - 1.7, x(27.5), outer - 0.9) +
      step('Q', x(29), outer + 0.4, x(27), outer + 1) +
      step('Q', x(19), pull + 1.7, x(10.8), inner + 2) +
      step('C', x(8.2), inner + 2.2, x(8.2), inner - 1.4, x(11), inner - 1.9),
  );
}

function lips({ y, width, curve, gap }: Expression['mouth']): string {
  const half = width / 2;
  const fullness = gap ? 0.9 : 0.5;
  const lip = (from: number, depth: number): string => {
    const pull = y + (depth * 4) / 3;
    return step(
      'C',
      MIDDLE + from * fullness,
      pull,
      MIDDLE - from * fullness,
      pull,
      MIDDLE - from,
      y,
    );
  };
  const upper = step('M', MIDDLE - half, y) + lip(-half, curve);
  return gap ? `${upper}${lip(half, curve + gap)}z` : upper;
}

function face(expression: Expression, { skin, edge, ink }: FaceTint): string {
  const { brow, eyes, mouth, tears = 0 } = expression;
  const isOpen = typeof eyes === 'number';
  const pupils = isOpen ? pair((x) => oval(x(EYE.apart), EYE.y, 6, eyes)) : '';
  const glints =
    isOpen && brow ? pair((x) => disc(x(EYE.apart) - 1.7, EYE.y - eyes / 2.6, 2.1)) : '';
  const outline = lips(mouth);
  const [hollow, teeth] = mouth.clenched ? ['', outline] : [mouth.gap ? outline : '', ''];
  return picture(100, 100, [
    solid(disc(MIDDLE, MIDDLE, RADIUS), skin, edge, 2.2),
    fill(crescent(MIDDLE, MIDDLE, RADIUS), edge, 0.2),
    fill(brow && !tears ? CHEEKS : '', faceColours.blush, 0.3),
    fill((brow ? brows(brow) : '') + pupils + hollow, ink),
    fill(glints + teeth, faceColours.white),
    stroke((isOpen ? '' : CLOSED_EYES[eyes]) + outline, ink, PEN),
    solid(TEARS.slice(0, tears).join(''), faceColours.tear, ink, 1.6),
  ]);
}

/** A score of null draws the face for "nothing chosen". */
export function painFace(score: PainScore | null, scheme: Scheme): string {
  return score === null
    ? face(BLANK, blankTints[scheme])
    : face(PAIN_EXPRESSIONS[score], painTints[score]);
}
