import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { DateStepper } from '@/components/ui/DateStepper';
import { TabScreen } from '@/components/ui/Screen';
import { LoadingOrRetry } from '@/components/ui/LoadingOrRetry';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { space, TOUCH_TARGET } from '@/constants/tokens';
import { useAnnouncement } from '@/device/announce';
import { readAroundMonth, useMonthQuery } from '@/store/calendar';
import { useStoreDispatch, useToday, useWording } from '@/store/hooks';
import type { Day } from '@/types/records';
import { formatDay } from '@/wording/dateFormats';
import { monthOf } from '@/utils/months';
import { shortDate } from '@/wording/phrases';
import { BandLegend } from './BandLegend';
import { MonthGrid } from './MonthGrid';
import { openComparison, openDay } from './openDay';

const AFTER_PAINT_MS = 120;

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
  const { t, locale } = useWording();
  const narrow = useIsNarrow();
  const thisMonth = monthOf(useToday());
  // Null follows the clock into the next month.
  const [pastMonth, setPastMonth] = useState<Day | null>(null);
  const [comparing, setComparing] = useState<{ first: Day | null } | null>(null);
  const month = pastMonth ?? thisMonth;
  const monthName = formatDay(month, 'month', locale);
  const focused = useIsFocused();
  const query = useMonthQuery(month, { skip: !focused });

  const dispatch = useStoreDispatch();
  useEffect(() => {
    if (!focused) return;
    const timer = setTimeout(() => dispatch(readAroundMonth(month)), AFTER_PAINT_MS);
    return () => clearTimeout(timer);
  }, [dispatch, focused, month]);

  const choose = useCallback(
    (day: Day): void => {
      if (!comparing) return openDay(day);
      const { first } = comparing;
      if (first === null || first === day) return setComparing({ first: first ? null : day });
      setComparing(null);
      openComparison(first, day);
    },
    [comparing],
  );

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
      <Card style={[styles.month, narrow && styles.narrow]}>
        <DateStepper
          unit="month"
          value={month}
          last={thisMonth}
          spoken={monthName}
          onChange={(day) => setPastMonth(day < thisMonth ? monthOf(day) : null)}
        >
          <AppText
            testID="month-name"
            aria-live="polite"
            variant="subheading"
            centred
            maxScale={1.4}
          >
            {monthName}
          </AppText>
        </DateStepper>
        {query.data && !query.isError ? (
          <MonthGrid scores={query.data} chosen={comparing?.first} onChoose={choose} />
        ) : (
          <LoadingOrRetry query={query} />
        )}
      </Card>
      <BandLegend />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  compare: { minHeight: TOUCH_TARGET },
  month: { paddingHorizontal: space.xs, paddingVertical: space.xs, gap: 0 },
  narrow: { paddingHorizontal: 0 },
});
