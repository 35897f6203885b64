import type { Topic, WellBeingLevel } from '@/constants/scales';
import type { DayValue, Measure, Period, Tally, Trend, WeightSummary } from '@/types/summary';
import { toWhole } from '@/utils/trends';
import { formatWeight } from '@/utils/weight';
import {
  dateIn,
  formatFigure,
  formatWeightChange,
  outOfFullDays,
  type Reading,
  type Telling,
} from './describeSummary';
import { readHbiAverage, readHbiDay } from './hbiReadings';

/** Each gives null where nothing was recorded. */
interface Readings {
  topic: Topic;
  over(period: Period, telling: Telling): Reading | null;
  /** The worst day of the range, the last day of something counted, or the lowest weight. */
  extreme(telling: Telling): Reading | null;
  today(telling: Telling): Reading | null;
}

/** Something with a value each day, which is averaged over the full days. */
function daily(
  topic: Topic,
  trendIn: (period: Period) => Trend | null | undefined,
  wordFor: (value: number, telling: Telling, isAverage: boolean) => string,
): Readings {
  const readDay = (point: DayValue | null | undefined, telling: Telling): Reading | null => {
    if (!point) return null;
    const isToday = point.day === telling.summary.today;
    return {
      figure: String(point.value),
      word: wordFor(point.value, telling, false),
      detail: isToday ? telling.t('insights.period.today') : dateIn(telling, point.day),
    };
  };
  return {
    topic,
    over(period, telling) {
      const trend = trendIn(period);
      if (!trend || trend.average === null) return null;
      return {
        figure: formatFigure(trend.average),
        word: wordFor(trend.average, telling, true),
        detail: outOfFullDays(trend.fullDays.length, period, telling),
      };
    },
    extreme(telling) {
      const worst = trendIn(telling.summary)?.worst;
      return worst?.value ? readDay(worst, telling) : null;
    },
    today: (telling) => readDay(trendIn(telling.summary)?.today, telling),
  };
}

/** Something that a day has or has not, counted out of the days that could have had it. */
function counted(
  topic: Topic,
  tallyIn: (period: Period) => (Tally & { outOf: number; movements?: number }) | null,
): Readings {
  return {
    topic,
    over(period, { t }) {
      const tally = tallyIn(period);
      if (!tally) return null;
      const { days, outOf, movements } = tally;
      if (movements === undefined) {
        return {
          figure: String(days),
          word: t('insights.ofAnswered', { count: outOf }),
          detail: '',
        };
      }
      const word = t('insights.ofDays', { count: outOf });
      const detail = movements > 0 ? t('insights.stoolCount', { count: movements }) : '';
      return { figure: String(days), word, detail };
    },
    extreme(telling) {
      const last = tallyIn(telling.summary)?.last;
      if (!last) return null;
      const word = telling.t('insights.lastOn', { day: dateIn(telling, last) });
      return { figure: '', word, detail: '' };
    },
    today: () => null,
  };
}

const flagged = (flag: 'night' | 'urgency' | 'blood'): Readings =>
  counted('bowel', ({ bowel }) => bowel && { ...bowel[flag], outOf: bowel.days });

const perDay = (_: number, { t }: Telling, isAverage: boolean): string =>
  isAverage ? t('insights.aDay') : '';

const hbi: Readings = {
  topic: 'hbi',
  over: readHbiAverage,
  extreme: (telling) =>
    telling.summary.hbi && readHbiDay(telling.summary.hbi.points.worst, telling),
  today(telling) {
    const point = telling.summary.hbi?.points.today;
    return point ? readHbiDay(point, telling) : null;
  },
};

function readWeight({ day, value }: DayValue, { first }: WeightSummary, telling: Telling): Reading {
  const { t, weightUnit } = telling;
  const change = t('insights.weightChange', {
    change: formatWeightChange(first.value, value, weightUnit),
    first: formatWeight(first.value, weightUnit),
  });
  return {
    figure: formatWeight(value, weightUnit),
    word: t('insights.onDay', { day: dateIn(telling, day) }),
    detail: day === first.day ? '' : change,
  };
}

const weight: Readings = {
  topic: 'weight',
  over({ weight: part }, telling) {
    if (!part) return null;
    return readWeight(part.latest, part, telling);
  },
  extreme(telling) {
    const part = telling.summary.weight;
    return part && part.points.length > 1 ? readWeight(part.lowest, part, telling) : null;
  },
  today: () => null,
};

/** Every figure of Insights and of the report's cover, in the cover's order. */
export const MEASURES: Record<Measure, Readings> = {
  hbi,
  stools: daily('bowel', ({ bowel }) => bowel?.stools, perDay),
  liquid: daily('bowel', ({ bowel }) => bowel?.liquid, perDay),
  night: flagged('night'),
  urgency: flagged('urgency'),
  blood: flagged('blood'),
  pain: daily(
    'pain',
    ({ pain }) => pain?.dailyPeaks,
    (_, { t }) => t('insights.ofTen'),
  ),
  wellBeing: daily(
    'wellBeing',
    ({ wellBeing }) => wellBeing,
    (value, { t }) => t(`scales.wellBeing.${toWhole(value) as WellBeingLevel}.name`),
  ),
  complications: counted(
    'complications',
    ({ complications: part }) => part && { ...part.any, outOf: part.daysAnswered },
  ),
  weight,
};
