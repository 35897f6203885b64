import { PAGE_WIDTH } from '@/constants/paper';
import type { WarningSign } from '@/constants/scales';
import type { Day, DayRange, DiaryDay } from '@/types/records';
import { DAY_FIGURES, lastDaysRecorded, type DayFigure } from '@/utils/dayFigures';
import { countDays, shiftDay } from '@/utils/days';
import { doubtsOf, pointsSoFar, standingOf } from '@/utils/hbi';
import { formatDay } from '@/wording/dateFormats';
import { describeSilence, nameSign, otherFindings } from '@/wording/describeFindings';
import { isInRemissionRange, markedScore, nameScore } from '@/wording/describeScore';
import { listOf, namesThatFit, shortDate } from '@/wording/phrases';
import { cellHeight, rowOf, smallPrint, tableOf, type Block, type Table } from './blocks';
import { isSignShown, type Report } from './context';
import { tag, tagWith, type Content } from './html';
import { TEXT } from './lines';

const DAYS_ON_COVER = 7;
const NOT_RECORDED = '–';
const WIDTHS = { day: 98, score: 104, figure: 33 };

/** These signs are a number in a column of their own, so they are stressed there and not named. */
const COLUMN_OF_SIGN: Partial<Record<WarningSign, DayFigure>> = {
  blood: 'blood',
  severePain: 'pain',
};

/** The columns that the chosen sections allow. The last has the findings, and the width left. */
interface Layout {
  table: Table;
  figures: DayFigure[];
  lastWidth: number;
  span: string;
}

function layoutOf({ t, sections }: Report): Layout {
  const all = Object.keys(DAY_FIGURES) as DayFigure[];
  const figures = all.filter((name) => sections.includes(DAY_FIGURES[name].topic));
  const scored = sections.includes('hbi');
  const heads: [string, number][] = [[t('reports.page.day'), WIDTHS.day]];
  if (scored) heads.push([t('hbi.short'), WIDTHS.score]);
  for (const name of figures) heads.push([t(`reports.page.column.${name}`), WIDTHS.figure]);
  const lastWidth = heads.reduce((left, [, width]) => left - width, PAGE_WIDTH);
  const last = sections.includes('complications') ? 'findings' : 'remarks';
  heads.push([t(`reports.page.column.${last}`), lastWidth]);
  const table = tableOf(scored ? 'table.days.scored.small' : 'table.days.small', heads);
  return { table, figures, lastWidth, span: `colspan="${heads.length}"` };
}

function numberCells(day: DiaryDay, { figures }: Layout, report: Report): Content {
  const { t, sections, summary } = report;
  const { snapshot } = day;
  const standing = standingOf(snapshot, summary.today);
  const score = pointsSoFar(snapshot) !== null && [
    tag(
      `span.total.${standing === 'low' ? 'incomplete' : standing}`,
      markedScore(snapshot, summary.today),
    ),
    ` ${nameScore(snapshot, summary.today, t)}`,
  ];
  const stressed = snapshot.warningSigns.map((sign) => COLUMN_OF_SIGN[sign]);
  return [
    sections.includes('hbi') && tag('td', score || tag('span.total', NOT_RECORDED)),
    figures.map((name) =>
      tag(stressed.includes(name) ? 'td.warning' : 'td', DAY_FIGURES[name].of(day) ?? NOT_RECORDED),
    ),
  ];
}

/** A day's signs, mass and complications, warning signs first. `oneLine` counts what will not fit. */
function findingsOf(
  day: DiaryDay,
  report: Report,
  oneLine?: Layout,
): [text: string, html: Content] {
  const { t, sections } = report;
  const { warningSigns, mass, complicationsCount } = day.snapshot;
  const signs = warningSigns
    .filter((sign) => !COLUMN_OF_SIGN[sign] && isSignShown(sign, sections))
    .map((sign) => nameSign(sign, report));
  const asked = sections.includes('complications');
  const names = [...signs, ...(asked ? otherFindings(day, report) : [])];
  if (names.length === 0) {
    const denied = [
      mass === 0 && t('reports.page.noMass'),
      complicationsCount === 0 && t('reports.page.noComplications'),
    ];
    const text = asked ? denied.filter(Boolean).join(', ') || NOT_RECORDED : '';
    return [text, tag('span.muted', text)];
  }
  // The mark still stands out in grey.
  const mark = signs.length > 0 ? '! ' : '';
  const fits = (shown: string): boolean =>
    !oneLine || cellHeight(mark + shown, oneLine.lastWidth, TEXT.small) <= TEXT.small.line;
  const text = mark + namesThatFit(names, fits, t);
  return [text, tag(signs.length > 0 ? 'span.warning' : 'b', text)];
}

/** What a score's * stands for. Empty if it has none. */
function doubtsAbout({ snapshot }: DiaryDay, { t, summary: { today } }: Report): string {
  const reasons = doubtsOf(snapshot, today).map((doubt) =>
    t(doubt === 'noMass' ? 'reports.page.massNotAnswered' : `hbi.doubt.${doubt}`),
  );
  if (reasons.length === 0) return '';
  const range = isInRemissionRange(snapshot, today) ? ` (${t('hbi.remissionRange')})` : '';
  return `* ${listOf(reasons)}${range}`;
}

const wideRow = (text: Content, { table, span }: Layout): Block =>
  rowOf(table, tagWith(span, 'td', text), TEXT.small.line);

/** What the tables' marks and columns mean, for the chosen sections. */
export function dayTableKey({ t, sections }: Report): Block {
  const parts = (['hbi', 'bowel', 'wellBeing'] as const).filter((one) => sections.includes(one));
  return smallPrint(
    [...parts, 'dash' as const].map((part) => t(`reports.page.key.${part}`)).join(' '),
  );
}

/** The cover's rows, which are one line each. */
export function lastDaysTable(report: Report): Block[] {
  const { summary, locale } = report;
  const layout = layoutOf(report);
  const { silence, rows } = lastDaysRecorded(summary, DAYS_ON_COVER);
  return [
    ...(silence ? [wideRow(tag('b', describeSilence(silence, report)), layout)] : []),
    ...rows.map((day) => {
      const cells = [
        tag('td', shortDate(day.day, summary.today, locale)),
        numberCells(day, layout, report),
        tag('td', findingsOf(day, report, layout)[1]),
      ];
      const height = TEXT.small.line + Number(day.afterJump);
      return rowOf(layout.table, cells, height, day.afterJump ? 'tr.jump' : 'tr');
    }),
  ];
}

/** Every day of the range once, with a run of empty days as one row. */
export function dayTable(report: Report): Block[] {
  const { t, locale, sections, summary } = report;
  const layout = layoutOf(report);
  const dateOf = (day: Day): string => formatDay(day, 'weekdayMedium', locale);

  const dayRow = (day: DiaryDay): Block => {
    const [findings, html] = findingsOf(day, report);
    const isScored = sections.includes('hbi') && pointsSoFar(day.snapshot) !== null;
    const doubts = isScored ? doubtsAbout(day, report) : '';
    const cells = [
      tag('td', dateOf(day.day)),
      numberCells(day, layout, report),
      tag('td', html, doubts && tag('div.muted', doubts)),
    ];
    const text = [findings, doubts].filter(Boolean).join('\n');
    return rowOf(layout.table, cells, cellHeight(text, layout.lastWidth, TEXT.small));
  };
  const emptyRow = ({ start, end }: DayRange): Block => {
    const count = countDays({ start, end });
    const dates = { start: dateOf(start), end: dateOf(end) };
    return wideRow(tag('span.muted', t('reports.page.emptyDays', { count, ...dates })), layout);
  };

  const rows: Block[] = [];
  let next = summary.range.start;
  for (const day of summary.symptomDays) {
    if (next < day.day) rows.push(emptyRow({ start: next, end: shiftDay(day.day, -1) }));
    rows.push(dayRow(day));
    next = shiftDay(day.day, 1);
  }
  if (next <= summary.range.end) rows.push(emptyRow({ start: next, end: summary.range.end }));
  return rows;
}
