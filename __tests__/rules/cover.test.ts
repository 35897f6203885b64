import { diaryOf, EXAMPLES } from '../support/exampleDiaries';
import { describeInsight, describeRecentSigns } from '@/wording/describeInsight';
import { pagesOf, reportOf, summaryOf, TODAY, wordingOf } from '../support/summaries';

const quiet = { formed: 1, pain: 0, wellBeing: 0, mass: 0 };
const times = (count, sketch) => Array(count).fill(sketch);
const coverOf = (sketches) =>
  pagesOf(reportOf(diaryOf(sketches, TODAY), Math.min(sketches.length, 366)))[0];
const cardOf = (topic, sketches, lastDay = TODAY) => {
  const summary = summaryOf(diaryOf(sketches, lastDay), sketches.length, lastDay);
  return describeInsight(topic, { ...wordingOf(), summary }).map(({ name, figure, word, detail }) =>
    [name, `${figure} ${word}`.trim(), detail].filter(Boolean).join(' | '),
  );
};

describe.each([
  [
    'newFlare',
    [
      'Warning signs: Severe pain on 3 days, last 2 Mar; blood on 5 days, last 2 Mar.',
      'HBI, Last full day 22 Severe 2 Mar',
      'HBI, Last 7 full days 15 Moderate Average 14.6, 7 of 7 days',
      'Worse for HBI, stools, liquid stools, night stools, urgency, blood',
      'Today so far, left out of averages: HBI 3* (unfinished; pain not recorded), stools 1',
      'Stools 8.3 a day (7 of 7 days) Worse 2.8 a day (29 of 29 full days)',
      'Night stools 6 of 7 days (12 stools) Worse 6 of 30 days (12 stools) Last on 2 Mar',
    ],
  ],
  [
    'passedFlare',
    [
      'HBI, Worst day 22 Severe 16 Jan 2026',
      'Better for HBI, stools',
      'Blood 0 of 7 days Better 25 of 90 days (50 stools) Last on 28 Jan 2026',
      '70.9 kg on 1 Mar 2026 (−0.6 kg from 71.5 kg) 61.2 kg on 28 Jan 2026 (−10.3 kg from 71.5 kg)',
    ],
  ],
  ['slowSlide', ['Worse for stools, night stools.', 'Stools 3.4 a day (7 of 7 days) Worse 1.2']],
  [
    'quietWithGaps',
    [
      'Entries on 2',
      'HBI, Last 7 full days 0* Remission',
      'Complications Not answered Not answered',
    ],
  ],
  ['todayAlone', ['HBI, Today so far 3* Unfinished', 'Entries on 1 of 1 day', 'Stools 1']],
  [
    'mostlyIncomplete',
    ['HBI, Last full day 19+ Incomplete', 'HBI, Last 7 full days 16+ Incomplete', 'already have 5'],
  ],
])('the cover of %s', (name, phrases) => {
  test.each(phrases)('says "%s"', (words) => expect(coverOf(EXAMPLES[name])).toContain(words));
});

test('a morning is never called remission, and changes no average', () => {
  const flare = EXAMPLES.newFlare.slice(-7, -1);
  expect(coverOf([...flare, EXAMPLES.newFlare.at(-1)])).not.toContain('Remission');
  expect(coverOf(EXAMPLES.todayAlone)).not.toContain('Remission');
  for (const topic of ['hbi', 'bowel', 'wellBeing']) {
    const [withMorning] = cardOf(topic, [...flare, EXAMPLES.newFlare.at(-1)]);
    expect(withMorning).toBe(cardOf(topic, [...flare, null])[0]);
  }
});

test('a flare that began today leads, though an older one was worse', () => {
  const diary = [{ ...quiet, liquid: 20 }, ...times(20, quiet), { ...quiet, liquid: 9, blood: 1 }];
  expect(coverOf(diary)).toContain('HBI, Today so far 9 Moderate, for now Last full day: 0');
  expect(cardOf('hbi', diary)[0]).toBe('Today so far | 9 Moderate, for now');
});

test('a morning does not lead a week that was worse', () => {
  const diary = [...times(6, { ...quiet, liquid: 12 }), quiet, { ...quiet, liquid: 6 }];
  expect(coverOf(diary)).toContain('HBI, Last full day 0 Remission');
  expect(cardOf('hbi', diary)[0]).toContain('Last 7 full days | 10 Moderate');
});

test('Insights names the last week’s warning signs beside a low HBI', () => {
  const abscess = { ...quiet, pain: 10, complications: ['abscess'] };
  const diary = diaryOf([{ ...quiet, blood: 1 }, ...times(7, quiet), abscess, null], TODAY);
  expect(describeRecentSigns({ ...wordingOf(), summary: summaryOf(diary, 10) })).toBe(
    'Severe pain (2 Mar), abscess (2 Mar)',
  );
});

test('a slide that the HBI misses is in large type', () => {
  const isLoud = (name) =>
    reportOf(diaryOf(EXAMPLES[name], TODAY), 90).includes('<p class="alert">');
  expect(['slowSlide', 'passedFlare', 'newFlare'].filter(isLoud)).toEqual(['slowSlide']);
  const withinRemission = [...times(77, quiet), ...times(13, { ...quiet, liquid: 4 })];
  expect(reportOf(diaryOf(withinRemission, TODAY), 90)).toContain('<p class="alert">');
});

test('blood today stops the week before it being called better', () => {
  const bloody = { ...quiet, blood: 1 };
  const before = [...times(10, bloody), ...times(7, quiet)];
  expect(coverOf([...before, quiet])).toContain('Better for blood');
  expect(coverOf([...before, bloody])).not.toContain('Better');
});

test('a week with little in it is not called better', () => {
  const diary = [...times(20, { ...quiet, liquid: 9 }), ...times(6, null), quiet, null];
  expect(coverOf(diary)).toContain('Too little was recorded to compare.');
});

test('an old score does not pass for the present one', () => {
  expect(coverOf([quiet, ...times(20, null)])).toContain(
    'HBI, Last full day – Nothing since 11 Feb: 0, Remission HBI, Last 7 full days – Nothing',
  );
});

test('complications that were never answered are not called none', () => {
  const never = pagesOf(reportOf(diaryOf(times(99, quiet), TODAY), 99)).join();
  expect(never).toContain('Not answered on any day in this range.');
  expect(never).not.toMatch(/assessed|None on/);
  const none = diaryOf([quiet, { ...quiet, complications: [] }], TODAY);
  expect(pagesOf(reportOf(none, 2)).join()).toContain('None on the 1 day answered.');
});

test('the last 7 full days end with the range, or yesterday, and stay inside it', () => {
  const weekOf = (days, lastDay) => summaryOf(diaryOf([], TODAY), days, lastDay).week?.range;
  expect(weekOf(30, TODAY)).toEqual({ start: '2026-02-24', end: '2026-03-02' });
  expect(weekOf(30, '2026-01-31')).toEqual({ start: '2026-01-25', end: '2026-01-31' });
  expect(weekOf(3, TODAY)).toEqual({ start: '2026-03-01', end: '2026-03-02' });
  expect(weekOf(1, TODAY)).toBeUndefined();
});

describe('an Insights card', () => {
  test('of HBI 8, nothing, 0 says "average 4, 2 of 3 days"', () => {
    expect(cardOf('hbi', [{ ...quiet, liquid: 8 }, null, quiet], '2026-03-02')).toEqual([
      'Last 3 full days | 4 Remission | average 4, 2 of 3 days',
      'Worst day | 8 Moderate | 28 Feb',
    ]);
  });

  test('leads with a day that is in a higher band than its week', () => {
    expect(cardOf('hbi', EXAMPLES.newFlare)).toEqual([
      'Last full day | 22 Severe | 2 Mar',
      'Last 7 full days | 15 Moderate | average 14.6, 7 of 7 days',
      'Whole range | 4 Remission | average 3.9, 29 of 29 full days',
      'Worst day | 22 Severe | 2 Mar',
      'Today so far | 3* Unfinished',
    ]);
  });

  test('shows a slide that the whole range hides', () => {
    expect(cardOf('bowel', EXAMPLES.slowSlide).slice(0, 2)).toEqual([
      'Last 7 full days | 3.4 a day | average over 7 of 7 days',
      'Whole range | 1.2 a day | average over 89 of 89 full days',
    ]);
  });

  test('has a number and a word that agree', () => {
    const poorly = { ...quiet, wellBeing: 1 };
    // 6 in 13 is 0.46, which shows as 0.5.
    expect(cardOf('wellBeing', [...times(6, poorly), ...times(7, quiet), null])[1]).toContain(
      '0.5 Slightly below par',
    );
    const mild = { ...quiet, liquid: 5 };
    expect(cardOf('hbi', [{ ...quiet, liquid: 4 }, ...times(6, mild), null])[0]).toContain(
      '5 Mild | average 4.9',
    );
  });

  test('gives the lowest weight', () => {
    expect(
      cardOf(
        'weight',
        [71.5, 64, 61.2, 70.9].map((kg) => ({ kg })),
      ),
    ).toEqual([
      'Latest weight | 70.9 kg on 3 Mar | −0.6 kg from 71.5 kg',
      'Lowest | 61.2 kg on 2 Mar | −10.3 kg from 71.5 kg',
    ]);
  });
});

test('a night stool is one from 00:00 to 05:59', () => {
  const diary = diaryOf([{ formed: 4 }], TODAY);
  ['00:00', '05:59', '06:00', '23:59'].forEach((time, at) => {
    diary.bowelMovements[at].occurredAt = `${TODAY}T${time}:00.000Z`;
  });
  expect(summaryOf(diary, 1).bowel.night).toEqual({ movements: 2, days: 1, last: TODAY });
});

test('a half-logged day does not hide the flare before it', () => {
  const diary = [...times(30, quiet), { ...quiet, liquid: 18 }, { wellBeing: 4, mass: 0 }, null];
  expect(coverOf(diary)).toContain('HBI, Last day fully logged 18 Severe Last full day: 4*');
  expect(cardOf('hbi', diary)[0]).toBe('Last day fully logged | 18 Severe | 1 Mar');
});

test('a flare without its lump answers still lifts the whole range', () => {
  const diary = [...times(4, { liquid: 15, wellBeing: 0 }), ...times(24, quiet), null];
  expect(cardOf('hbi', diary)).toContainEqual(
    expect.stringMatching(/^Whole range \| 2\+ Incomplete/),
  );
});
