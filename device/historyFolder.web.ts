import type { Append } from './historyFolder';
import { download } from './share.web';

/** In the browser's private file system, beside expo-sqlite's own folder. */
const FOLDER = 'history';

async function folder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER, { create: true });
}

async function contentOf(name: string): Promise<File> {
  return (await (await folder()).getFileHandle(name)).getFile();
}

function ignoreMissing(error: unknown): void {
  if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
}

export async function streamHistoryFile(
  name: string,
  fill: (append: Append) => Promise<void>,
): Promise<number> {
  const file = await (await folder()).getFileHandle(name, { create: true });
  const stream = await file.createWritable();
  try {
    await fill((text) => stream.write(text));
  } catch (error) {
    // An open stream would keep the file from being removed.
    await stream.abort();
    throw error;
  }
  await stream.close();
  return (await file.getFile()).size;
}

export function writeHistoryFile(name: string, text: string): Promise<number> {
  return streamHistoryFile(name, (append) => append(text));
}

export async function readHistoryFile(name: string): Promise<string> {
  return (await contentOf(name)).text();
}

export async function shareHistoryFile(name: string, mimeType: string): Promise<void> {
  download(name, new Blob([await (await contentOf(name)).arrayBuffer()], { type: mimeType }));
}

export async function listHistoryFiles(): Promise<string[]> {
  const names: string[] = [];
  for await (const name of (await folder()).keys()) names.push(name);
  return names;
}

export async function removeHistoryFile(name: string): Promise<void> {
  await (await folder()).removeEntry(name).catch(ignoreMissing);
}

export async function clearAllFiles(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  await root.removeEntry(FOLDER, { recursive: true }).catch(ignoreMissing);
}
