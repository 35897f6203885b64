import type {
  BristolType,
  Complication,
  HbiMark,
  PainRegion,
  ScoredBand,
} from '@/constants/scales';
import type { Day, DayRange, Note } from './records';

export interface DayValue {
  day: Day;
  value: number;
}

export interface ScoredDay extends DayValue {
  marks: HbiMark[];
}

/** One value for each day that has one, in date order, and never empty. */
export interface Trend<Point extends DayValue = DayValue> {
  points: Point[];
  first: Point;
  latest: Point;
  average: number;
}

export interface HbiSummary extends Trend<ScoredDay> {
  median: number;
  daysByBand: Record<ScoredBand, number>;
  daysByMark: Record<HbiMark, number>;
}

/** Of the days with at least one movement. */
export interface BowelSummary {
  stools: Trend;
  liquidStools: Trend;
  movements: number;
  byType: Record<BristolType, number>;
  blood: { movements: number; days: number };
  urgent: { movements: number; days: number };
}

export interface PainSummary {
  /** The highest score of each day. */
  dailyPeaks: Trend;
  readings: number;
  /** Of all readings. */
  average: number;
  peak: number;
  /** The readings that name each region. */
  byRegion: Record<PainRegion, number>;
}

export interface ComplicationsSummary {
  /** Days with well-being, mass or a complication answered. */
  daysAssessed: number;
  daysWithAny: number;
  /** Those that occurred, the most frequent first. */
  frequency: { code: Complication; days: number }[];
}

export interface NotesSummary {
  count: number;
  days: number;
  /** The last few, newest first. */
  recent: Note[];
}

/** A topic is null when nothing was recorded for it. */
export interface RangeSummary {
  range: DayRange;
  daysInRange: number;
  hbi: HbiSummary | null;
  bowel: BowelSummary | null;
  pain: PainSummary | null;
  wellBeing: Trend | null;
  complications: ComplicationsSummary | null;
  /** In kilograms: the last one recorded on each day. */
  weight: Trend | null;
  notes: NotesSummary | null;
}
