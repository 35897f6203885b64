import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Copy } from '@/components/ui/Copy';
import { DateStepper } from '@/components/ui/DateStepper';
import { TabScreen } from '@/components/ui/Screen';
import { useStoreDispatch, useStoreSelector, useToday, useWording } from '@/store/hooks';
import { dayShown } from '@/store/session';
import { formatDay } from '@/utils/dateFormats';
import { shortDate } from '@/utils/wording';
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
            <Copy variant="small" strong centred>
              {shortDate(day, today, locale)}
            </Copy>
          </DateStepper>
        </Card>
      }
    >
      <DayView day={day} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ stepper: { padding: 0, maxWidth: '100%' } });
