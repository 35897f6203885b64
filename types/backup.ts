import type { Day, DayRange, Deletion, DiaryRecords, Instant, Reminder } from './records';
import type { Settings } from './settings';

/** A backup file's content. Health links and notification ids belong to one phone, and stay there. */
export interface Backup extends DiaryRecords {
  exportedAt?: Instant;
  deletions: Deletion[];
  importedSampleIds: string[];
  reminders: Omit<Reminder, 'notificationIds'>[];
  settings: Partial<Pick<Settings, 'locale' | 'weightUnit' | 'appearance'>>;
}

export type BackupList = Exclude<keyof Backup, 'exportedAt' | 'settings'>;
export type BackupLists = Pick<Backup, BackupList>;

export interface BackupFile {
  text: string;
  exportedAt: Instant;
}

export interface Tally {
  added: number;
  changed: number;
  removed: number;
}

/** What a restore does, as the user would count it. */
export interface RestoreCounts {
  entries: Tally;
  reminders: Tally;
  /** What the file holds and was deleted here since, unless it is being brought back. */
  deletedHere: number;
  /** What was changed here since the file was made. */
  newerHere: number;
  /** The days of the added and changed entries that lie after today, one for each entry. */
  futureDays: Day[];
}

/** What could not be read from a damaged diary. Its extent is known only if an index survived. */
export interface Loss {
  list: BackupList;
  extent: { count: number; range: DayRange } | null;
}
