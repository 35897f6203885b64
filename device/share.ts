import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Refusal } from '@/utils/refusal';
import { cacheFolder, removeIfThere } from './cacheFolders';
import { checkFreeSpace } from './freeSpace';

/** Opens the share sheet. A cancel looks like success, so never tell the user that it was sent. */
export async function shareFile(file: File, mimeType: string): Promise<void> {
  try {
    await shareAsync(file.uri, { mimeType });
  } catch {
    throw new Refusal('reports.shareFailed');
  }
}

/** The receiving app may read the copy after the sheet closes, so the caller removes it later. */
export async function shareText(name: string, text: string, mimeType: string): Promise<void> {
  const folder = cacheFolder('shared');
  removeIfThere(folder);
  checkFreeSpace(text);
  const file = new File(folder, name);
  file.create({ intermediates: true });
  file.write(text);
  await shareFile(file, mimeType);
}
