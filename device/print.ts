import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { PAGE_MARGIN, type Paper } from '@/constants/paper';
import { Refusal } from '@/utils/refusal';
import { cacheFolder, removeIfThere } from './cacheFolders';
import { checkFreeSpace } from './freeSpace';
import { historyFile, moveToHistory } from './historyFolder';

export const REPORT_FORMAT = {
  extension: 'pdf',
  mimeType: 'application/pdf',
  // Android takes only the stylesheet's margin. iOS is given its own, and from 18.2 would add both.
  pageMargin: Platform.OS === 'ios' ? 0 : PAGE_MARGIN,
};

/** Prints a report into the history folder, and returns its size in bytes. */
export async function writeReport(name: string, html: string, paper: Paper): Promise<number> {
  try {
    const { uri } = await printToFileAsync({
      html,
      width: paper.width,
      height: paper.height,
      margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
      textZoom: 100,
    }).catch(() => {
      checkFreeSpace();
      throw new Refusal('reports.printFailed');
    });
    return await moveToHistory(new File(uri), name);
  } finally {
    removeIfThere(cacheFolder('print'));
  }
}

/** Shows the pages in the system's print preview. */
export async function previewReport(name: string): Promise<void> {
  try {
    await printAsync({ uri: historyFile(name).uri });
  } catch (error) {
    // iOS rejects with this when the preview is closed without printing.
    if (!/did not complete/.test(String(error))) throw new Refusal('reports.previewFailed');
  }
}
