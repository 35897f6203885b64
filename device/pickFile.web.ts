import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './pickFile';

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.[0]) return null;
  URL.revokeObjectURL(assets[0].uri);
  return assets[0].file ?? null;
}
