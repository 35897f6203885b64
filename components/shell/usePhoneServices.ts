import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useWhenInFront } from '@/components/ui/useWhenInFront';
import { keepOutOfCloudBackup } from '@/device/cloudBackup';
import { watchReminders } from '@/device/notifications';
import { i18n } from '@/locales';
import type { Store } from '@/store';
import { sendWaitingWeights } from '@/store/healthWrites';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { syncReminders } from '@/store/reminders';
import { clockRead, dayShown } from '@/store/session';
import { showToast } from '@/store/toasts';
import type { Day } from '@/types/records';
import { dayOf } from '@/utils/days';
import { lastDayOf } from '@/utils/reminders';

function showTodayTab(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/** Shows the day that a tapped reminder was for. Under an open form, that waits until it closes. */
function useReminderTaps(): void {
  const store = useStore() as Store;
  useEffect(() => {
    let tapped: Day | null = null;
    const showWhenFree = (): void => {
      const day = tapped;
      if (day === null || store.getState().session.openForms > 0) return;
      tapped = null;
      store.dispatch(clockRead(dayOf(new Date())));
      store.dispatch(dayShown(day));
      // The router has yet to hear of a form that is closing, or of its own first screen.
      setTimeout(showTodayTab);
    };
    const unsubscribe = store.subscribe(showWhenFree);
    const unwatch = watchReminders((slot) => {
      if (store.getState().settings.onboarded) tapped = lastDayOf(slot, new Date());
      showWhenFree();
    });
    return () => {
      unsubscribe();
      unwatch();
    };
  }, [store]);
}

/** What the phone must be told at each start. None of it holds up the first paint. */
export function usePhoneServices(): void {
  const dispatch = useStoreDispatch();
  const locale = useStoreSelector((state) => state.settings.locale);
  useReminderTaps();
  useEffect(() => void dispatch(syncReminders()), [dispatch, locale]);
  useWhenInFront(() => dispatch(sendWaitingWeights()));
  useEffect(() => {
    keepOutOfCloudBackup().catch(() =>
      dispatch(showToast(i18n.t('startup.cloudBackupOn'), 'failure')),
    );
  }, [dispatch]);
}
