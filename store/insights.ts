import { readSummary } from '@/storage/summary';
import type { Day, DayRange } from '@/types/records';
import type { RangeSummary } from '@/types/summary';
import { diaryApi } from './api';

export const { useSummaryQuery } = diaryApi.injectEndpoints({
  endpoints: (build) => ({
    summary: build.query<RangeSummary, { range: DayRange; today: Day }>({
      queryFn: ({ range, today }, { signal }) =>
        readSummary(range, today, signal).then(
          // Frozen here and never compared, so that the store does not walk its every record.
          (summary) => ({ data: Object.freeze(summary) }),
          (error) => ({ error: String(error) }),
        ),
      structuralSharing: false,
      // Leaving a range drops it, which also stops a long read that is under way.
      keepUnusedDataFor: 0,
      providesTags: ['Derived'],
    }),
  }),
});
