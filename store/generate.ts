import { PAPERS } from '@/constants/paper';
import { writeHistoryFile } from '@/device/historyFolder';
import { REPORT_FORMAT, writeReport } from '@/device/print';
import { timeZoneName } from '@/device/region';
import { csvKey, diaryCsv } from '@/reports/csv';
import { freshStem } from '@/reports/fileNames';
import { reportHtml } from '@/reports/report';
import { checkRequest, type ReportRequest } from '@/reports/request';
import { read, write } from '@/storage/database';
import { addFiles, readFiles } from '@/storage/generatedFiles';
import { readRecords } from '@/storage/records';
import type { DayRange, DiaryRecords, GeneratedFile } from '@/types/records';
import { dayOf } from '@/utils/days';
import { newId } from '@/utils/ids';
import { checkRange } from '@/utils/ranges';
import { isEmpty } from '@/utils/records';
import { Refusal } from '@/utils/refusal';
import type { Wording } from '@/wording/phrases';
import type { Thunk } from '.';
import { changeHistory } from './history';

export const STAGES = ['reading', 'writing'] as const;
export type Stage = (typeof STAGES)[number];
export type Generation = Thunk<Promise<GeneratedFile[]>>;

interface Draft {
  kind: GeneratedFile['kind'];
  ending: string;
  /** Writes the file, and returns its size in bytes. */
  save(name: string): Promise<number>;
}

/** Makes all of a range's files and their records, or none of them. */
function generate(
  what: 'report' | 'data',
  range: DayRange,
  onStage: (stage: Stage) => void,
  draft: (records: DiaryRecords) => Draft[],
): Generation {
  return changeHistory(async () => {
    checkRange(range, dayOf(new Date()));
    onStage('reading');
    const records = await read((db) => readRecords(db, range));
    if (isEmpty(records)) throw new Refusal('reports.noEntries');
    onStage('writing');
    const taken = (await read(readFiles)).map(({ path }) => path);
    const stem = freshStem(what, range, taken);
    const createdAt = new Date().toISOString();
    const common = { rangeStart: range.start, rangeEnd: range.end, createdAt };
    const files: GeneratedFile[] = [];
    for (const { kind, ending, save } of draft(records)) {
      const path = stem + ending;
      files.push({ id: newId(), kind, path, sizeBytes: await save(path), ...common });
    }
    await write((db) => addFiles(db, files));
    return files;
  });
}

export function generateReport(
  request: ReportRequest,
  wording: Wording,
  onStage: (stage: Stage) => void,
): Generation {
  checkRequest(request);
  return generate('report', request.range, onStage, (records) => {
    const html = reportHtml(request, records, dayOf(new Date()), wording);
    const save = (name: string): Promise<number> => writeReport(name, html, PAPERS[wording.locale]);
    return [{ kind: 'pdf', ending: `.${REPORT_FORMAT.extension}`, save }];
  });
}

export function generateCsv(
  range: DayRange,
  { t }: Wording,
  onStage: (stage: Stage) => void,
): Generation {
  return generate('data', range, onStage, (records) => [
    { kind: 'csv', ending: '.csv', save: (name) => writeHistoryFile(name, diaryCsv(records)) },
    {
      kind: 'csv_key',
      ending: '-key.csv',
      save: (name) => writeHistoryFile(name, csvKey(timeZoneName(), t)),
    },
  ]);
}
