import { useEffect, useEffectEvent } from 'react';
import { watchForeground } from '@/device/foreground';

/** Runs on mounting and on each return to the app, when a permission may have changed. */
export function useWhenInFront(job: () => unknown): void {
  const run = useEffectEvent(job);
  useEffect(() => {
    run();
    return watchForeground(() => run());
  }, []);
}
