import {
  BRISTOL_TYPES,
  COMPLICATIONS,
  PAIN_REGIONS,
  WARNING_SIGNS,
  type Topic,
} from '@/constants/scales';
import type { Day, DayRange, DiaryDay } from '@/types/records';
import type { DayValue, RangeSummary, ScoredDay, StoolFlag, Tally } from '@/types/summary';
import {
  complicationsOf,
  DAY_FIGURES,
  hasEntryUnder,
  SYMPTOM_TOPICS,
  type DayFigure,
} from './dayFigures';
import { bandOf, pointsSoFar } from './hbi';
import { countEach, highestOf, seriesOf, tallyOf } from './trends';

const FEWEST_POINTS = 2;
const MOST_FLAGS = 5;
const POOR_WELL_BEING = 2;

/** Zero is a value. Only null leaves a day out. */
function valuesOf(days: DiaryDay[], figure: DayFigure): DayValue[] {
  const points = days.map((entry) => ({ day: entry.day, value: DAY_FIGURES[figure].of(entry) }));
  return points.filter((point): point is DayValue => point.value !== null);
}

function summariseHbi(days: DiaryDay[], today: Day): RangeSummary['hbi'] {
  const scored = days.flatMap(({ day, snapshot }): ScoredDay | [] => {
    const value = pointsSoFar(snapshot);
    return value === null ? [] : { day, value, snapshot };
  });
  const series = seriesOf(scored, today);
  const activeDays = scored.filter(({ value }) => bandOf(value) !== 'remission').length;
  return series && { ...series, activeDays };
}

function summariseBowel(days: DiaryDay[], today: Day): RangeSummary['bowel'] {
  const stools = seriesOf(valuesOf(days, 'stools'), today);
  const liquid = seriesOf(valuesOf(days, 'liquid'), today);
  if (!stools || !liquid) return null;
  const types = days.flatMap(({ records }) => records.bowelMovements.map((one) => one.bristolType));
  const daysWith = (flag: StoolFlag): Tally => tallyOf(days.filter(DAY_FIGURES[flag].of));
  return {
    stools,
    liquid,
    byType: countEach(BRISTOL_TYPES, types),
    night: daysWith('night'),
    urgent: daysWith('urgent'),
    blood: daysWith('blood'),
  };
}

function summarisePain(days: DiaryDay[], today: Day): RangeSummary['pain'] {
  const dailyPeaks = seriesOf(valuesOf(days, 'pain'), today);
  if (!dailyPeaks) return null;
  const readings = days.flatMap(({ records }) => records.painReadings);
  const regions = readings.flatMap((reading) => reading.regions);
  return { dailyPeaks, readings: readings.length, byRegion: countEach(PAIN_REGIONS, regions) };
}

function summariseWellBeing(days: DiaryDay[], today: Day): RangeSummary['wellBeing'] {
  const points = valuesOf(days, 'wellBeing');
  const series = seriesOf(points, today);
  const poorDays = points.filter(({ value }) => value >= POOR_WELL_BEING).length;
  return series && { ...series, poorDays };
}

function summariseComplications(allDays: DiaryDay[]): RangeSummary['complications'] {
  const days = allDays.filter((day) => hasEntryUnder(day, ['complications']));
  if (days.length === 0) return null;
  return {
    daysRecorded: days.length,
    daysAnswered: days.filter(complicationsOf).length,
    frequency: COMPLICATIONS.map((code) => ({
      code,
      ...tallyOf(days.filter((day) => complicationsOf(day)?.includes(code))),
    }))
      .filter((tally) => tally.days > 0)
      .sort((a, b) => b.days - a.days),
    lump: tallyOf(days.filter(({ snapshot }) => snapshot.mass)),
  };
}

function summariseWeight(days: DiaryDay[]): RangeSummary['weight'] {
  const weighings = days.flatMap(({ day, records }) =>
    records.weightEntries.map(({ kg }) => ({ day, value: kg })),
  );
  if (weighings.length === 0) return null;
  return {
    points: weighings.filter(({ day }, at) => weighings[at + 1]?.day !== day),
    latest: weighings[weighings.length - 1],
    highest: highestOf(weighings),
    lowest: weighings.reduce((low, point) => (point.value <= low.value ? point : low)),
  };
}

/** Sums up days that are in date order. Those outside the range, or after today, are ignored. */
export function summariseDays(allDays: DiaryDay[], range: DayRange, today: Day): RangeSummary {
  const days = allDays.filter(({ day }) => day >= range.start && day <= range.end && day <= today);
  const notes = days.flatMap(({ records }) => records.notes);
  return {
    range,
    today,
    charted: { start: days.at(0)?.day ?? range.start, end: range.end },
    days,
    symptomDays: days.filter((day) => hasEntryUnder(day, SYMPTOM_TOPICS)),
    warningSigns: WARNING_SIGNS.map((sign) => ({
      sign,
      ...tallyOf(days.filter(({ snapshot }) => snapshot.warningSigns.includes(sign))),
    })).filter((tally) => tally.days > 0),
    hbi: summariseHbi(days, today),
    bowel: summariseBowel(days, today),
    pain: summarisePain(days, today),
    wellBeing: summariseWellBeing(days, today),
    complications: summariseComplications(days),
    weight: summariseWeight(days),
    notes,
    flags: notes.filter(({ pinned }) => pinned).slice(-MOST_FLAGS),
  };
}

/** Whether a topic has the two points that it takes to show more than "Not enough data". */
export function hasEnough(summary: RangeSummary, topic: Topic): boolean {
  const { stools } = summary.bowel ?? {};
  const points: Record<Topic, number | undefined> = {
    hbi: summary.hbi?.points.length,
    // Two days, or two movements on one.
    bowel: stools && Math.max(stools.points.length, stools.highest.value),
    pain: summary.pain?.readings,
    wellBeing: summary.wellBeing?.points.length,
    complications: summary.complications?.daysRecorded,
    weight: summary.weight?.points.length,
    notes: summary.notes.length,
  };
  return (points[topic] ?? 0) >= FEWEST_POINTS;
}
