import { eq, like } from 'drizzle-orm';
import type { Db } from './database';
import { putRows } from './rows';
import { drafts } from './schema';

export async function readDraft(db: Db, key: string): Promise<string | null> {
  const [draft] = await db.select().from(drafts).where(eq(drafts.key, key));
  return draft?.text ?? null;
}

/** Null removes the draft. */
export async function putDraft(db: Db, key: string, text: string | null): Promise<void> {
  if (text === null) await db.delete(drafts).where(eq(drafts.key, key));
  else await putRows(db, drafts, [{ key, text }]);
}

export async function readDraftKeys(db: Db, prefix: string): Promise<string[]> {
  const { key } = drafts;
  const rows = await db
    .select({ key })
    .from(drafts)
    .where(like(key, `${prefix}%`))
    .orderBy(key);
  return rows.map((row) => row.key);
}
