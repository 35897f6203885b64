import type { Complication } from '@/constants/scales';
import type { DiaryRecords } from '@/types/records';
import { painLevelOf } from './hbi';

const TENDER_MASS = 3;

const hasComplication =
  (code: Complication) =>
  ({ dailyAssessments }: DiaryRecords): boolean =>
    dailyAssessments.some(({ complications }) => complications.includes(code));

const SIGNS = {
  blood: ({ bowelMovements }) => bowelMovements.some(({ blood }) => blood),
  severePain: ({ painReadings }) =>
    painReadings.some(({ score }) => painLevelOf(score) === 'severe'),
  tenderMass: ({ dailyAssessments }) =>
    dailyAssessments.some(({ abdominalMass }) => abdominalMass === TENDER_MASS),
  uveitis: hasComplication('uveitis'),
  newFistula: hasComplication('new_fistula'),
  abscess: hasComplication('abscess'),
} satisfies Record<string, (records: DiaryRecords) => boolean>;

export type WarningSign = keyof typeof SIGNS;

/** What must be named beside the score, because a low HBI can hide it. */
export function warningSignsOf(records: DiaryRecords): WarningSign[] {
  return (Object.keys(SIGNS) as WarningSign[]).filter((sign) => SIGNS[sign](records));
}
