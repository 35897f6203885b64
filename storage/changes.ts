import { eq } from 'drizzle-orm';
import type { Change } from '@/types/entry';
import type { Day, DiaryDay } from '@/types/records';
import {
  assessmentOf,
  dayOfEntry,
  entriesAfter,
  entriesOf,
  isDaily,
  isSameVersion,
  keyOf,
} from '@/utils/entries';
import { noRecords } from '@/utils/records';
import { Refusal } from '@/utils/refusal';
import { checkEntry } from '@/utils/validation';
import { write, type Db } from './database';
import { readDay } from './records';
import { putRows } from './rows';
import { bowelMovements, dailyAssessments, notes, painReadings, weightEntries } from './schema';
import { rescoreDay } from './snapshots';

const TABLES = { bowel: bowelMovements, pain: painReadings, note: notes, weight: weightEntries };

async function changeAssessment(db: Db, day: Day, change: Change): Promise<void> {
  const onDay = eq(dailyAssessments.date, day);
  const stored = await db.select().from(dailyAssessments).where(onDay);
  const entries = entriesOf({ ...noRecords(), dailyAssessments: stored });
  const next = assessmentOf(day, entriesAfter(day, entries, change), new Date().toISOString());
  if (next) await putRows(db, dailyAssessments, [next]);
  else await db.delete(dailyAssessments).where(onDay);
}

async function applyChange(db: Db, change: Change): Promise<DiaryDay[]> {
  const entries = [change.after, change.before].filter((entry) => entry !== null);
  const days = [...new Set(entries.map(dayOfEntry))];
  const [entry] = entries;
  if (isDaily(entry)) {
    for (const day of days) await changeAssessment(db, day, change);
  } else {
    const table = TABLES[entry.kind];
    if (change.after) await putRows(db, table, [entry]);
    else await db.delete(table).where(eq(table.id, entry.id));
  }
  const changed: DiaryDay[] = [];
  for (const day of days) changed.push({ day, records: await rescoreDay(db, day) });
  return changed;
}

/** Writes an entry and the snapshots of the days it touches, in one transaction, and returns them. */
export async function commitChange(change: Change): Promise<DiaryDay[]> {
  if (change.after) checkEntry(change.after, new Date());
  return write((db) => applyChange(db, change));
}

/** Takes back an add, a replacement or a delete, unless something newer has taken its place. */
export function revertChange({ before, after }: Change): Promise<DiaryDay[]> {
  const entry = (after ?? before)!;
  return write(async (db) => {
    const stored = entriesOf(await readDay(db, dayOfEntry(entry)));
    const current = stored.find((other) => keyOf(other) === keyOf(entry)) ?? null;
    if (!isSameVersion(current, after)) throw new Refusal('today.undoRefused');
    return applyChange(db, { before: after, after: before });
  });
}
