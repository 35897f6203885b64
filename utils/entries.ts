import isEqual from 'fast-deep-equal';
import type {
  Change,
  DailyEntry,
  DailyKind,
  Entry,
  EntryKind,
  EntryOf,
  RecordEntry,
} from '@/types/entry';
import type { DailyAssessment, Day, DiaryRecords } from '@/types/records';
import { dayOf } from './days';
import { noRecords } from './records';

/** The list that holds each kind of entry that is a record of its own. */
export const LIST_OF_KIND = {
  bowel: 'bowelMovements',
  pain: 'painReadings',
  note: 'notes',
  weight: 'weightEntries',
} as const satisfies Record<RecordEntry['kind'], keyof DiaryRecords>;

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
  const { date } = assessment;
  const answers = [
    { kind: 'well-being', date, value: assessment.wellBeing, updatedAt: assessment.wellBeingAt },
    { kind: 'mass', date, value: assessment.abdominalMass, updatedAt: assessment.abdominalMassAt },
    {
      kind: 'complications',
      date,
      value: assessment.complications,
      updatedAt: assessment.complicationsAt,
    },
  ];
  return answers.filter((answer): answer is DailyEntry => answer.value !== null);
}

function assessmentOf(date: Day, answers: DailyEntry[]): DailyAssessment {
  const wellBeing = findEntry(answers, 'well-being');
  const mass = findEntry(answers, 'mass');
  const complications = findEntry(answers, 'complications');
  return {
    date,
    wellBeing: wellBeing?.value ?? null,
    wellBeingAt: wellBeing?.updatedAt ?? null,
    abdominalMass: mass?.value ?? null,
    abdominalMassAt: mass?.updatedAt ?? null,
    complications: complications?.value ?? null,
    complicationsAt: complications?.updatedAt ?? null,
  };
}

/** Records as rows: first those that belong to a whole day, then the timed ones in order. */
export function entriesOf(records: DiaryRecords): Entry[] {
  const rows = {
    dailyAssessments: records.dailyAssessments.flatMap(answersOf),
    weightEntries: records.weightEntries.map((record) => ({ kind: 'weight', ...record })),
    bowelMovements: records.bowelMovements.map((record) => ({ kind: 'bowel', ...record })),
    painReadings: records.painReadings.map((record) => ({ kind: 'pain', ...record })),
    notes: records.notes.map((record) => ({ kind: 'note', ...record })),
  } satisfies Record<keyof DiaryRecords, Entry[]>;
  const time = (entry: Entry): string => ('occurredAt' in entry ? entry.occurredAt : '');
  return Object.values<Entry[]>(rows)
    .flat()
    .sort((a, b) => Number(time(a) > time(b)) - Number(time(a) < time(b)));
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
      (records[LIST_OF_KIND[kind]] as (typeof record)[]).push(record);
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
