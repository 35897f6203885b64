import { Directory, File, Paths } from 'expo-file-system';
import { removeIfThere } from './cacheFolders';
import { checkFreeSpace } from './freeSpace';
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

/** Adds text to the end of the file that is being written. */
export type Append = (text: string) => Promise<void>;

/** Writes a file piece by piece, and returns its size in bytes. It is named only once it is whole. */
export async function streamHistoryFile(
  name: string,
  fill: (append: Append) => Promise<void>,
): Promise<number> {
  const draft = historyFile(`${name}.part`);
  checkFreeSpace();
  draft.create({ intermediates: true, overwrite: true });
  await fill(async (text) => {
    checkFreeSpace(text);
    draft.write(text, { append: true });
  });
  return moveToHistory(draft, name);
}

export function writeHistoryFile(name: string, text: string): Promise<number> {
  return streamHistoryFile(name, (append) => append(text));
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

export async function clearAllFiles(): Promise<void> {
  removeIfThere(folder());
}
