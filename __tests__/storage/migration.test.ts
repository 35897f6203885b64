import { sampleDiary } from '@/scripts/sampleDiary';
import { read } from '@/storage/database';
import { parseBackup } from '@/storage/backup/parse';
import { readReminders } from '@/storage/reminders';
import { regroupDays } from '@/storage/snapshots';
import { backUp, fileOf, NO_EFFECT, restore } from '../support/backups';
import { setZone } from '../support/device';
import { weight } from '../support/entries';
import { asFormat1, format1Database } from '../support/format1';
import { disk } from '../support/sqlite';
import { storedDiary, storedRecords, storedTotals } from '../support/stored';

const diaryOf = (days) => sampleDiary({ seed: 7, days, lastDay: '2026-03-03' });

/** The complete days' totals, by the formula alone. */
function totalsOf({ dailyAssessments, bowelMovements, painReadings }) {
  const [stools, pain] = [{}, {}];
  for (const { loggedOn, bristolType } of bowelMovements) {
    stools[loggedOn] = (stools[loggedOn] ?? 0) + Number(bristolType >= 6);
  }
  for (const { loggedOn, score } of painReadings) {
    pain[loggedOn] = Math.max(pain[loggedOn] ?? 0, Math.min(3, Math.ceil(score / 3)));
  }
  return dailyAssessments
    .filter(({ abdominalMass }) => abdominalMass !== null)
    .map(({ date, wellBeing, abdominalMass, complications }) => [
      date,
      wellBeing + abdominalMass + complications.length + (stools[date] ?? 0) + (pain[date] ?? 0),
    ]);
}

test('ten years of format 1 keep every entry and score, in few statements', async () => {
  const diary = diaryOf(3653);
  disk.bytes = await format1Database(asFormat1(diary));
  let statements = 0;
  disk.onStatement = () => void (statements += 1);
  const shares = [];
  await regroupDays('Europe/London', (share) => shares.push(share));
  expect(statements).toBeLessThan(70);
  expect(shares).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map((years) => years / 11));

  const complete = Object.entries(await storedTotals()).filter(([, total]) => total !== null);
  expect(complete).toEqual(totalsOf(diary));
  const records = await storedRecords();
  const byId = (list) => Object.fromEntries(list.map((record) => [record.id, record]));
  for (const list of ['bowelMovements', 'painReadings', 'notes', 'weightEntries']) {
    expect(byId(records[list])).toEqual(byId(diary[list]));
  }
  expect(records.dailyAssessments.map(({ complications }) => complications)).toEqual(
    diary.dailyAssessments.map(({ complications }) =>
      complications?.length ? complications : null,
    ),
  );
});

test('its own format 1 backup changes nothing in a diary migrated in another zone', async () => {
  const old = asFormat1(diaryOf(30));
  disk.bytes = await format1Database(old);
  await storedRecords();
  setZone('America/Los_Angeles');
  await regroupDays('America/Los_Angeles', () => {});
  const before = await storedDiary();
  expect(await restore(fileOf(old, 1))).toMatchObject(NO_EFFECT);
  expect(await storedDiary()).toEqual(before);
});

test('what format 1 remembered of corrections outlasts an older backup', async () => {
  const reminder = { id: 'r', time: '09:00', weekdays: [1], enabled: true };
  disk.bytes = await format1Database({
    importedSamples: [{ externalId: 'deleted' }],
    reminders: [{ ...reminder, time: '08:00', notificationIds: [] }],
  });
  const sample = { ...weight('2026-03-01', 70), source: 'health', externalId: 'deleted' };
  await restore(fileOf({ weightEntries: [sample], reminders: [reminder] }, 1));
  expect((await storedRecords()).weightEntries).toEqual([]);
  expect(await read(readReminders)).toMatchObject([{ time: '08:00' }]);
});

test('a note that format 1 let past the year 9999 no longer spoils every backup', async () => {
  const at = '+010000-01-01T04:00:00.000Z';
  const note = { id: 'n', occurredAt: at, text: 'Far away', createdAt: at, updatedAt: at };
  disk.bytes = await format1Database({ notes: [note] });
  await regroupDays('Europe/London', () => {});
  expect(await storedTotals()).toEqual({ '9998-12-30': null });
  expect(parseBackup(await backUp()).notes).toMatchObject([{ text: 'Far away' }]);
});
