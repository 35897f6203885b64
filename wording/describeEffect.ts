import type { TFunction } from 'i18next';
import type { Change } from '@/types/entry';
import type { Day, DiaryRecords } from '@/types/records';
import { previewChanges } from '@/utils/entries';
import { pointsOf, scoreDay } from '@/utils/hbi';

/** One line on what saving changes would do to a day's HBI. */
export function describeEffect(
  day: Day,
  records: DiaryRecords,
  changes: Change[],
  t: TFunction,
): string {
  const before = scoreDay(day, records);
  const after = scoreDay(day, previewChanges(day, records, changes));
  const { total } = after;
  if (total !== null) {
    if (before.total === null) return t('entry.effect.completed', { total });
    if (before.total === total) return t('entry.effect.unchanged', { total });
    return t('entry.effect.changed', { from: before.total, total });
  }
  const gain = pointsOf(after) - pointsOf(before);
  if (gain === 0) return t('entry.effect.none');
  return t(gain > 0 ? 'entry.effect.adds' : 'entry.effect.removes', { count: Math.abs(gain) });
}
