import type { Day, DiaryRecords, TimedRecord } from '@/types/records';
import { dayOf, instantsOf } from './days';

export function noRecords(): DiaryRecords {
  return {
    bowelMovements: [],
    painReadings: [],
    dailyAssessments: [],
    weightEntries: [],
    notes: [],
  };
}

export function countRecords(records: DiaryRecords): number {
  return Object.values(records).reduce((sum: number, list: unknown[]) => sum + list.length, 0);
}

export function isEmpty(records: DiaryRecords): boolean {
  return countRecords(records) === 0;
}

/** Splits records by local day, in date order. Days without an entry are absent. */
export function groupByDay(records: DiaryRecords): Map<Day, DiaryRecords> {
  const days = new Map<Day, DiaryRecords>();
  const on = (day: Day): DiaryRecords => {
    if (!days.has(day)) days.set(day, noRecords());
    return days.get(day)!;
  };

  // Neighbours usually share a day, and comparing text is far cheaper than local-time maths.
  const bounds = new Map<Day, ReturnType<typeof instantsOf>>();
  let day = '';
  const dayFor = ({ occurredAt }: TimedRecord): Day => {
    const last = bounds.get(day);
    if (last && occurredAt >= last.from && occurredAt < last.until) return day;
    day = dayOf(occurredAt);
    if (!bounds.has(day)) bounds.set(day, instantsOf({ start: day, end: day }));
    return day;
  };

  for (const record of records.bowelMovements) on(dayFor(record)).bowelMovements.push(record);
  for (const record of records.painReadings) on(dayFor(record)).painReadings.push(record);
  for (const record of records.notes) on(dayFor(record)).notes.push(record);
  for (const record of records.dailyAssessments) on(record.date).dailyAssessments.push(record);
  for (const record of records.weightEntries) on(record.date).weightEntries.push(record);
  return new Map([...days].sort(([a], [b]) => (a < b ? -1 : 1)));
}
