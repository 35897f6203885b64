import { format } from 'date-fns/format';
import { WEEKDAYS, weekdaysInOrder } from '@/utils/reminders';
import type { Wording } from './phrases';

export function nameWeekday(weekday: number, length: 'short' | 'long'): string {
  // 1 January 2024 was a Monday.
  return format(new Date(2024, 0, weekday), length === 'short' ? 'EEE' : 'EEEE');
}

export function describeWeekdays(weekdays: number[], { t, firstWeekday }: Wording): string {
  if (weekdays.length === WEEKDAYS.length) return t('reminders.everyDay');
  return weekdaysInOrder(firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => nameWeekday(weekday, 'short'))
    .join(', ');
}
