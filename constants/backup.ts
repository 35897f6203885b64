export const BACKUP_FORMAT = 'crohns-diary-backup';
export const BACKUP_VERSION = 2;
export const BACKUP_LIMIT_BYTES = 64 * 1024 * 1024;
