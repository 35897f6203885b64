import type { Day, HbiSnapshot } from '@/types/records';
import { mayBeTooLow } from '@/utils/hbi';
import { formatDay } from './dateFormats';
import { speakScore } from './describeScore';
import { capitalise, nameSigns, type Wording } from './phrases';

/** "3 March, HBI 10, moderate", and then what its * and ! say. */
export function speakDay(
  day: Day,
  snapshot: HbiSnapshot | undefined,
  today: Day,
  wording: Wording,
): string {
  const { t, locale } = wording;
  const date = formatDay(day, 'dayMonth', locale);
  if (!snapshot) return `${date}, ${t('calendar.noEntries')}`;
  const signs = nameSigns(snapshot.warningSigns, t).toLowerCase();
  return [
    `${date}, ${speakScore(snapshot, today, t)}`,
    snapshot.total !== null && mayBeTooLow(snapshot, today) && capitalise(t('hbi.tooLow')),
    signs && `${t('calendar.warning')} ${signs}`,
  ]
    .filter(Boolean)
    .join('. ');
}
