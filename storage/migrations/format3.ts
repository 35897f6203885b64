import { utcOffsetAt } from '@/utils/days';
import type { Connection } from '../connection';

const TABLES = `
  ALTER TABLE daily_assessments ADD signs TEXT CHECK (json_array_length(signs) > 0);
  ALTER TABLE daily_assessments ADD signs_at TEXT CHECK ((signs_at IS NULL) = (signs IS NULL));
  ALTER TABLE daily_assessments ADD no_movement INTEGER CHECK (no_movement = 1);
  ALTER TABLE daily_assessments ADD no_movement_at TEXT
    CHECK ((no_movement_at IS NULL) = (no_movement IS NULL));

  ALTER TABLE notes ADD pinned INTEGER NOT NULL DEFAULT 0 CHECK (pinned IN (0, 1));
  -- Format 2 kept what was half typed over a note after the note was deleted.
  DELETE FROM drafts WHERE key IN (SELECT key FROM deletions);

  -- Without a zone, the snapshots are built afresh as the diary opens.
  DELETE FROM snapshot_zone;
  DELETE FROM hbi_snapshots;
  ALTER TABLE hbi_snapshots DROP movements;
  ALTER TABLE hbi_snapshots ADD movements INTEGER CHECK (movements >= 0);

  -- Format 2 did not note which settings the user chose, so a restore leaves them all alone.
  ALTER TABLE settings ADD own_preferences TEXT NOT NULL
    DEFAULT '["locale","weightUnit","appearance"]';
  UPDATE settings SET report_sections = json_insert(report_sections, '$[#]', 'pinnedNotes');
`;

/** Earlier formats kept no clock, so their entries take the one that the phone has now. */
async function addUtcOffset(connection: Connection, table: string): Promise<void> {
  await connection.exec(`ALTER TABLE ${table} ADD utc_offset INTEGER NOT NULL DEFAULT 0`);
  const rows = await connection.query(`SELECT rowid, occurred_at FROM ${table}`);
  const offsets = rows.map(([rowid, occurredAt]) => [rowid, utcOffsetAt(occurredAt as string)]);
  // A time that damage has garbled has no offset, and must not keep the diary from opening.
  await connection.query(
    `UPDATE ${table} SET utc_offset = ifnull(pair.value ->> 1, 0)
     FROM json_each(?) AS pair WHERE ${table}.rowid = pair.value ->> 0`,
    [JSON.stringify(offsets)],
  );
}

export async function toFormat3(connection: Connection): Promise<void> {
  await connection.exec(TABLES);
  for (const table of ['bowel_movements', 'pain_readings', 'notes']) {
    await addUtcOffset(connection, table);
  }
}
