import type { ReactElement } from 'react';
import { View } from 'react-native';
import { bristolChart, stoolCountChart } from '@/charts/barCharts';
import { hbiChart } from '@/charts/hbiChart';
import { painChart, weightChart, wellBeingChart } from '@/charts/trendCharts';
import { NoteRow } from '@/components/notes/NoteRow';
import { BRISTOL_TYPES, type Topic } from '@/constants/scales';
import type { SummaryWording } from '@/wording/describeSummary';
import { ChartView } from './ChartView';

const RECENT_NOTES = 3;
const LINE_CHARTS = { hbi: hbiChart, wellBeing: wellBeingChart, weight: weightChart };

export interface TopicProps {
  topic: Topic;
  wording: SummaryWording;
}

/** What a card shows between its title and its figures. */
export function TopicCharts({ topic, wording }: TopicProps): ReactElement | null {
  const { t, summary } = wording;
  switch (topic) {
    case 'bowel': {
      const [count, types] = [t('insights.heading.stoolCount'), t('insights.heading.bristol')];
      const spoken = BRISTOL_TYPES.map(
        (type) => `${t('scales.bristolType', { type })}: ${summary.bowel?.byType[type]}`,
      ).join(', ');
      return (
        <>
          <ChartView draw={stoolCountChart} wording={wording} heading={count} spoken={count} />
          <ChartView draw={bristolChart} wording={wording} heading={types} spoken={spoken} />
        </>
      );
    }
    case 'pain': {
      const heading = t('insights.heading.dailyPeak');
      return <ChartView draw={painChart} wording={wording} heading={heading} spoken={heading} />;
    }
    // Its figures are its bars.
    case 'complications':
      return null;
    case 'notes':
      return (
        <View>
          {summary.notes
            .slice(-RECENT_NOTES)
            .reverse()
            .map((note) => (
              <NoteRow key={note.id} testID="recent-note" note={note} />
            ))}
        </View>
      );
    default:
      return (
        <ChartView
          draw={LINE_CHARTS[topic]}
          wording={wording}
          spoken={t(`insights.heading.${topic}`)}
        />
      );
  }
}
