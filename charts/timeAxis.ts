import { scaleUtc } from 'd3-scale';
import type { Day, DayRange } from '@/types/records';
import type { Locale } from '@/types/settings';
import type { DayValue } from '@/types/summary';
import { formatDay } from '@/wording/dateFormats';
import { meanOf } from '@/utils/trends';

// Days are laid out in UTC, where all have the same length.
const DAY_MS = 86_400_000;
const timeOf = (day: Day): number => Date.parse(day);
const dayAt = (time: number): Day => new Date(time).toISOString().slice(0, 10);

/** Counts months from January of year 0. */
const monthNumberOf = (day: Day): number =>
  Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
const timeOfMonth = (month: number): number => new Date(0).setUTCFullYear(0, month, 1);

const DAYS_IN = { day: 1, week: 7, month: 30.44, quarter: 91.31, year: 365.25 };
const MONTHS_IN = { month: 1, quarter: 3, year: 12 };
export type Grain = keyof typeof DAYS_IN;

/** Days are drawn singly down to this width, which fits 90 of them on the smallest phone. */
const NARROWEST_DAY = 1.6;
const NARROWEST_AVERAGE = 3;
/** An axis of more days than this names months and not dates. */
const LONGEST_DATED = 120;
const DATE_ROOM = 58;
const MONTH_ROOM = 42;

/** The days of one day, week, month, quarter or year that have a value. */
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
  /** The middle of a day. */
  xOf(day: Day): number;
  slotsOf<Point extends DayValue>(points: Point[]): Slot<Point>[];
}

function grainFor(dayWidth: number): Grain {
  if (dayWidth >= NARROWEST_DAY) return 'day';
  const grains = ['week', 'month', 'quarter'] as const;
  return grains.find((grain) => dayWidth * DAYS_IN[grain] >= NARROWEST_AVERAGE) ?? 'year';
}

/** A day's slot. Weeks count from `origin`. */
function indexOf(day: Day, grain: Grain, origin: number): number {
  if (grain === 'day' || grain === 'week') {
    return Math.floor((timeOf(day) - origin) / (DAYS_IN[grain] * DAY_MS));
  }
  return Math.floor(monthNumberOf(day) / MONTHS_IN[grain]);
}

/** A slot's first moment. */
function startOfSlot(index: number, grain: Grain, origin: number): number {
  if (grain === 'day' || grain === 'week') return origin + index * DAYS_IN[grain] * DAY_MS;
  return timeOfMonth(index * MONTHS_IN[grain]);
}

type DayTick = { day: Day; text: string };

/** Even steps back from the last day. */
function dateTicks({ start, end }: DayRange, dayWidth: number, locale: Locale): DayTick[] {
  const step = Math.ceil(DATE_ROOM / dayWidth) * DAY_MS;
  const ticks: DayTick[] = [];
  for (let time = timeOf(end); time >= timeOf(start); time -= step) {
    ticks.unshift({ day: dayAt(time), text: formatDay(dayAt(time), 'short', locale) });
  }
  return ticks;
}

/** The first days of months, with the year standing for January. */
function monthTicks({ start, end }: DayRange, dayWidth: number, locale: Locale): DayTick[] {
  const fewest = MONTH_ROOM / (dayWidth * DAYS_IN.month);
  const step = [1, 2, 3, 4, 6].find((months) => months >= fewest) ?? Math.ceil(fewest / 12) * 12;
  const ticks: DayTick[] = [];
  const last = Math.floor(monthNumberOf(end) / step) * step;
  for (let month = last; timeOfMonth(month) >= timeOf(start); month -= step) {
    const day = dayAt(timeOfMonth(month));
    ticks.unshift({
      day,
      text: month % 12 === 0 ? day.slice(0, 4) : formatDay(day, 'shortMonth', locale),
    });
  }
  return ticks;
}

/** Spreads every day of a range evenly from `left` to `right`, whether or not it has a value. */
export function timeAxis(range: DayRange, left: number, right: number, locale: Locale): TimeAxis {
  const [from, until] = [timeOf(range.start), timeOf(range.end) + DAY_MS];
  const x = scaleUtc([from, until], [left, right]).clamp(true);
  const dayWidth = ((right - left) * DAY_MS) / (until - from);
  const grain = grainFor(dayWidth);
  const ticksOf = until - from > LONGEST_DATED * DAY_MS ? monthTicks : dateTicks;
  const ticks = ticksOf(range, dayWidth, locale);
  const xOf = (day: Day): number => x(timeOf(day) + DAY_MS / 2);

  return {
    grain,
    slotWidth: dayWidth * DAYS_IN[grain],
    ticks: ticks.map(({ day, text }) => ({ x: xOf(day), text })),
    xOf,
    slotsOf<Point extends DayValue>(all: Point[]) {
      const groups: Pick<Slot<Point>, 'index' | 'x' | 'points'>[] = [];
      for (const point of all) {
        const index = indexOf(point.day, grain, from);
        if (groups.at(-1)?.index !== index) {
          const [start, end] = [index, index + 1].map((at) => x(startOfSlot(at, grain, from)));
          groups.push({ index, x: (start + end) / 2, points: [] });
        }
        groups[groups.length - 1].points.push(point);
      }
      return groups.map((group) => {
        const values = group.points.map(({ value }) => value);
        return {
          ...group,
          value: meanOf(group.points),
          low: Math.min(...values),
          high: Math.max(...values),
        };
      });
    },
  };
}
