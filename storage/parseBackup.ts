import { BACKUP_FORMAT, BACKUP_VERSION } from '@/constants/backup';
import { backupSchema, type Backup } from './backupSchema';
import { Refusal } from '@/utils/refusal';
import { fromFormat1 } from './upgradeBackup';

function parseJson(text: string): { format?: unknown; version?: unknown } | null {
  try {
    // Trimming also drops a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new Refusal(text.includes(BACKUP_FORMAT) ? 'backup.cutOff' : 'backup.foreign');
  }
}

/** Validates a whole backup file, or refuses it with the cause. */
export function parseBackup(text: string): Backup {
  if (text.trim() === '') throw new Refusal('backup.empty');
  const file = parseJson(text);
  if (file?.format !== BACKUP_FORMAT) throw new Refusal('backup.foreign');
  if (Number(file.version) > BACKUP_VERSION) throw new Refusal('backup.newer');
  if (file.version !== 1 && file.version !== BACKUP_VERSION)
    throw new Refusal('backup.damaged', { place: 'version' });
  const result = backupSchema.safeParse(file.version === 1 ? fromFormat1(file) : file);
  if (result.success) return result.data;
  const place = result.error.issues[0].path
    .map((step) => (typeof step === 'number' ? `entry ${step + 1}` : String(step)))
    .join(', ');
  throw new Refusal('backup.damaged', { place });
}
