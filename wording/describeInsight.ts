import type { Topic } from '@/constants/scales';
import type { Measure, Period } from '@/types/summary';
import { dayAboveTheWeek, hiddenByGaps, isComparable } from '@/utils/comparison';
import { dateIn, nameWeek, type Reading, type Telling } from './describeSummary';
import { readHbiDay } from './hbiReadings';
import { MEASURES } from './measures';
import { listOf } from './phrases';

export interface NamedReading extends Reading {
  name: string;
}

type Candidate = [name: string, reading: Reading | null | undefined];

/** A flare that began yesterday, or today, is not averaged away. */
function sharpRise(telling: Telling): Candidate[] {
  const { t, summary } = telling;
  const day = dayAboveTheWeek(summary);
  if (!day) return [];
  const reading = readHbiDay(day, telling);
  return day.day === summary.today
    ? [[t('insights.period.today'), { ...reading, detail: '' }]]
    : [
        [
          t(hiddenByGaps(summary) ? 'insights.period.lastWholeDay' : 'insights.period.lastDay'),
          reading,
        ],
      ];
}

function course(measure: Measure, telling: Telling): Candidate[] {
  const { t, summary } = telling;
  const { over, extreme, today } = MEASURES[measure];
  const soFar = today(telling);
  const averageOver = (period: Period | null): Reading | null => {
    const reading = period && over(period, telling);
    // The HBI's detail names its average already.
    if (!reading || measure === 'hbi') return reading;
    return { ...reading, detail: t('insights.averageOver', { days: reading.detail }) };
  };
  return [
    [nameWeek(telling), averageOver(summary.week)],
    [t('insights.period.whole'), isComparable(summary) ? averageOver(summary) : null],
    [t('insights.period.worst'), over(summary, telling) && extreme(telling)],
    [t('insights.period.today'), soFar && { ...soFar, detail: '' }],
  ];
}

/** The range's figure, with the last day of something counted. */
function overall(measure: Measure, telling: Telling): Reading | null {
  const { over, extreme } = MEASURES[measure];
  const reading = over(telling.summary, telling);
  const last = extreme(telling)?.word;
  if (!reading || !last) return reading;
  return { ...reading, detail: [reading.detail, last].filter(Boolean).join('. ') };
}

const CANDIDATES: Record<Topic, (telling: Telling) => Candidate[]> = {
  hbi: (telling) => [...sharpRise(telling), ...course('hbi', telling)],
  bowel: (telling) => [
    ...course('stools', telling),
    ...(['liquid', 'night', 'urgency', 'blood'] as const).map((measure): Candidate => [
      telling.t(`insights.measure.${measure}`),
      overall(measure, telling),
    ]),
  ],
  pain: (telling) => course('pain', telling),
  wellBeing: (telling) => course('wellBeing', telling),
  complications: (telling) => [
    [telling.t('insights.withComplication'), overall('complications', telling)],
  ],
  weight: (telling) => [
    [telling.t('insights.period.latest'), MEASURES.weight.over(telling.summary, telling)],
    [telling.t('insights.period.lowest'), MEASURES.weight.extreme(telling)],
  ],
  notes({ t, summary }) {
    const count = summary.notes?.length ?? 0;
    const word = t('insights.notes', { count });
    return [[t('insights.period.inRange'), { figure: String(count), word, detail: '' }]];
  },
};

/** The warning signs of the last 7 full days and today, each with its last date. */
export function describeRecentSigns(telling: Telling): string {
  const { t, summary } = telling;
  const since = (summary.week ?? summary).range.start;
  return listOf(
    summary.warningSigns.flatMap(({ sign, last }) =>
      last && last >= since ? `${t(`hbi.sign.${sign}`)} (${dateIn(telling, last)})` : [],
    ),
  );
}

/** A card's figures. The first is its headline. */
export function describeInsight(topic: Topic, telling: Telling): NamedReading[] {
  const readings = CANDIDATES[topic](telling).flatMap(([name, reading]) =>
    reading ? { name, ...reading } : [],
  );
  return readings.filter(({ name }, at) => readings.findIndex((one) => one.name === name) === at);
}
