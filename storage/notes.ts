import { desc, sql } from 'drizzle-orm';
import type { Note } from '@/types/records';
import { read, type Db } from './database';
import { notes } from './schema';

const PAGE_SIZE = 30;
/** A search reads this many notes at once, so that typing and saves get in between. */
const SEARCH_SLICE = 400;

/** A note's place in the list. */
export type NotePlace = Pick<Note, 'occurredAt' | 'id'>;

export interface NotePage {
  search: string;
  notes: Note[];
  hasMore: boolean;
}

/** SQLite ignores case in ASCII alone, and never accents. Upper case also makes ß and ss alike. */
const plainLetters = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase();

function readSlice(db: Db, after: NotePlace | null, limit: number): Promise<Note[]> {
  const { occurredAt, id } = notes;
  return db
    .select()
    .from(notes)
    .where(after ? sql`(${occurredAt}, ${id}) < (${after.occurredAt}, ${after.id})` : undefined)
    .orderBy(desc(occurredAt), desc(id))
    .limit(limit);
}

/** The next notes, newest first, that hold `search`. Stops early, with an error, once aborted. */
export async function readNotePage(
  search: string,
  after: NotePlace | null,
  signal: AbortSignal,
): Promise<NotePage> {
  const wanted = plainLetters(search);
  const limit = wanted === '' ? PAGE_SIZE + 1 : SEARCH_SLICE;
  const found: Note[] = [];
  for (let place = after; found.length <= PAGE_SIZE;) {
    if (signal.aborted) throw new Error('The search is no longer wanted.');
    const slice = await read((db) => readSlice(db, place, limit));
    found.push(...slice.filter(({ text }) => plainLetters(text).includes(wanted)));
    if (slice.length < limit) break;
    place = slice[limit - 1];
  }
  return { search, notes: found.slice(0, PAGE_SIZE), hasMore: found.length > PAGE_SIZE };
}
