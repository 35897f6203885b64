import { HBI_BANDS, type WellBeingLevel } from '@/constants/scales';
import type { RangeSummary } from '@/types/summary';
import { formatDay, formatRange } from '@/wording/dateFormats';
import { formatFigure, formatWeightChange, nameBandRange } from '@/wording/describeSummary';
import { bandOf } from '@/utils/hbi';
import { formatWeight } from '@/utils/weight';
import { listOf } from '@/wording/phrases';
import { signsShown, type Report } from './context';
import { tag, type Content, type Html } from './html';
import { hbiFigure } from './sections';

function tile(name: string, value: Content, detail: string): Html {
  return tag('div.tile', tag('div.name', name), tag('div.value', value), tag('div.muted', detail));
}

function outOf(days: number, { t, summary }: Report): string {
  return t('insights.daysOutOf', { days, count: summary.daysInRange });
}

function hbiSummary(hbi: RangeSummary['hbi'], report: Report): Content {
  const { t, locale } = report;
  if (!hbi) return tag('p.muted', t('reports.page.noScore'));
  const { latest } = hbi;
  const band = bandOf(latest.value);
  const about = [
    formatDay(latest.day, 'short', locale),
    ...(latest.day === report.today ? [t('reports.page.soFar')] : []),
    ...latest.marks.map((mark) => t(`hbi.mark.${mark}`)),
  ];
  const scored = outOf(hbi.points.length, report);
  const badge = tag(`span.band.${band}`, t(`hbi.band.${band}`));
  return [
    tag(
      'div.tiles',
      tile(t('reports.page.latest'), [latest.value, ' ', badge], listOf(about)),
      tile(t('reports.page.median'), formatFigure(hbi.median), scored),
      tile(t('reports.page.scored'), hbi.points.length, scored),
    ),
    tag(
      'div.bands',
      HBI_BANDS.map(({ name }) =>
        tag(
          `div.${name}`,
          nameBandRange(name, t),
          tag('b', t('insights.dayCount', { count: hbi.daysByBand[name] })),
        ),
      ),
    ),
    hbiFigure(report),
  ];
}

function symptomTiles(report: Report): Html[] {
  const { t, weightUnit } = report;
  const { bowel, pain, wellBeing, weight } = report.summary;
  const over = ({ points }: { points: unknown[] }): string =>
    t('reports.page.basedOn', { days: outOf(points.length, report) });
  const tiles: Html[] = [];
  if (bowel) {
    const { stools, liquidStools, blood } = bowel;
    tiles.push(
      tile(t('reports.page.stools'), formatFigure(stools.average), over(stools)),
      tile(t('reports.page.liquid'), formatFigure(liquidStools.average), over(stools)),
      tile(t('reports.page.bloodDays'), blood.days, over(stools)),
    );
  }
  if (pain) {
    const peak = t('reports.page.outOfTen', { score: pain.peak });
    tiles.push(tile(t('reports.page.peakPain'), peak, over(pain.dailyPeaks)));
  }
  if (wellBeing) {
    const level = t(`scales.wellBeing.${Math.round(wellBeing.average) as WellBeingLevel}.name`);
    const value = [formatFigure(wellBeing.average), ' ', tag('small', level)];
    tiles.push(tile(t('reports.page.wellBeing'), value, over(wellBeing)));
  }
  if (weight) {
    const [first, latest] = [weight.first, weight.latest].map(({ value }) =>
      formatWeight(value, weightUnit),
    );
    const change = formatWeightChange(weight, weightUnit);
    tiles.push(
      weight.points.length > 1
        ? tile(t('reports.page.weightChange'), change, t('reports.page.fromTo', { first, latest }))
        : tile(t('reports.section.weight'), latest, over(weight)),
    );
  }
  return tiles;
}

function warningSigns(report: Report): Content {
  const { t } = report;
  const signs = report.days.flatMap((day) => signsShown(day, report));
  const phrases = [...new Set(signs)].map((sign) =>
    t('insights.line.marked', {
      mark: t(`hbi.sign.${sign}`),
      count: signs.filter((other) => other === sign).length,
    }),
  );
  if (phrases.length === 0) return null;
  return tag('p.signs', tag('b', t('reports.page.signs')), ' ', `${listOf(phrases)}.`);
}

/** The first page: all that a doctor with one minute needs. */
export function cover(report: Report): Html {
  const { t, locale, label, comment, sections } = report;
  const tiles = symptomTiles(report);
  const names = sections.map((section) => t(`reports.section.${section}`)).join(', ');
  return tag(
    'section.cover',
    tag(
      'header',
      tag('div.name', t('reports.page.kind')),
      tag('h1.typed', label || t('common.appName')),
      tag('div.range', formatRange(report.range, locale)),
      tag(
        'div.muted',
        t('reports.page.generated', { day: formatDay(report.today, 'medium', locale) }),
      ),
    ),
    comment && [tag('h2', t('reports.page.comment')), tag('p.comment.typed', comment)],
    sections.includes('hbi') && [tag('h2', t('hbi.name')), hbiSummary(report.summary.hbi, report)],
    tiles.length > 0 && [tag('h2', t('reports.page.symptoms')), tag('div.tiles', tiles)],
    warningSigns(report),
    tag('p.smallprint', t('hbi.disclaimer'), ' ', t('reports.page.included', { names })),
  );
}
