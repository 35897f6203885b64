import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import type { Day, DayRange } from '@/types/records';
import { dayOf, shiftDay, startOf } from './days';

const WEEK = 7;
const A_SUNDAY = '2023-01-01';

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

export function daysOfMonth(month: Day): Day[] {
  const length = getDaysInMonth(startOf(month));
  return Array.from({ length }, (_, at) => month.slice(0, 8) + String(at + 1).padStart(2, '0'));
}

/** How many days of its week come before a day. */
export function placeInWeek(day: Day, firstWeekday: number): number {
  return (startOf(day).getDay() - firstWeekday + WEEK) % WEEK;
}

/** Any seven days in the order of the user's week, for their names. */
export function weekFrom(firstWeekday: number): Day[] {
  return Array.from({ length: WEEK }, (_, at) => shiftDay(A_SUNDAY, firstWeekday + at));
}
