import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { LARGE_TEXT_SCALE } from '@/constants/tokens';
import { useDayQuery } from '@/store/api';
import { useWording } from '@/store/hooks';
import type { Change } from '@/types/entry';
import type { Day } from '@/types/records';
import { describeEffect } from '@/wording/describeEffect';

interface EffectLineProps {
  day: Day;
  /** Empty until something is chosen. */
  changes: Change[];
}

/** What the form would do to its day's HBI. */
export function EffectLine({ day, changes }: EffectLineProps): ReactElement {
  const { t } = useWording();
  const stored = useDayQuery(day).currentData;
  const known = stored && changes.length > 0;
  return (
    <AppText
      testID="hbi-effect"
      variant="small"
      centred
      tone={known ? 'text' : 'muted'}
      maxScale={LARGE_TEXT_SCALE}
    >
      {known ? describeEffect(day, stored.records, changes, t) : t('entry.effect.unchosen')}
    </AppText>
  );
}
