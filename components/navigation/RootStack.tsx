import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SheetHost } from '@/components/ui/SheetHost';
import { usePalette } from '@/components/ui/theme';
import { SLIDE_MS } from '@/constants/tokens';
import { useStoreSelector } from '@/store/hooks';
import { useReducedMotion } from './useReducedMotion';

/** Until first launch is finished, only that screen and the privacy note can be reached. */
export function RootStack(): ReactElement {
  const onboarded = useStoreSelector((state) => state.settings.onboarded);
  const { page } = usePalette();
  const still = useReducedMotion();
  // Forms rise like modals but stay on the stack, since a native modal would hide the toasts.
  const form = {
    animation: still ? 'none' : 'slide_from_bottom',
    animationDuration: SLIDE_MS,
  } as const;
  return (
    <SheetHost>
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: page },
          // From iOS 26 a drag anywhere would go Back, also one meant for the pain slider.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Protected guard={onboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="day/[date]" />
          <Stack.Screen name="compare" />
          <Stack.Screen name="notes" />
          <Stack.Screen name="delete-all" />
          <Stack.Screen name="entry/[kind]" options={form} />
          <Stack.Screen name="reminders" />
          <Stack.Screen name="reminder" options={form} />
          <Stack.Screen name="health" />
          <Stack.Screen name="report/new-pdf" options={form} />
          <Stack.Screen name="report/export-csv" options={form} />
          <Stack.Screen name="report/[id]" />
        </Stack.Protected>
        <Stack.Protected guard={!onboarded}>
          <Stack.Screen name="first-launch" />
        </Stack.Protected>
      </Stack>
    </SheetHost>
  );
}
