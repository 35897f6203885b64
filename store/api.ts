import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { PainRegion } from '@/constants/scales';
import { read, type Db } from '@/storage/database';
import { readDay, readLastRegions } from '@/storage/records';
import type { Day, DiaryDay } from '@/types/records';

/** Wraps a storage read as an endpoint's result. */
export async function fromStorage<Data>(
  job: (db: Db) => Promise<Data>,
): Promise<{ data: Data } | { error: string }> {
  try {
    return { data: await read(job) };
  } catch (error) {
    return { error: String(error) };
  }
}

/** Cached reads. Each feature injects its own endpoints, so that it loads with its screen. */
export const diaryApi = createApi({
  baseQuery: fakeBaseQuery<string>(),
  // A save replaces its own `Day` results, and invalidates all that is `Derived` from entries.
  tagTypes: ['Day', 'OtherDays', 'Derived', 'Drafts', 'Files', 'Reminders'],
  endpoints: (build) => ({
    day: build.query<DiaryDay, Day>({
      queryFn: (day) => fromStorage((db) => readDay(db, day)),
      providesTags: ['Day'],
    }),
    lastRegions: build.query<PainRegion[], void>({
      queryFn: () => fromStorage((db) => readLastRegions(db, new Date().toISOString())),
      providesTags: ['Derived'],
    }),
  }),
});

export const { useDayQuery, useLastRegionsQuery } = diaryApi;
