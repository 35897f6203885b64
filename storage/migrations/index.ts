import { Refusal } from '@/utils/refusal';
import type { Connection } from '../connection';
import { toFormat1 } from './format1';
import { toFormat2 } from './format2';
import { toFormat3 } from './format3';

/**
 * A database at version n has had the first n of these applied. Once released, a step never
 * changes: append a new one.
 */
export const MIGRATIONS = [toFormat1, toFormat2, toFormat3];

/** Brings the database up to date. A failure leaves the file as it was. */
export async function migrate(connection: Connection): Promise<void> {
  const [[version]] = (await connection.query('PRAGMA user_version')) as number[][];
  if (version > MIGRATIONS.length) throw new Refusal('startup.newerDiary');
  if (version === MIGRATIONS.length) return;
  await connection.transaction(async () => {
    for (const step of MIGRATIONS.slice(version)) await step(connection);
    await connection.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
