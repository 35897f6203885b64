import type { Day, DayRange } from '@/types/records';
import { shiftDay } from './days';
import { shiftMonth } from './months';
import { Refusal } from './refusal';

/** `end` and the days before it, `count` in all. */
export function lastDays(count: number, end: Day): DayRange {
  return { start: shiftDay(end, 1 - count), end };
}

export function lastMonths(count: number, end: Day): DayRange {
  return { start: shiftDay(shiftMonth(end, -count), 1), end };
}

/** A file's dates as the user chose them. Without a `to` they end on the day that it is made. */
export interface Dates {
  from: Day | { days: number } | { months: number };
  to: Day | null;
}

export const USUAL_DAYS = 30;
export const USUAL_DATES: Dates = { from: { days: USUAL_DAYS }, to: null };

/** An export's open dates reach `lastDay`, when entries lie after today. */
export function rangeOfDates({ from, to }: Dates, today: Day, lastDay = today): DayRange {
  const end = to ?? lastDay;
  if (typeof from === 'string') return { start: from, end };
  const { start } = 'days' in from ? lastDays(from.days, today) : lastMonths(from.months, today);
  return { start, end };
}

/** Why a range cannot be used, or null if it can. Without `today` it may reach into the future. */
export function refusalOfRange({ start, end }: DayRange, today?: Day): Refusal | null {
  if (today && (start > today || end > today)) return new Refusal('insights.range.future');
  return start > end ? new Refusal('insights.range.reversed') : null;
}

export function checkRange(range: DayRange, today?: Day): void {
  const refusal = refusalOfRange(range, today);
  if (refusal) throw refusal;
}
