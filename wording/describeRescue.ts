import type { Loss } from '@/types/backup';
import { formatRange } from './dateFormats';
import type { Wording } from './phrases';

/** Sentences on what the backup of a damaged diary holds and lacks. It never claims to be whole. */
export function describeRescue(entries: number, losses: Loss[], { t, locale }: Wording): string[] {
  const nameOf = ({ list }: Loss): string => t(`backup.part.${list}`);
  const missing: string[] = losses.flatMap((loss) => {
    if (!loss.extent) return [];
    const range = formatRange(loss.extent.range, locale);
    return t('startup.rescue.lost', { part: nameOf(loss), number: loss.extent.count, range });
  });
  const unmeasured = losses.filter(({ extent }) => !extent).map(nameOf);
  if (unmeasured.length > 0) {
    missing.push(t('startup.rescue.lostSome', { parts: unmeasured.join(', ') }));
  }
  return [
    t('startup.rescue.saved', { what: t('backup.count.entries', { count: entries }) }),
    ...missing,
    t('startup.rescue.mayLack'),
  ];
}
