import { createInstance } from 'i18next';
import { backup } from './backup';
import { calendar } from './calendar';
import { common } from './common';
import { entry } from './entry';
import { hbi } from './hbi';
import { health } from './health';
import { info } from './info';
import { insights } from './insights';
import { reminders } from './reminders';
import { reports } from './reports';
import { scales } from './scales';
import { settings } from './settings';
import { startup } from './startup';
import { today } from './today';

const areas = {
  backup,
  calendar,
  common,
  entry,
  hbi,
  health,
  info,
  insights,
  reminders,
  reports,
  scales,
  settings,
  startup,
  today,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof areas]: (typeof areas)[Name]['gb'] } };
  }
}

function translation(variety: 'gb' | 'us'): { translation: object } {
  const strings = Object.entries(areas).map(([name, wording]) => [name, wording[variety]]);
  return { translation: Object.fromEntries(strings) };
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en-GB',
  fallbackLng: 'en-GB',
  resources: { 'en-GB': translation('gb'), 'en-US': translation('us') },
  initAsync: false,
  // Screens show text as text, and the report does its own escaping.
  interpolation: { escapeValue: false },
});
