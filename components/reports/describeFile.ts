import { SECTIONS } from '@/constants/scales';
import type { GeneratedFile } from '@/types/records';
import { formatDay, formatRange, formatTime } from '@/wording/dateFormats';
import { dayOf } from '@/utils/days';
import { listOf, type Wording } from '@/wording/phrases';

export function describeFile(
  file: GeneratedFile,
  { t, locale, uses24HourClock }: Wording,
): Record<'kind' | 'range' | 'sections' | 'created', string> {
  const names = (file.sections ?? []).map((section) => t(`reports.history.section.${section}`));
  return {
    kind: t(`reports.kind.${file.kind}`),
    range: formatRange({ start: file.rangeStart, end: file.rangeEnd }, locale),
    sections: names.length === SECTIONS.length ? t('reports.history.allSections') : listOf(names),
    created: t('reports.history.created', {
      day: formatDay(dayOf(file.createdAt), 'medium', locale),
      time: formatTime(file.createdAt, { uses24HourClock }),
    }),
  };
}
