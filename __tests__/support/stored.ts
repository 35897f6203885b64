import { RECORD_LISTS } from '@/constants/kinds';
import { read } from '@/storage/database';
import { readDays } from '@/storage/records';
import { readSnapshots } from '@/storage/snapshots';

export async function storedRecords(): Promise<any> {
  const days = await read((db) => readDays(db));
  return Object.fromEntries(
    RECORD_LISTS.map((list) => [list, days.flatMap(({ records }) => records[list])]),
  );
}
export const storedSnapshots = () =>
  read((db) => readSnapshots(db, { start: '0001-01-01', end: '9999-12-31' }));
export const storedDiary = async () => ({
  records: await storedRecords(),
  snapshots: await storedSnapshots(),
});

/** Each day's total, or null while it is incomplete. */
export const storedTotals = async () =>
  Object.fromEntries((await storedSnapshots()).map(({ date, total }) => [date, total]));
