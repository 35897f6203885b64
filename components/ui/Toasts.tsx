import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { COLUMN_WIDTH, corner, space } from '@/constants/tokens';
import { useAnnouncement } from '@/device/announce';
import { useStoreDispatch, useStoreSelector, useWording } from '@/store/hooks';
import { dismissToast, undoFromToast, type Toast } from '@/store/toasts';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Rise } from './motion';
import { Tap, type TapProps } from './Tap';
import { themedStyles } from './theme';

/** The height of a one-line toast and the gap under it. */
export const TOAST_SPACE = 56;

const NO_TOASTS: Toast[] = [];

/** The toasts of the screen in front. */
export function useToasts(): Toast[] {
  const focused = useIsFocused();
  return useStoreSelector((state) => (focused ? state.toasts : NO_TOASTS));
}

function ToastAction({ text, ...tap }: TapProps & { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <Tap style={styles.action} {...tap}>
      <AppText variant="small" tone="toastAction" strong>
        {text}
      </AppText>
    </Tap>
  );
}

/** A toast as it reads on a screen that shows `shownPath`. */
function seenFrom(shownPath: string | undefined, { message, elsewhere }: Toast) {
  return elsewhere && elsewhere.path !== shownPath ? elsewhere : { message, path: undefined };
}

function ToastBar({ toast, shownPath }: { toast: Toast; shownPath?: string }): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const { message, path } = seenFrom(shownPath, toast);
  useAnnouncement(toast.phase === 'shown' ? message : '', toast.id);
  const passive = !toast.undo && !path;
  const [height, setHeight] = useState(0);
  const measure = ({ nativeEvent }: LayoutChangeEvent): void =>
    setHeight(nativeEvent.layout.height);

  if (toast.phase !== 'shown') {
    return (
      <View
        testID="toast-place"
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={{ height, pointerEvents: toast.phase === 'leaving' ? 'auto' : 'none' }}
      />
    );
  }
  return (
    <Rise
      testID="toast"
      onLayout={passive ? undefined : measure}
      style={[styles.toast, passive && styles.passive]}
    >
      {toast.kind === 'failure' && <Icon name="alert-circle" size={18} tone="onToast" />}
      <AppText variant="small" tone="onToast" style={[styles.message, !passive && styles.beside]}>
        {message}
      </AppText>
      {path !== undefined && (
        <ToastAction
          testID="toast-link"
          role="link"
          text={t('today.view')}
          label={`${t('today.view')}: ${message}`}
          onPress={() => {
            dispatch(dismissToast(toast.id));
            router.push(path);
          }}
        />
      )}
      {toast.undo && (
        <ToastAction
          testID="undo"
          text={t('common.undo')}
          label={t('common.undoThis', { what: message })}
          onPress={() => dispatch(undoFromToast(toast))}
        />
      )}
    </Rise>
  );
}

interface ToastsProps {
  /** How far above its parent's lower edge the stack floats. */
  bottom: number;
  /** Hangs the stack from its parent's upper edge instead. */
  onTop: boolean;
  shownPath?: string;
}

export function Toasts({ bottom, onTop, shownPath }: ToastsProps): ReactElement {
  const styles = useStyles();
  const toasts = useToasts();
  return (
    <View aria-live="polite" style={[styles.stack, onTop ? styles.onTop : { bottom }]}>
      {toasts.map((toast) => (
        <ToastBar key={toast.id} toast={toast} shownPath={shownPath} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stack: {
    position: 'absolute',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    // A new toast goes furthest from the edge, so that an Undo never moves as the thumb reaches for it.
    flexDirection: 'column-reverse',
    gap: space.xs,
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  onTop: { top: 0, flexDirection: 'column', paddingTop: 0 },
  toast: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: space.snug,
    paddingRight: space.xs,
    borderRadius: corner.md,
    backgroundColor: palette.toast,
    boxShadow: palette.shadow,
  },
  passive: {
    minHeight: 36,
    maxWidth: '100%',
    alignSelf: 'center',
    flexWrap: 'nowrap',
    columnGap: space.sm,
    paddingRight: space.snug,
    pointerEvents: 'none',
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
  beside: { flexBasis: 150 },
  action: { alignItems: 'center', paddingHorizontal: space.snug },
}));
