import { backupExclusion } from '@/modules/backup-exclusion';

/** Covers the database and the history folder, which both live in Documents. */
export async function keepOutOfCloudBackup(): Promise<void> {
  await backupExclusion.excludeDocuments();
}
