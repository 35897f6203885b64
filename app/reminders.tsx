import type { ReactElement } from 'react';
import { PhoneOnly } from '@/components/settings/PhoneOnly';
import { RemindersScreen } from '@/components/reminders/RemindersScreen';

export default function RemindersRoute(): ReactElement {
  return (
    <PhoneOnly feature="reminders">
      <RemindersScreen />
    </PhoneOnly>
  );
}
