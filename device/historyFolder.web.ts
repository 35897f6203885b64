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

export async function writeHistoryFile(name: string, text: string): Promise<number> {
  const content = new Blob([text]);
  const file = await (await folder()).getFileHandle(name, { create: true });
  await content.stream().pipeTo(await file.createWritable());
  return content.size;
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
