import { element, fill, stroke } from '@/art/svg';
import { palettes } from '@/constants/tokens';
import type { Note } from '@/types/records';
import { dayOf } from '@/utils/days';
import { dotPath, label, tidy } from './drawing';
import type { Plot } from './plot';

const RADIUS = 8;
const MIDDLE = RADIUS + 2;
const SPACING = 2 * RADIUS + 2;
/** Above the plot: the flags, and room for a pole to lean towards its day. */
export const FLAG_ROW = MIDDLE + RADIUS + 9;

/** Moves rising places apart until no two flags touch, and keeps them between the limits. */
function spreadOut(places: number[], least: number, most: number): number[] {
  let previous = least - SPACING;
  const pushedRight = places.map((x) => (previous = Math.max(x, previous + SPACING)));
  return pushedRight.map((x, at) => Math.min(x, most - (places.length - 1 - at) * SPACING));
}

/** A numbered flag for each note, on a dotted pole at its day. None of its text is drawn. */
export function flagLayers(notes: Note[], plot: Plot): string[] {
  if (notes.length === 0) return [];
  const { text: ink, surface } = palettes[plot.scheme];
  const days = notes.map(({ occurredAt }) => plot.xOf(dayOf(occurredAt)));
  const places = spreadOut(days, RADIUS, plot.width - RADIUS);
  const leans = places.map(
    (x, at) => `M${tidy(x)} ${MIDDLE + RADIUS}L${tidy(days[at])} ${plot.top}`,
  );
  const poles = [...new Set(days)].map((x) => `M${tidy(x)} ${plot.top}V${plot.bottom}`);
  return [
    element('path', {
      d: poles.join(''),
      stroke: ink,
      'stroke-width': 0.8,
      'stroke-dasharray': '2 3',
    }),
    stroke(leans.join(''), ink, 0.8),
    fill(places.map((x) => dotPath(x, MIDDLE, RADIUS)).join(''), ink),
    ...places.map((x, at) => label(at + 1, [x, MIDDLE], surface)),
  ];
}
