import isEqual from 'fast-deep-equal';
import { PAPERS } from '@/constants/paper';
import { streamHistoryFile, writeHistoryFile } from '@/device/historyFolder';
import { REPORT_FORMAT, writeReport } from '@/device/print';
import { timeZoneName } from '@/device/region';
import { daysShown } from '@/reports/pdf/context';
import { CSV_HEADER, csvKey, csvRows } from '@/reports/csv/file';
import { freshStem } from '@/reports/fileNames';
import { reportHtml } from '@/reports/pdf/report';
import { checkRequest, type ReportRequest } from '@/reports/pdf/request';
import { checkIntegrity, read, write } from '@/storage/database';
import { putDraft } from '@/storage/drafts';
import { addFiles, readFiles } from '@/storage/generatedFiles';
import { readDays } from '@/storage/records';
import { readInSlices } from '@/storage/summary';
import type { DayRange, GeneratedFile } from '@/types/records';
import { dayOf } from '@/utils/days';
import { newId } from '@/utils/ids';
import { checkRange } from '@/utils/ranges';
import { Refusal } from '@/utils/refusal';
import type { Wording } from '@/wording/phrases';
import type { Thunk } from '.';
import { changeHistory } from './history';
import { saveSettings } from './settings';

const CSV_SLICE_DAYS = 366;
export const REPORT_DRAFT = 'report';

export type Generation = Thunk<Promise<GeneratedFile[]>>;
/** Told the share of the work that is done, from 0 to 1. */
export type OnProgress = (done: number) => void;

interface PlannedFile
  extends Pick<GeneratedFile, 'kind'>, Partial<Pick<GeneratedFile, 'label' | 'sections'>> {
  ending: string;
  /** Writes the file, and returns its size in bytes. */
  save(name: string): Promise<number>;
}

/** Makes all of a range's files and their records, or none of them. */
function generate(what: 'report' | 'data', range: DayRange, planned: PlannedFile[]): Generation {
  return changeHistory(async () => {
    const taken = (await read(readFiles)).map(({ path }) => path);
    const stem = freshStem(what, range, taken);
    const createdAt = new Date().toISOString();
    const common = { rangeStart: range.start, rangeEnd: range.end, createdAt };
    const files: GeneratedFile[] = [];
    for (const { kind, ending, save, label = null, sections = null } of planned) {
      const path = stem + ending;
      const sizeBytes = await save(path);
      files.push({ id: newId(), kind, path, sizeBytes, label, sections, ...common });
    }
    await write(async (db) => {
      await addFiles(db, files);
      if (what === 'report') await putDraft(db, REPORT_DRAFT, null);
    });
    return files;
  });
}

/** Also remembers the label and sections for the next report, and ends the form's draft. */
export function generateReport(
  request: ReportRequest,
  wording: Wording,
  onProgress: OnProgress,
): Generation {
  return async (dispatch, getState) => {
    const { range, label } = request;
    const sections = [...request.sections];
    const today = dayOf(new Date());
    checkRange(range, today);
    checkRequest(request);
    await read(checkIntegrity);
    const days = await read((db) => readDays(db, range));
    if (daysShown(days, sections).length === 0) throw new Refusal('reports.noEntries');
    onProgress(0.5);
    const { reportLabel, reportSections } = getState().settings;
    if (!isEqual([reportLabel, reportSections], [label, sections])) {
      await dispatch(saveSettings({ reportLabel: label, reportSections: sections }));
    }
    const { extension, pageMargin } = REPORT_FORMAT;
    const html = reportHtml(
      request,
      days,
      { today, timeZone: timeZoneName(), pageMargin },
      wording,
    );
    const save = (name: string): Promise<number> => writeReport(name, html, PAPERS[wording.locale]);
    const report = { kind: 'pdf', ending: `.${extension}`, label, sections, save } as const;
    return dispatch(generate('report', range, [report]));
  };
}

/** Only one slice of the diary is ever in memory. The range may reach entries dated after today. */
export function generateCsv(range: DayRange, { t }: Wording, onProgress: OnProgress): Generation {
  checkRange(range);
  const saveData = (name: string): Promise<number> =>
    streamHistoryFile(name, async (append) => {
      await read(checkIntegrity);
      let header = CSV_HEADER;
      await readInSlices(range, CSV_SLICE_DAYS, async (days, done) => {
        if (days.length === 0) return;
        await append(header + csvRows(days));
        header = '';
        onProgress(done);
      });
      if (header !== '') throw new Refusal('reports.noEntries');
    });
  const saveKey = (name: string): Promise<number> =>
    writeHistoryFile(name, csvKey(timeZoneName(), t));
  return generate('data', range, [
    { kind: 'csv', ending: '.csv', save: saveData },
    { kind: 'csv_key', ending: '-key.csv', save: saveKey },
  ]);
}
