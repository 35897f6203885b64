import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { guardBrowserExit } from '@/device/browserExit';
import { useStoreDispatch, useWording } from '@/store/hooks';
import { formClosed, formOpened } from '@/store/session';
import { ConfirmSheet } from './ConfirmSheet';
import { AppText } from './AppText';
import { useLeaveScreen } from './useLeaveScreen';

interface LeaveGuard {
  /** Render this: it is the question, while one is being asked. */
  question: ReactElement | null;
  /** Leaves without asking, once the form is saved. */
  leave(): void;
}

/** Makes a screen a form: leaving it with changes asks first, and the app never reloads under it. */
export function useLeaveGuard(changed: boolean): LeaveGuard {
  const { t } = useWording();
  const navigation = useNavigation();
  const leaveScreen = useLeaveScreen();
  const dispatch = useStoreDispatch();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const saved = useRef(false);

  useEffect(() => {
    dispatch(formOpened());
    return () => void dispatch(formClosed());
  }, [dispatch]);

  usePreventRemove(changed, ({ data }) => {
    if (saved.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });
  useEffect(() => (changed ? guardBrowserExit(leaveScreen) : undefined), [changed, leaveScreen]);

  return {
    leave() {
      saved.current = true;
      // The router would queue this for a later render.
      if (navigation.canGoBack()) navigation.goBack();
      else leaveScreen();
    },
    question: held && (
      <ConfirmSheet
        destructive
        title={t('common.discard.title')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onCancel={() => setHeld(null)}
        onConfirm={() => {
          setHeld(null);
          navigation.dispatch(held);
        }}
      >
        <AppText tone="muted">{t('common.discard.body')}</AppText>
      </ConfirmSheet>
    ),
  };
}
