// The fixtures were made by the app itself, one pair for each released format. Never regenerate them.
import { readFileSync } from 'node:fs';
import { BACKUP_VERSION } from '@/constants/backup';
import { UPGRADES } from '@/storage/backup/upgrade';
import { read } from '@/storage/database';
import { readFiles } from '@/storage/generatedFiles';
import { MIGRATIONS } from '@/storage/migrations';
import { readSettingsAndZone } from '@/storage/settings';
import { regroupDays } from '@/storage/snapshots';
import { loggedAtNight } from '@/utils/days';
import { backUp, restore } from '../support/backups';
import { setZone } from '../support/device';
import { add, bowel } from '../support/entries';
import { disk } from '../support/sqlite';
import { storedRecords, storedTotals } from '../support/stored';

const fixture = (name) => readFileSync(`${__dirname}/../fixtures/${name}`);
const storedSettings = async () => (await read(readSettingsAndZone)).stored;

/** Format 1's answers had one stamp, and its empty list of complications was no answer. */
const upgraded = ({ updatedAt, complications, ...answers }) => ({
  ...answers,
  wellBeingAt: updatedAt,
  abdominalMassAt: updatedAt,
  complications: complications.length > 0 ? complications : null,
});

const RELEASES = [
  { version: 1, answersOf: upgraded },
  { version: 2, answersOf: (answers) => answers },
  { version: 3, answersOf: (answers) => answers },
];

describe.each(RELEASES)('format $version', ({ version, answersOf }) => {
  const file = `${fixture(`backup-v${version}.json`)}`;

  async function expectWholeDiary() {
    const { version: _, exportedAt, settings, dailyAssessments, ...content } = JSON.parse(file);
    const diary = JSON.parse(await backUp());
    expect(diary).toMatchObject({ ...content, dailyAssessments: dailyAssessments.map(answersOf) });
    expect(diary.notes[0].text).toBe('Café soup, "mild" 🍲\nSlept badly');
    expect(await storedTotals()).toEqual({ '2026-03-01': null, '2026-03-02': 0, '2026-03-03': 10 });
    expect(await storedSettings()).toMatchObject({ ...settings, onboarded: true });

    await add(bowel('2026-03-03T20:00Z', 6));
    expect((await storedTotals())['2026-03-03']).toBe(11);
  }

  test('its database opens whole, and takes new entries', async () => {
    disk.bytes = new Uint8Array(fixture(`diary-v${version}.db`));
    await regroupDays('Europe/London', () => {});
    await expectWholeDiary();
    expect((await read(readFiles)).map(({ kind }) => kind).sort()).toEqual(['csv', 'csv_key']);
  });

  test('its backup restores whole', async () => {
    await restore(file);
    await expectWholeDiary();
  });
});

describe('a changed shape needs a new version, with its steps and fixtures', () => {
  test('the database, the backup and the fixtures are at one version', () => {
    const versions = [MIGRATIONS.length, UPGRADES.length + 1, RELEASES.length];
    expect(versions).toEqual(versions.map(() => BACKUP_VERSION));
  });

  test('a new database has the tables of this version’s fixture', async () => {
    const TABLES = 'SELECT sql FROM sqlite_schema ORDER BY name';
    const released = new globalThis.SQL.Database(
      new Uint8Array(fixture(`diary-v${BACKUP_VERSION}.db`)),
    );
    await storedTotals();
    expect(disk.rows(TABLES)).toEqual(released.exec(TABLES)[0].values);
  });

  test('a new backup has the lists and fields of this version’s fixture', async () => {
    const file = `${fixture(`backup-v${BACKUP_VERSION}.json`)}`;
    await restore(file);
    const { exportedAt, settings } = JSON.parse(file);
    expect({ ...JSON.parse(await backUp()), exportedAt, settings }).toEqual(JSON.parse(file));
  });
});

test.each([
  ['database', async () => void (disk.bytes = new Uint8Array(fixture('diary-v2.db')))],
  ['backup', () => restore(`${fixture('backup-v2.json')}`)],
])('a format 2 %s takes the phone’s clock once, and keeps it on later travels', async (_, load) => {
  // 09:00 in London, then three at 14:00.
  setZone('America/Los_Angeles');
  await load();
  const nights = async () => (await storedRecords()).bowelMovements.map(loggedAtNight);
  expect(await nights()).toEqual([true, false, false, false]);
  setZone('Pacific/Auckland');
  expect(await nights()).toEqual([true, false, false, false]);
});

test('the upgrade from format 2 drops the draft of a deleted note, and keeps the others', async () => {
  const old = new globalThis.SQL.Database(new Uint8Array(fixture('diary-v2.db')));
  old.exec(`INSERT INTO deletions VALUES ('note-gone', '2026-03-03T15:00:00.000Z');
    DELETE FROM drafts; INSERT INTO drafts VALUES ('note-gone', '{}'), ('new-note', '{}')`);
  disk.bytes = old.export();
  await storedTotals();
  expect(disk.rows('SELECT key FROM drafts')).toEqual([['new-note']]);
});
