import { useNavigation } from 'expo-router';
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

/**
 * How a view is brought into view. `top` puts it at the top if it is hidden, and `always` even if it
 * is not, to show what follows it. `just` scrolls no further than it must.
 */
type Extent = 'top' | 'always' | 'just';
type Reveal = (view: HostInstance | null, extent?: Extent) => void;

const RevealContext = createContext<Reveal>(() => {});

interface RevealingScrollProps extends Pick<ScrollViewProps, 'contentContainerStyle' | 'children'> {
  /** How much of its foot lies under something else. */
  covered?: number;
  onOffset?: (y: number) => void;
  scrollRef?: RefObject<ScrollView | null>;
}

/** A scroll view that can bring a child into view. */
export function RevealingScroll(props: RevealingScrollProps): ReactElement {
  const { scrollRef, covered = 0, onOffset, contentContainerStyle, children } = props;
  const ownRef = useRef<ScrollView>(null);
  const scroll = scrollRef ?? ownRef;
  const frame = useRef<View>(null);
  const offset = useRef(0);

  const reveal = useCallback<Reveal>(
    (view, extent = 'top') =>
      frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
        view?.measureInWindow((_left, top, _viewWidth, height) => {
          const hiddenBy = top + height - (frameTop + frameHeight - covered);
          // A long note starts above the frame, and going to its top would lose the cursor.
          if (extent !== 'always' && (top < frameTop || hiddenBy <= 0)) return;
          const toTop = top - frameTop - space.xl;
          const y =
            offset.current + (extent === 'just' ? Math.min(toTop, hiddenBy + space.sm) : toTop);
          scroll.current?.scrollTo({ y: Math.max(0, y), animated: false });
        }),
      ),
    [scroll, covered],
  );

  return (
    <RevealContext value={reveal}>
      <View ref={frame} collapsable={false} style={styles.frame}>
        <ScrollView
          ref={scroll}
          tabIndex={process.env.EXPO_OS === 'web' ? 0 : undefined}
          contentContainerStyle={styles.fill}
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

/** Brings the field being typed in into view, since iOS leaves a multiline one under the keyboard. */
export function RevealedField(): null {
  const reveal = use(RevealContext);
  const navigation = useNavigation();
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      // A screen that lies behind the form must stay where it is.
      if (navigation.isFocused()) reveal(TextInput.State.currentlyFocusedInput());
    });
    return () => shown.remove();
  }, [navigation, reveal]);
  return null;
}

interface RevealedProps extends ViewProps {
  /** Read once, as it first appears. */
  on: boolean;
  extent?: Extent;
}

/** Is scrolled into view as it first appears. */
export function Revealed({ on, extent, ...view }: RevealedProps): ReactElement {
  const reveal = use(RevealContext);
  const self = useRef<View>(null);
  const [pending, setPending] = useState(on);
  const onLayout = (): void => {
    reveal(self.current, extent);
    setPending(false);
  };
  return <View ref={self} onLayout={pending ? onLayout : undefined} {...view} />;
}

const styles = StyleSheet.create({ frame: { flex: 1 }, fill: { flexGrow: 1 } });
