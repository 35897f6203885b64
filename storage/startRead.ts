import type { DiaryDay } from '@/types/records';
import { dayOf } from '@/utils/days';
import { read } from './database';
import { readDay } from './records';
import { readSettingsAndZone } from './settings';

/** All that the first paint needs. */
type StartRead = [Awaited<ReturnType<typeof readSettingsAndZone>>, DiaryDay];

let begun: Promise<StartRead> | null = null;

function readNow(): Promise<StartRead> {
  // Side by side, so that their round trips to SQLite overlap.
  return read((db) => Promise.all([readSettingsAndZone(db), readDay(db, dayOf(new Date()))]));
}

/** Lets SQLite start before anything needs it. `takeStartRead` meets any failure. */
export function beginStartRead(): void {
  (begun = readNow()).catch(() => {});
}

export function takeStartRead(): Promise<StartRead> {
  const result = begun ?? readNow();
  begun = null;
  return result;
}
