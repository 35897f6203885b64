import type { Day, DayRange } from '@/types/records';
import { shiftDay } from './days';
import { Refusal } from './refusal';

/** Today and the days before it, `count` in all. */
export function lastDays(count: number, today: Day): DayRange {
  return { start: shiftDay(today, 1 - count), end: today };
}

/** Why a range cannot be used, or null if it can. */
export function refusalOfRange({ start, end }: DayRange, today: Day): Refusal | null {
  if (start > today || end > today) return new Refusal('insights.range.future');
  return start > end ? new Refusal('insights.range.reversed') : null;
}

/** Refuses a range that is reversed or reaches past today. */
export function checkRange(range: DayRange, today: Day): void {
  const refusal = refusalOfRange(range, today);
  if (refusal) throw refusal;
}
