import { getCalendars, getLocales } from 'expo-localization';
import type { Locale, Settings, TimeHabits } from '@/types/settings';

export function deviceLanguageAndUnit(): Pick<Settings, 'locale' | 'weightUnit'> {
  return getLocales()[0].regionCode === 'US'
    ? { locale: 'en-US', weightUnit: 'lb' }
    : { locale: 'en-GB', weightUnit: 'kg' };
}

/** The phone's clock and first day of the week, or where it does not say, the wording's. */
export function timeHabits(locale: Locale): TimeHabits {
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  const british = locale === 'en-GB';
  return {
    uses24HourClock: uses24hourClock ?? british,
    firstWeekday: (firstWeekday ? firstWeekday - 1 : Number(british)) as TimeHabits['firstWeekday'],
  };
}

export function timeZoneName(): string {
  return getCalendars()[0].timeZone ?? '';
}

/**
 * Changes whenever days would be grouped differently. Hermes can lag behind the device's zone, so
 * the engine's own winter and summer offsets are part of it.
 */
export function timeZoneFingerprint(): string {
  const offsets = [0, 6].map((month) => new Date(2025, month).getTimezoneOffset());
  return [timeZoneName(), ...offsets].join();
}
