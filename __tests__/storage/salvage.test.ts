import { sampleDiary } from '@/scripts/sampleDiary';
import { backUpLists } from '@/storage/backup/make';
import { closeDatabase } from '@/storage/database';
import { parseBackup } from '@/storage/backup/parse';
import { salvageDiary } from '@/storage/backup/salvage';
import { firstLaunchSettings } from '@/store/settings';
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
  const { lists, losses } = await salvageDiary();
  expect(Buffer.from(disk.bytes).equals(bytes)).toBe(true);
  const backup = parseBackup(backUpLists(lists, firstLaunchSettings()).text);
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
