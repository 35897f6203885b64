import { bristolPicture } from '@/art/bristol';
import { torsoPicture } from '@/art/torso';
import { bristolChart, stoolCountChart } from '@/charts/barCharts';
import { painChart, weightChart, wellBeingChart } from '@/charts/trendCharts';
import { PAGE_WIDTH } from '@/constants/paper';
import { BRISTOL_TYPES, type Section } from '@/constants/scales';
import { dayOf } from '@/utils/days';
import { formatWeight } from '@/utils/weight';
import { formatDay, formatTime } from '@/wording/dateFormats';
import { regionsByCount } from '@/wording/describeSummary';
import { infoSections } from '@/wording/infoPages';
import { figuresOf, unscoredSignFigures } from '@/wording/rangeFigures';
import {
  CELL_PADDING,
  cellHeight,
  chartBlocks,
  heading,
  paragraph,
  rowOf,
  subheading,
  tableOf,
  type Block,
} from './blocks';
import { symptomSections, type Report } from './context';
import { dayTable, dayTableKey } from './dayTable';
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

function bowel(report: Report): Block[] {
  if (!report.summary.bowel) return [];
  return [
    subheading(report.t('insights.heading.stoolCount')),
    ...chartBlocks(stoolCountChart, report),
    subheading(report.t('insights.heading.bristol')),
    ...chartBlocks(bristolChart, report),
  ];
}

function pain(report: Report): Block[] {
  const { t } = report;
  const part = report.summary.pain;
  if (!part) return [];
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
    ...chartBlocks(painChart, report),
    subheading(t('insights.heading.regions')),
    rows.length > 0 ? { html: map, height: TORSO_HEIGHT } : paragraph(t('insights.noRegions')),
  ];
}

function complications(report: Report): Block[] {
  const { t } = report;
  const table = tableOf('table', [
    [t('reports.page.finding'), 338],
    [t('reports.page.days'), 300],
  ]);
  return [...unscoredSignFigures(report), ...figuresOf('complications', report)].map(
    ({ name, value, detail }) =>
      rowOf(table, [tag('td', name), tag('td', tag('b', value), ` ${detail}`)]),
  );
}

function weight(report: Report): Block[] {
  const { t, summary, locale, weightUnit } = report;
  const weighings = summary.days.flatMap(({ day, records }) =>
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
  return [...chartBlocks(weightChart, report), ...rows];
}

function notes(report: Report, pinned: boolean): Block[] {
  const { t, summary, locale } = report;
  const table = tableOf('table', [
    [t('reports.page.when'), WHEN_WIDTH],
    [t('reports.page.note'), NOTE_WIDTH],
  ]);
  const heights = { first: NOTE_PART, later: NOTE_PART };
  return summary.notes
    .filter((note) => note.pinned === pinned)
    .flatMap(({ occurredAt, text }) => {
      const when = `${formatDay(dayOf(occurredAt), 'medium', locale)}, ${formatTime(occurredAt, report)}`;
      return splitText(text, NOTE_WIDTH - 2 * CELL_PADDING, TEXT.body, heights).map((part, at) => {
        const cells = [
          tag('td.muted', at === 0 ? when : t('reports.page.continued')),
          typed('td', part),
        ];
        return rowOf(table, cells, cellHeight(part, NOTE_WIDTH));
      });
    });
}

/** In the report's order. Each is empty if nothing was recorded for it. */
const BODIES = {
  pinnedNotes: (report) => notes(report, true),
  bowel,
  pain,
  wellBeing: (report) => chartBlocks(wellBeingChart, report),
  complications,
  weight,
  notes: (report) => notes(report, false),
} satisfies Record<Exclude<Section, 'hbi'>, (report: Report) => Block[]>;

/** Each chosen section under its heading, and then the table of days. */
export function chosenSections(report: Report): Block[] {
  const { t, sections } = report;
  const blocks = (Object.keys(BODIES) as (keyof typeof BODIES)[])
    .filter((section) => sections.includes(section))
    .flatMap((section) => {
      const body = BODIES[section](report);
      const shown = body.length > 0 ? body : [paragraph(t('reports.page.nothingInRange'))];
      return [heading(t(`reports.section.${section}`)), ...shown];
    });
  if (symptomSections(sections).length === 0) return blocks;
  const key = { ...dayTableKey(report), keepWithNext: true };
  return [...blocks, heading(t('reports.page.dayByDay')), key, ...dayTable(report)];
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
