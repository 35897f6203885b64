import { selectionAsync } from 'expo-haptics';

/** A light tick on choosing. Not every phone has the motor, and a choice must not fail for it. */
export function tick(): void {
  selectionAsync().catch(() => {});
}
