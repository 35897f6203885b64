import type { Section } from '@/constants/scales';
import type { Instant } from './records';

export const LOCALES = ['en-GB', 'en-US'] as const;
export type Locale = (typeof LOCALES)[number];

export const WEIGHT_UNITS = ['kg', 'lb', 'st'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const APPEARANCES = ['light', 'dark', 'system'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** The settings that a backup carries. */
export const PREFERENCES = ['locale', 'weightUnit', 'appearance'] as const;
export type Preference = (typeof PREFERENCES)[number];

export interface Settings {
  locale: Locale;
  weightUnit: WeightUnit;
  appearance: Appearance;
  /** Those that the user has changed in Settings here, which a restore leaves alone. */
  ownPreferences: Preference[];
  healthLinked: boolean;
  healthRead: boolean;
  healthWrite: boolean;
  onboarded: boolean;
  lastBackupAt: Instant | null;
  /** What the last report was made with, which the next one starts from. */
  reportLabel: string;
  reportSections: Section[];
}

/** How the user tells the time, which follows the phone and not the wording. */
export interface TimeHabits {
  uses24HourClock: boolean;
  /** As `Date.getDay` counts: 0 is Sunday. */
  firstWeekday: 0 | 1 | 2 | 3 | 4 | 5 | 6;
}
