import type { TFunction } from 'i18next';
import {
  HBI_BANDS,
  PAIN_REGIONS,
  type HbiMark,
  type ScoredBand,
  type Topic,
  type WellBeingLevel,
} from '@/constants/scales';
import type { WeightUnit } from '@/types/settings';
import type { PainSummary, RangeSummary, Trend } from '@/types/summary';
import { formatWeight, KG_PER_LB } from '@/utils/weight';
import { listOf, type Wording } from './phrases';

/** At most one decimal: 4, or 4.3. */
export function formatFigure(value: number): string {
  return String(Math.round(value * 10) / 10);
}

/** With its sign: +2, −1.5 or 0. */
export function formatChange(change: number): string {
  const size = formatFigure(Math.abs(change));
  return size === '0' ? size : `${change > 0 ? '+' : '−'}${size}`;
}

/** The unit of a weight axis or change. Stones are too coarse, so they give way to pounds. */
export function fineUnitOf(unit: WeightUnit): { name: 'kg' | 'lb'; kg: number } {
  return unit === 'kg' ? { name: 'kg', kg: 1 } : { name: 'lb', kg: KG_PER_LB };
}

/** Between the first and latest weights as they are shown, so that the three figures add up. */
export function formatWeightChange({ first, latest }: Trend, unit: WeightUnit): string {
  const fine = fineUnitOf(unit);
  const shown = (kg: number): number => Number(formatFigure(kg / fine.kg));
  return `${formatChange(shown(latest.value) - shown(first.value))} ${fine.name}`;
}

/** A band with its totals: "Mild 5–7". */
export function nameBandRange(band: ScoredBand, t: TFunction): string {
  const index = HBI_BANDS.findIndex(({ name }) => name === band);
  const next = HBI_BANDS.at(index + 1);
  return `${t(`hbi.band.${band}`)} ${HBI_BANDS[index].from}${next ? `–${next.from - 1}` : '+'}`;
}

/** The heat map in words, the most frequent region first. Empty if no reading names one. */
export function describePainRegions({ byRegion }: PainSummary, t: TFunction): string {
  return listOf(
    PAIN_REGIONS.filter((region) => byRegion[region] > 0)
      .sort((a, b) => byRegion[b] - byRegion[a])
      .map((region) => `${t(`scales.region.${region}.name`)} (${byRegion[region]})`),
  );
}

type Describer<Subject extends Topic> = (
  part: NonNullable<RangeSummary[Subject]>,
  /** "2 of 3 days" */
  outOf: (days: number) => string,
  wording: Wording,
) => string;

const DESCRIBERS: { [Subject in Topic]: Describer<Subject> } = {
  hbi({ average, points, daysByMark }, outOf, { t }) {
    const marks = (Object.keys(daysByMark) as HbiMark[])
      .filter((mark) => daysByMark[mark] > 0)
      .map((mark) =>
        t('insights.line.marked', { mark: t(`hbi.mark.${mark}`), count: daysByMark[mark] }),
      );
    const line = t('insights.line.hbi', {
      average: formatFigure(average),
      days: outOf(points.length),
    });
    return marks.length > 0 ? `${line} ${listOf(marks)}.` : line;
  },
  bowel: ({ stools, liquidStools, blood, urgent }, outOf, { t }) =>
    t('insights.line.bowel', {
      stools: formatFigure(stools.average),
      liquid: formatFigure(liquidStools.average),
      days: outOf(stools.points.length),
      blood: t('insights.dayCount', { count: blood.days }),
      urgent: t('insights.dayCount', { count: urgent.days }),
    }),
  pain: ({ average, peak, readings, dailyPeaks }, outOf, { t }) =>
    t('insights.line.pain', {
      average: formatFigure(average),
      peak,
      count: readings,
      days: outOf(dailyPeaks.points.length),
    }),
  wellBeing: ({ average, points }, outOf, { t }) =>
    t('insights.line.wellBeing', {
      average: formatFigure(average),
      level: t(`scales.wellBeing.${Math.round(average) as WellBeingLevel}.name`).toLowerCase(),
      days: outOf(points.length),
    }),
  complications({ frequency, daysWithAny, daysAssessed }, _, { t }) {
    const count = daysAssessed;
    if (daysWithAny === 0) return t('insights.line.noComplications', { count });
    const commonest = frequency
      .filter(({ days }) => days === frequency[0].days)
      .map(({ code }) => t(`scales.complication.${code}.name`).toLowerCase())
      .join(', ');
    return t('insights.line.complications', { count, daysWithAny, commonest });
  },
  weight: (trend, outOf, { t, weightUnit }) =>
    t('insights.line.weight', {
      count: trend.points.length,
      latest: formatWeight(trend.latest.value, weightUnit),
      change: formatWeightChange(trend, weightUnit),
      days: outOf(trend.points.length),
    }),
  notes: ({ count, days }, outOf, { t }) => t('insights.line.notes', { count, days: outOf(days) }),
};

/** A topic in a line of words, from however few points it has. */
export function describeTopic<Subject extends Topic>(
  summary: RangeSummary,
  topic: Subject,
  wording: Wording,
): string {
  const part = summary[topic];
  if (!part) return wording.t('insights.line.nothing');
  const outOf = (days: number): string =>
    wording.t('insights.daysOutOf', { days, count: summary.daysInRange });
  return DESCRIBERS[topic](part, outOf, wording);
}
