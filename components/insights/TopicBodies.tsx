import type { ReactElement } from 'react';
import { bristolChart, complicationsChart, stoolCountChart } from '@/charts/barCharts';
import { hbiChart } from '@/charts/hbiChart';
import { painChart, weightChart, wellBeingChart } from '@/charts/trendCharts';
import { BRISTOL_TYPES } from '@/constants/scales';
import { useToday, useWording } from '@/store/hooks';
import type { RangeSummary } from '@/types/summary';
import { formatChange, formatFigure, formatWeightChange } from '@/wording/describeSummary';
import { formatWeight } from '@/utils/weight';
import { ChartView } from './ChartView';
import { Figures } from './Figures';

export interface BodyProps {
  summary: RangeSummary;
}

export function HbiBody({ summary }: BodyProps): ReactElement | null {
  const today = useToday();
  if (!summary.hbi) return null;
  const { first, latest } = summary.hbi;
  return (
    <>
      <ChartView draw={hbiChart} summary={summary} />
      <Figures
        values={{
          start: first.value,
          change: formatChange(latest.value - first.value),
          [latest.day === today ? 'soFar' : 'latest']: latest.value,
        }}
      />
    </>
  );
}

export function BowelBody({ summary }: BodyProps): ReactElement | null {
  const { t } = useWording();
  if (!summary.bowel) return null;
  const { movements, blood, urgent, byType } = summary.bowel;
  const spoken = BRISTOL_TYPES.map(
    (type) => `${t('scales.bristolType', { type })}: ${byType[type]}`,
  );
  return (
    <>
      <ChartView
        draw={stoolCountChart}
        summary={summary}
        heading={t('insights.heading.stoolCount')}
      />
      <ChartView
        draw={bristolChart}
        summary={summary}
        heading={t('insights.heading.bristol')}
        spoken={spoken.join(', ')}
      />
      <Figures values={{ movements, blood: blood.movements, urgent: urgent.movements }} />
    </>
  );
}

export function PainBody({ summary }: BodyProps): ReactElement | null {
  const { t } = useWording();
  if (!summary.pain) return null;
  return (
    <>
      <ChartView draw={painChart} summary={summary} heading={t('insights.heading.dailyPeak')} />
      <Figures values={{ average: formatFigure(summary.pain.average), peak: summary.pain.peak }} />
    </>
  );
}

export function WellBeingBody({ summary }: BodyProps): ReactElement | null {
  if (!summary.wellBeing) return null;
  const { first, latest } = summary.wellBeing;
  const change = formatChange(latest.value - first.value);
  return (
    <>
      <ChartView draw={wellBeingChart} summary={summary} />
      <Figures values={{ start: first.value, change, latest: latest.value }} />
    </>
  );
}

export function ComplicationsBody({ summary }: BodyProps): ReactElement {
  const { t } = useWording();
  const spoken = summary.complications?.frequency.map(
    ({ code, days }) =>
      `${t(`scales.complication.${code}.name`)}: ${t('insights.dayCount', { count: days })}`,
  );
  return <ChartView draw={complicationsChart} summary={summary} spoken={spoken?.join(', ')} />;
}

export function WeightBody({ summary }: BodyProps): ReactElement | null {
  const { weightUnit } = useWording();
  const { weight } = summary;
  if (!weight) return null;
  return (
    <>
      <ChartView draw={weightChart} summary={summary} />
      <Figures
        values={{
          start: formatWeight(weight.first.value, weightUnit),
          change: formatWeightChange(weight, weightUnit),
          latest: formatWeight(weight.latest.value, weightUnit),
        }}
      />
    </>
  );
}
