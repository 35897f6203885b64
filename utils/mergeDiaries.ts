import isEqual from 'fast-deep-equal';
import type { Backup, RestoreCounts, Tally } from '@/types/backup';
import type { Entry } from '@/types/entry';
import type { Day, Instant } from '@/types/records';
import { dayOfEntry } from './entries';
import { sameSchedule } from './reminders';
import { stampAfter } from './stamps';

type ReminderItem = { kind: 'reminder' } & Backup['reminders'][number];
export type Item = Entry | ReminderItem;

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
  counts: RestoreCounts;
}

type Versions = Map<string, Version>;

/** Each phone works these out for itself, without a new stamp. */
const LOCAL_FIELDS = ['loggedOn', 'enabled'];
const UNSEEN_FIELDS = ['id', 'loggedOn', 'createdAt', 'updatedAt'];

function fieldsOf(item: Item, except: string[]): [string, unknown][] {
  return Object.entries(item)
    .filter(([field]) => !except.includes(field))
    .sort(([a], [b]) => (a < b ? -1 : 1));
}

function looksTheSame(a: Item, b: Item): boolean {
  return isEqual(a, b) || isEqual(fieldsOf(a, UNSEEN_FIELDS), fieldsOf(b, UNSEEN_FIELDS));
}

/** The later stamp wins. A tie goes by content, so that every phone settles it alike. */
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

/** How a write shows to the user, if at all. */
function effectOf(
  { item, replaced }: Merge['writes'][number],
  before: Versions,
  after: Versions,
): keyof Tally | null {
  if (!item) return replaced && !twinOf(replaced, after) ? 'removed' : null;
  const earlier = replaced ?? twinOf(item, before);
  if (!earlier) return 'added';
  return looksTheSame(earlier, item) ? null : 'changed';
}

const noTally = (): Tally => ({ added: 0, changed: 0, removed: 0 });

/** Merges a file into the diary, key by key. `bringBack` also undoes the deletes made here. */
export function mergeDiaries(
  stored: Version[],
  incoming: Version[],
  { bringBack, today }: { bringBack: boolean; today: Day },
): Merge {
  const counts: RestoreCounts = {
    entries: noTally(),
    reminders: noTally(),
    deletedHere: 0,
    newerHere: 0,
    futureDays: [],
  };
  const [held, offered] = [latestOf(stored), latestOf(incoming)];
  const merged = latestOf(offered.values(), held);

  for (const { key, item } of offered.values()) {
    const winner = merged.get(key)!;
    if (!item || winner.item === item) continue;
    if (winner.item) {
      if (!looksTheSame(winner.item, item)) counts.newerHere += 1;
    } else if (!twinOf(item, merged)) {
      const stamp = stampAfter(winner.stamp);
      if (bringBack) merged.set(key, { key, stamp, item: { ...item, updatedAt: stamp } });
      else counts.deletedHere += 1;
    }
  }
  dropTwins(merged);

  const merge: Merge = { items: [], writes: [], counts };
  for (const version of merged.values()) {
    const { key, stamp, item } = version;
    if (item) merge.items.push(item);
    const previous = held.get(key);
    if (version !== previous)
      merge.writes.push({ key, stamp, item, replaced: previous?.item ?? null });
  }
  for (const write of merge.writes) {
    const effect = effectOf(write, held, merged);
    const subject = write.item ?? write.replaced;
    if (!effect || !subject) continue;
    counts[subject.kind === 'reminder' ? 'reminders' : 'entries'][effect] += 1;
    if (effect !== 'removed' && subject.kind !== 'reminder' && isAfter(subject, today)) {
      counts.futureDays.push(dayOfEntry(subject));
    }
  }
  counts.futureDays.sort();
  return merge;
}

function isAfter(entry: Entry, today: Day): boolean {
  // Comparing text first spares nearly every entry the local-time maths.
  return ('date' in entry ? entry.date : entry.occurredAt) > today && dayOfEntry(entry) > today;
}
