import { eq } from 'drizzle-orm';
import type { Instant } from '@/types/records';
import { stampAfter } from '@/utils/stamps';
import type { Db } from './database';
import { putRows } from './rows';
import { deletions } from './schema';

/** Leaves the trace of deleting what was last saved at `updatedAt`. */
export function recordDeletion(db: Db, key: string, updatedAt: Instant): Promise<void> {
  return putRows(db, deletions, [{ key, deletedAt: stampAfter(updatedAt) }]);
}

/** The stamp for saving to a key: later than what it holds, or than its delete, which is cleared. */
export async function stampForSave(db: Db, key: string, heldSince?: Instant): Promise<Instant> {
  if (heldSince) return stampAfter(heldSince);
  const [cleared] = await db.delete(deletions).where(eq(deletions.key, key)).returning();
  return stampAfter(cleared?.deletedAt);
}
