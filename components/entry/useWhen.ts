import { useState } from 'react';
import { useToday } from '@/store/hooks';
import type { Day, TimedRecord } from '@/types/records';
import { atClockTime, dayOf } from '@/utils/days';

/** When an entry happened. */
export interface When {
  day: Day;
  setDay(day: Day): void;
  changed: boolean;
}

export interface TimedWhen extends When {
  /** Null means now, whenever the entry comes to be saved. */
  moment: Date | null;
  /** The short cut in force, in minutes before now. Undefined when short cuts are not on offer. */
  minutesAgo: number | null | undefined;
  setTime(clock: Date): void;
  setMinutesAgo(minutes: number): void;
  resolve(): Date;
  /** Takes the current choice as the unchanged one, after a save that keeps the form open. */
  settle(): void;
}

interface Choice {
  moment: Date | null;
  minutesAgo: number | null;
}

export function useDailyWhen(initial: Day): When {
  const [day, setDay] = useState(initial);
  return { day, setDay, changed: day !== initial };
}

export function useTimedWhen(initialDay: Day, original: TimedRecord | null): TimedWhen {
  const today = useToday();
  const [initial, setInitial] = useState((): Choice => {
    if (original) return { moment: new Date(original.occurredAt), minutesAgo: null };
    if (initialDay === today) return { moment: null, minutesAgo: 0 };
    return { moment: atClockTime(initialDay, new Date()), minutesAgo: null };
  });
  const [offersShortCuts] = useState(initialDay === today);
  const [choice, choose] = useState(initial);

  const day = choice.moment ? dayOf(choice.moment) : today;
  const resolve = (): Date => choice.moment ?? new Date();
  return {
    day,
    moment: choice.moment,
    minutesAgo: offersShortCuts ? choice.minutesAgo : undefined,
    changed: choice.moment?.getTime() !== initial.moment?.getTime(),
    resolve,
    settle: () => setInitial(choice),
    setDay: (next) => choose({ moment: atClockTime(next, resolve()), minutesAgo: null }),
    setTime: (clock) => choose({ moment: atClockTime(day, clock), minutesAgo: null }),
    setMinutesAgo: (minutes) =>
      choose({
        moment: minutes === 0 ? null : new Date(Date.now() - minutes * 60_000),
        minutesAgo: minutes,
      }),
  };
}
