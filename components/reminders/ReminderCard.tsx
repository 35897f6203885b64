import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { Problem } from '@/components/ui/Problem';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Tap } from '@/components/ui/Tap';
import { useAction } from '@/components/ui/useAction';
import { space } from '@/constants/tokens';
import { useStoreDispatch, useWording } from '@/store/hooks';
import { saveReminder } from '@/store/reminders';
import type { Reminder } from '@/types/records';
import { formatTime } from '@/wording/dateFormats';
import { clockAt } from '@/utils/reminders';
import { describeWeekdays } from '@/wording/describeWeekdays';

interface ReminderCardProps {
  reminder: Reminder;
  /** Whether the phone really holds its notifications. */
  on: boolean;
}

export function ReminderCard({ reminder, on }: ReminderCardProps): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const dispatch = useStoreDispatch();
  const { run, problem } = useAction();
  const { id, enabled } = reminder;
  const time = formatTime(clockAt(reminder.time), wording);
  const days = describeWeekdays(reminder.weekdays, wording);
  return (
    <Card>
      <View style={styles.row}>
        <Tap
          testID="reminder-row"
          label={t('reminders.editThis', { time, days })}
          onPress={() => router.push({ pathname: '/reminder', params: { id } })}
          style={styles.words}
        >
          <AppText variant="heading" tone={on ? 'text' : 'muted'}>
            {time}
          </AppText>
          <AppText variant="small" tone="muted">
            {days}
          </AppText>
        </Tap>
        <SwitchRow
          testID="reminder-switch"
          label={t('reminders.switchThis', { time, days })}
          checked={on}
          onPress={() => run(() => dispatch(saveReminder({ ...reminder, enabled: !on })))}
        />
      </View>
      <Problem message={problem?.message ?? (enabled && !on ? t('reminders.notSet') : null)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
