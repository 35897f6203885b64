import { sql } from 'drizzle-orm';
import type { Settings } from '@/types/settings';
import type { Db } from './database';
import { putRows } from './rows';
import { ONLY_ROW, settings, snapshotZone } from './schema';

/** The settings and the zone that days are grouped in, with one statement since start-up waits. */
export async function readSettingsAndZone(
  db: Db,
): Promise<{ stored: Settings | null; zone: string | null }> {
  const [row] = await db
    .select({ settings, zone: snapshotZone.zone })
    .from(sql`(SELECT 1)`)
    .leftJoin(settings, sql`1`)
    .leftJoin(snapshotZone, sql`1`);
  if (!row.settings) return { stored: null, zone: row.zone };
  const { id, ...stored } = row.settings;
  return { stored, zone: row.zone };
}

/** Applies `patch` over what is stored, or over `defaults`, and returns the result. */
export async function patchSettings(
  db: Db,
  defaults: Settings,
  patch: Partial<Settings>,
): Promise<Settings> {
  const next = { ...defaults, ...(await readSettingsAndZone(db)).stored, ...patch };
  await putRows(db, settings, [{ id: ONLY_ROW, ...next }]);
  return next;
}
