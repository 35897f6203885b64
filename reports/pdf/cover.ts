import { bandChart } from '@/charts/barCharts';
import { hbiChart } from '@/charts/hbiChart';
import { COVER_HEIGHT, PAGE_WIDTH } from '@/constants/paper';
import { SECTIONS } from '@/constants/scales';
import { countDays } from '@/utils/days';
import { formatDay, formatRange } from '@/wording/dateFormats';
import { dateIn } from '@/wording/describeSummary';
import { describeIncomplete, describeMarks } from '@/wording/hbiReadings';
import { capitalise, listOf } from '@/wording/phrases';
import {
  BOX_EXTRA,
  chartBlock,
  GAP,
  heading,
  heightOfAll,
  paragraph,
  smallPrint,
  type Block,
} from './blocks';
import { isSignShown, SYMPTOM_SECTIONS, type Report } from './context';
import { measureTable, todayLine, verdictLine } from './coverTable';
import { hbiTiles } from './coverTiles';
import { tag, typed } from './html';
import { heightOf, splitText, TEXT } from './lines';
import { heightAfter, roomUnder } from './pages';
import { chartOptions } from './sections';

/** The HBI's plot takes the room that is left, and goes overleaf if that is too little. */
const PLOT = { lowest: 56, usual: 96, highest: 170 };
const COMMENT_WIDTH = PAGE_WIDTH - BOX_EXTRA.width;
const COMMENT_EXTRA = GAP + BOX_EXTRA.height + TEXT.small.line;
/** A comment starts on the cover if this much fits, and its parts overleaf are at most this high. */
const COMMENT_HEIGHTS = { least: 2 * TEXT.body.line, later: 40 * TEXT.body.line };

function titleBlocks({ t, title, summary, locale }: Report): Block[] {
  const count = countDays(summary.range);
  const recorded = t('reports.page.recorded', { days: summary.daysRecorded, count });
  return [
    { html: typed('h1', title), height: heightOf(title, PAGE_WIDTH, TEXT.title) },
    paragraph(recorded, {
      lead: `${formatRange(summary.range, locale)}.`,
      selector: 'p.verdict',
      style: TEXT.verdict,
    }),
  ];
}

function warningSigns(report: Report): Block[] {
  const { t, sections, summary } = report;
  if (!SYMPTOM_SECTIONS.some((section) => sections.includes(section))) return [];
  const phrases = summary.warningSigns
    .filter(({ sign }) => isSignShown(sign, sections))
    .map(({ sign, days, last }) =>
      t('reports.page.signDays', {
        sign: t(`reports.page.sign.${sign}`),
        count: days,
        last: dateIn(report, last!),
      }),
    );
  const lead = t('reports.page.signs');
  if (phrases.length === 0) return [paragraph(t('reports.page.noSigns'), { lead, boxed: true })];
  const text = `${capitalise(phrases.join('; '))}.`;
  return [paragraph(text, { lead, selector: 'p.signs', style: TEXT.verdict, boxed: true })];
}

function complicationsLine({ t, summary }: Report): Block[] {
  const names = (summary.complications?.frequency ?? []).map(({ code, days }) =>
    t('insights.onDays', {
      what: t(`scales.complication.${code}.term`).toLowerCase(),
      count: days,
    }),
  );
  const lead = `${t('reports.section.complications')}:`;
  return names.length > 0 ? [paragraph(`${listOf(names)}.`, { lead })] : [];
}

function hbiCaveats(report: Report): Block[] {
  const marks = describeMarks(report.summary, report);
  const incomplete = describeIncomplete(report.summary, report);
  const sentences = [
    incomplete && report.t('reports.page.incomplete', { incomplete }),
    marks && report.t('reports.page.marked', { marks }),
  ].filter(Boolean);
  return sentences.length > 0 ? [smallPrint(sentences.join(' '))] : [];
}

function hbiCharts(report: Report, plotHeight: number): Block[] {
  if (!report.summary.hbi?.points.fullDays.length) return [];
  const options = { ...chartOptions(report), plotHeight };
  const [days, bands] = [hbiChart, bandChart].map((draw) => draw(report.summary, options));
  const blocks = [days, bands].flatMap((chart) => (chart ? chartBlock(chart) : []));
  const html = tag(
    'div.gap',
    blocks.map((block) => block.html),
  );
  return [{ html, height: GAP + heightOfAll(blocks) }];
}

function closingLine({ t, sections, summary, locale, timeZone }: Report): Block {
  const day = formatDay(summary.today, 'medium', locale);
  const names = sections.map((section) => t(`reports.section.${section}`)).join(', ');
  const chosen = sections.length < SECTIONS.length ? [t('reports.page.included', { names })] : [];
  const sentences = [
    t('reports.page.generated', { day, timeZone }),
    t('hbi.disclaimer'),
    ...chosen,
  ];
  return smallPrint(sentences.join(' '));
}

/** As much of the comment as `room` holds, and then the rest of it. */
function commentBlocks({ t, comment }: Report, room: number): Block[] {
  if (comment === '') return [];
  const heights = { first: room - COMMENT_EXTRA, later: COMMENT_HEIGHTS.later };
  return splitText(comment, COMMENT_WIDTH, TEXT.body, heights).map((part, at, parts) => {
    const stage = at > 0 ? 'rest' : parts.length > 1 ? 'start' : 'whole';
    const name = tag('div.name.small.muted', t(`reports.page.comment.${stage}`));
    return {
      html: tag('div.box.comment', name, typed('div', part)),
      height: COMMENT_EXTRA + heightOf(part, COMMENT_WIDTH, TEXT.body),
    };
  });
}

/** The first page, with all that a doctor with one minute needs, and what it had no room for. */
export function cover(report: Report): { page: Block[]; overleaf: Block[] } {
  const { t, comment, sections } = report;
  const top = [
    ...titleBlocks(report),
    ...warningSigns(report),
    ...verdictLine(report),
    ...(sections.includes('hbi') ? [hbiTiles(report)] : []),
    ...todayLine(report),
  ];
  const figures = [...measureTable(report), ...complicationsLine(report), ...hbiCaveats(report)];
  const closing = closingLine(report);
  const room = [...top, ...figures, closing].reduce(
    (left, block, at, all) => left - heightAfter(all[at - 1], block),
    roomUnder(t('reports.page.kind'), COVER_HEIGHT),
  );

  const usualCharts = hbiCharts(report, PLOT.usual);
  const leastForComment = comment === '' ? 0 : COMMENT_EXTRA + COMMENT_HEIGHTS.least;
  const startsHere = room >= leastForComment;
  const forComment = Math.max(leastForComment, room - heightOfAll(usualCharts));
  const rest = commentBlocks(report, startsHere ? forComment : COMMENT_HEIGHTS.later);
  const opening = startsHere ? rest.splice(0, 1) : [];
  const spare = room - heightOfAll(opening) - heightOfAll(usualCharts);
  const plotHeight = Math.min(PLOT.usual + spare, PLOT.highest);
  const chartFits = usualCharts.length === 0 || plotHeight >= PLOT.lowest;
  return {
    page: [
      ...top,
      ...(chartFits ? hbiCharts(report, plotHeight) : []),
      ...figures,
      ...opening,
      closing,
    ],
    overleaf: [...rest, ...(chartFits ? [] : [heading(t('hbi.name')), ...usualCharts])],
  };
}
