import type { DiaryDay } from '@/types/records';
import { DAY_FIGURES } from '@/utils/dayFigures';
import { mayBeTooLow, pointsSoFar } from '@/utils/hbi';
import { nameSign, otherFindings } from './describeFindings';
import { nameScore } from './describeScore';
import type { SummaryWording } from './describeSummary';
import { capitalise, firstFew, listOf, shortDate } from './phrases';

/** Of the warning signs, and of the other findings, so that a row stays a few lines high. */
const MOST_NAMED = 3;

/** A row of Last days recorded, on screen. `columns` is its stools, pain and well-being in words. */
export function describeLastDay(
  day: DiaryDay,
  wording: SummaryWording,
): Record<'date' | 'columns' | 'warnings' | 'details' | 'spoken', string> {
  const { t, locale, summary } = wording;
  const { today } = summary;
  const { snapshot } = day;
  const { movements, peakPain, wellBeing } = snapshot;
  const date = day.day === today ? t('insights.lastDays.today') : shortDate(day.day, today, locale);
  const notRecorded = t('hbi.notRecorded');
  const columns = t('insights.lastDays.columns', {
    stools: movements ?? notRecorded,
    pain: peakPain ?? notRecorded,
    feeling:
      wellBeing === null ? notRecorded : t(`scales.wellBeing.${wellBeing}.name`).toLowerCase(),
  });
  const counts: string[] = (['liquid', 'night', 'urgent', 'blood'] as const).flatMap((name) => {
    const stools = DAY_FIGURES[name].of(day);
    return stools ? t(`insights.lastDays.${name}`, { stools }) : [];
  });
  if (movements === 0) counts.push(t('insights.lastDays.noMovement'));
  const signs = snapshot.warningSigns.map((sign) => nameSign(sign, wording));
  const findings = otherFindings(day, wording);
  const points = pointsSoFar(snapshot);
  const score =
    points === null
      ? [`${t('hbi.short')} ${notRecorded}`]
      : [`${t('hbi.short')} ${points}`, nameScore(snapshot, today, t).toLowerCase()];
  if (points !== null && mayBeTooLow(snapshot, today)) score.push(t('hbi.tooLow'));
  const spoken = [
    date,
    listOf(score),
    signs.length > 0 && t('insights.lastDays.warnings', { signs: signs.join(', ') }),
    columns,
    listOf([...counts, ...findings]),
  ];
  return {
    date,
    columns,
    warnings: capitalise(firstFew(signs, MOST_NAMED, t)),
    details: listOf(findings.length > 0 ? [...counts, firstFew(findings, MOST_NAMED, t)] : counts),
    spoken: spoken.filter(Boolean).join('. '),
  };
}
