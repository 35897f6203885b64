import type { Entry } from './entry';
import type { Day, DayRange, Deletion, DiaryRecords, Instant, Reminder } from './records';
import type { Preference, Settings } from './settings';

/** A backup file's content. Health links and notification ids belong to one phone, and stay there. */
export interface Backup extends DiaryRecords {
  exportedAt?: Instant;
  deletions: Deletion[];
  importedSampleIds: string[];
  reminders: Omit<Reminder, 'notificationIds'>[];
  settings: Partial<Pick<Settings, Preference>>;
}

export type BackupList = Exclude<keyof Backup, 'exportedAt' | 'settings'>;
export type BackupLists = Pick<Backup, BackupList>;

export interface BackupFile {
  text: string;
  exportedAt: Instant;
}

export type ReminderItem = { kind: 'reminder' } & Backup['reminders'][number];
/** Something that a restore can add, change or remove. */
export type Item = Entry | ReminderItem;

/** What a restore's preview lists an item under. */
export type ItemGroup = Day | 'reminders';

/** What a restore does, as the user would see it. */
export interface RestoreEffects {
  added: Item[];
  changed: { before: Item; after: Item }[];
  removed: Item[];
  /** What the file holds and was deleted here since, unless it is being brought back. */
  deletedHere: Item[];
  /** How many items were changed here since the file was made. */
  newerHere: number;
  /** The file holds no entry or reminder. */
  emptyFile: boolean;
  /** The file's settings that replace different ones here. */
  settings: Backup['settings'];
}

/** What could not be read from a damaged diary. Its extent is known only if an index survived. */
export interface Loss {
  list: BackupList;
  extent: { count: number; range: DayRange } | null;
}
