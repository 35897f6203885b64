import { useId, useRef, useState } from 'react';

const DOUBLE_TAP_MS = 600;
/** In points: more than a finger strays between two halves, and well short of the next target. */
const SAME_PLACE = 24;

/** What a phone's touch and a browser's click have in common. */
export interface TapEvent {
  timeStamp: number;
  nativeEvent: {
    pageX?: number;
    pageY?: number;
    timestamp?: number;
    type?: string;
    detail?: number;
  };
}

interface SeenTap {
  control: string;
  at: number;
  /** A keyboard or a screen reader presses without one. */
  place: { x: number; y: number } | null;
}

let lastCounted: (SeenTap & { countsEveryTap: boolean }) | null = null;

function readTap(control: string, event?: TapEvent): SeenTap {
  if (!event) return { control, at: performance.now(), place: null };
  const { pageX: x, pageY: y, timestamp, type, detail } = event.nativeEvent;
  const clickedByKey = type === 'click' && detail === 0;
  return {
    control,
    // The system's stamp on the touch, which neither a slow render nor the wall clock can move.
    at: timestamp ?? event.timeStamp,
    place: x === undefined || y === undefined || clickedByKey ? null : { x, y },
  };
}

function isSecondHalf(first: SeenTap, tap: SeenTap, countsEveryTap: boolean): boolean {
  const gap = tap.at - first.at;
  if (gap < 0 || gap >= DOUBLE_TAP_MS) return false;
  if (tap.control === first.control) return !countsEveryTap;
  if (!first.place || !tap.place) return false;
  return Math.hypot(tap.place.x - first.place.x, tap.place.y - first.place.y) <= SAME_PLACE;
}

/**
 * The rule under every control: two taps in one place within 0.6 s are one, whatever has come
 * under the finger between them. With `countsEveryTap`, its own quick taps all count.
 */
export function useTapCounts(countsEveryTap = false): (event?: TapEvent) => boolean {
  const control = useId();
  return (event) => {
    const tap = readTap(control, event);
    if (lastCounted && isSecondHalf(lastCounted, tap, countsEveryTap)) return false;
    lastCounted = { ...tap, countsEveryTap };
    return true;
  };
}

/** For the ground between controls, where a second half would put the keyboard away. */
export function isStrayTouch(event: TapEvent): boolean {
  return (
    !!lastCounted &&
    !lastCounted.countsEveryTap &&
    isSecondHalf(lastCounted, readTap('', event), false)
  );
}

interface TouchGuard {
  /** Show it each touch as it lands. It never claims one. */
  watch(event: TapEvent): false;
  /** Whether what the control now reports comes from the second half of a double tap. */
  isStray(): boolean;
  /** Runs `action` unless the touch is stray. */
  ifMeant(action: () => void): void;
  /** Changes after a stray touch. As a `key`, it takes back what the control did by itself. */
  resets: number;
}

/** The same rule for a control of the system's own, which answers a touch before it tells us. */
export function useTouchGuard(): TouchGuard {
  const counts = useTapCounts(true);
  const strayUntil = useRef(0);
  const [resets, setResets] = useState(0);
  const isStray = (): boolean => performance.now() < strayUntil.current;
  return {
    resets,
    isStray,
    watch(event) {
      strayUntil.current = counts(event) ? 0 : performance.now() + DOUBLE_TAP_MS;
      return false;
    },
    ifMeant: (action) => (isStray() ? setResets((count) => count + 1) : action()),
  };
}
