import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Copy } from '@/components/ui/Copy';
import { Problem } from '@/components/ui/Problem';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Tap } from '@/components/ui/Tap';
import { useAction } from '@/components/ui/useAction';
import { space } from '@/constants/tokens';
import { useStoreDispatch, useWording } from '@/store/hooks';
import { saveReminder } from '@/store/reminders';
import type { Reminder } from '@/types/records';
import { formatTime } from '@/utils/dateFormats';
import { clockAt, describeWeekdays } from '@/utils/reminders';

export function ReminderCard({ reminder }: { reminder: Reminder }): ReactElement {
  const wording = useWording();
  const { t, locale } = wording;
  const dispatch = useStoreDispatch();
  const { run, problem } = useAction();
  const { id, enabled } = reminder;
  const time = formatTime(clockAt(reminder.time), locale);
  const days = describeWeekdays(reminder.weekdays, wording);
  return (
    <Card>
      <View style={styles.row}>
        <Tap
          once
          testID="reminder-row"
          label={t('reminders.editThis', { time, days })}
          onPress={() => router.push({ pathname: '/reminder', params: { id } })}
          style={styles.words}
        >
          <Copy variant="heading" tone={enabled ? 'text' : 'muted'}>
            {time}
          </Copy>
          <Copy variant="small" tone="muted">
            {days}
          </Copy>
        </Tap>
        <SwitchRow
          testID="reminder-switch"
          label={t('reminders.switchThis', { time, days })}
          checked={enabled}
          onPress={() => run(() => dispatch(saveReminder({ ...reminder, enabled: !enabled })))}
        />
      </View>
      <Problem message={problem?.message} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
