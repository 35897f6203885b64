import { useIsFocused } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { COLUMN_WIDTH, corner, space } from '@/constants/tokens';
import { useAnnouncement } from '@/device/announce';
import { toggleOnLogged, undo } from '@/store/entries';
import { useStoreDispatch, useStoreSelector, useWording } from '@/store/hooks';
import type { Toast } from '@/store/toasts';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Rise } from './motion';
import { Tap } from './Tap';
import { themedStyles } from './theme';

/** The height of a one-line toast and the gap under it. */
export const TOAST_SPACE = 56;

const NO_TOASTS: Toast[] = [];

/** The toasts of the screen in front. */
export function useToasts(): Toast[] {
  const focused = useIsFocused();
  return useStoreSelector((state) => (focused ? state.toasts : NO_TOASTS));
}

const FlagBox = memo(function FlagBox(props: { flag: 'blood' | 'urgent'; checked: boolean }) {
  const { flag, checked } = props;
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const label = useWording().t(`entry.bowel.${flag}`);
  return (
    <Tap
      testID={`toast-${flag}`}
      role="checkbox"
      checked={checked}
      label={label}
      onPress={() => dispatch(toggleOnLogged(flag))}
      style={styles.action}
    >
      <Icon name={checked ? 'checkbox' : 'square-outline'} size={18} tone="onToast" />
      <AppText variant="small" tone="onToast" strong>
        {label}
      </AppText>
    </Tap>
  );
});

function ToastBar({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const logged = toast.change?.after;
  return (
    <Rise testID="toast" style={[styles.toast, !toast.change && styles.passive]}>
      {toast.kind === 'failure' && <Icon name="alert-circle" size={18} tone="onToast" />}
      <AppText variant="small" tone="onToast" style={styles.message}>
        {toast.message}
      </AppText>
      {logged?.kind === 'bowel' &&
        (['blood', 'urgent'] as const).map((flag) => (
          <FlagBox key={flag} flag={flag} checked={logged[flag]} />
        ))}
      {toast.change && (
        <Tap
          testID="undo"
          label={t('common.undoThis', { what: toast.message })}
          onPress={() => dispatch(undo(toast.id))}
          style={styles.action}
        >
          <AppText variant="small" tone="toastAction" strong>
            {t('common.undo')}
          </AppText>
        </Tap>
      )}
    </Rise>
  );
}

/** Floats `bottom` points above its parent's lower edge. */
export function Toasts({ bottom }: { bottom: number }): ReactElement {
  const styles = useStyles();
  const toasts = useToasts();
  useAnnouncement(toasts.at(-1)?.message ?? '');
  return (
    <View aria-live="polite" style={[styles.stack, { bottom }]}>
      {toasts.map((toast) => (
        // One key for all quick logs, so that the bar stays put as it is ticked or replaced.
        <ToastBar key={toast.kind === 'logged' ? toast.kind : toast.id} toast={toast} />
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
    // A new toast goes on top, so that an Undo never moves as the thumb reaches for it.
    flexDirection: 'column-reverse',
    gap: space.xs,
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: space.snug,
    paddingRight: space.xs,
    columnGap: 2,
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
  action: { flexDirection: 'row', alignItems: 'center', gap: 3, paddingHorizontal: 5 },
}));
