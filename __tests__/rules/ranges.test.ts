import { sampleDiary } from '@/scripts/sampleDiary';
import { dayOf } from '@/utils/days';
import { rangeOfMonth, shiftMonth, weeksOf } from '@/utils/months';
import { checkRange, lastDays } from '@/utils/ranges';
import { formatRange } from '@/wording/dateFormats';
import { summariseRange } from '@/utils/summary';

const TODAY = '2026-03-03';

test('"7 days" is today and the six before', () => {
  expect(lastDays(7, TODAY)).toEqual({ start: '2026-02-25', end: TODAY });
});

test('a reversed or future range is refused, and a single day is not', () => {
  const check = (start, end) => () => checkRange({ start, end }, TODAY);
  expect(check(TODAY, '2026-03-02')).toThrow('insights.range.reversed');
  expect(check(TODAY, '2026-03-04')).toThrow('insights.range.future');
  expect(check('2026-03-04', TODAY)).toThrow('insights.range.future');
  expect(check(TODAY, TODAY)).not.toThrow();
});

test('a range names its first year only when it differs', () => {
  expect(formatRange(lastDays(7, TODAY), 'en-GB')).toBe('25 Feb – 3 Mar 2026');
  expect(formatRange(lastDays(90, TODAY), 'en-US')).toBe('Dec 4, 2025 – Mar 3, 2026');
});

test('weeks start on the day that is asked for', () => {
  const outline = (month, firstWeekday) => {
    const weeks = weeksOf(month, firstWeekday);
    return [weeks.length, weeks[0][0], weeks.at(-1)[6]];
  };
  expect(outline('2026-03-01', 1)).toEqual([6, '2026-02-23', '2026-04-05']);
  expect(outline('2026-03-01', 0)).toEqual([5, '2026-03-01', '2026-04-04']);
  expect(outline('2026-02-01', 0)).toEqual([4, '2026-02-01', '2026-02-28']);
});

test('months turn over a year’s end and know a leap day', () => {
  expect(shiftMonth('2026-01-01', -1)).toBe('2025-12-01');
  expect(rangeOfMonth('2024-02-01').end).toBe('2024-02-29');
});

test('the sample diary repeats for a seed, and has every band and missed days', () => {
  const options = { seed: 3, days: 730, lastDay: '2026-03-29' };
  const diary = sampleDiary(options);
  expect(sampleDiary(options)).toEqual(diary);
  const times = diary.bowelMovements.map(({ occurredAt }) => occurredAt);
  expect(times).toEqual([...times].sort());
  expect(dayOf(times.at(-1)) <= options.lastDay).toBe(true);
  const { hbi } = summariseRange(diary, lastDays(730, options.lastDay));
  expect(Math.min(...Object.values(hbi.daysByBand))).toBeGreaterThan(0);
  expect(hbi.points.length).toBeLessThan(700);
});
