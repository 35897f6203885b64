import { BACKUP_FORMAT, BACKUP_VERSION } from '@/constants/backup';
import type { Backup } from '@/types/backup';
import { Refusal } from '@/utils/refusal';
import { backupSchema } from '../validation';
import { upgradeBackup } from './upgrade';

function parseJson(text: string): { format?: unknown; version?: unknown } | null {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal(text.includes(BACKUP_FORMAT) ? 'backup.cutOff' : 'backup.foreign');
  }
}

/** The wording has a name for each part of a file, and for each field. */
function refusalAt([part, index, field]: PropertyKey[]): Refusal {
  const values = { part: String(part), number: Number(index) + 1, field: String(field) };
  if (typeof index !== 'number') return new Refusal('backup.badPart', values);
  return new Refusal(field === undefined ? 'backup.badItem' : 'backup.badField', values);
}

/** Validates a whole backup file, or refuses it with the cause. */
export function parseBackup(text: string): Backup {
  // Trimming also drops a byte order mark.
  const trimmed = text.trim();
  if (trimmed === '') throw new Refusal('backup.empty');
  const file = parseJson(trimmed);
  if (file?.format !== BACKUP_FORMAT) throw new Refusal('backup.foreign');
  const { version } = file;
  if (Number(version) > BACKUP_VERSION) throw new Refusal('backup.newer');
  if (typeof version !== 'number' || !Number.isInteger(version) || version < 1) {
    throw refusalAt(['version']);
  }
  const result = backupSchema.safeParse(upgradeBackup(file, version));
  if (!result.success) throw refusalAt(result.error.issues[0].path);
  return result.data;
}
