import type { DayRange } from '@/types/records';
import type { Topic } from '@/constants/scales';
import { countDays } from '@/utils/days';
import { Refusal } from '@/utils/refusal';

const MAX_REPORT_DAYS = 366;

/** What the user asks of a PDF report. The label and the comment may be empty. */
export interface ReportRequest {
  range: DayRange;
  sections: readonly Topic[];
  label: string;
  comment: string;
}

export function checkRequest({ range, sections }: ReportRequest): void {
  const days = countDays(range);
  if (days > MAX_REPORT_DAYS) {
    throw new Refusal('reports.tooLong', { days, limit: MAX_REPORT_DAYS });
  }
  if (sections.length === 0) throw new Refusal('reports.noSection');
}
