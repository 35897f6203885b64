import { bandChart, bristolChart, complicationsChart, stoolCountChart } from '@/charts/barCharts';
import { widthOf } from '@/charts/drawing';
import { hbiChart } from '@/charts/hbiChart';
import { timeAxis } from '@/charts/timeAxis';
import { painChart, weightChart, wellBeingChart } from '@/charts/trendCharts';
import { bandColours, palettes } from '@/constants/tokens';
import { i18n } from '@/locales';
import { diaryOf } from '../support/exampleDiaries';
import { sampleDiary } from '@/scripts/sampleDiary';
import { lastDays } from '@/utils/ranges';
import { noRecords } from '@/utils/records';
import { summaryOf, TODAY } from '../support/summaries';

const LAST_DAY = '2026-03-02';
const CHARTS = [
  hbiChart,
  stoolCountChart,
  bristolChart,
  painChart,
  wellBeingChart,
  complicationsChart,
  weightChart,
];
const wording = { t: i18n.t, locale: 'en-GB', weightUnit: 'st' };
const options = { width: 280, scheme: 'light', wording };
const { accent } = palettes.light;

const scored = (total, more = {}) =>
  total === null ? null : { formed: 1, liquid: total, wellBeing: 0, mass: 0, pain: 0, ...more };
const drawn = (draw, sketches, lastDay = LAST_DAY) =>
  draw(summaryOf(diaryOf(sketches, lastDay), sketches.length, lastDay), options);
/** The HBI chart of days up to yesterday, each with that total, or blank for null. */
const chartOf = (totals, more?) =>
  drawn(
    hbiChart,
    totals.map((total) => scored(total, more)),
  ).svg;

const textsOf = (svg) => [...svg.matchAll(/>([^<]+)<\/text>/g)].map(([, text]) => text);
const pathOf = (svg, paint) => new RegExp(`d="([^"]+)" ${paint}="${accent}"`).exec(svg)?.[1] ?? '';
const dotsOf = (svg) =>
  [...pathOf(svg, 'fill').matchAll(/M(\S+) ([^a]+)a/g)].map(([, x, y]) => ({ x: +x, y: +y }));

test('HBI 8, nothing, 0 is drawn with a gap, and the 0 is plotted and labelled', () => {
  const svg = chartOf([8, null, 0]);
  const [eight, zero] = dotsOf(svg);
  expect(zero.y).toBeGreaterThan(eight.y);
  expect(pathOf(svg, 'stroke')).not.toContain('L');
  expect(pathOf(chartOf([8, 3, 0]), 'stroke').match(/L/g)).toHaveLength(2);
  expect(textsOf(svg).filter((text) => text === '0')).toHaveLength(2);
});

test('the time axis is true: a gap takes its room', () => {
  const [first, second, third] = dotsOf(chartOf([1, 1, null, null, 1]));
  expect((third.x - second.x) / (second.x - first.x)).toBeCloseTo(3, 1);
});

test('the score has no cap', () => {
  const [zero, twenty, sixty] = dotsOf(chartOf([0, 20, 60]));
  expect((zero.y - sixty.y) / (zero.y - twenty.y)).toBeCloseTo(3, 1);
  expect(sixty.y).toBeGreaterThan(0);
});

test.each([
  ['Pain not recorded', { pain: undefined }],
  ['No bowel movements recorded', { formed: 0, liquid: 0 }],
])('"%s" is a symbol on a few days, and one thin line under many', (words, lack) => {
  const shapes = (days) => chartOf(Array(days).fill(2), lack).match(/<path/g).length;
  expect(textsOf(chartOf([2, 3]))).not.toContain(words);
  expect(textsOf(chartOf([2, 3], lack))).toContain(words);
  expect(textsOf(chartOf(Array(90).fill(2), lack))).toContain(words);
  expect(shapes(4)).toBe(shapes(2) + 2);
  expect(shapes(90)).toBeLessThan(shapes(2));
});

test('a day that lost points to a change of time zone is marked', () => {
  const diary = diaryOf([scored(0), scored(3)], LAST_DAY);
  diary.bowelMovements.at(1).loggedOn = '2026-03-01';
  const { svg } = hbiChart(summaryOf(diary, 2, LAST_DAY), options);
  expect(textsOf(svg)).toContain('Entries moved by a time zone change');
});

test('an incomplete day and today are drawn off the line, and named in the key', () => {
  const { svg } = drawn(hbiChart, [scored(2), scored(2), { liquid: 19 }, scored(1)], TODAY);
  expect(dotsOf(svg)).toHaveLength(2);
  expect(textsOf(svg)).toEqual(
    expect.arrayContaining(['19', 'Incomplete: at least this', 'Today so far']),
  );
});

test('blank time before the first entry is not charted', () => {
  expect(chartOf([null, null, null, 4, 5])).toBe(chartOf([4, 5]));
});

test('the band bar is to scale', () => {
  const lengthsOf = (totals) => {
    const { svg } = drawn(
      bandChart,
      totals.map((total) => scored(total)),
    );
    const bars = [...svg.matchAll(/ 8h([\d.]+)v9[^"]*" fill="([^"]+)"/g)];
    return Object.fromEntries(bars.map(([, length, colour]) => [colour, Number(length) + 1]));
  };
  const { remission, severe } = bandColours;
  expect(Object.keys(lengthsOf(Array(99).fill(0)))).toEqual([remission.fill]);
  const mixed = lengthsOf([0, 0, 0, 20]);
  expect(mixed[remission.fill] / mixed[severe.fill]).toBeCloseTo(3, 1);
});

test('an axis in stone has whole stones', () => {
  const { svg } = drawn(weightChart, [{ kg: 71.5 }, ...Array(20).fill(null), { kg: 61.2 }]);
  expect(textsOf(svg).filter((text) => /^[\d.]+ st$/.test(text))).toEqual(
    [9, 10, 11, 12].map((stones) => `${stones} st`),
  );
});

test('a tap leads to the nearest day, or to its month when days are averaged', () => {
  const { targets } = drawn(
    hbiChart,
    [1, 9, null, 2].map((total) => scored(total)),
  );
  expect([targets.at(0), targets.at(279)]).toEqual([
    { day: '2026-02-27', wholeMonth: false },
    { day: LAST_DAY, wholeMonth: false },
  ]);
  expect(targets.highlight).toBe('2026-02-28');
  expect(drawn(hbiChart, Array(366).fill(scored(1))).targets.at(0).wholeMonth).toBe(true);
});

test('a quarter holds the average, lowest and highest of its own days', () => {
  const axis = timeAxis(lastDays(3650, LAST_DAY), 0, 250, 'en-GB');
  const values = { '2025-09-30': 1, '2025-10-01': 2, '2025-11-15': 3, '2025-12-31': 19 };
  const slots = axis.slotsOf(Object.entries(values).map(([day, value]) => ({ day, value })));
  expect(slots).toMatchObject([{ value: 1 }, { value: 8, low: 2, high: 19 }]);
});

test.each([1, 2, 7, 30, 90, 121, 200, 366, 1000, 3650, 700_000])(
  'the dates under %i days do not touch',
  (days) => {
    for (const width of [150, 250, 500]) {
      const { ticks } = timeAxis(lastDays(days, LAST_DAY), 0, width, 'en-US');
      expect(ticks.length).toBeGreaterThan(0);
      ticks
        .slice(1)
        .forEach(({ x, text }, at) => expect(x - ticks[at].x).toBeGreaterThan(widthOf(text)));
    }
  },
);

describe('every chart', () => {
  const diary = sampleDiary({ seed: 2, days: 3650, lastDay: LAST_DAY });

  test.each([
    [90, undefined],
    [366, 'Weekly average'],
    [1500, 'Monthly average'],
    [3650, 'Quarterly average'],
  ])('of %i days is well formed and says how it is averaged', (days, averaging) => {
    const summary = summaryOf(diary, days, LAST_DAY);
    for (const draw of CHARTS) {
      const { svg } = draw(summary, options);
      expect(svg).not.toMatch(/NaN|undefined|Infinity|insights\.| id=|<defs/);
      if (draw === bristolChart || draw === complicationsChart) continue;
      expect(textsOf(svg).find((text) => text.endsWith('average'))).toBe(averaging);
    }
  });

  test('is absent when nothing was recorded', () => {
    const summary = summaryOf(noRecords(), 7);
    expect(CHARTS.map((draw) => draw(summary, options))).toEqual(CHARTS.map(() => null));
  });
});
