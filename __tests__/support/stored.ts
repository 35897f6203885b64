import { read } from '@/storage/database';
import { readAllRecords } from '@/storage/records';
import { readSnapshots } from '@/storage/snapshots';

export const storedRecords = () => read((db) => readAllRecords(db));
export const storedSnapshots = () =>
  read((db) => readSnapshots(db, { start: '0001-01-01', end: '9999-12-31' }));
export const storedDiary = async () => ({
  records: await storedRecords(),
  snapshots: await storedSnapshots(),
});

/** Each day's total, or null while it is incomplete. */
export const storedTotals = async () =>
  Object.fromEntries((await storedSnapshots()).map(({ date, total }) => [date, total]));
