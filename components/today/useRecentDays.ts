import { dataAlone, useRecentDaysQuery, type RecentDays } from '@/store/api';
import type { Day } from '@/types/records';

const DATA_ALONE = dataAlone<RecentDays>();

/** What the week before a day held, once it has been read. */
export function useRecentDays(day: Day): RecentDays | undefined {
  return useRecentDaysQuery(day, DATA_ALONE).currentData;
}
