import { restartApp } from '@/device/restart';
import { backUpLists } from '@/storage/backup/make';
import { setDatabaseAside } from '@/storage/database';
import { salvageDiary } from '@/storage/backup/salvage';
import type { Loss } from '@/types/backup';
import type { Instant } from '@/types/records';
import { entriesOf } from '@/utils/entries';
import type { Thunk } from '.';
import { offerBackup } from './backup';

/** Backs up what can be read of a diary that is damaged, or will not open. */
export function shareWhatCanBeRead(
  onRead: (entries: number, losses: Loss[]) => void,
): Thunk<Promise<Instant>> {
  return async (_, getState) => {
    const { lists, losses } = await salvageDiary();
    onRead(entriesOf(lists).length, losses);
    return offerBackup(backUpLists(lists, getState().settings));
  };
}

export async function setAsideAndRestart(): Promise<void> {
  await setDatabaseAside();
  await restartApp();
}
