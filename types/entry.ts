import type { Complication, MassLevel, WellBeingLevel } from '@/constants/scales';
import type { BowelMovement, Day, Instant, Note, PainReading, WeightEntry } from './records';

export const ENTRY_KINDS = [
  'bowel',
  'pain',
  'well-being',
  'complications',
  'mass',
  'weight',
  'note',
] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** One field of a day's assessment, which the user adds, edits and deletes on its own. */
export type DailyEntry = { date: Day; updatedAt: Instant } & (
  | { kind: 'well-being'; value: WellBeingLevel }
  | { kind: 'mass'; value: MassLevel }
  | { kind: 'complications'; value: Complication[] }
);
export type DailyKind = DailyEntry['kind'];

export type RecordEntry =
  | ({ kind: 'bowel' } & BowelMovement)
  | ({ kind: 'pain' } & PainReading)
  | ({ kind: 'note' } & Note)
  | ({ kind: 'weight' } & WeightEntry);

/** One row of the diary, as the user sees it. */
export type Entry = RecordEntry | DailyEntry;
export type EntryOf<Kind extends EntryKind> = Extract<Entry, { kind: Kind }>;

/** An add has no `before`, a delete has no `after`, and an edit or a move has both. */
export interface Change {
  before: Entry | null;
  after: Entry | null;
}
