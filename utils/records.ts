import { RECORD_LISTS } from '@/constants/kinds';
import type { Day, DiaryRecords, TimedRecord } from '@/types/records';
import { dayOf, instantsOf } from './days';

export function noRecords(): DiaryRecords {
  // A list that no kind of entry names is missing here, and does not compile.
  const records = {} as Record<(typeof RECORD_LISTS)[number], never[]>;
  for (const list of RECORD_LISTS) records[list] = [];
  return records;
}

export function countRecords(records: DiaryRecords): number {
  return RECORD_LISTS.reduce((sum, list) => sum + records[list].length, 0);
}

export function isEmpty(records: DiaryRecords): boolean {
  return countRecords(records) === 0;
}

/** Finds a timed record's local day. */
export function localDays(): (record: TimedRecord) => Day {
  // Neighbours usually share a day, and comparing text is far cheaper than local-time maths.
  const bounds = new Map<Day, ReturnType<typeof instantsOf>>();
  let day = '';
  return ({ occurredAt }) => {
    const last = bounds.get(day);
    if (last && occurredAt >= last.from && occurredAt < last.until) return day;
    day = dayOf(occurredAt);
    if (!bounds.has(day)) bounds.set(day, instantsOf({ start: day, end: day }));
    return day;
  };
}

/** Splits records by day, in date order. Days without an entry are absent. */
export function groupByDay(
  records: DiaryRecords,
  dayOfTimed: (record: TimedRecord) => Day,
): Map<Day, DiaryRecords> {
  const days = new Map<Day, DiaryRecords>();
  for (const list of RECORD_LISTS) {
    for (const record of records[list]) {
      const day = 'date' in record ? record.date : dayOfTimed(record);
      if (!days.has(day)) days.set(day, noRecords());
      (days.get(day)![list] as (typeof record)[]).push(record);
    }
  }
  return new Map([...days].sort(([a], [b]) => (a < b ? -1 : 1)));
}
