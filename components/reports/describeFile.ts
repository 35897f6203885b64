import type { GeneratedFile } from '@/types/records';
import { formatDay, formatRange, formatTime } from '@/wording/dateFormats';
import { dayOf } from '@/utils/days';
import type { Wording } from '@/wording/phrases';

export function describeFile(
  file: GeneratedFile,
  { t, locale, uses24HourClock }: Wording,
): Record<'kind' | 'range' | 'created', string> {
  return {
    kind: t(`reports.kind.${file.kind}`),
    range: formatRange({ start: file.rangeStart, end: file.rangeEnd }, locale),
    created: t('reports.history.created', {
      day: formatDay(dayOf(file.createdAt), 'medium', locale),
      time: formatTime(file.createdAt, { uses24HourClock }),
    }),
  };
}
