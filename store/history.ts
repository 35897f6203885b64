import {
  listHistoryFiles,
  readHistoryFile,
  removeHistoryFile,
  shareHistoryFile,
} from '@/device/historyFolder';
import { REPORT_FORMAT } from '@/device/print';
import { read, write, type Db } from '@/storage/database';
import { readFiles, removeFile } from '@/storage/generatedFiles';
import type { GeneratedFile } from '@/types/records';
import { Refusal } from '@/utils/refusal';
import type { Thunk } from '.';
import { diaryApi, fromStorage } from './api';

export interface HistoryItem extends GeneratedFile {
  /** The record is there, but its file is not. */
  missing: boolean;
}

/** While this is above 0, a file without a record may be about to get one. */
let changesUnderWay = 0;

/** Reads History, and removes the files that a failure or a crash left without a record. */
async function reconcile(db: Db): Promise<HistoryItem[]> {
  const files = await readFiles(db);
  const strays = new Set(await listHistoryFiles());
  const items = files.map((file) => ({ ...file, missing: !strays.delete(file.path) }));
  if (changesUnderWay === 0) for (const name of strays) await removeHistoryFile(name);
  return items;
}

/** Runs a job that adds or removes files. Whether it works or fails, no unrecorded file remains. */
export function changeHistory<Result>(job: () => Promise<Result>): Thunk<Promise<Result>> {
  return async (dispatch) => {
    changesUnderWay += 1;
    try {
      return await job();
    } finally {
      changesUnderWay -= 1;
      // A failure must not hide the job's own outcome. The next reading of History tries again.
      await read(reconcile).then(
        (value) =>
          dispatch(
            historyApi.util.upsertQueryEntries([
              { endpointName: 'history', arg: undefined, value },
            ]),
          ),
        () => dispatch(diaryApi.util.invalidateTags(['Files'])),
      );
    }
  };
}

/** The file goes first, since on a full disk that makes the room to remove its record. */
export function deleteFile({ id, path }: GeneratedFile): Thunk {
  return changeHistory(async () => {
    await removeHistoryFile(path);
    await write((db) => removeFile(db, id));
  });
}

export async function checkPresent({ path }: GeneratedFile): Promise<void> {
  if (!(await listHistoryFiles()).includes(path)) throw new Refusal('reports.history.missing');
}

export async function shareGenerated(file: GeneratedFile): Promise<void> {
  await checkPresent(file);
  await shareHistoryFile(file.path, file.kind === 'pdf' ? REPORT_FORMAT.mimeType : 'text/csv');
}

const historyApi = diaryApi.injectEndpoints({
  endpoints: (build) => ({
    history: build.query<HistoryItem[], void>({
      queryFn: () => fromStorage(reconcile),
      providesTags: ['Files'],
    }),
    fileText: build.query<string, string>({
      queryFn: (name) => fromStorage(() => readHistoryFile(name)),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useHistoryQuery, useFileTextQuery } = historyApi;
