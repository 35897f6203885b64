import type { TFunction } from 'i18next';
import { HBI_BANDS, PAIN_REGIONS, type HbiBand, type PainRegion } from '@/constants/scales';
import type { Day } from '@/types/records';
import type { PainSummary, RangeSummary } from '@/types/summary';
import { formatDay } from './dateFormats';
import { listOf, type Wording } from './phrases';

/** A summary, and all that it takes to put it into words. */
export interface SummaryWording extends Wording {
  summary: RangeSummary;
  /** The screen says "joint pain" where a report says "arthralgia". */
  terms: 'everyday' | 'clinical';
}

/** A band with its totals: "Mild 5–7". */
export function nameBandRange(band: HbiBand, t: TFunction): string {
  const name = t(`hbi.band.${band}`);
  const index = HBI_BANDS.findIndex((scored) => scored.name === band);
  if (index < 0) return name;
  const next = HBI_BANDS.at(index + 1);
  return `${name} ${HBI_BANDS[index].from}${next ? `–${next.from - 1}` : '+'}`;
}

/** A date, with the year only when it is not this one. */
export function dateIn({ summary, locale }: SummaryWording, day: Day): string {
  const thisYear = day.slice(0, 4) === summary.today.slice(0, 4);
  return formatDay(day, thisYear ? 'short' : 'medium', locale);
}

/** Counts the pinned notes that are too old for a flag. Empty if each has one. */
export function describeEarlierPins({ t, summary, terms }: SummaryWording): string {
  const count = summary.notes.filter(({ pinned }) => pinned).length - summary.flags.length;
  return count > 0 ? t(`insights.${terms}.earlierPins`, { count }) : '';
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
