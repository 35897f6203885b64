import { Directory, Paths } from 'expo-file-system';

/** Where copies of the diary's data gather: expo-print's, the document picker's and our own. */
const CACHE_FOLDERS = { print: 'Print', picked: 'DocumentPicker', shared: 'Shared' } as const;

export type CacheUse = keyof typeof CACHE_FOLDERS;

export function cacheFolder(use: CacheUse): Directory {
  return new Directory(Paths.cache, CACHE_FOLDERS[use]);
}

export function removeIfThere(item: { exists: boolean; delete(): void }): void {
  if (item.exists) item.delete();
}
