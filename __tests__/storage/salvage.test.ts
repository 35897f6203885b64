import * as fc from 'fast-check';
import { sampleDiary } from '@/scripts/sampleDiary';
import { backupFileOf } from '@/storage/backup/make';
import { checkIntegrity, closeDatabase, read } from '@/storage/database';
import { parseBackup } from '@/storage/backup/parse';
import { salvageDiary } from '@/storage/backup/salvage';
import { RECORD_LISTS } from '@/constants/kinds';
import { countRecords } from '@/utils/records';
import { causeOf } from '@/utils/refusal';
import { backUp, fileOf, restore } from '../support/backups';
import { asFormat1, format1Database } from '../support/format1';
import { disk } from '../support/sqlite';
import { storedRecords } from '../support/stored';

const YEAR = sampleDiary({ seed: 5, days: 365, lastDay: '2026-03-03' });

async function bytesOfYear() {
  await restore(fileOf(YEAR));
  await closeDatabase();
  return disk.bytes;
}

/** Salvages, and checks that the backup restores and is honest about what it lacks. */
async function salvage(bytes, whole = YEAR) {
  disk.bytes = bytes.slice();
  const { lists, settings, losses } = await salvageDiary();
  expect(Buffer.from(disk.bytes).equals(bytes)).toBe(true);
  const backup = parseBackup(backupFileOf(lists, settings).text);
  let missing = 0;
  for (const list of RECORD_LISTS) {
    const key = (record) => record.id ?? record.date;
    const saved = new Set(backup[list].map(key));
    const lost = whole[list].filter((record) => !saved.has(key(record)));
    const loss = losses.find((named) => named.list === list);
    if (lost.length > 0) expect(loss).toBeDefined();
    if (loss?.extent) expect(loss.extent.count).toBe(lost.length);
    missing += lost.length;
  }
  return { backup, losses, missing };
}

test('8 KB overwritten is noticed, and costs only the entries that lay there', async () => {
  const whole = await bytesOfYear();
  const results = [];
  // The first tenth holds the tables' definitions, without which nothing can be read.
  for (let tenth = 2; tenth < 10; tenth++) {
    const start = Math.floor((whole.length * tenth) / 10);
    const bytes = whole.slice().fill(tenth % 2 ? 0xa5 : 0, start, start + 8192);
    disk.bytes = bytes.slice();
    expect(await backUp().catch(causeOf)).toBe('damaged');
    await closeDatabase();
    results.push(await salvage(bytes));
  }
  expect(Math.max(...results.map(({ missing }) => missing))).toBeLessThan(130);
  expect(results.some(({ losses }) => losses.some(({ extent }) => extent))).toBe(true);
});

test('a file cut in half will not open, and gives up what lay in its first half', async () => {
  const whole = await bytesOfYear();
  const half = whole.slice(0, whole.length / 2);
  disk.bytes = half.slice();
  expect(await storedRecords().catch(causeOf)).toBe('damaged');
  const { missing } = await salvage(half);
  expect(missing).toBeLessThan(countRecords(YEAR) * 0.7);
});

test('a format 1 file that will not migrate is read as it is', async () => {
  const bytes = await format1Database(asFormat1(YEAR));
  const { backup, losses } = await salvage(bytes);
  expect(losses).toEqual([]);
  const { exportedAt, settings, ...expected } = parseBackup(fileOf(asFormat1(YEAR), 1));
  expect(backup).toMatchObject(expected);
});

test('a file without its header has nothing to give', async () => {
  (await bytesOfYear()).fill(1, 0, 100);
  await expect(salvageDiary()).rejects.toThrow('startup.rescue.nothing');
});

/** Where some text first stands in the file. */
const offsetOf = (bytes, text) => Buffer.from(bytes).indexOf(text);
const pageOf = (offset) => offset - (offset % 4096);

test('the rows behind a damaged page are saved too', async () => {
  const years = sampleDiary({ seed: 5, days: 1500, lastDay: '2026-03-03' });
  await restore(fileOf(years));
  await closeDatabase();
  const bytes = disk.bytes;
  // This far in, a stretch is several pages long.
  const { id, occurredAt } = years.bowelMovements.at(-400);
  const page = pageOf(offsetOf(bytes, id + occurredAt));
  const text = Buffer.from(bytes.slice(page, page + 4096)).toString('latin1');
  const onPage = years.bowelMovements.filter((movement) => text.includes(movement.id));
  const { missing } = await salvage(bytes.fill(0xa5, page, page + 4096), years);
  // Reading looks one row ahead, so the last before the damage on each side can go with it.
  expect(missing).toBeLessThanOrEqual(onPage.length + 2);
});

test('an overwritten sector of the daily answers is named as a loss', async () => {
  const bytes = await bytesOfYear();
  const { date, wellBeingAt } = YEAR.dailyAssessments[150];
  const row = Buffer.from(bytes).toString('latin1').search(`${date}.?${wellBeingAt}`);
  const { losses, missing } = await salvage(bytes.fill(0, pageOf(row), pageOf(row) + 512));
  expect([missing > 0, losses.map(({ list }) => list)]).toEqual([true, ['dailyAssessments']]);
});

test('a zeroed sector of the index on time is found, though the rows still read', async () => {
  const bytes = await bytesOfYear();
  // In the index a time stands alone. In the table it follows the id.
  const { id, occurredAt } = YEAR.bowelMovements[700];
  const text = Buffer.from(bytes).toString('latin1');
  const inTable = pageOf(text.indexOf(id + occurredAt));
  const inIndex = [...text.matchAll(new RegExp(occurredAt, 'g'))].find(
    ({ index }) => pageOf(index) !== inTable,
  ).index;
  disk.bytes = bytes.fill(0, inIndex, inIndex + occurredAt.length);
  expect((await read((db) => db.connection.query('PRAGMA quick_check')))[0]).toEqual(['ok']);
  expect(await read(checkIntegrity).catch(causeOf)).toBe('damaged');
});

test('one flipped bit in a stored time is damage, and makes no backup', async () => {
  const bytes = await bytesOfYear();
  const { occurredAt } = YEAR.bowelMovements[700];
  // Its time of last change, which no index repeats.
  bytes[offsetOf(bytes, occurredAt + occurredAt) + occurredAt.length] ^= 0x40;
  expect(await backUp().catch(causeOf)).toBe('damaged');
});

test('random damage never yields a backup that would be refused', async () => {
  await restore(fileOf(sampleDiary({ seed: 2, days: 40, lastDay: '2026-03-03' })));
  await closeDatabase();
  const whole = disk.bytes;
  // Mostly bytes in use, since damage to empty space proves nothing.
  const used = [...whole.keys()].filter((offset) => offset >= 100 && whole[offset] !== 0);
  const harm = fc.record({
    at: fc.noBias(fc.nat(used.length - 1)),
    length: fc.noBias(fc.constantFrom(1, 1, 1, 16, 512)),
    mask: fc.noBias(fc.constantFrom(1, 1, 1, 2, 64, 255)),
  });
  const outcomes = { backup: 0, rescue: 0, nothing: 0 };
  await fc.assert(
    fc.asyncProperty(harm, async ({ at, length, mask }) => {
      await closeDatabase();
      disk.bytes = whole.map((byte, offset) =>
        offset >= used[at] && offset < used[at] + length ? byte ^ mask : byte,
      );
      let file = await backUp().catch((error) => {
        expect(causeOf(error)).toBe('damaged');
        return null;
      });
      outcomes.backup += Number(file !== null);
      if (file === null) {
        const saved = await salvageDiary().catch(() => null);
        outcomes[saved ? 'rescue' : 'nothing'] += 1;
        file = saved && backupFileOf(saved.lists, saved.settings).text;
      }
      if (file === null) return;
      await closeDatabase();
      disk.bytes = undefined;
      await restore(file);
    }),
    { seed: 1980, numRuns: 120 },
  );
  expect(Math.min(outcomes.backup, outcomes.rescue)).toBeGreaterThan(3);
});
