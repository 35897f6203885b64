import { eq } from 'drizzle-orm';
import type { Instant } from '@/types/records';
import type { Db } from './database';
import { putRows } from './rows';
import { deletions } from './schema';

export function recordDeletion(db: Db, key: string, deletedAt: Instant): Promise<void> {
  return putRows(db, deletions, [{ key, deletedAt }]);
}

/** Forgets that a key was deleted, and returns when that was. */
export async function clearDeletion(db: Db, key: string): Promise<Instant | undefined> {
  const [cleared] = await db.delete(deletions).where(eq(deletions.key, key)).returning();
  return cleared?.deletedAt;
}
