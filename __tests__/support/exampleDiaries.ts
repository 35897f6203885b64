import { COMPLICATIONS, SIGNS } from '@/constants/scales';
import type {
  BristolType,
  Complication,
  MassLevel,
  PainScore,
  Sign,
  WellBeingLevel,
} from '@/constants/scales';
import type { Day, DiaryRecords, TimedRecord } from '@/types/records';
import { shiftDay, startOf, utcOffsetAt } from '@/utils/days';
import { answerFor, assessmentOf } from '@/utils/entries';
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
  signs?: Sign[];
  noMovement?: true;
  kg?: number;
  note?: string;
  pins?: string[];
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
  sketch.pins?.forEach((text, at) =>
    diary.notes.push({ ...stamp(`pin-${at}`, 9, at), text, pinned: true }),
  );
  const { id, updatedAt } = stamp('weight', 8);
  if (kg) {
    const origin = { source: 'manual', externalId: null } as const;
    diary.weightEntries.push({ id, date, kg, ...origin, recordedAt: updatedAt, updatedAt });
  }
  const { wellBeing, mass, complications, signs, noMovement } = sketch;
  const given = { 'well-being': wellBeing, mass, complications, signs, 'no-movement': noMovement };
  const answers = Object.entries(given).flatMap(([kind, value]) =>
    value === undefined ? [] : { ...answerFor(kind, date, value), updatedAt },
  );
  if (answers.length > 0) diary.dailyAssessments.push(assessmentOf(date, answers));
}

/** A diary with one sketch for each day up to `lastDay`. Null is a day without entries. */
export function diaryOf(sketches: (DaySketch | null)[], lastDay: Day): DiaryRecords {
  const diary = noRecords();
  sketches.forEach((sketch, at) => {
    if (sketch) addDay(diary, shiftDay(lastDay, at + 1 - sketches.length), sketch);
  });
  return diary;
}

export const times = (count: number, sketch: DaySketch | null): (DaySketch | null)[] =>
  Array(count).fill(sketch);

/** Fully logged, with an HBI of 0. */
export const QUIET: DaySketch = { formed: 1, pain: 0, wellBeing: 0, mass: 0, complications: [] };

/** Fully logged, with this HBI, which is 4 or more. */
const ill = (total: number, more?: DaySketch): DaySketch => ({
  ...{ ...QUIET, formed: 0, liquid: total - 4, pain: 5, wellBeing: 2 },
  ...more,
});

export const EMERGENCY: DaySketch = { pain: 6, signs: [...SIGNS], noMovement: true };

export const EVERY_SIGN: DaySketch = {
  ...{ liquid: 22, night: 11, urgent: 12, blood: 13, pain: 10, wellBeing: 4, mass: 3 },
  ...{ complications: [...COMPLICATIONS], signs: [...SIGNS], kg: 188.8 },
};

/** Diaries that a verdict or a leading figure would misread. Each ends today. */
export const EXAMPLES = {
  loggedOnlyWhenIll: [...times(10, ill(13)), ...times(75, null), ...times(4, ill(10)), null],
  relapseAfterOldFlare: [
    ...[...times(25, ill(16, { blood: 3, night: 2, urgent: 4 })), ...times(62, QUIET)],
    ...[...times(2, ill(19, { blood: 5 })), null],
  ],
  newDiary: [
    ...[...times(22, null), ...times(4, QUIET)],
    ...[...times(3, ill(7, { blood: 2, night: 1, urgent: 1 })), null],
  ],
  moreBlood: [...times(26, ill(5, { blood: 1 })), ...times(3, ill(14, { blood: 10 })), null],
  fortnightly: [0, 1, 0, 0, 1, 3]
    .flatMap((liquid) => [...times(13, null), { ...QUIET, liquid }])
    .concat(null),
  inHospital: [...times(19, { ...QUIET, liquid: 1 }), ...times(3, ill(20)), ...times(8, null)],
  tooIllToAnswer: [...times(2, QUIET), ...times(7, { liquid: 3, blood: 3, pain: 8 }), null],
  twoFlares: [
    ...[
      ...times(40, QUIET),
      ill(12, { pins: ['Calprotectin 840', 'Prednisolone 40 mg, down 5 mg a week'] }),
    ],
    ...[...times(9, ill(18)), ...times(10, ill(8)), ...times(45, QUIET)],
    ...[
      ill(9, { pins: ['Prednisolone finished'] }),
      ...times(19, ill(12, { complications: ['arthralgia'] })),
    ],
    ...[ill(6, { pins: ['Adalimumab started'] }), ...times(55, QUIET), { formed: 1, wellBeing: 0 }],
  ],
  weighedWeekly: [66, 67.5, 69, 70.2, 66.3].flatMap((kg) => [...times(6, null), { kg }]),
  emergency: [
    ...times(5, QUIET),
    { ...EMERGENCY, wellBeing: 2, mass: 0, complications: [] },
    EMERGENCY,
  ],
} satisfies Record<string, (DaySketch | null)[]>;
