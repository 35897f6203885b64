import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  size: number;
  text(): Promise<string>;
}

/** Lets the user choose a file, and hands it to `consume`. Does nothing if they cancel. */
export async function withPickedFile(consume: (file: PickedFile) => Promise<void>): Promise<void> {
  // Any type: mail and cloud drives often label JSON as something else.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets) return;
  const copy = new File(assets[0].uri);
  try {
    await consume(copy);
  } finally {
    if (copy.exists) copy.delete();
  }
}
