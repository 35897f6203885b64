import { hbiChart } from '@/charts/hbiChart';
import { PAGE_WIDTH } from '@/constants/paper';
import { SECTIONS } from '@/constants/scales';
import { hasEnough } from '@/utils/summary';
import { formatDay } from '@/wording/dateFormats';
import { BOX_EXTRA, chartBlocks, coverHeading, GAP, smallPrint, type Block } from './blocks';
import { symptomSections, type Report } from './context';
import { flagLines, rangeFigures, titleBlocks, warningSigns } from './coverFacts';
import { dayTableKey, lastDaysTable } from './dayTable';
import { tag, typed } from './html';
import { heightOf, splitText, TEXT } from './lines';
import { heightOfAll, roomUnder } from './pages';

/** The HBI's plot takes the room that is left. A long comment gives way before it is below `usual`. */
const PLOT = { lowest: 48, usual: 100, highest: 190 };
const COMMENT_WIDTH = PAGE_WIDTH - BOX_EXTRA.width;
const COMMENT_EXTRA = GAP + BOX_EXTRA.height + TEXT.small.line;
/** A comment starts on the cover if `least` fits, and its later parts are at most `later` high. */
const COMMENT_HEIGHTS = { least: TEXT.body.line, later: 40 * TEXT.body.line };

function closingLine({ t, sections, summary, locale, timeZone }: Report, goesOn: boolean): Block {
  const day = formatDay(summary.today, 'medium', locale);
  const names = sections.map((section) => t(`reports.section.${section}`)).join(', ');
  const sentences = [
    goesOn && t('reports.page.goesOn'),
    t('reports.page.generated', { day, timeZone }),
    t('hbi.disclaimer'),
    sections.length < SECTIONS.length && t('reports.page.included', { names }),
  ];
  return smallPrint(sentences.filter(Boolean).join(' '));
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

/** The first page, for a doctor with one minute, and what it had no room for. */
export function cover(report: Report, pageHeight: number): { page: Block[]; overflow: Block[] } {
  const { t, sections, summary } = report;
  const titled = (title: string, blocks: Block[]): Block[] =>
    blocks.length > 0 ? [coverHeading(title), ...blocks] : [];
  const chart = (plotHeight: number): Block[] =>
    hasEnough(summary, 'hbi')
      ? titled(t('hbi.name'), chartBlocks(hbiChart, report, plotHeight))
      : [];

  const top = titleBlocks(report);
  if (symptomSections(sections).length > 0) {
    const lastDays = titled(t('insights.lastDays.title'), lastDaysTable(report));
    top.push(warningSigns(report), ...lastDays, dayTableKey(report));
  }
  const figures = titled(t('reports.page.wholeRange'), rangeFigures(report));
  const lowestChart = chart(PLOT.lowest);
  const always = [...top, ...lowestChart, ...figures, closingLine(report, true)];
  let room = roomUnder(t('reports.page.kind'), pageHeight) - heightOfAll(always);

  const namedPins = titled(t('reports.section.pinnedNotes'), flagLines(report));
  const pins = lowestChart.length > 0 ? flagLines(report) : namedPins;
  const pinsFit = heightOfAll(pins) <= room;
  if (pinsFit) room -= heightOfAll(pins);

  const least = COMMENT_EXTRA + COMMENT_HEIGHTS.least;
  const startsHere = pinsFit && room >= least;
  const forComment = Math.max(least, room - (PLOT.usual - PLOT.lowest));
  const rest = commentBlocks(report, startsHere ? forComment : COMMENT_HEIGHTS.later);
  const opening = startsHere ? rest.splice(0, 1) : [];
  room -= heightOfAll(opening);

  const overflow = [...(pinsFit ? [] : namedPins), ...rest];
  return {
    page: [
      ...top,
      ...chart(Math.min(PLOT.lowest + Math.max(0, room), PLOT.highest)),
      ...(pinsFit ? pins : []),
      ...figures,
      ...opening,
      closingLine(report, overflow.length > 0),
    ],
    overflow,
  };
}
