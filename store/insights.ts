import { readSummary } from '@/storage/summary';
import type { Day, DayRange } from '@/types/records';
import type { RangeSummary } from '@/types/summary';
import { asResult, diaryApi } from './api';

export const { useSummaryQuery } = diaryApi.injectEndpoints({
  endpoints: (build) => ({
    summary: build.query<RangeSummary, { range: DayRange; today: Day }>({
      queryFn: ({ range, today }, { signal }) =>
        // Frozen here and never compared, so that the store does not walk its every record.
        asResult<RangeSummary>(
          readSummary(range, today, signal).then((summary) => Object.freeze(summary)),
        ),
      structuralSharing: false,
      // Leaving a range drops it, which also stops a long read that is under way.
      keepUnusedDataFor: 0,
      providesTags: ['Derived'],
    }),
  }),
});
