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
import { readDays } from '@/storage/records';
import type { DayRange, DiaryDay, GeneratedFile } from '@/types/records';
import { dayOf } from '@/utils/days';
import { newId } from '@/utils/ids';
import { checkRange } from '@/utils/ranges';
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
  draft: (days: DiaryDay[]) => Draft[],
): Generation {
  return changeHistory(async () => {
    checkRange(range, dayOf(new Date()));
    onStage('reading');
    const days = await read((db) => readDays(db, range));
    if (days.length === 0) throw new Refusal('reports.noEntries');
    onStage('writing');
    const taken = (await read(readFiles)).map(({ path }) => path);
    const stem = freshStem(what, range, taken);
    const createdAt = new Date().toISOString();
    const common = {
      rangeStart: range.start,
      rangeEnd: range.end,
      label: null,
      sections: null,
      createdAt,
    };
    const files: GeneratedFile[] = [];
    for (const { kind, ending, save } of draft(days)) {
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
  return generate('report', request.range, onStage, (days) => {
    const html = reportHtml(request, days, dayOf(new Date()), wording);
    const save = (name: string): Promise<number> => writeReport(name, html, PAPERS[wording.locale]);
    return [{ kind: 'pdf', ending: `.${REPORT_FORMAT.extension}`, save }];
  });
}

export function generateCsv(
  range: DayRange,
  { t }: Wording,
  onStage: (stage: Stage) => void,
): Generation {
  return generate('data', range, onStage, (days) => [
    { kind: 'csv', ending: '.csv', save: (name) => writeHistoryFile(name, diaryCsv(days)) },
    {
      kind: 'csv_key',
      ending: '-key.csv',
      save: (name) => writeHistoryFile(name, csvKey(timeZoneName(), t)),
    },
  ]);
}
