import type { TFunction } from 'i18next';
import type { DiaryDay } from '@/types/records';
import type { HbiPart } from '@/utils/hbi';
import { nameComplications } from './describeEntry';

/** What was logged that gave a part of the HBI its points. Empty if nothing was. */
export function describePart(part: HbiPart, { snapshot, records }: DiaryDay, t: TFunction): string {
  const { wellBeing, peakPain, liquidStools, movements, mass } = snapshot;
  switch (part) {
    case 'wellBeing':
      return wellBeing === null ? '' : t(`scales.wellBeing.${wellBeing}.name`);
    case 'pain':
      return peakPain === null ? '' : t('calendar.peakPain', { score: peakPain });
    case 'liquidStools':
      if (movements === 0) return t('entry.kind.no-movement');
      return movements ? t('calendar.liquidOf', { liquidStools, count: movements }) : '';
    case 'mass':
      return mass === null ? '' : t('entry.mass.row', { answer: t(`scales.mass.${mass}.name`) });
    case 'complicationsCount': {
      const codes = records.dailyAssessments.at(0)?.complications;
      return codes ? nameComplications(codes, t) : '';
    }
  }
}
