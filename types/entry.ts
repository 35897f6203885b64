import type { DailyKind, EntryKind, KINDS } from '@/constants/kinds';
import type { DailyAssessment, Day, DiaryRecords, Instant } from './records';

export type { DailyKind, EntryKind };
type RecordKind = Exclude<EntryKind, DailyKind>;

/** One field of a day's assessment, which the user adds, edits and deletes on its own. */
export type DailyEntry = {
  [Kind in DailyKind]: {
    kind: Kind;
    date: Day;
    value: NonNullable<DailyAssessment[(typeof KINDS)[Kind]['answer']]>;
    updatedAt: Instant;
  };
}[DailyKind];

export type RecordEntry = {
  [Kind in RecordKind]: { kind: Kind } & DiaryRecords[(typeof KINDS)[Kind]['list']][number];
}[RecordKind];

/** One row of the diary, as the user sees it. */
export type Entry = RecordEntry | DailyEntry;
export type EntryOf<Kind extends EntryKind> = Extract<Entry, { kind: Kind }>;

/** An add has no `before`, a delete has no `after`, and an edit or a move has both. */
export interface Change {
  before: Entry | null;
  after: Entry | null;
  /** When the empty place that an add filled had been deleted. Undo puts that back too. */
  deletedAt?: Instant;
}
