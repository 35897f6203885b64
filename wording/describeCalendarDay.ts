import type { Day, HbiSnapshot } from '@/types/records';
import { marksOf, pointsSoFar } from '@/utils/hbi';
import { formatDay } from './dateFormats';
import { listOf, type Wording } from './phrases';

/** A total, with a * if it has a mark, or an incomplete day's points with a +. */
export function scoreText(snapshot: HbiSnapshot): string {
  if (snapshot.total !== null) return `${snapshot.total}${marksOf(snapshot).length > 0 ? '*' : ''}`;
  const points = pointsSoFar(snapshot);
  return points === null ? '–' : `${points}+`;
}

// Fixed phrases are remembered and those with values are not, so a month's days are joined here.
function scorePhrases(snapshot: HbiSnapshot, unfinished: boolean, { t }: Wording): string[] {
  const band = t(`hbi.band.${snapshot.band}`).toLowerCase();
  if (snapshot.total === null) {
    const points = pointsSoFar(snapshot);
    const soFar = points === null ? [] : [t('hbi.pointCount', { count: points })];
    return [`${t('hbi.short')} ${band}`, ...soFar];
  }
  if (!unfinished) return [`${t('hbi.short')} ${snapshot.total}`, band];
  return [`${t('hbi.soFar')} ${snapshot.total}`, t('hbi.forNow', { band })];
}

/** "3 March, HBI 10, moderate", and then the day's marks and warning signs. */
export function speakDay(
  day: Day,
  snapshot: HbiSnapshot | undefined,
  today: Day,
  wording: Wording,
): string {
  const { t, locale } = wording;
  const date = formatDay(day, 'dayMonth', locale);
  if (!snapshot) return `${date}, ${t('calendar.noEntries')}`;
  const marks = snapshot.total === null ? [] : marksOf(snapshot);
  const signs = snapshot.warningSigns.map((sign) => t(`hbi.sign.${sign}`));
  return [
    [date, ...scorePhrases(snapshot, day >= today, wording)].join(', '),
    listOf(marks.map((mark) => t(`hbi.mark.${mark}`))),
    signs.length > 0 && `${t('calendar.warning')} ${signs.join(', ')}`,
  ]
    .filter(Boolean)
    .join('. ');
}
