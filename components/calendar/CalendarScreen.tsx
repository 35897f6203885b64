import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TabScreen } from '@/components/ui/Screen';
import { TOUCH_TARGET } from '@/constants/tokens';
import { useAnnouncement } from '@/device/announce';
import { useToday, useWording } from '@/store/hooks';
import type { Day } from '@/types/records';
import { shortDate } from '@/wording/phrases';
import { BandLegend } from './BandLegend';
import { MonthCard } from './MonthCard';
import { openComparison, openDay } from './openDay';

function ComparePrompt({ first }: { first: Day | null }): ReactElement {
  const { t, locale } = useWording();
  const today = useToday();
  const prompt = first
    ? t('calendar.pickSecond', { day: shortDate(first, today, locale) })
    : t('calendar.pickFirst');
  useAnnouncement(prompt);
  return (
    <AppText testID="compare-prompt" role="status" variant="small" tone="accent" strong centred>
      {prompt}
    </AppText>
  );
}

export function CalendarScreen(): ReactElement {
  const { t } = useWording();
  const [comparing, setComparing] = useState<{ first: Day | null } | null>(null);

  const choose = (day: Day): void => {
    if (!comparing) return openDay(day);
    const { first } = comparing;
    if (first === null || first === day) return setComparing({ first: first ? null : day });
    setComparing(null);
    openComparison(first, day);
  };

  return (
    <TabScreen
      title={t('common.tab.calendar')}
      action={
        <Button
          testID="compare"
          look="secondary"
          icon={comparing ? 'close' : 'git-compare-outline'}
          label={t(comparing ? 'common.cancel' : 'calendar.compare')}
          onPress={() => setComparing(comparing ? null : { first: null })}
          style={styles.compare}
        />
      }
    >
      {comparing && <ComparePrompt first={comparing.first} />}
      <MonthCard chosen={comparing?.first} onChoose={choose} />
      <BandLegend />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ compare: { minHeight: TOUCH_TARGET } });
