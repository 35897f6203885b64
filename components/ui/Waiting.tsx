import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Sheet } from './Sheet';
import { usePalette } from './theme';

/** Covers the app while a job waits on the phone, so that its end cannot act on another screen. */
export function Waiting({ title }: { title: string }): ReactElement {
  const { accent } = usePalette();
  return (
    <Sheet title={title}>
      <ActivityIndicator testID="waiting" aria-label={title} size="large" color={accent} />
    </Sheet>
  );
}
