import type { Section } from '@/constants/scales';
import type { DayRange } from '@/types/records';
import { countDays } from '@/utils/days';
import { Refusal } from '@/utils/refusal';
import { noteLength } from '@/utils/validation';

const MAX_REPORT_DAYS = 366;

/** In characters, counted as a note's are. */
export const TEXT_LIMITS = { label: 60, comment: 2000 } as const;
export type TypedField = keyof typeof TEXT_LIMITS;

/** What the user asks of a PDF report. The label and the comment may be empty. */
export interface ReportRequest extends Record<TypedField, string> {
  range: DayRange;
  sections: readonly Section[];
}

export function checkRequest(request: ReportRequest): void {
  const days = countDays(request.range);
  if (days > MAX_REPORT_DAYS) {
    throw new Refusal('reports.tooLong', { days, limit: MAX_REPORT_DAYS });
  }
  if (request.sections.length === 0) throw new Refusal('reports.noSection');
  for (const field of ['label', 'comment'] as const) {
    const [length, limit] = [noteLength(request[field]), TEXT_LIMITS[field]];
    if (length > limit) throw new Refusal(`reports.overLimit.${field}`, { length, limit });
  }
}
