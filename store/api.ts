import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { PainRegion } from '@/constants/scales';
import { read, type Db } from '@/storage/database';
import { readLastWeight, type WeightsUpTo } from '@/storage/lastWeight';
import { readDay, readDays, readLastRegions } from '@/storage/records';
import { readDaysAhead } from '@/storage/summary';
import type { Day, DayRange, DiaryDay, HbiSnapshot, WeightEntry } from '@/types/records';
import { lastChecks, type Check } from '@/utils/dayRows';
import { shiftDay } from '@/utils/days';

/** How far back "Still" looks. */
const RECENT_DAYS = 7;

/** What a day's screen shows of the days before it. */
export interface RecentDays {
  dayBefore: HbiSnapshot | null;
  lastChecks: Check[];
}

async function readRecentDays(db: Db, day: Day): Promise<RecentDays> {
  const end = shiftDay(day, -1);
  const days = await readDays(db, { start: shiftDay(day, -RECENT_DAYS), end });
  const dayBefore = days.find((earlier) => earlier.day === end)?.snapshot ?? null;
  return { dayBefore, lastChecks: lastChecks(days) };
}

type Result<Data> = Promise<{ data: Data } | { error: string }>;

/** An endpoint returns its failure, and never throws it. */
export async function asResult<Data>(pending: Promise<Data>): Result<Data> {
  try {
    return { data: await pending };
  } catch (error) {
    return { error: String(error) };
  }
}

/** Wraps a storage read as an endpoint's result. */
export function fromStorage<Data>(job: (db: Db) => Promise<Data>): Result<Data> {
  return asResult(read(job));
}

/** Options for a query hook whose component needs no render as a read starts. */
export function dataAlone<Data>(): {
  selectFromResult: (result: { currentData?: Data }) => { currentData?: Data };
} {
  return { selectFromResult: ({ currentData }) => ({ currentData }) };
}

/** Cached reads. Each feature injects its own endpoints, so that it loads with its screen. */
export const diaryApi = createApi({
  baseQuery: fakeBaseQuery<string>(),
  // A save replaces its own `Day` results, and invalidates all that is `Derived` from entries.
  // One that touches a day other than today also invalidates `OtherDays`.
  tagTypes: ['Day', 'OtherDays', 'Derived', 'Drafts', 'Files', 'Reminders'],
  endpoints: (build) => ({
    day: build.query<DiaryDay, Day>({
      queryFn: (day) => fromStorage((db) => readDay(db, day)),
      providesTags: ['Day'],
    }),
    recentDays: build.query<RecentDays, Day>({
      queryFn: (day) => fromStorage((db) => readRecentDays(db, day)),
      providesTags: ['Day', 'OtherDays'],
    }),
    daysAhead: build.query<DayRange | null, Day>({
      queryFn: (after) => fromStorage((db) => readDaysAhead(db, after)),
      providesTags: ['Day', 'OtherDays'],
    }),
    lastRegions: build.query<PainRegion[], void>({
      queryFn: () => fromStorage((db) => readLastRegions(db, new Date().toISOString())),
      providesTags: ['Derived'],
    }),
    lastWeight: build.query<WeightEntry | null, WeightsUpTo>({
      queryFn: (upTo) => fromStorage((db) => readLastWeight(db, upTo)),
      // Read afresh for each form, which spares its Save a read as it closes.
      keepUnusedDataFor: 0,
      providesTags: ['Day'],
    }),
  }),
});

export const {
  useDayQuery,
  useRecentDaysQuery,
  useDaysAheadQuery,
  useLastRegionsQuery,
  useLastWeightQuery,
} = diaryApi;
