import { TOPICS } from '@/constants/scales';
import { lastDaysRecorded } from '@/utils/dayFigures';
import { describeSilence } from '@/wording/describeFindings';
import { describeLastDay } from '@/wording/describeLastDay';
import { figuresOf } from '@/wording/rangeFigures';
import { diaryOf, EVERY_SIGN, EXAMPLES, QUIET, times } from '../support/exampleDiaries';
import { inWords, pagesOf, reportOf, summaryOf, TODAY, wordingOf } from '../support/summaries';

const coverOf = (sketches) => pagesOf(reportOf(diaryOf(sketches, TODAY), sketches.length))[0];

/** The words of Insights: its last days as they are spoken, and then every card's figures. */
function insightsOf(sketches) {
  const wording = inWords(summaryOf(diaryOf(sketches, TODAY), sketches.length));
  const { silence, rows } = lastDaysRecorded(wording.summary, 3);
  return [
    ...(silence ? [describeSilence(silence, wording)] : []),
    ...rows.map((row) => describeLastDay(row, wording).spoken),
    ...TOPICS.flatMap((topic) => figuresOf(topic, wording)).map(
      ({ name, value, detail }) => `${name}: ${value} ${detail}`,
    ),
  ].join('\n');
}

// A cover's row is the day, its HBI, then stools: all, liquid, night, urgent and bloody, then pain and well-being.
const READS: Record<keyof typeof EXAMPLES, { cover: string[]; screen: string[]; both: string[] }> =
  {
    loggedOnlyWhenIll: {
      cover: ['complications Mon 2 Mar 10 Moderate 6 6 0 0 0 5 2', 'Sat 13 Dec 2025 13 Moderate'],
      screen: ['Mon 2 Mar. HBI 10, moderate'],
      both: ['Worst day: 13 on 13 Dec 2025', '5 points or more: 14 of 14 days'],
    },
    relapseAfterOldFlare: {
      cover: [
        'Blood on 27 days, last 2 Mar',
        'Mon 2 Mar 19 Severe 15 15 0 0 5',
        'Sat 28 Feb 0 Remission',
      ],
      screen: ['Sun 1 Mar. HBI 19, severe. Warning: blood'],
      both: ['Worst day: 19 on 2 Mar', 'At night: 25 days (last 28 Dec 2025)'],
    },
    newDiary: {
      cover: [
        'Entries on 7 of 30 days',
        'Sat 28 Feb 7 Mild 3 3 1 1 2',
        'Fri 27 Feb 0 Remission 1 0 0 0 0',
      ],
      screen: ['3 loose, 1 at night, 1 urgent, 2 with blood'],
      both: ['At night: 3 days (last 2 Mar)', 'With blood: 3 days (last 2 Mar)'],
    },
    moreBlood: {
      cover: ['Sat 28 Feb 14 Moderate 10 10 0 0 10', 'Fri 27 Feb 5 Mild 1 1 0 0 1 '],
      screen: ['10 loose, 10 with blood'],
      both: ['Most in a day: 10 on 2 Mar'],
    },
    fortnightly: {
      cover: ['Entries on 6 of 85 days', 'Mon 2 Mar 3 Remission', 'Mon 16 Feb 1 Remission'],
      screen: ['Mon 2 Feb. HBI 0, remission'],
      both: ['5 points or more: 0 of 6 days', 'Average a day: 1.8 over 6 days'],
    },
    inHospital: {
      cover: ['8 days with no entries Mon 23 Feb 20 Severe'],
      screen: ['8 days with no entries\nMon 23 Feb. HBI 20, severe'],
      both: ['Worst day: 20 on 23 Feb'],
    },
    tooIllToAnswer: {
      cover: ['Severe pain on 7 days, last 2 Mar', 'Mon 2 Mar 6* Incomplete 3 3 0 0 3 8 – –'],
      screen: ['Warning: severe pain, blood. Stools 3, pain 8, feeling not recorded'],
      both: [
        'Worst day: 6* on 2 Mar',
        '5 points or more: 7 of 9 days',
        'Poor or worse: 0 of 2 days',
      ],
    },
    twoFlares: {
      cover: [
        '1. 13 Oct 2025 Calprotectin 840',
        '4. 6 Jan Adalimumab started',
        'Arthralgia: 19 days (last 5 Jan)',
      ],
      screen: [
        'Today so far. HBI 0, incomplete, may be too low',
        'Joint pain: 19 days (last 5 Jan)',
      ],
      both: ['Worst day: 18 on 22 Oct 2025', '5 points or more: 41 of 182 days'],
    },
    weighedWeekly: {
      cover: ['Entries on 5 of 35 days'],
      screen: ['35 days with no symptom entries'],
      both: ['Latest: 66.3 kg on 3 Mar', 'Highest: 70.2 kg on 24 Feb', 'Lowest: 66 kg on 3 Feb'],
    },
    emergency: {
      cover: [
        'Distension with no flatus or stool on 2 days, last 3 Mar; fever on 2 days, last 3 Mar; vomiting',
        'Tue 3 Mar 2* Incomplete 0 0 0 0 0 6 – ! distension, fever, vomiting',
        'Mon 2 Mar 4 Low score 0 0 0 0 0 6 2 ! distension, fever, vomiting',
      ],
      screen: [
        'HBI 4, low score. Warning: swollen tummy, fever, vomiting. Stools 0, pain 6, feeling poor. No bowel movement',
      ],
      both: ['Average a day: 0.8 over 6 days'],
    },
  };

test.each(Object.keys(EXAMPLES))('the diary %s reads as dated facts, with no verdict', (name) => {
  const [cover, screen] = [coverOf(EXAMPLES[name]), insightsOf(EXAMPLES[name])];
  const { both, ...own } = READS[name];
  for (const words of [...own.cover, ...both]) expect(cover).toContain(words);
  for (const words of [...own.screen, ...both]) expect(screen).toContain(words);
  expect(cover + screen).not.toMatch(/better|(?<!or )worse|similar|change|trend|[+−]\d/i);
});

test('the cover gives its parts in order', () => {
  const [cover] = pagesOf(reportOf(diaryOf(EXAMPLES.twoFlares, TODAY), 182, { comment: 'Ask' }));
  expect(cover).toMatch(
    /Entries on.*Warning signs.*Last days recorded.*Harvey-Bradshaw Index.*Calprotectin.*Whole range.*Patient’s comment Ask.*not a diagnosis/,
  );
});

test('a crowded row counts what it has no room for, and the table inside names it all', () => {
  const [cover, ...inside] = pagesOf(reportOf(diaryOf([EVERY_SIGN], TODAY), 1));
  expect(cover).toContain('! distension, fever and 10 more');
  expect(inside.join()).toContain('tender mass, abscess, new fistula, uveitis, arthralgia');
});

test('a full cover gives up its comment and then its pins, but never its chart', () => {
  const diary = diaryOf(times(366, { ...EVERY_SIGN, pins: ['Scan'] }), TODAY);
  const html = reportOf(diary, 366, { label: 'W'.repeat(60), comment: 'Ask' }, wordingOf('en-US'));
  const [cover, next] = pagesOf(html);
  expect(cover).toMatch(/Harvey-Bradshaw Index Whole range.*continues on the next page/);
  expect(next).toMatch(/Pinned notes 1\. Feb 27 Scan.*Patient’s comment Ask/);
});

test('an unanswered question is a dash, and is never called none', () => {
  expect(coverOf([{ wellBeing: 0 }, null])).toContain('Mon 2 Mar 0* Incomplete – – – – – – 0 – ');
  const lumpAlone = coverOf([{ mass: 0 }, null]);
  expect(lumpAlone).toContain('Answered: 0 days.');
  expect(lumpAlone).not.toContain('no complications');
});

test.each([
  ['today besides', times(9, QUIET), null, 4],
  ['one empty day', [...times(8, QUIET), null], null, 3],
  ['two empty days', [QUIET, null, null], '2 days with no entries', 1],
  ['a later note', [QUIET, { note: 'In hospital' }, null], '2 days with no symptom entries', 1],
])('the last days with %s', (_, sketches, top, count) => {
  const wording = inWords(summaryOf(diaryOf(sketches, TODAY), sketches.length));
  const { silence, rows } = lastDaysRecorded(wording.summary, 3);
  expect([silence && describeSilence(silence, wording), rows.length]).toEqual([top, count]);
});

test('a jump between days is marked on the row under it', () => {
  const { rows } = lastDaysRecorded(summaryOf(diaryOf([QUIET, QUIET, null, QUIET], TODAY), 4), 3);
  expect(rows.map(({ afterJump }) => afterJump)).toEqual([false, true, false]);
});
