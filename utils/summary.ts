import {
  BRISTOL_TYPES,
  COMPLICATIONS,
  HBI_BANDS,
  HBI_MARKS,
  PAIN_REGIONS,
  type Topic,
} from '@/constants/scales';
import type { DayRange, DiaryDay, DiaryRecords } from '@/types/records';
import type {
  BowelSummary,
  ComplicationsSummary,
  DayValue,
  HbiSummary,
  NotesSummary,
  PainSummary,
  RangeSummary,
  Trend,
} from '@/types/summary';
import { countDays } from './days';
import { bandOf, marksOf, scoreDays } from './hbi';

const RECENT_NOTES = 5;
const FEWEST_POINTS = 2;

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
  days: DiaryDay[],
  valueOf: (day: DiaryDay) => number | null | undefined,
): Trend | null {
  const points = days.map((entry) => ({ day: entry.day, value: valueOf(entry) }));
  return trendOf(points.filter((point): point is DayValue => typeof point.value === 'number'));
}

function summariseHbi(days: DiaryDay[]): HbiSummary | null {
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
    daysByMark: countEach(HBI_MARKS, marks),
  };
}

function summariseBowel(allDays: DiaryDay[]): BowelSummary | null {
  const days = allDays.filter(({ snapshot }) => snapshot.movements > 0);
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

function summarisePain(allDays: DiaryDay[]): PainSummary | null {
  const days = allDays.filter(({ snapshot }) => snapshot.peakPain !== null);
  const dailyPeaks = dailyTrend(days, ({ snapshot }) => snapshot.peakPain);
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

function summariseComplications(days: DiaryDay[]): ComplicationsSummary | null {
  const ticked = days.flatMap(({ records }) =>
    records.dailyAssessments.flatMap(({ complications }) => (complications ? [complications] : [])),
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

function summariseNotes(allDays: DiaryDay[]): NotesSummary | null {
  const days = allDays.filter(({ records }) => records.notes.length > 0);
  if (days.length === 0) return null;
  const notes = days.flatMap(({ records }) => records.notes);
  return { count: notes.length, days: days.length, recent: notes.slice(-RECENT_NOTES).reverse() };
}

/** Sums up days that are in date order. Those outside the range are ignored. */
export function summariseDays(scored: DiaryDay[], range: DayRange): RangeSummary {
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
