import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateStepper } from '@/components/ui/DateStepper';
import { LoadingOrRetry } from '@/components/ui/LoadingOrRetry';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { space } from '@/constants/tokens';
import { useChangeAnnouncement } from '@/device/announce';
import { useDaysAheadQuery } from '@/store/api';
import { readAroundMonth, useMonthQuery } from '@/store/calendar';
import { useStoreDispatch, useToday, useWording } from '@/store/hooks';
import type { Day } from '@/types/records';
import { monthOf, rangeOfMonth } from '@/utils/months';
import { formatDay } from '@/wording/dateFormats';
import { MonthGrid } from './MonthGrid';

/** Reading the months on either side any sooner holds up the turn's own paint. */
const AFTER_PAINT_MS = 120;

interface MonthCardProps {
  chosen?: Day | null;
  onChoose: (day: Day) => void;
}

/** Holds the month that is shown, so that a turn renders nothing outside this card. */
export function MonthCard({ chosen, onChoose }: MonthCardProps): ReactElement {
  const { t, locale } = useWording();
  const narrow = useIsNarrow();
  const today = useToday();
  const focused = useIsFocused();
  // Null follows the clock into the next month.
  const [turnedTo, setTurnedTo] = useState<Day | null>(null);
  const month = turnedTo ?? monthOf(today);
  const monthName = formatDay(month, 'month', locale);
  const query = useMonthQuery(month, { skip: !focused });
  // While a month loads, the last one stays, so that the grid does not blink.
  const scores = query.data;
  const ahead = useDaysAheadQuery(today, { skip: !focused }).data;
  // The next entries that this month does not show, which may be years on.
  const { end } = rangeOfMonth(month);
  const later = useDaysAheadQuery(end > today ? end : today, { skip: !ahead }).currentData?.start;
  const last = monthOf(ahead?.end ?? today);
  const turn = (day: Day): void => {
    const next = day < last ? monthOf(day) : last;
    setTurnedTo(next === monthOf(today) ? null : next);
  };
  useChangeAnnouncement(monthName);

  const dispatch = useStoreDispatch();
  useEffect(() => {
    if (!focused) return;
    const timer = setTimeout(() => dispatch(readAroundMonth(month)), AFTER_PAINT_MS);
    return () => clearTimeout(timer);
  }, [dispatch, focused, month]);

  return (
    <Card style={[styles.month, narrow && styles.narrow]}>
      <DateStepper unit="month" value={month} last={last} spoken={monthName} onChange={turn}>
        <AppText testID="month-name" aria-live="polite" variant="subheading" centred maxScale={1.4}>
          {monthName}
        </AppText>
      </DateStepper>
      {scores && !query.isError ? (
        <MonthGrid scores={scores} chosen={chosen} onChoose={onChoose} />
      ) : (
        <LoadingOrRetry query={query} />
      )}
      {ahead && later && (
        <Button
          testID="days-ahead"
          look="plain"
          label={t('calendar.ahead', { month: formatDay(later, 'month', locale) })}
          onPress={() => turn(later)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  month: { paddingHorizontal: space.xs, paddingVertical: space.xs, gap: 0 },
  narrow: { paddingHorizontal: 0 },
});
