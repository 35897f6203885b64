import { format } from 'date-fns/format';
import isEqual from 'fast-deep-equal';
import type { Day, Reminder } from '@/types/records';
import { dayOf, shiftDay } from './days';

/** ISO: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** iOS keeps 64 pending notifications, and silently drops the rest. */
export const NOTIFICATION_LIMIT = 63;

/** A time of the week. Each has one notification, however many reminders share it. */
export interface Slot {
  weekday: number;
  time: string;
}

type Schedule = Pick<Reminder, 'time' | 'weekdays'>;

export function slotId({ weekday, time }: Slot): string {
  return `reminder-${weekday}-${time}`;
}

export function parseSlotId(id: string): Slot | null {
  const parts = /^reminder-([1-7])-(\d\d:\d\d)$/.exec(id);
  return parts && { weekday: Number(parts[1]), time: parts[2] };
}

export function slotsOf(reminders: Reminder[]): Slot[] {
  const slots = reminders
    .filter(({ enabled }) => enabled)
    .flatMap(({ weekdays, time }) => weekdays.map((weekday) => ({ weekday, time })));
  return [...new Map(slots.map((slot) => [slotId(slot), slot])).values()];
}

export function slotIdsOf(reminders: Reminder[]): string[] {
  return slotsOf(reminders).map(slotId);
}

/** Whether a reminder will really arrive, on each of its days. */
export function isScheduled(reminder: Reminder, scheduledIds: string[]): boolean {
  return reminder.enabled && slotIdsOf([reminder]).every((id) => scheduledIds.includes(id));
}

export function sameSchedule(a: Schedule, b: Schedule): boolean {
  return a.time === b.time && isEqual([...a.weekdays].sort(), [...b.weekdays].sort());
}

/** Switches off each reminder that would take the notifications past `limit`. */
export function keepWithin(reminders: Reminder[], limit: number): Reminder[] {
  const kept: Reminder[] = [];
  for (const reminder of reminders) {
    const fits = slotsOf([...kept, reminder]).length <= limit;
    kept.push(fits ? reminder : { ...reminder, enabled: false });
  }
  return kept;
}

/** A date that shows `time`, on a day when no clocks change. */
export function clockAt(time: string): Date {
  const [hour, minute] = time.split(':').map(Number);
  return new Date(2024, 0, 15, hour, minute);
}

/** The day on which a slot last came round, however late its notification is shown or tapped. */
export function lastDayOf({ weekday, time }: Slot, now: Date): Day {
  const daysAgo = (now.getDay() - weekday + 7) % 7;
  return shiftDay(dayOf(now), daysAgo === 0 && time > format(now, 'HH:mm') ? -7 : -daysAgo);
}

/** `firstWeekday` counts as `Date.getDay` does. */
export function weekdaysInOrder(firstWeekday: number): number[] {
  return WEEKDAYS.map((place) => ((firstWeekday + place + 5) % 7) + 1);
}
