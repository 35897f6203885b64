import { useEffect } from 'react';
import { watchForeground } from '@/device/foreground';
import { timeZoneFingerprint } from '@/device/region';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { clockRead, zoneRead } from '@/store/session';
import { restartWhenIdle } from '@/store/startup';
import { dayOf } from '@/utils/days';

const CHECK_EVERY_MS = 10_000;

/** Keeps "today" true across midnight, a night in the background and a change of time zone. */
export function useClock(): void {
  const dispatch = useStoreDispatch();

  useEffect(() => {
    const readClock = (): void => void dispatch(clockRead(dayOf(new Date())));
    const timer = setInterval(readClock, CHECK_EVERY_MS);
    const unwatch = watchForeground(() => {
      readClock();
      dispatch(zoneRead(timeZoneFingerprint()));
    });
    return () => {
      clearInterval(timer);
      unwatch();
    };
  }, [dispatch]);

  // Hermes keeps the zone it started in. Start-up then regroups the days and reschedules reminders.
  const mustRestart = useStoreSelector(
    ({ session }) => session.zones.now !== session.zones.atStart && session.openForms === 0,
  );
  useEffect(() => {
    if (mustRestart) void restartWhenIdle();
  }, [mustRestart]);
}
