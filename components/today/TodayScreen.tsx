import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { DateStepper } from '@/components/ui/DateStepper';
import { TabScreen } from '@/components/ui/Screen';
import { useStoreDispatch, useStoreSelector, useToday, useWording } from '@/store/hooks';
import { dayShown } from '@/store/session';
import { formatDay } from '@/wording/dateFormats';
import { shortDate } from '@/wording/phrases';
import { DayView } from './DayView';

export function TodayScreen(): ReactElement {
  const { t, locale } = useWording();
  const dispatch = useStoreDispatch();
  const today = useToday();
  const pastDay = useStoreSelector((state) => state.session.pastDay);
  const day = pastDay ?? today;
  return (
    <TabScreen
      title={t(pastDay ? 'today.pastTitle' : 'common.today')}
      action={
        <Card style={styles.stepper}>
          <DateStepper
            unit="day"
            value={day}
            last={today}
            spoken={formatDay(day, 'long', locale)}
            onChange={(next) => dispatch(dayShown(next))}
          >
            <AppText variant="small" strong centred>
              {shortDate(day, today, locale)}
            </AppText>
          </DateStepper>
        </Card>
      }
    >
      <DayView day={day} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ stepper: { padding: 0, maxWidth: '100%' } });
