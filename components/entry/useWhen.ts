import { useState } from 'react';
import { useToday } from '@/store/hooks';
import type { Day, TimedRecord } from '@/types/records';
import { atClockTime, atHour, dayOf, isNight, shiftDay } from '@/utils/days';

/** When an entry happened. */
export interface When {
  day: Day;
  setDay(day: Day): void;
  changed: boolean;
}

const MINUTES_AGO = { 'ago-0': 0, 'ago-15': 15, 'ago-60': 60 };
const HOURS = { night: 3, morning: 8, afternoon: 15, evening: 20 };
const MIDDAY = 12;
const EVENING_STARTS = 18;

export type ShortCut = keyof typeof MINUTES_AGO | keyof typeof HOURS;

export interface TimedWhen extends When {
  /** Null means now, whenever the entry comes to be saved. */
  moment: Date | null;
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
  /** `default` is a time that the user has not chosen, which gives way to a new date's own. */
  by: ShortCut | 'picker' | 'default';
}

const isRecent = (by: Choice['by']): by is keyof typeof MINUTES_AGO => by in MINUTES_AGO;

export function useDailyWhen(initial: Day): When {
  const [day, setDay] = useState(initial);
  return { day, setDay, changed: day !== initial };
}

export function useTimedWhen(initialDay: Day, original: TimedRecord | null): TimedWhen {
  const today = useToday();
  const defaultOn = (day: Day): Choice =>
    day === today ? { moment: null, by: 'ago-0' } : { moment: atHour(day, MIDDAY), by: 'default' };
  const [initial, setInitial] = useState((): Choice =>
    original ? { moment: new Date(original.occurredAt), by: 'picker' } : defaultOn(initialDay),
  );
  const [choice, choose] = useState(initial);
  const [lastSaved, setLastSaved] = useState<Date | null>(null);
  const { moment, by } = choice;
  const day = moment ? dayOf(moment) : today;
  const resolve = (): Date => moment ?? new Date();

  // Catching up goes through a night in order, so the small hours follow the evening just saved.
  const atTime = (clock: Date): Date => {
    const afterEvening =
      lastSaved && dayOf(lastSaved) === day && lastSaved.getHours() >= EVENING_STARTS;
    const nextNight = atClockTime(shiftDay(day, 1), clock);
    return afterEvening && isNight(clock) && nextNight <= new Date()
      ? nextNight
      : atClockTime(day, clock);
  };
  const momentOf = (shortCut: ShortCut): Date | null => {
    if (!isRecent(shortCut)) return atTime(atHour(day, HOURS[shortCut]));
    return shortCut === 'ago-0' ? null : new Date(Date.now() - MINUTES_AGO[shortCut] * 60_000);
  };
  const shortCuts = Object.keys(day === today || isRecent(by) ? MINUTES_AGO : HOURS) as ShortCut[];

  return {
    day,
    moment,
    shortCuts,
    shortCut: shortCuts.find((shortCut) => shortCut === by) ?? null,
    changed: moment?.getTime() !== initial.moment?.getTime(),
    resolve,
    settle() {
      setInitial(choice);
      setLastSaved(moment);
    },
    setDay(next) {
      setLastSaved(null);
      if (!moment || by === 'default') choose(defaultOn(next));
      else choose({ moment: atClockTime(next, moment), by: isRecent(by) ? 'picker' : by });
    },
    setTime: (clock) => choose({ moment: atTime(clock), by: 'picker' }),
    setMoment: (next) => choose(next ? { moment: next, by: 'picker' } : initial),
    setShortCut: (shortCut) => choose({ moment: momentOf(shortCut), by: shortCut }),
  };
}
