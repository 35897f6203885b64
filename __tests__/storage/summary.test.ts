import { i18n } from '@/locales';
import { sampleDiary } from '@/scripts/sampleDiary';
import { read } from '@/storage/database';
import { readDaysAhead, readSummary } from '@/storage/summary';
import { TOPICS } from '@/constants/scales';
import { describePainRegions } from '@/wording/describeSummary';
import { scoreDays } from '@/utils/hbi';
import { hasEnough, summariseDays } from '@/utils/summary';
import { fileOf, restore } from '../support/backups';
import { setClock } from '../support/device';
import { add, bowel } from '../support/entries';
import { addSmallDiary, SMALL_RANGE } from '../support/smallDiary';
import { storedRecords } from '../support/stored';

const TODAY = '2026-03-05';
const summaryOf = (range, today = TODAY) => readSummary(range, today, new AbortController().signal);
const valuesOf = (points) => points.map(({ day, value }) => [day.slice(5), value]);

beforeEach(() => setClock('2026-03-05T14:00:00Z'));

describe('a week worked out on paper', () => {
  let summary;
  beforeEach(async () => {
    await addSmallDiary();
    summary = await summaryOf(SMALL_RANGE);
  });

  test('the HBI keeps the 0, counts its marks, and holds today and incomplete days apart', () => {
    expect(valuesOf(summary.hbi.totals.fullDays)).toEqual([
      ['02-27', 9],
      ['03-01', 0],
      ['03-03', 2],
    ]);
    expect(summary.hbi).toMatchObject({
      totals: { average: 11 / 3, today: { value: 6, marks: ['noPain'] } },
      daysByBand: { remission: 2, mild: 0, moderate: 1, severe: 0, incomplete: 1 },
      daysByMark: { noPain: 1, noMovements: 1, pointsMoved: 0 },
      activeIncompleteDays: 1,
    });
  });

  test('stool averages leave out today and days without a movement, and counts do not', () => {
    expect(summary.bowel).toMatchObject({
      movements: 7,
      stools: { average: 6 / 3 },
      liquid: { average: 4 / 3 },
      byType: { 1: 0, 2: 0, 3: 1, 4: 1, 5: 0, 6: 2, 7: 3 },
      blood: { movements: 2, days: 1, last: '2026-02-27' },
      urgency: { movements: 2, days: 2, last: '2026-03-02' },
      night: { movements: 1, days: 1 },
    });
  });

  test('pain goes by each day’s highest, and its places by readings', () => {
    expect(summary.pain.dailyPeaks).toMatchObject({ average: 13 / 3, worst: { value: 8 } });
    expect(describePainRegions(summary.pain, i18n.t)).toBe('Lower right (3), around the navel (1)');
  });

  test('well-being counts incomplete days too, and today can be the worst', () => {
    expect(summary.wellBeing).toMatchObject({ average: 1, worst: { day: TODAY, value: 3 } });
  });

  test('complications are counted out of the days that they were answered', () => {
    expect(summary.complications).toMatchObject({
      daysAnswered: 2,
      frequency: [
        { code: 'arthralgia', days: 2 },
        { code: 'abscess', days: 1 },
      ],
    });
  });

  test('a day’s weight is the last one recorded, and notes come newest first', () => {
    expect(valuesOf(summary.weight.points)).toEqual([
      ['02-27', 70.4],
      ['03-04', 69.1],
    ]);
    expect(summary.notes.map(({ text }) => text)).toEqual(['Slept <b>well</b>', 'Rang the nurse']);
  });
});

test('entries after today are found, and feed no summary', async () => {
  await addSmallDiary();
  const ahead = (today) => read((db) => readDaysAhead(db, today));
  expect(await ahead(TODAY)).toBeNull();
  expect(await ahead('2026-02-28')).toEqual({ start: '2026-03-01', end: TODAY });
  const { bowel: movements, warningSigns } = await summaryOf(SMALL_RANGE, '2026-02-28');
  expect(movements.movements).toBe(3);
  expect(warningSigns.map(({ sign }) => sign)).toEqual(['blood', 'abscess']);
});

test('one point is not enough for any card, and two are', async () => {
  await addSmallDiary();
  const enough = async (range) => {
    const summary = await summaryOf(range);
    return TOPICS.filter((topic) => hasEnough(summary, topic));
  };
  expect(await enough({ start: '2026-02-28', end: '2026-02-28' })).toEqual([]);
  expect(await enough({ start: '2026-03-04', end: '2026-03-05' })).toEqual([]);
  expect(await enough({ start: '2026-03-02', end: '2026-03-02' })).toEqual([]);
  expect(await enough(SMALL_RANGE)).toEqual(TOPICS);
});

describe('a long range', () => {
  const range = { start: '0001-01-01', end: '2026-03-01' };
  beforeEach(() => restore(fileOf(sampleDiary({ seed: 1, days: 400, lastDay: '2026-03-04' }))));

  test('is the same read in slices as read whole', async () => {
    expect(await summaryOf(range)).toEqual(
      summariseDays(scoreDays(await storedRecords()), range, TODAY),
    );
  });

  test('lets a save through before it is done', async () => {
    const finished = [];
    await Promise.all([
      summaryOf(range).then(() => finished.push('summary')),
      add(bowel('2026-03-05T09:00Z', 4)).then(() => finished.push('save')),
    ]);
    expect(finished).toEqual(['save', 'summary']);
  });

  test('stops when it is aborted', async () => {
    const controller = new AbortController();
    const reading = readSummary(range, TODAY, controller.signal);
    controller.abort();
    await expect(reading).rejects.toThrow('no longer wanted');
  });
});
