import { and, between, desc, gte, lt, ne, sql } from 'drizzle-orm';
import type { PainRegion } from '@/constants/scales';
import type { Day, DayRange, DiaryRecords } from '@/types/records';
import { instantsOf } from '@/utils/days';
import type { Db } from './database';
import { bowelMovements, dailyAssessments, notes, painReadings, weightEntries } from './schema';

type Bounds = DayRange & ReturnType<typeof instantsOf>;

/** Text that sorts before and after every date and instant. */
const ALL_TIME: Bounds = { start: '', end: '~', from: '', until: '~' };

function prepareReads(db: Db) {
  const slot = (name: keyof Bounds) => sql.placeholder(name);
  const timed = <Table extends typeof bowelMovements | typeof painReadings | typeof notes>(
    table: Table,
  ) =>
    db
      .select()
      .from(table)
      .where(and(gte(table.occurredAt, slot('from')), lt(table.occurredAt, slot('until'))))
      .orderBy(table.occurredAt, table.id)
      .prepare();
  return {
    bowelMovements: timed(bowelMovements),
    painReadings: timed(painReadings),
    notes: timed(notes),
    dailyAssessments: db
      .select()
      .from(dailyAssessments)
      .where(between(dailyAssessments.date, slot('start'), slot('end')))
      .orderBy(dailyAssessments.date)
      .prepare(),
    weightEntries: db
      .select()
      .from(weightEntries)
      .where(between(weightEntries.date, slot('start'), slot('end')))
      .orderBy(weightEntries.date, weightEntries.recordedAt, weightEntries.id)
      .prepare(),
  };
}

// Every save reads its day, so these queries are built once.
const preparedReads = new WeakMap<Db, ReturnType<typeof prepareReads>>();

/** The records of a range, or of the whole diary. */
export async function readRecords(db: Db, range?: DayRange): Promise<DiaryRecords> {
  if (!preparedReads.has(db)) preparedReads.set(db, prepareReads(db));
  const reads = preparedReads.get(db)!;
  const bounds = { ...(range ? { ...range, ...instantsOf(range) } : ALL_TIME) };
  // Sent together, because each statement costs up to three round trips to SQLite's thread.
  const lists = Object.entries(reads).map(async ([name, query]) => [name, await query.all(bounds)]);
  return Object.fromEntries(await Promise.all(lists));
}

export function readDay(db: Db, day: Day): Promise<DiaryRecords> {
  return readRecords(db, { start: day, end: day });
}

/** The regions of the latest pain reading that names any. */
export async function readLastRegions(db: Db): Promise<PainRegion[]> {
  const [last] = await db
    .select({ regions: painReadings.regions })
    .from(painReadings)
    .where(ne(painReadings.regions, []))
    .orderBy(desc(painReadings.occurredAt))
    .limit(1);
  return last?.regions ?? [];
}
