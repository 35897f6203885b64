import { readFileSync } from 'node:fs';
import { sampleDiary } from '@/scripts/sampleDiary';
import { closeDatabase, write } from '@/storage/database';
import { patchSettings } from '@/storage/settings';
import { regroupDays } from '@/storage/snapshots';
import { firstLaunchSettings } from '@/store/settings';
import { fileOf, restore } from '../support/backups';
import { commitChange, revertChange } from '../support/changes';
import { setClock, setZone } from '../support/device';
import { add, bowel, complications, mass, note, pain, weight, wellBeing } from '../support/entries';
import { disk } from '../support/sqlite';
import { storedRecords } from '../support/stored';

const DAY = '2026-03-03';
const movement = bowel(`${DAY}T02:00Z`, 7);
const backup = fileOf({
  ...sampleDiary({ seed: 3, days: 30, lastDay: DAY }),
  importedSampleIds: ['sample-1'],
  reminders: [
    { id: 'r', time: '08:00', weekdays: [1], enabled: true, updatedAt: `${DAY}T08:00:00Z` },
  ],
  deletions: [{ key: `bowel-${movement.id}`, deletedAt: `${DAY}T15:00:00Z` }],
});

const WRITES = {
  'a movement': () => add(bowel(`${DAY}T10:00Z`, 6)),
  'a pain reading': () => add(pain(`${DAY}T10:00Z`, 8, ['RLQ'])),
  'well-being': () => add(wellBeing(DAY, 4)),
  mass: () => add(mass(DAY, 3)),
  complications: () => add(complications(DAY, ['abscess'])),
  'a weight': () => add(weight('2026-03-01', 70)),
  'a note': () => add(note(`${DAY}T10:00Z`, 'Tired')),
  'a moved entry': () =>
    commitChange({
      before: movement,
      after: { ...bowel('2026-03-01T10:00Z', 7), id: movement.id },
    }),
  'moved well-being': () =>
    commitChange({ before: wellBeing(DAY, 1), after: wellBeing('2026-03-01', 1) }),
  'a delete': () => commitChange({ before: movement, after: null }),
  'an undo': () => revertChange({ before: null, after: movement }),
  'a setting': () => write((db) => patchSettings(db, firstLaunchSettings(), { weightUnit: 'st' })),
  'a restore': () => restore(backup),
  'a time-zone rebuild': () => {
    setZone('America/New_York');
    return regroupDays('America/New_York', () => {});
  },
};

const everything = () =>
  disk
    .rows(`SELECT name FROM sqlite_schema WHERE type = 'table'`)
    .map(([table]) => [table, disk.rows(`SELECT * FROM ${table}`)]);

/** Fails the first statement, then the second, and so on, until `job` gets through. */
async function failEachStep(job, afterFailure) {
  for (let step = 1; ; step++) {
    let seen = 0;
    disk.onStatement = () => {
      if (++seen === step) throw new Error('database or disk is full');
    };
    const error = await job().then(
      () => null,
      (thrown) => thrown,
    );
    disk.onStatement = null;
    if (!error) return expect(seen).toBe(step - 1);
    expect(String(error)).toContain('disk is full');
    await afterFailure();
  }
}

beforeEach(() => setClock(`${DAY}T14:00:00Z`));

test.each(Object.keys(WRITES))('a failure at any step of %s changes nothing', async (name) => {
  await add(movement, wellBeing(DAY, 1), mass(DAY, 0));
  const before = everything();
  await failEachStep(WRITES[name], () => expect(everything()).toEqual(before));
  expect(everything()).not.toEqual(before);
});

test('a failure at any step of a migration leaves the old database', async () => {
  const old = readFileSync(`${__dirname}/../fixtures/diary-v1.db`);
  disk.bytes = new Uint8Array(old);
  let failures = 0;
  for (let step = 1; ; step++) {
    let seen = 0;
    // From this step on, as on a disk that stays full.
    disk.onStatement = (sql) => {
      if (sql !== 'ROLLBACK' && !sql.includes('json_group_array') && ++seen >= step) {
        throw new Error('database or disk is full');
      }
    };
    const opened = await storedRecords().then(Boolean, () => false);
    if (opened) break;
    failures += 1;
    // The first 100 bytes are the header, whose counters a copy resets. Byte 63 is the version.
    expect([disk.bytes[63], old.subarray(100).equals(disk.bytes.subarray(100))]).toEqual([1, true]);
  }
  expect(failures).toBeGreaterThan(10);
  expect((await storedRecords()).bowelMovements).toHaveLength(4);
});

test.each([
  ['movements', () => bowel(`${DAY}T10:00Z`, 6)],
  ['pain readings', () => pain(`${DAY}T10:00Z`, 8)],
  ['notes', () => note(`${DAY}T10:00Z`, 'x'.repeat(900))],
  ['weights', () => weight(DAY, 70)],
  ['assessments', (n) => wellBeing(`${1000 + n}-01-01`, 2)],
])('when %s really fill the disk, the last save is refused whole', async (_, make) => {
  await add(movement);
  disk.fill();
  let before, refused, error;
  for (let n = 0; n < 500 && !error; n++) {
    [before, refused] = [everything(), make(n)];
    await add(refused).catch((thrown) => (error = thrown));
  }
  expect(String(error)).toContain('database or disk is full');
  expect(everything()).toEqual(before);

  disk.open.exec('PRAGMA max_page_count = 1000000');
  await add(refused);
  expect(everything()).not.toEqual(before);
});

test('a restore that really fills the disk changes nothing', async () => {
  await add(movement);
  disk.fill();
  const before = everything();
  await expect(WRITES['a restore']()).rejects.toThrow('database or disk is full');
  expect(everything()).toEqual(before);
});

test('the text of a deleted note is gone from the file', async () => {
  const secret = note(`${DAY}T10:00Z`, 'a very private remark');
  const fileHoldsIt = async () => {
    await closeDatabase();
    return Buffer.from(disk.bytes).includes(secret.text);
  };
  await add(secret);
  expect(await fileHoldsIt()).toBe(true);
  await commitChange({ before: secret, after: null });
  expect(await fileHoldsIt()).toBe(false);
});
