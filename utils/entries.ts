import type { Change, DailyEntry, Entry, EntryKind, EntryOf } from '@/types/entry';
import type { DailyAssessment, Day, DiaryRecords, Instant } from '@/types/records';
import { dayOf } from './days';
import { noRecords } from './records';

export function isDaily(entry: Entry): entry is DailyEntry {
  return !('id' in entry);
}

export function dayOfEntry(entry: Entry): Day {
  return 'date' in entry ? entry.date : dayOf(entry.occurredAt);
}

/** Names the place that an entry takes: a day has room for one daily entry of each kind. */
export function keyOf(entry: Entry): string {
  return `${entry.kind}-${isDaily(entry) ? entry.date : entry.id}`;
}

export function findEntry<Kind extends EntryKind>(
  entries: Entry[],
  kind: Kind,
): EntryOf<Kind> | undefined {
  return entries.find((entry): entry is EntryOf<Kind> => entry.kind === kind);
}

function dailyEntriesOf(assessment: DailyAssessment): DailyEntry[] {
  const { date, wellBeing, abdominalMass, complications } = assessment;
  const entries: DailyEntry[] = [];
  if (wellBeing !== null) entries.push({ kind: 'well-being', date, value: wellBeing });
  if (abdominalMass !== null) entries.push({ kind: 'mass', date, value: abdominalMass });
  if (complications.length > 0) entries.push({ kind: 'complications', date, value: complications });
  return entries;
}

/** One day's rows: first those that belong to the whole day, then the timed ones in order. */
export function entriesOf(records: DiaryRecords): Entry[] {
  const timed = [
    ...records.bowelMovements.map((record) => ({ kind: 'bowel' as const, ...record })),
    ...records.painReadings.map((record) => ({ kind: 'pain' as const, ...record })),
    ...records.notes.map((record) => ({ kind: 'note' as const, ...record })),
  ].sort((a, b) => Number(a.occurredAt > b.occurredAt) - Number(a.occurredAt < b.occurredAt));
  return [
    ...records.dailyAssessments.flatMap(dailyEntriesOf),
    ...records.weightEntries.map((record) => ({ kind: 'weight' as const, ...record })),
    ...timed,
  ];
}

/** The assessment that one day's entries make up, or null if they leave it blank. */
export function assessmentOf(
  date: Day,
  entries: Entry[],
  updatedAt: Instant,
): DailyAssessment | null {
  const assessment = {
    date,
    wellBeing: findEntry(entries, 'well-being')?.value ?? null,
    abdominalMass: findEntry(entries, 'mass')?.value ?? null,
    complications: findEntry(entries, 'complications')?.value ?? [],
    updatedAt,
  };
  return dailyEntriesOf(assessment).length > 0 ? assessment : null;
}

/** One day's entries as they stand after a change, in no particular order. */
export function entriesAfter(day: Day, entries: Entry[], { before, after }: Change): Entry[] {
  const replaced = [before, after].map((entry) => entry && keyOf(entry));
  const kept = entries.filter((entry) => !replaced.includes(keyOf(entry)));
  return after && dayOfEntry(after) === day ? [...kept, after] : kept;
}

/** What a day would hold after a change that has not been saved. */
export function previewChange(day: Day, records: DiaryRecords, change: Change): DiaryRecords {
  const entries = entriesAfter(day, entriesOf(records), change);
  const assessment = assessmentOf(day, entries, new Date().toISOString());
  return {
    ...noRecords(),
    bowelMovements: entries.filter((entry) => entry.kind === 'bowel'),
    painReadings: entries.filter((entry) => entry.kind === 'pain'),
    dailyAssessments: assessment ? [assessment] : [],
  };
}

/** Whether two entries of one kind agree in every field. */
export function isSameVersion(a: Entry | null, b: Entry | null): boolean {
  if (!a || !b) return a === b;
  return Object.entries(a).every(([field, value]) => `${value}` === `${b[field as keyof Entry]}`);
}
