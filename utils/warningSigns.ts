import {
  PAIN_LEVELS,
  WARNING_SIGNS,
  type Complication,
  type Sign,
  type WarningSign,
} from '@/constants/scales';
import type { DiaryRecords } from '@/types/records';

const TENDER_MASS = 3;
const SEVERE_PAIN = PAIN_LEVELS[3].from;

const hasComplication =
  (code: Complication) =>
  ({ dailyAssessments }: DiaryRecords): boolean =>
    dailyAssessments.some(({ complications }) => complications?.includes(code));

const hasSign =
  (code: Sign) =>
  ({ dailyAssessments }: DiaryRecords): boolean =>
    dailyAssessments.some(({ signs }) => signs?.includes(code));

const TESTS = {
  blockage: hasSign('blockage'),
  fever: hasSign('fever'),
  vomiting: hasSign('vomiting'),
  blood: ({ bowelMovements }) => bowelMovements.some(({ blood }) => blood),
  severePain: ({ painReadings }) => painReadings.some(({ score }) => score >= SEVERE_PAIN),
  tenderMass: ({ dailyAssessments }) =>
    dailyAssessments.some(({ abdominalMass }) => abdominalMass === TENDER_MASS),
  uveitis: hasComplication('uveitis'),
  newFistula: hasComplication('new_fistula'),
  abscess: hasComplication('abscess'),
} satisfies Record<WarningSign, (records: DiaryRecords) => boolean>;

export function warningSignsOf(records: DiaryRecords): WarningSign[] {
  return WARNING_SIGNS.filter((sign) => TESTS[sign](records));
}
