import { format } from 'date-fns/format';
import type { Day, Instant } from '@/types/records';
import type { Locale } from '@/types/settings';
import { startOf } from './days';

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

const CLOCKS: Record<Locale, string> = { 'en-GB': 'HH:mm', 'en-US': 'h:mm a' };

/** As `Date.getDay` counts: 0 is Sunday. */
export const FIRST_WEEKDAY: Record<Locale, 0 | 1> = { 'en-GB': 1, 'en-US': 0 };

export function formatDay(day: Day, style: DayStyle, locale: Locale): string {
  return format(startOf(day), PATTERNS[style][locale]);
}

export function formatTime(moment: Date | Instant, locale: Locale): string {
  return format(new Date(moment), CLOCKS[locale]);
}
