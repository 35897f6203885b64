import type { Change, Entry, EntryKind } from '@/types/entry';
import type { Day } from '@/types/records';
import { dayPath } from '@/utils/days';
import { dayOfEntry, isDaily } from '@/utils/entries';
import { formatTime } from './dateFormats';
import { describeEntry } from './describeEntry';
import { dayInSentence, listOf, type Wording } from './phrases';

export interface ChangeWords {
  message: string;
  /** For any screen that does not show the day: the day's address, and words that name it. */
  elsewhere?: { path: string; message: string };
}

/** "Pain", "9 bowel movements" or "Lump, complications". */
function nameKinds(entries: Entry[], { t }: Wording): string {
  const count = entries.length;
  if (count > 1 && entries[0].kind === 'bowel') return t('today.movementCount', { count });
  const kinds = [...new Set(entries.map(({ kind }) => kind))];
  if (kinds.length === 1) return t(`entry.kind.${kinds[0]}`);
  const nameOf = (kind: EntryKind): string =>
    kind === 'mass' ? t('hbi.question.mass') : t(`entry.kind.${kind}`).toLowerCase();
  return listOf(kinds.map(nameOf));
}

/** As `nameKinds`, but tells one record from the others of its day. */
function nameExactly(entries: Entry[], wording: Wording): string {
  const [entry] = entries;
  if (entries.length > 1 || isDaily(entry)) return nameKinds(entries, wording);
  const { title } = describeEntry(entry, wording);
  if (!('occurredAt' in entry)) return title;
  return wording.t('today.entryAt', { title, time: formatTime(entry.occurredAt, wording) });
}

/** What to say after changes are saved. */
export function describeChanges(changes: Change[], today: Day, wording: Wording): ChangeWords {
  const { t } = wording;
  const saved = changes.flatMap(({ after }) => after ?? []);
  const deleted = changes.flatMap(({ before, after }) => (before && !after ? before : []));
  const deletes =
    deleted.length > 0 ? [t('today.deleted', { what: nameExactly(deleted, wording) })] : [];
  if (saved.length === 0) return { message: deletes[0] };

  const day = dayOfEntry(saved[0]);
  const moved = changes.some(({ before }) => before && dayOfEntry(before) !== day);
  const values = { what: nameKinds(saved, wording), day: dayInSentence(day, today, wording) };
  const say = (key: 'saved' | 'savedTo' | 'movedTo'): string =>
    [t(`today.${key}`, values), ...deletes].join('. ');
  return {
    message: say('saved'),
    elsewhere: { path: dayPath(day), message: say(moved ? 'movedTo' : 'savedTo') },
  };
}

/** What to say after changes are undone. */
export function describeUndone(changes: Change[], today: Day, wording: Wording): ChangeWords {
  const { t } = wording;
  const back = changes.flatMap(({ before }) => before ?? []);
  const entries = back.length > 0 ? back : changes.flatMap(({ after }) => after ?? []);
  const [first] = entries;
  const replaced = changes.length === 1 && back.length === 1 && changes[0].after && isDaily(first);
  const message = t(replaced ? 'today.backTo' : back.length > 0 ? 'today.back' : 'today.removed', {
    what: nameExactly(entries, wording),
    value: describeEntry(first, wording).title,
  });
  const day = dayOfEntry(first);
  const named = t('today.onDay', { message, day: dayInSentence(day, today, wording) });
  return { message, elsewhere: { path: dayPath(day), message: named } };
}
