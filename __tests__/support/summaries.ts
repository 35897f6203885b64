import { SECTIONS } from '@/constants/scales';
import { i18n } from '@/locales';
import { reportHtml } from '@/reports/pdf/report';
import { scoreDays } from '@/utils/hbi';
import { lastDays } from '@/utils/ranges';
import { summariseDays } from '@/utils/summary';

export const TODAY = '2026-03-03';

export const wordingOf = (locale = 'en-GB', weightUnit = 'kg') => ({
  t: i18n.getFixedT(locale),
  locale,
  weightUnit,
  uses24HourClock: locale === 'en-GB',
});

export const summaryOf = (records, days, lastDay = TODAY) =>
  summariseDays(scoreDays(records), lastDays(days, lastDay), TODAY);

/** A summary as the screen words it. */
export const inWords = (summary, weightUnit = 'kg') => ({
  ...wordingOf('en-GB', weightUnit),
  summary,
  terms: 'everyday',
});

/** A report made today. Its range ends today, unless `asked` has another. */
export const reportOf = (records, days, asked = {}, wording = wordingOf()) =>
  reportHtml(
    { range: lastDays(days, TODAY), sections: SECTIONS, label: '', comment: '', ...asked },
    scoreDays(records),
    { today: TODAY, timeZone: 'Europe/London', pageMargin: 42 },
    wording,
  );

export const textOf = (markup) =>
  markup
    .replace(/<\/?b>/g, '')
    .replace(/<(style|svg)[^]*?<\/\1>|<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

export const pagesOf = (html) => html.match(/<section[^]*?<\/section>/g).map(textOf);
