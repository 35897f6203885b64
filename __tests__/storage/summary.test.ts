import { i18n } from '@/locales';
import { sampleDiary } from '@/scripts/sampleDiary';
import { write } from '@/storage/database';
import { putRows } from '@/storage/rows';
import {
  bowelMovements,
  dailyAssessments,
  notes,
  painReadings,
  weightEntries,
} from '@/storage/schema';
import { rescoreAll } from '@/storage/snapshots';
import { readSummary } from '@/storage/summary';
import { TOPICS } from '@/constants/scales';
import { describePainRegions, describeTopic } from '@/wording/describeSummary';
import { hasEnough, summariseRange } from '@/utils/summary';
import { setClock } from '../support/device';
import { add, bowel, mass, pain, wellBeing } from '../support/entries';
import { addSmallDiary, SMALL_RANGE } from '../support/smallDiary';
import { storedRecords } from '../support/stored';

const tables = { bowelMovements, dailyAssessments, notes, painReadings, weightEntries };
const wording = { t: i18n.t, locale: 'en-GB', weightUnit: 'kg' };
const summaryOf = (range) => readSummary(range, new AbortController().signal);
const valuesOf = ({ points }) => points.map(({ day, value }) => [day.slice(5), value]);

beforeEach(() => setClock('2026-03-05T14:00:00Z'));

describe('a week worked out on paper', () => {
  let summary;
  const line = (topic, weightUnit = 'kg') =>
    describeTopic(summary, topic, { ...wording, weightUnit });
  beforeEach(async () => {
    await addSmallDiary();
    summary = await summaryOf(SMALL_RANGE);
  });

  test('the HBI leaves out incomplete days, keeps the 0 and counts its marks', () => {
    expect(valuesOf(summary.hbi)).toEqual([
      ['02-27', 9],
      ['03-01', 0],
      ['03-03', 2],
      ['03-05', 6],
    ]);
    expect(summary.hbi).toMatchObject({
      average: 17 / 4,
      median: 4,
      latest: { value: 6, marks: ['noPain'] },
      daysByBand: { remission: 2, mild: 1, moderate: 1, severe: 0 },
    });
    expect(line('hbi')).toBe(
      'Average 4.3, 4 of 7 days. Pain not recorded on 2 days, no bowel movements recorded on 1 day.',
    );
  });

  test('stool averages leave out days without a movement, and count blood and urgency', () => {
    expect(summary.bowel).toMatchObject({
      movements: 7,
      stools: { average: 7 / 4 },
      liquidStools: { average: 5 / 4 },
      byType: { 1: 0, 2: 0, 3: 1, 4: 1, 5: 0, 6: 2, 7: 3 },
      blood: { movements: 2, days: 1 },
      urgent: { movements: 2, days: 2 },
    });
    expect(line('bowel')).toBe(
      'Average 1.8 a day (1.3 liquid), 4 of 7 days. Blood on 1 day, urgency on 2 days.',
    );
  });

  test('pain is averaged over readings, and drawn by each day’s highest', () => {
    expect(valuesOf(summary.pain.dailyPeaks)).toEqual([
      ['02-27', 5],
      ['03-02', 8],
      ['03-03', 0],
    ]);
    expect(line('pain')).toBe('Average 3.8 and peak 8 out of 10, from 4 readings on 3 of 7 days.');
    expect(describePainRegions(summary.pain, i18n.t)).toBe('Lower right (3), around the navel (1)');
  });

  test('well-being counts incomplete days too', () => {
    expect(line('wellBeing')).toBe('Average 1.4 (slightly below par), 5 of 7 days.');
  });

  test('complications are counted in days', () => {
    expect(summary.complications.frequency).toEqual([
      { code: 'arthralgia', days: 2 },
      { code: 'abscess', days: 1 },
    ]);
    expect(line('complications')).toBe('On 2 of 5 days assessed, most often joint pain.');
  });

  test('a day’s weight is the last one recorded, in any unit', () => {
    expect(valuesOf(summary.weight)).toEqual([
      ['02-27', 70.4],
      ['03-04', 69.1],
    ]);
    expect(line('weight')).toBe('Latest 69.1 kg, a change of −1.3 kg, weighed on 2 of 7 days.');
    // 155.2 lb, then 152.3 lb.
    expect(line('weight', 'st')).toContain('Latest 10 st 12.3 lb, a change of −2.9 lb');
  });

  test('notes come newest first', () => {
    expect(summary.notes.recent.map(({ text }) => text)).toEqual([
      'Slept <b>well</b>',
      'Rang the nurse',
    ]);
    expect(line('notes')).toBe('2 notes on 2 of 7 days.');
  });
});

test('HBI 8, nothing, 0 is "average 4, 2 of 3 days"', async () => {
  const logged = (day) => [pain(`${day}T09:00Z`, 0), bowel(`${day}T09:00Z`, 4)];
  await add(wellBeing('2026-03-03', 4), mass('2026-03-03', 3), bowel('2026-03-03T10:00Z', 7));
  await add(wellBeing('2026-03-05', 0), mass('2026-03-05', 0));
  await add(...logged('2026-03-03'), ...logged('2026-03-05'));
  const summary = await summaryOf({ start: '2026-03-03', end: '2026-03-05' });
  expect(describeTopic(summary, 'hbi', wording)).toBe('Average 4, 2 of 3 days.');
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
  beforeEach(() =>
    write(async (db) => {
      const diary = sampleDiary({ seed: 1, days: 400, lastDay: '2026-03-04' });
      for (const [name, rows] of Object.entries(diary)) await putRows(db, tables[name], rows);
      await rescoreAll(db);
    }),
  );

  test('is the same read in slices as read whole', async () => {
    expect(await summaryOf(range)).toEqual(summariseRange(await storedRecords(), range));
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
    const reading = readSummary(range, controller.signal);
    controller.abort();
    await expect(reading).rejects.toThrow('no longer wanted');
  });
});
