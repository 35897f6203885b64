import type { TFunction } from 'i18next';
import { HBI_BANDS, PAIN_REGIONS, type HbiBand, type PainRegion } from '@/constants/scales';
import type { Day } from '@/types/records';
import type { WeightUnit } from '@/types/settings';
import type { HbiSummary, PainSummary, Period, RangeSummary } from '@/types/summary';
import { toTenths } from '@/utils/trends';
import { KG_PER_LB } from '@/utils/weight';
import { formatDay } from './dateFormats';
import { listOf, type Wording } from './phrases';

/** A summary, and the words to say it in. The screen and the report both start from this. */
export interface Telling extends Wording {
  summary: RangeSummary;
}

/** A figure, the word or unit that goes with it, and in small type what it rests on. */
export interface Reading {
  figure: string;
  word: string;
  detail: string;
  band?: HbiBand;
  /** Why an HBI may be too low. */
  caveat?: string;
}

/** At most one decimal: 4, or 4.3. */
export function formatFigure(value: number): string {
  return String(toTenths(value));
}

/** The unit of a weight change. Stones are too coarse, so they give way to pounds. */
function fineUnitOf(unit: WeightUnit): { name: 'kg' | 'lb'; kg: number } {
  return unit === 'kg' ? { name: 'kg', kg: 1 } : { name: 'lb', kg: KG_PER_LB };
}

/** Between two weights as they are shown, so that the three figures add up. */
export function formatWeightChange(fromKg: number, toKg: number, unit: WeightUnit): string {
  const fine = fineUnitOf(unit);
  const change = toTenths(toTenths(toKg / fine.kg) - toTenths(fromKg / fine.kg));
  const sign = change > 0 ? '+' : change < 0 ? '−' : '';
  return `${sign}${Math.abs(change)} ${fine.name}`;
}

/** A band with its totals: "Mild 5–7". */
export function nameBandRange(band: HbiBand, t: TFunction): string {
  const name = t(`hbi.band.${band}`);
  const index = HBI_BANDS.findIndex((scored) => scored.name === band);
  if (index < 0) return name;
  const next = HBI_BANDS.at(index + 1);
  return `${name} ${HBI_BANDS[index].from}${next ? `–${next.from - 1}` : '+'}`;
}

export function describeBandDays(hbi: HbiSummary, band: HbiBand, t: TFunction): string {
  return `${nameBandRange(band, t)}: ${hbi.daysByBand[band]}`;
}

/** A day of a summary. It has its year unless the whole range lies in this one. */
export function dateIn({ summary, locale }: Telling, day: Day): string {
  const thisYear = summary.range.start.slice(0, 4) === summary.today.slice(0, 4);
  return formatDay(day, thisYear ? 'short' : 'medium', locale);
}

/** The days that an average rests on: "2 of 3 days". */
export function outOfFullDays(days: number, period: Period, { t, summary }: Telling): string {
  const key = period.range.end < summary.today ? 'insights.daysOutOf' : 'insights.fullDaysOutOf';
  return t(key, { days, count: period.fullDayCount });
}

export function nameWeek({ t, summary }: Telling): string {
  return t('insights.period.week', { count: summary.week?.fullDayCount ?? 0 });
}

/** The regions that any reading names, the most frequent first. */
export function regionsByCount({ byRegion }: PainSummary): PainRegion[] {
  return PAIN_REGIONS.filter((region) => byRegion[region] > 0).sort(
    (a, b) => byRegion[b] - byRegion[a],
  );
}

/** The heat map in words. Empty if no reading names a region. */
export function describePainRegions(pain: PainSummary, t: TFunction): string {
  return listOf(
    regionsByCount(pain).map(
      (region) => `${t(`scales.region.${region}.name`)} (${pain.byRegion[region]})`,
    ),
  );
}
