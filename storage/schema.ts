import { integer, real, sqliteTable, text, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import type {
  BristolType,
  Complication,
  HbiBand,
  MassLevel,
  PainRegion,
  PainScore,
  Section,
  Sign,
  WarningSign,
  WellBeingLevel,
} from '@/constants/scales';
import type { DiaryRecords, GeneratedFile, WeightEntry } from '@/types/records';
import type { Appearance, Locale, Preference, WeightUnit } from '@/types/settings';

// These describe the tables to queries. The migrations create them, with their constraints.

/** The id of the only row in a one-row table. */
export const ONLY_ROW = 1;

const flag = (name: string) => integer(name, { mode: 'boolean' }).notNull();
const listOrNull = <Item>(name: string) => text(name, { mode: 'json' }).$type<Item[]>();
const list = <Item>(name: string) => listOrNull<Item>(name).notNull();
const timedColumns = () => ({
  id: text('id').primaryKey(),
  occurredAt: text('occurred_at').notNull(),
  loggedOn: text('logged_on').notNull(),
  utcOffset: integer('utc_offset').notNull(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
});

export const bowelMovements = sqliteTable('bowel_movements', {
  ...timedColumns(),
  bristolType: integer('bristol_type').$type<BristolType>().notNull(),
  urgent: flag('urgent'),
  blood: flag('blood'),
});

export const painReadings = sqliteTable('pain_readings', {
  ...timedColumns(),
  score: integer('score').$type<PainScore>().notNull(),
  regions: list<PainRegion>('regions'),
});

export const notes = sqliteTable('notes', {
  ...timedColumns(),
  text: text('text').notNull(),
  pinned: flag('pinned'),
});

export const dailyAssessments = sqliteTable('daily_assessments', {
  date: text('date').primaryKey(),
  wellBeing: integer('well_being').$type<WellBeingLevel>(),
  wellBeingAt: text('well_being_at'),
  abdominalMass: integer('abdominal_mass').$type<MassLevel>(),
  abdominalMassAt: text('abdominal_mass_at'),
  complications: listOrNull<Complication>('complications'),
  complicationsAt: text('complications_at'),
  signs: listOrNull<Sign>('signs'),
  signsAt: text('signs_at'),
  noMovement: integer('no_movement', { mode: 'boolean' }).$type<true>(),
  noMovementAt: text('no_movement_at'),
});

export const weightEntries = sqliteTable('weight_entries', {
  id: text('id').primaryKey(),
  date: text('date').notNull(),
  kg: real('kg').notNull(),
  source: text('source').$type<WeightEntry['source']>().notNull(),
  externalId: text('external_id'),
  recordedAt: text('recorded_at').notNull(),
  updatedAt: text('updated_at').notNull(),
});

/** A list or a field that is missing here does not compile, so none is dropped on a save. */
export const RECORD_TABLES = {
  bowelMovements,
  painReadings,
  dailyAssessments,
  weightEntries,
  notes,
} satisfies {
  [List in keyof DiaryRecords]: SQLiteTable & {
    $inferSelect: Required<DiaryRecords[List][number]>;
  };
};

export const deletions = sqliteTable('deletions', {
  key: text('key').primaryKey(),
  deletedAt: text('deleted_at').notNull(),
});

/** A form that was being filled in, as JSON, kept in case the app is killed. */
export const drafts = sqliteTable('drafts', {
  key: text('key').primaryKey(),
  text: text('text').notNull(),
});

/** Weights that are still to be written to Health. */
export const pendingHealthWrites = sqliteTable('pending_health_writes', {
  weightId: text('weight_id').primaryKey(),
});

/** Every Health sample ever imported, so that one the user deletes does not come back. */
export const importedSamples = sqliteTable('imported_samples', {
  externalId: text('external_id').primaryKey(),
});

export const hbiSnapshots = sqliteTable('hbi_snapshots', {
  date: text('date').primaryKey(),
  wellBeing: integer('well_being').$type<WellBeingLevel>(),
  pain: integer('pain').notNull(),
  liquidStools: integer('liquid_stools').notNull(),
  mass: integer('mass').$type<MassLevel>(),
  complicationsCount: integer('complications_count'),
  total: integer('total'),
  band: text('band').$type<HbiBand>().notNull(),
  peakPain: integer('peak_pain').$type<PainScore>(),
  movements: integer('movements'),
  pointsMoved: flag('points_moved'),
  warningSigns: list<WarningSign>('warning_signs'),
});

/** The time zone in which the snapshots were grouped into days. */
export const snapshotZone = sqliteTable('snapshot_zone', {
  id: integer('id').primaryKey(),
  zone: text('zone').notNull(),
});

export const reminders = sqliteTable('reminders', {
  id: text('id').primaryKey(),
  time: text('time').notNull(),
  weekdays: list<number>('weekdays'),
  enabled: flag('enabled'),
  notificationIds: list<string>('notification_ids'),
  updatedAt: text('updated_at').notNull(),
});

export const generatedFiles = sqliteTable('generated_files', {
  id: text('id').primaryKey(),
  kind: text('kind').$type<GeneratedFile['kind']>().notNull(),
  rangeStart: text('range_start').notNull(),
  rangeEnd: text('range_end').notNull(),
  path: text('path').notNull(),
  sizeBytes: integer('size_bytes').notNull(),
  label: text('label'),
  sections: listOrNull<Section>('sections'),
  createdAt: text('created_at').notNull(),
});

export const settings = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  locale: text('locale').$type<Locale>().notNull(),
  weightUnit: text('weight_unit').$type<WeightUnit>().notNull(),
  appearance: text('appearance').$type<Appearance>().notNull(),
  ownPreferences: list<Preference>('own_preferences'),
  healthLinked: flag('health_linked'),
  healthRead: flag('health_read'),
  healthWrite: flag('health_write'),
  onboarded: flag('onboarded'),
  lastBackupAt: text('last_backup_at'),
  reportLabel: text('report_label').notNull(),
  reportSections: list<Section>('report_sections'),
});
