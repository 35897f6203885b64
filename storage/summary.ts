import { between, gt, max, min } from 'drizzle-orm';
import type { Day, DayRange, DiaryDay } from '@/types/records';
import type { RangeSummary } from '@/types/summary';
import { countDays } from '@/utils/days';
import { summariseDays } from '@/utils/summary';
import { read, type Db } from './database';
import { readDays } from './records';
import { hbiSnapshots } from './schema';

/** A summary reads at most this many days at once. */
const SUMMARY_SLICE_DAYS = 120;

/** Cut along the days that have entries, so that empty years cost nothing. */
async function slicesOf(range: DayRange, sliceDays: number): Promise<DayRange[]> {
  if (countDays(range) <= sliceDays) return [range];
  const { date } = hbiSnapshots;
  const days = await read(async (db) =>
    db
      .select({ date })
      .from(hbiSnapshots)
      .where(between(date, range.start, range.end))
      .orderBy(date),
  );
  return Array.from({ length: Math.ceil(days.length / sliceDays) }, (_, slice) => ({
    start: days[slice * sliceDays].date,
    end: days[Math.min((slice + 1) * sliceDays, days.length) - 1].date,
  }));
}

/**
 * Hands over a range's days a slice at a time, with the share that is done. Each slice takes its
 * own turn at the database, so that taps and saves get in between.
 */
export async function readInSlices(
  range: DayRange,
  sliceDays: number,
  take: (days: DiaryDay[], done: number) => Promise<void>,
): Promise<void> {
  const slices = await slicesOf(range, sliceDays);
  const readSlice = async (at: number): Promise<DiaryDay[]> =>
    at < slices.length ? read((db) => readDays(db, slices[at])) : [];
  let days = await readSlice(0);
  for (let done = 1; done <= slices.length; done += 1) {
    [days] = await Promise.all([readSlice(done), take(days, done / slices.length)]);
  }
}

/** Stops early, with an error, once it is aborted. */
export async function readSummary(
  range: DayRange,
  today: Day,
  signal: AbortSignal,
): Promise<RangeSummary> {
  const days: DiaryDay[] = [];
  await readInSlices(range, SUMMARY_SLICE_DAYS, async (slice) => {
    if (signal.aborted) throw new Error('The summary is no longer wanted.');
    days.push(...slice);
  });
  return summariseDays(days, range, today);
}

/** From the first to the last day after today that has an entry, if there is one. */
export async function readDaysAhead(db: Db, today: Day): Promise<DayRange | null> {
  const { date } = hbiSnapshots;
  const [{ start, end }] = await db
    .select({ start: min(date), end: max(date) })
    .from(hbiSnapshots)
    .where(gt(date, today));
  return start && end ? { start, end } : null;
}
