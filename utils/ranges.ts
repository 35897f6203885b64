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

/** Why a range cannot be used, or null if it can. Without `today` it may reach into the future. */
export function refusalOfRange({ start, end }: DayRange, today?: Day): Refusal | null {
  if (today && (start > today || end > today)) return new Refusal('insights.range.future');
  return start > end ? new Refusal('insights.range.reversed') : null;
}

export function checkRange(range: DayRange, today?: Day): void {
  const refusal = refusalOfRange(range, today);
  if (refusal) throw refusal;
}
