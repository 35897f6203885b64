import { memo, type ComponentType, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { useWording } from '@/store/hooks';
import { TOPICS, type Topic } from '@/constants/scales';
import type { RangeSummary } from '@/types/summary';
import { describeTopic } from '@/wording/describeSummary';
import { hasEnough } from '@/utils/summary';
import { PainMap } from './PainMap';
import { RecentNotes } from './RecentNotes';
import {
  BowelBody,
  ComplicationsBody,
  HbiBody,
  PainBody,
  WeightBody,
  WellBeingBody,
  type BodyProps,
} from './TopicBodies';

const BODIES: Record<Topic, ComponentType<BodyProps>> = {
  hbi: HbiBody,
  bowel: BowelBody,
  pain: PainBody,
  wellBeing: WellBeingBody,
  complications: ComplicationsBody,
  weight: WeightBody,
  notes: RecentNotes,
};

function InsightCard({ topic, summary }: { topic: Topic; summary: RangeSummary }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const enough = hasEnough(summary, topic);
  const Body = BODIES[topic];
  return (
    <Card testID="insight-card" title={t(`insights.topic.${topic}`)}>
      <AppText testID={`summary-${topic}`}>
        {enough ? describeTopic(summary, topic, wording) : t('insights.notEnough')}
      </AppText>
      {enough ? (
        <Body summary={summary} />
      ) : (
        <AppText variant="small" tone="muted">
          {t(`insights.needs.${topic}`)}
        </AppText>
      )}
      {/* The heat map draws from the first reading. */}
      {topic === 'pain' && summary.pain && <PainMap pain={summary.pain} />}
    </Card>
  );
}

export const InsightCards = memo(function InsightCards({ summary }: BodyProps): ReactElement {
  return (
    <>
      {TOPICS.map((topic) => (
        <InsightCard key={topic} topic={topic} summary={summary} />
      ))}
    </>
  );
});
