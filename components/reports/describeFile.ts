import type { GeneratedFile } from '@/types/records';
import { formatDay, formatTime } from '@/utils/dateFormats';
import { dayOf } from '@/utils/days';
import { formatRange } from '@/utils/ranges';
import type { Wording } from '@/utils/wording';

export function describeFile(
  file: GeneratedFile,
  { t, locale }: Wording,
): Record<'kind' | 'range' | 'created', string> {
  return {
    kind: t(`reports.kind.${file.kind}`),
    range: formatRange({ start: file.rangeStart, end: file.rangeEnd }, locale),
    created: t('reports.history.created', {
      day: formatDay(dayOf(file.createdAt), 'medium', locale),
      time: formatTime(file.createdAt, locale),
    }),
  };
}
