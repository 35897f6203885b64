import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { cacheFolder, removeIfThere, type CacheUse } from './cacheFolders';

/** Where iOS's document picker puts its own copy of a chosen file. */
function inboxes(): Pick<Directory, 'exists' | 'delete'>[] {
  if (Platform.OS !== 'ios') return [];
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  return temporary.exists ? temporary.list().filter(({ name }) => name.endsWith('-Inbox')) : [];
}

/** Removes the copies of the diary's data that printing, sharing and picking a file leave. */
export function removeCopies(uses: CacheUse[] = ['print', 'shared', 'picked']): void {
  [...uses.map(cacheFolder), ...inboxes()].forEach(removeIfThere);
}
