import { and, desc, lte, ne } from 'drizzle-orm';
import { RECORD_LISTS } from '@/constants/kinds';
import type { PainRegion } from '@/constants/scales';
import type { Day, DayRange, DiaryDay, DiaryRecords, Instant } from '@/types/records';
import { instantsOf, shiftDay } from '@/utils/days';
import { blankDay, scoreDays } from '@/utils/hbi';
import { noRecords } from '@/utils/records';
import type { Db } from './database';
import { putRows, rowsAsJson } from './rows';
import { painReadings, RECORD_TABLES } from './schema';

/** No two time zones are further apart than this. */
const ZONE_SPAN_DAYS = 2;

/** A timed record is also read for the day that it was logged on, in case travel took it from there. */
const TIME_IN_RANGE = `occurred_at BETWEEN ?5 AND ?6
  AND (occurred_at >= ?3 AND occurred_at < ?4 OR logged_on BETWEEN ?1 AND ?2)`;

/** One statement reads every list, since each statement is up to three round trips to SQLite. */
const SELECT_ALL = `SELECT ${RECORD_LISTS.map((list) => {
  const table = RECORD_TABLES[list];
  return `(${rowsAsJson(table, 'date' in table ? 'date BETWEEN ?1 AND ?2' : TIME_IN_RANGE)})`;
}).join()}`;

function boundsOf(range: DayRange | undefined): string[] {
  // Text that sorts before and after every date and instant.
  if (!range) return ['', '~', '', '~', '', '~'];
  const { start, end } = range;
  const own = instantsOf(range);
  const wide = instantsOf({
    start: shiftDay(start, -ZONE_SPAN_DAYS),
    end: shiftDay(end, ZONE_SPAN_DAYS),
  });
  return [start, end, own.from, own.until, wide.from, wide.until];
}

async function selectRecords(db: Db, range?: DayRange): Promise<DiaryRecords> {
  const [lists] = await db.connection.query(SELECT_ALL, boundsOf(range));
  const records = noRecords();
  // RECORD_TABLES is checked against the records' types.
  RECORD_LISTS.forEach((list, index) => (records[list] = JSON.parse(lists[index] as string)));
  return records;
}

/** The days that have an entry, scored, in a range or in the whole diary. */
export async function readDays(db: Db, range?: DayRange): Promise<DiaryDay[]> {
  const days = scoreDays(await selectRecords(db, range));
  return range ? days.filter(({ day }) => day >= range.start && day <= range.end) : days;
}

export async function readDay(db: Db, day: Day): Promise<DiaryDay> {
  return (await readDays(db, { start: day, end: day })).at(0) ?? blankDay(day);
}

/** Writes records as they are, over those with the same keys. */
export async function putRecords(
  db: Db,
  records: DiaryRecords,
  onProgress?: (rowsWritten: number) => void,
): Promise<void> {
  // This also fails to compile if a table has a column that its record lacks.
  const rows: { [List in keyof DiaryRecords]: (typeof RECORD_TABLES)[List]['$inferSelect'][] } =
    records;
  for (const list of RECORD_LISTS) await putRows(db, RECORD_TABLES[list], rows[list], onProgress);
}

/** The regions of the latest pain reading, up to `now`, that names any. */
export async function readLastRegions(db: Db, now: Instant): Promise<PainRegion[]> {
  const [last] = await db
    .select({ regions: painReadings.regions })
    .from(painReadings)
    .where(and(lte(painReadings.occurredAt, now), ne(painReadings.regions, [])))
    .orderBy(desc(painReadings.occurredAt))
    .limit(1);
  return last?.regions ?? [];
}
