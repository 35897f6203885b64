import { i18n } from '@/locales';
import { sampleDiary } from '@/scripts/sampleDiary';
import { read } from '@/storage/database';
import { readDaysAhead, readSummary } from '@/storage/summary';
import { TOPICS } from '@/constants/scales';
import { describePainRegions } from '@/wording/describeSummary';
import { scoreDays } from '@/utils/hbi';
import { hasEnough, summariseDays } from '@/utils/summary';
import { fileOf, restore } from '../support/backups';
import { setClock, setZone } from '../support/device';
import { add, bowel, noMovement } from '../support/entries';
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

  test('the HBI keeps the 0, and counts today and incomplete days', () => {
    expect(valuesOf(summary.hbi.points)).toEqual([
      ['02-27', 9],
      ['03-01', 0],
      ['03-02', 6],
      ['03-03', 2],
      ['03-05', 6],
    ]);
    expect(summary.hbi).toMatchObject({ highest: { day: '2026-02-27' }, activeDays: 3 });
  });

  test('stool averages leave out today and days that were not recorded, and counts do not', () => {
    expect(summary.bowel).toMatchObject({
      stools: { average: { value: 6 / 3, days: 3 } },
      liquid: { average: { value: 4 / 3, days: 3 } },
      byType: { 1: 0, 2: 0, 3: 1, 4: 1, 5: 0, 6: 2, 7: 3 },
      blood: { days: 1, last: '2026-02-27' },
      urgent: { days: 2, last: '2026-03-02' },
      night: { days: 1 },
    });
  });

  test('pain goes by each day’s highest, and its places by readings', () => {
    expect(summary.pain.dailyPeaks).toMatchObject({
      average: { value: 13 / 3 },
      highest: { value: 8 },
    });
    expect(describePainRegions(summary.pain, i18n.t)).toBe('Lower right (3), around the navel (1)');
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

  test('the chart has a day’s last weight, and the extremes have every one', () => {
    expect(valuesOf(summary.weight.points)).toEqual([
      ['02-27', 70.4],
      ['03-04', 69.1],
    ]);
    expect(summary.weight.highest).toEqual({ day: '2026-02-27', value: 71 });
  });
});

test('entries after today are found, and feed no summary', async () => {
  await addSmallDiary();
  const ahead = (today) => read((db) => readDaysAhead(db, today));
  expect(await ahead(TODAY)).toBeNull();
  expect(await ahead('2026-02-28')).toEqual({ start: '2026-03-01', end: TODAY });
  const { bowel: movements, warningSigns } = await summaryOf(SMALL_RANGE, '2026-02-28');
  expect(valuesOf(movements.stools.points)).toEqual([['02-27', 3]]);
  expect(warningSigns.map(({ sign }) => sign)).toEqual(['blood', 'abscess']);
});

test('a day with "No bowel movement" counts as 0 in the average', async () => {
  const empty = ['02-27', '02-28', '03-01', '03-02', '03-03'].map((day) => `2026-${day}`);
  await add(...empty.map(noMovement), bowel('2026-03-04T08:00Z', 1));
  const summary = await summaryOf(SMALL_RANGE);
  expect(summary.bowel.stools.average).toEqual({ value: 1 / 6, days: 6 });
  expect(hasEnough(summary, 'bowel')).toBe(true);
});

test('a month in London has the same night stools when it is read in Los Angeles', async () => {
  const dates = Array.from({ length: 25 }, (_, at) => `2026-02-${String(at + 2).padStart(2, '0')}`);
  const atEight = dates.map((date) => bowel(`${date}T08:00Z`, 4));
  await add(...atEight, ...dates.slice(0, 8).map((date) => bowel(`${date}T03:00Z`, 7)));
  const nights = async () =>
    (await summaryOf({ start: '2026-02-01', end: '2026-02-28' })).bowel.night;
  expect(await nights()).toEqual({ days: 8, last: '2026-02-09' });
  setZone('America/Los_Angeles');
  // There, 03:00 in London is the evening before, and 08:00 is midnight.
  expect(await nights()).toEqual({ days: 8, last: '2026-02-08' });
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
