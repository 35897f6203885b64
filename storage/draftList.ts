import { like } from 'drizzle-orm';
import type { Db } from './database';
import { drafts } from './schema';

export async function readDraftKeys(db: Db, prefix: string): Promise<string[]> {
  const { key } = drafts;
  const rows = await db
    .select({ key })
    .from(drafts)
    .where(like(key, `${prefix}%`))
    .orderBy(key);
  return rows.map((row) => row.key);
}
