import type { ViewProps } from 'react-native';

/** Hides a view from screen readers, and from a browser's keyboard. */
export function outOfReach(hidden: boolean): ViewProps & { inert: boolean } {
  return { 'aria-hidden': hidden, inert: hidden };
}
