import { getTableName } from 'drizzle-orm';
import type { Settings } from '@/types/settings';
import type { Db } from './database';
import { putRows, rowsAsJson } from './rows';
import { ONLY_ROW, settings, snapshotZone } from './schema';

/** The settings and the zone that days are grouped in, with one statement since start-up waits. */
export async function readSettingsAndZone(
  db: Db,
): Promise<{ stored: Settings | null; zone: string | null }> {
  const [[rows, zone]] = await db.connection.query(
    `SELECT (${rowsAsJson(settings)}), (SELECT zone FROM ${getTableName(snapshotZone)})`,
  );
  const found: (typeof settings.$inferSelect)[] = JSON.parse(rows as string);
  const [stored = null] = found.map(({ id, ...rest }) => rest);
  return { stored, zone: zone as string | null };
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
