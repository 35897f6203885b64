import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { usePalette } from '@/components/ui/theme';
import { useStoreSelector } from '@/store/hooks';

/** Until first launch is finished, only that screen and the privacy note can be reached. */
export function RootStack(): ReactElement {
  const onboarded = useStoreSelector((state) => state.settings.onboarded);
  const { page } = usePalette();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}>
      <Stack.Protected guard={onboarded}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="day/[date]" />
        <Stack.Screen name="compare" />
        <Stack.Screen name="delete-all" />
        <Stack.Screen
          name="entry/[kind]"
          options={{ animation: 'fade_from_bottom', animationDuration: 200 }}
        />
        <Stack.Screen name="reminders" />
        <Stack.Screen name="reminder" />
        <Stack.Screen name="health" />
        <Stack.Screen name="report/new-pdf" />
        <Stack.Screen name="report/export-csv" />
        <Stack.Screen name="report/[id]" />
      </Stack.Protected>
      <Stack.Protected guard={!onboarded}>
        <Stack.Screen name="first-launch" />
      </Stack.Protected>
    </Stack>
  );
}
