import type { Settings } from '@/types/settings';
import type { Db } from './database';
import { putRows } from './rows';
import { ONLY_ROW, settings } from './schema';

/** Null until first launch is finished. */
export async function readSettings(db: Db): Promise<Settings | null> {
  const [row] = await db.select().from(settings);
  if (!row) return null;
  const { id, ...stored } = row;
  return stored;
}

/** Applies `patch` over what is stored, or over `defaults`, and returns the result. */
export async function patchSettings(
  db: Db,
  defaults: Settings,
  patch: Partial<Settings>,
): Promise<Settings> {
  const next = { ...defaults, ...(await readSettings(db)), ...patch };
  await putRows(db, settings, [{ id: ONLY_ROW, ...next }]);
  return next;
}
