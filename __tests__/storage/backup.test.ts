import * as fc from 'fast-check';
import { sampleDiary } from '@/scripts/sampleDiary';
import { backupText, mergeBackup, readBackup } from '@/storage/backup';
import { commitChange } from '../support/changes';
import { destroyDatabase, read, write } from '@/storage/database';
import { parseBackup } from '@/storage/parseBackup';
import { i18n } from '@/locales';
import { firstLaunchSettings } from '@/store/settings';
import { explainFailure } from '@/utils/refusal';
import { tidyNote } from '@/utils/validation';
import { noRecords } from '@/utils/records';
import { setClock } from '../support/device';
import { add, bowel, complications, mass, note, weight, wellBeing } from '../support/entries';
import { storedDiary, storedRecords, storedTotals } from '../support/stored';

const DAY = '2026-03-03';
const at = (time) => `${DAY}T${time}:00.000Z`;

const fileOf = (content) =>
  JSON.stringify({ format: 'crohns-diary-backup', version: 1, ...noRecords(), ...content });
const backUp = async () => backupText(await read((db) => readBackup(db, firstLaunchSettings())));
const restore = async (text) => {
  const backup = parseBackup(text);
  return write((db) => mergeBackup(db, backup, () => {}));
};

beforeEach(() => setClock(at('12:00')));

test('backup, wipe and restore give the same diary and scores', async () => {
  const texts = fc
    .string({ unit: 'binary', minLength: 1, maxLength: 40 })
    .map(tidyNote)
    .filter(Boolean);
  const kg = fc.double({ min: 20, max: 300, noNaN: true });
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.array(texts), kg, async (seed, notes, typedKg) => {
      await destroyDatabase();
      await restore(fileOf(sampleDiary({ seed, days: 20, lastDay: '2026-03-02' })));
      await add(
        weight(DAY, typedKg),
        wellBeing(DAY, seed % 5),
        ...notes.map((text) => note(at('09:00'), text)),
      );
      const before = await storedDiary();
      const file = await backUp();

      await destroyDatabase();
      expect(await storedTotals()).toEqual({});
      await restore(file);
      expect(await storedDiary()).toEqual(before);
      expect(await restore(file)).toBe(0);
      expect(await storedDiary()).toEqual(before);
    }),
    { seed: 1997, numRuns: 20 },
  );
});

test('the newer record wins, on either side', async () => {
  const [edited, stale] = [bowel(at('08:00'), 7), bowel(at('09:00'), 7)];
  await add({ ...edited, updatedAt: at('11:00') }, stale, note(at('10:00'), 'only here'));
  const inFile = [edited, stale].map((entry) => ({
    ...entry,
    bristolType: 2,
    updatedAt: at('10:00'),
  }));
  expect(await restore(fileOf({ bowelMovements: inFile }))).toBe(1);
  const { bowelMovements, notes } = await storedRecords();
  expect(bowelMovements.map(({ bristolType }) => bristolType)).toEqual([7, 2]);
  expect(notes).toHaveLength(1);
});

test.each([
  ['newer', '13:00', 4],
  ['older', '11:00', 1],
])('a %s assessment never erases a value that it lacks', async (_, time, level) => {
  await add(wellBeing(DAY, 1), complications(DAY, ['abscess']));
  const assessment = {
    date: DAY,
    wellBeing: 4,
    abdominalMass: 0,
    complications: [],
    updatedAt: at(time),
  };
  const file = fileOf({ dailyAssessments: [assessment] });
  await restore(file);
  expect((await storedRecords()).dailyAssessments).toMatchObject([
    { wellBeing: level, abdominalMass: 0, complications: ['abscess'] },
  ]);
  expect(await storedTotals()).toEqual({ [DAY]: level + 1 });
  expect(await restore(file)).toBe(0);
});

test('a Health sample stays one weight, and a deleted one stays known', async () => {
  const sample = () => ({ ...weight(DAY, 70), source: 'health', externalId: 'sample-1' });
  const kept = sample();
  await restore(fileOf({ weightEntries: [kept] }));
  await restore(fileOf({ weightEntries: [sample()] }));
  expect((await storedRecords()).weightEntries).toMatchObject([{ id: kept.id }]);
  await commitChange({ before: kept, after: null });
  expect(JSON.parse(await backUp())).toMatchObject({
    weightEntries: [],
    importedSampleIds: ['sample-1'],
  });
});

test('a file as an editor saves it reads the same as a clean one', async () => {
  await add(bowel(at('08:00'), 6), wellBeing(DAY, 2), mass(DAY, 0), note(at('09:00'), 'café'));
  const clean = await backUp();
  const saved = `\uFEFF${JSON.stringify(JSON.parse(clean), null, 2).replaceAll('\n', '\r\n')}\r\n`;
  expect(parseBackup(saved)).toEqual(parseBackup(clean));
  for (const time of ['T13:30:00+05:30', 'T13:30:00+0530', ' 08:00:00Z']) {
    expect(parseBackup(clean.replaceAll('T08:00:00.000Z', time))).toEqual(parseBackup(clean));
  }
});

const good = bowel(at('08:00'), 7);
test.each([
  ['', 'is empty'],
  [fileOf({ bowelMovements: [good] }).slice(0, -40), 'cut off'],
  ['type,date\r\nnote,2026-03-03', 'not a Crohn’s Diary backup'],
  ['null', 'not a Crohn’s Diary backup'],
  [JSON.stringify({ entries: [], preferences: {} }), 'not a Crohn’s Diary backup'],
  [fileOf({ exportedAt: 'yesterday' }), 'at: exportedAt'],
  [fileOf({ version: 2 }), 'newer version'],
  [fileOf({ version: undefined }), 'at: version'],
  [fileOf({ notes: undefined }), 'at: notes'],
  [
    fileOf({ bowelMovements: [good, { ...good, bristolType: 8 }] }),
    'bowelMovements, entry 2, bristolType',
  ],
  [
    fileOf({ bowelMovements: [{ ...good, occurredAt: '2026-02-30T08:00:00Z' }] }),
    'entry 1, occurredAt',
  ],
  [
    fileOf({ bowelMovements: [{ ...good, occurredAt: '2026-03-03T08:00:00' }] }),
    'entry 1, occurredAt',
  ],
  [fileOf({ weightEntries: [weight('2026-02-30', 70)] }), 'entry 1, date'],
  [fileOf({ weightEntries: [weight(DAY, 7)] }), 'entry 1, kg'],
  [fileOf({ notes: [note(at('09:00'), ' ')] }), 'entry 1, text'],
  [
    fileOf({ dailyAssessments: [{ date: DAY, complications: ['gout'], updatedAt: at('09:00') }] }),
    'complications, entry 1',
  ],
  [
    fileOf({ reminders: [{ id: 'r', time: '08:00', weekdays: [], enabled: true }] }),
    'entry 1, weekdays',
  ],
])('bad file %# is refused with its cause, and changes nothing', async (text, cause) => {
  await add(note(at('09:00'), 'mine'));
  const before = await storedDiary();
  expect(await restore(text).catch((error) => explainFailure(error, i18n.t))).toContain(cause);
  expect(await storedDiary()).toEqual(before);
});
