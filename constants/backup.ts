export const BACKUP_FORMAT = 'crohns-diary-backup';
export const BACKUP_VERSION = 3;
/** A quiet line asks for a backup once this many days of entries are in none. */
export const UNSAVED_DAYS = 30;
export const BACKUP_LIMIT_BYTES = 64 * 1024 * 1024;
