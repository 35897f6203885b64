import { Directory, File, Paths } from 'expo-file-system';

// What expo-sqlite has no call for. The browser's twin has more to do.

/** expo-sqlite's own, which it makes again when it is missing. */
const DATABASE_FOLDER = 'SQLite';
const SET_ASIDE = 'set-aside-';

export function whileOpening<Result>(open: () => Promise<Result>): Promise<Result> {
  return open();
}

/** SQLite's error as it would be on any disk. */
export function plainError(error: unknown): unknown {
  return error;
}

/** Renames the folder, so that the database and its journal stay together. It must be closed. */
export function setFilesAside(): void {
  new Directory(Paths.document, DATABASE_FOLDER).rename(`${SET_ASIDE}${Date.now()}`);
}

/** Beside the database, so that nothing is written into a damaged file, and both go aside as one. */
const damageMark = (): File => new File(Paths.document, DATABASE_FOLDER, 'damaged');

export function markDamaged(): void {
  damageMark().create({ intermediates: true, overwrite: true });
}

export function isMarkedDamaged(): boolean {
  return damageMark().exists;
}

/** Notes that a diary has been started, where the system might later clear it. */
export function rememberDiary(): void {}

export function hadDiary(): boolean {
  return false;
}

/** Removes all that is kept about the diary outside its database. */
export async function forgetDiary(): Promise<void> {
  if (isMarkedDamaged()) damageMark().delete();
  for (const item of Paths.document.list()) if (item.name.startsWith(SET_ASIDE)) item.delete();
}
