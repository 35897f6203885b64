import { HBI_BANDS, SIGNS, type Complication, type Topic } from '@/constants/scales';
import type { DayValue, Series, Tally } from '@/types/summary';
import { toTenths } from '@/utils/trends';
import { formatWeight } from '@/utils/weight';
import { markedScore } from './describeScore';
import { dateIn, type SummaryWording } from './describeSummary';

/** Reads as a phrase: "Worst day", "18", "on 16 Sep". The detail may be empty. */
export interface Figure {
  name: string;
  value: string;
  detail: string;
  /** Of the days recorded, from 0 to 1, where a bar can show it. */
  share?: number;
}

function dated(name: string, point: DayValue, wording: SummaryWording, value?: string): Figure {
  const detail = wording.t('insights.figure.on', { day: dateIn(wording, point.day) });
  return { name, value: value ?? String(point.value), detail };
}

function averaged(name: string, { average }: Series, { t }: SummaryWording): Figure {
  if (!average) return { name, value: '–', detail: t('insights.figure.todayLeftOut') };
  const detail = t('insights.figure.over', { count: average.days });
  return { name, value: toTenths(average.value).toFixed(1), detail };
}

function outOf(name: string, days: number, { points }: Series, { t }: SummaryWording): Figure {
  return { name, value: String(days), detail: t('insights.figure.of', { count: points.length }) };
}

function counted(name: string, { days, last }: Tally, wording: SummaryWording): Figure {
  const { t } = wording;
  const detail = last ? t('insights.figure.last', { day: dateIn(wording, last) }) : '';
  return { name, value: t('insights.dayCount', { count: days }), detail };
}

function withBar(name: string, tally: Tally, wording: SummaryWording): Figure {
  const share = tally.days / wording.summary.complications!.daysRecorded;
  return { ...counted(name, tally, wording), share };
}

const nameField = ({ terms }: SummaryWording): 'term' | 'name' =>
  terms === 'clinical' ? 'term' : 'name';

export function nameComplication(code: Complication, wording: SummaryWording): string {
  return wording.t(`scales.complication.${code}.${nameField(wording)}`);
}

/** Fever, vomiting and a swollen tummy: those of them that occurred. */
export function unscoredSignFigures(wording: SummaryWording): Figure[] {
  return wording.summary.warningSigns.flatMap((tally) => {
    const sign = SIGNS.find((one) => one === tally.sign);
    return sign
      ? withBar(wording.t(`scales.sign.${sign}.${nameField(wording)}`), tally, wording)
      : [];
  });
}

const FIGURES: Record<Topic, (wording: SummaryWording) => Figure[] | null> = {
  hbi(wording) {
    const { t, summary } = wording;
    const { hbi, today } = summary;
    const active = t('insights.figure.active', { points: HBI_BANDS[1].from });
    return (
      hbi && [
        dated(
          t('insights.figure.worst'),
          hbi.highest,
          wording,
          markedScore(hbi.highest.snapshot, today),
        ),
        outOf(active, hbi.activeDays, hbi, wording),
      ]
    );
  },
  bowel(wording) {
    const { t, summary, terms } = wording;
    const { bowel } = summary;
    return (
      bowel && [
        averaged(t('insights.figure.stools'), bowel.stools, wording),
        averaged(t(`insights.${terms}.liquidADay`), bowel.liquid, wording),
        dated(t('insights.figure.most'), bowel.stools.highest, wording),
        ...(['night', 'urgent', 'blood'] as const).map((flag) =>
          counted(t(`insights.figure.${flag}`), bowel[flag], wording),
        ),
      ]
    );
  },
  pain(wording) {
    const { t, summary } = wording;
    return (
      summary.pain && [
        averaged(t('insights.figure.dailyPeak'), summary.pain.dailyPeaks, wording),
        dated(t('insights.figure.peak'), summary.pain.dailyPeaks.highest, wording),
      ]
    );
  },
  wellBeing(wording) {
    const { wellBeing } = wording.summary;
    const name = wording.t('insights.figure.poor');
    return wellBeing && [outOf(name, wellBeing.poorDays, wellBeing, wording)];
  },
  complications(wording) {
    const { t, summary, terms } = wording;
    if (!summary.complications) return null;
    const { frequency, lump, daysAnswered } = summary.complications;
    const saidNone = daysAnswered > 0 && frequency.length === 0;
    return [
      ...frequency.map((tally) => withBar(nameComplication(tally.code, wording), tally, wording)),
      ...(lump.days > 0 ? [withBar(t(`insights.${terms}.anyLump`), lump, wording)] : []),
      {
        name: t('insights.figure.answered'),
        value: t('insights.dayCount', { count: daysAnswered }),
        detail: saidNone ? t('insights.figure.alwaysNone') : '',
      },
    ];
  },
  weight(wording) {
    const { t, summary, weightUnit } = wording;
    const { weight } = summary;
    return (
      weight &&
      (['latest', 'highest', 'lowest'] as const).map((which) => {
        const value = formatWeight(weight[which].value, weightUnit);
        return dated(t(`insights.figure.${which}`), weight[which], wording, value);
      })
    );
  },
  notes: () => null,
};

/** A topic's figures for the whole range, on its card and on a report's cover. */
export function figuresOf(topic: Topic, wording: SummaryWording): Figure[] {
  return FIGURES[topic](wording) ?? [];
}
