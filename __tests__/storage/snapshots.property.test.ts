import * as fc from 'fast-check';
import { COMPLICATIONS } from '@/constants/scales';
import { commitChanges, revertChanges } from '@/storage/changes';
import { closeDatabase } from '@/storage/database';
import { entriesOf, isDaily } from '@/utils/entries';
import { Refusal } from '@/utils/refusal';
import { setClock } from '../support/device';
import { bowel, complications, mass, note, pain, weight, wellBeing } from '../support/entries';
import { disk } from '../support/sqlite';
import { storedRecords, storedSnapshots } from '../support/stored';

// Four days around the night that London's clocks go back.
const FIRST = Date.parse('2026-10-23T00:00Z');
const london = new Intl.DateTimeFormat('en-CA', { timeZone: 'Europe/London' });
const dateOf = (instant) => london.format(new Date(instant).getTime());

const MAKERS = [
  (at, n) => bowel(at, (n % 7) + 1),
  (at, n) => bowel(at, 6 + (n % 2)),
  (at, n) => pain(at, n % 11),
  (at, n) => note(at, `note ${n}`),
  (at, n) => weight(dateOf(at), 50 + (n % 40)),
  (at, n) => wellBeing(dateOf(at), n % 5),
  (at, n) => mass(dateOf(at), n % 4),
  (at, n) =>
    complications(
      dateOf(at),
      COMPLICATIONS.filter((_, bit) => n & (1 << bit)),
    ),
];
const KINDS = MAKERS.map((make) => make(new Date(FIRST).toISOString(), 0).kind);

/** The index worked out afresh, with none of the app's scoring or day code. */
function freshSnapshots({ bowelMovements, painReadings, notes, dailyAssessments, weightEntries }) {
  const dates = [
    ...[...bowelMovements, ...painReadings, ...notes].map((entry) => dateOf(entry.occurredAt)),
    ...[...dailyAssessments, ...weightEntries].map((entry) => entry.date),
  ];
  return [...new Set(dates)].sort().map((date) => {
    const on = (list) => list.filter((entry) => dateOf(entry.occurredAt) === date);
    const daily = dailyAssessments.find((entry) => entry.date === date);
    const parts = {
      wellBeing: daily?.wellBeing ?? null,
      pain: [0, 1, 1, 1, 2, 2, 2, 3, 3, 3, 3][Math.max(0, ...on(painReadings).map((p) => p.score))],
      liquidStools: on(bowelMovements).filter((movement) => movement.bristolType >= 6).length,
      mass: daily?.abdominalMass ?? null,
      complicationsCount: daily?.complications?.length ?? null,
    };
    const complete = parts.wellBeing !== null && parts.mass !== null;
    const total = complete ? Object.values(parts).reduce((a, b) => a + b) : null;
    const peakPain = on(painReadings).length
      ? Math.max(...on(painReadings).map((p) => p.score))
      : null;
    const signs = {
      severePain: peakPain >= 7,
      tenderMass: parts.mass === 3,
      abscess: daily?.complications?.includes('abscess'),
      newFistula: daily?.complications?.includes('new_fistula'),
      uveitis: daily?.complications?.includes('uveitis'),
    };
    const band = total < 5 ? 'remission' : total < 8 ? 'mild' : total < 17 ? 'moderate' : 'severe';
    return {
      date,
      ...parts,
      total,
      band: total === null ? 'incomplete' : band,
      peakPain,
      movements: on(bowelMovements).length || null,
      pointsMoved: false,
      warningSigns: Object.keys(signs).filter((sign) => signs[sign]),
    };
  });
}

const step = fc.record({
  action: fc.constantFrom('add', 'add', 'add', 'edit', 'move', 'delete', 'undo'),
  maker: fc.nat(MAKERS.length - 1),
  at: fc.nat(4 * 48).map((halfHours) => new Date(FIRST + halfHours * 1_800_000).toISOString()),
  n: fc.nat(255),
});

function changeFor({ action, maker, at, n }, entries) {
  const before = entries[n % entries.length];
  if (action === 'add' || !before) return { before: null, after: MAKERS[maker](at, n) };
  if (action === 'delete') return { before, after: null };
  const when = action === 'move' ? at : (before.occurredAt ?? `${before.date}T12:00:00.000Z`);
  const made = MAKERS[KINDS.indexOf(before.kind)](when, n);
  return { before, after: isDaily(before) ? made : { ...made, id: before.id } };
}

test('after any run of adds, edits, moves, deletes and undos, each snapshot is fresh', async () => {
  setClock('2026-11-01T00:00Z');
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 50 }), async (steps) => {
      await closeDatabase();
      disk.bytes = undefined;
      const undoable = [];
      for (const next of steps) {
        if (next.action === 'undo' && undoable.length > 0) {
          await revertChanges(undoable.splice(next.n % undoable.length, 1)[0]).catch((error) => {
            if (!(error instanceof Refusal)) throw error;
          });
        } else {
          const change = changeFor(next, entriesOf(await storedRecords()));
          undoable.push((await commitChanges([change])).changes);
        }
        expect(await storedSnapshots()).toEqual(freshSnapshots(await storedRecords()));
      }
    }),
    { seed: 1980, numRuns: 30 },
  );
});
