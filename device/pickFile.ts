import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { checkFreeSpace } from './freeSpace';

export interface PickedFile {
  size: number;
  text(): Promise<string>;
}

/** Null if the user cancels. The file is a copy, which `removeCopies` clears away. */
export async function pickFile(): Promise<PickedFile | null> {
  // Any type: mail and cloud drives often label JSON as something else.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true }).catch(
    (error) => {
      checkFreeSpace();
      throw error;
    },
  );
  return assets && new File(assets[0].uri);
}
