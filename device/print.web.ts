import { PAGE_MARGIN } from '@/constants/paper';
import { writeHistoryFile } from './historyFolder';

/** A page cannot make a PDF, so it keeps the report itself and the browser prints that. */
export const REPORT_FORMAT = { extension: 'html', mimeType: 'text/html', pageMargin: PAGE_MARGIN };

export const writeReport = writeHistoryFile;

/** Opens the browser's print dialog on the report that is in the page's frame. */
export async function previewReport(name: string): Promise<void> {
  const frames = [...document.querySelectorAll('iframe')];
  frames.find((frame) => frame.name === name)?.contentWindow?.print();
}
