import { BRISTOL_TYPES, COMPLICATIONS, HBI_BANDS, PAIN_REGIONS } from '@/constants/scales';
import type { DayRange, DiaryDay, DiaryRecords, HbiSnapshot } from '@/types/records';
import type {
  BowelSummary,
  ComplicationsSummary,
  DayValue,
  HbiSummary,
  NotesSummary,
  PainSummary,
  RangeSummary,
  Topic,
  Trend,
} from '@/types/summary';
import { countDays } from './days';
import { bandOf, marksOf, scoreDay } from './hbi';
import { groupByDay } from './records';

const RECENT_NOTES = 5;
const FEWEST_POINTS = 2;

export interface ScoredRecords extends DiaryDay {
  snapshot: HbiSnapshot;
}

export function meanOf(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function medianOf(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

function countEach<Key extends string | number>(keys: readonly Key[], found: Key[]) {
  const counts = Object.fromEntries(keys.map((key) => [key, 0])) as Record<Key, number>;
  for (const key of found) counts[key] += 1;
  return counts;
}

function trendOf<Point extends DayValue>(points: Point[]): Trend<Point> | null {
  if (points.length === 0) return null;
  const average = meanOf(points.map(({ value }) => value));
  return { points, first: points[0], latest: points[points.length - 1], average };
}

/** Zero is a value. Only null and undefined leave a day out. */
function dailyTrend(
  days: ScoredRecords[],
  valueOf: (day: ScoredRecords) => number | null | undefined,
): Trend | null {
  const points = days.map((entry) => ({ day: entry.day, value: valueOf(entry) }));
  return trendOf(points.filter((point): point is DayValue => typeof point.value === 'number'));
}

function summariseHbi(days: ScoredRecords[]): HbiSummary | null {
  const trend = trendOf(
    days.flatMap(({ day, snapshot }) =>
      snapshot.total === null ? [] : { day, value: snapshot.total, marks: marksOf(snapshot) },
    ),
  );
  if (!trend) return null;
  const totals = trend.points.map(({ value }) => value);
  const bands = HBI_BANDS.map(({ name }) => name);
  const marks = trend.points.flatMap((point) => point.marks);
  return {
    ...trend,
    median: medianOf(totals),
    daysByBand: countEach(bands, totals.map(bandOf)),
    daysByMark: countEach(['noPain', 'noMovements'], marks),
  };
}

function summariseBowel(allDays: ScoredRecords[]): BowelSummary | null {
  const days = allDays.filter(({ snapshot }) => snapshot.movementsRecorded);
  const stools = dailyTrend(days, ({ records }) => records.bowelMovements.length);
  const liquidStools = dailyTrend(days, ({ snapshot }) => snapshot.liquidStools);
  if (!stools || !liquidStools) return null;
  const movements = days.flatMap(({ records }) => records.bowelMovements);
  const types = movements.map(({ bristolType }) => bristolType);
  const flagged = (flag: 'blood' | 'urgent') => ({
    movements: movements.filter((movement) => movement[flag]).length,
    days: days.filter(({ records }) => records.bowelMovements.some((one) => one[flag])).length,
  });
  return {
    stools,
    liquidStools,
    movements: movements.length,
    byType: countEach(BRISTOL_TYPES, types),
    blood: flagged('blood'),
    urgent: flagged('urgent'),
  };
}

function summarisePain(allDays: ScoredRecords[]): PainSummary | null {
  const days = allDays.filter(({ snapshot }) => snapshot.painRecorded);
  const dailyPeaks = dailyTrend(days, ({ records }) =>
    Math.max(...records.painReadings.map(({ score }) => score)),
  );
  if (!dailyPeaks) return null;
  const readings = days.flatMap(({ records }) => records.painReadings);
  const regions = readings.flatMap((reading) => reading.regions);
  return {
    dailyPeaks,
    readings: readings.length,
    average: meanOf(readings.map(({ score }) => score)),
    peak: dailyPeaks.points.reduce((peak, { value }) => Math.max(peak, value), 0),
    byRegion: countEach(PAIN_REGIONS, regions),
  };
}

function summariseComplications(days: ScoredRecords[]): ComplicationsSummary | null {
  const ticked = days.flatMap(({ records }) =>
    records.dailyAssessments.map(({ complications }) => complications),
  );
  if (ticked.length === 0) return null;
  const counts = countEach(COMPLICATIONS, ticked.flat());
  return {
    daysAssessed: ticked.length,
    daysWithAny: ticked.filter((codes) => codes.length > 0).length,
    frequency: COMPLICATIONS.map((code) => ({ code, days: counts[code] }))
      .filter((row) => row.days > 0)
      .sort((a, b) => b.days - a.days),
  };
}

function summariseNotes(allDays: ScoredRecords[]): NotesSummary | null {
  const days = allDays.filter(({ records }) => records.notes.length > 0);
  if (days.length === 0) return null;
  const notes = days.flatMap(({ records }) => records.notes);
  return { count: notes.length, days: days.length, recent: notes.slice(-RECENT_NOTES).reverse() };
}

/** The costly half of a summary, which a long range does a slice at a time. */
export function scoreDays(records: DiaryRecords): ScoredRecords[] {
  return [...groupByDay(records)].map(([day, own]) => ({
    day,
    records: own,
    snapshot: scoreDay(day, own),
  }));
}

/** Sums up days that are in date order. Those outside the range are ignored. */
export function summariseDays(scored: ScoredRecords[], range: DayRange): RangeSummary {
  const days = scored.filter(({ day }) => day >= range.start && day <= range.end);
  return {
    range,
    daysInRange: countDays(range),
    hbi: summariseHbi(days),
    bowel: summariseBowel(days),
    pain: summarisePain(days),
    wellBeing: dailyTrend(days, ({ snapshot }) => snapshot.wellBeing),
    complications: summariseComplications(days),
    weight: dailyTrend(days, ({ records }) => records.weightEntries.at(-1)?.kg),
    notes: summariseNotes(days),
  };
}

export function summariseRange(records: DiaryRecords, range: DayRange): RangeSummary {
  return summariseDays(scoreDays(records), range);
}

/** Whether a topic has the two points that it takes to show more than "Not enough data". */
export function hasEnough(summary: RangeSummary, topic: Topic): boolean {
  const points: Record<Topic, number | undefined> = {
    hbi: summary.hbi?.points.length,
    bowel: summary.bowel?.movements,
    pain: summary.pain?.readings,
    wellBeing: summary.wellBeing?.points.length,
    complications: summary.complications?.daysAssessed,
    weight: summary.weight?.points.length,
    notes: summary.notes?.count,
  };
  return (points[topic] ?? 0) >= FEWEST_POINTS;
}
