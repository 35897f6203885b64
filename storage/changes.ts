import { eq } from 'drizzle-orm';
import { KINDS } from '@/constants/kinds';
import type { Change, Entry, RecordEntry } from '@/types/entry';
import type { Day, DiaryDay } from '@/types/records';
import { dayOfEntry, entriesOf, isDaily, keyOf, recordsOf, saysTheSame } from '@/utils/entries';
import { noRecords } from '@/utils/records';
import { Refusal } from '@/utils/refusal';
import { stampAfter } from '@/utils/stamps';
import { checkEntry } from '@/utils/validation';
import { read, write, type Db } from './database';
import { recordDeletion, stampForSave } from './deletions';
import { putRecords } from './records';
import { putStatement } from './rows';
import { dailyAssessments, hbiSnapshots, RECORD_TABLES } from './schema';
import { rescoreDay } from './snapshots';

export interface Committed {
  /** What happened to each place, with what it really held before. `revertChanges` takes these. */
  changes: Change[];
  /** The days that were touched, as they now stand. */
  days: DiaryDay[];
}

/** The row that holds an entry. A day's answers share one. */
function rowOf(entry: Entry) {
  if (isDaily(entry)) {
    return { list: 'dailyAssessments', match: eq(dailyAssessments.date, entry.date) } as const;
  }
  const list = KINDS[entry.kind].list;
  return { list, match: eq(RECORD_TABLES[list].id, entry.id) };
}

/** Puts `next` in the place of `entry`, or empties that place. */
async function fillPlace(db: Db, entry: Entry, next: Entry | null): Promise<Change> {
  const key = keyOf(entry);
  const { list, match } = rowOf(entry);
  const table = RECORD_TABLES[list];
  const inRow = entriesOf({ ...noRecords(), [list]: await db.select().from(table).where(match) });
  const before = inRow.find((held) => keyOf(held) === key) ?? null;
  const after = next && { ...next, updatedAt: await stampForSave(db, key, before?.updatedAt) };
  if (before && !after) await recordDeletion(db, key, before.updatedAt);

  const kept = inRow.filter((held) => held !== before).concat(after ?? []);
  if (kept.length > 0) await putRecords(db, recordsOf(kept));
  else await db.delete(table).where(match);
  return { before, after };
}

function daysOf(entry: Entry | null): Day[] {
  if (!entry) return [];
  return 'loggedOn' in entry ? [dayOfEntry(entry), entry.loggedOn] : [entry.date];
}

async function applyChange(db: Db, { before, after }: Change): Promise<Change[]> {
  const leavesItsPlace = before && (!after || keyOf(before) !== keyOf(after));
  return [
    ...(leavesItsPlace ? [await fillPlace(db, before, null)] : []),
    ...(after ? [await fillPlace(db, after, after)] : []),
  ];
}

/** A record that was just given its id has nothing to replace, which spares a tap two reads. */
async function addRecord(db: Db, record: RecordEntry): Promise<Change> {
  const after = { ...record, updatedAt: stampAfter(null) };
  await putRecords(db, recordsOf([after]));
  return { before: null, after };
}

async function rescoreTouched(db: Db, changes: Change[]): Promise<Committed> {
  const days: DiaryDay[] = [];
  for (const day of new Set(
    changes.flatMap(({ before, after }) => [after, before].flatMap(daysOf)),
  )) {
    days.push(await rescoreDay(db, day));
  }
  return { changes: changes.filter(({ before, after }) => before ?? after), days };
}

/** Writes entries and the snapshots of the days they touch, in one transaction. */
export async function commitChanges(changes: Change[]): Promise<Committed> {
  for (const { before, after } of changes) if (after) checkEntry(after, before, new Date());
  return write(async (db) => {
    const applied: Change[] = [];
    for (const { before, after } of changes) {
      if (!before && after && !isDaily(after)) applied.push(await addRecord(db, after));
      else applied.push(...(await applyChange(db, { before, after })));
    }
    return rescoreTouched(db, applied);
  });
}

/** Takes back what was committed, unless something newer has taken the place of any of it. */
export function revertChanges(changes: Change[]): Promise<Committed> {
  return write(async (db) => {
    const applied: Change[] = [];
    for (const { before, after } of changes) {
      applied.push(...(await applyChange(db, { before: after, after: before })));
    }
    const reverted = await rescoreTouched(db, applied);
    const untouched =
      reverted.changes.length === changes.length &&
      reverted.changes.every(({ before }, index) => saysTheSame(before, changes[index].after));
    if (!untouched) throw new Refusal('today.undoRefused');
    return reverted;
  });
}

/** Readies what a one-tap log writes, so that the first after a start is as quick as the rest. */
export function prepareForTaps(): Promise<void> {
  const { bowelMovements, painReadings } = RECORD_TABLES;
  return read(async ({ connection }) => {
    for (const table of [bowelMovements, painReadings, dailyAssessments, hbiSnapshots]) {
      await connection.prepare(putStatement(table, 1));
    }
  });
}
