import { HBI_BANDS, HBI_MARKS } from '@/constants/scales';
import type { Period, ScoredDay } from '@/types/summary';
import { hbiAverageOf } from '@/utils/comparison';
import { bandOf } from '@/utils/hbi';
import { toWhole } from '@/utils/trends';
import { dateIn, formatFigure, outOfFullDays, type Reading, type Telling } from './describeSummary';
import { listOf } from './phrases';

/** One day's HBI. Neither an incomplete day nor an unfinished one is ever called remission. */
export function readHbiDay({ day, value, band, marks }: ScoredDay, telling: Telling): Reading {
  const { t, summary } = telling;
  const isToday = day === summary.today;
  const detail = isToday ? t('insights.period.today') : dateIn(telling, day);
  if (band === 'incomplete') {
    return { figure: `${value}+`, word: t('hbi.band.incomplete'), band, detail };
  }
  const caveat = listOf(marks.map((mark) => t(`hbi.mark.${mark}`)));
  const score = { figure: `${value}${caveat && '*'}`, detail, caveat };
  if (!isToday) return { ...score, word: t(`hbi.band.${band}`), band };
  if (band === 'remission') return { ...score, word: t('insights.unfinished') };
  return { ...score, word: t('hbi.forNow', { band: t(`hbi.band.${band}`) }), band };
}

/** "Pain not recorded on 2 days". Empty if no total has a mark. */
export function describeMarks({ hbi }: Period, { t }: Telling): string {
  return listOf(
    HBI_MARKS.flatMap((mark) => {
      const count = hbi?.daysByMark[mark];
      return count ? t('insights.onDays', { what: t(`hbi.mark.${mark}`), count }) : [];
    }),
  );
}

/** Counts the incomplete days, and those already past remission. Empty if there are none. */
export function describeIncomplete({ hbi }: Period, { t }: Telling): string {
  if (!hbi?.daysByBand.incomplete) return '';
  const days = t('insights.incomplete', { count: hbi.daysByBand.incomplete });
  const count = hbi.activeIncompleteDays;
  return count > 0 ? t('insights.alreadyActive', { days, count, points: HBI_BANDS[1].from }) : days;
}

/** A period's HBI, as a whole number so that it agrees with its band. */
export function readHbiAverage(period: Period, telling: Telling): Reading | null {
  const { t } = telling;
  const average = period.hbi && hbiAverageOf(period.hbi);
  if (!average) return null;
  const detail = t(average.atLeast ? 'insights.averageAtLeast' : 'insights.average', {
    average: formatFigure(average.value),
    days: outOfFullDays(average.days, period, telling),
  });
  if (average.atLeast) {
    const figure = `${Math.floor(average.value)}+`;
    return { figure, word: t('hbi.band.incomplete'), band: 'incomplete', detail };
  }
  const total = toWhole(average.value);
  const band = bandOf(total);
  const caveat = describeMarks(period, telling);
  return { figure: `${total}${caveat && '*'}`, word: t(`hbi.band.${band}`), band, detail, caveat };
}
