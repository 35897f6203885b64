import isEqual from 'fast-deep-equal';
import { DAILY_KINDS, ENTRY_KINDS, KINDS } from '@/constants/kinds';
import type { Change, DailyEntry, DailyKind, Entry, EntryKind, EntryOf } from '@/types/entry';
import type { DailyAssessment, Day, DiaryRecords } from '@/types/records';
import { dayOf } from './days';
import { noRecords } from './records';

export function isDaily(entry: Entry): entry is DailyEntry {
  return !('id' in entry);
}

export function dayOfEntry(entry: Entry): Day {
  return 'date' in entry ? entry.date : dayOf(entry.occurredAt);
}

/**
 * Names the place that an entry takes. A day has room for one daily entry of each kind, and a
 * Health sample for one weight, though two phones give it two ids.
 */
export function keyOf(entry: Entry): string {
  if (entry.kind === 'weight') return `weight-${entry.externalId ?? entry.id}`;
  return `${entry.kind}-${isDaily(entry) ? entry.date : entry.id}`;
}

export function findEntry<Kind extends EntryKind>(
  entries: Entry[],
  kind: Kind,
): EntryOf<Kind> | undefined {
  return entries.find((entry): entry is EntryOf<Kind> => entry.kind === kind);
}

/** A daily answer that is yet to be saved. */
export function answerFor<Kind extends DailyKind>(
  kind: Kind,
  date: Day,
  value: EntryOf<Kind>['value'],
): EntryOf<Kind> {
  return { kind, date, value, updatedAt: new Date().toISOString() } as EntryOf<Kind>;
}

function answersOf(assessment: DailyAssessment): DailyEntry[] {
  return DAILY_KINDS.flatMap((kind) => {
    const { answer } = KINDS[kind];
    const [value, updatedAt] = [assessment[answer], assessment[`${answer}At`]];
    return value === null ? [] : ({ kind, date: assessment.date, value, updatedAt } as DailyEntry);
  });
}

/** A day's assessment that holds these answers, and no others. */
export function assessmentOf(date: Day, answers: DailyEntry[]): DailyAssessment {
  const assessment: Record<string, unknown> = { date };
  for (const kind of DAILY_KINDS) {
    const { answer } = KINDS[kind];
    const given = findEntry(answers, kind);
    assessment[answer] = given?.value ?? null;
    assessment[`${answer}At`] = given?.updatedAt ?? null;
  }
  return assessment as unknown as DailyAssessment;
}

/** Records as rows: first those that belong to a whole day, then the timed ones in order. */
export function entriesOf(records: DiaryRecords): Entry[] {
  const ownRecords = ENTRY_KINDS.flatMap((kind) => {
    const { list } = KINDS[kind];
    return list === 'dailyAssessments' ? [] : records[list].map((row) => ({ kind, ...row }));
  });
  const time = (entry: Entry): string => ('occurredAt' in entry ? entry.occurredAt : '');
  return [...records.dailyAssessments.flatMap(answersOf), ...(ownRecords as Entry[])].sort(
    (a, b) => Number(time(a) > time(b)) - Number(time(a) < time(b)),
  );
}

/** One day's entries as the user sees them: "No bowel movement" gives way to a movement. */
export function entriesShown(day: DiaryRecords): Entry[] {
  const moved = day.bowelMovements.length > 0;
  return entriesOf(day).filter(({ kind }) => !(moved && kind === 'no-movement'));
}

/** The records that entries make up, in the order given. */
export function recordsOf(entries: Entry[]): DiaryRecords {
  const records = noRecords();
  const answers = new Map<Day, DailyEntry[]>();
  for (const entry of entries) {
    if (isDaily(entry)) {
      answers.set(entry.date, [...(answers.get(entry.date) ?? []), entry]);
    } else {
      const { kind, ...record } = entry;
      (records[KINDS[kind].list] as (typeof record)[]).push(record);
    }
  }
  records.dailyAssessments = [...answers].map(([date, own]) => assessmentOf(date, own));
  return records;
}

/** What a day would hold after changes that have not been saved. */
export function previewChanges(day: Day, records: DiaryRecords, changes: Change[]): DiaryRecords {
  const replaced = changes
    .flatMap(({ before, after }) => [before, after])
    .map((entry) => entry && keyOf(entry));
  return recordsOf([
    ...entriesOf(records).filter((entry) => !replaced.includes(keyOf(entry))),
    ...changes.flatMap(({ after }) => (after && dayOfEntry(after) === day ? after : [])),
  ]);
}

/** Whether two entries say the same, whenever each was last saved. */
export function saysTheSame(a: Entry | null, b: Entry | null): boolean {
  return isEqual(a && { ...a, updatedAt: '' }, b && { ...b, updatedAt: '' });
}
