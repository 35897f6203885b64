import type { Topic, WarningSign } from '@/constants/scales';
import type { DiaryDay } from '@/types/records';
import { pointsSoFar } from '@/utils/hbi';
import type { Telling } from '@/wording/describeSummary';
import type { ReportRequest } from './request';

/** All that the parts of a report are made from. */
export interface Report extends Telling, Pick<ReportRequest, 'sections' | 'comment'> {
  /** The label, or the app's name without one. */
  title: string;
  /** The days that have an entry in a chosen section. */
  days: DiaryDay[];
  timeZone: string;
}

export const SYMPTOM_SECTIONS: Topic[] = ['hbi', 'bowel', 'pain', 'wellBeing', 'complications'];

/** A sign is shown if any of its sections is chosen. The mass has no section of its own. */
const SIGN_SECTIONS: Record<WarningSign, Topic[]> = {
  blood: ['bowel'],
  severePain: ['pain'],
  tenderMass: SYMPTOM_SECTIONS,
  uveitis: ['complications'],
  newFistula: ['complications'],
  abscess: ['complications'],
};

export function isSignShown(sign: WarningSign, sections: readonly Topic[]): boolean {
  return SIGN_SECTIONS[sign].some((section) => sections.includes(section));
}

const HAS_ENTRY: Record<Topic, (day: DiaryDay) => boolean> = {
  hbi: ({ snapshot }) => pointsSoFar(snapshot) !== null,
  bowel: ({ snapshot }) => snapshot.movements > 0,
  pain: ({ snapshot }) => snapshot.peakPain !== null,
  wellBeing: ({ snapshot }) => snapshot.wellBeing !== null,
  complications: ({ snapshot }) => snapshot.complicationsCount !== null,
  weight: ({ records }) => records.weightEntries.length > 0,
  notes: ({ records }) => records.notes.length > 0,
};

/** A day with only a hidden note, say, must look the same as a day with nothing. */
export function daysShown(days: DiaryDay[], sections: readonly Topic[]): DiaryDay[] {
  return days.filter(
    (day) =>
      sections.some((section) => HAS_ENTRY[section](day)) ||
      day.snapshot.warningSigns.some((sign) => isSignShown(sign, sections)),
  );
}
