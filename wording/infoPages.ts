import type { ParseKeys, TFunction } from 'i18next';
import { info } from '@/locales/info';

export type InfoPage = keyof typeof info.gb;

export interface InfoSection {
  name: string;
  heading: string;
  lines: { text: string; bullet: boolean }[];
  /** The number to call about this section, where the region has one. */
  call?: { number: string; label: string };
}

const BULLET = '• ';

/** By region, then by section of the help page. */
const NUMBERS: Record<'GB' | 'US', Record<string, string | undefined>> = {
  GB: { emergency: '999', sameDay: '111' },
  US: { emergency: '911' },
};

/**
 * A fixed page's sections, with each body split into paragraphs and bullet points. Whom to call
 * depends on `region`, a country code.
 */
export function infoSections(page: InfoPage, t: TFunction, region?: string | null): InfoSection[] {
  const place = region === 'GB' || region === 'US' ? region : 'elsewhere';
  const contacts = {
    emergency: t(`info.help.contacts.${place}.emergency`),
    sameDay: t(`info.help.contacts.${place}.sameDay`),
  };
  const callFor = (section: string): InfoSection['call'] => {
    const number = place !== 'elsewhere' && NUMBERS[place][section];
    if (!number) return undefined;
    const country = t(`info.help.contacts.${place}.country`);
    return { number, label: t('info.help.dial', { number, country }) };
  };
  return Object.keys(info.gb[page].sections).map((name) => {
    const part = (field: string): string =>
      t(`info.${page}.sections.${name}.${field}` as ParseKeys, contacts);
    const lines = part('body')
      .split(/\n+/)
      .map((line) => ({ text: line.replace(BULLET, ''), bullet: line.startsWith(BULLET) }));
    return { name, heading: part('heading'), lines, call: callFor(name) };
  });
}
