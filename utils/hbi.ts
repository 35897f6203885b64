import {
  BRISTOL_GROUPS,
  HBI_BANDS,
  PAIN_LEVELS,
  type BristolType,
  type HbiDoubt,
  type PainLevel,
  type PainScore,
  type ScoredBand,
  type Standing,
} from '@/constants/scales';
import type { Day, DiaryDay, DiaryRecords, HbiSnapshot } from '@/types/records';
import { groupByDay, localDays, noRecords } from './records';
import { warningSignsOf } from './warningSigns';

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
  if (part === 'pain' && snapshot.peakPain === null) return null;
  if (part === 'liquidStools' && snapshot.movements === null) return null;
  return snapshot[part];
}

/** The points that a day has, or null if none of its five parts was logged. */
export function pointsSoFar(snapshot: HbiSnapshot): number | null {
  const anyLogged = HBI_PARTS.some((part) => recordedPoints(snapshot, part) !== null);
  return anyLogged ? pointsOf(snapshot) : null;
}

const DOUBT_WITHOUT = {
  wellBeing: 'noWellBeing',
  pain: 'noPain',
  liquidStools: 'noMovements',
  mass: 'noMass',
  complicationsCount: 'noComplications',
} satisfies Record<HbiPart, HbiDoubt>;

/** Each reason why a day's score may be too low. Empty if it is not in doubt. */
export function doubtsOf(snapshot: HbiSnapshot, today: Day): HbiDoubt[] {
  const unrecorded = HBI_PARTS.filter((part) => recordedPoints(snapshot, part) === null);
  const doubts: HbiDoubt[] = unrecorded.map((part) => DOUBT_WITHOUT[part]);
  if (snapshot.date >= today) doubts.unshift('dayNotOver');
  if (snapshot.pointsMoved) doubts.push('pointsMoved');
  return doubts;
}

export function mayBeTooLow(snapshot: HbiSnapshot, today: Day): boolean {
  return doubtsOf(snapshot, today).length > 0;
}

/** A score can only rise, so any band but remission holds whatever the doubt. */
export function standingOf(snapshot: HbiSnapshot, today: Day): Standing {
  const reassuring = !mayBeTooLow(snapshot, today) && snapshot.warningSigns.length === 0;
  return snapshot.band === 'remission' && !reassuring ? 'low' : snapshot.band;
}

function partsOf(records: DiaryRecords): Pick<HbiSnapshot, HbiPart | 'peakPain'> {
  const assessment = records.dailyAssessments.at(0);
  const peakPain = records.painReadings.reduce<PainScore | null>(
    (peak, { score }) => (peak === null || score > peak ? score : peak),
    null,
  );
  return {
    wellBeing: assessment?.wellBeing ?? null,
    pain: painPoints(peakPain ?? 0),
    liquidStools: records.bowelMovements.filter(({ bristolType }) => isLiquid(bristolType)).length,
    mass: assessment?.abdominalMass ?? null,
    complicationsCount: assessment?.complications?.length ?? null,
    peakPain,
  };
}

/** The Harvey-Bradshaw Index of one day. `asLogged` is that day before any change of time zone. */
export function scoreDay(date: Day, records: DiaryRecords, asLogged?: DiaryRecords): HbiSnapshot {
  const parts = partsOf(records);
  const saidNone = records.dailyAssessments.at(0)?.noMovement;
  const total = missingParts(parts).length === 0 ? pointsOf(parts) : null;
  return {
    date,
    ...parts,
    total,
    band: total === null ? 'incomplete' : bandOf(total),
    movements: records.bowelMovements.length || (saidNone ? 0 : null),
    pointsMoved: asLogged !== undefined && pointsOf(partsOf(asLogged)) > pointsOf(parts),
    warningSigns: warningSignsOf(records),
  };
}

/** Groups records into local days, in date order, and scores each. */
export function scoreDays(diary: DiaryRecords): DiaryDay[] {
  const localDayOf = localDays();
  let anyMoved = false;
  const days = groupByDay(diary, (record) => {
    const day = localDayOf(record);
    anyMoved ||= day !== record.loggedOn;
    return day;
  });
  const asLogged = anyMoved ? groupByDay(diary, ({ loggedOn }) => loggedOn) : undefined;
  return [...days].map(([day, records]) => ({
    day,
    records,
    snapshot: scoreDay(day, records, asLogged?.get(day)),
  }));
}

export function blankDay(day: Day): DiaryDay {
  const records = noRecords();
  return { day, records, snapshot: scoreDay(day, records) };
}
