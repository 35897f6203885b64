import { eq, getTableColumns } from 'drizzle-orm';
import type { WeightEntry } from '@/types/records';
import type { Db } from './database';
import { putRows } from './rows';
import { pendingHealthWrites, weightEntries } from './schema';

export function queueHealthWrite(db: Db, weightId: string): Promise<void> {
  return putRows(db, pendingHealthWrites, [{ weightId }]);
}

/** The weights still to be written, as they now stand. One since deleted is passed over. */
export async function readHealthWrites(db: Db): Promise<WeightEntry[]> {
  return db
    .select(getTableColumns(weightEntries))
    .from(pendingHealthWrites)
    .innerJoin(weightEntries, eq(weightEntries.id, pendingHealthWrites.weightId))
    .orderBy(weightEntries.recordedAt);
}

export async function finishHealthWrite(db: Db, weightId: string): Promise<void> {
  await db.delete(pendingHealthWrites).where(eq(pendingHealthWrites.weightId, weightId));
}

export async function dropHealthWrites(db: Db): Promise<void> {
  await db.delete(pendingHealthWrites);
}
