import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import type { Day, DayRange, Instant, TimedRecord } from '@/types/records';

export function dayOf(moment: Date | Instant): Day {
  return formatISO(new Date(moment), { representation: 'date' });
}

/** The first moment of a local day, or of one that is `daysLater`. */
export function startOf(day: Day, daysLater = 0): Date {
  // Far quicker than parseISO. The constructor would read years under 100 as 19xx.
  const start = new Date(2000, 0, 1);
  start.setFullYear(
    Number(day.slice(0, 4)),
    Number(day.slice(5, 7)) - 1,
    Number(day.slice(8)) + daysLater,
  );
  return start;
}

export function isDay(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && dayOf(startOf(text)) === text;
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(startOf(day, days));
}

export function countDays({ start, end }: DayRange): number {
  return differenceInCalendarDays(startOf(end), startOf(start)) + 1;
}

/** A range's first instant, and the first one after it. A local day can last 23 or 25 hours. */
export function instantsOf({ start, end }: DayRange): { from: Instant; until: Instant } {
  return { from: startOf(start).toISOString(), until: startOf(end, 1).toISOString() };
}

/** The moment on `day` when the clock shows the same time as it does at `clock`. */
export function atClockTime(day: Day, clock: Date): Date {
  // In the hour that repeats when the clocks go back, setting the time again could move it.
  if (dayOf(clock) === day) return clock;
  const moment = startOf(day);
  moment.setHours(clock.getHours(), clock.getMinutes(), clock.getSeconds());
  return moment;
}

/** `hour` o'clock on a local day. */
export function atHour(day: Day, hour: number): Date {
  const moment = startOf(day);
  moment.setHours(hour);
  return moment;
}

/** How many minutes the phone's clock is ahead of UTC at a moment. */
export function utcOffsetAt(moment: Date | Instant): number {
  // Subtracted from 0, so that UTC itself is not -0.
  return 0 - Math.round(new Date(moment).getTimezoneOffset());
}

const NIGHT_ENDS_AT = 6;

/** From 00:00 to 05:59 by the phone's clock. */
export function isNight(moment: Date): boolean {
  return moment.getHours() < NIGHT_ENDS_AT;
}

/** From 00:00 to 05:59 by the clock where it was logged, so that travel makes no night stools. */
export function loggedAtNight({ occurredAt, utcOffset }: TimedRecord): boolean {
  return new Date(Date.parse(occurredAt) + utcOffset * 60_000).getUTCHours() < NIGHT_ENDS_AT;
}

/** The address of a day's own screen. */
export function dayPath(day: Day): string {
  return `/day/${day}`;
}
