import { read, write } from '@/storage/database';
import { putDraft, readDraft, readDraftKeys } from '@/storage/drafts';
import type { Thunk } from '.';
import { diaryApi, fromStorage } from './api';

export const { useDraftKeysQuery } = diaryApi.injectEndpoints({
  endpoints: (build) => ({
    draftKeys: build.query<string[], string>({
      queryFn: (prefix) => fromStorage((db) => readDraftKeys(db, prefix)),
      providesTags: ['Drafts'],
    }),
  }),
});

// A draft is only a safety net. If it fails, the text is still in its field, and Save reports why.

export function loadDraft(key: string): Promise<string | null> {
  return read((db) => readDraft(db, key)).catch(() => null);
}

export function keepDraft(key: string, text: string): Promise<void> {
  return write((db) => putDraft(db, key, text)).catch(() => {});
}

export function dropDraft(key: string): Thunk {
  return async (dispatch) => {
    await write((db) => putDraft(db, key, null)).catch(() => {});
    dispatch(diaryApi.util.invalidateTags(['Drafts']));
  };
}
