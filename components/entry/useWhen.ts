import { useState } from 'react';
import { useToday } from '@/store/hooks';
import type { Day, TimedRecord } from '@/types/records';
import { atClockTime, atHour, dayOf } from '@/utils/days';

/** The day that an entry is for. */
export interface When {
  day: Day;
  setDay(day: Day): void;
  changed: boolean;
}

const MINUTES_AGO = { 'ago-0': 0, 'ago-15': 15 };
const HOURS = { night: 3, morning: 8, afternoon: 15, evening: 20 };
const MIDDAY = 12;

type Recent = keyof typeof MINUTES_AGO;
type PartOfDay = keyof typeof HOURS;
export type ShortCut = Recent | PartOfDay;

export interface TimedWhen extends When {
  /** Null means now, whenever the entry comes to be saved. */
  moment: Date | null;
  /** The time has no default, and the user has not chosen one. */
  unchosen: boolean;
  shortCuts: ShortCut[];
  shortCut: ShortCut | null;
  setShortCut(shortCut: ShortCut): void;
  setTime(clock: Date): void;
  /** Null goes back to how the form opened. */
  setMoment(moment: Date | null): void;
  resolve(): Date;
  /** Takes the current choice as the unchanged one, after a save that keeps the form open. */
  settle(): void;
}

interface Choice {
  moment: Date | null;
  by: ShortCut | 'picker' | 'default';
}

const isRecent = (by: Choice['by']): by is Recent => by in MINUTES_AGO;

export function useDailyWhen(initial: Day): When {
  const [day, setDay] = useState(initial);
  return { day, setDay, changed: day !== initial };
}

/** The time starts at now today, and at midday on an earlier day. `several` never start at now. */
export function useTimedWhen(
  initialDay: Day,
  original: TimedRecord | null,
  several = false,
): TimedWhen {
  const today = useToday();
  const defaultOn = (day: Day): Choice => ({
    moment: day === today ? null : atHour(day, MIDDAY),
    by: 'default',
  });
  const [initial, setInitial] = useState((): Choice =>
    original ? { moment: new Date(original.occurredAt), by: 'picker' } : defaultOn(initialDay),
  );
  const [choice, choose] = useState(initial);
  const { moment, by } = choice;
  const day = moment ? dayOf(moment) : today;
  const resolve = (): Date => moment ?? new Date();
  const unchosen = several && !moment && by === 'default';

  const momentOf = (shortCut: ShortCut): Date | null => {
    if (!isRecent(shortCut)) return atHour(day, HOURS[shortCut]);
    return shortCut === 'ago-0' ? null : new Date(Date.now() - MINUTES_AGO[shortCut] * 60_000);
  };
  const shortCuts = [
    ...(day === today || isRecent(by) ? (Object.keys(MINUTES_AGO) as Recent[]) : []),
    ...(Object.keys(HOURS) as PartOfDay[]).filter((part) => atHour(day, HOURS[part]) <= new Date()),
  ];
  const chosen = moment || unchosen ? by : 'ago-0';

  return {
    day,
    moment,
    unchosen,
    shortCuts,
    shortCut: shortCuts.find((shortCut) => shortCut === chosen) ?? null,
    changed: moment?.getTime() !== initial.moment?.getTime(),
    resolve,
    settle: () => setInitial(choice),
    setDay(next) {
      if (next === day) return;
      if (!moment || by === 'default') choose(defaultOn(next));
      else choose({ moment: atClockTime(next, moment), by: isRecent(by) ? 'picker' : by });
    },
    setTime: (clock) => choose({ moment: atClockTime(day, clock), by: 'picker' }),
    setMoment: (next) => choose(next ? { moment: next, by: 'picker' } : initial),
    setShortCut: (shortCut) => choose({ moment: momentOf(shortCut), by: shortCut }),
  };
}
