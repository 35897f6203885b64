import { Directory, type File } from 'expo-file-system';
import { refuseAs } from '@/utils/refusal';
import type { SaveToFolder } from './userFolder';

function writeWhole(file: File, text: string): void {
  try {
    file.write(text);
  } catch (error) {
    // Half a file would pass for a backup until the day that it is needed.
    file.delete();
    throw error;
  }
}

/** Many share sheets here have no way to save locally. The system keeps a file of the same name. */
export const saveToFolder: SaveToFolder = async (name, text, mimeType) => {
  try {
    writeWhole((await Directory.pickDirectoryAsync()).createFile(name, mimeType), text);
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return false;
    return refuseAs('backup.folderFailed')(error);
  }
};
