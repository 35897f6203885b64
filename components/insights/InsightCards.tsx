import { memo, useDeferredValue, type ReactElement } from 'react';
import { wellBeingPicture } from '@/art/weather';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { useScheme } from '@/components/ui/theme';
import { useLargeText } from '@/components/ui/useLargeText';
import { TOPICS, type WellBeingLevel } from '@/constants/scales';
import { useWording } from '@/store/hooks';
import type { RangeSummary } from '@/types/summary';
import { hasEnough } from '@/utils/summary';
import { toWhole } from '@/utils/trends';
import { describeInsight } from '@/wording/describeInsight';
import { describeIncomplete } from '@/wording/hbiReadings';
import { Figures, Headline } from './Figures';
import { PainMap } from './PainMap';
import { RecentSigns } from './RecentSigns';
import { TopicCharts, type TopicProps } from './TopicCharts';

function Weather({ figure }: { figure: string }): ReactElement | null {
  const scheme = useScheme();
  if (useLargeText()) return null;
  const level = toWhole(Number(figure)) as WellBeingLevel;
  return <Picture svg={wellBeingPicture(level, scheme)} width={56} />;
}

const InsightCard = memo(function InsightCard({ topic, summary }: TopicProps): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const telling = { ...wording, summary };
  const [headline, ...figures] = hasEnough(summary, topic) ? describeInsight(topic, telling) : [];
  const incomplete = topic === 'hbi' ? describeIncomplete(summary, telling) : '';
  const testID = `summary-${topic}`;
  return (
    <Card testID="insight-card" title={t(`insights.topic.${topic}`)}>
      {headline ? (
        <Headline
          testID={testID}
          reading={headline}
          picture={topic === 'wellBeing' && <Weather figure={headline.figure} />}
        />
      ) : (
        <>
          <AppText testID={testID}>{t('insights.notEnough')}</AppText>
          <AppText variant="small" tone="muted">
            {t(`insights.needs.${topic}`)}
          </AppText>
        </>
      )}
      {topic === 'hbi' && <RecentSigns telling={telling} />}
      {headline && <TopicCharts topic={topic} summary={summary} />}
      {incomplete !== '' && (
        <AppText testID="incomplete-days" variant="small">
          {`${incomplete}.`}
        </AppText>
      )}
      <Figures readings={figures} />
      {/* The heat map draws from the first reading. */}
      {topic === 'pain' && summary.pain && <PainMap pain={summary.pain} />}
    </Card>
  );
});

/** These fill a phone's screen, so they are painted first and the others follow. */
const CARDS_IN_VIEW = 2;

export function InsightCards({ summary }: { summary: RangeSummary }): ReactElement {
  const following = useDeferredValue<RangeSummary | null>(summary, null);
  return (
    <>
      {TOPICS.map((topic, at) => {
        const shown = at < CARDS_IN_VIEW ? summary : following;
        return shown && <InsightCard key={topic} topic={topic} summary={shown} />;
      })}
    </>
  );
}
