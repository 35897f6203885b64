import { and, desc, getTableColumns, getTableName, lte, ne } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { RECORD_LISTS } from '@/constants/kinds';
import type { PainRegion } from '@/constants/scales';
import type { Day, DayRange, DiaryDay, DiaryRecords, Instant } from '@/types/records';
import { instantsOf, shiftDay } from '@/utils/days';
import { blankDay, scoreDays } from '@/utils/hbi';
import { noRecords } from '@/utils/records';
import type { Db } from './database';
import { putRows } from './rows';
import { painReadings, RECORD_TABLES } from './schema';

/** No two time zones are further apart than this. */
const ZONE_SPAN_DAYS = 2;

/** The fields that put a list in time order, whichever of them it has. */
const ORDER = ['occurredAt', 'date', 'recordedAt', 'id'];

const LISTS = RECORD_LISTS.map((name) => {
  const rank = (field: string): number => [...ORDER, field].indexOf(field);
  const columns = Object.entries<SQLiteColumn>(getTableColumns(RECORD_TABLES[name]));
  return { name, columns: columns.sort(([a], [b]) => rank(a) - rank(b)) };
});

/**
 * One statement reads all five tables, since each statement is three round trips to SQLite's
 * thread. A row starts with the number of its list. A timed record is also read for the day that
 * it was logged on, which is how a day knows what a change of time zone took from it.
 */
function selectAll(): string {
  const width = Math.max(...LISTS.map(({ columns }) => columns.length));
  const selects = LISTS.map(({ name, columns }, list) => {
    const table = RECORD_TABLES[name];
    const names = Array.from({ length: width }, (_, index) => columns[index]?.[1].name ?? 'NULL');
    const inRange =
      'date' in table
        ? 'date BETWEEN ?1 AND ?2'
        : `occurred_at BETWEEN ?5 AND ?6
           AND (occurred_at >= ?3 AND occurred_at < ?4 OR logged_on BETWEEN ?1 AND ?2)`;
    return `SELECT ${list}, ${names.join()} FROM ${getTableName(table)} WHERE ${inRange}`;
  });
  return `${selects.join(' UNION ALL ')} ORDER BY 1, 2, 3, 4`;
}
const SELECT_ALL = selectAll();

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
  const records = noRecords();
  for (const row of await db.connection.query(SELECT_ALL, boundsOf(range))) {
    const { name, columns } = LISTS[row[0] as number];
    const record: Record<string, unknown> = {};
    columns.forEach(([field, column], index) => {
      const value = row[index + 1];
      record[field] = value === null ? null : column.mapFromDriverValue(value);
    });
    // RECORD_TABLES is checked against the records' types.
    (records[name] as object[]).push(record);
  }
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
