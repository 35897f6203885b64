import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { SubScreen } from '@/components/ui/Screen';
import { LoadingOrRetry } from '@/components/ui/LoadingOrRetry';
import { hasAlarmSettings, openAlarmSettings, openAppSettings } from '@/device/systemSettings';
import { useStoreDispatch, useWording } from '@/store/hooks';
import { syncReminders, useRemindersQuery } from '@/store/reminders';
import type { Reminder } from '@/types/records';
import { isScheduled } from '@/utils/reminders';
import { Banner } from '@/components/ui/Banner';
import { ReminderCard } from './ReminderCard';
import { useWhenInFront } from '@/components/ui/useWhenInFront';

export function RemindersScreen(): ReactElement {
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const query = useRemindersQuery();
  const reminders = query.data?.reminders ?? [];
  const isOn = (reminder: Reminder): boolean => isScheduled(reminder, query.data?.scheduled ?? []);
  // This also makes the alarms exact, once the user has allowed that.
  useWhenInFront(() => dispatch(syncReminders()));

  return (
    <SubScreen
      title={t('reminders.title')}
      footer={
        <Button
          testID="add-reminder"
          icon="add"
          label={t('reminders.add')}
          onPress={() => router.push('/reminder')}
        />
      }
    >
      {!query.data && <LoadingOrRetry query={query} />}
      {/* Android reports "denied" before it has ever asked, so an empty list has no banner. */}
      {query.data?.access === 'denied' && reminders.length > 0 && (
        <Banner
          message={t('reminders.denied')}
          remedy={{ label: t('reminders.openSettings'), onPress: openAppSettings }}
        />
      )}
      {query.data && reminders.length === 0 && (
        <Card>
          <AppText role="heading" aria-level={2} variant="subheading">
            {t('reminders.none')}
          </AppText>
          <AppText tone="muted">{t('reminders.intro')}</AppText>
        </Card>
      )}
      {reminders.map((reminder) => (
        <ReminderCard key={reminder.id} reminder={reminder} on={isOn(reminder)} />
      ))}
      {hasAlarmSettings() && reminders.some(isOn) && (
        <Card title={t('reminders.exact.title')}>
          <AppText variant="small" tone="muted">
            {t('reminders.exact.body')}
          </AppText>
          <Button
            testID="alarm-settings"
            look="secondary"
            label={t('reminders.exact.open')}
            onPress={openAlarmSettings}
          />
        </Card>
      )}
    </SubScreen>
  );
}
