import { eq } from 'drizzle-orm';
import { KINDS } from '@/constants/kinds';
import type { Change, Entry, RecordEntry } from '@/types/entry';
import type { Day, DiaryDay } from '@/types/records';
import { dayOfEntry, entriesOf, isDaily, keyOf, recordsOf, saysTheSame } from '@/utils/entries';
import { noRecords } from '@/utils/records';
import { Refusal } from '@/utils/refusal';
import { stampAfter } from '@/utils/stamps';
import { checkEntry } from '@/utils/validation';
import { write, type Db } from './database';
import { clearDeletion, recordDeletion } from './deletions';
import { putDraft } from './drafts';
import { putRecords } from './records';
import { dailyAssessments, RECORD_TABLES } from './schema';
import { rescoreDay } from './snapshots';
import { validItem } from './validation';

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

/** The place that an entry takes: what it holds now, and a way to put something else there. */
interface Place {
  key: string;
  held: Entry | null;
  put(next: Entry | null): Promise<void>;
}

async function placeOf(db: Db, entry: Entry): Promise<Place> {
  const key = keyOf(entry);
  const { list, match } = rowOf(entry);
  const table = RECORD_TABLES[list];
  const inRow = entriesOf({ ...noRecords(), [list]: await db.select().from(table).where(match) });
  const held = inRow.find((other) => keyOf(other) === key) ?? null;
  return {
    key,
    held,
    async put(next) {
      const kept = inRow.filter((other) => other !== held).concat(next ?? []);
      if (kept.length > 0) await putRecords(db, recordsOf(kept));
      else await db.delete(table).where(match);
      // What was half typed over a note must not outlive it.
      if (entry.kind === 'note') await putDraft(db, key, null);
    },
  };
}

async function save(db: Db, entry: Entry): Promise<Change> {
  const { key, held, put } = await placeOf(db, entry);
  const deletedAt = held ? undefined : await clearDeletion(db, key);
  const after = { ...entry, updatedAt: stampAfter(held?.updatedAt ?? deletedAt) };
  await put(after);
  return { before: held, after, deletedAt };
}

async function remove(db: Db, entry: Entry): Promise<Change> {
  const { key, held, put } = await placeOf(db, entry);
  if (held) await recordDeletion(db, key, stampAfter(held.updatedAt));
  await put(null);
  return { before: held, after: null };
}

/** Leaves a place exactly as it was before a change, so that no restore can tell it happened. */
async function revert(db: Db, { before, after, deletedAt }: Change): Promise<Change> {
  const { key, held, put } = await placeOf(db, (after ?? before)!);
  if (!saysTheSame(held, after)) throw new Refusal('today.undoRefused');
  await put(before);
  if (before) await clearDeletion(db, key);
  else if (deletedAt) await recordDeletion(db, key, deletedAt);
  // A new record's id is its own, so this can reach only a copy in a backup made meanwhile.
  else if (held && !isDaily(held)) await recordDeletion(db, key, stampAfter(held.updatedAt));
  return { before: held, after: before };
}

function daysOf(entry: Entry | null): Day[] {
  if (!entry) return [];
  return 'loggedOn' in entry ? [dayOfEntry(entry), entry.loggedOn] : [entry.date];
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

function validEntry(entry: Entry): Entry {
  const { list } = KINDS[entry.kind];
  const [item] = recordsOf([entry])[list];
  return entriesOf({ ...noRecords(), [list]: [validItem(list, item)] })[0];
}

/** Writes entries and the snapshots of the days they touch, in one transaction. */
export async function commitChanges(changes: Change[]): Promise<Committed> {
  for (const { before, after } of changes) if (after) checkEntry(after, before, new Date());
  const valid = changes.map(({ before, after }) => ({ before, after: after && validEntry(after) }));
  return write(async (db) => {
    const applied: Change[] = [];
    for (const { before, after } of valid) {
      const leavesItsPlace = before && (!after || keyOf(before) !== keyOf(after));
      if (leavesItsPlace) applied.push(await remove(db, before));
      if (after)
        applied.push(await (before || isDaily(after) ? save(db, after) : addRecord(db, after)));
    }
    return rescoreTouched(db, applied);
  });
}

/** Takes back what was committed, unless something newer has taken the place of any of it. */
export function revertChanges(changes: Change[]): Promise<Committed> {
  return write(async (db) => {
    const applied: Change[] = [];
    for (const change of changes) applied.push(await revert(db, change));
    return rescoreTouched(db, applied);
  });
}

/** Loads the validation, which Metro would otherwise do during the first save. */
export function loadValidation(): unknown {
  return validItem;
}
