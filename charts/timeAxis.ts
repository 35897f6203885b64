import { scaleUtc } from 'd3-scale';
import type { Day, DayRange } from '@/types/records';
import type { Locale } from '@/types/settings';
import type { DayValue } from '@/types/summary';
import { formatDay } from '@/utils/dateFormats';
import { meanOf } from '@/utils/summary';

// Days are laid out in UTC, where all have the same length.
const DAY_MS = 86_400_000;
const timeOf = (day: Day): number => Date.parse(day);
const dayAt = (time: number): Day => new Date(time).toISOString().slice(0, 10);

const DAYS_IN = { day: 1, week: 7, month: 30.44, year: 365.25 };
export type Grain = keyof typeof DAYS_IN;

/** Narrower than this, days are averaged by week, weeks by month, and months by year. */
const NARROWEST_SLOT = 1.4;
const NARROWEST_DAY = 1.8;
const TICK_ROOM = 58;

/** The days of one day, week, month or year that have a value. */
export interface Slot<Point extends DayValue = DayValue> {
  /** Neighbours in time differ by one. */
  index: number;
  x: number;
  points: Point[];
  value: number;
  low: number;
  high: number;
}

export interface TimeAxis {
  grain: Grain;
  slotWidth: number;
  ticks: { x: number; text: string }[];
  slotsOf<Point extends DayValue>(points: Point[]): Slot<Point>[];
}

function grainFor(dayWidth: number): Grain {
  if (dayWidth >= NARROWEST_DAY) return 'day';
  if (dayWidth * DAYS_IN.week >= 2 * NARROWEST_DAY) return 'week';
  return dayWidth * DAYS_IN.month >= NARROWEST_SLOT ? 'month' : 'year';
}

/** A slot's index, its first moment and the first one after it. Weeks count from `origin`. */
function periodOf(day: Day, grain: Grain, origin: number): [number, number, number] {
  if (grain === 'day' || grain === 'week') {
    const length = DAYS_IN[grain] * DAY_MS;
    const index = Math.floor((timeOf(day) - origin) / length);
    return [index, origin + index * length, origin + (index + 1) * length];
  }
  const [year, month] = day.split('-').map(Number);
  if (grain === 'year') return [year, Date.UTC(year, 0), Date.UTC(year + 1, 0)];
  return [year * 12 + month, Date.UTC(year, month - 1), Date.UTC(year, month)];
}

function tickDays(from: number, until: number, most: number): Day[] {
  const days = (until - from) / DAY_MS;
  if (days > 40 * most) {
    const ticksFor = (count: number): Date[] =>
      scaleUtc([from, until - DAY_MS], [0, 1]).ticks(count);
    const ticks = ticksFor(most).length > most ? ticksFor(most / 2) : ticksFor(most);
    return ticks.map((tick) => dayAt(tick.getTime()));
  }
  const step = Math.ceil(days / most);
  const count = Math.ceil(days / step);
  return Array.from({ length: count }, (_, index) =>
    dayAt(until - (1 + (count - 1 - index) * step) * DAY_MS),
  );
}

/** Spreads every day of a range evenly from `left` to `right`, whether or not it has a value. */
export function timeAxis(range: DayRange, left: number, right: number, locale: Locale): TimeAxis {
  const [from, until] = [timeOf(range.start), timeOf(range.end) + DAY_MS];
  const x = scaleUtc([from, until], [left, right]).clamp(true);
  const dayWidth = ((right - left) * DAY_MS) / (until - from);
  const grain = grainFor(dayWidth);

  const days = tickDays(from, until, Math.max(2, Math.floor((right - left) / TICK_ROOM)));
  const allEnd = (ending: string): boolean =>
    grain !== 'day' && days.every((day) => day.endsWith(ending));
  const textOf = (day: Day): string =>
    allEnd('-01-01')
      ? day.slice(0, 4)
      : formatDay(day, allEnd('-01') ? 'shortMonth' : 'short', locale);

  return {
    grain,
    slotWidth: dayWidth * DAYS_IN[grain],
    ticks: days.map((day) => ({ x: x(timeOf(day) + DAY_MS / 2), text: textOf(day) })),
    slotsOf<Point extends DayValue>(all: Point[]) {
      const groups: Pick<Slot<Point>, 'index' | 'x' | 'points'>[] = [];
      for (const point of all) {
        const [index, start, end] = periodOf(point.day, grain, from);
        if (groups.at(-1)?.index !== index)
          groups.push({ index, x: (x(start) + x(end)) / 2, points: [] });
        groups[groups.length - 1].points.push(point);
      }
      return groups.map((group) => {
        const values = group.points.map(({ value }) => value);
        return {
          ...group,
          value: meanOf(values),
          low: Math.min(...values),
          high: Math.max(...values),
        };
      });
    },
  };
}
