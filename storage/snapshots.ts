import { between, eq } from 'drizzle-orm';
import type { Day, DayRange, DiaryDay, HbiSnapshot } from '@/types/records';
import { isEmpty } from '@/utils/records';
import { write, type Db, read } from './database';
import { readDay, readDays } from './records';
import { putRows } from './rows';
import { hbiSnapshots, ONLY_ROW, snapshotZone } from './schema';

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

/** Scores each day that has entries, in a range or in the whole diary, with one read. */
export async function rescoreRange(db: Db, range?: DayRange): Promise<void> {
  const snapshots = (await readDays(db, range)).map(({ snapshot }) => snapshot);
  await putRows(db, hbiSnapshots, snapshots);
}

export async function rescoreAll(db: Db): Promise<void> {
  await db.delete(hbiSnapshots);
  await rescoreRange(db);
}

/** Regroups the diary into the days of `zone`, unless it already is. */
export async function alignSnapshots(zone: string): Promise<void> {
  const [built] = await read(async (db) => db.select().from(snapshotZone));
  if (built?.zone === zone) return;
  await write(async (db) => {
    await rescoreAll(db);
    await putRows(db, snapshotZone, [{ id: ONLY_ROW, zone }]);
  });
}
