import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './pickFile';

export async function withPickedFile(consume: (file: PickedFile) => Promise<void>): Promise<void> {
  const { assets } = await getDocumentAsync({ base64: false });
  if (assets?.[0].file) await consume(assets[0].file);
}
