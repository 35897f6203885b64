import { bristolPicture } from '@/art/bristol';
import { torsoPicture } from '@/art/torso';
import { bristolChart, stoolCountChart } from '@/charts/barCharts';
import type { Chart, ChartOptions } from '@/charts/drawing';
import { painChart, weightChart, wellBeingChart } from '@/charts/trendCharts';
import { PAGE_WIDTH } from '@/constants/paper';
import { BRISTOL_TYPES, type Topic } from '@/constants/scales';
import type { RangeSummary } from '@/types/summary';
import { formatWeight } from '@/utils/weight';
import { formatDay, formatTime } from '@/wording/dateFormats';
import { dateIn, regionsByCount } from '@/wording/describeSummary';
import { infoSections } from '@/wording/infoPages';
import {
  CELL_PADDING,
  cellHeight,
  chartBlock,
  heading,
  paragraph,
  rowOf,
  subheading,
  tableOf,
  type Block,
} from './blocks';
import type { Report } from './context';
import { drawing, tag, typed } from './html';
import { splitText, TEXT } from './lines';

/** The stylesheet holds the pictures to these. */
export const TORSO_HEIGHT = 210;
export const STOOLS_HEIGHT = 96;
const WEIGHTS_IN_A_ROW = 4;
const WHEN_WIDTH = 138;
const NOTE_WIDTH = PAGE_WIDTH - WHEN_WIDTH;
/** A note that is higher than this is cut into rows, so that it can go on over the page. */
const NOTE_PART = 40 * TEXT.body.line;

export const chartOptions = (report: Report): ChartOptions => ({
  width: PAGE_WIDTH,
  scheme: 'light',
  wording: report,
});

function chart(
  draw: (summary: RangeSummary, options: ChartOptions) => Chart | null,
  report: Report,
): Block[] {
  const drawn = draw(report.summary, chartOptions(report));
  return drawn ? [chartBlock(drawn)] : [];
}

function bowel(report: Report): Block[] {
  return [
    subheading(report.t('insights.heading.stoolCount')),
    ...chart(stoolCountChart, report),
    subheading(report.t('insights.heading.bristol')),
    ...chart(bristolChart, report),
  ];
}

function pain(report: Report): Block[] {
  const { t } = report;
  const part = report.summary.pain!;
  const rows = regionsByCount(part).map((region) =>
    tag('tr', tag('td', t(`scales.region.${region}.term`)), tag('td', part.byRegion[region])),
  );
  const torso = tag(
    'div.torso',
    tag(
      'div.sides.small.muted',
      tag('span', t('reports.page.right')),
      tag('span', t('reports.page.left')),
    ),
    drawing(torsoPicture({ scheme: 'light', counts: part.byRegion })),
  );
  const { head } = tableOf('table', [
    [t('reports.page.region'), 200],
    [t('reports.page.readings'), 80],
  ]);
  const map = tag('div.columns', torso, tag('div', tag('table', head, tag('tbody', rows))));
  return [
    subheading(t('insights.heading.dailyPeak')),
    ...chart(painChart, report),
    subheading(t('insights.heading.regions')),
    rows.length > 0 ? { html: map, height: TORSO_HEIGHT } : paragraph(t('insights.noRegions')),
  ];
}

function complications(report: Report): Block[] {
  const { t } = report;
  const { frequency, daysAnswered } = report.summary.complications!;
  if (frequency.length === 0) return [paragraph(t('reports.page.noneOn', { count: daysAnswered }))];
  const table = tableOf('table', [
    [t('reports.page.complication'), 338],
    [t('reports.page.daysOfAnswered', { count: daysAnswered }), 180],
    [t('reports.page.last'), 120],
  ]);
  return frequency.map(({ code, days, last }) => {
    const term = t(`scales.complication.${code}.term`);
    const name = t(`scales.complication.${code}.name`);
    const both = term === name ? term : `${term} (${name.toLowerCase()})`;
    const cells = [both, days, last && dateIn(report, last)];
    return rowOf(
      table,
      cells.map((cell) => tag('td', cell)),
    );
  });
}

function weight(report: Report): Block[] {
  const { t, days, locale, weightUnit } = report;
  const weighings = days.flatMap(({ day, records }) =>
    records.weightEntries.map(({ kg }) => [
      tag('td.muted', formatDay(day, 'medium', locale)),
      tag('td', tag('b', formatWeight(kg, weightUnit))),
    ]),
  );
  const pair: [string, number][] = [
    [t('reports.page.day'), 78],
    [t('reports.section.weight'), 81],
  ];
  const table = tableOf(
    'table.weights.small',
    weighings.slice(0, WEIGHTS_IN_A_ROW).flatMap(() => pair),
  );
  const rows = Array.from({ length: Math.ceil(weighings.length / WEIGHTS_IN_A_ROW) }, (_, at) => {
    const cells = weighings.slice(at * WEIGHTS_IN_A_ROW, (at + 1) * WEIGHTS_IN_A_ROW);
    return rowOf(table, cells, TEXT.small.line);
  });
  return [...chart(weightChart, report), ...rows];
}

function notes(report: Report): Block[] {
  const { t, days, locale } = report;
  const table = tableOf('table', [
    [t('reports.page.when'), WHEN_WIDTH],
    [t('reports.page.note'), NOTE_WIDTH],
  ]);
  const heights = { first: NOTE_PART, later: NOTE_PART };
  return days.flatMap(({ day, records }) =>
    records.notes.flatMap(({ occurredAt, text }) => {
      const when = `${formatDay(day, 'medium', locale)}, ${formatTime(occurredAt, report)}`;
      return splitText(text, NOTE_WIDTH - 2 * CELL_PADDING, TEXT.body, heights).map((part, at) => {
        const cells = [
          tag('td.muted', at === 0 ? when : t('reports.page.continued')),
          typed('td', part),
        ];
        return rowOf(table, cells, cellHeight(part, NOTE_WIDTH));
      });
    }),
  );
}

/** In the report's order. Each is called only when its part of the summary has something in it. */
const BODIES = {
  bowel,
  pain,
  wellBeing: (report) => chart(wellBeingChart, report),
  complications,
  weight,
  notes,
} satisfies Record<Exclude<Topic, 'hbi'>, (report: Report) => Block[]>;

export function topicSections(report: Report): Block[] {
  const { t, sections, summary } = report;
  return (Object.keys(BODIES) as (keyof typeof BODIES)[])
    .filter((topic) => sections.includes(topic))
    .flatMap((topic) => {
      const nothing = topic === 'complications' ? 'neverAnswered' : 'nothingInRange';
      const body = summary[topic]
        ? BODIES[topic](report)
        : [paragraph(t(`reports.page.${nothing}`))];
      return [heading(t(`reports.section.${topic}`)), ...body];
    });
}

export function scalesSection({ t }: Report): Block[] {
  const stools = BRISTOL_TYPES.map((type) =>
    tag(
      'div',
      drawing(bristolPicture(type, 'light'), 'stool'),
      tag('b', t('scales.bristolType', { type })),
      tag('div', t(`scales.bristol.${type}.name`)),
    ),
  );
  const blocks = infoSections('scales', t).flatMap((section): Block[] => [
    subheading(section.heading),
    ...section.lines.map(({ text, bullet }) => paragraph(bullet ? `• ${text}` : text)),
    ...(section.name === 'bristol'
      ? [{ html: tag('div.stools.small', stools), height: STOOLS_HEIGHT }]
      : []),
  ]);
  return [heading(t('info.scales.title')), ...blocks].map((block) => ({
    ...block,
    keepWithNext: true,
  }));
}
