import { TOPICS } from '@/constants/scales';
import { splitText, TEXT } from '@/reports/pdf/lines';
import { checkRequest } from '@/reports/pdf/request';
import { diaryOf, EXAMPLES } from '../support/exampleDiaries';
import { lastDays } from '@/utils/ranges';
import { noRecords } from '@/utils/records';
import { weight } from '../support/entries';
import { pagesOf, reportOf, textOf, TODAY, wordingOf } from '../support/summaries';

const BAD_DAY = {
  ...{ liquid: 1, blood: 1, night: 1, pain: 8, wellBeing: 2, mass: 1 },
  ...{ complications: ['arthralgia', 'abscess'], kg: 70, note: 'Bad night' },
};
const GOOD_DAY = { wellBeing: 0, mass: 0, kg: 68.5 };
const diary = (changes = {}, between = null) =>
  diaryOf([{ ...BAD_DAY, ...changes }, between, null, null, GOOD_DAY, { liquid: 2 }], TODAY);
const html = (records, asked = {}, locale = 'en-GB') =>
  reportOf(records, 7, asked, wordingOf(locale));
const without = (...left) => ({ sections: TOPICS.filter((topic) => !left.includes(topic)) });

test('each day has a row that names its complications, and a run of empty days is one', () => {
  expect(textOf(html(diary()))).toContain(
    [
      'Wed 25 Feb 2026: nothing recorded for these columns',
      'Thu 26 Feb 2026 9 Moderate 2 3 1 1 1 1 8 2 Severe pain, blood, abscess, arthralgia',
      'Fri 27 Feb 2026 to Sun 1 Mar 2026: nothing recorded for these columns (3 days)',
      'Mon 2 Mar 2026 0* Remission 0 – – 0 – – – – Pain not recorded, no bowel movements recorded',
      'Tue 3 Mar 2026 2+ so far – – 2 – 2 0 – – Well-being not answered, mass not answered',
    ].join(' '),
  );
});

test('a day that lost points to a change of time zone is marked, and the zone is named', () => {
  const records = diary();
  records.bowelMovements.at(-1).loggedOn = '2026-03-02';
  const [cover, ...inside] = pagesOf(html(records));
  expect(cover).toMatch(/entries moved by a time zone change on 1 day.*Europe\/London/);
  expect(inside.join()).toMatch(/Mon 2 Mar 2026 0\* .*entries moved by a time zone change/);
});

test('every weight is listed, and notes come before the day table', () => {
  const records = diary();
  records.weightEntries.push(weight('2026-03-02', 68.1));
  expect(textOf(html(records))).toMatch(
    /26 Feb 2026 70 kg 2 Mar 2026 68.5 kg 2 Mar 2026 68.1 kg .*Bad night.*Day by day/,
  );
});

test('every page has the label and its number', () => {
  const pages = pagesOf(reportOf(diaryOf(EXAMPLES.passedFlare, TODAY), 90, { label: 'Clinic' }));
  expect(pages.length).toBeGreaterThan(4);
  pages.forEach((page, at) => {
    expect(page).toContain('Clinic');
    expect(page).toContain(`Page ${at + 1} of ${pages.length}`);
  });
});

test('a long comment goes on overleaf, and loses nothing', () => {
  const lines = Array.from({ length: 60 }, (_, at) => `line${at}`);
  const [cover, ...inside] = pagesOf(html(diary(), { comment: lines.join('\n') }));
  expect(cover).toMatch(/Warning signs.*goes on overleaf\) line0 line1/);
  expect(inside[0]).toContain('comment, continued');
  expect([cover, ...inside].join().match(/line\d+/g)).toEqual(lines);
});

// Each pair of diaries differs in one section alone, and has the same HBI.
test.each([
  ['bowel', diary({ formed: 2, blood: 0, night: 0, urgent: 1 })],
  ['pain', diary({ pain: 10 })],
  ['complications', diary({ complications: ['uveitis', 'anal_fissure'] })],
  ['weight', diary({ kg: 90 }, { kg: 50 })],
  ['notes', diary({ note: 'Private' }, { note: 'More' })],
])('with %s not ticked, nothing in the report depends on it', (section, other) => {
  expect(html(other)).not.toBe(html(diary()));
  expect(html(other, without(section))).toBe(html(diary(), without(section)));
});

test('without the HBI and well-being, neither they nor a painless mass show', () => {
  const asked = without('hbi', 'wellBeing');
  expect(html(diary({ wellBeing: 4, mass: 2 }), asked)).toBe(html(diary(), asked));
});

test.each(TOPICS)(
  'a tender mass is a warning sign in a report of %s, if that is a symptom',
  (topic) => {
    const [cover] = pagesOf(html(diary({}, { mass: 3 }), { sections: [topic] }));
    expect(/tender mass on 1 day, 27 Feb/i.test(cover)).toBe(!['weight', 'notes'].includes(topic));
  },
);

test.each(TOPICS)(
  'a report of %s alone, with nothing in it, has the disclaimer and scales',
  (topic) => {
    const text = textOf(html(noRecords(), { sections: [topic] }));
    expect(text).toMatch(/Nothing recorded|Not answered/);
    expect(text).toContain('The HBI is an indicator of disease activity, not a diagnosis.');
    expect(text).toContain('Lewis and Heaton (1997)');
    expect(text).not.toMatch(/NaN|undefined|null|\{\{/);
  },
);

test('the label, the comment and notes stay text, each in its own direction', () => {
  const typed = '<b id="x">&amp;';
  const markup = html(diary({ note: typed }), { label: typed, comment: typed });
  expect(markup).not.toContain('<b id');
  const copies = markup.split('dir="auto">&#60;b id="x"&#62;&#38;amp;<').length - 1;
  expect(copies).toBe(pagesOf(markup).length + 2);
});

test('a right-to-left paragraph that is cut before a Latin word keeps its direction', () => {
  const parts = splitText('לקחתי Humira\nThen slept', 70, TEXT.body, { first: 15, later: 15 });
  expect(parts).toEqual(['לקחתי ', '\u200FHumira', 'Then slept']);
});

test('the paper is A4 for the UK and Letter for the US', () => {
  expect(html(diary())).toContain('size: A4');
  expect(html(diary(), {}, 'en-US')).toContain('size: letter');
});

test('a request is refused just past each of its limits', () => {
  const request = { range: lastDays(366, TODAY), sections: TOPICS };
  const longest = { ...request, label: '💩'.repeat(60), comment: '💩'.repeat(2000) };
  const check = (changes) => () => checkRequest({ ...longest, ...changes });
  expect(check({})).not.toThrow();
  expect(check({ range: lastDays(367, TODAY) })).toThrow('reports.tooLong');
  expect(check({ sections: [] })).toThrow('reports.noSection');
  expect(check({ label: 'a'.repeat(61) })).toThrow('reports.overLimit.label');
  expect(check({ comment: 'a'.repeat(2001) })).toThrow('reports.overLimit.comment');
});
