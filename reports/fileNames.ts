import type { DayRange } from '@/types/records';

/** A name for a range's file, without its ending, that no earlier file starts with. */
export function freshStem(what: 'report' | 'data', range: DayRange, taken: string[]): string {
  const base = `diary-${what}-${range.start}-to-${range.end}`;
  for (let copy = 1; ; copy += 1) {
    const stem = copy === 1 ? base : `${base}-${copy}`;
    if (!taken.some((name) => name.startsWith(stem))) return stem;
  }
}
