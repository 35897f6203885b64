import { getCalendars, getLocales } from 'expo-localization';
import type { Locale, Settings, TimeHabits } from '@/types/settings';

/** A country code. Android and browsers take it from the language, and may have none. */
export function deviceRegion(): string | null {
  return getLocales()[0].regionCode;
}

export function deviceLanguageAndUnit(): Pick<Settings, 'locale' | 'weightUnit'> {
  return deviceRegion() === 'US'
    ? { locale: 'en-US', weightUnit: 'lb' }
    : { locale: 'en-GB', weightUnit: 'kg' };
}

/** The phone's clock and first day of the week. A browser tells neither, so the wording's serve. */
export function timeHabits(locale: Locale): TimeHabits {
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  const british = locale === 'en-GB';
  return {
    uses24HourClock: uses24hourClock ?? british,
    // Both systems count Sunday as 1.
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
