import { readSnapshots } from '@/storage/snapshots';
import type { Day, HbiSnapshot } from '@/types/records';
import { rangeOfMonth } from '@/utils/months';
import { diaryApi, fromStorage } from './api';

export interface MonthScores {
  month: Day;
  snapshots: HbiSnapshot[];
}

export const { useMonthQuery } = diaryApi.injectEndpoints({
  endpoints: (build) => ({
    month: build.query<MonthScores, Day>({
      queryFn: (month) =>
        fromStorage(async (db) => ({
          month,
          snapshots: await readSnapshots(db, rangeOfMonth(month)),
        })),
      providesTags: ['Derived'],
    }),
  }),
});
