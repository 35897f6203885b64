import {
  BRISTOL_TYPES,
  COMPLICATIONS,
  HBI_BANDS,
  HBI_MARKS,
  PAIN_REGIONS,
  WARNING_SIGNS,
  type Topic,
} from '@/constants/scales';
import type { BowelMovement, Day, DayRange, DiaryDay } from '@/types/records';
import type {
  BowelSummary,
  ComplicationsSummary,
  DayValue,
  HbiSummary,
  MovementTally,
  PainSummary,
  Period,
  RangeSummary,
  ScoredDay,
  Trend,
  WeightSummary,
} from '@/types/summary';
import { countDays, loggedAtNight, shiftDay } from './days';
import { bandOf, marksOf, pointsSoFar } from './hbi';
import { lastDays } from './ranges';
import { countEach, tallyOf, trendOf } from './trends';

const WEEK = 7;
const FEWEST_POINTS = 2;

export const ALL_BANDS = [...HBI_BANDS.map(({ name }) => name), 'incomplete' as const];

/** Zero is a value. Only null and undefined leave a day out. */
function valuesOf(
  days: DiaryDay[],
  valueOf: (day: DiaryDay) => number | null | undefined,
): DayValue[] {
  const points = days.map((entry) => ({ day: entry.day, value: valueOf(entry) }));
  return points.filter((point): point is DayValue => typeof point.value === 'number');
}

function summariseHbi(days: DiaryDay[], today: Day): HbiSummary | null {
  const scored = days.flatMap(({ day, snapshot }): ScoredDay | [] => {
    const value = pointsSoFar(snapshot);
    return value === null ? [] : { day, value, band: snapshot.band, marks: marksOf(snapshot) };
  });
  const points = trendOf(scored, today);
  if (!points) return null;
  const isComplete = ({ band }: ScoredDay): boolean => band !== 'incomplete';
  const totals = trendOf(scored.filter(isComplete), today);
  const bands = points.fullDays.map(({ band }) => band);
  return {
    points,
    totals,
    daysByBand: countEach(ALL_BANDS, bands),
    daysByMark: countEach(HBI_MARKS, totals?.fullDays.flatMap(({ marks }) => marks) ?? []),
    activeIncompleteDays: points.fullDays.filter(
      (point) => !isComplete(point) && bandOf(point.value) !== 'remission',
    ).length,
  };
}

export function countAtNight(movements: BowelMovement[]): number {
  return movements.filter(loggedAtNight).length;
}

function summariseBowel(allDays: DiaryDay[], today: Day): BowelSummary | null {
  const days = allDays.filter(({ snapshot }) => snapshot.movements !== null);
  const perDay = (count: 'movements' | 'liquidStools'): Trend | null =>
    trendOf(
      valuesOf(days, ({ snapshot }) => snapshot[count]),
      today,
    );
  const [stools, liquid] = [perDay('movements'), perDay('liquidStools')];
  if (!stools || !liquid) return null;
  const types = days.flatMap(({ records }) => records.bowelMovements.map((one) => one.bristolType));
  const tally = (count: (movements: BowelMovement[]) => number): MovementTally => {
    const found = valuesOf(days, ({ records }) => count(records.bowelMovements) || null);
    return { ...tallyOf(found), movements: found.reduce((sum, { value }) => sum + value, 0) };
  };
  return {
    days: days.length,
    movements: types.length,
    stools,
    liquid,
    byType: countEach(BRISTOL_TYPES, types),
    night: tally(countAtNight),
    urgency: tally((movements) => movements.filter(({ urgent }) => urgent).length),
    blood: tally((movements) => movements.filter(({ blood }) => blood).length),
  };
}

function summarisePain(days: DiaryDay[], today: Day): PainSummary | null {
  const peaks = valuesOf(days, ({ snapshot }) => snapshot.peakPain);
  const dailyPeaks = trendOf(peaks, today);
  if (!dailyPeaks) return null;
  const readings = days.flatMap(({ records }) => records.painReadings);
  const regions = readings.flatMap((reading) => reading.regions);
  return { dailyPeaks, readings: readings.length, byRegion: countEach(PAIN_REGIONS, regions) };
}

function summariseComplications(days: DiaryDay[]): ComplicationsSummary | null {
  const answers = days.flatMap(({ day, records }) => {
    const codes = records.dailyAssessments.at(0)?.complications;
    return codes ? { day, codes } : [];
  });
  if (answers.length === 0) return null;
  const withAny = answers.filter(({ codes }) => codes.length > 0);
  return {
    daysAnswered: answers.length,
    any: tallyOf(withAny),
    frequency: COMPLICATIONS.map((code) => ({
      code,
      ...tallyOf(withAny.filter(({ codes }) => codes.includes(code))),
    }))
      .filter((row) => row.days > 0)
      .sort((a, b) => b.days - a.days),
  };
}

function summariseWeight(days: DiaryDay[]): WeightSummary | null {
  const points = valuesOf(days, ({ records }) => records.weightEntries.at(-1)?.kg);
  if (points.length === 0) return null;
  const lowest = points.reduce((low, point) => (point.value <= low.value ? point : low));
  return { points, first: points[0], latest: points[points.length - 1], lowest };
}

/** The days of a range that are over. It is reversed if there are none. */
function fullDaysOf({ start, end }: DayRange, today: Day): DayRange {
  return { start, end: end < today ? end : shiftDay(today, -1) };
}

function summarisePeriod(days: DiaryDay[], range: DayRange, today: Day): Period {
  const notes = days.flatMap(({ records }) => records.notes).reverse();
  const wellBeing = valuesOf(days, ({ snapshot }) => snapshot.wellBeing);
  return {
    range,
    fullDayCount: Math.max(0, countDays(fullDaysOf(range, today))),
    hbi: summariseHbi(days, today),
    bowel: summariseBowel(days, today),
    pain: summarisePain(days, today),
    wellBeing: trendOf(wellBeing, today),
    complications: summariseComplications(days),
    weight: summariseWeight(days),
    notes: notes.length > 0 ? notes : null,
  };
}

/** Sums up days that are in date order. Those outside the range, or after today, are ignored. */
export function summariseDays(allDays: DiaryDay[], range: DayRange, today: Day): RangeSummary {
  const within = ({ start, end }: DayRange): DiaryDay[] =>
    allDays.filter(({ day }) => day >= start && day <= end && day <= today);
  const days = within(range);
  const whole = summarisePeriod(days, range, today);
  const week = lastDays(Math.min(WEEK, whole.fullDayCount), fullDaysOf(range, today).end);
  return {
    ...whole,
    today,
    week: whole.fullDayCount > 0 ? summarisePeriod(within(week), week, today) : null,
    charted: { start: days.at(0)?.day ?? range.start, end: range.end },
    daysRecorded: days.length,
    warningSigns: WARNING_SIGNS.map((sign) => ({
      sign,
      ...tallyOf(days.filter(({ snapshot }) => snapshot.warningSigns.includes(sign))),
    })).filter((tally) => tally.days > 0),
  };
}

/** Whether a topic has the two points that it takes to show more than "Not enough data". */
export function hasEnough(summary: RangeSummary, topic: Topic): boolean {
  const daysOf = (trend?: Trend | null): number =>
    trend ? trend.fullDays.length + (trend.today ? 1 : 0) : 0;
  const points: Record<Topic, number | undefined> = {
    hbi: daysOf(summary.hbi?.points),
    bowel: summary.bowel?.movements,
    pain: summary.pain?.readings,
    wellBeing: daysOf(summary.wellBeing),
    complications: summary.complications?.daysAnswered,
    weight: summary.weight?.points.length,
    notes: summary.notes?.length,
  };
  return (points[topic] ?? 0) >= FEWEST_POINTS;
}
