import { readNotePage, type NotePage, type NotePlace } from '@/storage/notes';
import { asResult, diaryApi } from './api';

export const { useNotesInfiniteQuery } = diaryApi.injectEndpoints({
  endpoints: (build) => ({
    notes: build.infiniteQuery<NotePage, string, NotePlace | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ notes, hasMore }) => (hasMore ? notes.at(-1) : undefined),
      },
      queryFn: ({ queryArg, pageParam }, { signal }) =>
        asResult(readNotePage(queryArg, pageParam, signal)),
      // The next letter drops a search, which also stops its read.
      keepUnusedDataFor: 0,
      providesTags: ['Derived'],
    }),
  }),
});
