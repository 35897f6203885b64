import { SECTIONS, TOPICS } from '@/constants/scales';
import { heightOf, splitText, TEXT } from '@/reports/pdf/lines';
import { checkRequest } from '@/reports/pdf/request';
import { diaryOf, EXAMPLES } from '../support/exampleDiaries';
import { lastDays } from '@/utils/ranges';
import { noRecords } from '@/utils/records';
import { weight } from '../support/entries';
import { pagesOf, reportOf, textOf, TODAY, wordingOf } from '../support/summaries';

const BAD_DAY = {
  ...{ liquid: 1, blood: 1, night: 1, pain: 8, wellBeing: 2, mass: 1 },
  ...{
    complications: ['arthralgia', 'abscess'],
    kg: 70,
    note: 'Bad night',
    pins: ['Started budesonide'],
  },
};
const GOOD_DAY = { wellBeing: 0, mass: 0, kg: 68.5 };
const diary = (changes = {}, between = null) =>
  diaryOf([{ ...BAD_DAY, ...changes }, between, null, null, GOOD_DAY, { liquid: 2 }], TODAY);
const html = (records, asked = {}, locale = 'en-GB') =>
  reportOf(records, 7, asked, wordingOf(locale));
const without = (...left) => ({ sections: SECTIONS.filter((topic) => !left.includes(topic)) });

test('each day has a row that names its complications, and a run of empty days is one', () => {
  expect(textOf(html(diary()))).toContain(
    [
      'Wed 25 Feb 2026: nothing recorded for these columns',
      'Thu 26 Feb 2026 9 Moderate 1 1 1 0 1 8 2 ! abscess, dubious mass, arthralgia',
      'Fri 27 Feb 2026 to Sun 1 Mar 2026: nothing recorded for these columns (3 days)',
      'Mon 2 Mar 2026 0* Low score – – – – – – 0 no mass * Pain not recorded, stools not recorded, complications not answered (remission range)',
      'Tue 3 Mar 2026 2* Incomplete 2 2 0 0 0 – – – * Day not over, well-being not answered',
    ].join(' '),
  );
});

test('a day that lost points to a change of time zone is marked, and the zone is named', () => {
  const records = diary();
  records.bowelMovements.at(-1).loggedOn = '2026-03-02';
  const [cover, ...inside] = pagesOf(html(records));
  expect(cover).toMatch(/Mon 2 Mar 0\* .*Europe\/London/);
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
  const pages = pagesOf(
    reportOf(diaryOf(EXAMPLES.relapseAfterOldFlare, TODAY), 90, { label: 'Clinic' }),
  );
  expect(pages.length).toBeGreaterThan(4);
  pages.forEach((page, at) => {
    expect(page).toContain('Clinic');
    expect(page).toContain(`Page ${at + 1} of ${pages.length}`);
  });
});

test('a long comment continues on the next page, and loses nothing', () => {
  const lines = Array.from({ length: 60 }, (_, at) => `line${at}`);
  const [cover, ...inside] = pagesOf(html(diary(), { comment: lines.join('\n') }));
  expect(cover).toMatch(/Warning signs.*continues on the next page\) line0 line1/);
  expect(inside[0]).toContain('comment, continued');
  expect([cover, ...inside].join().match(/line\d+/g)).toEqual(lines);
});

// Each pair of diaries differs in one section alone, and has the same HBI.
test.each([
  ['bowel', diary({ formed: 2, blood: 0, night: 0, urgent: 1 })],
  ['pain', diary({ pain: 10 })],
  [
    'complications',
    diary(
      { complications: ['uveitis', 'anal_fissure'], signs: ['fever'] },
      { signs: ['vomiting'] },
    ),
  ],
  ['weight', diary({ kg: 90 }, { kg: 50 })],
  ['notes', diary({ note: 'Private' }, { note: 'More' })],
  ['pinnedNotes', diary({ pins: ['Biopsy', 'Scan'] }, { pins: ['Operation'] })],
])('with %s not ticked, nothing in the report depends on it', (section, other) => {
  expect(html(other)).not.toBe(html(diary()));
  expect(html(other, without(section))).toBe(html(diary(), without(section)));
});

test('without the HBI, well-being and complications, no level or painless mass shows', () => {
  const asked = without('hbi', 'wellBeing', 'complications');
  expect(html(diary({ wellBeing: 4, mass: 2 }), asked)).toBe(html(diary(), asked));
});

test('with Weight not ticked, no heading names it', () => {
  expect(pagesOf(html(diary(), without('weight'))).join()).not.toMatch(/weight/i);
});

test('the cover lists the newest five pins, and each pin and note is inside once, in full', () => {
  const pins = Array.from({ length: 30 }, (_, at) => `pin${at}`);
  const [cover, ...inside] = pagesOf(html(diary({ pins })));
  expect(cover).toMatch(
    /1\. 26 Feb pin25 2\. 26 Feb pin26 .* 5\. 26 Feb pin29 25 earlier pinned notes/,
  );
  expect(cover).not.toContain('Bad night');
  expect(inside.join().match(/pin\d+|Bad night/g)).toEqual([...pins, 'Bad night']);
});

test('pins are listed on the cover even when there is no chart', () => {
  const [cover] = pagesOf(html(diary(), { sections: ['pinnedNotes'] }));
  expect(cover).toContain('Entries on 1 of 7 days. Pinned notes 1. 26 Feb Started budesonide');
});

test.each([
  [{ signs: ['fever'] }, '– – – – – – – – ! fever'],
  [{ noMovement: true }, '0* Incomplete 0 0 0 0 0 – –'],
])('a day with only %j has its row, on the cover and inside', (sketch, row) => {
  const [cover, ...inside] = pagesOf(html(diaryOf([sketch, null], TODAY)));
  expect(cover).toContain(`Mon 2 Mar ${row}`);
  expect(inside.join()).toContain(`Mon 2 Mar 2026 ${row}`);
});

test('a US report has no British words and no 24-hour times', () => {
  const text = textOf(html(diary({ signs: ['blockage'] }), { comment: 'a\n'.repeat(99) }, 'en-US'));
  expect(text).toContain('Distention with no flatus or stool');
  expect(text).not.toMatch(/overleaf|distension|\d\d:\d\d(?! [AP]M)/i);
});

test.each(TOPICS)(
  'a tender mass is a warning sign in a report of %s, if that is a symptom',
  (topic) => {
    const [cover] = pagesOf(html(diary({}, { mass: 3 }), { sections: [topic] }));
    expect(/tender mass on 1 day, 27 Feb/i.test(cover)).toBe(!['weight', 'notes'].includes(topic));
  },
);

test.each(SECTIONS)(
  'a report of %s alone, with nothing in it, has the disclaimer and scales',
  (topic) => {
    const text = textOf(html(noRecords(), { sections: [topic] }));
    expect(text).toMatch(/Nothing recorded/);
    expect(text).toContain('The HBI is an indicator of disease activity, not a diagnosis.');
    expect(text).toContain('Lewis and Heaton (1997)');
    expect(text).not.toMatch(/NaN|undefined|null|\{\{/);
  },
);

test('the label, the comment, notes and pins stay text, each in its own direction', () => {
  const typed = '<b id="x">&amp;';
  const markup = html(diary({ note: typed, pins: [typed] }), { label: typed, comment: typed });
  expect(markup).not.toContain('<b id');
  const copies = markup.split('dir="auto">&#60;b id="x"&#62;&#38;amp;<').length - 1;
  expect(copies).toBe(pagesOf(markup).length + 4);
});

test('a right-to-left paragraph that is cut before a Latin word keeps its direction', () => {
  const parts = splitText('לקחתי Humira\nThen slept', 70, TEXT.body, { first: 15, later: 15 });
  expect(parts).toEqual(['לקחתי ', '\u200FHumira', 'Then slept']);
});

// Each character's width in Helvetica, in thousandths of the font size. Chinese is a full square.
test.each([
  ['i', 222],
  ['t', 278],
  ['n', 556],
  ['N', 722],
  ['W', 944],
  ['Ж', 923],
  ['漢', 1000],
])('a long run of %s is given at least the lines that it needs', (character, thousandths) => {
  const { size, line } = TEXT.body;
  const lines = Math.ceil((2000 * size * thousandths) / 1000 / 500);
  expect(heightOf(character.repeat(2000), 500, TEXT.body)).toBeGreaterThanOrEqual(lines * line);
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
