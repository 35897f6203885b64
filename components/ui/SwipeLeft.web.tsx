import { useRef, useState, type PointerEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOTION_MS } from '@/constants/tokens';
import type { SwipeLeftProps } from './SwipeLeft';

export { Fragment as FixedRow, Fragment as GestureRoot } from 'react';

/** A pointer that has moved less than this is still a tap. */
const TAP_SLOP = 10;

/** On pointer events, because Gesture Handler's rows are too slow to mount in a browser. */
export function SwipeLeft(props: SwipeLeftProps): ReactElement {
  const startX = useRef<number | null>(null);
  const [offset, setOffset] = useState(0);

  const follow = (event: PointerEvent): void => {
    if (startX.current === null || event.buttons === 0) return;
    const travel = startX.current - event.clientX;
    if (offset === 0 && travel < TAP_SLOP) return;
    // The capture also takes the click at the end of the swipe away from the row.
    event.currentTarget.setPointerCapture(event.pointerId);
    setOffset(Math.max(0, travel));
  };
  const release = async (swiped: boolean): Promise<void> => {
    startX.current = null;
    if (swiped) await props.onSwiped();
    setOffset(0);
  };

  return (
    <View style={offset > 0 && props.style}>
      {offset > 0 && <View style={styles.behind}>{props.behind}</View>}
      <div
        onPointerDown={(event) => (startX.current = event.clientX)}
        onPointerMove={follow}
        onPointerUp={() => release(offset >= props.distance)}
        onPointerCancel={() => release(false)}
        style={{
          touchAction: 'pan-y',
          userSelect: 'none',
          translate: offset > 0 ? `${-offset}px` : undefined,
          transition: offset > 0 ? undefined : `translate ${MOTION_MS}ms`,
        }}
      >
        {props.children}
      </div>
    </View>
  );
}

const styles = StyleSheet.create({
  behind: { ...StyleSheet.absoluteFill, flexDirection: 'row', justifyContent: 'flex-end' },
});
