import type { Connection } from '../connection';

const TABLES = `
  CREATE TABLE bowel_movements (
    id TEXT PRIMARY KEY NOT NULL,
    occurred_at TEXT NOT NULL,
    bristol_type INTEGER NOT NULL CHECK (bristol_type BETWEEN 1 AND 7),
    urgent INTEGER NOT NULL CHECK (urgent IN (0, 1)),
    blood INTEGER NOT NULL CHECK (blood IN (0, 1)),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX bowel_movements_by_time ON bowel_movements (occurred_at);

  CREATE TABLE pain_readings (
    id TEXT PRIMARY KEY NOT NULL,
    occurred_at TEXT NOT NULL,
    score INTEGER NOT NULL CHECK (score BETWEEN 0 AND 10),
    regions TEXT NOT NULL CHECK (json_type(regions) = 'array'),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX pain_readings_by_time ON pain_readings (occurred_at);

  CREATE TABLE notes (
    id TEXT PRIMARY KEY NOT NULL,
    occurred_at TEXT NOT NULL,
    text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 2000),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX notes_by_time ON notes (occurred_at);

  CREATE TABLE daily_assessments (
    date TEXT PRIMARY KEY NOT NULL,
    well_being INTEGER CHECK (well_being BETWEEN 0 AND 4),
    abdominal_mass INTEGER CHECK (abdominal_mass BETWEEN 0 AND 3),
    complications TEXT NOT NULL CHECK (json_type(complications) = 'array'),
    updated_at TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE weight_entries (
    id TEXT PRIMARY KEY NOT NULL,
    date TEXT NOT NULL,
    kg REAL NOT NULL CHECK (kg BETWEEN 20 AND 300),
    source TEXT NOT NULL CHECK (source IN ('manual', 'health')),
    external_id TEXT UNIQUE,
    recorded_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX weight_entries_by_time ON weight_entries (date, recorded_at);

  CREATE TABLE imported_samples (external_id TEXT PRIMARY KEY NOT NULL) STRICT, WITHOUT ROWID;

  CREATE TABLE hbi_snapshots (
    date TEXT PRIMARY KEY NOT NULL,
    well_being INTEGER CHECK (well_being BETWEEN 0 AND 4),
    pain INTEGER NOT NULL CHECK (pain BETWEEN 0 AND 3),
    liquid_stools INTEGER NOT NULL CHECK (liquid_stools >= 0),
    mass INTEGER CHECK (mass BETWEEN 0 AND 3),
    complications_count INTEGER NOT NULL CHECK (complications_count BETWEEN 0 AND 8),
    total INTEGER CHECK (total >= 0),
    band TEXT NOT NULL CHECK (band IN ('remission', 'mild', 'moderate', 'severe', 'incomplete')),
    pain_recorded INTEGER NOT NULL CHECK (pain_recorded IN (0, 1)),
    movements_recorded INTEGER NOT NULL CHECK (movements_recorded IN (0, 1))
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE snapshot_zone (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    zone TEXT NOT NULL
  ) STRICT;

  CREATE TABLE reminders (
    id TEXT PRIMARY KEY NOT NULL,
    time TEXT NOT NULL CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]' AND time < '24:00'),
    weekdays TEXT NOT NULL CHECK (json_array_length(weekdays) BETWEEN 1 AND 7),
    enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
    notification_ids TEXT NOT NULL CHECK (json_type(notification_ids) = 'array')
  ) STRICT;

  CREATE TABLE generated_files (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('pdf', 'csv', 'csv_key')),
    range_start TEXT NOT NULL,
    range_end TEXT NOT NULL CHECK (range_end >= range_start),
    path TEXT NOT NULL UNIQUE,
    size_bytes INTEGER NOT NULL CHECK (size_bytes >= 0),
    created_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    locale TEXT NOT NULL CHECK (locale IN ('en-GB', 'en-US')),
    weight_unit TEXT NOT NULL CHECK (weight_unit IN ('kg', 'lb', 'st')),
    appearance TEXT NOT NULL CHECK (appearance IN ('light', 'dark', 'system')),
    health_linked INTEGER NOT NULL CHECK (health_linked IN (0, 1)),
    health_read INTEGER NOT NULL CHECK (health_read IN (0, 1)),
    health_write INTEGER NOT NULL CHECK (health_write IN (0, 1)),
    onboarded INTEGER NOT NULL CHECK (onboarded IN (0, 1)),
    last_backup_at TEXT
  ) STRICT;
  `;

export function toFormat1(connection: Connection): Promise<void> {
  return connection.exec(TABLES);
}
