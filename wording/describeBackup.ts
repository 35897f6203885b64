import type { Loss, RestoreCounts } from '@/types/backup';
import { formatDay, formatRange } from './dateFormats';
import type { Wording } from './phrases';

const EFFECTS = ['added', 'changed', 'removed'] as const;

/** Sentences on what a restore will do, or did. */
export function describeRestore(
  counts: RestoreCounts,
  tense: 'will' | 'did',
  { t, locale }: Pick<Wording, 't' | 'locale'>,
): string[] {
  const { newerHere, deletedHere, futureDays } = counts;
  const lines: string[] = EFFECTS.flatMap((effect) => {
    const [first, second] = (['entries', 'reminders'] as const)
      .filter((things) => counts[things][effect] > 0)
      .map((things) => t(`backup.count.${things}`, { count: counts[things][effect] }));
    const what = second ? t('backup.and', { first, second }) : first;
    return what ? t(`backup.${tense}.${effect}`, { what }) : [];
  });
  if (lines.length === 0) {
    lines.push(t(newerHere + deletedHere > 0 ? `backup.${tense}.nothing` : 'backup.nothingNew'));
  }
  if (newerHere > 0) lines.push(t('backup.newerHere', { count: newerHere }));
  // A preview offers these back in a switch of their own.
  if (deletedHere > 0 && tense === 'did')
    lines.push(t('backup.deletedHere', { count: deletedHere }));
  if (futureDays.length > 0) {
    const day = formatDay(futureDays[0], 'medium', locale);
    lines.push(t('backup.future', { count: futureDays.length, day }));
  }
  return lines;
}

/** Sentences on what the backup of a damaged diary holds and lacks. */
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
    t(missing.length > 0 ? 'startup.rescue.fillGaps' : 'startup.rescue.whole'),
  ];
}
