import { readSnapshots } from '@/storage/snapshots';
import type { Day, HbiSnapshot } from '@/types/records';
import { rangeOfMonth, shiftMonth } from '@/utils/months';
import type { Thunk } from '.';
import { diaryApi, fromStorage } from './api';

export interface MonthScores {
  month: Day;
  snapshots: HbiSnapshot[];
}

const calendarApi = diaryApi.injectEndpoints({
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

export const { useMonthQuery } = calendarApi;

/** Reads the months on either side, so that a turn is one render with no wait. */
export function readAroundMonth(month: Day): Thunk<void> {
  return (dispatch) => {
    for (const step of [-1, 1]) {
      void dispatch(
        calendarApi.endpoints.month.initiate(shiftMonth(month, step), { subscribe: false }),
      );
    }
  };
}
