import type { BristolType, Complication, PainRegion, WarningSign } from '@/constants/scales';
import type { Day, DayRange, DiaryDay, HbiSnapshot, Note } from './records';

export interface DayValue {
  day: Day;
  value: number;
}

/** A day's HBI total, or the points that it has if it is incomplete. */
export interface ScoredDay extends DayValue {
  snapshot: HbiSnapshot;
}

/** One value for each day that has one, in date order. */
export interface Series<Point extends DayValue = DayValue> {
  points: Point[];
  /** The latest, in a tie. */
  highest: Point;
  /** It leaves out today, which is unfinished, and is null if no other day has a value. */
  average: { value: number; days: number } | null;
}

/** On how many days something happened, today included, and the last of them. */
export interface Tally {
  days: number;
  last: Day | null;
}

export type StoolFlag = 'night' | 'urgent' | 'blood';

/** Of the days with a movement, or with the answer "No bowel movement". */
export interface BowelSummary extends Record<StoolFlag, Tally> {
  stools: Series;
  liquid: Series;
  byType: Record<BristolType, number>;
}

export interface PainSummary {
  /** The highest score of each day. */
  dailyPeaks: Series;
  readings: number;
  /** The readings that name each region. */
  byRegion: Record<PainRegion, number>;
}

export interface ComplicationsSummary {
  /** Days with an answer about complications, a lump or a sign. */
  daysRecorded: number;
  /** Days with an answer about complications, "none" included. */
  daysAnswered: number;
  /** Those that occurred, the most frequent first. */
  frequency: (Tally & { code: Complication })[];
  /** A lump that the user was not sure of counts too. */
  lump: Tally;
}

/** In kilograms. The points are each day's last weighing, and the extremes are of every one. */
export interface WeightSummary extends Record<'latest' | 'highest' | 'lowest', DayValue> {
  points: DayValue[];
}

/** A topic is null when nothing was recorded for it. */
export interface RangeSummary {
  range: DayRange;
  today: Day;
  /** The range without the blank time before its first entry. */
  charted: DayRange;
  /** The days with an entry of any kind, in date order. */
  days: DiaryDay[];
  /** Those of them with more than a weight or a note. */
  symptomDays: DiaryDay[];
  /** Those that occurred, the most urgent first. */
  warningSigns: (Tally & { sign: WarningSign })[];
  /** `activeDays` have too many points for remission. */
  hbi: (Series<ScoredDay> & { activeDays: number }) | null;
  bowel: BowelSummary | null;
  pain: PainSummary | null;
  wellBeing: (Series & { poorDays: number }) | null;
  complications: ComplicationsSummary | null;
  weight: WeightSummary | null;
  /** Oldest first. */
  notes: Note[];
  /** The newest pinned notes, oldest first. Their flags are numbered in this order, from 1. */
  flags: Note[];
}
