import { dayOf } from '@/utils/days';
import type { Connection } from '../connection';

const TABLES = `
  ALTER TABLE daily_assessments RENAME TO old_assessments;
  CREATE TABLE daily_assessments (
    date TEXT PRIMARY KEY NOT NULL,
    well_being INTEGER CHECK (well_being BETWEEN 0 AND 4),
    well_being_at TEXT CHECK ((well_being_at IS NULL) = (well_being IS NULL)),
    abdominal_mass INTEGER CHECK (abdominal_mass BETWEEN 0 AND 3),
    abdominal_mass_at TEXT CHECK ((abdominal_mass_at IS NULL) = (abdominal_mass IS NULL)),
    complications TEXT CHECK (json_type(complications) = 'array'),
    complications_at TEXT CHECK ((complications_at IS NULL) = (complications IS NULL))
  ) STRICT, WITHOUT ROWID;
  -- Format 1 could not tell "none" from "not asked", so its empty list is not an answer.
  INSERT INTO daily_assessments SELECT
    date,
    well_being, iif(well_being IS NULL, NULL, updated_at),
    abdominal_mass, iif(abdominal_mass IS NULL, NULL, updated_at),
    nullif(complications, '[]'), iif(complications = '[]', NULL, updated_at)
  FROM old_assessments;
  DROP TABLE old_assessments;

  CREATE TABLE deletions (
    key TEXT PRIMARY KEY NOT NULL,
    deleted_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE drafts (key TEXT PRIMARY KEY NOT NULL, text TEXT NOT NULL) STRICT;

  CREATE TABLE pending_health_writes (weight_id TEXT PRIMARY KEY NOT NULL) STRICT, WITHOUT ROWID;

  -- Without a zone, the snapshots are built afresh as the diary opens.
  DELETE FROM snapshot_zone;
  DROP TABLE hbi_snapshots;
  CREATE TABLE hbi_snapshots (
    date TEXT PRIMARY KEY NOT NULL,
    well_being INTEGER CHECK (well_being BETWEEN 0 AND 4),
    pain INTEGER NOT NULL CHECK (pain BETWEEN 0 AND 3),
    liquid_stools INTEGER NOT NULL CHECK (liquid_stools >= 0),
    mass INTEGER CHECK (mass BETWEEN 0 AND 3),
    complications_count INTEGER CHECK (complications_count BETWEEN 0 AND 8),
    total INTEGER CHECK (total >= 0),
    band TEXT NOT NULL CHECK (band IN ('remission', 'mild', 'moderate', 'severe', 'incomplete')),
    peak_pain INTEGER CHECK (peak_pain BETWEEN 0 AND 10),
    movements INTEGER NOT NULL CHECK (movements >= 0),
    points_moved INTEGER NOT NULL CHECK (points_moved IN (0, 1)),
    warning_signs TEXT NOT NULL CHECK (json_type(warning_signs) = 'array')
  ) STRICT, WITHOUT ROWID;

  -- Just after the reminders of a format 1 backup, and before any real change.
  ALTER TABLE reminders ADD updated_at TEXT NOT NULL DEFAULT '1970-01-01T00:00:00.001Z';

  ALTER TABLE generated_files ADD label TEXT;
  ALTER TABLE generated_files ADD sections TEXT CHECK (json_type(sections) = 'array');

  ALTER TABLE settings ADD report_label TEXT NOT NULL DEFAULT '';
  ALTER TABLE settings ADD report_sections TEXT NOT NULL
    DEFAULT '["hbi","bowel","pain","wellBeing","complications","weight","notes"]';
`;

/** The only deletes of which format 1 kept a trace. */
const DELETED_SAMPLES = `
  INSERT INTO deletions SELECT 'weight-' || external_id, ? FROM imported_samples
  WHERE external_id NOT IN (SELECT external_id FROM weight_entries WHERE external_id NOT NULL)`;

/** Format 1 could restore a time at the very edge of the calendar, which no backup can hold. */
function bringIntoCalendar(connection: Connection, table: string): Promise<void> {
  const edge = `iif(occurred_at GLOB '[+9]*', '9998-12-30', '0001-01-02') || 'T12:00:00.000Z'`;
  return connection.exec(
    `UPDATE ${table} SET occurred_at = ${edge}, created_at = ${edge}, updated_at = ${edge}
     WHERE occurred_at < '0001' OR occurred_at >= '9999'`,
  );
}

/** Format 1 kept no zone, so its entries count as logged in the one that the phone is in now. */
async function addLoggedOn(connection: Connection, table: string): Promise<void> {
  await connection.exec(`ALTER TABLE ${table} ADD logged_on TEXT NOT NULL DEFAULT ''`);
  const rows = (await connection.query(`SELECT id, occurred_at FROM ${table}`)) as string[][];
  const days = Object.fromEntries(rows.map(([id, occurredAt]) => [id, dayOf(occurredAt)]));
  await connection.query(
    `UPDATE ${table} SET logged_on = days.value FROM json_each(?) AS days WHERE ${table}.id = days.key`,
    [JSON.stringify(days)],
  );
}

export async function toFormat2(connection: Connection): Promise<void> {
  await connection.exec(TABLES);
  await connection.query(DELETED_SAMPLES, [new Date().toISOString()]);
  for (const table of ['bowel_movements', 'pain_readings', 'notes']) {
    await bringIntoCalendar(connection, table);
    await addLoggedOn(connection, table);
  }
}
