import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { usePalette } from '@/components/ui/theme';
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
