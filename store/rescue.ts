import { restartApp } from '@/device/restart';
import { backupFileOf } from '@/storage/backup/make';
import { salvageDiary } from '@/storage/backup/salvage';
import { setDatabaseAside } from '@/storage/database';
import type { BackupFile, Loss } from '@/types/backup';
import { entriesOf } from '@/utils/entries';

/** Backs up what can be read of a diary that is damaged, or will not open. */
export async function rescueDiary(): Promise<{
  file: BackupFile;
  entries: number;
  losses: Loss[];
}> {
  const { lists, settings, losses } = await salvageDiary();
  return { file: backupFileOf(lists, settings), entries: entriesOf(lists).length, losses };
}

export async function setAsideAndRestart(): Promise<void> {
  await setDatabaseAside();
  await restartApp();
}
