import { getCalendars, getLocales } from 'expo-localization';
import type { Settings } from '@/types/settings';

export function deviceLanguageAndUnit(): Pick<Settings, 'locale' | 'weightUnit'> {
  return getLocales()[0].regionCode === 'US'
    ? { locale: 'en-US', weightUnit: 'lb' }
    : { locale: 'en-GB', weightUnit: 'kg' };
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
