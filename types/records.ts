import type {
  BristolType,
  Complication,
  HbiBand,
  MassLevel,
  PainRegion,
  PainScore,
  WellBeingLevel,
} from '@/constants/scales';

/** A local calendar day, `YYYY-MM-DD`. Sorts as text. */
export type Day = string;
/** A moment in UTC, exactly as `toISOString` writes it. Sorts as text. */
export type Instant = string;

/** Includes both ends. */
export interface DayRange {
  start: Day;
  end: Day;
}

export interface TimedRecord {
  id: string;
  occurredAt: Instant;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface BowelMovement extends TimedRecord {
  bristolType: BristolType;
  urgent: boolean;
  blood: boolean;
}

export interface PainReading extends TimedRecord {
  score: PainScore;
  regions: PainRegion[];
}

export interface Note extends TimedRecord {
  text: string;
}

export interface DailyAssessment {
  date: Day;
  wellBeing: WellBeingLevel | null;
  abdominalMass: MassLevel | null;
  complications: Complication[];
  updatedAt: Instant;
}

export interface WeightEntry {
  id: string;
  date: Day;
  kg: number;
  source: 'manual' | 'health';
  externalId: string | null;
  /** Orders the weights of one day. For an import, the time of the sample. */
  recordedAt: Instant;
  updatedAt: Instant;
}

/** What the user logged, for a day, a range or the whole diary. Each list is in time order. */
export interface DiaryRecords {
  bowelMovements: BowelMovement[];
  painReadings: PainReading[];
  dailyAssessments: DailyAssessment[];
  weightEntries: WeightEntry[];
  notes: Note[];
}

export interface DiaryDay {
  day: Day;
  records: DiaryRecords;
}

/** Exists for every day that has an entry of any kind. */
export interface HbiSnapshot {
  date: Day;
  wellBeing: WellBeingLevel | null;
  pain: number;
  liquidStools: number;
  mass: MassLevel | null;
  complicationsCount: number;
  total: number | null;
  band: HbiBand;
  painRecorded: boolean;
  movementsRecorded: boolean;
}

export interface Reminder {
  id: string;
  /** `HH:mm` */
  time: string;
  /** ISO: 1 is Monday. */
  weekdays: number[];
  enabled: boolean;
  notificationIds: string[];
}

export interface GeneratedFile {
  id: string;
  kind: 'pdf' | 'csv' | 'csv_key';
  rangeStart: Day;
  rangeEnd: Day;
  /** Relative to the history folder, whose own path changes when iOS updates the app. */
  path: string;
  sizeBytes: number;
  createdAt: Instant;
}
