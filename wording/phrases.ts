import type { TFunction } from 'i18next';
import type { WarningSign } from '@/constants/scales';
import type { Day } from '@/types/records';
import type { Locale, TimeHabits, WeightUnit } from '@/types/settings';
import { formatDay } from './dateFormats';
import { shiftDay } from '@/utils/days';

/** All that it takes to put the diary into the user's words. */
export interface Wording extends TimeHabits {
  t: TFunction;
  locale: Locale;
  weightUnit: WeightUnit;
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins lower-case phrases into a list that can stand alone. */
export function listOf(phrases: string[]): string {
  return capitalise(phrases.join(', '));
}

/** Joins at most `most` phrases, and counts the rest: "blood, fever and 2 more". */
export function firstFew(phrases: string[], most: number, t: TFunction): string {
  const shown = phrases.slice(0, most).join(', ');
  const more = phrases.length - most;
  return more > 0 ? t('common.andMore', { shown, more }) : shown;
}

/** As `firstFew`, with as many as fit, and at least one. */
export function namesThatFit(
  phrases: string[],
  fits: (text: string) => boolean,
  t: TFunction,
): string {
  let most = phrases.length;
  while (most > 1 && !fits(firstFew(phrases, most, t))) most -= 1;
  return firstFew(phrases, most, t);
}

export function namesWithin(phrases: string[], letters: number, t: TFunction): string {
  return namesThatFit(phrases, (text) => text.length <= letters, t);
}

/** A weekday and date, with the year only when it is not this one. */
export function shortDate(day: Day, today: Day, locale: Locale): string {
  const thisYear = day.slice(0, 4) === today.slice(0, 4);
  return formatDay(day, thisYear ? 'weekdayShort' : 'weekdayMedium', locale);
}

/** "Today", "Yesterday" or the date. */
export function nameDay(day: Day, today: Day, { t, locale }: Wording): string {
  if (day === today) return t('common.today');
  return day === shiftDay(today, -1) ? t('common.yesterday') : shortDate(day, today, locale);
}

/** As `nameDay`, for the middle of a sentence. */
export function dayInSentence(day: Day, today: Day, wording: Wording): string {
  const name = nameDay(day, today, wording);
  return day === today || day === shiftDay(today, -1) ? name.toLowerCase() : name;
}

export function nameSigns(signs: WarningSign[], t: TFunction, letters = Infinity): string {
  return capitalise(
    namesWithin(
      signs.map((sign) => t(`hbi.sign.${sign}`)),
      letters,
      t,
    ),
  );
}
