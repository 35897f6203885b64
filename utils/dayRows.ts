import type { DailyEntry, Entry, EntryKind } from '@/types/entry';
import type { Day, DiaryDay, HbiSnapshot } from '@/types/records';
import { answerFor, entriesOf, findEntry, saysTheSame } from './entries';
import { recordedPoints, type HbiPart } from './hbi';

/** The four rows of a day, and the parts of the HBI that each answers. */
const PARTS_OF_ROW = {
  bowel: ['liquidStools'],
  pain: ['pain'],
  'well-being': ['wellBeing'],
  checks: ['mass', 'complicationsCount'],
} satisfies Record<string, HbiPart[]>;
export type DayRow = keyof typeof PARTS_OF_ROW;

export const ROW_OF_KIND: Record<EntryKind, DayRow | null> = {
  bowel: 'bowel',
  'no-movement': 'bowel',
  pain: 'pain',
  'well-being': 'well-being',
  mass: 'checks',
  complications: 'checks',
  signs: null,
  weight: null,
  note: null,
};

/** A row's points, or null if nothing was logged for it. */
export function pointsOfRow(snapshot: HbiSnapshot, row: DayRow): number | null {
  const points = PARTS_OF_ROW[row].flatMap((part) => recordedPoints(snapshot, part) ?? []);
  return points.length > 0 ? points.reduce((sum, part) => sum + part) : null;
}

/** An answer about a lump or about complications. */
export type Check = Extract<DailyEntry, { kind: 'mass' | 'complications' }>;

export function checksOf(entries: Entry[]): Check[] {
  return [findEntry(entries, 'mass'), findEntry(entries, 'complications')].flatMap(
    (check) => check ?? [],
  );
}

export function isFinding(check: Check): boolean {
  return check.kind === 'mass' ? check.value > 0 : check.value.length > 0;
}

/** The latest answer to each question in these days. */
export function lastChecks(days: DiaryDay[]): Check[] {
  return checksOf(days.flatMap(({ records }) => entriesOf(records)).reverse());
}

/** What one tap can answer on a day. Neither short cut touches an answer that the day has. */
export function checkShortCuts(
  date: Day,
  answered: Check[],
  earlier: Check[],
): { neither: Check[]; still: Check[] } {
  const isOpen = ({ kind }: Check): boolean => !findEntry(answered, kind);
  const neither = [answerFor('mass', date, 0), answerFor('complications', date, [])];
  const still = earlier.filter(isOpen).map((check) => ({ ...check, date }));
  return { neither: neither.filter(isOpen), still: still.some(isFinding) ? still : [] };
}

/**
 * Whether to ask before `next` replaces a day's answer. Well-being always asks. The others ask
 * unless that answer was in view when the new one was chosen.
 */
export function mustAskToReplace(stored: DailyEntry, next: DailyEntry, seen: boolean): boolean {
  return !saysTheSame(stored, next) && (next.kind === 'well-being' || !seen);
}
