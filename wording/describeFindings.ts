import type { Complication, WarningSign } from '@/constants/scales';
import type { DiaryDay } from '@/types/records';
import { complicationsOf, type LastDays } from '@/utils/dayFigures';
import type { SummaryWording } from './describeSummary';
import { nameComplication } from './rangeFigures';

const ALSO_WARNING_SIGNS: Complication[] = ['uveitis', 'new_fistula', 'abscess'];

export function nameSign(sign: WarningSign, { t, terms }: SummaryWording): string {
  return t(terms === 'clinical' ? `reports.page.sign.${sign}` : `hbi.sign.${sign}`);
}

/** A day's lump and complications in lower case, but for those that are named as warning signs. */
export function otherFindings(day: DiaryDay, wording: SummaryWording): string[] {
  const { t, terms } = wording;
  const { mass } = day.snapshot;
  const codes = (complicationsOf(day) ?? []).filter((code) => !ALSO_WARNING_SIGNS.includes(code));
  return [
    ...(mass === 1 || mass === 2 ? [t(`insights.${terms}.mass.${mass}`)] : []),
    ...codes.map((code) => nameComplication(code, wording).toLowerCase()),
  ];
}

/** The row that stands for the empty days at a range's end. */
export function describeSilence(
  { days, hasOtherEntries }: NonNullable<LastDays['silence']>,
  { t }: SummaryWording,
): string {
  return t(`insights.lastDays.${hasOtherEntries ? 'noSymptoms' : 'noEntries'}`, { count: days });
}
