import { PAGE_WIDTH } from '@/constants/paper';
import type { Topic } from '@/constants/scales';
import type { DayRange, DiaryDay } from '@/types/records';
import { countDays, shiftDay } from '@/utils/days';
import { marksOf, missingParts, recordedPoints } from '@/utils/hbi';
import { countAtNight } from '@/utils/summary';
import { formatDay } from '@/wording/dateFormats';
import { scoreText } from '@/wording/describeCalendarDay';
import { listOf } from '@/wording/phrases';
import { cellHeight, heading, rowOf, smallPrint, tableOf, type Block } from './blocks';
import { daysShown, isSignShown, SYMPTOM_SECTIONS, type Report } from './context';
import { tag, tagWith, type Html } from './html';
import { TEXT } from './lines';

const NOT_RECORDED = '–';
const WIDTHS = { day: 96, score: 88, part: 38 };

interface Column {
  /** The column is there only if all of these are ticked. */
  needs: Topic[];
  value(day: DiaryDay): number | null;
}

const COLUMNS = {
  wellBeing: { needs: ['wellBeing'], value: ({ snapshot }) => snapshot.wellBeing },
  pain: { needs: ['hbi', 'pain'], value: ({ snapshot }) => recordedPoints(snapshot, 'pain') },
  liquid: { needs: ['bowel'], value: ({ snapshot }) => recordedPoints(snapshot, 'liquidStools') },
  mass: { needs: ['hbi'], value: ({ snapshot }) => snapshot.mass },
  stools: { needs: ['bowel'], value: ({ snapshot }) => snapshot.movements },
  night: {
    needs: ['bowel'],
    value: ({ snapshot, records }) =>
      snapshot.movements !== null ? countAtNight(records.bowelMovements) : null,
  },
  peak: { needs: ['pain'], value: ({ snapshot }) => snapshot.peakPain },
  complications: {
    needs: ['complications'],
    value: ({ snapshot }) => snapshot.complicationsCount,
  },
} satisfies Record<string, Column>;
const ALL_COLUMNS = Object.keys(COLUMNS) as (keyof typeof COLUMNS)[];

function scoreCell({ day, snapshot }: DiaryDay, { t, summary }: Report): Html {
  const { band } = snapshot;
  const figure = scoreText(snapshot);
  if (day === summary.today)
    return tag('td', tag('span.total', figure), ' ', t('reports.page.soFar'));
  return tag('td', tag(`span.total.${band}`, figure), ' ', t(`hbi.band.${band}`));
}

/** The day's warning signs and complications, and then what its score lacks. */
function remarksOn({ snapshot, records }: DiaryDay, { t, sections }: Report): [string, string] {
  const signs = snapshot.warningSigns
    .filter((sign) => isSignShown(sign, sections))
    .map((sign) => t(`reports.page.sign.${sign}`));
  const codes = sections.includes('complications') && records.dailyAssessments.at(0)?.complications;
  const terms = (codes || []).map((code) => t(`scales.complication.${code}.term`).toLowerCase());
  const lacks =
    snapshot.total === null
      ? missingParts(snapshot).map((part) => t(`reports.page.missing.${part}`))
      : marksOf(snapshot).map((mark) => t(`hbi.mark.${mark}`));
  return [
    listOf([...new Set([...signs, ...terms])]),
    sections.includes('hbi') ? listOf(lacks) : '',
  ];
}

/** Every day of the range once, with a run of empty days as one row. */
export function dayTable(report: Report): Block[] {
  const { t, locale, sections, summary } = report;
  const columns = ALL_COLUMNS.filter((name) =>
    COLUMNS[name].needs.every((section) => sections.includes(section)),
  );
  if (columns.length === 0) return [];
  const scoring = sections.includes('hbi');
  const heads: [string, number][] = [[t('reports.page.day'), WIDTHS.day]];
  if (scoring) heads.push([t('hbi.short'), WIDTHS.score]);
  for (const name of columns) heads.push([t(`reports.page.column.${name}`), WIDTHS.part]);
  const remarksWidth = heads.reduce((left, [, width]) => left - width, PAGE_WIDTH);
  heads.push([t('reports.page.remarks'), remarksWidth]);
  const table = tableOf(scoring ? 'table.days.scored.small' : 'table.days.small', heads);
  const dateOf = (day: string): string => formatDay(day, 'weekdayMedium', locale);

  const dayRow = (day: DiaryDay): Block => {
    const [findings, lacks] = remarksOn(day, report);
    const cells = [
      tag('td', dateOf(day.day)),
      scoring && scoreCell(day, report),
      columns.map((name) => tag('td', COLUMNS[name].value(day) ?? NOT_RECORDED)),
      tag('td', findings && tag('div', tag('b', findings)), lacks && tag('div.muted', lacks)),
    ];
    const remarks = findings && lacks ? `${findings}\n${lacks}` : findings || lacks;
    return rowOf(table, cells, cellHeight(remarks, remarksWidth, TEXT.small));
  };
  const emptyRow = ({ start, end }: DayRange): Block => {
    const count = countDays({ start, end });
    const text = t('reports.page.emptyDays', { count, start: dateOf(start), end: dateOf(end) });
    return rowOf(table, tagWith(`colspan="${heads.length}"`, 'td.muted', text), TEXT.small.line);
  };

  const rows: Block[] = [];
  let next = summary.range.start;
  const symptoms = SYMPTOM_SECTIONS.filter((section) => sections.includes(section));
  for (const day of daysShown(report.days, symptoms)) {
    if (next < day.day) rows.push(emptyRow({ start: next, end: shiftDay(day.day, -1) }));
    rows.push(dayRow(day));
    next = shiftDay(day.day, 1);
  }
  if (next <= summary.range.end) rows.push(emptyRow({ start: next, end: summary.range.end }));
  const guide = [t('reports.page.dash'), ...(scoring ? [t('reports.page.signsOfScore')] : [])];
  const lead = { ...smallPrint(guide.join(' ')), keepWithNext: true };
  return [heading(t('reports.page.dayByDay')), lead, ...rows];
}
