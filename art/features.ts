// A face's moving parts, as path data. The face's middle line is x = 0.
import type { Crease, Expression } from '@/art/expressions';
import { droplet, step } from '@/art/shapes';

const EYE = { x: 15, y: 53, reach: 8, iris: 3.7 };
const BROW_Y = 42;
const MOUTH_Y = 78.5;

const bothSides = (draw: (side: number) => string) => draw(-1) + draw(1);

/** Thick at the nose and tapering to the temple. */
export const brows = ({ brow: [inner, arch, outer] }: Expression) =>
  bothSides(
    (s) =>
      step('M', s * 7, BROW_Y + inner + 0.4) +
      step('Q', s * 16, BROW_Y + arch - 2.6, s * 24, BROW_Y + outer + 1.2) +
      step('Q', s * 16, BROW_Y + arch - 4, s * 7, BROW_Y + inner - 0.3) +
      'z',
  );

const CLOSED_EYES = {
  heavy: 'M-7 54q-8 6-16 1M7 54q8 6 16 1',
  shut: 'M-7 54q-8 2.5-16-1M7 54q8 2.5 16-1',
  screwed: 'M-23 52q8 0 16 2.5-7-.5-13 2.5M23 52q-8 0-16 2.5 7-.5 13 2.5',
};

/** An iris cut to the lids by hand, since clipping is not drawn alike everywhere. */
function iris(x: number, upper: number, lower: number) {
  const r = EYE.iris;
  const top = Math.max(upper + 0.4, -r + 0.1);
  const bottom = Math.min(lower - 0.7, r - 0.1);
  const halfChord = (y: number) => Math.sqrt(r * r - y * y);
  return (
    step('M', x - halfChord(top), EYE.y + top) +
    step('h', 2 * halfChord(top)) +
    step('A', r, r, 0, 0, 1, x + halfChord(bottom), EYE.y + bottom) +
    step('q', -halfChord(bottom), 0.6, -2 * halfChord(bottom), 0) +
    step('A', r, r, 0, 0, 1, x - halfChord(top), EYE.y + top)
  );
}

export function eyes({ lids }: Expression) {
  if (typeof lids === 'string') return { lashes: CLOSED_EYES[lids], whites: '', irises: '' };

  const [upper, lower] = lids;
  const lid = (direction: number, at: number) =>
    step(
      'c',
      direction * 4,
      (at * 4) / 3,
      direction * 12,
      (at * 4) / 3,
      direction * 2 * EYE.reach,
      0,
    );
  const upperLid = (s: number) => step('M', s * EYE.x - EYE.reach, EYE.y) + lid(1, upper);
  return {
    lashes: bothSides(upperLid),
    whites: bothSides((s) => upperLid(s) + lid(-1, lower)),
    irises: bothSides((s) => iris(s * EYE.x, upper, lower)),
  };
}

export function lips({ mouth: { width, corners, gap = 0, teeth } }: Expression) {
  const w = width / 2;
  const cornerY = MOUTH_Y + corners * 0.6;
  const top = MOUTH_Y - corners * 0.4 - gap * 0.4;
  const bottom = top + gap;
  // A grimace is squarer than a smile.
  const fullness = gap && corners > 0 ? 0.95 : 0.5;
  /** A curve to the corner on side `s` whose middle passes through y. */
  const across = (s: number, y: number) => {
    const pull = cornerY + ((y - cornerY) * 4) / 3;
    return step('C', -s * w * fullness, pull, s * w * fullness, pull, s * w, cornerY);
  };
  const upperLip = step('M', -w, cornerY) + across(1, top);
  const line = gap ? `${upperLip}${across(-1, bottom)}z` : upperLip;
  const bite = Math.min(top + 4.4, bottom);
  return {
    line,
    hollow: gap && teeth !== 'all' ? line : '',
    teeth: teeth ? upperLip + across(-1, teeth === 'all' ? bottom : bite) : '',
    bite: teeth === 'all' && gap > 6 ? step('M', -w, cornerY) + across(1, (top + bottom) / 2) : '',
    underLip:
      step('M', -6.5, bottom + (corners > 0 ? 2.6 : 1.2)) +
      step('q', 6.5, corners > 0 ? -3 : 0, 13, 0) +
      'q-6.5 6-13 0',
  };
}

const CREASES: Record<Crease, string> = {
  frown: 'M-2.5 39.5l.3 3.5M2.5 39.5l-.3 3.5',
  furrow: 'M-2.8 37q1.2 4 .3 8M2.8 37q-1.2 4-.3 8',
  folds: 'M-11 67q-6 3-8 9M11 67q6 3 8 9',
  chin: 'M-3 87q3-1 6 0',
  bags: 'M-21 59q5 2 10 0M11 59q5 2 10 0',
};

export const creases = ({ creases: names = [] }: Expression) =>
  names.map((name) => CREASES[name]).join('');

export const RINGS = 'M-7 54c-1 11-16 11-16 0zM7 54c1 11 16 11 16 0z';

const SWEAT = [droplet(29.5, 42, 3.4), droplet(-29.5, 43, 3), droplet(25, 70, 2.8)];

export const sweat = ({ sweat: drops = 0 }: Expression) => SWEAT.slice(0, drops).join('');
