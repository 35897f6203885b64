import type { Measure } from '@/types/summary';
import { isComparable, verdictOn, type Verdict } from '@/utils/comparison';
import { formatRange } from '@/wording/dateFormats';
import { nameWeek, type Reading } from '@/wording/describeSummary';
import { MEASURES } from '@/wording/measures';
import { listOf } from '@/wording/phrases';
import { cellHeight, paragraph, rowOf, tableOf, type Block } from './blocks';
import type { Report } from './context';
import { tag, type Html } from './html';
import { TEXT } from './lines';

const NAME_WIDTH = 100;
const VERDICT_WIDTH = 48;

function measuresOf({ sections }: Report): Measure[] {
  const all = Object.keys(MEASURES) as Measure[];
  return all.filter((measure) => sections.includes(MEASURES[measure].topic));
}

interface Column {
  name: string;
  width: number;
  read(measure: Measure): Reading | null;
  /** What stands in a cell without a reading. */
  blank(measure: Measure): string;
}

function columnsOf(report: Report): Column[] {
  const { t, summary, locale } = report;
  const { week } = summary;
  const blank = (measure: Measure): string =>
    t(measure === 'complications' ? 'reports.page.notAnswered' : 'reports.page.notRecorded');
  const overRange = (measure: Measure): Reading | null => MEASURES[measure].over(summary, report);
  if (!week) {
    const read = (measure: Measure): Reading | null => {
      const soFar = MEASURES[measure].today(report);
      return soFar ? { ...soFar, detail: '' } : overRange(measure);
    };
    return [{ name: t('insights.period.today'), width: 490, read, blank }];
  }
  return [
    {
      name: `${nameWeek(report)}\n${formatRange(week.range, locale)}`,
      width: 162,
      read: (measure) => MEASURES[measure].over(week, report),
      blank,
    },
    {
      name: t('insights.period.whole'),
      width: 180,
      read: overRange,
      blank: (measure) =>
        summary[MEASURES[measure].topic] ? t('reports.page.todayOnly') : blank(measure),
    },
    {
      name: t('reports.page.extreme'),
      width: 148,
      read: (measure) => MEASURES[measure].extreme(report),
      blank: () => '',
    },
  ];
}

/** The small type goes under the figure, whole, if there is no room beside it. */
function cellOf({ figure, word, detail }: Reading, width: number): { html: Html; height: number } {
  const [said, aside] = [`${figure} ${word}`, detail && `(${detail})`];
  const isOneLine = cellHeight(`${said} ${aside}`, width) === TEXT.body.line;
  const below =
    isOneLine || !aside ? 0 : cellHeight(aside, width, { ...TEXT.small, line: TEXT.body.line });
  return {
    html: tag('td', tag('b', figure), ` ${word} `, tag('span.aside.small.muted', aside)),
    height: cellHeight(said, width) + below,
  };
}

/** The last 7 full days beside the whole range, a row for each chosen measure. */
export function measureTable(report: Report): Block[] {
  const { t, summary } = report;
  const columns = columnsOf(report);
  const [first, ...others] = columns.map(({ name, width }): [string, number] => [name, width]);
  const heads: [string, number][] = [[t('reports.page.measure'), NAME_WIDTH], first];
  const compares = isComparable(summary);
  if (compares) heads.push([t('reports.page.trend'), VERDICT_WIDTH]);
  const table = tableOf('table', [...heads, ...others]);
  return measuresOf(report).map((measure) => {
    const cells = columns.map(({ read, blank, width }) => {
      const reading = read(measure);
      return reading
        ? cellOf(reading, width)
        : { html: tag('td.muted', blank(measure)), height: 0 };
    });
    const verdict = verdictOn(measure, summary);
    const [recent, ...rest] = cells.map(({ html }) => html);
    const name = tag('td', t(`reports.page.row.${measure}`));
    const trend = tag(`td.${verdict ?? 'same'}`, verdict && t(`reports.page.verdict.${verdict}`));
    const height = Math.max(TEXT.body.line, ...cells.map((cell) => cell.height));
    return rowOf(table, [name, recent, compares && trend, rest], height);
  });
}

/** Whether the last week was better or worse, in a sentence. Absent if the range is no longer. */
export function verdictLine(report: Report): Block[] {
  const { t, summary } = report;
  const measures = measuresOf(report).filter((measure) => measure !== 'weight');
  if (!isComparable(summary) || measures.length === 0) return [];
  const say = (verdict: Verdict): string | null => {
    const names = measures
      .filter((measure) => verdictOn(measure, summary) === verdict)
      .map((measure) => t(`reports.page.inSentence.${measure}`));
    return names.length > 0 ? t(`reports.page.were.${verdict}`, { names: names.join(', ') }) : null;
  };
  const changes = [say('worse'), say('better')].filter(Boolean).join(' ');
  const text = changes || (say('same') ?? t('reports.page.were.unknown'));
  const lead = t('reports.page.against', { week: nameWeek(report) });
  // The HBI's large figures would drown out a slide that its band does not show.
  const isRemission = MEASURES.hbi.over(summary.week!, report)?.band === 'remission';
  if (say('worse') && (isRemission || verdictOn('hbi', summary) !== 'worse')) {
    return [paragraph(text, { lead, selector: 'p.alert', style: TEXT.alert })];
  }
  return [paragraph(text, { lead, selector: 'p.verdict', style: TEXT.verdict })];
}

/** Today, apart from the averages that it is left out of. */
export function todayLine(report: Report): Block[] {
  const { t, summary } = report;
  const parts = measuresOf(report).flatMap((measure) => {
    const soFar = MEASURES[measure].today(report);
    if (!soFar) return [];
    const name = t(`reports.page.inSentence.${measure}`);
    if (measure !== 'hbi') return `${name} ${soFar.figure}`;
    const aside = [soFar.word, soFar.caveat].filter(Boolean).join('; ').toLowerCase();
    return `${name} ${soFar.figure} (${aside})`;
  });
  if (!summary.week || parts.length === 0) return [];
  return [paragraph(`${listOf(parts)}.`, { lead: t('reports.page.todayApart') })];
}
