import * as fc from 'fast-check';
import { BACKUP_LIMIT_BYTES } from '@/constants/backup';
import { ENTRY_KINDS } from '@/constants/kinds';
import { i18n } from '@/locales';
import { sampleDiary } from '@/scripts/sampleDiary';
import { destroyDatabase } from '@/storage/database';
import { backupFileOf } from '@/storage/backup/make';
import { parseBackup } from '@/storage/backup/parse';
import { noRecords } from '@/utils/records';
import { explainFailure } from '@/utils/refusal';
import { tidyNote } from '@/utils/validation';
import { backUp, fileOf, NO_EFFECT, restore } from '../support/backups';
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
import { storedDiary, storedRecords, storedTotals } from '../support/stored';

const DAY = '2026-03-03';
const at = (time) => `${DAY}T${time}:00.000Z`;
const refusalOf = (text) => restore(text).then(String, (error) => explainFailure(error, i18n.t));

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
      expect(await restore(file)).toMatchObject(NO_EFFECT);
      expect(await storedDiary()).toEqual(before);
    }),
    { seed: 1997, numRuns: 20 },
  );
});

test('whatever can be saved also restores, and the rest is refused by name', async () => {
  const valid = {
    bowel: bowel(at('08:00'), 7),
    pain: pain(at('08:00'), 3, ['RLQ']),
    'no-movement': noMovement(DAY),
    'well-being': wellBeing(DAY, 1),
    mass: mass(DAY, 0),
    complications: complications(DAY, []),
    signs: signs(DAY, ['vomiting']),
    weight: weight(DAY, 70),
    note: note(at('08:00'), 'Soup', true),
  };
  expect(Object.keys(valid)).toEqual(ENTRY_KINDS);
  const ODD = {
    string: ['', ' a ', '0000-06-01', '1961-02-30', '1961-02-03', '0000-06-01T00:00:00.000Z'],
    number: [-1, 0, 2.5, 11, 1440],
    boolean: [false, 'yes'],
    object: [[], ['gout'], ['LLQ', 'RUQ', 'LLQ'], ['blockage', 'fever'], ['abscess', 'abscess']],
  };
  const outcomes = { saved: 0, refused: 0 };
  for (const { kind, ...fields } of Object.values<any>(valid)) {
    for (const [field, value] of Object.entries(fields)) {
      for (const odd of value === null ? [] : ODD[typeof value]) {
        // No picker gives a time that is not one.
        if (field === 'occurredAt' && Number.isNaN(Date.parse(odd))) continue;
        await destroyDatabase();
        const refusal = await add({ kind, ...fields, [field]: odd }).catch((error) => error);
        outcomes[refusal ? 'refused' : 'saved'] += 1;
        if (refusal) expect(explainFailure(refusal, i18n.t)).toMatch(/valid [a-z]|future|empty/);
        const [before, file] = [await storedDiary(), await backUp()];
        await destroyDatabase();
        await restore(file);
        expect(await storedDiary()).toEqual(before);
      }
    }
  }
  expect(Math.min(outcomes.saved, outcomes.refused)).toBeGreaterThan(30);
});

test('an unanswered flag is backed up as null, not as false', async () => {
  await add(wellBeing(DAY, 1));
  expect(JSON.parse(await backUp()).dailyAssessments).toMatchObject([{ noMovement: null }]);
});

test('a diary too large to restore gets the reason, and no file', () => {
  // Under the limit in characters, and over it in bytes.
  const long = note(at('08:00'), 'é'.repeat(2000));
  const notes = Array(Math.ceil(BACKUP_LIMIT_BYTES / 4000)).fill(long);
  expect(() => backupFileOf({ ...noRecords(), notes } as never, {})).toThrow('diaryTooLarge');
});

test('a file as an editor saves it reads the same as a clean one', async () => {
  await add(bowel(at('08:00'), 6), wellBeing(DAY, 2), mass(DAY, 0), note(at('09:00'), 'café'));
  const clean = await backUp();
  const saved = `\uFEFF${JSON.stringify(JSON.parse(clean), null, 2).replaceAll('\n', '\r\n')}\r\n`;
  expect(parseBackup(saved)).toEqual(parseBackup(clean));
  for (const time of ['T13:30:00+05:30', 'T13:30:00+0530', ' 08:00:00Z', ' 08:00:00.000Z']) {
    expect(parseBackup(clean.replaceAll('T08:00:00.000Z', time))).toEqual(parseBackup(clean));
  }
});

test('a format 1 file restores without its optional fields', async () => {
  const file = {
    dailyAssessments: [{ date: DAY, wellBeing: 2, updatedAt: at('09:00') }],
    weightEntries: [{ id: 'w', date: DAY, kg: 61.5, source: 'manual' }],
    notes: [{ id: 'n', occurredAt: at('09:00'), text: 'Soup' }],
  };
  expect((await restore(fileOf(file, 1))).added).toHaveLength(3);
  expect(await storedRecords()).toMatchObject({
    dailyAssessments: [{ wellBeing: 2, abdominalMass: null, complications: null }],
    weightEntries: [{ kg: 61.5, externalId: null }],
    notes: [{ text: 'Soup', loggedOn: DAY, updatedAt: at('09:00') }],
  });
});

test.each(['0001-01-01T00:00:00Z', '9998-12-31T23:59:59Z'])(
  'a note accepted at %s is in a backup that restores',
  async (occurredAt) => {
    await restore(fileOf({ notes: [{ id: 'n', occurredAt, text: 'Far away' }] }, 1));
    expect(parseBackup(await backUp()).notes).toMatchObject([{ text: 'Far away' }]);
  },
);

const good = bowel(at('08:00'), 7);
const withMovement = (fields) => fileOf({ bowelMovements: [good, { ...good, ...fields }] });
const withNoteAt = (occurredAt) => fileOf({ notes: [{ id: 'n', occurredAt, text: 'a' }] }, 1);
test.each([
  ['', 'is empty'],
  [withMovement({}).slice(0, -40), 'cut off'],
  ['type,date\r\nnote,2026-03-03', 'not a Crohn’s Diary backup'],
  ['null', 'not a Crohn’s Diary backup'],
  [JSON.stringify({ entries: [], preferences: {} }), 'not a Crohn’s Diary backup'],
  [fileOf({}, 4), 'newer version'],
  [fileOf({}, null), 'its version number cannot be read'],
  [fileOf({ exportedAt: 'yesterday' }), 'its date cannot be read'],
  [fileOf({ notes: undefined }), 'its notes cannot be read'],
  [fileOf({ notes: [null] }), 'number 1 of its notes cannot be read'],
  [fileOf({ settings: { locale: 'fr' } }), 'its settings cannot be read'],
  [withMovement({ bristolType: 8 }), 'number 2 of its bowel movements has no valid stool type'],
  [withMovement({ occurredAt: '2026-02-30T08:00:00.000Z' }), 'no valid date and time'],
  [withMovement({ occurredAt: '2026-03-03T08:00:00' }), 'no valid date and time'],
  [withMovement({ loggedOn: '2026-03-05' }), 'no valid day of logging'],
  [withNoteAt('9999-12-31T23:00:00-05:00'), 'number 1 of its notes has no valid date and time'],
  [withNoteAt('0000-01-01T00:00:00+05:00'), 'number 1 of its notes has no valid date and time'],
  [fileOf({ weightEntries: [weight('9999-12-31', 70)] }), 'its weights has no valid date'],
  [fileOf({ weightEntries: [weight(DAY, 7)] }), 'no valid weight'],
  [fileOf({ notes: [note(at('09:00'), ' ')] }), 'no valid text'],
  [fileOf({ dailyAssessments: [{ date: DAY, wellBeing: 0 }] }), 'no valid time for its well-being'],
  [
    fileOf(
      { dailyAssessments: [{ date: DAY, complications: ['gout'], updatedAt: at('09:00') }] },
      1,
    ),
    'no valid list of complications',
  ],
  [
    fileOf({ reminders: [{ id: 'r', time: '08:00', weekdays: [], enabled: true }] }, 1),
    'no valid days of the week',
  ],
])('bad file %# is refused with its cause, and changes nothing', async (text, cause) => {
  await add(note(at('09:00'), 'mine'));
  const before = await storedDiary();
  expect(await refusalOf(text)).toContain(cause);
  expect(await storedDiary()).toEqual(before);
});

test('every field of a backup has an everyday name for its refusal', async () => {
  await add(good, pain(at('08:00'), 3), note(at('09:00'), 'a'), weight(DAY, 70));
  await add(wellBeing(DAY, 1), mass(DAY, 0), complications(DAY, []));
  await add(signs(DAY, ['fever']), noMovement(DAY));
  const file = {
    ...JSON.parse(await backUp()),
    deletions: [{ key: 'note-a', deletedAt: at('09:00') }],
    reminders: [{ id: 'r', time: '08:00', weekdays: [1], enabled: true, updatedAt: at('09:00') }],
  };
  const spoilt = Object.entries<object[]>(file)
    .filter(([, list]) => Array.isArray(list))
    .flatMap(([name, [item = {}]]) =>
      Object.keys(item).map((field) => fileOf({ [name]: [{ ...item, [field]: {} }] })),
    );
  expect(spoilt.length).toBeGreaterThan(40);
  for (const text of spoilt) {
    expect(await refusalOf(text)).toMatch(/number 1 of its [a-z ]+ has no valid [\w -]+\. Nothing/);
  }
});
