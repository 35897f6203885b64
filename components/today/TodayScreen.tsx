import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BackupNudge } from '@/components/backup/BackupNudge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DateStepper } from '@/components/ui/DateStepper';
import { TabScreen } from '@/components/ui/Screen';
import { Tap } from '@/components/ui/Tap';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useStoreDispatch, useStoreSelector, useToday, useWording } from '@/store/hooks';
import { dayShown, pastDayUsed } from '@/store/session';
import type { Day } from '@/types/records';
import { dayPath, shiftDay } from '@/utils/days';
import { formatDay } from '@/wording/dateFormats';
import { shortDate } from '@/wording/phrases';
import { ABOVE_TILES, DayView } from './DayView';
import { LooseEnds } from './LooseEnds';

export function TodayScreen(): ReactElement {
  const { t, locale } = useWording();
  const dispatch = useStoreDispatch();
  const today = useToday();
  const pastDay = useStoreSelector((state) => state.session.pastDay);
  const narrow = useIsNarrow();
  const day = pastDay ?? today;
  const show = useCallback((next: Day) => void dispatch(dayShown(next)), [dispatch]);
  const pastTitle = t(day === shiftDay(today, -1) ? 'common.yesterday' : 'today.pastTitle');
  return (
    <TabScreen
      pinned
      toastsOnTopUntil={ABOVE_TILES}
      shownPath={dayPath(day)}
      onUse={pastDay ? () => dispatch(pastDayUsed()) : undefined}
      title={
        pastDay ? (
          <Tap
            testID="back-to-today"
            label={`${pastTitle}. ${t('today.backToToday')}`}
            onPress={() => show(today)}
          >
            <AppText variant={narrow ? 'subheading' : 'heading'} maxScale={1}>
              {pastTitle}
            </AppText>
            <AppText variant="small" tone="accent" strong maxScale={narrow ? 1 : 1.15}>
              {t('today.backToToday')}
            </AppText>
          </Tap>
        ) : (
          t('common.today')
        )
      }
      action={
        <Card style={[styles.stepper, narrow && styles.narrow]}>
          <DateStepper
            unit="day"
            value={day}
            last={today}
            spoken={formatDay(day, 'long', locale)}
            onChange={show}
          >
            <AppText variant="small" strong centred maxScale={1.15}>
              {shortDate(day, today, locale)}
            </AppText>
          </DateStepper>
        </Card>
      }
    >
      <DayView day={day} onOpenDay={show}>
        <LooseEnds />
      </DayView>
      <BackupNudge />
    </TabScreen>
  );
}

// One width for every date, so that the arrows stay under the thumb.
const styles = StyleSheet.create({ stepper: { width: 184, padding: 0 }, narrow: { width: 170 } });
