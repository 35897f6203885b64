import { PAGE_WIDTH } from '@/constants/paper';
import { TOPICS } from '@/constants/scales';
import { countDays, dayOf } from '@/utils/days';
import { formatRange } from '@/wording/dateFormats';
import { nameSign } from '@/wording/describeFindings';
import { dateIn, describeEarlierPins } from '@/wording/describeSummary';
import { capitalise } from '@/wording/phrases';
import { figuresOf } from '@/wording/rangeFigures';
import { cellHeight, GAP, paragraph, rowOf, smallPrint, type Block } from './blocks';
import { isSignShown, type Report } from './context';
import { tag, typed } from './html';
import { heightOf, TEXT } from './lines';

export const TOPIC_WIDTH = 88;

export function titleBlocks({ t, title, summary, locale }: Report): Block[] {
  const count = countDays(summary.range);
  const recorded = t('reports.page.recorded', { days: summary.days.length, count });
  const lead = `${formatRange(summary.range, locale)}.`;
  return [
    { html: typed('h1', title), height: heightOf(title, PAGE_WIDTH, TEXT.title) },
    paragraph(recorded, { lead, selector: 'p.lead', style: TEXT.lead }),
  ];
}

export function warningSigns(report: Report): Block {
  const { t, sections, summary } = report;
  const phrases = summary.warningSigns
    .filter(({ sign }) => isSignShown(sign, sections))
    .map(({ sign, days, last }) =>
      t('reports.page.signDays', {
        // A day's row has room for only the first word of this one.
        sign: sign === 'blockage' ? t('scales.sign.blockage.term') : nameSign(sign, report),
        count: days,
        last: dateIn(report, last!),
      }),
    );
  const lead = t('reports.page.signs');
  if (phrases.length === 0) return paragraph(t('reports.page.noSigns'), { lead, boxed: true });
  const text = `${capitalise(phrases.join('; '))}.`;
  return paragraph(text, { lead, selector: 'p.signs', style: TEXT.lead, boxed: true });
}

/** A line for each flag. The notes are in full inside. */
export function flagLines(report: Report): Block[] {
  const lines = report.summary.flags.map(({ occurredAt, text }, at) => ({
    html: tag(
      'div.flag',
      tag('b', `${at + 1}.`),
      tag('span.muted', dateIn(report, dayOf(occurredAt))),
      typed('div', text.replace(/\s+/g, ' ')),
    ),
    height: TEXT.body.line + (at === 0 ? GAP : 0),
  }));
  const earlier = describeEarlierPins(report);
  return earlier ? [...lines, smallPrint(earlier)] : lines;
}

/** A row for each chosen topic that has figures. */
export function rangeFigures(report: Report): Block[] {
  const { t, sections } = report;
  const table = { selector: 'table.figures', head: null, headHeight: 0 };
  return TOPICS.flatMap((topic) => {
    if (topic === 'notes' || !sections.includes(topic)) return [];
    const phrases = figuresOf(topic, report).map(({ name, value, detail }) => [
      `${name}: `,
      value,
      detail ? ` ${detail}.` : '.',
    ]);
    const html = phrases.map(([name, value, end]) => [
      tag('span', name, tag('b', value), end),
      ' ',
    ]);
    // A figure is never split between lines, so it is measured as one word. A dot is a space wide.
    const words = phrases.map((parts) => parts.join('').replaceAll(' ', '.')).join('  ');
    const cells = [
      tag('td', t(`reports.page.row.${topic}`)),
      html.length > 0 ? tag('td', html) : tag('td.muted', t('reports.page.nothingInRange')),
    ];
    return rowOf(table, cells, cellHeight(words, PAGE_WIDTH - TOPIC_WIDTH));
  });
}
