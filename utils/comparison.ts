import { HBI_BANDS } from '@/constants/scales';
import type { Day } from '@/types/records';
import type { HbiSummary, Measure, Period, RangeSummary, ScoredDay, Trend } from '@/types/summary';
import { bandOf } from './hbi';
import { toWhole } from './trends';

/** Fewer days than this can show that a week was worse, but not that it was no worse. */
const FEWEST_REASSURING_DAYS = 4;

function isInHigherBand(points: number, other: number): boolean {
  const rankOf = (value: number): number =>
    HBI_BANDS.findIndex(({ name }) => name === bandOf(toWhole(value)));
  return rankOf(points) > rankOf(other);
}

function isClearlyAbove(points: number, other: number): boolean {
  return isInHigherBand(points, other) || points - other >= SYMPTOMS.hbi.step;
}

export interface HbiAverage {
  value: number;
  days: number;
  /** It takes in incomplete days, so the truth may be higher and it has no band. */
  atLeast: boolean;
}

/** The average of the complete days, unless the incomplete ones show it to be too low. */
export function hbiAverageOf({ points, totals }: HbiSummary): HbiAverage | null {
  if (points.average === null) return null;
  if (!totals || totals.average === null || isClearlyAbove(points.average, totals.average)) {
    return { value: points.average, days: points.fullDays.length, atLeast: true };
  }
  return { value: totals.average, days: totals.fullDays.length, atLeast: false };
}

const weekAverageOf = ({ week }: RangeSummary): number =>
  (week?.hbi && hbiAverageOf(week.hbi)?.value) ?? 0;

/** The last fully logged day, if later ones with gaps would pass for a recovery from it. */
export function hiddenByGaps({ week }: RangeSummary): ScoredDay | null {
  const days = week?.hbi?.points.fullDays ?? [];
  const whole = days.findLast(({ band, marks }) => band !== 'incomplete' && marks.length === 0);
  return whole && isInHigherBand(whole.value, days.at(-1)!.value) ? whole : null;
}

const latestDayOf = (summary: RangeSummary): ScoredDay | undefined =>
  hiddenByGaps(summary) ?? summary.week?.hbi?.points.fullDays.at(-1);

/** Today, if it is already in a higher band than both the last full day and the last week. */
export function worseToday(summary: RangeSummary): ScoredDay | null {
  const today = summary.hbi?.points.today;
  const lastDay = latestDayOf(summary)?.value ?? 0;
  const before = Math.max(lastDay, weekAverageOf(summary));
  return today && isInHigherBand(today.value, before) ? today : null;
}

/** Today or the last full day, if it is in a higher band than the last week's average. */
export function dayAboveTheWeek(summary: RangeSummary): ScoredDay | null {
  const day = worseToday(summary) ?? latestDayOf(summary);
  return day && isInHigherBand(day.value, weekAverageOf(summary)) ? day : null;
}

/** An average, or a share of days, and the number of days that vouch for it. */
type Level = { value: number; days: number; last?: Day | null } | null;

const averageOf = (trend?: Trend | null): Level =>
  trend && trend.average !== null ? { value: trend.average, days: trend.fullDays.length } : null;

const shareOf =
  (flag: 'night' | 'urgency' | 'blood') =>
  ({ bowel }: Period): Level =>
    bowel && { value: bowel[flag].days / bowel.days, days: bowel.days, last: bowel[flag].last };

function hbiLevel({ hbi }: Period): Level {
  const average = hbi && hbiAverageOf(hbi);
  if (!hbi || !average) return null;
  // A total that may be too low cannot vouch for a better week.
  const unmarked = hbi.totals?.fullDays.filter(({ marks }) => marks.length === 0) ?? [];
  return { value: average.value, days: average.atLeast ? 0 : unmarked.length };
}

/** `step` is the smallest difference that is called better or worse. */
const SYMPTOMS = {
  hbi: { step: 1, level: hbiLevel },
  stools: { step: 1, level: ({ bowel }) => averageOf(bowel?.stools) },
  liquid: { step: 1, level: ({ bowel }) => averageOf(bowel?.liquid) },
  night: { step: 0.2, level: shareOf('night') },
  urgency: { step: 0.2, level: shareOf('urgency') },
  blood: { step: 0.1, level: shareOf('blood') },
  pain: { step: 1, level: ({ pain }) => averageOf(pain?.dailyPeaks) },
  wellBeing: { step: 0.5, level: ({ wellBeing }) => averageOf(wellBeing) },
  complications: {
    step: 0.2,
    level: ({ complications: part }) =>
      part && {
        value: part.any.days / part.daysAnswered,
        days: part.daysAnswered,
        last: part.any.last,
      },
  },
} satisfies Record<Exclude<Measure, 'weight'>, { step: number; level(period: Period): Level }>;

/** Whether the range has full days before its last week. */
export function isComparable({ week, fullDayCount }: RangeSummary): boolean {
  return fullDayCount > (week?.fullDayCount ?? 0);
}

export type Verdict = 'worse' | 'better' | 'same';

/** The last 7 full days against the whole range. Null where too little was recorded to say. */
export function verdictOn(measure: Measure, summary: RangeSummary): Verdict | null {
  const { week } = summary;
  if (measure === 'weight' || !week || !isComparable(summary)) return null;
  const { step, level } = SYMPTOMS[measure];
  const [recent, whole] = [level(week), level(summary)];
  if (!recent || !whole) return null;
  if (recent.value - whole.value >= step) return 'worse';
  // Blood today, say, is no reason to call the days before it better.
  if (whole.last === summary.today && recent.value < whole.value) return null;
  const hasEarlierDays = whole.days > recent.days;
  if (recent.days < FEWEST_REASSURING_DAYS || !hasEarlierDays) return null;
  return whole.value - recent.value >= step ? 'better' : 'same';
}
