import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs on mounting and on each return to the app, when a permission may have changed. */
export function useWhenInFront(job: () => unknown): void {
  const run = useEffectEvent(job);
  useEffect(() => {
    run();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') run();
    });
    return () => subscription.remove();
  }, []);
}
