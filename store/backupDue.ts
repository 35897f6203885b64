import { UNSAVED_DAYS } from '@/constants/backup';
import { hasDays } from '@/storage/snapshots';
import type { DayRange } from '@/types/records';
import { countDays, dayOf, shiftDay } from '@/utils/days';
import { diaryApi, fromStorage } from './api';
import { useStoreSelector, useToday } from './hooks';

const { useBackupDueQuery } = diaryApi.injectEndpoints({
  endpoints: (build) => ({
    backupDue: build.query<boolean, DayRange>({
      queryFn: (range) => fromStorage((db) => hasDays(db, range, UNSAVED_DAYS)),
      // Not `Derived`, which every save invalidates.
      providesTags: ['Day', 'OtherDays'],
    }),
  }),
});

/** Whether enough days since the last backup have entries to be worth a word. */
export function useBackupDue(): boolean {
  const last = useStoreSelector((state) => state.settings.lastBackupAt);
  const range = { start: last ? shiftDay(dayOf(last), 1) : '0001-01-01', end: useToday() };
  const skip = countDays(range) < UNSAVED_DAYS;
  const { due } = useBackupDueQuery(range, {
    skip,
    selectFromResult: ({ data }) => ({ due: data === true }),
  });
  return due && !skip;
}
