import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import type { Day, DayRange } from '@/types/records';
import { countDays, dayOf, shiftDay, startOf } from './days';

const WEEK = 7;

/** A month goes by its first day. */
export function monthOf(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

export function shiftMonth(month: Day, months: number): Day {
  return dayOf(addMonths(startOf(month), months));
}

export function rangeOfMonth(month: Day): DayRange {
  return { start: month, end: dayOf(endOfMonth(startOf(month))) };
}

/** The whole weeks that cover a month, with the days of its neighbours that fill them. */
export function weeksOf(month: Day, firstWeekday: number): Day[][] {
  const lead = (startOf(month).getDay() - firstWeekday + WEEK) % WEEK;
  const weeks = Math.ceil((lead + countDays(rangeOfMonth(month))) / WEEK);
  return Array.from({ length: weeks }, (_, week) =>
    Array.from({ length: WEEK }, (_, weekday) => shiftDay(month, week * WEEK + weekday - lead)),
  );
}
