import { router, useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, DOCK_HEIGHT, space } from '@/constants/tokens';
import { useTextScale } from '@/device/textSize';
import { useWording } from '@/store/hooks';
import { IconButton } from './Button';
import { AppText } from './AppText';
import { Row } from './Row';
import { themedStyles } from './theme';
import { TOAST_SPACE, Toasts, useToasts } from './Toasts';
import { useIsNarrow } from './useIsNarrow';

interface ScreenProps {
  title: string;
  /** Sits at the end of the title's row. */
  action?: ReactNode;
  children: ReactNode;
}

/** Lets the last row scroll clear of the toasts. */
function ToastClearance(): ReactElement {
  const toasts = Math.max(1, useToasts().length);
  return <View style={{ height: toasts * TOAST_SPACE * useTextScale() }} />;
}

/** A tab: a large title that scrolls away with the content, which runs under the floating dock. */
export function TabScreen({ title, action, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const narrow = useIsNarrow();
  const dock = insets.bottom + space.sm + DOCK_HEIGHT;
  // The web keeps a tab that was left in the page, where a keyboard could still reach it.
  const hidden = !useIsFocused() && process.env.EXPO_OS === 'web';
  return (
    <View role="main" style={[styles.page, { paddingTop: insets.top }, hidden && styles.hidden]}>
      <ScrollView
        contentContainerStyle={[
          styles.column,
          styles.tab,
          narrow && styles.narrow,
          { paddingBottom: dock },
        ]}
      >
        <Row style={[styles.titleRow, narrow && styles.narrow]}>
          <AppText role="heading" aria-level={1} variant="title" maxScale={1.5}>
            {title}
          </AppText>
          {action}
        </Row>
        {children}
        <ToastClearance />
      </ScrollView>
      <Toasts bottom={dock} />
    </View>
  );
}

/** Leaves a sub-screen, also one that was opened by a link and has nothing behind it. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface SubScreenProps extends ScreenProps {
  subtitle?: string;
  /** Stays in reach at the bottom, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** A screen over the tabs, with a fixed header. */
export function SubScreen(props: SubScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const insets = useSafeAreaInsets();
  const { scrollRef, footer } = props;
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.page}
    >
      <View style={[styles.bar, styles.header, { paddingTop: insets.top }]}>
        <View style={[styles.column, styles.headerRow]}>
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
      </View>
      <View style={styles.page}>
        <ScrollView
          ref={scrollRef}
          tabIndex={process.env.EXPO_OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.sub,
            !footer && { paddingBottom: insets.bottom },
          ]}
        >
          {props.children}
          <ToastClearance />
        </ScrollView>
        <Toasts bottom={footer ? 0 : insets.bottom} />
      </View>
      {footer && (
        <View style={[styles.bar, styles.footer, { paddingBottom: insets.bottom }]}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  hidden: { display: 'none' },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  tab: { paddingHorizontal: space.md, paddingTop: space.sm, gap: space.sm },
  narrow: { paddingHorizontal: space.xs },
  titleRow: { minHeight: 46, justifyContent: 'space-between' },
  bar: { backgroundColor: palette.surface, borderColor: palette.line },
  header: { borderBottomWidth: 1 },
  headerRow: { minHeight: 56, flexDirection: 'row', alignItems: 'center', padding: space.xs },
  titles: { flex: 1 },
  sub: { paddingHorizontal: space.md, paddingTop: space.snug, gap: space.snug },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingHorizontal: space.md, paddingVertical: space.sm, gap: space.sm },
}));
