import { bristolChart, complicationsChart, stoolCountChart } from '@/charts/barCharts';
import { widthOf } from '@/charts/drawing';
import { hbiChart } from '@/charts/hbiChart';
import { timeAxis } from '@/charts/timeAxis';
import { painChart, weightChart, wellBeingChart } from '@/charts/trendCharts';
import { palettes } from '@/constants/tokens';
import { i18n } from '@/locales';
import { sampleDiary } from '@/scripts/sampleDiary';
import { lastDays } from '@/utils/ranges';
import { noRecords } from '@/utils/records';
import { summariseRange } from '@/utils/summary';
import { bowel, pain } from '../support/entries';

const LAST_DAY = '2026-03-05';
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

/** The HBI chart of days up to LAST_DAY, each with that many liquid stools, or blank for null. */
function chartOf(totals, { withPain = true } = {}) {
  const records = noRecords();
  totals.forEach((total, at) => {
    if (total === null) return;
    const date = lastDays(totals.length - at, LAST_DAY).start;
    const types = [4, ...Array(total).fill(7)];
    records.dailyAssessments.push({ date, wellBeing: 0, abdominalMass: 0, complications: [] });
    records.bowelMovements.push(...types.map((type) => bowel(`${date}T09:00Z`, type)));
    if (withPain) records.painReadings.push(pain(`${date}T09:00Z`, 0));
  });
  return hbiChart(summariseRange(records, lastDays(totals.length, LAST_DAY)), options).svg;
}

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

test('a day without a pain reading is marked, with a key', () => {
  expect(textsOf(chartOf([2, 3]))).not.toContain('Pain not recorded');
  const svg = chartOf([2, 3], { withPain: false });
  expect(textsOf(svg)).toContain('Pain not recorded');
  expect(dotsOf(svg)).toEqual([]);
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
    const summary = summariseRange(diary, lastDays(days, LAST_DAY));
    for (const draw of CHARTS) {
      const { svg } = draw(summary, options);
      expect(svg).not.toMatch(/NaN|undefined|Infinity|insights\.| id=|<defs/);
      if (draw === bristolChart || draw === complicationsChart) continue;
      expect(textsOf(svg).find((text) => text.endsWith('average'))).toBe(averaging);
    }
  });

  test('is absent when nothing was recorded', () => {
    const summary = summariseRange(noRecords(), lastDays(7, LAST_DAY));
    expect(CHARTS.map((draw) => draw(summary, options))).toEqual(CHARTS.map(() => null));
  });
});
