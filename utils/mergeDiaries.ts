import isEqual from 'fast-deep-equal';
import type { Item, ItemGroup, ReminderItem, RestoreEffects } from '@/types/backup';
import type { Instant } from '@/types/records';
import { dayOfEntry } from './entries';
import { sameSchedule } from './reminders';
import { stampAfter } from './stamps';

/** The user's last action on one key. A delete has no item. */
export interface Version {
  key: string;
  stamp: Instant;
  item: Item | null;
}

export interface Merge {
  /** All that the diary holds afterwards. */
  items: Item[];
  /** What to write, with the item that each version replaces. */
  writes: (Version & { replaced: Item | null })[];
  effects: Omit<RestoreEffects, 'settings'>;
}

type Versions = Map<string, Version>;

/** Each phone works these out for itself, without a new stamp. */
const LOCAL_FIELDS = ['loggedOn', 'utcOffset', 'enabled'];
const UNSEEN_FIELDS = ['id', 'loggedOn', 'utcOffset', 'createdAt', 'updatedAt'];

function fieldsOf(item: Item, except: string[]): [string, unknown][] {
  return Object.entries(item)
    .filter(([field]) => !except.includes(field))
    .sort(([a], [b]) => (a < b ? -1 : 1));
}

function looksTheSame(a: Item, b: Item): boolean {
  return isEqual(a, b) || isEqual(fieldsOf(a, UNSEEN_FIELDS), fieldsOf(b, UNSEEN_FIELDS));
}

/**
 * The later stamp wins. So that every phone settles a tie alike, an edit beats a delete,
 * and two edits go by content.
 */
function beats(rival: Version, held: Version | undefined): boolean {
  if (!held) return true;
  if (rival.stamp !== held.stamp) return rival.stamp > held.stamp;
  if (!rival.item || !held.item) return rival.item !== null;
  if (isEqual(rival.item, held.item)) return false;
  return `${fieldsOf(rival.item, LOCAL_FIELDS)}` > `${fieldsOf(held.item, LOCAL_FIELDS)}`;
}

function latestOf(versions: Iterable<Version>, start?: Versions): Versions {
  const latest = new Map(start);
  for (const version of versions) {
    if (beats(version, latest.get(version.key))) latest.set(version.key, version);
  }
  return latest;
}

function remindersIn(versions: Versions): (Version & { item: ReminderItem })[] {
  return [...versions.values()].filter(
    (version): version is Version & { item: ReminderItem } => version.item?.kind === 'reminder',
  );
}

/** The reminder among `versions` that rings when `item` does. */
function twinOf(item: Item, versions: Versions): Item | undefined {
  if (item.kind !== 'reminder') return undefined;
  return remindersIn(versions).find((other) => sameSchedule(other.item, item))?.item;
}

/** One reminder set up on two phones has two ids. The later replaces the earlier. */
function dropTwins(merged: Versions): void {
  const reminders = remindersIn(merged);
  for (const version of reminders) {
    if (
      reminders.some((other) => sameSchedule(other.item, version.item) && beats(other, version))
    ) {
      const stamp = new Date(Date.parse(version.stamp) + 1).toISOString();
      merged.set(version.key, { key: version.key, stamp, item: null });
    }
  }
}

export function groupOf(item: Item): ItemGroup {
  return item.kind === 'reminder' ? 'reminders' : dayOfEntry(item);
}

/** Notes how a write shows to the user, if at all. */
function noteEffect(
  effects: Merge['effects'],
  { item, replaced }: Merge['writes'][number],
  held: Versions,
  merged: Versions,
): void {
  if (!item) {
    if (replaced && !twinOf(replaced, merged)) effects.removed.push(replaced);
    return;
  }
  const before = replaced ?? twinOf(item, held);
  if (!before) effects.added.push(item);
  else if (!looksTheSame(before, item)) effects.changed.push({ before, after: item });
}

/** Merges a file into the diary, key by key. In the groups of `bringBack`, it also undoes deletes. */
export function mergeDiaries(
  stored: Version[],
  incoming: Version[],
  bringBack: ItemGroup[],
): Merge {
  const effects: Merge['effects'] = {
    added: [],
    changed: [],
    removed: [],
    deletedHere: [],
    newerHere: 0,
    emptyFile: incoming.every(({ item }) => !item),
  };
  const [held, offered] = [latestOf(stored), latestOf(incoming)];
  const merged = latestOf(offered.values(), held);

  for (const { key, stamp: offeredAt, item } of offered.values()) {
    const winner = merged.get(key)!;
    if (!item || winner.stamp === offeredAt) continue;
    if (winner.item) {
      if (!looksTheSame(winner.item, item)) effects.newerHere += 1;
    } else if (!twinOf(item, merged)) {
      const stamp = stampAfter(winner.stamp);
      if (!bringBack.includes(groupOf(item))) effects.deletedHere.push(item);
      else merged.set(key, { key, stamp, item: { ...item, updatedAt: stamp } });
    }
  }
  dropTwins(merged);

  const merge: Merge = { items: [], writes: [], effects };
  for (const version of merged.values()) {
    if (version.item) merge.items.push(version.item);
    const previous = held.get(version.key);
    if (version !== previous) merge.writes.push({ ...version, replaced: previous?.item ?? null });
  }
  for (const write of merge.writes) noteEffect(effects, write, held, merged);
  return merge;
}

/** A preview's effects, once the deleted items of some groups are to be brought back. */
export function withBroughtBack(effects: RestoreEffects, groups: ItemGroup[]): RestoreEffects {
  const isBack = (item: Item): boolean => groups.includes(groupOf(item));
  return {
    ...effects,
    added: [...effects.added, ...effects.deletedHere.filter(isBack)],
    deletedHere: effects.deletedHere.filter((item) => !isBack(item)),
  };
}
