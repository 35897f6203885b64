import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SubScreen } from '@/components/ui/Screen';
import { useWording } from '@/store/hooks';

interface PhoneOnlyProps {
  feature: 'reminders' | 'health';
  children: ReactNode;
}

/** In a browser, says that a screen needs the phone app instead of showing it. */
export function PhoneOnly({ feature, children }: PhoneOnlyProps): ReactElement {
  const { t } = useWording();
  if (Platform.OS !== 'web') return <>{children}</>;
  return (
    <SubScreen title={t(`${feature}.title`)}>
      <Card testID="phone-only">
        <Icon name="phone-portrait-outline" size={28} tone="accent" />
        <AppText role="heading" aria-level={2} variant="subheading">
          {t(`${feature}.phoneOnly.title`)}
        </AppText>
        <AppText tone="muted">{t(`${feature}.phoneOnly.body`)}</AppText>
      </Card>
    </SubScreen>
  );
}
