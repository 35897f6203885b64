import type { Day, DayRange } from '@/types/records';
import type { Locale } from '@/types/settings';
import { formatDay } from '@/wording/dateFormats';

// Days are laid out in UTC, where all have the same length.
const DAY_MS = 86_400_000;
const timeOf = (day: Day): number => Date.parse(day);
const dayAt = (time: number): Day => new Date(time).toISOString().slice(0, 10);

/** Counts months from January of year 0. */
const monthNumberOf = (day: Day): number =>
  Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
const timeOfMonth = (month: number): number => new Date(0).setUTCFullYear(0, month, 1);

const DAYS_IN_MONTH = 30.44;
/** An axis of more days than this names months and not dates. */
const LONGEST_DATED = 120;
const DATE_ROOM = 58;
const MONTH_ROOM = 42;

export interface TimeAxis {
  dayWidth: number;
  ticks: { x: number; text: string }[];
  /** The middle of a day. */
  xOf(day: Day): number;
}

export const isNextDay = (day: Day, next: Day): boolean => timeOf(next) - timeOf(day) === DAY_MS;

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
  const fewest = MONTH_ROOM / (dayWidth * DAYS_IN_MONTH);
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
  const dayWidth = ((right - left) * DAY_MS) / (until - from);
  const ticksOf = until - from > LONGEST_DATED * DAY_MS ? monthTicks : dateTicks;
  const xOf = (day: Day): number => left + ((timeOf(day) - from) / DAY_MS + 0.5) * dayWidth;
  const ticks = ticksOf(range, dayWidth, locale).map(({ day, text }) => ({ x: xOf(day), text }));
  return { dayWidth, ticks, xOf };
}
