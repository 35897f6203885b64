import { add, bowel, complications, mass, note, pain, weight, wellBeing } from './entries';

export const SMALL_RANGE = { start: '2026-02-27', end: '2026-03-05' };

/**
 * Seven days, small enough to work out on paper.
 *
 * | Day    | Well-being | Pain     | Stools  | Mass | Complications  | HBI                |
 * | 27 Feb | 2          | 5, 2 → 2 | 7, 6, 4 | 1    | joint, abscess | 2+2+2+1+2 = 9      |
 * | 28 Feb | nothing logged                                                             |
 * | 1 Mar  | 0          | none     | none    | 0    |                | 0, may be too low  |
 * | 2 Mar  | 1          | 8 → 3    | 7       |      | joint          | incomplete         |
 * | 3 Mar  | 1          | 0 → 0    | 3, 6    | 0    |                | 1+0+1+0+0 = 2      |
 * | 4 Mar  | a weight and a note alone                             | incomplete         |
 * | 5 Mar  | 3          | none     | 7       | 2    |                | 3+0+1+2+0 = 6      |
 */
export function addSmallDiary() {
  return add(
    ...[bowel('2026-02-26T23:59Z', 7, { blood: true }), pain('2026-02-26T12:00Z', 10, ['LUQ'])],
    ...[wellBeing('2026-02-27', 2), mass('2026-02-27', 1)],
    complications('2026-02-27', ['arthralgia', 'abscess']),
    bowel('2026-02-27T00:00Z', 7, { blood: true, urgent: true }),
    bowel('2026-02-27T09:00Z', 6, { blood: true }),
    bowel('2026-02-27T23:59Z', 4),
    pain('2026-02-27T10:00Z', 5, ['umbilical', 'RLQ']),
    pain('2026-02-27T18:00Z', 2, ['RLQ']),
    weight('2026-02-27', 71, '2026-02-27T07:00:00.000Z'),
    weight('2026-02-27', 70.4, '2026-02-27T21:00:00.000Z'),
    note('2026-02-27T20:00Z', 'Rang the nurse'),
    ...[wellBeing('2026-03-01', 0), mass('2026-03-01', 0)],
    ...[wellBeing('2026-03-02', 1), complications('2026-03-02', ['arthralgia'])],
    ...[bowel('2026-03-02T08:00Z', 7, { urgent: true }), pain('2026-03-02T08:30Z', 8, ['RLQ'])],
    ...[wellBeing('2026-03-03', 1), mass('2026-03-03', 0), pain('2026-03-03T08:00Z', 0)],
    ...[bowel('2026-03-03T07:00Z', 3), bowel('2026-03-03T12:00Z', 6)],
    ...[weight('2026-03-04', 69.1), note('2026-03-04T09:00Z', 'Slept <b>well</b>')],
    ...[wellBeing('2026-03-05', 3), mass('2026-03-05', 2), bowel('2026-03-05T07:00Z', 7)],
  );
}
