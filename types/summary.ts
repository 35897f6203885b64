import type {
  BristolType,
  Complication,
  HbiBand,
  HbiMark,
  PainRegion,
  WarningSign,
} from '@/constants/scales';
import type { Day, DayRange, Note } from './records';

export interface DayValue {
  day: Day;
  value: number;
}

/** A day's HBI total, or the points that it has if it is incomplete. */
export interface ScoredDay extends DayValue {
  band: HbiBand;
  marks: HbiMark[];
}

/** One value for each day that has one. Today is kept apart, because it is unfinished. */
export interface Trend<Point extends DayValue = DayValue> {
  /** In date order, without today. */
  fullDays: Point[];
  today: Point | null;
  /** Of the full days, and null without one. */
  average: number | null;
  /** The latest of the highest full days, or today if it is higher still. */
  worst: Point;
}

/** How often something happened, today included. */
export interface Tally {
  days: number;
  last: Day | null;
}

export interface MovementTally extends Tally {
  movements: number;
}

/** The counts are of full days. */
export interface HbiSummary {
  /** Complete and incomplete days alike, so the true average is at least this one. */
  points: Trend<ScoredDay>;
  /** Complete days alone. */
  totals: Trend<ScoredDay> | null;
  daysByBand: Record<HbiBand, number>;
  daysByMark: Record<HbiMark, number>;
  /** Incomplete days that already have too many points for remission. */
  activeIncompleteDays: number;
}

/** Of the days with at least one movement. */
export interface BowelSummary {
  days: number;
  movements: number;
  stools: Trend;
  liquid: Trend;
  byType: Record<BristolType, number>;
  night: MovementTally;
  urgency: MovementTally;
  blood: MovementTally;
}

export interface PainSummary {
  /** The highest score of each day. */
  dailyPeaks: Trend;
  readings: number;
  /** The readings that name each region. */
  byRegion: Record<PainRegion, number>;
}

export interface ComplicationsSummary {
  /** Days on which the question was answered, with "none" or otherwise. */
  daysAnswered: number;
  any: Tally;
  /** Those that occurred, the most frequent first. */
  frequency: (Tally & { code: Complication })[];
}

/** In kilograms: the last one recorded on each day. A weighing is whole, so today's counts. */
export interface WeightSummary {
  points: DayValue[];
  first: DayValue;
  latest: DayValue;
  lowest: DayValue;
}

/** A topic is null when nothing was recorded for it. */
export interface Period {
  range: DayRange;
  /** The days of the range that are over. */
  fullDayCount: number;
  hbi: HbiSummary | null;
  bowel: BowelSummary | null;
  pain: PainSummary | null;
  wellBeing: Trend | null;
  complications: ComplicationsSummary | null;
  weight: WeightSummary | null;
  /** Newest first. */
  notes: Note[] | null;
}

export interface RangeSummary extends Period {
  today: Day;
  /** The last 7 full days, or as many as the range has. Null for today alone. */
  week: Period | null;
  /** The range without the blank time before its first entry. */
  charted: DayRange;
  daysRecorded: number;
  /** Those that occurred. */
  warningSigns: (Tally & { sign: WarningSign })[];
}

/** What the last week and the whole range are set side by side on. */
export type Measure =
  | 'hbi'
  | 'stools'
  | 'liquid'
  | 'night'
  | 'urgency'
  | 'blood'
  | 'pain'
  | 'wellBeing'
  | 'complications'
  | 'weight';
