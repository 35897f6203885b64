import { Directory, File, Paths } from 'expo-file-system';
import { cacheFolder, removeIfThere } from './cacheFolders';
import { shareFile } from './share';

const folder = (): Directory => new Directory(Paths.document, 'history');

export function historyFile(name: string): File {
  return new File(folder(), name);
}

/** Moves a finished file into the folder, and returns its size in bytes. */
export async function moveToHistory(draft: File, name: string): Promise<number> {
  folder().create({ idempotent: true });
  await draft.move(historyFile(name));
  return historyFile(name).size;
}

/** Returns the size in bytes. The file gets its name only once it is whole. */
export async function writeHistoryFile(name: string, text: string): Promise<number> {
  const draft = historyFile(`${name}.part`);
  draft.create({ intermediates: true, overwrite: true });
  draft.write(text);
  return moveToHistory(draft, name);
}

export function readHistoryFile(name: string): Promise<string> {
  return historyFile(name).text();
}

export function shareHistoryFile(name: string, mimeType: string): Promise<void> {
  return shareFile(historyFile(name), mimeType);
}

export async function listHistoryFiles(): Promise<string[]> {
  if (!folder().exists) return [];
  return folder()
    .list()
    .map(({ name }) => name);
}

export async function removeHistoryFile(name: string): Promise<void> {
  removeIfThere(historyFile(name));
}

/** Removes every file that holds diary data, apart from the database. */
export async function clearAllFiles(): Promise<void> {
  const copies = (['print', 'shared', 'picked'] as const).map(cacheFolder);
  [folder(), ...copies].forEach(removeIfThere);
}
