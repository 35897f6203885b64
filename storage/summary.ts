import { between } from 'drizzle-orm';
import type { DayRange, DiaryDay } from '@/types/records';
import type { RangeSummary } from '@/types/summary';
import { countDays } from '@/utils/days';
import { summariseDays } from '@/utils/summary';
import { read } from './database';
import { readDays } from './records';
import { hbiSnapshots } from './schema';

/** The most days that are read at once. */
const SLICE_DAYS = 90;

/** Cut along the days that have entries, so that empty years cost nothing. */
async function slicesOf(range: DayRange): Promise<DayRange[]> {
  if (countDays(range) <= SLICE_DAYS) return [range];
  const { date } = hbiSnapshots;
  const days = await read(async (db) =>
    db
      .select({ date })
      .from(hbiSnapshots)
      .where(between(date, range.start, range.end))
      .orderBy(date),
  );
  return Array.from({ length: Math.ceil(days.length / SLICE_DAYS) }, (_, slice) => ({
    start: days[slice * SLICE_DAYS].date,
    end: days[Math.min((slice + 1) * SLICE_DAYS, days.length) - 1].date,
  }));
}

/**
 * Each slice takes its own turn at the database, so that taps and saves get in between.
 * Stops early, with an error, once it is aborted.
 */
export async function readSummary(range: DayRange, signal: AbortSignal): Promise<RangeSummary> {
  const days: DiaryDay[] = [];
  for (const slice of await slicesOf(range)) {
    if (signal.aborted) throw new Error('The summary is no longer wanted.');
    days.push(...(await read((db) => readDays(db, slice))));
  }
  return summariseDays(days, range);
}
