import type { Item, ItemGroup, RestoreEffects } from '@/types/backup';
import type { Day } from '@/types/records';
import { dayOfEntry } from '@/utils/entries';
import { groupOf } from '@/utils/mergeDiaries';
import { clockAt } from '@/utils/reminders';
import { formatDay, formatTime } from './dateFormats';
import { describeEntry } from './describeEntry';
import { describeWeekdays } from './describeWeekdays';
import type { Wording } from './phrases';

type Words = Pick<Wording, 't' | 'locale'>;

/** "3 entries and 1 reminder". Empty for no items. */
function countItems(items: Item[], { t }: Words): string {
  const reminders = items.filter(({ kind }) => kind === 'reminder').length;
  const counts = { entries: items.length - reminders, reminders };
  const [first = '', second] = (['entries', 'reminders'] as const)
    .filter((things) => counts[things] > 0)
    .map((things) => t(`backup.count.${things}`, { count: counts[things] }));
  return second ? t('backup.and', { first, second }) : first;
}

/** The day of each entry that lies after today, in order. */
function daysAfter(today: Day, items: Item[]): Day[] {
  return items
    .flatMap((item) => {
      if (item.kind === 'reminder') return [];
      // Comparing text first spares nearly every entry the local-time maths.
      return ('date' in item ? item.date : item.occurredAt) > today ? dayOfEntry(item) : [];
    })
    .filter((day) => day > today)
    .sort();
}

/** Sentences that total what a restore will do, or did. */
export function describeRestore(
  effects: RestoreEffects,
  tense: 'will' | 'did',
  today: Day,
  words: Words,
): string[] {
  const { t, locale } = words;
  const { added, removed, deletedHere, newerHere } = effects;
  const changed = effects.changed.map(({ after }) => after);
  const lines: string[] = (['added', 'changed', 'removed'] as const).flatMap((effect) => {
    const what = countItems({ added, changed, removed }[effect], words);
    return what ? t(`backup.${tense}.${effect}`, { what }) : [];
  });
  if (lines.length === 0) {
    if (newerHere + deletedHere.length > 0) lines.push(t(`backup.${tense}.nothing`));
    else lines.push(t(effects.emptyFile ? 'backup.holdsNothing' : 'backup.nothingNew'));
  }
  if (newerHere > 0) lines.push(t('backup.newerHere', { count: newerHere }));
  // A preview lists these, each with a tick.
  if (deletedHere.length > 0 && tense === 'did') {
    lines.push(t('backup.deletedHere', { count: deletedHere.length }));
  }
  const ahead = daysAfter(today, [...added, ...changed]);
  if (ahead.length > 0) {
    const day = formatDay(ahead[0], 'medium', locale);
    lines.push(t('backup.future', { count: ahead.length, day }));
  }
  const settings = Object.values(effects.settings).map((value) => t(`settings.option.${value}`));
  if (settings.length > 0) lines.push(t(`backup.${tense}.settings`, { what: settings.join(', ') }));
  return lines;
}

function nameGroup(group: ItemGroup, { t, locale }: Words): string {
  return group === 'reminders' ? t('reminders.title') : formatDay(group, 'weekdayMedium', locale);
}

/** All that the user would see of an item, so that two versions of it can be told apart. */
function nameItem(item: Item, wording: Wording): string {
  if (item.kind === 'reminder') {
    const days = describeWeekdays(item.weekdays, wording);
    const state = wording.t(item.enabled ? 'backup.preview.on' : 'backup.preview.off');
    return `${formatTime(clockAt(item.time), wording)} ${days} (${state})`;
  }
  const { title, detail } = describeEntry(item, wording);
  if (item.kind === 'well-being') return `${wording.t('entry.kind.well-being')}: ${title}`;
  if (!('occurredAt' in item)) return title;
  const plain = detail === '' || (item.kind === 'bowel' && !item.urgent && !item.blood);
  return `${formatTime(item.occurredAt, wording)} ${title}${plain ? '' : ` (${detail})`}`;
}

export interface ListedGroup {
  group: ItemGroup;
  name: string;
  lines: string[];
}

/** Sorts lines under their items' days, newest first and after any reminders. */
function byGroup(lines: [Item, string][], wording: Wording): ListedGroup[] {
  const groups = new Map<ItemGroup, string[]>();
  for (const [item, line] of lines) {
    const group = groupOf(item);
    groups.set(group, [...(groups.get(group) ?? []), line]);
  }
  return [...groups]
    .sort(([a], [b]) => (a < b ? 1 : -1))
    .map(([group, own]) => ({ group, name: nameGroup(group, wording), lines: own }));
}

/** What the file's later actions will change or remove here, by day and by name. */
export function listLosses({ changed, removed }: RestoreEffects, wording: Wording): ListedGroup[] {
  const { t } = wording;
  const changes = changed.map(({ before, after }): [Item, string] => {
    const [from, to] = [nameItem(before, wording), nameItem(after, wording)];
    if (groupOf(before) === groupOf(after))
      return [before, t('backup.preview.changes', { from, to })];
    return [
      before,
      t('backup.preview.moves', { from, to, day: nameGroup(groupOf(after), wording) }),
    ];
  });
  const removals = removed.map((item): [Item, string] => [
    item,
    t('backup.preview.removes', { what: nameItem(item, wording) }),
  ]);
  return byGroup([...changes, ...removals], wording);
}

/** What the file holds and was deleted here later, by day and by name. */
export function listDeletedHere({ deletedHere }: RestoreEffects, wording: Wording): ListedGroup[] {
  return byGroup(
    deletedHere.map((item) => [item, nameItem(item, wording)]),
    wording,
  );
}
