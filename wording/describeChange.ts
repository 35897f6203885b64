import type { Entry } from '@/types/entry';
import type { Day } from '@/types/records';
import { dayOfEntry } from '@/utils/entries';
import { formatTime } from './dateFormats';
import { describeEntry } from './describeEntry';
import { dayInSentence, type Wording } from './phrases';

function nameSaved(entries: Entry[], { t }: Wording): string {
  const [{ kind }] = entries;
  if (entries.length === 1) return t(`entry.kind.${kind}`);
  return kind === 'bowel' ? t('today.movementCount', { count: entries.length }) : t('entry.checks');
}

/** What to say after a save, on the entries' own day and on any other screen. */
export function describeSaved(
  entries: Entry[],
  moved: boolean,
  today: Day,
  wording: Wording,
): { here: string; elsewhere: string } {
  const { t } = wording;
  const what = nameSaved(entries, wording);
  const day = dayInSentence(dayOfEntry(entries[0]), today, wording);
  return {
    here: t('today.saved', { what }),
    elsewhere: t(moved ? 'today.movedTo' : 'today.savedTo', { what, day }),
  };
}

/** Names the entry, so that one Undo can be told from another. */
export function describeDeleted(entry: Entry, wording: Wording): string {
  const { t } = wording;
  const { title } = describeEntry(entry, wording);
  if ('occurredAt' in entry) {
    return t('today.deletedAt', { what: title, time: formatTime(entry.occurredAt, wording) });
  }
  return t('today.deleted', {
    what: entry.kind === 'weight' ? title : t(`entry.kind.${entry.kind}`),
  });
}
