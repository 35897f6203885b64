// The fixtures were made by the app itself, one pair for each released format. Never regenerate them.
import { readFileSync } from 'node:fs';
import { mergeBackup, readBackup } from '@/storage/backup';
import { read, write } from '@/storage/database';
import { readFiles } from '@/storage/generatedFiles';
import { parseBackup } from '@/storage/parseBackup';
import { readSettings } from '@/storage/settings';
import { firstLaunchSettings } from '@/store/settings';
import { add, bowel } from '../support/entries';
import { disk } from '../support/sqlite';
import { storedTotals } from '../support/stored';

const fixture = (name) => readFileSync(`${__dirname}/../fixtures/${name}`);

async function expectVersion1Diary() {
  const { format, version, exportedAt, settings, ...content } = JSON.parse(
    `${fixture('backup-v1.json')}`,
  );
  const diary = await read((db) => readBackup(db, firstLaunchSettings()));
  expect(diary).toMatchObject(content);
  expect(diary.notes[0].text).toBe('Café soup, "mild" 🍲\nSlept badly');
  expect(await storedTotals()).toEqual({ '2026-03-01': null, '2026-03-02': 0, '2026-03-03': 10 });

  await add(bowel('2026-03-03T20:00Z', 6));
  expect((await storedTotals())['2026-03-03']).toBe(11);
}

test('a version 1 database opens whole, and takes new entries', async () => {
  disk.bytes = new Uint8Array(fixture('diary-v1.db'));
  await expectVersion1Diary();
  expect(await read(readSettings)).toMatchObject({
    weightUnit: 'st',
    appearance: 'dark',
    onboarded: true,
  });
  expect((await read(readFiles)).map(({ kind }) => kind).sort()).toEqual(['csv', 'csv_key']);
});

test('a version 1 backup restores whole', async () => {
  const backup = parseBackup(`${fixture('backup-v1.json')}`);
  await write((db) => mergeBackup(db, backup, () => {}));
  await expectVersion1Diary();
  expect(backup.settings).toEqual({ locale: 'en-GB', weightUnit: 'st', appearance: 'dark' });
});
