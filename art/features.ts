// A face's moving parts, as path data. The face's middle line is x = 0.
import type { Crease, Expression } from '@/art/expressions';
import { droplet, step } from '@/art/shapes';

const EYE = { x: 14, y: 50, reach: 7, iris: 3.5 };
const BROW_Y = 40.5;
const MOUTH_Y = 74;

const bothSides = (draw: (side: number) => string) => draw(-1) + draw(1);

/** Thick at the nose and tapering to the temple. */
export const brows = ({ brow: [inner, arch, outer] }: Expression) =>
  bothSides(
    (s) =>
      step('M', s * 6, BROW_Y + inner + 1) +
      step('Q', s * 16, BROW_Y + arch - 2, s * 23.5, BROW_Y + outer + 1.5) +
      step('Q', s * 16, BROW_Y + arch - 5, s * 6, BROW_Y + inner - 1) +
      'z',
  );

const innerCorner = (s: number) => step('M', s * (EYE.x - EYE.reach + 0.5), EYE.y + 0.5);
const upperLid = (s: number, at: number) =>
  innerCorner(s) + step('Q', s * EYE.x, EYE.y + 2 * at, s * (EYE.x + EYE.reach), EYE.y + 0.5);

export function eyes({ lids: [upper, lower] }: Expression) {
  const lashes = bothSides((s) => upperLid(s, upper));
  if (upper >= lower) return { lashes, whites: '', irises: '' };

  // The iris is cut to the lids by hand, since clipping is not drawn alike everywhere.
  const r = EYE.iris;
  const top = Math.max(upper + 0.5, -r);
  const bottom = Math.min(lower + 0.2, r);
  const halfChord = (y: number) => Math.sqrt(r * r - y * y);
  const iris = (x: number) =>
    step('M', x - halfChord(top), EYE.y + top) +
    step('h', 2 * halfChord(top)) +
    step('A', r, r, 0, 0, 1, x + halfChord(bottom), EYE.y + bottom) +
    step('h', -2 * halfChord(bottom)) +
    step('A', r, r, 0, 0, 1, x - halfChord(top), EYE.y + top);
  const white = (s: number) =>
    upperLid(s, upper) +
    step('Q', s * EYE.x, EYE.y + 2 * lower, s * (EYE.x - EYE.reach + 0.5), EYE.y + 0.5);
  return { lashes, whites: bothSides(white), irises: bothSides((s) => iris(s * EYE.x)) };
}

export function lips({ mouth: { width, corners, gap = 0, teeth } }: Expression) {
  const w = width / 2;
  const cornerY = MOUTH_Y + corners * 0.6;
  const top = MOUTH_Y - corners * 0.4 - gap * 0.4;
  const bottom = top + gap;
  const fullness = gap && corners > 0 ? 0.95 : 0.5;
  // A curve to the other corner whose middle passes through y.
  const across = (s: number, y: number) => {
    const pull = cornerY + ((y - cornerY) * 4) / 3;
    return step('C', -s * w * fullness, pull, s * w * fullness, pull, s * w, cornerY);
  };
  const line = step('M', -w, cornerY) + across(1, top) + (gap ? across(-1, bottom) + 'z' : '');
  const underLip =
    step('M', -4.5, bottom + 4) + step('q', 4.5, corners > 0 ? -1 : 1, 9, 0) + 'q-4.5 4-9 0';
  const upperTeeth = () =>
    step('M', -w * 0.72, (top + cornerY) / 2 - 0.5) +
    step('Q', 0, 1.5 * top - cornerY / 2, w * 0.72, (top + cornerY) / 2 - 0.5) +
    step('Q', 0, 1.5 * top - cornerY / 2 + 7, -w * 0.72, (top + cornerY) / 2 - 0.5);
  return {
    line,
    hollow: gap && teeth !== 'clenched' ? line : '',
    teeth: teeth === 'clenched' ? line : teeth ? upperTeeth() : '',
    bite: teeth === 'clenched' ? step('M', -w, cornerY) + across(1, (top + bottom) / 2) : '',
    underLip,
  };
}

const CREASES: Record<Crease, string> = {
  furrow: 'M-2.5 35q1 4 0 8M2.5 35q-1 4 0 8',
  forehead: 'M-10 31q10-4 20 0',
  squint: 'M-22 51l-3 2.5M22 51l3 2.5M-23 49h-3M23 49h3',
  folds: 'M-9 62q-6 3-8 10M9 62q6 3 8 10',
  smile: 'M-12 66q-3 2-3.5 5M12 66q3 2 3.5 5',
  chin: 'M-4 83q4-2 8 0',
  bags: 'M-9 55q5 3 11 1M9 55q-5 3-11 1',
  hollows: 'M-22 63q4 4 4 10M22 63q-4 4-4 10',
};

export const creases = ({ creases: names = [] }: Expression) =>
  names.map((name) => CREASES[name]).join('');

export const RINGS = 'M-7 51c-2 10-14 10-15 0zM7 51c2 10 14 10 15 0z';

const SWEAT = [droplet(25, 36, 3.4), droplet(-25, 63, 2.8), droplet(-18, 32, 2.4)];

export const sweat = ({ sweat: drops = 0 }: Expression) => SWEAT.slice(0, drops).join('');
