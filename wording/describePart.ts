import type { TFunction } from 'i18next';
import type { DiaryRecords, HbiSnapshot } from '@/types/records';
import type { HbiPart } from '@/utils/hbi';
import { listOf } from './phrases';

/** What was logged that gave a part of the HBI its points. Empty if nothing was. */
export function describePart(
  part: HbiPart,
  { wellBeing, mass, liquidStools }: HbiSnapshot,
  { painReadings, bowelMovements, dailyAssessments }: DiaryRecords,
  t: TFunction,
): string {
  switch (part) {
    case 'wellBeing':
      return wellBeing === null ? '' : t(`scales.wellBeing.${wellBeing}.name`);
    case 'pain': {
      const scores = painReadings.map(({ score }) => score);
      return scores.length > 0 ? t('calendar.peakPain', { score: Math.max(...scores) }) : '';
    }
    case 'liquidStools': {
      const count = bowelMovements.length;
      return count > 0 ? t('calendar.liquidOf', { liquidStools, count }) : '';
    }
    case 'mass':
      return mass === null ? '' : t('entry.mass.row', { answer: t(`scales.mass.${mass}.name`) });
    case 'complicationsCount': {
      const codes = dailyAssessments.flatMap(({ complications }) => complications);
      return listOf(codes.map((code) => t(`scales.complication.${code}.name`).toLowerCase()));
    }
  }
}
