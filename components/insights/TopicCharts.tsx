import type { ReactElement } from 'react';
import { bandChart, bristolChart, complicationsChart, stoolCountChart } from '@/charts/barCharts';
import { hbiChart } from '@/charts/hbiChart';
import { painChart, weightChart, wellBeingChart } from '@/charts/trendCharts';
import { BRISTOL_TYPES, type Topic } from '@/constants/scales';
import { useWording } from '@/store/hooks';
import type { RangeSummary } from '@/types/summary';
import { ALL_BANDS } from '@/utils/summary';
import { describeBandDays } from '@/wording/describeSummary';
import { ChartView } from './ChartView';
import { RecentNotes } from './RecentNotes';

export interface TopicProps {
  topic: Topic;
  summary: RangeSummary;
}

/** What a card shows between its headline and its other figures. */
export function TopicCharts({ topic, summary }: TopicProps): ReactElement {
  const { t } = useWording();
  const { hbi, bowel, complications, notes } = summary;
  switch (topic) {
    case 'hbi': {
      const bands = hbi ? ALL_BANDS.map((band) => describeBandDays(hbi, band, t)) : [];
      const spoken = `${t('insights.heading.bands')}. ${bands.join(', ')}`;
      return (
        <>
          <ChartView draw={hbiChart} summary={summary} spoken={t('insights.heading.hbi')} />
          <ChartView draw={bandChart} summary={summary} spoken={spoken} />
        </>
      );
    }
    case 'bowel': {
      const [count, types] = [t('insights.heading.stoolCount'), t('insights.heading.bristol')];
      const spoken = BRISTOL_TYPES.map(
        (type) => `${t('scales.bristolType', { type })}: ${bowel?.byType[type]}`,
      );
      return (
        <>
          <ChartView draw={stoolCountChart} summary={summary} heading={count} spoken={count} />
          <ChartView
            draw={bristolChart}
            summary={summary}
            heading={types}
            spoken={spoken.join(', ')}
          />
        </>
      );
    }
    case 'pain': {
      const heading = t('insights.heading.dailyPeak');
      return <ChartView draw={painChart} summary={summary} heading={heading} spoken={heading} />;
    }
    case 'wellBeing':
      return (
        <ChartView
          draw={wellBeingChart}
          summary={summary}
          spoken={t('insights.heading.wellBeing')}
        />
      );
    case 'complications': {
      const spoken = (complications?.frequency ?? []).map(({ code, days }) =>
        t('insights.onDays', { what: t(`scales.complication.${code}.name`), count: days }),
      );
      return <ChartView draw={complicationsChart} summary={summary} spoken={spoken.join(', ')} />;
    }
    case 'weight':
      return (
        <ChartView draw={weightChart} summary={summary} spoken={t('insights.heading.weight')} />
      );
    case 'notes':
      return <RecentNotes notes={notes ?? []} />;
  }
}
