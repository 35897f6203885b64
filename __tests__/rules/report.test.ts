import { i18n } from '@/locales';
import { scoreDays } from '@/utils/hbi';
import { reportHtml } from '@/reports/report';
import { checkRequest } from '@/reports/request';
import { TOPICS } from '@/constants/scales';
import { lastDays } from '@/utils/ranges';
import { noRecords } from '@/utils/records';
import { bowel, note, pain, weight } from '../support/entries';

const request = { range: lastDays(3, '2026-03-03'), sections: TOPICS, label: '', comment: '' };
const assessment = (date, wellBeing, abdominalMass, complications = []) => ({
  date,
  wellBeing,
  abdominalMass,
  complications,
});
const diary = (changes = {}) => ({
  bowelMovements: [bowel('2026-03-01T08:00Z', 7, { blood: true })],
  painReadings: [pain('2026-03-01T09:00Z', 8, ['RLQ'])],
  dailyAssessments: [assessment('2026-03-01', 2, 1, ['abscess']), assessment('2026-03-03', 0, 0)],
  weightEntries: [weight('2026-03-01', 70), weight('2026-03-03', 68.5)],
  notes: [note('2026-03-01T10:00Z', 'Bad night')],
  ...changes,
});

const html = (records, asked = {}, locale = 'en-GB') =>
  reportHtml({ ...request, ...asked }, scoreDays(records), '2026-03-04', {
    t: i18n.getFixedT(locale),
    locale,
    weightUnit: 'kg',
    uses24HourClock: locale === 'en-GB',
  });
const textOf = (markup) =>
  markup.replace(/<(style|svg)[^]*?<\/\1>|<[^>]*>/g, ' ').replace(/\s+/g, ' ');
const without = (...left) => ({ sections: TOPICS.filter((topic) => !left.includes(topic)) });

test.each([
  'Latest HBI 0 Remission 3 Mar, pain not recorded, no bowel movements recorded',
  'Median HBI 4 2 of 3 days',
  'Remission 0–4 1 day Mild 5–7 0 days Moderate 8–16 1 day Severe 17+ 0 days',
  'Liquid stools a day 1 Based on 1 of 3 days',
  'Days with blood 1',
  'Peak pain 8 of 10',
  'Weight change −1.5 kg',
  'Warning signs: Blood on 1 day, severe pain on 1 day, abscess on 1 day.',
])('the cover says "%s"', (words) => {
  expect(textOf(html(diary()).split('</section>')[0])).toContain(words);
});

test('each day has a row, with its parts, warning signs and marks', () => {
  expect(textOf(html(diary()))).toContain(
    [
      'Sun 1 Mar 2026 8 Moderate 2 3 1 1 1 1 8 Blood, severe pain, abscess',
      'Mon 2 Mar 2026 No entries for these columns',
      'Tue 3 Mar 2026 0 Remission 0 – – 0 0 – – Pain not recorded, no bowel movements recorded',
    ].join(' '),
  );
});

// Each pair of diaries differs in one section alone, and has the same HBI.
test.each([
  ['bowel', { bowelMovements: [bowel('2026-03-01T08:00Z', 6), bowel('2026-03-01T09:00Z', 1)] }],
  ['pain', { painReadings: [pain('2026-03-01T09:00Z', 10, ['LUQ'])] }],
  [
    'complications',
    {
      dailyAssessments: [
        assessment('2026-03-01', 2, 1, ['uveitis']),
        assessment('2026-03-03', 0, 0),
      ],
    },
  ],
  ['weight', { weightEntries: [weight('2026-03-02', 90)] }],
  ['notes', { notes: [note('2026-03-02T10:00Z', 'Private')] }],
])('with %s not ticked, nothing in the report depends on it', (section, changes) => {
  expect(html(diary(changes))).not.toBe(html(diary()));
  expect(html(diary(changes), without(section))).toBe(html(diary(), without(section)));
});

test('without the HBI and well-being, neither they nor the mass show', () => {
  const worse = [assessment('2026-03-01', 4, 3, ['abscess']), assessment('2026-03-03', 1, null)];
  const asked = without('hbi', 'wellBeing');
  expect(html(diary({ dailyAssessments: worse }), asked)).toBe(html(diary(), asked));
});

test.each(TOPICS)(
  'a report of %s alone, with nothing in it, has the disclaimer and scales',
  (topic) => {
    const text = textOf(html(noRecords(), { sections: [topic] }));
    expect(text).toMatch(
      /Nothing recorded in this range|No day in this range has a complete score/,
    );
    expect(text).toContain('The HBI is an indicator of disease activity, not a diagnosis.');
    expect(text).toContain('Lewis and Heaton (1997)');
    expect(text).not.toMatch(/NaN|undefined|null|\{\{/);
  },
);

test('the label, the comment and notes stay text', () => {
  const typed = '<b id="x">&amp;';
  const markup = html(diary({ notes: [note('2026-03-01T10:00Z', typed)] }), {
    label: typed,
    comment: typed,
  });
  expect(markup).not.toContain('<b id');
  expect(markup.split('&#60;b id="x"&#62;&#38;amp;')).toHaveLength(4);
});

test('the paper is A4 for the UK and Letter for the US', () => {
  expect(html(diary())).toContain('size: A4');
  expect(html(diary(), {}, 'en-US')).toContain('size: letter');
});

test('366 days are accepted; 367 days, or no section, are refused', () => {
  const over = (days) => () => checkRequest({ ...request, range: lastDays(days, '2026-03-03') });
  expect(over(366)).not.toThrow();
  expect(over(367)).toThrow('reports.tooLong');
  expect(() => checkRequest({ ...request, sections: [] })).toThrow('reports.noSection');
});
