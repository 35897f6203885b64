import type { HbiBand } from '@/constants/scales';
import { bandColours } from '@/constants/tokens';

/** The ring closes here, a little into the severe band. The number inside it has no cap. */
const FULL_RING_POINTS = 20;
const RADIUS = 44;
const LENGTH = 2 * Math.PI * RADIUS;

export function scoreRing(points: number, band: HbiBand): string {
  const arc = (Math.min(points / FULL_RING_POINTS, 1) * LENGTH).toFixed(1);
  const circle = `cx="50" cy="50" r="${RADIUS}" fill="none" stroke="${bandColours[band].fill}" stroke-width="11"`;
  const filled =
    points === 0
      ? ''
      : `<circle ${circle} stroke-linecap="round" stroke-dasharray="${arc} ${LENGTH.toFixed(1)}" transform="rotate(-90 50 50)"/>`;
  // A score of 0 has no arc, so the track carries the band's colour.
  const trackOpacity = points === 0 && band !== 'incomplete' ? 1 : 0.3;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><circle ${circle} opacity="${trackOpacity}"/>${filled}</svg>`;
}
