import { format } from 'date-fns/format';
import type { Day, DayRange, Instant } from '@/types/records';
import type { Locale, TimeHabits } from '@/types/settings';
import { startOf } from '@/utils/days';

const PATTERNS = {
  dayMonth: { 'en-GB': 'd MMMM', 'en-US': 'MMMM d' },
  short: { 'en-GB': 'd MMM', 'en-US': 'MMM d' },
  medium: { 'en-GB': 'd MMM yyyy', 'en-US': 'MMM d, yyyy' },
  weekdayShort: { 'en-GB': 'EEE d MMM', 'en-US': 'EEE, MMM d' },
  weekdayMedium: { 'en-GB': 'EEE d MMM yyyy', 'en-US': 'EEE, MMM d, yyyy' },
  long: { 'en-GB': 'EEEE d MMMM yyyy', 'en-US': 'EEEE, MMMM d, yyyy' },
  month: { 'en-GB': 'MMMM yyyy', 'en-US': 'MMMM yyyy' },
  shortMonth: { 'en-GB': 'MMM', 'en-US': 'MMM' },
  weekday: { 'en-GB': 'EEE', 'en-US': 'EEE' },
} satisfies Record<string, Record<Locale, string>>;
export type DayStyle = keyof typeof PATTERNS;

export function formatDay(day: Day, style: DayStyle, locale: Locale): string {
  return format(startOf(day), PATTERNS[style][locale]);
}

export function formatTime(
  moment: Date | Instant,
  { uses24HourClock }: Pick<TimeHabits, 'uses24HourClock'>,
): string {
  return format(new Date(moment), uses24HourClock ? 'HH:mm' : 'h:mm a');
}

export function formatRange({ start, end }: DayRange, locale: Locale): string {
  const last = formatDay(end, 'medium', locale);
  if (start === end) return last;
  const sameYear = start.slice(0, 4) === end.slice(0, 4);
  return `${formatDay(start, sameYear ? 'short' : 'medium', locale)} – ${last}`;
}
