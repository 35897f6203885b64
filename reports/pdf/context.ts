import { KINDS } from '@/constants/kinds';
import type { Section, WarningSign } from '@/constants/scales';
import type { DiaryDay } from '@/types/records';
import { entriesOf } from '@/utils/entries';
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

export const SYMPTOM_SECTIONS: Section[] = ['hbi', 'bowel', 'pain', 'wellBeing', 'complications'];

/** A sign is shown if any of its sections is chosen. The mass has no section of its own. */
const SIGN_SECTIONS: Record<WarningSign, Section[]> = {
  blood: ['bowel'],
  severePain: ['pain'],
  tenderMass: SYMPTOM_SECTIONS,
  blockage: ['complications'],
  fever: ['complications'],
  vomiting: ['complications'],
  uveitis: ['complications'],
  newFistula: ['complications'],
  abscess: ['complications'],
};

export function isSignShown(sign: WarningSign, sections: readonly Section[]): boolean {
  return SIGN_SECTIONS[sign].some((section) => sections.includes(section));
}

function hasEntry({ records, snapshot }: DiaryDay, section: Section): boolean {
  if (section === 'hbi') return pointsSoFar(snapshot) !== null;
  return entriesOf(records).some(({ kind }) => KINDS[kind].topic === section);
}

/** A day with only a hidden note, say, must look the same as a day with nothing. */
export function daysShown(days: DiaryDay[], sections: readonly Section[]): DiaryDay[] {
  return days.filter(
    (day) =>
      sections.some((section) => hasEntry(day, section)) ||
      day.snapshot.warningSigns.some((sign) => isSignShown(sign, sections)),
  );
}
