/** The ring closes here, a little into the severe band. The number inside it has no cap. */
const FULL_RING_POINTS = 20;
const RADIUS = 45;
const LENGTH = 2 * Math.PI * RADIUS;

/** A score of 0 is a dot at the top, and no score is the bare track. */
export function scoreRing(points: number | null, colour: string, track: string): string {
  const arc = Math.max(0.1, Math.min((points ?? 0) / FULL_RING_POINTS, 1) * LENGTH).toFixed(1);
  const circle = `circle cx="50" cy="50" r="${RADIUS}" fill="none" stroke-width="10"`;
  const filled =
    points === null
      ? ''
      : `<${circle} stroke="${colour}" stroke-linecap="round" stroke-dasharray="${arc} ${LENGTH.toFixed(1)}" transform="rotate(-90 50 50)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><${circle} stroke="${track}"/>${filled}</svg>`;
}
