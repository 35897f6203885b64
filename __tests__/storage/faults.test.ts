import { sampleDiary } from '@/scripts/sampleDiary';
import { mergeBackup } from '@/storage/backup';
import { commitChange, revertChange } from '../support/changes';
import { closeDatabase, write } from '@/storage/database';
import { MIGRATIONS } from '@/storage/migrations';
import { patchSettings } from '@/storage/settings';
import { alignSnapshots } from '@/storage/snapshots';
import { firstLaunchSettings } from '@/store/settings';
import { setClock, setZone } from '../support/device';
import { add, bowel, complications, mass, note, pain, weight, wellBeing } from '../support/entries';
import { disk } from '../support/sqlite';
import { storedRecords } from '../support/stored';

const DAY = '2026-03-03';
const movement = bowel(`${DAY}T02:00Z`, 7);
const backup = {
  ...sampleDiary({ seed: 3, days: 30, lastDay: DAY }),
  importedSampleIds: ['sample-1'],
  reminders: [{ id: 'r', time: '08:00', weekdays: [1], enabled: true }],
  settings: {},
};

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
      after: { ...movement, occurredAt: '2026-03-01T10:00:00.000Z' },
    }),
  'moved well-being': () =>
    commitChange({ before: wellBeing(DAY, 1), after: wellBeing('2026-03-01', 1) }),
  'a delete': () => commitChange({ before: movement, after: null }),
  'an undo': () => revertChange({ before: null, after: movement }),
  'a setting': () => write((db) => patchSettings(db, firstLaunchSettings(), { weightUnit: 'st' })),
  'a restore': () => write((db) => mergeBackup(db, backup, () => {})),
  'a time-zone rebuild': () => {
    setZone('America/New_York');
    return alignSnapshots('America/New_York');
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
    expect(String(error.cause ?? error)).toContain('disk is full');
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
  await add(movement);
  await closeDatabase();
  const old = Array.from(disk.bytes);
  const steps = MIGRATIONS as string[];
  steps.push('ALTER TABLE notes ADD COLUMN extra TEXT', 'CREATE TABLE later (id TEXT)');
  try {
    await failEachStep(storedRecords, async () => {
      await closeDatabase();
      const file = new globalThis.SQL.Database(disk.bytes.slice());
      const [[version]] = file.exec('PRAGMA user_version')[0].values;
      if (version !== steps.length) expect(Array.from(disk.bytes)).toEqual(old);
      // The next round starts from the old file again.
      disk.bytes = Uint8Array.from(old);
    });
    expect(disk.rows('SELECT count(*) FROM later')).toEqual([[0]]);
    expect((await storedRecords()).bowelMovements).toHaveLength(1);
  } finally {
    steps.length -= 2;
  }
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
