import type { ReactElement } from 'react';
import { Button } from './Button';
import { Card } from './Card';
import { AppText } from './AppText';
import { usePalette } from './theme';
import { useAnnouncement } from '@/device/announce';

interface BannerProps {
  message: string;
  /** Leads to where it can be put right. */
  remedy?: { label: string; onPress: () => void };
}

/** Something that the phone is not allowing. */
export function Banner({ message, remedy }: BannerProps): ReactElement {
  const { danger } = usePalette();
  useAnnouncement(message);
  return (
    <Card testID="banner" style={{ borderColor: danger }}>
      <AppText role="alert">{message}</AppText>
      {remedy && <Button testID="remedy" look="secondary" icon="open-outline" {...remedy} />}
    </Card>
  );
}
