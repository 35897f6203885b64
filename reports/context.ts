import type { Day } from '@/types/records';
import type { RangeSummary, Topic } from '@/types/summary';
import type { ScoredRecords } from '@/utils/summary';
import { warningSignsOf, type WarningSign } from '@/utils/warningSigns';
import type { Wording } from '@/wording/phrases';
import type { ReportRequest } from './request';

/** All that the parts of a report are made from. */
export interface Report extends ReportRequest, Wording {
  /** The days that have an entry. */
  days: ScoredRecords[];
  summary: RangeSummary;
  today: Day;
}

const SIGN_SECTIONS: Record<WarningSign, Topic> = {
  blood: 'bowel',
  severePain: 'pain',
  tenderMass: 'hbi',
  uveitis: 'complications',
  newFistula: 'complications',
  abscess: 'complications',
};

/** A day's warning signs, without those that would give away a section that is not ticked. */
export function signsShown({ records }: ScoredRecords, { sections }: Report): WarningSign[] {
  return warningSignsOf(records).filter((sign) => sections.includes(SIGN_SECTIONS[sign]));
}
