import * as fc from 'fast-check';
import { KG_PER_LB } from '@/utils/weight';
import { commitChange, revertChange } from '../support/changes';
import { commitChanges, revertChanges } from '@/storage/changes';
import { closeDatabase, read, write } from '@/storage/database';
import { putRecords, readDay, readLastRegions } from '@/storage/records';
import { entriesOf, keyOf, recordsOf } from '@/utils/entries';
import { ENTRY_KINDS } from '@/constants/kinds';
import { setClock } from '../support/device';
import {
  add,
  bowel,
  complications,
  mass,
  noMovement,
  note,
  pain,
  signs,
  weight,
  wellBeing,
} from '../support/entries';
import { disk } from '../support/sqlite';
import { storedRecords, storedSnapshots, storedTotals } from '../support/stored';

const DAY = '2026-03-03';
const BEFORE = '2026-03-02';
const quiet = (day) => [wellBeing(day, 0), mass(day, 0)];
const remove = (before) => commitChange({ before, after: null });

beforeEach(() => setClock(`${DAY}T14:00:00Z`));

test('moving an entry rescores both days', async () => {
  const movement = bowel(`${DAY}T09:00Z`, 7);
  await add(...quiet(DAY), ...quiet(BEFORE), movement);
  expect(await storedTotals()).toEqual({ [BEFORE]: 0, [DAY]: 1 });
  await commitChange({
    before: movement,
    after: { ...movement, occurredAt: `${BEFORE}T09:00:00.000Z` },
  });
  expect(await storedTotals()).toEqual({ [BEFORE]: 1, [DAY]: 0 });
});

test('moving well-being leaves the old day incomplete', async () => {
  await add(wellBeing(DAY, 2), mass(DAY, 1), mass(BEFORE, 0));
  await commitChange({ before: wellBeing(DAY, 2), after: wellBeing(BEFORE, 2) });
  expect(await storedTotals()).toEqual({ [BEFORE]: 2, [DAY]: null });
});

test('deleting well-being keeps mass and complications', async () => {
  await add(wellBeing(DAY, 2), mass(DAY, 0), complications(DAY, ['abscess']));
  await remove(wellBeing(DAY, 2));
  expect((await storedRecords()).dailyAssessments).toMatchObject([
    { wellBeing: null, abdominalMass: 0, complications: ['abscess'] },
  ]);
});

test('a day with any entry has a snapshot, and loses it with the last one', async () => {
  const entry = weight(DAY, 70);
  await add(entry, mass(DAY, 0));
  await remove(mass(DAY, 0));
  expect(await storedSnapshots()).toMatchObject([{ date: DAY, band: 'incomplete' }]);
  await remove(entry);
  expect(await storedSnapshots()).toEqual([]);
});

test('each of two deletes can be undone, with the same id', async () => {
  const [first, second] = [note(`${DAY}T08:00Z`, 'one'), note(`${DAY}T09:00Z`, 'two')];
  await add(first, second);
  await remove(first);
  await remove(second);
  await revertChange({ before: first, after: null });
  await revertChange({ before: second, after: null });
  expect((await storedRecords()).notes).toMatchObject([
    { id: first.id, text: 'one', createdAt: first.createdAt },
    { id: second.id, text: 'two', createdAt: second.createdAt },
  ]);
  expect(disk.rows('SELECT * FROM deletions')).toEqual([]);
});

test('undo never overwrites a newer value', async () => {
  await add(wellBeing(DAY, 1), mass(DAY, 0));
  await remove(wellBeing(DAY, 1));
  await add(wellBeing(DAY, 3));
  for (const stale of [
    { before: wellBeing(DAY, 1), after: null },
    { before: null, after: wellBeing(DAY, 1) },
  ]) {
    await expect(revertChange(stale)).rejects.toThrow('today.undoRefused');
  }
  expect(await storedTotals()).toEqual({ [DAY]: 3 });
});

test.each([
  [`${DAY}T14:00:00Z`, bowel(`${DAY}T14:05:00.001Z`, 4), 'entry.when.futureTime'],
  [`${DAY}T23:58:00Z`, bowel('2026-03-04T00:01Z', 4), 'entry.when.futureDay'],
  [`${DAY}T23:58:00Z`, wellBeing('2026-03-04', 0), 'entry.when.futureDay'],
  [`${DAY}T14:00:00Z`, weight('2026-03-04', 70), 'entry.when.futureDay'],
  [`${DAY}T14:00:00Z`, note(`${DAY}T09:00Z`, ''), 'entry.note.empty'],
  [`${DAY}T14:00:00Z`, note(`${DAY}T09:00Z`, 'a'.repeat(2001)), 'entry.note.tooLong'],
])('refusal %#: nothing is saved', async (now, entry, reason) => {
  setClock(now);
  await expect(add(entry)).rejects.toThrow(reason);
  expect(await storedSnapshots()).toEqual([]);
});

test('exactly five minutes ahead is accepted, and so is any past', async () => {
  await add(bowel(`${DAY}T14:05:00Z`, 4), bowel('1961-07-01T12:00Z', 4));
  expect(Object.keys(await storedTotals())).toEqual(['1961-07-01', DAY]);
});

test.each(['🙂'.repeat(2000), `'); DROP TABLE notes; --\n"<b>"`])(
  'note %# is stored as written',
  async (text) => {
    await add(note(`${DAY}T09:00Z`, text));
    await closeDatabase();
    expect((await storedRecords()).notes[0].text).toBe(text);
  },
);

test('all weights of a day are kept, unrounded and in the order recorded', async () => {
  const kg = 154.3 * 0.45359237;
  await add(weight(DAY, kg, `${DAY}T12:00:00.000Z`), weight(DAY, 70, `${DAY}T07:00:00.000Z`));
  expect((await storedRecords()).weightEntries.map((entry) => entry.kg)).toEqual([70, kg]);
});

test('the regions on offer are those of the latest reading, up to now, that has any', async () => {
  expect(await read((db) => readLastRegions(db, new Date().toISOString()))).toEqual([]);
  await add(
    pain(`${DAY}T09:00Z`, 4, ['umbilical', 'RLQ']),
    pain(`${DAY}T08:00Z`, 4, ['LUQ']),
    pain(`${DAY}T10:00Z`, 0),
    pain(`${DAY}T13:00Z`, 4, ['LLQ']),
  );
  setClock(`${DAY}T12:00:00Z`);
  expect(await read((db) => readLastRegions(db, new Date().toISOString()))).toEqual([
    'umbilical',
    'RLQ',
  ]);
});

test.each([
  bowel(`${DAY}T09:00Z`, 8),
  pain(`${DAY}T09:00Z`, 11),
  wellBeing(DAY, 5),
  mass(DAY, 4),
  weight(DAY, 19),
])('a save and the database itself both refuse an impossible $kind', async (entry) => {
  await expect(add(entry)).rejects.toThrow('backup.unstorable');
  await expect(write((db) => putRecords(db, recordsOf([entry])))).rejects.toThrow(
    'CHECK constraint failed',
  );
});

test('writes that overlap all land', async () => {
  await Promise.all(
    [...quiet(DAY), ...[6, 7, 7].map((type) => bowel(`${DAY}T09:00Z`, type))].map((entry) =>
      add(entry),
    ),
  );
  expect(await storedTotals()).toEqual({ [DAY]: 3 });
});

test('every field of every kind comes back as it was saved', async () => {
  const at = `${DAY}T09:00Z`;
  const entries = [
    bowel(at, 6, { blood: true }),
    pain(at, 4, ['RLQ']),
    noMovement(DAY),
    wellBeing(DAY, 0),
    mass(DAY, 3),
    complications(DAY, []),
    signs(DAY, ['fever', 'blockage']),
    weight(DAY, 70.25),
    note(at, 'Soup', true),
  ];
  expect(entries.map(({ kind }) => kind)).toEqual(ENTRY_KINDS);
  await add(...entries);
  const stored = entriesOf((await read((db) => readDay(db, DAY))).records);
  for (const entry of entries) {
    expect(stored.find((other) => keyOf(other) === keyOf(entry))).toEqual({
      ...entry,
      updatedAt: `${DAY}T14:00:00.000Z`,
    });
  }
});

test('a weight comes back to its last digit', async () => {
  const kgs = fc.sample(fc.double({ min: 20, max: 300, noNaN: true }), { seed: 7, numRuns: 300 });
  const pounds = Array.from({ length: 600 }, (_, at) => (45 + at + (at % 10) / 10) * KG_PER_LB);
  const entries = [...kgs, ...pounds].map((kg) => weight(DAY, kg));
  await write((db) => putRecords(db, recordsOf(entries)));
  const stored = (await storedRecords()).weightEntries.map(({ kg }) => kg);
  expect(stored.sort()).toEqual([...kgs, ...pounds].sort());
});

test('several entries are one change: all or none, with one undo', async () => {
  const nine = Array.from({ length: 9 }, () => ({
    before: null,
    after: bowel(`${DAY}T09:00Z`, 7),
  }));
  await expect(commitChanges([...nine, { before: null, after: mass(DAY, 4) }])).rejects.toThrow();
  expect(await storedSnapshots()).toEqual([]);
  const { changes } = await commitChanges(nine);
  expect(await storedSnapshots()).toMatchObject([{ liquidStools: 9 }]);
  await revertChanges(changes);
  expect(await storedSnapshots()).toEqual([]);
});

test('undoing a move onto an answered day gives both days their answers back', async () => {
  await add(wellBeing(DAY, 3), mass(DAY, 0), wellBeing(BEFORE, 1), mass(BEFORE, 0));
  const { changes } = await commitChange({
    before: wellBeing(DAY, 3),
    after: wellBeing(BEFORE, 3),
  });
  expect(await storedTotals()).toEqual({ [BEFORE]: 3, [DAY]: null });
  await revertChanges(changes);
  expect(await storedTotals()).toEqual({ [BEFORE]: 1, [DAY]: 3 });
});

test('each action is stamped later than the last, even when the clock goes back', async () => {
  const stampNow = async () => (await storedRecords()).dailyAssessments[0].wellBeingAt;
  await add(wellBeing(BEFORE, 1));
  setClock(`${DAY}T01:00:00Z`);
  await add(wellBeing(BEFORE, 2));
  expect(await stampNow()).toBe(`${DAY}T14:00:00.001Z`);
  await remove(wellBeing(BEFORE, 2));
  expect(disk.rows('SELECT * FROM deletions')).toEqual([
    [`well-being-${BEFORE}`, `${DAY}T14:00:00.002Z`],
  ]);
  await add(wellBeing(BEFORE, 3));
  expect(await stampNow()).toBe(`${DAY}T14:00:00.003Z`);
});
