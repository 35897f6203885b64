import { AppState } from 'react-native';

/** Calls back on each return to the app, when a setting may have changed. Returns the release. */
export function watchForeground(onReturn: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') onReturn();
  });
  return () => subscription.remove();
}
