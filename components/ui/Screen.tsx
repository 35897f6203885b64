import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, View, type ScrollView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, DOCK_HEIGHT, space } from '@/constants/tokens';
import { useTextScale } from '@/device/textSize';
import { useWording } from '@/store/hooks';
import { IconButton } from './Button';
import { AppText } from './AppText';
import { RevealedField, RevealingScroll } from './RevealingScroll';
import { Row } from './Row';
import { themedStyles } from './theme';
import { TOAST_SPACE, Toasts, useToasts } from './Toasts';
import { useIsNarrow } from './useIsNarrow';
import { useLeaveScreen } from './useLeaveScreen';

interface ScreenProps {
  /** What the screen shows, so that no toast links to it. */
  shownPath?: string;
  /** Sits at the end of the title's row. */
  action?: ReactNode;
  /**
   * For a screen with controls at its foot: toasts lie over the top of the content until it is
   * scrolled this far.
   */
  toastsOnTopUntil?: number;
  children: ReactNode;
}

/** Whether toasts go on top, and the listener that must be told the scroll offset. */
function useToastsOnTop(limit = -Infinity): [boolean, (offset: number) => void] {
  const scale = useTextScale();
  const [onTop, setOnTop] = useState(limit > 0);
  return [onTop, (offset) => setOnTop(offset < limit * scale)];
}

/** Lets the last row scroll clear of the toasts. */
function ToastClearance(): ReactElement {
  const toasts = Math.max(1, useToasts().length);
  return <View style={{ height: toasts * TOAST_SPACE * useTextScale() }} />;
}

/** The web keeps a tab that was left in the page, where a keyboard could still reach it. */
function TabPage({ style, ...view }: ViewProps): ReactElement {
  const styles = useStyles();
  const hidden = !useIsFocused() && process.env.EXPO_OS === 'web';
  return <View role="main" style={[styles.page, style, hidden && styles.hidden]} {...view} />;
}

interface TabScreenProps extends ScreenProps {
  title: string | ReactElement;
  /** Keeps the title's row in view. Otherwise it scrolls away. */
  pinned?: boolean;
  /** Follows each touch or scroll. */
  onUse?: () => void;
}

/** A tab: a large title, and content that runs under the floating dock. */
export function TabScreen(props: TabScreenProps): ReactElement {
  const { title, action, pinned, onUse, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const narrow = useIsNarrow();
  const [toastsOnTop, onOffset] = useToastsOnTop(props.toastsOnTopUntil);
  const dock = insets.bottom + space.sm + DOCK_HEIGHT;
  const titleRow = (
    <Row style={[styles.titleRow, pinned && styles.unwrapped, narrow && !pinned && styles.narrow]}>
      {typeof title === 'string' ? (
        <AppText role="heading" aria-level={1} variant="title" maxScale={pinned ? 1.15 : 1.5}>
          {title}
        </AppText>
      ) : (
        title
      )}
      {action}
    </Row>
  );
  return (
    <TabPage
      onStartShouldSetResponderCapture={() => {
        onUse?.();
        return false;
      }}
      style={{ paddingTop: insets.top }}
    >
      {pinned && (
        <View style={[styles.column, styles.pinned, narrow && styles.narrow]}>{titleRow}</View>
      )}
      <View style={styles.page}>
        <RevealingScroll
          covered={dock}
          onOffset={(offset) => {
            onUse?.();
            onOffset(offset);
          }}
          contentContainerStyle={[
            styles.column,
            styles.tab,
            narrow && styles.narrow,
            { paddingBottom: dock },
          ]}
        >
          {!pinned && titleRow}
          {children}
          <ToastClearance />
        </RevealingScroll>
        <Toasts bottom={dock} onTop={toastsOnTop} shownPath={props.shownPath} />
      </View>
    </TabPage>
  );
}

interface SubScreenProps extends ScreenProps {
  title: string;
  subtitle?: string;
  /** Stays in view under the title. */
  toolbar?: ReactNode;
  /** Stays in reach at the bottom, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
  /** The children scroll themselves, as a long list does. */
  scrollsItself?: boolean;
}

/** A screen over the tabs, with a fixed header. */
export function SubScreen(props: SubScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const insets = useSafeAreaInsets();
  const narrow = useIsNarrow();
  const [toastsOnTop, onOffset] = useToastsOnTop(props.toastsOnTopUntil);
  const leaveScreen = useLeaveScreen();
  const { toolbar, footer } = props;
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.page}
    >
      <View style={[styles.bar, styles.header, { paddingTop: insets.top }]}>
        <View style={[styles.column, styles.headerRow, !!toolbar && styles.overToolbar]}>
          <IconButton
            testID="back"
            icon="chevron-back"
            tone="text"
            label={t('common.back')}
            onPress={leaveScreen}
          />
          <View style={styles.titles}>
            <AppText role="heading" aria-level={1} variant="subheading" maxScale={1.4}>
              {props.title}
            </AppText>
            {props.subtitle !== undefined && (
              <AppText testID="subtitle" variant="small" tone="muted" maxScale={1.4}>
                {props.subtitle}
              </AppText>
            )}
          </View>
          {props.action}
        </View>
        {toolbar && <View style={[styles.column, styles.toolbar]}>{toolbar}</View>}
      </View>
      <View style={styles.page}>
        {props.scrollsItself ? (
          props.children
        ) : (
          <RevealingScroll
            scrollRef={props.scrollRef}
            onOffset={onOffset}
            contentContainerStyle={[
              styles.column,
              styles.sub,
              narrow && styles.narrowSub,
              !footer && { paddingBottom: insets.bottom },
            ]}
          >
            {props.children}
            <RevealedField />
            <ToastClearance />
          </RevealingScroll>
        )}
        <Toasts
          bottom={footer ? 0 : insets.bottom}
          onTop={toastsOnTop}
          shownPath={props.shownPath}
        />
      </View>
      {footer && (
        <View style={[styles.bar, styles.footer, { paddingBottom: insets.bottom }]}>
          <View style={[styles.column, styles.footerContent, narrow && styles.narrowSub]}>
            {footer}
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  hidden: { display: 'none' },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  tab: { paddingHorizontal: space.md, gap: space.sm },
  pinned: { paddingHorizontal: space.md, paddingBottom: space.sm },
  narrow: { paddingHorizontal: space.xs },
  titleRow: { minHeight: 46, marginTop: space.sm, justifyContent: 'space-between' },
  // Or the date's arrows would jump as the title changes.
  unwrapped: { flexWrap: 'nowrap', columnGap: space.xs },
  bar: { backgroundColor: palette.surface, borderColor: palette.line },
  header: { borderBottomWidth: 1 },
  headerRow: { minHeight: 56, flexDirection: 'row', alignItems: 'center', padding: space.xs },
  overToolbar: { minHeight: 0, paddingVertical: 0 },
  toolbar: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  titles: { flex: 1 },
  sub: { paddingHorizontal: space.md, paddingTop: space.snug, gap: space.snug },
  narrowSub: { paddingHorizontal: space.sm },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingHorizontal: space.md, paddingVertical: space.sm, gap: space.sm },
}));
