import { between, eq, getTableName } from 'drizzle-orm';
import type { Day, DayRange, DiaryDay, HbiSnapshot } from '@/types/records';
import { shiftDay } from '@/utils/days';
import { isEmpty } from '@/utils/records';
import { write, type Db } from './database';
import { readDay, readDays } from './records';
import { putRows } from './rows';
import { hbiSnapshots, ONLY_ROW, RECORD_TABLES, snapshotZone } from './schema';

export function readSnapshots(db: Db, { start, end }: DayRange): Promise<HbiSnapshot[]> {
  return db
    .select()
    .from(hbiSnapshots)
    .where(between(hbiSnapshots.date, start, end))
    .orderBy(hbiSnapshots.date);
}

/** Scores a day from what is stored, and returns it. */
export async function rescoreDay(db: Db, day: Day): Promise<DiaryDay> {
  const scored = await readDay(db, day);
  if (isEmpty(scored.records)) await db.delete(hbiSnapshots).where(eq(hbiSnapshots.date, day));
  else await putRows(db, hbiSnapshots, [scored.snapshot]);
  return scored;
}

/** Scores each day in a range that has entries, with one read. */
export async function rescoreRange(db: Db, range: DayRange): Promise<void> {
  const snapshots = (await readDays(db, range)).map(({ snapshot }) => snapshot);
  await putRows(db, hbiSnapshots, snapshots);
}

/** Ranges that between them cover the diary, one for each year that has entries. */
async function yearsOfDiary(db: Db): Promise<DayRange[]> {
  const selects = Object.values(RECORD_TABLES).map((table) => {
    const { name } = 'date' in table ? table.date : table.occurredAt;
    return `SELECT DISTINCT substr(${name}, 1, 4) FROM ${getTableName(table)}`;
  });
  const rows = await db.connection.query(`${selects.join(' UNION ')} ORDER BY 1`);
  // Instants are in UTC, so a local day can lie one outside their year.
  const starts = rows.map(([year]) => shiftDay(`${year}-01-01`, -1));
  return rows.map(([year], index) => ({
    start: starts[index],
    end: index + 1 < rows.length ? shiftDay(starts[index + 1], -1) : shiftDay(`${year}-12-31`, 1),
  }));
}

/** Regroups the diary into the days of `zone`, a year at a time so that the screen can draw. */
export function regroupDays(zone: string, onProgress: (share: number) => void): Promise<void> {
  return write(async (db) => {
    await db.delete(hbiSnapshots);
    const years = await yearsOfDiary(db);
    for (const [done, year] of years.entries()) {
      if (done > 0) onProgress(done / years.length);
      await rescoreRange(db, year);
    }
    await putRows(db, snapshotZone, [{ id: ONLY_ROW, zone }]);
  });
}

/** Whether at least `count` days in a range have entries. It reads no more than that many. */
export async function hasDays(db: Db, { start, end }: DayRange, count: number): Promise<boolean> {
  const { date } = hbiSnapshots;
  const days = await db
    .select({ date })
    .from(hbiSnapshots)
    .where(between(date, start, end))
    .limit(count);
  return days.length === count;
}
