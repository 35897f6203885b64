import type { Day, HbiSnapshot, DiaryDay } from '@/types/records';
import type { Topic } from '@/constants/scales';
import { formatDay } from '@/wording/dateFormats';
import { shiftDay } from '@/utils/days';
import { pointsOf, recordedPoints } from '@/utils/hbi';
import { listOf, scoreCaveat } from '@/wording/phrases';
import { signsShown, type Report } from './context';
import { tag, type Content, type Html } from './html';

/** Each block has its own header and is never split, since iOS repeats no header on a new page. */
const DAYS_PER_BLOCK = 15;
const NOT_RECORDED = '–';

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
  complications: {
    needs: ['complications'],
    value: ({ snapshot }) => snapshot.complicationsCount,
  },
  stools: { needs: ['bowel'], value: ({ snapshot }) => snapshot.movements || null },
  peak: {
    needs: ['pain'],
    value: ({ snapshot }) => snapshot.peakPain,
  },
} satisfies Record<string, Column>;
const ALL_COLUMNS = Object.keys(COLUMNS) as (keyof typeof COLUMNS)[];

function score(snapshot: HbiSnapshot, { t }: Report): Content {
  const { band, total } = snapshot;
  const figure = total ?? `(${pointsOf(snapshot)})`;
  return [tag(`span.total.${band}`, figure), ' ', t(`hbi.band.${band}`)];
}

function remarks(scored: DiaryDay, report: Report): Content {
  const { t } = report;
  const signs = listOf(signsShown(scored, report).map((sign) => t(`hbi.sign.${sign}`)));
  const scoring = report.sections.includes('hbi');
  const caveat = scoring && scoreCaveat(scored.snapshot, t);
  return [
    signs && tag('div', tag('b', signs)),
    caveat && tag('div.muted', caveat),
    scoring && scored.day === report.today && tag('div.muted', t('hbi.soFar')),
  ];
}

/** Every day of the range, once. Absent if no ticked section has a column. */
export function dayTable(report: Report): Content {
  const { t, locale, sections, range } = report;
  const columns = ALL_COLUMNS.filter((name) =>
    COLUMNS[name].needs.every((section) => sections.includes(section)),
  );
  if (columns.length === 0) return null;
  const scoring = sections.includes('hbi');
  // A day with only a hidden note, say, must look the same as a day with nothing.
  const isShown = (scored: DiaryDay): boolean =>
    (scoring ? ALL_COLUMNS : columns).some((name) => COLUMNS[name].value(scored) !== null);
  const byDay = new Map(report.days.filter(isShown).map((scored) => [scored.day, scored]));

  const header = tag(
    'tr',
    tag('th.day', t('reports.page.day')),
    scoring && tag('th.score', t('hbi.short')),
    columns.map((name) => tag('th.part', t(`reports.page.column.${name}`))),
    tag('th', t('reports.page.remarks')),
  );
  const row = (day: Day): Html => {
    const scored = byDay.get(day);
    return tag(
      'tr',
      tag('td.day', formatDay(day, 'weekdayMedium', locale)),
      scoring && tag('td.score', scored && score(scored.snapshot, report)),
      columns.map((name) =>
        tag('td.part', scored && (COLUMNS[name].value(scored) ?? NOT_RECORDED)),
      ),
      scored ? tag('td', remarks(scored, report)) : tag('td.muted', t('reports.page.noEntry')),
    );
  };

  const rows = Array.from({ length: report.summary.daysInRange }, (_, at) =>
    row(shiftDay(range.start, at)),
  );
  const [first, ...rest] = Array.from(
    { length: Math.ceil(rows.length / DAYS_PER_BLOCK) },
    (_, at) =>
      tag(
        'table.days.whole',
        tag('thead', header),
        tag('tbody', rows.slice(at * DAYS_PER_BLOCK, (at + 1) * DAYS_PER_BLOCK)),
      ),
  );
  const guide = [t('reports.page.dash'), scoring && [' ', t('reports.page.brackets')]];
  const opening = [tag('h2', t('reports.page.dayByDay')), tag('p.lead', guide), first];
  return tag('section', tag('div.whole', opening), rest);
}
