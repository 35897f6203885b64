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
  /** The day of `occurredAt` in the time zone where it was logged. */
  loggedOn: Day;
  /** How many minutes the clock there was ahead of UTC. */
  utcOffset: number;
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
  /** It marks a change of treatment, a result or an operation. */
  pinned: boolean;
}

/** A day's answers, each with the time it was given. Both are null while it is unanswered. */
export interface DailyAssessment {
  date: Day;
  wellBeing: WellBeingLevel | null;
  wellBeingAt: Instant | null;
  abdominalMass: MassLevel | null;
  abdominalMassAt: Instant | null;
  /** An empty list is the answer "none". */
  complications: Complication[] | null;
  complicationsAt: Instant | null;
  /** Never empty: the signs have no "none". */
  signs: Sign[] | null;
  signsAt: Instant | null;
  /** It counts only while the day has no movement. */
  noMovement: true | null;
  noMovementAt: Instant | null;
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
  snapshot: HbiSnapshot;
}

/** All that a delete leaves, so that a restore does not undo it. */
export interface Deletion {
  /** The entry's `keyOf`, or `reminder-<id>`. */
  key: string;
  deletedAt: Instant;
}

/** Stored for every day that has an entry of any kind. */
export interface HbiSnapshot {
  date: Day;
  wellBeing: WellBeingLevel | null;
  pain: number;
  liquidStools: number;
  mass: MassLevel | null;
  complicationsCount: number | null;
  total: number | null;
  band: HbiBand;
  /** The highest reading, or null without one. */
  peakPain: PainScore | null;
  /** 0 is the answer "No bowel movement", and null is not recorded. */
  movements: number | null;
  /** A change of time zone has regrouped some of the day's points onto another day. */
  pointsMoved: boolean;
  warningSigns: WarningSign[];
}

export interface Reminder {
  id: string;
  /** `HH:mm` */
  time: string;
  /** ISO: 1 is Monday. */
  weekdays: number[];
  enabled: boolean;
  notificationIds: string[];
  updatedAt: Instant;
}

export interface GeneratedFile {
  id: string;
  kind: 'pdf' | 'csv' | 'csv_key';
  rangeStart: Day;
  rangeEnd: Day;
  /** Relative to the history folder, whose own path changes when iOS updates the app. */
  path: string;
  sizeBytes: number;
  /** A report's label and sections. Null for a CSV, and for a report made by format 1. */
  label: string | null;
  sections: Section[] | null;
  createdAt: Instant;
}
