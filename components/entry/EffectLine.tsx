import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { useDayQuery } from '@/store/api';
import { useWording } from '@/store/hooks';
import type { Change } from '@/types/entry';
import type { Day } from '@/types/records';
import { describeEffect } from '@/wording/describeEffect';

/** What the form would do to its day's HBI. `change.after` is null until something is chosen. */
export function EffectLine({ day, change }: { day: Day; change: Change }): ReactElement {
  const { t } = useWording();
  const records = useDayQuery(day).currentData?.records;
  const known = records && change.after;
  return (
    <AppText
      testID="hbi-effect"
      variant="small"
      centred
      tone={known ? 'text' : 'muted'}
      maxScale={1.3}
    >
      {known ? describeEffect(day, records, change, t) : t('entry.effect.unchosen')}
    </AppText>
  );
}
