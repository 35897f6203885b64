import { router } from 'expo-router';
import { useCallback } from 'react';
import { useStoreSelector } from '@/store/hooks';

/** Leaves a sub-screen, also one that was opened by a link and has nothing behind it. */
export function useLeaveScreen(): () => void {
  const home = useStoreSelector(({ settings }) => (settings.onboarded ? '/' : '/first-launch'));
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace(home)), [home]);
}
