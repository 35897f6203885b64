import { i18n } from '@/locales';
import { revertChanges } from '@/storage/changes';
import { read, write } from '@/storage/database';
import { putDraft, readDraft } from '@/storage/drafts';
import { importSamples } from '@/storage/healthImports';
import {
  changeReminder,
  readReminders,
  removeReminder,
  switchOffReminders,
} from '@/storage/reminders';
import { entriesOf, keyOf } from '@/utils/entries';
import { describeRestore } from '@/wording/describeRestore';
import { backUp, fileOf, phones, restore } from '../support/backups';
import { commitChange, revertChange } from '../support/changes';
import { setClock } from '../support/device';
import { add, bowel, complications, mass, note, wellBeing } from '../support/entries';
import { storedDiary, storedRecords, storedSnapshots, storedTotals } from '../support/stored';

const DAY = '2026-03-03';
const at = (time) => `${DAY}T${time}:00.000Z`;
const later = () => jest.advanceTimersByTime(60_000);
const remove = (before) => commitChange({ before, after: null });
const entries = async () => entriesOf(await storedRecords());
const messageOf = async (file, options?) =>
  describeRestore(await restore(file, options), 'did', DAY, { t: i18n.t, locale: 'en-GB' }).join(
    ' ',
  );

const reminder = (id, time = '08:00') => ({ id, time, weekdays: [1], enabled: true });
const setReminder = (fields) =>
  write((db) => changeReminder(db, { ...fields, notificationIds: [] }));

beforeEach(() => setClock(at('12:00')));

test('an untick stands', async () => {
  await add(complications(DAY, ['abscess']));
  const file = await backUp();
  await add(complications(DAY, []));
  expect(await messageOf(file)).toBe(
    'No entry was added or changed. 1 later change of yours stays.',
  );
  expect(await storedSnapshots()).toMatchObject([{ complicationsCount: 0, warningSigns: [] }]);
});

test('answers that were moved stay moved', async () => {
  const answers = [wellBeing(DAY, 2), mass(DAY, 1)];
  await add(...answers);
  const file = await backUp();
  for (const before of answers) {
    await commitChange({ before, after: { ...before, date: '2026-03-02' } });
  }
  expect(await messageOf(file)).toContain(
    '2 items that you deleted or moved were not brought back',
  );
  expect(await storedTotals()).toEqual({ '2026-03-02': 3 });
});

test('a deleted movement stays deleted, unless it is asked back', async () => {
  const mistake = bowel(at('08:00'), 7);
  await add(mistake);
  const file = await backUp();
  await remove(mistake);
  await add(bowel(at('08:01'), 6));
  const afterDelete = await backUp();
  expect(await messageOf(file)).toContain('1 item that you deleted or moved was not brought back');
  expect(await entries()).toMatchObject([{ bristolType: 6 }]);

  expect(await messageOf(file, { bringBack: [DAY] })).toBe('Added 1 entry.');
  await restore(afterDelete);
  expect(await entries()).toMatchObject([{ bristolType: 7 }, { bristolType: 6 }]);
});

test('a delete leaves its key and time, and reaches the other phone', async () => {
  const pickUp = phones();
  const secret = note(at('08:00'), 'Private');
  await add(secret);
  const file = await backUp();
  later();
  await remove(secret);
  const afterDelete = await backUp();
  expect(afterDelete).not.toContain('Private');
  expect(JSON.parse(afterDelete).deletions).toEqual([
    { key: `note-${secret.id}`, deletedAt: at('12:01') },
  ]);

  await pickUp('B');
  await restore(file);
  expect(await messageOf(afterDelete)).toBe('Removed 1 entry.');
  expect(await storedTotals()).toEqual({});
});

test('answering the lump on one phone does not undo well-being on the other', async () => {
  const pickUp = phones();
  await add(wellBeing(DAY, 0));
  const copy = await backUp();
  await pickUp('B');
  await restore(copy);
  later();
  await add(wellBeing(DAY, 4));
  await pickUp('A');
  later();
  await add(mass(DAY, 1));
  const file = await backUp();
  await pickUp('B');
  expect(await messageOf(file)).toBe('Added 1 entry. 1 later change of yours stays.');
  expect(await storedSnapshots()).toMatchObject([{ wellBeing: 4, mass: 1 }]);
});

test('edits of records stamped 400 days ahead survive the same restore', async () => {
  const ahead = '2027-04-07T12:00:00.000Z';
  const file = fileOf({
    bowelMovements: [{ ...bowel(at('08:00'), 7), updatedAt: ahead }],
    dailyAssessments: [{ date: DAY, wellBeing: 0, wellBeingAt: ahead }],
  });
  await restore(file);
  const [answer, movement] = await entries();
  await commitChange({ before: answer, after: { ...answer, value: 3 } });
  await commitChange({ before: movement, after: { ...movement, bristolType: 4 } });
  await restore(file);
  expect(await entries()).toMatchObject([{ value: 3 }, { bristolType: 4 }]);
});

test('entries dated after today are counted', async () => {
  const times = [at('23:00'), '2031-05-02T09:00Z', '2031-05-01T09:00Z'];
  expect(await messageOf(fileOf({ notes: times.map((time) => note(time, 'a')) }))).toBe(
    'Added 3 entries. 2 entries are dated after today, from 1 May 2031.',
  );
});

test('a newer format 1 answer wins, and its blanks erase nothing', async () => {
  await add(wellBeing(DAY, 1), mass(DAY, 2), complications(DAY, ['abscess']));
  const row = { date: DAY, wellBeing: 4, abdominalMass: null, complications: [] };
  const file = fileOf({ dailyAssessments: [{ ...row, updatedAt: at('13:00') }] }, 1);
  expect(await messageOf(file)).toBe('Changed 1 entry.');
  expect(await storedTotals()).toEqual({ [DAY]: 7 });
  expect(await messageOf(file)).toBe('Every entry in that backup is already here.');
});

test('two versions with one stamp end the same in either order', async () => {
  const pickUp = phones();
  const movement = bowel(at('08:00'), 7);
  const files = [6, 2].map((bristolType) =>
    fileOf({ bowelMovements: [{ ...movement, bristolType }] }),
  );
  for (const file of files) await restore(file);
  const first = await storedDiary();
  await pickUp('B');
  for (const file of files.reverse()) await restore(file);
  expect(await storedDiary()).toEqual(first);
});

test('a Health sample imported on two phones is one weight, and one delete removes it', async () => {
  const pickUp = phones();
  const sample = { externalId: 'sample-1', measuredAt: at('07:00'), kg: 70, own: false };
  await write((db) => importSamples(db, [sample]));
  const fromA = await backUp();
  await pickUp('B');
  await write((db) => importSamples(db, [sample]));
  const fromB = await backUp();
  expect(await messageOf(fromA)).toBe('Every entry in that backup is already here.');
  expect(await entries()).toHaveLength(1);

  await pickUp('A');
  await remove((await entries())[0]);
  await restore(fromB);
  expect(await entries()).toEqual([]);
  const afterDelete = await backUp();
  await pickUp('B');
  expect(await messageOf(afterDelete)).toBe('Removed 1 entry.');
  expect((await write((db) => importSamples(db, [sample]))).added).toEqual([]);
});

test('a deleted reminder stays deleted, and the message says so', async () => {
  await setReminder(reminder('r'));
  const file = await backUp();
  await write((db) => removeReminder(db, 'r'));
  expect(await messageOf(file)).toContain('1 item that you deleted or moved was not brought back');
  expect(await read(readReminders)).toEqual([]);
});

test('a restore never doubles a reminder, whatever its id', async () => {
  const pickUp = phones();
  await setReminder(reminder('a'));
  await setReminder(reminder('evening', '20:00'));
  const fromA = await backUp();
  await pickUp('B');
  later();
  await setReminder(reminder('b'));
  expect(await messageOf(fromA)).toBe('Added 1 reminder.');
  expect(await messageOf(fromA)).toBe('Every entry in that backup is already here.');
  const onB = await read(readReminders);
  expect(onB.map(({ time }) => time)).toEqual(['08:00', '20:00']);

  const fromB = await backUp();
  await write((db) => removeReminder(db, 'b'));
  await restore(fromA);
  expect(await read(readReminders)).toMatchObject([{ time: '20:00' }]);
  await pickUp('A');
  expect(await messageOf(fromB)).toBe('Every entry in that backup is already here.');
  expect(await read(readReminders)).toEqual(onB);
});

test('a reminder that the phone switched off is not switched on by its own backup', async () => {
  await setReminder(reminder('r'));
  const file = await backUp();
  await write(switchOffReminders);
  expect(await messageOf(file)).toBe('Every entry in that backup is already here.');
  expect(await read(readReminders)).toMatchObject([{ enabled: false }]);
});

test('an empty backup says that it is empty', async () => {
  expect(await messageOf(fileOf({}))).toBe('That backup holds no entries.');
});

test.each([
  ['delete', 'edit'],
  ['edit', 'delete'],
])('with one stamp, the edit stands: %s, then %s', async (...order) => {
  const movement = bowel(at('08:00'), 7);
  const files = {
    edit: fileOf({ bowelMovements: [movement] }),
    delete: fileOf({ deletions: [{ key: keyOf(movement), deletedAt: movement.updatedAt }] }),
  };
  for (const name of order) await restore(files[name]);
  expect(await entries()).toEqual([movement]);
});

describe('an action and its Undo leave no trace for a restore', () => {
  const undone = async (change) => {
    later();
    const { changes } = await commitChange(change);
    later();
    await revertChanges(changes);
  };

  test('answers tried on a new phone give way to the old phone’s, and erase none there', async () => {
    const pickUp = phones('old');
    await add(wellBeing(DAY, 3), mass(DAY, 2), complications(DAY, ['abscess']));
    const oldFile = await backUp();
    await pickUp('new');
    for (const after of [wellBeing(DAY, 0), mass(DAY, 0), complications(DAY, [])]) {
      await undone({ before: null, after });
    }
    expect(JSON.parse(await backUp()).deletions).toEqual([]);
    expect(await messageOf(oldFile)).toBe('Added 3 entries.');
    const newFile = await backUp();
    await pickUp('old');
    await restore(newFile);
    expect(await storedTotals()).toEqual({ [DAY]: 6 });
  });

  test.each([
    ['replaced', (before) => ({ before, after: { ...before, value: 0 } })],
    ['moved', (before) => ({ before, after: { ...before, date: '2026-03-02' } })],
    ['deleted', (before) => ({ before, after: null })],
  ])('an answer %s by mistake still loses to a real edit', async (_, mistake) => {
    const pickUp = phones();
    await add(wellBeing(DAY, 1));
    const copy = await backUp();
    await pickUp('B');
    await restore(copy);
    later();
    await add(wellBeing(DAY, 4), wellBeing('2026-03-02', 3));
    const edited = await backUp();
    await pickUp('A');
    await undone(mistake((await entries())[0]));
    await restore(edited);
    expect(await entries()).toMatchObject([{ value: 3 }, { value: 4 }]);
  });

  test('a real delete is still known after an answer is tried in its place', async () => {
    await add(wellBeing(DAY, 1));
    const file = await backUp();
    await remove(wellBeing(DAY, 1));
    await undone({ before: null, after: wellBeing(DAY, 2) });
    await restore(file);
    expect(await entries()).toEqual([]);
  });

  test('but a movement that was backed up before its Undo does not come back', async () => {
    const [added] = (await commitChange({ before: null, after: bowel(at('08:00'), 7) })).changes;
    const file = await backUp();
    await revertChange(added);
    await restore(file);
    expect(await entries()).toEqual([]);
  });
});

test.each([
  ['here', remove],
  [
    'by a restore',
    (one) => restore(fileOf({ deletions: [{ key: keyOf(one), deletedAt: at('13:00') }] })),
  ],
])('a note deleted %s takes its draft with it', async (_, deleteNote) => {
  const secret = note(at('08:00'), 'Private');
  await add(secret);
  await write((db) => putDraft(db, keyOf(secret), 'Private, and half typed'));
  await deleteNote(secret);
  expect(await read((db) => readDraft(db, keyOf(secret)))).toBeNull();
});
