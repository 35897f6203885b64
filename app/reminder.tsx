import type { ReactElement } from 'react';
import { PhoneOnly } from '@/components/settings/PhoneOnly';
import { ReminderForm } from '@/components/reminders/ReminderForm';

export default function ReminderRoute(): ReactElement {
  return (
    <PhoneOnly feature="reminders">
      <ReminderForm />
    </PhoneOnly>
  );
}
