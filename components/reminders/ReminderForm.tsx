import { format } from 'date-fns/format';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { TimeField } from '@/components/ui/PickerField';
import { Problem } from '@/components/ui/Problem';
import { SubScreen } from '@/components/ui/Screen';
import { useAction } from '@/components/ui/useAction';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { Waiting } from '@/components/ui/Waiting';
import { useStoreDispatch, useWording } from '@/store/hooks';
import { deleteReminder, saveReminder, useRemindersQuery } from '@/store/reminders';
import type { Reminder } from '@/types/records';
import { newId } from '@/utils/ids';
import { clockAt, sameSchedule, WEEKDAYS, weekdaysInOrder } from '@/utils/reminders';
import { nameWeekday } from '@/wording/describeWeekdays';
import { toggleIn } from '@/utils/toggle';

/** The evening, when most of the day can be reported. */
function newReminder(): Reminder {
  return {
    id: newId(),
    time: '20:00',
    weekdays: WEEKDAYS,
    enabled: true,
    notificationIds: [],
    updatedAt: new Date().toISOString(),
  };
}

/** Edits the reminder that the route names, from the list behind it, or adds one. */
export function ReminderForm(): ReactElement {
  const { t, firstWeekday } = useWording();
  const dispatch = useStoreDispatch();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const stored = useRemindersQuery().data?.reminders.find((reminder) => reminder.id === id);
  const [opened] = useState(stored ?? newReminder);
  const [draft, setDraft] = useState(opened);
  const editing = opened.id === id;
  const guard = useLeaveGuard(!sameSchedule(draft, opened));
  const { run, busy, problem, clear } = useAction();
  const change = (patch: Partial<Reminder>): void => {
    setDraft({ ...draft, ...patch });
    clear();
  };

  return (
    <SubScreen
      title={t(editing ? 'reminders.edit' : 'reminders.add')}
      action={
        editing && (
          <IconButton
            testID="delete"
            icon="trash-outline"
            tone="danger"
            label={t('reminders.delete')}
            onPress={() => run(() => dispatch(deleteReminder(opened)).then(guard.leave))}
          />
        )
      }
      footer={
        <>
          <Problem message={problem?.message} />
          <Button
            testID="save"
            label={t('common.save')}
            onPress={() => run(() => dispatch(saveReminder(draft)).then(guard.leave))}
          />
        </>
      }
    >
      <Card>
        <TimeField
          testID="reminder-time"
          label={t('reminders.time')}
          value={clockAt(draft.time)}
          onChange={(picked) => change({ time: format(picked, 'HH:mm') })}
        />
      </Card>
      <Card title={t('reminders.days')}>
        {weekdaysInOrder(firstWeekday).map((weekday) => (
          <ChoiceRow
            key={weekday}
            testID={`weekday-${weekday}`}
            role="checkbox"
            title={nameWeekday(weekday, 'long')}
            checked={draft.weekdays.includes(weekday)}
            onPress={() => change({ weekdays: toggleIn(WEEKDAYS, draft.weekdays, weekday) })}
          />
        ))}
      </Card>
      {busy && <Waiting title={t('reminders.waiting')} />}
      {guard.question}
    </SubScreen>
  );
}
