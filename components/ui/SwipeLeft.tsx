import { useRef, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

export interface SwipeLeftProps {
  /** How far the row must go for its release to count. */
  distance: number;
  /** What the swipe uncovers. */
  behind: ReactNode;
  style: ViewStyle;
  /** If the row is still there when this settles, it slides back. */
  onSwiped: () => Promise<void>;
  children: ReactNode;
}

export function SwipeLeft(props: SwipeLeftProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      rightThreshold={props.distance}
      renderRightActions={() => props.behind}
      containerStyle={props.style}
      onSwipeableWillOpen={() => void props.onSwiped().then(() => swipeable.current?.close())}
    >
      {props.children}
    </ReanimatedSwipeable>
  );
}

/** Does not move. The first row to be drawn sets up swiping, and this spares a later one the wait. */
export function FixedRow({ children }: { children: ReactNode }): ReactElement {
  return <ReanimatedSwipeable enabled={false}>{children}</ReanimatedSwipeable>;
}
