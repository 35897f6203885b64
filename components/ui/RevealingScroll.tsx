import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type HostInstance,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import { space } from '@/constants/tokens';
import { isStrayTouch } from './doubleTap';

/** `always` scrolls to the view even if it can be seen, to show what follows it. */
type Reveal = (view: HostInstance | null, always?: boolean) => void;

const RevealContext = createContext<Reveal>(() => {});

interface RevealingScrollProps extends Pick<ScrollViewProps, 'contentContainerStyle' | 'children'> {
  onOffset?: (y: number) => void;
  scrollRef?: RefObject<ScrollView | null>;
}

/** A scroll view that brings a `Revealed` child, or the field being typed in, into view. */
export function RevealingScroll(props: RevealingScrollProps): ReactElement {
  const { scrollRef, onOffset, contentContainerStyle, children } = props;
  const ownRef = useRef<ScrollView>(null);
  const scroll = scrollRef ?? ownRef;
  const frame = useRef<View>(null);
  const offset = useRef(0);

  const reveal = useCallback<Reveal>(
    (view, always) =>
      frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
        view?.measureInWindow((_left, top, _viewWidth, height) => {
          // A long note starts above the frame, and going to its top would lose the cursor.
          if (!always && (top < frameTop || top + height <= frameTop + frameHeight)) return;
          const y = offset.current + top - frameTop - space.xl;
          scroll.current?.scrollTo({ y: Math.max(0, y), animated: false });
        }),
      ),
    [scroll],
  );

  // iOS leaves a multiline field under the keyboard.
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () =>
      reveal(TextInput.State.currentlyFocusedInput()),
    );
    return () => shown.remove();
  }, [reveal]);

  return (
    <RevealContext value={reveal}>
      <View ref={frame} collapsable={false} style={styles.frame}>
        <ScrollView
          ref={scroll}
          tabIndex={process.env.EXPO_OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => {
            offset.current = nativeEvent.contentOffset.y;
            onOffset?.(offset.current);
          }}
        >
          {/* The second half of a double tap must not put the keyboard away. */}
          <View style={contentContainerStyle} onStartShouldSetResponder={isStrayTouch}>
            {children}
          </View>
        </ScrollView>
      </View>
    </RevealContext>
  );
}

interface RevealedProps extends ViewProps {
  /** Read once, as the screen opens. */
  on: boolean;
  always?: boolean;
}

/** Is scrolled into view as its screen opens. */
export function Revealed({ on, always, ...view }: RevealedProps): ReactElement {
  const reveal = use(RevealContext);
  const self = useRef<View>(null);
  const [pending, setPending] = useState(on);
  const onLayout = (): void => {
    reveal(self.current, always);
    setPending(false);
  };
  return <View ref={self} onLayout={pending ? onLayout : undefined} {...view} />;
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
