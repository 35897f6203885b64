import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateStepper } from '@/components/ui/DateStepper';
import { TabScreen } from '@/components/ui/Screen';
import { useStoreDispatch, useStoreSelector, useToday } from '@/store/hooks';
import { dayShown } from '@/store/session';
import { DayView } from './DayView';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const today = useToday();
  const pastDay = useStoreSelector((state) => state.session.pastDay);
  const day = pastDay ?? today;
  return (
    <TabScreen
      title={t(pastDay ? 'today.pastTitle' : 'common.today')}
      action={<DateStepper day={day} onChange={(next) => dispatch(dayShown(next))} />}
    >
      <DayView day={day} />
    </TabScreen>
  );
}
