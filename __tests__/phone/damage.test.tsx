import { readFileSync } from 'node:fs';
import { screen } from 'expo-router/testing-library';
import { sampleDiary } from '@/scripts/sampleDiary';
import { closeDatabase } from '@/storage/database';
import { parseBackup } from '@/storage/backup/parse';
import { regroupDays } from '@/storage/snapshots';
import { timeZoneFingerprint } from '@/device/region';
import { launch, launchAndOnboard, relaunch, tap, type, wait } from '../support/app';
import { fileOf, restore } from '../support/backups';
import { device, setClock, setZone } from '../support/device';
import { files } from '../support/files';
import { disk, nativeSqlite } from '../support/sqlite';
import { storedTotals } from '../support/stored';

const YEAR = sampleDiary({ seed: 5, days: 365, lastDay: '2026-03-02' });
const shown = (testID) => expect(screen.getByTestId(testID));

async function storeYear() {
  await restore(fileOf(YEAR));
  await regroupDays(timeZoneFingerprint(), () => {});
  await closeDatabase();
  return disk.bytes;
}

beforeEach(() => setClock('2026-03-03T14:00:00Z'));

test('a backup of a damaged diary gives the cause, then what can be read and what is missing', async () => {
  const bytes = await storeYear();
  const text = Buffer.from(bytes).toString('latin1');
  const { id, occurredAt } = YEAR.bowelMovements[900];
  const page = Math.floor(text.indexOf(id + occurredAt) / 4096) * 4096;
  bytes.fill(0xa5, page, page + 8192);
  await launch();
  await tap('tab-settings', 'backup');
  shown('failure').toHaveTextContent(/Your diary is damaged/);
  expect(files.shared).toEqual([]);

  await tap('rescue', 'confirm');
  const lost = YEAR.bowelMovements.length - parseBackup(files.shared[0].text).bowelMovements.length;
  shown('rescue-report').toHaveTextContent(
    new RegExp(`Missing: ${lost} of your bowel movements, \\d`),
  );
  expect(files.uris()).not.toContain(files.shared[0].uri);

  await tap('retry', 'tab-today', 'quick-bristol-7');
  shown('entry-row').toHaveTextContent(/Type 7/);
  shown('damage-line').toHaveTextContent(/scores may be wrong/);
  await relaunch();
  await tap('damage-line', 'set-aside', 'confirm');
  await relaunch();
  await tap('start');
  expect(screen.queryByTestId('damage-line')).toBeNull();
});

test.each([
  ['can be read', () => {}, { locale: 'en-GB', weightUnit: 'st', appearance: 'dark' }],
  ['are lost', () => disk.open.exec('DROP TABLE settings'), {}],
])('when the settings %s, a rescue writes only what it read', async (_, harm, settings) => {
  await launchAndOnboard();
  await tap('quick-bristol-7', 'tab-settings', 'unit-st', 'appearance-dark');
  harm();
  disk.open.exec('DROP TABLE notes');
  await relaunch();
  await tap('rescue', 'confirm');
  expect(JSON.parse(files.shared[0].text).settings).toEqual(settings);
});

test.each(['new-pdf', 'export-csv'])(
  'a damaged index is found before %s makes a file',
  async (form) => {
    const bytes = await storeYear();
    // In the index a time stands alone. In the table it follows the id.
    const { id, occurredAt } = YEAR.bowelMovements.at(-1);
    const text = Buffer.from(bytes).toString('latin1');
    const pageOf = (offset) => Math.floor(offset / 4096);
    const { index } = [...text.matchAll(new RegExp(occurredAt, 'g'))].findLast(
      (match) => pageOf(match.index) !== pageOf(text.lastIndexOf(id + occurredAt)),
    );
    bytes.fill(0, index, index + occurredAt.length);
    await launch();
    await tap('tab-reports', form, 'generate');
    shown('failure').toHaveTextContent(/Your diary is damaged/);
    await tap('retry', 'generate');
    shown('problem').toHaveTextContent(/file is damaged/);
    expect(files.uris().filter((uri) => uri.includes('history'))).toEqual([]);
  },
);

test('damage that a save meets is shown once, and the form keeps its text', async () => {
  await launchAndOnboard();
  await tap('add', 'add-note');
  await type('note-input', 'Cramps');
  disk.onStatement = (sql) => {
    if (/into notes/i.test(sql)) throw new Error('database disk image is malformed');
  };
  await tap('save');
  shown('failure').toHaveTextContent(/Your diary is damaged/);
  await tap('retry', 'save');
  shown('problem').toHaveTextContent(/file is damaged/);
  shown('note-input').toHaveDisplayValue('Cramps');
});

test.each([
  ['cut in half', (bytes) => bytes.slice(0, bytes.length / 2)],
  ['without its header', (bytes) => bytes.fill(1, 0, 100)],
])('a database %s is never reset, and can be set aside', async (_, damage) => {
  const damaged = Buffer.from(damage(await storeYear()));
  disk.bytes = new Uint8Array(damaged);
  await launch();
  shown('failure').toHaveTextContent(/Your diary is damaged/);
  shown('failure').not.toHaveTextContent(/malformed|not a database|Not enough storage/);
  await tap('retry');
  expect(device.restarts).toBe(1);

  await tap('set-aside', 'confirm');
  expect(device.restarts).toBe(2);
  await relaunch();
  shown('restore').toBeOnTheScreen();
  await tap('start', 'quick-bristol-7');
  expect(await storedTotals()).toEqual({ '2026-03-03': null });
  expect([...files.contents.values()]).toEqual([damaged.toString('latin1')]);
});

test('a diary from a newer release asks for an update', async () => {
  await launchAndOnboard();
  disk.open.exec('PRAGMA user_version = 999');
  await relaunch();
  shown('failure').toHaveTextContent(/newer version/);
  expect(screen.queryByTestId('rescue')).toBeNull();
});

test.each([
  ['a new time zone', () => storeYear().then(() => setZone('America/New_York'))],
  [
    'an upgrade',
    async () => (disk.bytes = new Uint8Array(readFileSync(`${__dirname}/../fixtures/diary-v1.db`))),
  ],
])(
  'a full disk at %s says so, offers a backup, and opens once there is room',
  async (_, prepare) => {
    await prepare();
    disk.onStatement = (sql) => {
      if (/into hbi_snapshots/i.test(sql)) throw new Error('database or disk is full');
    };
    await launch();
    shown('failure').toHaveTextContent(/would not openNot enough storage\. Free some space/);
    expect(screen.queryByTestId('set-aside')).toBeNull();
    await tap('rescue', 'confirm');
    shown('rescue-report').toHaveTextContent(/Some entries may be missing/);

    disk.onStatement = null;
    await relaunch();
    shown('hbi-card').toBeOnTheScreen();
    expect(await storedTotals()).toHaveProperty('2026-03-02');
  },
);

test('a change of time zone shows its progress over a long diary', async () => {
  await storeYear();
  setZone('America/New_York');
  let release;
  const { prototype } = nativeSqlite.NativeDatabase;
  const { execAsync } = prototype;
  const slowCommit = jest.spyOn(prototype, 'execAsync').mockImplementation(async function (sql) {
    if (sql === 'COMMIT' && !release) await new Promise((resolve) => (release = resolve));
    return execAsync.call(this, sql);
  });
  await launch();
  slowCommit.mockRestore();
  const progress = screen.queryByText(/^50% done/);
  release();
  await wait(50);
  expect(progress).not.toBeNull();
  shown('hbi-card').toBeOnTheScreen();
});

test('an ordinary start writes nothing, so it works on a full disk', async () => {
  await storeYear();
  disk.refuseWrites();
  await launch();
  shown('hbi-card').toBeOnTheScreen();
});
