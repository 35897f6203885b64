import { ENTRY_KINDS, KINDS } from '@/constants/kinds';
import type { Complication, Section, Topic } from '@/constants/scales';
import type { BowelMovement, DiaryDay } from '@/types/records';
import type { RangeSummary } from '@/types/summary';
import { countDays, loggedAtNight, shiftDay } from './days';
import { recordedPoints } from './hbi';

export const SYMPTOM_TOPICS: Section[] = ['hbi', 'bowel', 'pain', 'wellBeing', 'complications'];

const countMovements =
  (counts: (movement: BowelMovement) => boolean) =>
  ({ snapshot, records }: DiaryDay): number | null =>
    snapshot.movements === null ? null : records.bowelMovements.filter(counts).length;

/** A day's numbers, for its row and for the range's figures alike. Null was not recorded. */
export const DAY_FIGURES = {
  stools: { topic: 'bowel', of: ({ snapshot }) => snapshot.movements },
  liquid: { topic: 'bowel', of: ({ snapshot }) => recordedPoints(snapshot, 'liquidStools') },
  night: { topic: 'bowel', of: countMovements(loggedAtNight) },
  urgent: { topic: 'bowel', of: countMovements(({ urgent }) => urgent) },
  blood: { topic: 'bowel', of: countMovements(({ blood }) => blood) },
  pain: { topic: 'pain', of: ({ snapshot }) => snapshot.peakPain },
  wellBeing: { topic: 'wellBeing', of: ({ snapshot }) => snapshot.wellBeing },
} satisfies Record<string, { topic: Topic; of(day: DiaryDay): number | null }>;
export type DayFigure = keyof typeof DAY_FIGURES;

/** Null was not answered, and an empty list is the answer "none". */
export function complicationsOf({ records }: DiaryDay): Complication[] | null {
  return records.dailyAssessments.at(0)?.complications ?? null;
}

/** Whether a day has an entry of any kind that is reported under one of these topics. */
export function hasEntryUnder({ records }: DiaryDay, topics: readonly Section[]): boolean {
  return ENTRY_KINDS.some((name) => {
    const kind = KINDS[name];
    if (!topics.includes(kind.topic)) return false;
    return 'answer' in kind
      ? records.dailyAssessments.some((answers) => answers[kind.answer] !== null)
      : records[kind.list].length > 0;
  });
}

export interface LastDays {
  /** The days at the range's end that have no symptom entry, if they deserve a row. */
  silence: { days: number; hasOtherEntries: boolean } | null;
  /** Newest first. `afterJump` says that days are missing between this row and the one above. */
  rows: (DiaryDay & { afterJump: boolean })[];
}

/** The newest `count` days that have a symptom entry, and today besides if it has one. */
export function lastDaysRecorded(summary: RangeSummary, count: number): LastDays {
  const { symptomDays, days, range, today } = summary;
  const newest = symptomDays.at(-1)?.day;
  const shown = symptomDays.slice(newest === today ? -count - 1 : -count).reverse();
  const silent = countDays({ start: newest ? shiftDay(newest, 1) : range.start, end: range.end });
  const hasOtherEntries = days.at(-1)?.day !== newest;
  return {
    silence: silent >= 2 || !newest ? { days: silent, hasOtherEntries } : null,
    rows: shown.map((row, at) => ({
      ...row,
      afterJump: at > 0 && shiftDay(row.day, 1) !== shown[at - 1].day,
    })),
  };
}
