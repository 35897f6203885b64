import { PAGE_WIDTH } from '@/constants/paper';
import { hiddenByGaps, worseToday } from '@/utils/comparison';
import type { NamedReading } from '@/wording/describeInsight';
import { nameWeek, type Reading } from '@/wording/describeSummary';
import { readHbiDay } from '@/wording/hbiReadings';
import { MEASURES } from '@/wording/measures';
import { capitalise } from '@/wording/phrases';
import { BOX_EXTRA, GAP, type Block } from './blocks';
import type { Report } from './context';
import { tag } from './html';
import { heightOf, TEXT } from './lines';

export const FIGURE_HEIGHT = 30;

const blank = (detail: string): Reading => ({ figure: '–', word: '', detail });

/** A score from before the last week would pass for the present one, so it goes in small type. */
function lastFullDay(report: Report): Reading {
  const { t, summary } = report;
  const last = summary.hbi?.points.fullDays.at(-1);
  if (!last) return blank(t('reports.page.nothing'));
  const reading = readHbiDay(last, report);
  if (summary.week?.hbi) return reading;
  return { ...blank(t('reports.page.nothingSince', { ...reading })), caveat: reading.caveat };
}

function readings(report: Report): NamedReading[] {
  const { t, summary } = report;
  const { over, extreme, today } = MEASURES.hbi;
  const named = (period: string, reading: Reading | null): NamedReading => ({
    name: t('reports.page.hbiOver', { period }),
    ...(reading ?? blank(t('reports.page.nothing'))),
  });
  if (!summary.week || summary.hbi?.points.fullDays.length === 0) {
    const soFar = today(report);
    const detail = t('reports.page.noFullDay');
    return [named(t('insights.period.today'), soFar && { ...soFar, detail })];
  }
  const last = named(t('insights.period.lastDay'), lastFullDay(report));
  const rising = worseToday(summary);
  const ahead = rising ?? hiddenByGaps(summary);
  const name = t(rising ? 'insights.period.today' : 'insights.period.lastWholeDay');
  const detail = t('reports.page.afterLastDay', { ...last });
  return [
    ahead ? named(name, { ...readHbiDay(ahead, report), detail }) : last,
    ...(summary.week.fullDayCount > 1 ? [named(nameWeek(report), over(summary.week, report))] : []),
    named(t('insights.period.worst'), extreme(report)),
  ];
}

/** The largest type in the report: how the patient is now, and how bad it got. */
export function hbiTiles(report: Report): Block {
  const tiles = readings(report).map(({ caveat, ...reading }) => ({
    ...reading,
    detail: capitalise(reading.detail) + (caveat ? `\n* ${caveat}` : ''),
  }));
  const width = (PAGE_WIDTH - GAP * (tiles.length - 1)) / tiles.length - BOX_EXTRA.width;
  const details = tiles.map(({ detail }) => heightOf(detail, width, TEXT.small));
  const html = tiles.map(({ name, figure, word, band, detail }) =>
    tag(
      'div.box',
      tag('div.name.small.muted', name),
      tag('div.value', figure, ' ', word && tag(band ? `span.band.${band}` : 'span.band', word)),
      tag('div.small.muted.lines', detail),
    ),
  );
  return {
    html: tag('div.tiles', html),
    height: GAP + BOX_EXTRA.height + TEXT.small.line + FIGURE_HEIGHT + Math.max(...details),
  };
}
