import type { Day as Weekday, Month } from 'date-fns';
import { lightFormat } from 'date-fns/lightFormat';
import { enUS } from 'date-fns/locale/en-US';
import type { Day, DayRange, Instant } from '@/types/records';
import type { Locale, TimeHabits } from '@/types/settings';
import { startOf } from '@/utils/days';

type Width = 'wide' | 'abbreviated';

// A month or a report names hundreds of days, and parsing a pattern for each is most of its time.
const monthOf = (day: Day, width: Width): string =>
  enUS.localize.month((Number(day.slice(5, 7)) - 1) as Month, { width });

const weekdayOf = (day: Day, width: Width): string =>
  enUS.localize.day(startOf(day).getDay() as Weekday, { width });

function dateOf(day: Day, locale: Locale, width: Width): string {
  const [date, month] = [Number(day.slice(8)), monthOf(day, width)];
  return locale === 'en-US' ? `${month} ${date}` : `${date} ${month}`;
}

const join = (locale: Locale, ...parts: string[]): string =>
  parts.join(locale === 'en-US' ? ', ' : ' ');

const STYLES = {
  dayMonth: (day, locale) => dateOf(day, locale, 'wide'),
  short: (day, locale) => dateOf(day, locale, 'abbreviated'),
  medium: (day, locale) => join(locale, dateOf(day, locale, 'abbreviated'), day.slice(0, 4)),
  weekdayShort: (day, locale) =>
    join(locale, weekdayOf(day, 'abbreviated'), dateOf(day, locale, 'abbreviated')),
  weekdayMedium: (day, locale) =>
    join(
      locale,
      weekdayOf(day, 'abbreviated'),
      dateOf(day, locale, 'abbreviated'),
      day.slice(0, 4),
    ),
  long: (day, locale) =>
    join(locale, weekdayOf(day, 'wide'), dateOf(day, locale, 'wide'), day.slice(0, 4)),
  month: (day) => `${monthOf(day, 'wide')} ${day.slice(0, 4)}`,
  shortMonth: (day) => monthOf(day, 'abbreviated'),
  weekday: (day) => weekdayOf(day, 'abbreviated'),
} satisfies Record<string, (day: Day, locale: Locale) => string>;
export type DayStyle = keyof typeof STYLES;

export function formatDay(day: Day, style: DayStyle, locale: Locale): string {
  return STYLES[style](day, locale);
}

export function formatTime(
  moment: Date | Instant,
  { uses24HourClock }: Pick<TimeHabits, 'uses24HourClock'>,
): string {
  return lightFormat(new Date(moment), uses24HourClock ? 'HH:mm' : 'h:mm a');
}

export function formatRange({ start, end }: DayRange, locale: Locale): string {
  const last = formatDay(end, 'medium', locale);
  if (start === end) return last;
  const sameYear = start.slice(0, 4) === end.slice(0, 4);
  return `${formatDay(start, sameYear ? 'short' : 'medium', locale)} – ${last}`;
}
