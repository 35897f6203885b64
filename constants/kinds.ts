import type { DailyAssessment, DiaryRecords } from '@/types/records';
import type { Topic } from './scales';

type Description = { topic: Topic } & (
  { list: keyof DiaryRecords } | { list: 'dailyAssessments'; answer: keyof DailyAssessment }
);

/**
 * Every kind of entry: the list that holds it, and the topic that it is reported under. An `answer`
 * is one field of a day's assessment, and has its stamp in a field of the same name with "At" added.
 */
export const KINDS = {
  bowel: { list: 'bowelMovements', topic: 'bowel' },
  pain: { list: 'painReadings', topic: 'pain' },
  'no-movement': { list: 'dailyAssessments', answer: 'noMovement', topic: 'bowel' },
  'well-being': { list: 'dailyAssessments', answer: 'wellBeing', topic: 'wellBeing' },
  mass: { list: 'dailyAssessments', answer: 'abdominalMass', topic: 'complications' },
  complications: { list: 'dailyAssessments', answer: 'complications', topic: 'complications' },
  signs: { list: 'dailyAssessments', answer: 'signs', topic: 'complications' },
  weight: { list: 'weightEntries', topic: 'weight' },
  note: { list: 'notes', topic: 'notes' },
} as const satisfies Record<string, Description>;

export type EntryKind = keyof typeof KINDS;
export type DailyKind = {
  [Kind in EntryKind]: (typeof KINDS)[Kind] extends { answer: string } ? Kind : never;
}[EntryKind];

export const ENTRY_KINDS = Object.keys(KINDS) as EntryKind[];
export const DAILY_KINDS = ENTRY_KINDS.filter((kind): kind is DailyKind => 'answer' in KINDS[kind]);
export const RECORD_LISTS = [...new Set(ENTRY_KINDS.map((kind) => KINDS[kind].list))];
