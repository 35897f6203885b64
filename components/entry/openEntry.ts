import { router } from 'expo-router';
import type { Entry, EntryKind } from '@/types/entry';
import type { Day } from '@/types/records';
import { dayOfEntry, keyOf } from '@/utils/entries';

/** `checks` asks about the lump, the complications and the unscored signs on one screen. */
export type FormKind = EntryKind | 'checks';

export type EntryParams = {
  kind: FormKind;
  day?: Day;
  edit?: string;
  /** The Bristol type or pain score that was tapped to open the form. */
  tapped?: string;
  show?: 'places';
  /** The unsaved note to go on with. */
  draftKey?: string;
};

/** Starts the key of a new note's draft. Each day has its own, so one never replaces another. */
export const NEW_NOTE_DRAFT = 'new-note';

function open(params: EntryParams): void {
  router.push({ pathname: '/entry/[kind]', params });
}

export function openNewEntry(kind: FormKind, day: Day, tapped?: number): void {
  open({ kind, day, ...(tapped !== undefined && { tapped: String(tapped) }) });
}

export function openUnsavedNote(draftKey: string): void {
  open({ kind: 'note', draftKey });
}

export function openStoredEntry(entry: Entry, show?: EntryParams['show']): void {
  open({ kind: entry.kind, day: dayOfEntry(entry), edit: keyOf(entry), ...(show && { show }) });
}
