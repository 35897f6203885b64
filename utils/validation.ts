import type { Entry } from '@/types/entry';
import { dayOf } from './days';
import { dayOfEntry } from './entries';
import { Refusal } from './refusal';

export const NOTE_LIMIT = 2000;
const CLOCK_SLACK_MS = 5 * 60_000;

/** Counts code points, so that an emoji is one character. */
export function noteLength(text: string): number {
  return Array.from(text).length;
}

/** A note as it is stored. SQLite would cut it at a NUL, which pasted text can hold. */
export function tidyNote(text: string): string {
  return text.replaceAll('\0', '').trim();
}

const momentOf = (entry: Entry): string => ('date' in entry ? entry.date : entry.occurredAt);

/** Refuses an entry that may not be saved at `now`. One already in the future may stay there. */
export function checkEntry(entry: Entry, original: Entry | null, now: Date): void {
  if (entry.kind === 'note') {
    const length = noteLength(entry.text);
    if (length === 0) throw new Refusal('entry.note.empty');
    if (length > NOTE_LIMIT)
      throw new Refusal('entry.note.tooLong', { count: length - NOTE_LIMIT });
  }
  if (original && momentOf(entry) === momentOf(original)) return;
  if (dayOfEntry(entry) > dayOf(now)) throw new Refusal('entry.when.futureDay', {}, 'when');
  if ('occurredAt' in entry && Date.parse(entry.occurredAt) > now.getTime() + CLOCK_SLACK_MS) {
    throw new Refusal('entry.when.futureTime', {}, 'when');
  }
}
