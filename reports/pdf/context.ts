import type { Section, WarningSign } from '@/constants/scales';
import type { DiaryDay } from '@/types/records';
import { hasEntryUnder, SYMPTOM_TOPICS } from '@/utils/dayFigures';
import { pointsSoFar } from '@/utils/hbi';
import type { SummaryWording } from '@/wording/describeSummary';
import type { ReportRequest } from './request';

/** All that the parts of a report are made from. */
export interface Report extends SummaryWording, Pick<ReportRequest, 'sections' | 'comment'> {
  /** The label, or the app's name without one. */
  title: string;
  timeZone: string;
}

/** A sign is shown if any of its sections is chosen. */
const SIGN_SECTIONS: Record<WarningSign, Section[]> = {
  blood: ['bowel'],
  severePain: ['pain'],
  tenderMass: SYMPTOM_TOPICS,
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

export const symptomSections = (sections: readonly Section[]): Section[] =>
  sections.filter((section) => SYMPTOM_TOPICS.includes(section));

/**
 * The days that have something in the chosen sections, without the notes that were not chosen.
 * A day with only a private note, say, must look the same as a day with nothing.
 */
export function daysShown(days: DiaryDay[], sections: readonly Section[]): DiaryDay[] {
  return days.flatMap(({ day, snapshot, records }) => {
    const notes = records.notes.filter(({ pinned }) =>
      sections.includes(pinned ? 'pinnedNotes' : 'notes'),
    );
    const shown = { day, snapshot, records: { ...records, notes } };
    const hasSomething =
      notes.length > 0 ||
      hasEntryUnder(shown, sections) ||
      (sections.includes('hbi') && pointsSoFar(snapshot) !== null) ||
      snapshot.warningSigns.some((sign) => isSignShown(sign, sections));
    return hasSomething ? shown : [];
  });
}
