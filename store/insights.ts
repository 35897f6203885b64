import { readSummary } from '@/storage/summary';
import type { DayRange } from '@/types/records';
import type { RangeSummary } from '@/types/summary';
import { diaryApi } from './api';

export const { useSummaryQuery } = diaryApi.injectEndpoints({
  endpoints: (build) => ({
    summary: build.query<RangeSummary, DayRange>({
      queryFn: (range, { signal }) =>
        readSummary(range, signal).then(
          (data) => ({ data }),
          (error) => ({ error: String(error) }),
        ),
      // Leaving a range drops it, which also stops a long read that is under way.
      keepUnusedDataFor: 0,
      providesTags: ['Derived'],
    }),
  }),
});
