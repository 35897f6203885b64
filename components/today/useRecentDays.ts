import { useRecentDaysQuery, type RecentDays } from '@/store/api';
import type { Day } from '@/types/records';

// The data alone, so that the start of a read renders nothing.
const DATA_ALONE = {
  selectFromResult: ({ currentData }: { currentData?: RecentDays }) => ({ currentData }),
};

/** What the week before a day held, once it has been read. */
export function useRecentDays(day: Day): RecentDays | undefined {
  return useRecentDaysQuery(day, DATA_ALONE).currentData;
}
