import type { Day, DiaryDay } from '@/types/records';
import type { Topic, WarningSign } from '@/constants/scales';
import type { RangeSummary } from '@/types/summary';
import type { Wording } from '@/wording/phrases';
import type { ReportRequest } from './request';

/** All that the parts of a report are made from. */
export interface Report extends ReportRequest, Wording {
  /** The days that have an entry. */
  days: DiaryDay[];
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
export function signsShown({ snapshot }: DiaryDay, { sections }: Report): WarningSign[] {
  return snapshot.warningSigns.filter((sign) => sections.includes(SIGN_SECTIONS[sign]));
}
