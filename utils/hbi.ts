import {
  BRISTOL_GROUPS,
  HBI_BANDS,
  PAIN_LEVELS,
  type BristolType,
  type PainLevel,
  type ScoredBand,
} from '@/constants/scales';
import type { Day, DiaryRecords, HbiSnapshot } from '@/types/records';

export const HBI_PARTS = [
  'wellBeing',
  'pain',
  'liquidStools',
  'mass',
  'complicationsCount',
] as const;
export type HbiPart = (typeof HBI_PARTS)[number];

/** The parts without which a day has no total. */
const REQUIRED_PARTS = ['wellBeing', 'mass'] as const;

/** Says that a part counts as 0 only because nothing was logged. */
export type HbiMark = 'noPain' | 'noMovements';

function stepOf(steps: readonly { from: number }[], value: number): number {
  return steps.filter((step) => value >= step.from).length - 1;
}

function painPoints(score: number): number {
  return stepOf(PAIN_LEVELS, score);
}

export function painLevelOf(score: number): PainLevel {
  return PAIN_LEVELS[painPoints(score)].name;
}

export function bandOf(total: number): ScoredBand {
  return HBI_BANDS[stepOf(HBI_BANDS, total)].name;
}

export function isLiquid(type: BristolType): boolean {
  return BRISTOL_GROUPS.loose.some((loose) => loose === type);
}

/** The points that a day has, whether or not it is complete. */
export function pointsOf(parts: Pick<HbiSnapshot, HbiPart>): number {
  return HBI_PARTS.reduce((sum, part) => sum + (parts[part] ?? 0), 0);
}

export function missingParts(parts: Pick<HbiSnapshot, HbiPart>): (typeof REQUIRED_PARTS)[number][] {
  return REQUIRED_PARTS.filter((part) => parts[part] === null);
}

/** A part's points, or null if nothing was logged for it. */
export function recordedPoints(snapshot: HbiSnapshot, part: HbiPart): number | null {
  if (part === 'pain' && !snapshot.painRecorded) return null;
  if (part === 'liquidStools' && !snapshot.movementsRecorded) return null;
  return snapshot[part];
}

export function marksOf(snapshot: HbiSnapshot): HbiMark[] {
  const marks: HbiMark[] = [];
  if (!snapshot.painRecorded) marks.push('noPain');
  if (!snapshot.movementsRecorded) marks.push('noMovements');
  return marks;
}

/** The Harvey-Bradshaw Index of one day's records. */
export function scoreDay(date: Day, records: DiaryRecords): HbiSnapshot {
  const assessment = records.dailyAssessments.at(0);
  const peakPain = records.painReadings.reduce((peak, { score }) => Math.max(peak, score), 0);
  const parts = {
    wellBeing: assessment?.wellBeing ?? null,
    pain: painPoints(peakPain),
    liquidStools: records.bowelMovements.filter(({ bristolType }) => isLiquid(bristolType)).length,
    mass: assessment?.abdominalMass ?? null,
    complicationsCount: assessment?.complications.length ?? 0,
  };
  const total = missingParts(parts).length === 0 ? pointsOf(parts) : null;
  return {
    date,
    ...parts,
    total,
    band: total === null ? 'incomplete' : bandOf(total),
    painRecorded: records.painReadings.length > 0,
    movementsRecorded: records.bowelMovements.length > 0,
  };
}
