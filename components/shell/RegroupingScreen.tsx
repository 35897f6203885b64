import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { PlainScreen } from '@/components/ui/PlainScreen';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useStoreSelector, useWording } from '@/store/hooks';

/** Shown while a long diary is regrouped, after a change of time zone or an upgrade. */
export function RegroupingScreen(): ReactElement {
  const title = useWording().t('startup.regrouping');
  const share = useStoreSelector((state) => state.diaryStatus.progress);
  return (
    <PlainScreen>
      <Card>
        <AppText role="heading" aria-level={1} variant="subheading">
          {title}
        </AppText>
        <ProgressBar testID="regroup-progress" label={title} share={share} />
      </Card>
    </PlainScreen>
  );
}
