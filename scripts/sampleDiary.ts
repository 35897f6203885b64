import { addMinutes } from 'date-fns/addMinutes';
import {
  COMPLICATIONS,
  PAIN_REGIONS,
  type BristolType,
  type MassLevel,
  type PainScore,
  type WellBeingLevel,
} from '@/constants/scales';
import type { Day, DiaryRecords, TimedRecord } from '@/types/records';
import { shiftDay, startOf, utcOffsetAt } from '@/utils/days';
import { assessmentOf } from '@/utils/entries';
import { noRecords } from '@/utils/records';

const CALM_NOTES = [
  'Ate out with friends and felt fine afterwards.',
  'Injection day. A little tired by the evening.',
  'Long walk after lunch, no need to plan around toilets.',
  'Bloated after lentil soup.',
];
const FLARE_NOTES = [
  'Up three times in the night. Stayed off work.',
  'Cramps within an hour of eating, so only rice and broth today.',
  'Rang the IBD nurse, who asked for a stool sample and bloods.',
  'Exhausted. A hot water bottle helped a little.',
];

/** Seeded dice, from a linear congruential generator. */
function diceFrom(seed: number) {
  let state = Math.imul(seed, 2654435761);
  const roll = (): number => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
  const between = (low: number, high: number): number =>
    low + Math.floor(roll() * (high - low + 1));
  return {
    between,
    chance: (odds: number): boolean => roll() < odds,
    oneOf: <Item>(items: readonly Item[]): Item => items[between(0, items.length - 1)],
    /** A whole number within `spread` of `centre`, and within the limits. */
    near: (centre: number, spread: number, low: number, high: number): number =>
      Math.min(high, Math.max(low, Math.round(centre + (roll() + roll() - 1) * spread))),
    id: (): string =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => between(0, 15).toString(16)),
  };
}
type Dice = ReturnType<typeof diceFrom>;

/** Disease activity for each day, from 0 to 1: spells of remission, and flares that rise and fade. */
function activityByDay(days: number, dice: Dice): number[] {
  const activity: number[] = Array(dice.between(5, 25)).fill(0);
  while (activity.length < days) {
    const [length, peak] = [dice.between(18, 50), dice.between(55, 100) / 100];
    for (let day = 0; day < length; day++) activity.push(peak * Math.sin((Math.PI * day) / length));
    activity.push(...Array(dice.between(25, 90)).fill(0));
  }
  return activity.slice(0, days);
}

function logDay(diary: DiaryRecords, date: Day, activity: number, kg: number, dice: Dice): void {
  const { between, chance, near, oneOf } = dice;
  const midnight = startOf(date);
  // No later than 22:59, because the day on which the clocks go forward has 23 hours.
  const at = (fromHour: number, toHour: number): string =>
    addMinutes(midnight, between(fromHour * 60, toHour * 60 - 1)).toISOString();
  const stamps = (count: number, nightOdds: number): TimedRecord[] =>
    Array.from({ length: count }, () => (chance(nightOdds) ? at(0, 5) : at(6, 23)))
      .sort()
      .map((time) => ({
        id: dice.id(),
        occurredAt: time,
        loggedOn: date,
        utcOffset: utcOffsetAt(time),
        createdAt: time,
        updatedAt: time,
      }));

  for (const stamp of stamps(chance(0.03) ? 0 : near(4 + 8 * activity, 2, 1, 16), activity / 4)) {
    diary.bowelMovements.push({
      ...stamp,
      bristolType: near(4.2 + 2.6 * activity, chance(0.1) ? 4 : 1.8, 1, 7) as BristolType,
      urgent: chance(0.02 + activity / 2),
      blood: chance((activity - 0.4) / 3),
    });
  }
  for (const stamp of stamps(chance(0.08) ? 0 : near(2 + 2 * activity, 1, 1, 5), activity / 5)) {
    const score = near(0.2 + 7 * activity, 1.8, 0, 10) as PainScore;
    const sites = ['RLQ', chance(0.4) && 'umbilical', chance(0.2) && oneOf(PAIN_REGIONS)];
    const regions = PAIN_REGIONS.filter((region) => score > 0 && sites.includes(region));
    diary.painReadings.push({ ...stamp, score, regions });
  }
  for (const stamp of stamps(chance(0.15 + activity / 3) ? 1 : 0, 0)) {
    const text = oneOf(activity > 0.3 ? FLARE_NOTES : CALM_NOTES);
    diary.notes.push({ ...stamp, text, pinned: false });
  }
  if (chance(0.96)) {
    const common = ['arthralgia', 'aphthous_ulcers'];
    const wellBeing = near(0.3 + 3 * activity, 1, 0, 4) as WellBeingLevel;
    const mass = chance(0.03) ? null : (near(2.5 * activity - 0.8, 1, 0, 3) as MassLevel);
    const complications = COMPLICATIONS.filter((code) =>
      chance(activity * (common.includes(code) ? 0.45 : 0.02)),
    );
    const answeredAt = at(19, 23);
    diary.dailyAssessments.push({
      ...assessmentOf(date, []),
      wellBeing,
      wellBeingAt: answeredAt,
      abdominalMass: mass,
      abdominalMassAt: mass === null ? null : answeredAt,
      complications: mass === null ? null : complications,
      complicationsAt: mass === null ? null : answeredAt,
    });
  }
  if (chance(0.3)) {
    const recordedAt = at(6, 9);
    diary.weightEntries.push({
      id: dice.id(),
      date,
      kg: near(kg * 10, 4, 200, 3000) / 10,
      source: 'manual',
      externalId: null,
      recordedAt,
      updatedAt: recordedAt,
    });
  }
}

/** An invented diary of about ten entries a day, for tests and benchmarks. One seed, one diary. */
export function sampleDiary(options: { seed: number; days: number; lastDay: Day }): DiaryRecords {
  const { seed, days, lastDay } = options;
  const dice = diceFrom(seed);
  const diary = noRecords();
  let kg = 70;
  activityByDay(days, dice).forEach((activity, index) => {
    kg += (70 - 8 * activity - kg) / 20;
    if (dice.chance(0.05)) return;
    logDay(diary, shiftDay(lastDay, index + 1 - days), activity, kg, dice);
  });
  return diary;
}
