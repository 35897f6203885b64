import { router } from 'expo-router';
import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { TOPICS } from '@/constants/scales';
import { useWording } from '@/store/hooks';
import type { RangeSummary } from '@/types/summary';
import { hasEnough } from '@/utils/summary';
import type { SummaryWording } from '@/wording/describeSummary';
import { figuresOf, unscoredSignFigures } from '@/wording/rangeFigures';
import { Figures } from './Figures';
import { FlagLines } from './FlagLines';
import { LastDaysCard } from './LastDaysCard';
import { PainMap } from './PainMap';
import { TopicCharts, type TopicProps } from './TopicCharts';

const InsightCard = memo(function InsightCard({ topic, wording }: TopicProps): ReactElement {
  const { t, summary } = wording;
  const enough = hasEnough(summary, topic);
  // One day of fever or vomiting is worth naming, however little else there is.
  const signs = topic === 'complications' ? unscoredSignFigures(wording) : [];
  return (
    <Card testID="insight-card" title={t(`insights.topic.${topic}`)}>
      {enough ? (
        <TopicCharts topic={topic} wording={wording} />
      ) : (
        <>
          <AppText testID={`summary-${topic}`}>{t('insights.notEnough')}</AppText>
          <AppText variant="small" tone="muted">
            {t(`insights.needs.${topic}`)}
          </AppText>
        </>
      )}
      {topic === 'hbi' && <FlagLines wording={wording} />}
      <Figures figures={[...signs, ...(enough ? figuresOf(topic, wording) : [])]} />
      {/* The heat map draws from the first reading. */}
      {topic === 'pain' && summary.pain && <PainMap pain={summary.pain} />}
      {topic === 'notes' && (
        <LinkRow
          testID="all-notes"
          title={t('insights.notes.all')}
          onPress={() => router.push('/notes')}
        />
      )}
    </Card>
  );
});

export function InsightCards({ summary }: { summary: RangeSummary }): ReactElement {
  const words = useWording();
  const wording = useMemo<SummaryWording>(
    () => ({ ...words, summary, terms: 'everyday' }),
    [words, summary],
  );
  // The last days and the HBI fill a phone's screen, so they are painted first and the rest follow.
  const following = useDeferredValue<SummaryWording | null>(wording, null);
  return (
    <>
      <LastDaysCard wording={wording} />
      {TOPICS.map((topic) => {
        const shown = topic === 'hbi' ? wording : following;
        return shown && <InsightCard key={topic} topic={topic} wording={shown} />;
      })}
    </>
  );
}
