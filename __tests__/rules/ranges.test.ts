import { sampleDiary } from '@/scripts/sampleDiary';
import { dayOf } from '@/utils/days';
import { daysOfMonth, placeInWeek, rangeOfMonth, shiftMonth, weekFrom } from '@/utils/months';
import { checkRange, lastDays, lastMonths } from '@/utils/ranges';
import { formatDay, formatRange } from '@/wording/dateFormats';
import { summaryOf } from '../support/summaries';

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
  expect([1, 0, 6].map((first) => placeInWeek('2026-03-01', first))).toEqual([6, 0, 1]);
  const names = weekFrom(6).map((day) => formatDay(day, 'weekday', 'en-GB'));
  expect(names.join(' ')).toBe('Sat Sun Mon Tue Wed Thu Fri');
});

test('"3 months" ends today, and starts the day after the same date', () => {
  expect(lastMonths(3, TODAY)).toEqual({ start: '2025-12-04', end: TODAY });
  expect(lastMonths(6, '2026-08-31').start).toBe('2026-03-01');
});

test.each([
  ['long', 'Tuesday 3 March 2026', 'Tuesday, March 3, 2026'],
  ['weekdayMedium', 'Tue 3 Mar 2026', 'Tue, Mar 3, 2026'],
  ['weekdayShort', 'Tue 3 Mar', 'Tue, Mar 3'],
  ['dayMonth', '3 March', 'March 3'],
  ['month', 'March 2026', 'March 2026'],
])('the %s style of date is "%s" and "%s"', (style, uk, us) => {
  expect([formatDay(TODAY, style, 'en-GB'), formatDay(TODAY, style, 'en-US')]).toEqual([uk, us]);
});

test('months turn over a year’s end and know a leap day', () => {
  expect(shiftMonth('2026-01-01', -1)).toBe('2025-12-01');
  expect(rangeOfMonth('2024-02-01').end).toBe('2024-02-29');
  expect(daysOfMonth('2024-02-01').slice(-1)).toEqual(['2024-02-29']);
});

test('the sample diary repeats for a seed, and has every band and missed days', () => {
  const options = { seed: 3, days: 730, lastDay: '2026-03-29' };
  const diary = sampleDiary(options);
  expect(sampleDiary(options)).toEqual(diary);
  const times = diary.bowelMovements.map(({ occurredAt }) => occurredAt);
  expect(times).toEqual([...times].sort());
  expect(dayOf(times.at(-1)) <= options.lastDay).toBe(true);
  const { hbi } = summaryOf(diary, 730, options.lastDay);
  expect(new Set(hbi.points.map(({ snapshot }) => snapshot.band)).size).toBe(5);
  expect(hbi.points.length).toBeLessThan(720);
});
