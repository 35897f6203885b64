import { bristolChart, stoolCountChart } from '@/charts/barCharts';
import { widthOf } from '@/charts/drawing';
import { hbiChart } from '@/charts/hbiChart';
import { timeAxis } from '@/charts/timeAxis';
import { painChart, weightChart, wellBeingChart } from '@/charts/trendCharts';
import { palettes } from '@/constants/tokens';
import { diaryOf, QUIET, times } from '../support/exampleDiaries';
import { sampleDiary } from '@/scripts/sampleDiary';
import { lastDays } from '@/utils/ranges';
import { noRecords } from '@/utils/records';
import { inWords, summaryOf, TODAY } from '../support/summaries';

const LAST_DAY = '2026-03-02';
const CHARTS = [hbiChart, stoolCountChart, bristolChart, painChart, wellBeingChart, weightChart];
const options = { width: 280, scheme: 'light' };
const { accent, surface, text } = palettes.light;

const scored = (total, more = {}) => (total === null ? null : { ...QUIET, liquid: total, ...more });
const drawn = (draw, sketches, lastDay = LAST_DAY) =>
  draw(inWords(summaryOf(diaryOf(sketches, lastDay), sketches.length, lastDay), 'st'), options);
/** The HBI chart of days up to yesterday, each with that total, or blank for null. */
const chartOf = (totals, more?) =>
  drawn(
    hbiChart,
    totals.map((total) => scored(total, more)),
  ).svg;

const textsOf = (svg) => [...svg.matchAll(/>([^<]+)<\/text>/g)].map(([, text]) => text);
const pathOf = (svg, paint, colour = accent) =>
  new RegExp(`d="([^"]+)" ${paint}="${colour}"`).exec(svg)?.[1] ?? '';
const dotsOf = (svg, colour?) =>
  [...pathOf(svg, 'fill', colour).matchAll(/M(\S+) ([^a]+)a(\S+)/g)].map(([, x, y, r]) => ({
    x: +x + +r,
    y: +y,
    r: +r,
  }));

test('HBI 8, nothing, 0 is drawn with a gap, and the 0 is plotted', () => {
  const svg = chartOf([8, null, 0]);
  const [eight, zero] = dotsOf(svg);
  expect(zero.y).toBeGreaterThan(eight.y);
  expect(pathOf(svg, 'stroke')).not.toContain('L');
  expect(pathOf(chartOf([8, 3, 0]), 'stroke').match(/L/g)).toHaveLength(2);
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
  ['no pain', { pain: undefined }],
  ['no stools', { formed: 0, liquid: 0 }],
  ['no answer on complications', { complications: undefined }],
])('a day with %s is a hollow dot, and only then is there a key', (_, lack) => {
  expect(chartOf([2, 3])).not.toContain('may be too low');
  const { svg } = drawn(hbiChart, [scored(2), scored(0, lack), scored(2)]);
  expect(dotsOf(svg, surface).map(({ x }) => x)).toEqual([expect.closeTo(dotsOf(svg)[1].x, 0)]);
  expect(svg).toContain('may be too low');
});

test('an incomplete day and today are hollow dots off the line', () => {
  const { svg } = drawn(hbiChart, [scored(2), scored(2), { liquid: 19 }, scored(1)], TODAY);
  expect([dotsOf(svg).length, dotsOf(svg, surface).length]).toEqual([2, 2]);
});

describe.each([7, 366])('in %i days', (days) => {
  test.each([
    ['one pin', { 3: 1 }, 1],
    ['five on the first day', { 0: 5 }, 5],
    ['two on one day, and three on the last', { 2: 2, [days - 1]: 3 }, 5],
    ['thirty pins', { 1: 10, [days - 2]: 19, [days - 1]: 1 }, 5],
  ])('%s make flags that never overlap or leave the chart', (_, pinsOn, count) => {
    const sketches = times(days, QUIET).map((day, at) => ({
      ...day,
      pins: Array(pinsOn[at] ?? 0).fill('</svg> secret'),
    }));
    const { svg } = drawn(hbiChart, sketches);
    const flags = dotsOf(svg, text);
    expect(flags).toHaveLength(count);
    const edges = [0, ...flags.flatMap(({ x, r }) => [x - r, x + r]), options.width];
    expect(edges).toEqual([...edges].sort((a, b) => a - b));
    expect(textsOf(svg).slice(-count)).toEqual(flags.map((_, at) => String(at + 1)));
    expect(svg).not.toContain('secret');
  });
});

test('blank time before the first entry is not charted', () => {
  expect(chartOf([null, null, null, 4, 5])).toBe(chartOf([4, 5]));
});

test('an axis in stone has whole stones', () => {
  const { svg } = drawn(weightChart, [{ kg: 71.5 }, ...Array(20).fill(null), { kg: 61.2 }]);
  expect(textsOf(svg).filter((text) => /^[\d.]+ st$/.test(text))).toEqual(
    [9, 10, 11, 12].map((stones) => `${stones} st`),
  );
});

test('a tap leads to the nearest day that has a value', () => {
  const { targets } = drawn(
    hbiChart,
    [1, 9, null, 2].map((total) => scored(total)),
  );
  expect([0, 200, 279].map(targets.at)).toEqual(['2026-02-27', LAST_DAY, LAST_DAY]);
  expect(targets.highlight).toBe('2026-02-28');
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

  test.each([90, 366, 3650])('of %i days is well formed', (days) => {
    const wording = inWords(summaryOf(diary, days, LAST_DAY));
    for (const draw of CHARTS) {
      expect(draw(wording, options).svg).not.toMatch(
        /NaN|undefined|Infinity|insights\.| id=|<defs/,
      );
    }
  });

  test('is absent when nothing was recorded', () => {
    const wording = inWords(summaryOf(noRecords(), 7));
    expect(CHARTS.map((draw) => draw(wording, options))).toEqual(CHARTS.map(() => null));
  });
});
