import type {
  BristolType,
  Complication,
  MassLevel,
  PainScore,
  WellBeingLevel,
} from '@/constants/scales';
import type { Day, DiaryRecords, TimedRecord } from '@/types/records';
import { shiftDay, startOf, utcOffsetAt } from '@/utils/days';
import { assessmentOf } from '@/utils/entries';
import { noRecords } from '@/utils/records';

/** What was logged on a day. Whatever is absent was not. */
export interface DaySketch {
  formed?: number;
  liquid?: number;
  /** How many of the movements, from the first on, were at night, bloody or urgent. */
  night?: number;
  blood?: number;
  urgent?: number;
  pain?: PainScore;
  wellBeing?: WellBeingLevel;
  mass?: MassLevel;
  complications?: Complication[];
  kg?: number;
  note?: string;
}

function addDay(diary: DiaryRecords, date: Day, sketch: DaySketch): void {
  const { formed = 0, liquid = 0, night = 0, blood = 0, urgent = 0, pain, kg, note } = sketch;
  const stamp = (name: string, hour: number, minute = 0): TimedRecord => {
    const at = new Date(startOf(date).setHours(hour, minute)).toISOString();
    return {
      id: `${date}-${name}`,
      occurredAt: at,
      loggedOn: date,
      utcOffset: utcOffsetAt(at),
      createdAt: at,
      updatedAt: at,
    };
  };
  for (let at = 0; at < liquid + formed; at += 1) {
    diary.bowelMovements.push({
      ...stamp(`stool-${at}`, at < night ? 3 : 7, at),
      bristolType: (at < liquid ? 6 + (at % 2) : 4) as BristolType,
      blood: at < blood,
      urgent: at < urgent,
    });
  }
  if (pain !== undefined) {
    diary.painReadings.push({ ...stamp('pain', 8), score: pain, regions: pain ? ['RLQ'] : [] });
  }
  if (note) diary.notes.push({ ...stamp('note', 8), text: note, pinned: false });
  const { id, updatedAt } = stamp('weight', 8);
  if (kg) {
    const origin = { source: 'manual', externalId: null } as const;
    diary.weightEntries.push({ id, date, kg, ...origin, recordedAt: updatedAt, updatedAt });
  }
  const { wellBeing = null, mass = null, complications = null } = sketch;
  if (wellBeing === null && mass === null && complications === null) return;
  diary.dailyAssessments.push({
    ...assessmentOf(date, []),
    wellBeing,
    wellBeingAt: wellBeing === null ? null : updatedAt,
    abdominalMass: mass,
    abdominalMassAt: mass === null ? null : updatedAt,
    complications,
    complicationsAt: complications && updatedAt,
  });
}

/** A diary with one sketch for each day up to `lastDay`. Null is a day without entries. */
export function diaryOf(sketches: (DaySketch | null)[], lastDay: Day): DiaryRecords {
  const diary = noRecords();
  sketches.forEach((sketch, at) => {
    if (sketch) addDay(diary, shiftDay(lastDay, at + 1 - sketches.length), sketch);
  });
  return diary;
}

const times = (count: number, sketch: (at: number) => DaySketch | null): (DaySketch | null)[] =>
  Array.from({ length: count }, (_, at) => sketch(at));

const quiet = (at: number): DaySketch => ({
  formed: 1,
  pain: at % 4 === 0 ? 2 : 0,
  wellBeing: at % 5 === 0 ? 1 : 0,
  mass: 0,
  complications: [],
});

/** An HBI of 12 at step 0, rising by 2 a step. */
const flare = (step: number): DaySketch => ({
  liquid: 6 + step * 2 - (step > 2 ? 3 : 0),
  night: 1 + (step % 3),
  urgent: 3,
  blood: step > 0 ? 2 : 0,
  pain: step > 2 ? 8 : 5,
  wellBeing: step > 2 ? 4 : 3,
  mass: 0,
  complications: step > 2 ? ['arthralgia', 'aphthous_ulcers'] : ['arthralgia'],
});

const MORNING: DaySketch = { liquid: 1, wellBeing: 2, mass: 0 };
const WEIGHTS: Record<number, number> = { 0: 71.5, 40: 64, 55: 61.2, 87: 70.9 };

/** The courses that a report's cover must tell apart. Each ends today. */
export const EXAMPLES = {
  newFlare: [...times(23, quiet), ...times(6, flare), MORNING],
  passedFlare: times(90, (at) => ({
    ...(at >= 28 && at < 58 ? flare(Math.floor(5 - Math.abs(at - 43) / 3)) : quiet(at)),
    kg: WEIGHTS[at],
  })),
  slowSlide: times(90, (at) => ({
    ...quiet(at),
    formed: at < 78 ? 1 : 2 + Math.floor((at - 78) / 4),
    night: at > 84 ? 1 : 0,
  })),
  quietWithGaps: times(730, (at) =>
    at % 100 > 70 || at % 9 === 0 ? null : { formed: 1, wellBeing: 0, mass: 0 },
  ),
  todayAlone: [MORNING],
  mostlyIncomplete: times(30, (at) => {
    if (at % 9 === 0) return quiet(at);
    return at > 20
      ? { liquid: 12, blood: 12, pain: 9, wellBeing: 4 }
      : { formed: 1, liquid: at % 3 };
  }),
} satisfies Record<string, (DaySketch | null)[]>;
